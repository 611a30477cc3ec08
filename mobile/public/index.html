<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="light dark" />
    <title>Toeboard</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
      }
      /* The navigator hides a covered screen by taking away its layout. A list there would measure
         its rows as empty, draw them all and lose its place, so the screen is only made invisible. */
      #root [aria-hidden='true'][style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
      /* The splash, until the app has loaded. */
      #root:empty {
        background: url('/favicon.ico') center / 48px no-repeat;
      }
    </style>
  </head>
  <body>
    <noscript>Toeboard needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
