<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="color-scheme" content="only light" />
    <title>%WEB_TITLE%</title>
    <link rel="manifest" href="/manifest.webmanifest" />
    <link rel="apple-touch-icon" href="/icon-180.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
        /* The notch of a phone that is held sideways. Screens mind the top and the bottom. */
        padding: 0 env(safe-area-inset-right) 0 env(safe-area-inset-left);
      }
      #unloaded {
        margin: auto;
        font: 1rem system-ui;
        text-align: center;
        animation: wait 10s;
      }
      #unloaded a {
        display: block;
        padding: 1rem;
      }
      @keyframes wait {
        from,
        to {
          visibility: hidden;
        }
      }
    </style>
    <script src="/offline.js" defer></script>
  </head>
  <body>
    <noscript
      >This app needs JavaScript. <span lang="es">Esta app necesita JavaScript.</span></noscript
    >
    <div id="root">
      <!-- The app takes its place, unless a weak signal has lost one of its scripts. -->
      <p id="unloaded">
        The app has not loaded yet. <a href="">Reload</a
        ><span lang="es">La app aún no se ha cargado. <a href="">Recargar</a></span>
      </p>
    </div>
  </body>
</html>
