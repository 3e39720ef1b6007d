@font-face {
  font-family: Rubik-Regular;
  src: url('../assets/fonts/Rubik-Regular.ttf');
}

@font-face {
  font-family: Rubik-Medium;
  src: url('../assets/fonts/Rubik-Medium.ttf');
}

@font-face {
  font-family: Rubik-Bold;
  src: url('../assets/fonts/Rubik-Bold.ttf');
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
  overscroll-behavior: none;
}

#app {
  display: flex;
}

input:focus,
textarea:focus {
  outline: 2px solid #028391;
  outline-offset: -1px;
}

.maplibregl-canvas {
  position: absolute;
  outline: none;
  touch-action: none;
}

/* Otherwise a finger on a layer's grip scrolls the list. */
[data-testid='grip'] {
  touch-action: none;
}
