<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Galet console</title>
    <link rel="icon" href="../../../src/assets/images/mark.svg" />
    <link rel="stylesheet" href="../fonts.css" />
  </head>
  <body></body>
</html>
