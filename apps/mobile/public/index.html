<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="light dark" />
    <link rel="apple-touch-icon" href="/app/icons/apple-touch-icon.png" />
    <link rel="manifest" href="/app/manifest.json" />
    <title>Storm Radar Alert</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        background: light-dark(#f1f3f4, #101417);
      }
      #root {
        display: flex;
      }
    </style>
  </head>
  <body>
    <noscript><a href="/text">Open the text-only page</a></noscript>
    <div id="root"></div>
  </body>
</html>
