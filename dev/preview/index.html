<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover"
    />
    <title>Galet</title>
    <link rel="icon" href="../../src/assets/images/mark.svg" />
    <link rel="stylesheet" href="../../console/web/base.css" />
    <link rel="stylesheet" href="./phone.css" />
    <link rel="stylesheet" href="./panel/panel.css" />
  </head>
  <body>
    <main id="phone"></main>
    <aside id="panel" lang="en" aria-label="Sandbox"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
