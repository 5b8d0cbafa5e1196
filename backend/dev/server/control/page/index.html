<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Mainstay simulator</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="style.css" />
    <script type="module" src="main.js"></script>
  </head>
  <body>
    <header>
      <h1>Mainstay <span class="muted">simulator</span></h1>
      <div id="toolbar" class="controls"></div>
    </header>
    <p id="error" role="alert" hidden></p>
    <main>
      <div id="hubs" class="column"></div>
      <aside id="inbox" class="column"></aside>
    </main>
  </body>
</html>
