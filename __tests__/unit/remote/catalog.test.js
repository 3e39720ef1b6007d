const {readFileSync} = require('node:fs');
const {
  countEntries,
  parseCatalog,
} = require('../../../services/remote/catalog/parseCatalog');
const {openResource} = require('../../../services/remote/openResource');
const {sublayerRows} = require('../../../services/remote/sublayerRows');
const {
  describeWithSamples,
  samplePath,
  samplesOf,
} = require('../../support/samples');
const {json, solidPng} = require('../../support/servers/serve');
const {startWms, wmsException} = require('../../support/servers/wms');
const {closeTo, context, scriptedServer, sharedServer} = require('./helpers');

const server = scriptedServer();
const wms = sharedServer(startWms);

const entryOf = node =>
  parseCatalog(JSON.stringify({catalog: [node]}), 'Test').entries[0];
const open = node => openResource(entryOf(node).resource, context);
const draftOf = async node =>
  (await (await open(node)).offer.toDrafts([], context))[0];
const contentsOf = async file =>
  Buffer.from(await file.read(0, file.size)).toString();

describeWithSamples('catalog samples', () => {
  test.each(samplesOf('catalog'))(
    '$path agrees with the manifest',
    ({path, expect: expected}) => {
      const {entries, portals} = parseCatalog(
        readFileSync(samplePath(path), 'utf8'),
        path,
      );
      expect([entries.length, entries[0].name, countEntries(entries)]).toEqual([
        expected.topLevelCount,
        expected.firstName,
        expected.entryCount,
      ]);
      expect(portals.map(({type, url}) => ({type, url: url || null}))).toEqual(
        expected.portals,
      );
    },
  );
});

test.each([
  [{type: 'gtfs', url: 'https://a.test'}, '"gtfs" is not supported'],
  [
    {type: 'constructor', url: 'https://a.test'},
    '"constructor" is not supported',
  ],
  [{type: 'csv', url: 'data/a.csv'}, 'not a full web address'],
  [{type: 'geojson', url: 'file:///a.json'}, 'not a full web address'],
  [{type: '3d-tiles', ionAssetId: 1}, 'no address'],
  [{type: 'socrata'}, 'no address'],
  [null, 'no type'],
])('%j is listed with the reason why it cannot open', (node, reason) => {
  expect(entryOf(node).unavailable).toContain(reason);
});

test.each(
  [
    ['{"catalog": [', 'not JSON'],
    ['{"type": "FeatureCollection"}', 'no "catalog" list'],
    [`{catalog: [${'{items: ['.repeat(200)}${']}'.repeat(200)}]}`, 'nested'],
    [' '.repeat(11 * 2 ** 20), 'at most 10 MB'],
  ].map(pair => pair.reverse()),
)('a bad catalog is refused: %s', (message, text) => {
  expect(() => parseCatalog(text, 'Test')).toThrow(message);
});

test('itemProperties pass down, and named layers are checked', async () => {
  const group = entryOf({
    type: 'group',
    itemProperties: {
      url: wms.url,
      layers: 'forests',
      parameters: {tiled: true},
    },
    members: [{type: 'group', items: [{type: 'wms', layers: 'Fires, gone'}]}],
  });
  const {offer} = await openResource(
    group.children[0].children[0].resource,
    context,
  );
  expect(offer.preselected).toEqual(['fires']);
  expect(offer.sublayers[0]).toMatchObject({
    name: 'gone',
    unavailable: expect.stringContaining('does not list'),
  });
  const [{content}] = await offer.toDrafts(offer.preselected, context);
  expect(content.tiles.templates[0]).toContain('tiled=true');
});

test("a CKAN portal's searches become one filter", () => {
  const filterQuery = [
    'q=res_format:%22Esri%20REST%22',
    {q: 'water', fq: '-organization:a'},
  ];
  expect(
    entryOf({type: 'ckan', url: 'https://a.test', filterQuery}).portal.filter,
  ).toBe(
    '+(((res_format:"Esri REST")) OR ((water) AND (*:* -organization:a)))',
  );
});

test('inline data opens as a file', async () => {
  const geoJsonData = {type: 'Point', coordinates: [1, 2], name: 'é'};
  const {file, url} = await open({
    type: 'geojson',
    name: 'In/out',
    url: 'unused.json',
    geoJsonData,
  });
  expect([file.name, JSON.parse(await contentsOf(file)), url]).toEqual([
    'In-out.geojson',
    geoJsonData,
    null,
  ]);
});

describe('a linked file', () => {
  const node = () => ({
    type: 'kml',
    name: 'Trails',
    url: `${server.url}/t.KMZ?v=1`,
  });

  test('is downloaded', async () => {
    server.answer = () => ({body: 'PK'});
    const {file, url} = await open(node());
    expect([file.name, await contentsOf(file), url]).toEqual([
      'Trails.kmz',
      'PK',
      node().url,
    ]);
  });

  test.each([
    [{body: '<!DOCTYPE html><html></html>'}, 'a web page'],
    [wmsException('No such layer'), 'No such layer'],
  ])('that is no data is refused, case %#', async (reply, message) => {
    server.answer = () => reply;
    await expect(open(node())).rejects.toThrow(message);
  });

  test('on http is not requested without a yes', async () => {
    const refusing = {...context, allowHttp: async () => false};
    await expect(
      openResource(entryOf(node()).resource, refusing),
    ).rejects.toMatchObject({name: 'CancelledError'});
    expect(server.requests).toEqual([]);
  });
});

test('an open-street-map entry names the folder of its tiles', async () => {
  server.answer = () => solidPng([0, 0, 0]);
  const {content} = await draftOf({
    type: 'open-street-map',
    url: `${server.url}/{s}/`,
    subdomains: ['p', 'q'],
  });
  expect(content.tiles.templates).toEqual(
    ['p', 'q'].map(name => `${server.url}/${name}/{z}/{x}/{y}.png`),
  );
});

test('a model stands where the catalog puts it', async () => {
  server.answer = () => json({asset: {version: '2.0'}, meshes: []});
  const address = `${server.url}/tower.gltf`;
  const {content} = await draftOf({
    type: 'gltf',
    url: address,
    origin: {longitude: 2, latitude: 48, height: 30},
    scale: 5,
  });
  expect(content).toEqual({
    type: 'model',
    address,
    position: [2, 48],
    heightM: 30,
    scale: 5,
  });
});

test('a tileset gives its extent', async () => {
  const region = [0, Math.PI / 6, Math.PI / 18, Math.PI / 4, 0, 100];
  server.answer = () =>
    json({asset: {version: '1.0'}, root: {boundingVolume: {region}}});
  expect(
    await draftOf({type: '3d-tiles', url: `${server.url}/city/tileset.json`}),
  ).toMatchObject({name: 'city', extent: closeTo([0, 30, 10, 45])});
});

describe('sublayers', () => {
  const SUBLAYERS = [
    {name: 'w', title: 'Water'},
    {name: 'w1', title: 'Rivières', groups: ['Water']},
    {name: 'w2', title: 'Wells', groups: ['Water', 'Ground']},
    {name: 'land_use', title: 'Farms', groups: ['Land', 'Ground']},
  ];

  test.each([
    [
      '',
      [
        '[Water]',
        ' [Rivières]',
        ' Ground',
        '  [Wells]',
        'Land',
        ' Ground',
        '  [Farms]',
      ],
    ],
    [' RIVIERE', ['Water', ' [Rivières]']],
    ['water ground', ['Water', ' Ground', '  [Wells]']],
    ['land_use', ['Land', ' Ground', '  [Farms]']],
    ['roads', []],
  ])('filtered by "%s" lie under their groups', (filter, lines) => {
    expect(
      sublayerRows(SUBLAYERS, filter).map(
        ({title, depth, sublayer}) =>
          ' '.repeat(depth) + (sublayer ? `[${title}]` : title),
      ),
    ).toEqual(lines);
  });
});
