<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      /* The splash, which the app covers once it is ready. */
      body {
        overflow: hidden;
        background: #fff8e7 url('/mark.svg') center / 72px no-repeat;
      }
      #root {
        display: flex;
      }
      /* Ink around cream shows on any ground, and inside a control no card clips it. */
      :focus-visible:not(input, textarea) {
        outline: 3px solid #1a1a1d;
        outline-offset: -3px;
        box-shadow: inset 0 0 0 4px #fff8e7;
      }
      * {
        scrollbar-color: #8f8874 transparent;
      }
      noscript {
        margin: 16px;
        font: 16px/3 sans-serif;
      }
    </style>
  </head>
  <body>
    <noscript>Turn on JavaScript to use Brunoise.</noscript>
    <div id="root"></div>
  </body>
</html>
