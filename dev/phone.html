<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Pledgewell</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./browser/fonts.css" />
    <link rel="stylesheet" href="./browser/phone.css" />
  </head>
  <body>
    <div id="root"><p class="boot">Starting the phone…</p></div>
    <script type="module" src="./browser/main.tsx"></script>
  </body>
</html>
