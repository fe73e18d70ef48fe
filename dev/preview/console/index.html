<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Galet</title>
    <link rel="icon" href="../../../src/assets/images/mark.svg" />
    <link rel="stylesheet" href="./sandboxBar.css" />
  </head>
  <body>
    <div id="console"></div>
    <aside id="sandbox" aria-label="Sandbox" lang="en"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
