<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <title>Galet</title>
    <link rel="icon" href="../src/assets/images/mark.svg" />
  </head>
  <body>
    <div id="console"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
