<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Townbell preview</title>
  </head>
  <body>
    <div id="workbench"></div>
    <script type="module" src="./workbench/main.js"></script>
  </body>
</html>
