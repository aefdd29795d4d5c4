<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B0E1E" />
    <meta name="color-scheme" content="dark" />
    <meta
      name="description"
      content="Practise trading Thai shares with virtual cash, and copy the best traders."
    />
    <title>TamTrade</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="icon" href="/icons/icon-192.png" />
    <link rel="apple-touch-icon" href="/icons/maskable-512.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        background: #0b0e1e;
        overflow: hidden;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
      }
      #root:empty {
        background: url('/icons/icon-192.png') center / 96px no-repeat;
      }
      * {
        scrollbar-width: thin;
        scrollbar-color: #202a48 transparent;
      }
    </style>
  </head>
  <body>
    <noscript>TamTrade needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
