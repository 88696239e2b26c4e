<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        background: #0d0d0f;
        color-scheme: dark;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      * {
        scrollbar-width: none;
      }

      /* react-native-web draws a Material switch. These rules give it the shape of the iOS one. */
      div:has(> input[role='switch']) {
        width: 51px !important;
        height: 31px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(1) {
        height: 100% !important;
        border-radius: 16px !important;
      }
      div:has(> input[role='switch']) > div:nth-of-type(2) {
        left: 2px !important;
        width: 27px !important;
        height: 27px !important;
        margin: 0 !important;
        background: white !important;
      }
      div:has(> input[role='switch']:checked) > div:nth-of-type(2) {
        left: 22px !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
