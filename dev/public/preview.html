<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Varða preview</title>
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 28px;
        justify-content: center;
        align-items: center;
        min-height: 100vh;
        margin: 0;
        background: #dfe5e6;
        color: #11181c;
        font:
          13px system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        max-width: 100vw;
        height: min(844px, 100vh - 32px);
        border: 8px solid #11181c;
        border-radius: 30px;
        background: #fff;
      }
      #dev-panel {
        width: 310px;
        max-height: min(844px, 100vh - 32px);
        overflow-y: auto;
      }
      details {
        margin-bottom: 8px;
        padding: 10px 14px;
        border-radius: 12px;
        background: #fff;
      }
      summary {
        font-weight: 600;
        cursor: pointer;
      }
      label {
        display: flex;
        justify-content: space-between;
        align-items: center;
        gap: 8px;
        margin-top: 6px;
      }
      button {
        margin: 8px 6px 0 0;
      }
      p {
        margin: 6px 0 0;
        color: #536066;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <iframe title="Varða"></iframe>
    <aside id="dev-panel"></aside>
    <script>
      document.querySelector('iframe').src = `/${location.search}`;
    </script>
  </body>
</html>
