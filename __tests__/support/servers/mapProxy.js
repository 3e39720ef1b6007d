const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {mkdtempSync, rmSync, writeFileSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {hasMapServer, isInstalled} = require('./mapServer');

const hasMapProxy = hasMapServer && isInstalled('mapproxy-util', '--version');

// MapProxy's own server cannot take a free port, or say which one it took.
const LAUNCHER = `
from wsgiref.simple_server import make_server
from mapproxy.wsgiapp import make_wsgi_app
server = make_server('127.0.0.1', 0, make_wsgi_app('mapproxy.yaml'))
print(server.server_port, flush=True)
server.serve_forever()`;

const HALF_WORLD_M = 20037508.342789244;

const GRIDS = {
  world: {base: 'GLOBAL_WEBMERCATOR'},
  // Its level 0 is the XYZ tile 2/2/1.
  europe: {
    srs: 'EPSG:3857',
    origin: 'nw',
    num_levels: 8,
    bbox: [0, 0, HALF_WORLD_M / 2, HALF_WORLD_M / 2],
  },
  shifted: {
    srs: 'EPSG:3857',
    origin: 'nw',
    num_levels: 4,
    bbox: [1e6, 6e6, 3e6, 8e6],
  },
  degrees: {base: 'GLOBAL_GEODETIC', origin: 'nw'},
};

const configuration = wmsUrl => {
  const names = Object.keys(GRIDS);
  return {
    services: {
      wmts: {kvp: true, restful: true},
      tms: {use_grid_names: true, origin: 'nw'},
    },
    layers: names.map(name => ({
      name,
      title: `Park on ${name}`,
      sources: [name],
    })),
    caches: Object.fromEntries(
      names.map(name => [
        name,
        {grids: [name], sources: ['park'], meta_size: [1, 1], meta_buffer: 0},
      ]),
    ),
    sources: {
      park: {
        type: 'wms',
        req: {url: wmsUrl, layers: 'park', transparent: true},
      },
    },
    grids: GRIDS,
  };
};

/** A real MapProxy with MapServer's park as a layer on each of the grids. */
const startMapProxy = async mapServer => {
  const cwd = mkdtempSync(path.join(tmpdir(), 'mapproxy-'));
  writeFileSync(
    path.join(cwd, 'mapproxy.yaml'),
    JSON.stringify(configuration(mapServer.url)),
  );
  const child = spawn('/usr/bin/python3', ['-c', LAUNCHER], {cwd});
  let log = '';
  child.stderr.on('data', text => (log += text));
  const closed = once(child, 'close');
  const [port] = await Promise.race([
    once(child.stdout, 'data'),
    closed.then(() => Promise.reject(new Error(`MapProxy stopped: ${log}`))),
  ]);
  const url = `http://127.0.0.1:${parseInt(port, 10)}`;
  return {
    url,
    kvpUrl: `${url}/service`,
    restUrl: `${url}/wmts/1.0.0/WMTSCapabilities.xml`,
    xyzUrl: `${url}/tiles/world/world/{z}/{x}/{y}.png`,
    close: async () => {
      child.kill();
      await closed;
      rmSync(cwd, {recursive: true});
    },
  };
};

module.exports = {hasMapProxy, startMapProxy};
