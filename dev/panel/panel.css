.panel {
  --fill: light-dark(#ebebe8, #3d3d3b);
  position: fixed;
  inset: 0;
  z-index: 10000;
  display: grid;
  gap: 12px;
  align-content: start;
  padding: 16px;
  overflow-y: auto;
  font:
    14px/1.4 system-ui,
    sans-serif;
  color: light-dark(#292928, #fafaf9);
  background: light-dark(#ebebe8, #101010);

  &.beside {
    left: calc(50% + 214px);
    z-index: 0;
    max-width: 300px;
    background: none;
  }
  section {
    display: grid;
    gap: 8px;
    padding: 12px;
    border-radius: 14px;
    background: light-dark(#fff, #292928);
  }
  h2,
  h3,
  p,
  ul {
    margin: 0;
    padding: 0;
    font-size: inherit;
  }
  h2 {
    font-size: 18px;
  }
  p,
  small {
    display: block;
    font-size: 12px;
    font-weight: 400;
    color: light-dark(#525250, #c4c4c0);
  }
  button {
    min-height: 44px;
    padding: 0 12px;
    border: 0;
    border-radius: 12px;
    font: inherit;
    font-weight: 600;
    color: inherit;
    background: var(--fill);
    cursor: pointer;
  }
  button:hover {
    filter: brightness(0.94);
  }
  input {
    width: 20px;
    height: 20px;
    accent-color: #ff6a5f;
  }
  img {
    display: block;
    width: 100%;
    aspect-ratio: 1;
    border-radius: 12px;
    object-fit: cover;
    overflow: hidden;
    background: var(--fill);
  }
  .row {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
    min-height: 32px;
  }
  .sample {
    display: grid;
    grid-template-columns: 56px 1fr;
    gap: 12px;
    align-items: center;
    padding: 0;
    text-align: start;
  }
  ul {
    display: grid;
    grid-template-columns: repeat(3, minmax(0, 1fr));
    gap: 8px;
    list-style: none;
  }
  li {
    position: relative;
  }
  li button {
    position: absolute;
    inset: 4px 4px auto auto;
    width: 28px;
    min-height: 28px;
    padding: 0;
    border-radius: 50%;
    color: #1a1a19;
    background: #ff6a5f;
  }
}
