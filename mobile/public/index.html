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
      }
      /* For Touchable.web.js. Any class of the app's outweighs this. */
      button {
        display: flex;
        flex: 0 0 auto;
        flex-direction: column;
        align-items: stretch;
        position: relative;
        z-index: 0;
        min-width: 0;
        min-height: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        touch-action: manipulation;
      }
      button:enabled {
        cursor: pointer;
      }
      button:enabled:active {
        opacity: 0.7;
      }
      /* For Icon.web.js. The box is sized, so that nothing moves under a thumb when the font comes. */
      [data-glyph] {
        flex: none;
        width: 1em;
        height: 1em;
        line-height: 1;
      }
      .has-icon-font [data-glyph]::before {
        content: attr(data-glyph);
        display: block;
        font-family: ionicons;
      }
    </style>
    <script src="/offline.js" defer></script>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
