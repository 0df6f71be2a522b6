<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Safety Lock Manager</title>
  </head>
  <body>
    <div id="phone"></div>
    <div id="simulator"></div>
    <script type="module" src="./main.jsx"></script>
  </body>
</html>
