<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Hidden for the first two seconds, so that it appears only while Metro builds the bundle. */
      #bundling-message {
        margin: auto;
        font-family: system-ui, sans-serif;
        animation: delay-visibility 2s step-end;
      }
      @keyframes delay-visibility {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="bundling-message">Building the preview. The first start can take a minute.</p></div>
  </body>
</html>
