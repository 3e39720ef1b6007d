const {gzipSync} = require('node:zlib');
const {describeService} = require('../../../services/remote/describeService');
const {fetchTile} = require('../../../services/remote/fetchTile');
const {findTileFault} = require('../../../services/remote/findTileFault');
const {tileTemplate} = require('../../../services/remote/xyz/tileTemplate');
const {json, solidPng, xml} = require('../../support/servers/serve');
const {
  startWms,
  WMS_LAYERS,
  wmsException,
} = require('../../support/servers/wms');
const {
  addLayer,
  context,
  pixelAt,
  scriptedServer,
  sharedServer,
} = require('./helpers');

const server = scriptedServer();
const PICTURE = solidPng([1, 2, 3]);

/** A vector tile with one point in each named layer. */
const vectorTile = (...names) => ({
  body: Buffer.concat(
    names.map(name => {
      const layer = [
        0x0a,
        name.length,
        ...Buffer.from(name),
        0x12,
        7,
        0x18,
        1,
        0x22,
        3,
        9,
        2,
        2,
      ];
      return Buffer.from([0x1a, layer.length, ...layer]);
    }),
  ),
});

describe('a WMS', () => {
  const wms = sharedServer(startWms);

  test('gives a layer and a legend for each checked sublayer', async () => {
    const offer = await describeService('wms', ` ${wms.url}\n`, context);
    expect(offer.preselected).toEqual([]);
    const drafts = await offer.toDrafts(['forests', 'fires'], context);
    for (const [index, {title, color}] of WMS_LAYERS.entries()) {
      expect(drafts[index]).toMatchObject({
        name: title,
        legend: [{label: title}],
        extent: [-40, -30, 40, 30],
      });
      expect(await pixelAt(drafts[index], [0, 0], 2)).toEqual([...color, 255]);
    }
  });

  test('that refuses tiles is asked for one inside the layer', async () => {
    const {content, extent} = await addLayer('wms', wms.url, 'fires');
    wms.refuseTiles('Quota used up');
    expect(
      await findTileFault(content, extent, {lon: 170, lat: 80, zoom: 3}),
    ).toBe('Quota used up');
    const box = wms.requests.at(-1).query.bbox.split(',').map(Math.round);
    expect(box).toEqual([2504689, 2504689, 5009377, 5009377]);
  });

  test('is added without its legend where http is declined for that', async () => {
    server.answer = () =>
      xml(`<WMS_Capabilities version="1.3.0"><Capability><Layer><Name>a</Name><CRS>EPSG:3857</CRS>
        <Style><LegendURL><OnlineResource href="http://legends.test/a.png"/></LegendURL></Style>
      </Layer></Capability></WMS_Capabilities>`);
    const offer = await describeService('wms', server.url, context);
    const allowHttp = async host => host !== 'legends.test';
    expect(await offer.toDrafts(['a'], {...context, allowHttp})).toMatchObject([
      {name: 'a', legend: []},
    ]);
  });

  test('passes scale limits down to layers, and up to their groups', async () => {
    const layer = (name, furthest, inner = '') =>
      `<Layer><Name>${name}</Name>${furthest ? `<MaxScaleDenominator>${furthest}</MaxScaleDenominator>` : ''}${inner}</Layer>`;
    const tree = layer(
      'town',
      0,
      layer('plots', 5000, layer('numbers')) + layer('roads', 100000),
    );
    server.answer = () =>
      xml(
        `<WMS_Capabilities version="1.3.0"><Capability><Layer><CRS>EPSG:3857</CRS>${tree}</Layer></Capability></WMS_Capabilities>`,
      );
    const offer = await describeService('wms', server.url, context);
    const drafts = await offer.toDrafts(['town', 'numbers'], context);
    // Level 13 is 1:68,247, and level 17 is 1:4,265.
    expect(drafts.map(({content}) => content.minZoom)).toEqual([13, 17]);
    expect(offer.sublayers.map(({groups}) => groups)).toEqual([
      undefined,
      ['town'],
      ['town', 'plots'],
      ['town'],
    ]);
  });

  test.each([
    'minx="-40" miny="110" maxx="-10" maxy="150"',
    'minx="110" miny="-40" maxx="150" maxy="-10"',
  ])('1.3.0 with the EPSG:4326 box %s is in Australia', async box => {
    server.answer = () =>
      xml(`<WMS_Capabilities version="1.3.0"><Capability><Layer><Name>a</Name>
        <CRS>EPSG:4326</CRS><BoundingBox CRS="EPSG:4326" ${box}/>
      </Layer></Capability></WMS_Capabilities>`);
    expect((await addLayer('wms', server.url)).extent).toEqual([
      110, -40, 150, -10,
    ]);
  });
});

describe('a WMTS whose levels start at zoom 10', () => {
  const describeWmts = (ids, origin = server.url) => {
    const matrices = [545978.773466, 272989.386733].map(
      (scale, index) => `<TileMatrix><Identifier>${ids[index]}</Identifier>
        <ScaleDenominator>${scale}</ScaleDenominator>
        <TopLeftCorner>-20037508.34 20037508.34</TopLeftCorner>
        <TileWidth>256</TileWidth><TileHeight>256</TileHeight></TileMatrix>`,
    );
    const capabilities = `<Capabilities xmlns="http://www.opengis.net/wmts/1.0"><Contents>
      <Layer><Identifier>a</Identifier><Format>image/png</Format>
        <Dimension><Identifier>Time</Identifier><Default>2020</Default></Dimension>
        <TileMatrixSetLink><TileMatrixSet>set</TileMatrixSet></TileMatrixSetLink>
        <ResourceURL format="image/png" resourceType="tile"
          template="${origin}/{time}/{TileMatrix}/{TileCol}/{TileRow}"/></Layer>
      <TileMatrixSet><Identifier>set</Identifier>
        <SupportedCRS>EPSG:900913</SupportedCRS>${matrices.join('')}</TileMatrixSet>
    </Contents></Capabilities>`;
    server.answer = ({path}) =>
      path === '/wmts.xml' ? xml(capabilities) : PICTURE;
    return describeService('wmts', `${server.url}/wmts.xml`, context);
  };

  test.each([
    [['10', '11'], 'template'],
    [['0', '1'], 'service'],
    [['coarse', 'fine'], 'service'],
  ])('and are named %j is matched by scale', async (ids, via) => {
    const [{content}] = await (
      await describeWmts(ids)
    ).toDrafts(['a'], context);
    expect(content).toMatchObject({minZoom: 10, maxZoom: 11, tiles: {via}});
    await fetchTile(content.tiles, {z: 11, x: 5, y: 6});
    expect(server.requests.at(-1).path).toBe(`/2020/${ids[1]}/5/6`);
  });

  test('and whose tiles are on another http host needs a yes for that host', async () => {
    const offer = await describeWmts(['10', '11'], 'http://tiles.test');
    const allowHttp = jest.fn(async () => false);
    await expect(
      offer.toDrafts(['a'], {...context, allowHttp}),
    ).rejects.toMatchObject({name: 'CancelledError'});
    expect(allowHttp.mock.calls).toEqual([['tiles.test']]);
  });
});

test.each([
  [
    'https://{s}.a.test/{z}/{x}/{y}{r}.png',
    3,
    'https://a.a.test/{z}/{x}/{y}.png',
    'xyz',
  ],
  [
    'https://t{1-4}.a.test/{Z}/{X}/{-y}.png',
    4,
    'https://t1.a.test/{z}/{x}/{y}.png',
    'tms',
  ],
  [
    'https://{switch:p,q}.a.test/{zoom}/${x}/%7By%7D',
    2,
    'https://p.a.test/{z}/{x}/{y}',
    'xyz',
  ],
  [
    'https://a.test/1/12/654/1583@2x.png?k=1',
    1,
    'https://a.test/1/{z}/{x}/{y}@2x.png?k=1',
    'xyz',
  ],
  [
    'https://a.test/MapServer/tile/3/2/1',
    1,
    'https://a.test/MapServer/tile/{z}/{y}/{x}',
    'xyz',
  ],
])('the tile address %s is understood', (url, count, first, scheme) => {
  const {tiles} = tileTemplate(url);
  expect([tiles.templates.length, tiles.templates[0], tiles.scheme]).toEqual([
    count,
    first,
    scheme,
  ]);
});

test.each([
  ['xyzRaster', '/{z}/{x}.png', PICTURE, 'needs {z}, {x} and {y}'],
  ['xyzRaster', '/{z}/{x}/{y}?key={apikey}', PICTURE, 'in place of {apikey}'],
  [
    'xyzRaster',
    '/{z}/{x}/{y}',
    {status: 401, body: 'Invalid key'},
    'Invalid key',
  ],
  ['xyzRaster', '/{z}/{x}/{y}', {status: 404}, 'answered 404 Not Found'],
  ['xyzRaster', '/{z}/{x}/{y}', {status: 204}, 'empty replies'],
  ['xyzRaster', '/{z}/{x}/{y}', vectorTile('a'), 'not a picture'],
  ['xyzVector', '/{z}/{x}/{y}', PICTURE, 'not a vector tile'],
  ['xyzVector', '/style.json', json({version: 8}), 'not TileJSON'],
])('%s at %s is refused, case %#', async (type, path, reply, message) => {
  server.answer = () => reply;
  await expect(addLayer(type, server.url + path)).rejects.toThrow(message);
});

test.each([
  {status: 404},
  {status: 204},
  wmsException('Column 9 is out of range', 400),
])('a missing tile is empty, case %#', async reply => {
  server.answer = () => reply;
  const {tiles} = tileTemplate(`${server.url}/{z}/{x}/{y}`);
  expect(await fetchTile(tiles, {z: 1, x: 0, y: 0})).toBeNull();
});

test('TMS rows count from the south', async () => {
  server.answer = () => PICTURE;
  await fetchTile(tileTemplate(`${server.url}/{z}/{x}/{-y}`).tiles, {
    z: 3,
    x: 1,
    y: 2,
  });
  expect(server.requests[0].path).toBe('/3/1/5');
});

describe('the layers of vector tiles', () => {
  const LAYERS = {vector_layers: [{id: 'roads'}, {id: 'water'}]};

  test('come from a TileJSON', async () => {
    server.answer = ({path}) =>
      path === '/set/tiles.json'
        ? json({
            ...LAYERS,
            tiles: ['{z}/{x}/{y}.pbf'],
            minzoom: 2,
            maxzoom: 9,
            bounds: [1, 2, 3, 4],
            attribution: '<a href="/">&copy; Us</a>',
          })
        : vectorTile('roads');
    expect(
      await addLayer('xyzVector', `${server.url}/set/tiles.json`),
    ).toMatchObject({
      content: {
        sourceLayers: ['roads', 'water'],
        minZoom: 2,
        maxZoom: 9,
        tiles: {templates: [`${server.url}/set/{z}/{x}/{y}.pbf`]},
      },
      extent: [1, 2, 3, 4],
      facts: {credit: '© Us'},
    });
  });

  test('come from the metadata.json beside them', async () => {
    server.answer = ({path}) =>
      path === '/metadata.json'
        ? json({json: JSON.stringify(LAYERS), maxzoom: '6'})
        : vectorTile('roads');
    const {content} = await addLayer(
      'xyzVector',
      `${server.url}/{z}/{x}/{y}.pbf`,
    );
    expect(content).toMatchObject({
      sourceLayers: ['roads', 'water'],
      maxZoom: 6,
    });
  });

  test('are otherwise found by following the tiles down', async () => {
    server.answer = ({path}) =>
      ({
        '/set/0/0/0': vectorTile('water'),
        '/set/1/1/0': {body: gzipSync(vectorTile('water', 'roads').body)},
        '/set/2/3/1': vectorTile('houses'),
      })[path];
    const {content, notes} = await addLayer(
      'xyzVector',
      `${server.url}/set/{z}/{x}/{y}`,
    );
    expect(content).toMatchObject({
      sourceLayers: ['water', 'roads', 'houses'],
      maxZoom: 2,
    });
    expect(notes).toHaveLength(1);
  });
});
