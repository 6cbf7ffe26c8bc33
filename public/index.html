<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content" />
    <meta name="theme-color" />
    <title>%WEB_TITLE%</title>
    <!-- Blocking on purpose: it sets the colour variables from the saved appearance before anything is drawn. -->
    <script src="/first-paint.js"></script>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      html {
        background: var(--background);
        scrollbar-color: var(--outline) var(--background);
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      ::selection {
        background: var(--primary);
        color: var(--onPrimary);
      }
      /* Inside the control, since a rounded one clips whatever lies beyond its edge. */
      :focus-visible {
        outline: 2px solid var(--primary);
        outline-offset: -2px;
      }
      button:focus-visible,
      [role='checkbox']:focus-visible {
        border-radius: inherit;
        box-shadow: inset 0 0 0 4px var(--surface);
      }
      @media (prefers-reduced-motion: reduce) {
        * {
          transition: none !important;
        }
      }
      input:autofill {
        border-radius: 12px;
        background-clip: text;
        -webkit-text-fill-color: var(--onSurface);
      }
    </style>
  </head>
  <body>
    <noscript>Store Companion needs JavaScript.</noscript>
    <div id="root"></div>
  </body>
</html>
