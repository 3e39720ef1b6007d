<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#028391" />
    <title>FieldGlobe</title>
    <link rel="icon" href="../assets/svgs/needle.svg" />
    <link rel="apple-touch-icon" href="/icon-512.png" />
    <link rel="stylesheet" href="./page.css" />
    <script defer vite-ignore src="/config.js"></script>
    <script type="module" src="./main.ts"></script>
    <script type="module" src="./offline.ts"></script>
  </head>
  <body>
    <div id="app"></div>
  </body>
</html>
