<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>Dayroll</title>
    <link rel="icon" href="data:,">
    <link rel="stylesheet" href="/app.css">
    <link rel="stylesheet" href="/photo-grid.css">
  </head>
  <body>
    <div id="root"></div>
    <div class="status-bar" aria-hidden="true"></div>
    <div class="home-indicator" aria-hidden="true"></div>
    <script src="/dev/preview/app/index.bundle?platform=web&dev=true"></script>
  </body>
</html>
