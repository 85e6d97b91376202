<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, shrink-to-fit=no" />
    <meta name="theme-color" content="#FFFFFF" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icons/180.png" />
    <style>
      /* React Native for Web needs a root that fills the window and does not scroll. */
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        flex: 1;
      }
      #opening {
        margin: auto;
        padding: 20px;
        font:
          15px system-ui,
          sans-serif;
        text-align: center;
        color: #636a77;
      }
      #opening img {
        border-radius: 22px;
      }
      #opening strong {
        display: block;
        margin: 16px 0 4px;
        font-size: 24px;
        font-weight: 800;
        letter-spacing: -0.6px;
        color: #111111;
      }
    </style>
  </head>
  <body>
    <div id="root">
      <!-- Shown until the app takes its place. -->
      <main id="opening">
        <img src="/icons/192.png" width="96" height="96" alt="" />
        <strong>Co Op Rideshare</strong>
        Opening…
        <noscript><p>This app needs JavaScript. Turn it on in your browser.</p></noscript>
      </main>
    </div>
  </body>
</html>
