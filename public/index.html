<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="dark" />
    <meta name="theme-color" content="#0D0D0E" />
    <title>Premium Car Booking</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        background: #0d0d0e;
        -webkit-font-smoothing: antialiased;
      }
      #root {
        display: flex;
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: clip;
        outline: 1px solid #333231;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #333231 transparent;
      }
      html:lang(ja) * {
        overflow-wrap: anywhere;
        line-break: strict;
        word-break: auto-phrase;
      }
      :focus-visible {
        outline: 2px solid #f4efe6;
        outline-offset: -2px;
      }
      input:focus-visible,
      textarea:focus-visible {
        outline: 1px solid #cdb07a;
        outline-offset: -1px;
      }
    </style>
  </head>
  <body>
    <noscript>Premium Car Booking needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
