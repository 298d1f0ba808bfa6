<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="light dark" />
    <link rel="icon" href="data:," />
    <title>Dokufit</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        background: #8a8f99;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: auto;
        user-select: none;
      }
      /* A phone swaps left and right for text in a right-to-left layout. */
      [dir='rtl'] [style*='text-align: left'] {
        text-align: right !important;
      }
      [dir='rtl'] div[style*='text-align: right'] {
        text-align: left !important;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      [style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
