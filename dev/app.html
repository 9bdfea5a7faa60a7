<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Nabij</title>
    <link rel="icon" href="./preview/mark.svg" />
    <link rel="stylesheet" href="./preview/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./preview/appEntry.tsx"></script>
  </body>
</html>
