<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="referrer" content="strict-origin" />
    <meta name="color-scheme" content="only light" />
    <title>Slow Letter</title>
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
      /* A covered screen keeps its layout, or its list would lose its place. */
      #root div[style*='display: none'] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <noscript>Slow Letter needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
