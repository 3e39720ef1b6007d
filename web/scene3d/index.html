<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="referrer" content="no-referrer" />
    <title>3D content</title>
    <style>
      html,
      body,
      .cesium-widget,
      canvas {
        display: block;
        width: 100%;
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
    </style>
    <script vite-ignore src="../cesium/Cesium.js"></script>
    <script type="module" src="./main.ts"></script>
  </head>
  <body></body>
</html>
