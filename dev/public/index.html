<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      /* The root element is the app's frame, as wide as the largest phone. */
      html {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        color-scheme: light dark;
        background: light-dark(#e2e8f0, #020617);
        /* Otherwise a drag on a slider navigates back or selects text. */
        overscroll-behavior: none;
        user-select: none;
      }
      body {
        height: 100%;
        overflow: hidden;
      }
      #root {
        display: flex;
        height: 100%;
        overflow: clip;
        outline: 1px solid light-dark(#cbd5e1, #334155);
      }
      /* A phone's scroll indicators take no width. */
      * {
        scrollbar-width: none;
      }
      /* Otherwise focusing a field scrolls the container of a sheet that is still opening. */
      [style*='overflow: hidden'] {
        overflow: clip !important;
      }
      [role='slider'] {
        touch-action: pan-y;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
