<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>QuoteROM</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./app/app.css" />
  </head>
  <body>
    <div id="root"></div>
    <div id="splash" aria-hidden="true">QUOTEROM_</div>
    <div id="system-bars" aria-hidden="true">9:41</div>
    <dialog id="permission-prompt" aria-labelledby="permission-question">
      <p id="permission-question">Allow “QuoteROM” to use the camera?</p>
      <form method="dialog">
        <button value="denied">Don’t allow</button>
        <button value="granted">Allow</button>
      </form>
    </dialog>
    <script type="module" src="./app/main.tsx"></script>
  </body>
</html>
