<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Doorplate preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./fonts.css" />
    <link rel="stylesheet" href="./panel/page.css" />
  </head>
  <body>
    <iframe title="Doorplate" src="/app.html"></iframe>
    <button id="panel-toggle" popovertarget="panel">Simulator</button>
    <aside id="panel" aria-label="Simulator" popover>
      <div id="controls"></div>
      <p>Drag the picture to look around. Walk with W A S D.</p>
    </aside>
    <output id="system-notice"></output>
    <script type="module" src="./panel/main.ts"></script>
  </body>
</html>
