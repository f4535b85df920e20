<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Winnow test checkout</title>
    <style>
      :root {
        color-scheme: light dark;
        font:
          16px/1.5 system-ui,
          sans-serif;
        color: light-dark(#292928, #fafaf9);
        background: light-dark(#fafaf9, #1a1a19);
      }
      main {
        max-width: 360px;
        margin: 12vh auto;
        padding: 24px;
        border-radius: 24px;
        background: light-dark(#fff, #292928);
        overflow-wrap: anywhere;
      }
      h1 {
        margin: 0;
        font-size: 24px;
      }
      button,
      output {
        display: block;
        box-sizing: border-box;
        width: 100%;
        padding: 16px;
        border: 0;
        border-radius: 12px;
        font: inherit;
        font-weight: 600;
        text-align: center;
      }
      button {
        color: #1a1a19;
        background: #ff6a5f;
        cursor: pointer;
      }
      output {
        font-family: monospace;
        background: light-dark(#ebebe8, #3d3d3b);
        user-select: all;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Test checkout</h1>
      <p>This page stands in for a payment provider. Nothing is charged, and no e-mail is sent.</p>
      <p>Winnow Premium for <strong id="email"></strong></p>
      <div id="order"><button>Get a test key</button></div>
      <div id="receipt" hidden>
        <output aria-label="License key"></output>
        <p>Copy this key, go back to Winnow and enter it on the Premium screen.</p>
      </div>
    </main>
    <script>
      const find = (selector) => document.querySelector(selector);
      find('#email').textContent = new URLSearchParams(location.search).get('email');
      find('button').addEventListener('click', () => {
        find('#order').hidden = true;
        find('#receipt').hidden = false;
        find('output').textContent = `TEST-${crypto.getRandomValues(new Uint16Array(3)).join('-')}`;
      });
    </script>
  </body>
</html>
