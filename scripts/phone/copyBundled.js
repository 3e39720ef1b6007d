// Gradle and Xcode run this on every build, with the folder to fill.
const {cpSync, existsSync, rmSync} = require('node:fs');
const path = require('node:path');

const SOURCES = {
  basemaps: 'assets/basemaps',
  cesium: 'node_modules/cesium/Build/Cesium',
  fonts: 'assets/fonts',
  glyphs: 'assets/glyphs',
  scene3d: 'dist/scene3d',
};

// Cesium.js holds the same code again.
const isNeeded = file => !/Cesium[/\\]index\.c?js$/.test(file);

for (const [name, folder] of Object.entries(SOURCES)) {
  const source = path.join(__dirname, '../..', folder);
  const target = path.join(process.argv[2], name);
  if (!existsSync(source)) {
    console.error(`error: ${folder} is missing. Run "npm ci" first.`);
    process.exit(1);
  }
  rmSync(target, {recursive: true, force: true});
  cpSync(source, target, {recursive: true, filter: isNeeded});
}
