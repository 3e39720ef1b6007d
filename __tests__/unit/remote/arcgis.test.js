const {readFileSync} = require('node:fs');
const {exactJson} = require('../../../services/attributes/exactNumbers');
const {queryReply} = require('../../../services/remote/arcgis/queryReply');
const {describeService} = require('../../../services/remote/describeService');
const {sublayersOfReply} = require('../../../services/remote/sublayersOfReply');
const {
  describeWithSamples,
  samplePath,
  samplesOf,
} = require('../../support/samples');
const {
  ARCGIS_COLOR,
  startArcgis,
  VEHICLES,
} = require('../../support/servers/arcgis');
const {startKoop, WELLS} = require('../../support/servers/koop');
const {json} = require('../../support/servers/serve');
const {
  addLayer,
  closeTo,
  context,
  extentOfFeatures,
  featuresOf,
  pixelAt,
  scriptedServer,
  sharedServer,
} = require('./helpers');

const scripted = scriptedServer();

/** Reads a layer of two features a page, whose queries are answered so. */
const readQueries = async answerQuery => {
  scripted.answer = ({path, query}) =>
    path.endsWith('/query')
      ? answerQuery(query)
      : json({
          layers: [{id: 0, name: 'Only'}],
          fields: [{name: 'n', type: 'esriFieldTypeOID'}],
          maxRecordCount: 2,
          advancedQueryCapabilities: {supportsPagination: true},
        });
  return featuresOf(
    await addLayer('esriFeature', `${scripted.url}/rest/A/FeatureServer`),
  );
};

describeWithSamples('ArcGIS samples', () => {
  const server = sharedServer(startArcgis);
  const textOf = name =>
    readFileSync(samplePath(`arcgis/${name}.json`), 'utf8');
  const expected = name =>
    samplesOf('arcgis').find(({path}) => path === `arcgis/${name}.json`).expect;

  test.each([
    'mapserver',
    'mapserver-legend',
    'featureserver',
    'featureserver-layer',
    'imageserver',
  ])('%s lists its layers', file => {
    const {namedLayerCount = 1, firstLayerName, name} = expected(file);
    const names = sublayersOfReply(textOf(file));
    expect([names.length, names[0]]).toEqual([
      namedLayerCount,
      firstLayerName ?? name,
    ]);
  });

  test('a map service draws its checked sublayers as one layer, with their legend', async () => {
    const offer = await describeService(
      'esriMap',
      `${server.mapUrl}/?f=pjson&token=t`,
      context,
    );
    expect(offer.sublayers[0]).toEqual({
      name: '0',
      title: expected('mapserver').firstLayerName,
    });
    const drafts = await offer.toDrafts(
      offer.sublayers.map(({name}) => name),
      context,
    );
    expect(drafts).toMatchObject([
      {extent: closeTo([100.1444, -49.9841, 169.1615, -2.3883], 3)},
    ]);
    expect(drafts[0].legend).toHaveLength(
      expected('mapserver-legend').swatchCount,
    );
    expect(await pixelAt(drafts[0], [135, -25], 3)).toEqual([
      ...ARCGIS_COLOR,
      255,
    ]);
    expect(server.requests.at(-1).query).toMatchObject({
      token: 't',
      bboxsr: '3857',
      imagesr: '3857',
    });
  });

  test('the URL of one sublayer shows that one', async () => {
    const {content} = await addLayer('esriMap', `${server.mapUrl}/9`);
    expect(content.tiles.templates[0]).toContain('layers=show:9&');
  });

  test('an image service is drawn, and its extent kept to the globe', async () => {
    const draft = await addLayer('esriImage', server.imageUrl);
    expect(draft).toMatchObject({
      name: expected('imageserver').name,
      extent: [-180, -90, 180, 90],
    });
    expect(await pixelAt(draft, [0, 0], 1)).toEqual([...ARCGIS_COLOR, 255]);
  });

  describe.each([
    ['pages by offset', 0],
    ['cannot page', 1],
  ])('a feature layer that %s', (_kind, id) => {
    test('gives every feature, with readable dates', async () => {
      const draft = await addLayer('esriFeature', `${server.featureUrl}/${id}`);
      const features = await featuresOf(draft);
      expect(features.map(({properties}) => properties.objectid)).toEqual(
        VEHICLES.map(({attributes}) => attributes.objectid),
      );
      expect(features[1]).toEqual({
        geometry: {type: 'Point', coordinates: [-116.999, 34]},
        properties: {objectid: 4, installdate: '2020-01-02T00:00:00.000Z'},
      });
      expect(draft).toMatchObject({
        notes: [],
        facts: {abstract: 'Water Data', credit: 'Water Copyright'},
      });
    });

    test('keeps the filter of a pasted query', async () => {
      const url = `${server.featureUrl}/${id}/query?where=objectid+%3C%3D+10&outFields=a&f=html`;
      expect(await featuresOf(await addLayer('esriFeature', url))).toHaveLength(
        4,
      );
    });
  });

  test.each([
    ['query-polygons-3857', 4],
    ['query-points-state-plane', 2],
  ])('%s lands in the right place', async (name, digits) => {
    const features = await readQueries(() => ({body: textOf(name)}));
    expect(features).toHaveLength(expected(name).featureCount);
    expect(extentOfFeatures(features)).toEqual(
      closeTo(expected(name).extent, digits),
    );
  });

  test("an error in a 200 reply gives the server's message", async () => {
    const {error} = expected('error');
    expect(() => sublayersOfReply(textOf('error'))).toThrow(error);
    await expect(readQueries(() => ({body: textOf('error')}))).rejects.toThrow(
      error,
    );
  });
});

test.each([
  ['at the top', {exceededTransferLimit: true}],
  ['under properties', {properties: {exceededTransferLimit: true}}],
])(
  'paging follows exceededTransferLimit %s, past short and empty pages',
  async (_where, more) => {
    // The server filters each page after it has cut it.
    const rows = [1, 2, null, 3, null, null, null, 4, 5];
    const features = await readQueries(({resultoffset}) => {
      const end = Number(resultoffset) + 2;
      const page = rows.slice(resultoffset, end).filter(Boolean);
      return json({
        features: page.map(n => ({attributes: {n}})),
        ...(end < rows.length && more),
      });
    });
    expect(features.map(({properties}) => properties.n)).toEqual([
      1, 2, 3, 4, 5,
    ]);
  },
);

describe('a real Koop', () => {
  const koop = sharedServer(startKoop);
  const places = features =>
    features
      .map(
        ({properties, geometry}) =>
          `${properties.name} ${geometry.coordinates}`,
      )
      .sort();

  test.each(['url', 'hashedUrl'])(
    'gives each of 5,300 points once at %s',
    async key => {
      const draft = await addLayer('esriFeature', koop[key]);
      expect(places(await featuresOf(draft))).toEqual(places(WELLS));
      expect(draft).toMatchObject({name: 'Wells', notes: []});
    },
  );

  test('pages through a filter', async () => {
    const draft = await addLayer(
      'esriFeature',
      `${koop.url}/0/query?where=number>5050`,
    );
    expect(places(await featuresOf(draft))).toEqual(places(WELLS.slice(5050)));
  });
});

test.each([
  ['gives neither a count nor a flag is read to its end', Number, [1, 2, 3, 4]],
  ['ignores the offset gives no feature twice', () => 0, [1, 2]],
])('a server that %s', async (_ways, startOf, expected) => {
  const features = await readQueries(({resultoffset}) =>
    json({
      features: [1, 2, 3, 4]
        .splice(startOf(resultoffset), 2)
        .map(n => ({attributes: {n}})),
    }),
  );
  expect(features.map(({properties}) => properties.n)).toEqual(expected);
});

test('a map service starts at the level where one of its checked layers draws', async () => {
  scripted.answer = () =>
    json({
      layers: [
        {id: 0, name: 'Town', subLayerIds: [1, 2], minScale: 0},
        {id: 1, name: 'Plots', parentLayerId: 0, minScale: 5000},
        {id: 2, name: 'Roads', parentLayerId: 0, minScale: 100000},
      ],
    });
  const firstLevel = async name =>
    (await addLayer('esriMap', `${scripted.url}/rest/A/MapServer`, name))
      .content.minZoom;
  // For ArcGIS, level 13 is 1:72,224 and level 17 is 1:4,514.
  expect([await firstLevel('0'), await firstLevel('1')]).toEqual([13, 17]);
});

test('a long id keeps its digits', () => {
  const attributes = '{"cell":617700169958293503}';
  const {features} = queryReply(
    `{"features": [{"attributes": ${attributes}}]}`,
    [],
  );
  expect(exactJson(features[0].properties)).toBe(attributes);
});

test('each hole joins the outline round it, whatever their order', () => {
  const outline = size =>
    [-1, -1, 1, 1, -1].map((x, corner) => [
      x * size,
      [-1, 1, 1, -1, -1][corner] * size,
    ]);
  const [land, lake, island, pond] = [
    outline(4),
    outline(3).reverse(),
    outline(2),
    outline(1).reverse(),
  ];
  const text = JSON.stringify({
    features: [{geometry: {rings: [pond, land, island, lake]}}],
  });
  expect(queryReply(text, []).features[0].geometry).toEqual({
    type: 'MultiPolygon',
    coordinates: [
      [island, pond],
      [land, lake],
    ],
  });
});

describe('a map service with only tiles', () => {
  const addCached = wkid => {
    const spatialReference = {wkid};
    scripted.answer = () =>
      json({
        capabilities: 'Map,TilesOnly',
        description: '<p>Roads &amp; rails</p>',
        fullExtent: {
          xmin: 18924313,
          ymin: -1118890,
          xmax: 21150703,
          ymax: 0,
          spatialReference,
        },
        tileInfo: {
          cols: 256,
          format: 'MIXED',
          origin: {x: -20037508.342787, y: 20037508.342787},
          spatialReference,
          lods: [
            {level: 3, resolution: 19567.8792409999},
            {level: 4, resolution: 9783.93962049996},
          ],
        },
      });
    return addLayer('esriMap', `${scripted.url}/rest/A/MapServer`);
  };

  test('uses them, and has its extent across the date line', async () => {
    expect(await addCached(102100)).toMatchObject({
      content: {
        minZoom: 3,
        maxZoom: 4,
        tiles: {
          templates: [`${scripted.url}/rest/A/MapServer/tile/{z}/{y}/{x}`],
        },
      },
      extent: closeTo([170, -10, 190, 0]),
      facts: {abstract: 'Roads & rails'},
    });
  });

  test('on another grid is refused with the CRS named', async () => {
    await expect(addCached(27700)).rejects.toThrow('EPSG:27700');
  });
});

test.each([
  ['/rest/A/FeatureServer/0', 'is an ArcGIS feature service'],
  ['/rest/services', 'ends in /MapServer'],
])('%s is no map service', async (path, message) => {
  await expect(addLayer('esriMap', scripted.url + path)).rejects.toThrow(
    message,
  );
});
