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
