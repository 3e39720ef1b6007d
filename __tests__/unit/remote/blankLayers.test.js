const {execFileSync} = require('node:child_process');
const {Agent} = require('node:https');
const {VectorTile} = require('@mapbox/vector-tile');
const {PbfReader} = require('pbf');
const {
  isTooFarOut,
  whereToLook,
} = require('../../../services/geometry/tileZooms');
const {describeService} = require('../../../services/remote/describeService');
const {fetchTile} = require('../../../services/remote/fetchTile');
const {findTileFault} = require('../../../services/remote/findTileFault');
const {itemResource} = require('../../../services/remote/catalog/itemResource');
const {openResource} = require('../../../services/remote/openResource');
const {http} = require('../../../utils/http');
const {hasGdal, startVectorTiles} = require('../../support/servers/gdal');
const {isInstalled} = require('../../support/servers/mapServer');
const {json, serve, solidPng} = require('../../support/servers/serve');
const {startWms} = require('../../support/servers/wms');
const {
  addLayer,
  closeTo,
  context,
  describeIf,
  scriptedServer,
  sharedServer,
} = require('./helpers');

const server = scriptedServer();
const PICTURE = solidPng([1, 2, 3]);
const GONE = {status: 404, body: 'No such tileset'};
const FAR_AWAY = {lon: -70, lat: -20, zoom: 10};

// The tile 9/272/177 holds Munich.
const MUNICH = {lon: 11.58, lat: 48.14, zoom: 11};
const MUNICH_TILE = [11.25, 47.9899, 11.9531, 48.4584];
const munichOnly =
  missing =>
  ({path}) => {
    const [z, x, y] = path.match(/\d+/g) ?? [];
    const isInside =
      z >= 9 &&
      z <= 12 &&
      `${[x, y].map(index => Math.floor(index / 2 ** (z - 9)))}` === '272,177';
    return isInside ? PICTURE : missing;
  };

const addTiles = async (path, view) => {
  const offer = await describeService('xyzRaster', server.url + path, {
    ...context,
    view,
  });
  return {extent: null, ...(await offer.toDrafts([], context))[0]};
};

test.each([
  ['xyzVector', '/set/{z}/{x}/{y}.pbf', {}],
  ['xyzVector', '/bare/{z}/{x}/{y}.pbf', {}],
  ['xyzVector', '/bare/{z}/{x}/{y}.pbf', {layers: ['roads']}],
  ['xyzVector', '/set.json', {}],
  ['xyzRaster', '/set.json', {}],
])(
  "%s at %s with %j and no tiles gives the server's answer",
  async (type, path, settings) => {
    const tileJson = {
      tiles: ['set/{z}/{x}/{y}.pbf'],
      bounds: [1, 2, 3, 4],
      vector_layers: [{id: 'roads'}],
    };
    server.answer = request =>
      request.path === '/set.json' ? json(tileJson) : GONE;
    await expect(
      describeService(
        type,
        server.url + path,
        {...context, view: MUNICH},
        settings,
      ),
    ).rejects.toThrow('No such tileset');
  },
);

describe('tiles that start at zoom 9', () => {
  test.each([404, 403, 204])(
    'are found under the view, where others answer %i',
    async status => {
      server.answer = munichOnly({status});
      const {content, name} = await addTiles('/ortho/{z}/{x}/{y}.png', MUNICH);
      expect(content.minZoom).toBe(9);
      expect([7.4, 7.6].map(zoom => isTooFarOut(content, zoom))).toEqual([
        true,
        false,
      ]);
      expect(name).toMatch(/^ortho \(127/);
    },
  );

  test.each([
    ['/{z}/{x}/{y}.png', {...MUNICH, zoom: 3}],
    ['/9/272/177.png', FAR_AWAY],
  ])(
    'added as %s take the camera to the tile that answered',
    async (path, view) => {
      server.answer = munichOnly(GONE);
      expect(whereToLook(await addTiles(path, view))).toEqual({
        extent: closeTo(MUNICH_TILE, 3),
        minZoom: 8,
      });
    },
  );

  test.each([
    [[11.5, 48.1, 11.7, 48.2]],
    [{west: 11.5, south: 48.1, east: 11.7, north: 48.2}],
  ])("are found in a catalog entry's rectangle %j", async rectangle => {
    server.answer = munichOnly(GONE);
    const entry = {url: `${server.url}/{z}/{x}/{y}.png`, rectangle};
    const {offer} = await openResource(
      itemResource('url-template-imagery', 'Munich', entry),
      context,
    );
    expect(await offer.toDrafts([], context)).toMatchObject([
      {extent: [11.5, 48.1, 11.7, 48.2], content: {minZoom: 9}},
    ]);
  });

  test('are healthy beside their region, and at fault once all have gone', async () => {
    server.answer = munichOnly(GONE);
    const {content} = await addTiles('/9/272/177.png');
    expect(await findTileFault(content, null, FAR_AWAY)).toBeNull();
    server.answer = () => GONE;
    expect(await findTileFault(content, null, FAR_AWAY)).toBe(
      'No such tileset',
    );
  });
});

test.each([
  ['hang', () => new Promise(() => {}), 100, /did not answer in time/],
  ['answer 404 everywhere', () => undefined, undefined, /404 Not Found/],
])(
  'tiles of no known place that %s are at fault until they recover',
  async (_fault, answer, timeout, message) => {
    server.answer = () => PICTURE;
    const content = {
      ...(await addTiles('/{z}/{x}/{y}')).content,
      knownTile: undefined,
    };
    server.answer = answer;
    expect(await findTileFault(content, null, MUNICH, timeout)).toMatch(
      message,
    );
    server.answer = () => PICTURE;
    expect(await findTileFault(content, null, MUNICH)).toBeNull();
  },
);

describeIf(hasGdal, "GDAL's vector tiles of two far points", () => {
  const points = [
    [11.58, 48.14],
    [16.37, 52.2],
  ];
  const tiles = sharedServer(() =>
    startVectorTiles({type: 'MultiPoint', coordinates: points}, 9, 10),
  );

  test('are found, and reach the map unpacked', async () => {
    const draft = await addLayer('xyzVector', tiles.url);
    expect(draft.content).toMatchObject({
      sourceLayers: ['sites'],
      minZoom: 9,
      maxZoom: 10,
      tiles: {via: 'service'},
    });
    expect(whereToLook(draft).extent).toEqual(closeTo(MUNICH_TILE, 3));
    const bytes = await fetchTile(draft.content.tiles, {z: 9, x: 272, y: 177});
    const site = new VectorTile(new PbfReader(bytes)).layers.sites.feature(0);
    expect(site.toGeoJSON(272, 177, 9).geometry.coordinates).toEqual(
      closeTo(points[0], 3),
    );
  });

  test('refuse a layer that a catalog names and they lack', async () => {
    await expect(
      describeService('xyzVector', tiles.url, context, {layers: ['roads']}),
    ).rejects.toThrow('no layer roads, only sites');
  });
});

describeIf(
  isInstalled('openssl', 'version'),
  'https that redirects to http',
  () => {
    const wms = sharedServer(startWms);
    const secure = sharedServer(() => {
      const request =
        'req -x509 -newkey ed25519 -nodes -keyout - -subj /CN=test -addext subjectAltName=IP:127.0.0.1';
      const pem = execFileSync('openssl', request.split(' '), {stdio: 'pipe'});
      http.defaults.httpsAgent = new Agent({ca: pem});
      return serve(
        ({path, search}) => ({
          status: 302,
          headers: {
            Location: path === '/wms' ? wms.url + search : server.url + path,
          },
        }),
        {key: pem, cert: pem},
      );
    });

    test.each([
      ['wms', '/wms', wms],
      ['xyzRaster', '/{z}/{x}/{y}.png', server],
    ])('needs a yes for %s', async (type, path, target) => {
      server.answer = () => PICTURE;
      const allowHttp = jest.fn(async () => false);
      await expect(
        describeService(type, secure.url + path, {...context, allowHttp}),
      ).rejects.toMatchObject({name: 'CancelledError'});
      expect(allowHttp.mock.calls).toEqual([[new URL(target.url).host]]);
      expect(
        await describeService(type, secure.url + path, context),
      ).toHaveProperty('title');
    });
  },
);
