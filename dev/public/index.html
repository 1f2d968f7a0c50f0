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

      /* The browser's own focus ring, selection and switch colors do not appear on a phone. */
      :focus-visible {
        outline: none;
      }
      ::selection {
        background: rgb(150 135 200 / 40%);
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
