<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Emberlog</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex-direction: column;
      }
      * {
        scrollbar-width: none;
      }
      /* A multiline input grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
      #root:empty::after {
        content: 'Loading…';
        margin: auto;
        font: 16px system-ui;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
