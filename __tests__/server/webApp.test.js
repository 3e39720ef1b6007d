const {mkdirSync, mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {runInNewContext} = require('node:vm');
const {gzipSync} = require('node:zlib');
const Sqlite = require('better-sqlite3');
const {readConfig} = require('../../server/config');
const {startBackend} = require('../support/backend');

const webDir = mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
let server;
beforeAll(async () => {
  mkdirSync(`${webDir}/bundled/basemaps`, {recursive: true});
  const tiles = new Sqlite(`${webDir}/bundled/basemaps/atlas.mbtiles`);
  tiles
    .exec('CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data)')
    .prepare('INSERT INTO tiles VALUES (2, 1, 3, ?)')
    .run(gzipSync('coast'));
  tiles.close();
  server = await startBackend({env: {WEB_DIR: webDir, MAPBOX_TOKEN: 'pk.a"b'}});
});
afterAll(async () => {
  await server.stop();
  rmSync(webDir, {recursive: true});
});

test('the page is given a public Mapbox token', async () => {
  const page = {};
  runInNewContext(await (await fetch(`${server.url}/config.js`)).text(), page);
  expect(page.fieldglobeConfig.mapboxToken).toBe('pk.a"b');
});

test('a secret token is not used, and not printed', () => {
  const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
  expect(readConfig({MAPBOX_TOKEN: 'sk.sesame'}).mapboxToken).toBeUndefined();
  expect(warn.mock.calls).toEqual([[expect.not.stringContaining('sesame')]]);
});

test('a bundled basemap is served by XYZ address', async () => {
  const get = tile => fetch(`${server.url}/basemaps/${tile}`);
  expect(await (await get('atlas/2/1/0')).text()).toBe('coast');
  expect((await get('atlas/2/1/3')).status).toBe(204);
  expect((await get('atlas/2/1/north')).status).toBe(404);
  expect((await get('other/2/1/0')).status).toBe(404);
});
