<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Good Portion preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        flex-wrap: wrap;
        gap: 32px;
        justify-content: center;
        align-items: center;
        min-height: 100vh;
        margin: 0;
        background: #dfe5e2;
        color: #0f172a;
        font:
          14px/1.4 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 24px);
        border: 0;
        border-radius: 32px;
        background: #047857;
        box-shadow: 0 12px 40px #0f172a33;
      }
      aside {
        width: 380px;
        max-width: calc(100vw - 32px);
        max-height: min(844px, 100vh - 24px);
        overflow-y: auto;
      }
      h1 {
        margin: 0;
        font-size: 18px;
      }
      fieldset {
        display: flex;
        flex-wrap: wrap;
        gap: 4px;
        margin: 0 0 10px;
        padding: 0;
        border: 0;
      }
      legend {
        padding: 0 0 4px;
        font-weight: 600;
      }
      button {
        padding: 4px 10px;
        border: 1px solid #b6c2bc;
        border-radius: 8px;
        background: #fff;
        font: inherit;
        cursor: pointer;
      }
      button[aria-pressed='true'] {
        background: #047857;
        color: #fff;
      }
      @media (max-width: 480px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
      }
    </style>
  </head>
  <body>
    <iframe title="Good Portion" src="/app.html" allow="clipboard-write"></iframe>
    <aside>
      <h1>Dev panel</h1>
      <p>
        The camera, the store and notifications are stand-ins. Unless the MODEL_* variables are set,
        the model is one too: it returns scripted responses and recognises nothing.
      </p>
      <div id="dev-controls">The first bundle takes about a minute.</div>
    </aside>
  </body>
</html>
