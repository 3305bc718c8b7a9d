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
    <link rel="icon" href="/icon.svg" type="image/svg+xml" />
    <link rel="manifest" href="/manifest.webmanifest" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: #17181a;
        touch-action: manipulation;
      }
      #root {
        display: flex;
      }
      /* Stands out on both the near-black chrome and the light work surface. */
      :where(:focus-visible) {
        outline: 2px solid #b07a00;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>请在浏览器中启用 JavaScript。</noscript>
    <div id="root"></div>
  </body>
</html>
