<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Emberlog preview</title>
    <style>
      :root {
        color-scheme: light dark;
        font: 15px/1.45 system-ui, sans-serif;
        accent-color: #c2410c;
      }
      body {
        display: flex;
        flex-wrap: wrap;
        align-items: center;
        justify-content: center;
        gap: 40px;
        min-height: 100vh;
        margin: 0;
        background: light-dark(#dcd8d2, #292524);
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 48px);
        border: 8px solid #0c0a09;
        border-radius: 28px;
      }
      aside {
        display: grid;
        gap: 10px;
        width: 260px;
      }
      h1,
      h2,
      p {
        margin: 0;
      }
      h2 {
        margin-top: 14px;
        font-size: 12px;
        letter-spacing: 0.06em;
        text-transform: uppercase;
      }
      label {
        display: flex;
        align-items: center;
        gap: 8px;
      }
      output {
        font-size: 26px;
        font-weight: 700;
        letter-spacing: 0.12em;
      }
      a {
        padding: 10px;
        border-radius: 10px;
        background: #c2410c;
        color: #fff;
        font-weight: 600;
        text-align: center;
        text-decoration: none;
      }
      @media (max-width: 500px) {
        iframe {
          width: 100vw;
          height: 100dvh;
          border: 0;
          border-radius: 0;
        }
        aside {
          margin-bottom: 40px;
        }
      }
    </style>
  </head>
  <body>
    <iframe name="phone" title="Emberlog" src="/phone.html"></iframe>
    <aside id="panel"></aside>
  </body>
</html>
