body {
  color-scheme: light dark;
  background: light-dark(#ebebe8, #101010);
}

/* A window wider than any phone shows the app as a column. */
.phone {
  display: flex;
  flex-direction: column;
  width: 100%;
  margin-inline: auto;
  overflow: hidden;
}

@media (min-width: 520px) {
  .phone {
    width: 412px;
    box-shadow: 0 0 48px rgb(0 0 0 / 14%);
  }
}

/* React Native resolves `text-align: left` to the start edge; a browser does not. */
:dir(rtl) > [style*='text-align: left'] {
  text-align: right !important;
}

.live-region {
  position: fixed;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  opacity: 0;
}
