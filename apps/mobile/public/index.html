<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #f4f4f2;
      }
      #root {
        position: relative;
        display: flex;
      }
      /* Each field draws its own focus ring, around its icons too. */
      input,
      textarea {
        outline: none;
      }
      /* Focusing a control while its sheet is still rising must not scroll the frame around the sheet. */
      .sheet-layer {
        position: absolute;
        inset: 0;
      }
      .sheet-layer > * {
        overflow: clip !important;
      }
      @media (prefers-color-scheme: dark) {
        body {
          background: #0a0a0a;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
