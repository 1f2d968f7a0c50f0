<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Newborn preview</title>
    <style id="expo-reset">
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
        --expo-router-modal-overlay-background: rgb(0 0 0 / 40%);
      }
      #root {
        display: flex;
      }

      /* A phone draws no focus ring, and gives a switch that is on the thumb color it is passed. */
      :focus-visible {
        outline: none;
      }
      [role='switch'] [style*='rgb(0, 150, 136)'] {
        background-color: #c4b8ec !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
