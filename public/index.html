<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, interactive-widget=resizes-content"
    />
    <title>Meritfolio</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      /* React Native Web needs a full-height root, and scrolls inside it. */
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        color-scheme: light dark;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Shown until the app has rendered. */
      #root:empty::before {
        content: 'Meritfolio';
        margin: auto;
        font:
          700 28px system-ui,
          sans-serif;
        color: light-dark(#6200ee, #bb86fc);
      }
    </style>
  </head>
  <body>
    <noscript>Meritfolio needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
