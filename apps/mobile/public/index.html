<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <meta name="theme-color" content="#f4f4f2" media="(prefers-color-scheme: light)" />
    <meta name="theme-color" content="#0a0a0a" media="(prefers-color-scheme: dark)" />
    <meta name="mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-capable" content="yes" />
    <meta name="apple-mobile-web-app-status-bar-style" content="default" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/app/manifest.webmanifest" />
    <link rel="icon" href="/app/icon-192.png" />
    <link rel="apple-touch-icon" href="/app/icon-180.png" />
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
      .screen-layer {
        position: absolute;
        inset: 0;
        display: flex;
        flex-direction: column;
        contain: strict;
      }
      .screen-layer[inert] {
        content-visibility: hidden;
      }
      /* Focusing a control while its sheet is still rising must not scroll the frame around the sheet. */
      .sheet-layer {
        position: absolute;
        inset: 0;
      }
      .sheet-layer > * {
        overflow: clip !important;
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition-duration: 0s !important;
        }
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
