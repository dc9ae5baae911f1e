<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content" />
    <meta name="referrer" content="no-referrer" />
    <title>CA Planner</title>
    <link rel="stylesheet" href="/page.css" />
  </head>
  <body>
    <noscript>CA Planner needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
