const {execFileSync} = require('node:child_process');
const {mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {isInstalled} = require('./mapServer');
const {serveFolder} = require('./serve');

const hasGdal = isInstalled('ogr2ogr', '--version');

/** GDAL's gzipped vector tiles of the layer "sites", from a static server. */
const startVectorTiles = async (geometry, minZoom, maxZoom) => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'mvt-'));
  writeFileSync(
    path.join(cwd, 'sites.json'),
    JSON.stringify({type: 'Feature', properties: {}, geometry}),
  );
  const args = `-f MVT sites sites.json -dsco MINZOOM=${minZoom} -dsco MAXZOOM=${maxZoom}`;
  execFileSync('ogr2ogr', args.split(' '), {cwd});
  const server = await serveFolder(cwd);
  return {
    url: `${server.url}/sites/{z}/{x}/{y}.pbf`,
    close: async () => {
      await server.close();
      rmSync(cwd, {recursive: true});
    },
  };
};

module.exports = {hasGdal, startVectorTiles};
