<!DOCTYPE html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <title>Dayroll</title>
    <link rel="icon" href="data:,">
  </head>
</html>
