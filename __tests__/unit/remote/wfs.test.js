const {EXACT_MARK} = require('../../../services/attributes/exactNumbers');
const {
  featureDraft,
  MAX_SERVICE_FEATURES,
} = require('../../../services/remote/features/featureDraft');
const {json, xml} = require('../../support/servers/serve');
const {wmsException} = require('../../support/servers/wms');
const {addLayer, featuresOf, scriptedServer} = require('./helpers');

const server = scriptedServer();
const URN = 'urn:ogc:def:crs:EPSG::4326';

const collection = (bodies, attributes = '') =>
  xml(`<FeatureCollection xmlns:gml="http://www.opengis.net/gml/3.2" ${attributes}>
    ${bodies.map(body => `<member><site>${body}</site></member>`).join('')}
  </FeatureCollection>`);

/** Reads the one layer, in Germany, of a server that answers GetFeature so. */
const read = async (getFeature, version = '2.0.0') => {
  server.answer = ({query}) =>
    query.request === 'GetFeature'
      ? getFeature(query)
      : xml(`<WFS_Capabilities version="${version}"><FeatureTypeList><FeatureType>
          <Name>sites</Name><DefaultCRS>${URN}</DefaultCRS><WGS84BoundingBox>
          <LowerCorner>6 47</LowerCorner><UpperCorner>15 55</UpperCorner>
          </WGS84BoundingBox></FeatureType></FeatureTypeList></WFS_Capabilities>`);
  const draft = await addLayer('wfs', server.url);
  return {features: await featuresOf(draft), notes: draft.notes};
};

const readOne = (body, version) =>
  read(({startindex}) => collection(startindex > 0 ? [] : [body]), version);

test.each([
  ['latitude first, as the CRS says', '2.0.0', URN, '50 10', [10, 50]],
  ['longitude first, against the CRS', '2.0.0', URN, '10 50', [10, 50]],
  ['outside the extent either way', '1.1.0', 'EPSG:4326', '-20 30', [30, -20]],
  ['outside the extent, in 1.0', '1.0.0', 'EPSG:4326', '-20 30', [-20, 30]],
])('a point %s', async (_case, version, crs, pos, coordinates) => {
  const {features} = await readOne(
    `<at><gml:Point srsName="${crs}"><gml:pos>${pos}</gml:pos></gml:Point></at>`,
    version,
  );
  expect(features[0].geometry).toEqual({type: 'Point', coordinates});
});

test('GeoJSON with latitude first is turned by the advertised extent', async () => {
  const features = [{geometry: {type: 'Point', coordinates: [50, 10]}}];
  const result = await read(({startindex}) =>
    json({features: features.slice(startindex)}),
  );
  expect(result.features[0].geometry.coordinates).toEqual([10, 50]);
});

test('a surface keeps its hole and its heights', async () => {
  const ring = list =>
    `<gml:LinearRing><gml:posList>${list}</gml:posList></gml:LinearRing>`;
  const {features} =
    await readOne(`<at><gml:MultiSurface srsDimension="3"><gml:surfaceMember>
    <gml:Surface><gml:patches><gml:PolygonPatch>
      <gml:exterior>${ring('48 7 1 48 14 1 54 7 1 48 7 1')}</gml:exterior>
      <gml:interior>${ring('49 8 2 50 8 2 49 9 2 49 8 2')}</gml:interior>
    </gml:PolygonPatch></gml:patches></gml:Surface>
  </gml:surfaceMember></gml:MultiSurface></at>`);
  expect(JSON.stringify(features[0].geometry)).toBe(
    '{"type":"Polygon","coordinates":[[[7,48,1],[14,48,1],[7,54,1],[7,48,1]],[[8,49,2],[8,50,2],[9,49,2],[8,49,2]]]}',
  );
});

test('arcs are drawn through their points, with a note', async () => {
  const {features, notes} =
    await readOne(`<at><gml:Curve><gml:segments><gml:Arc>
    <gml:posList>48 7 49 8 48 9</gml:posList></gml:Arc></gml:segments></gml:Curve></at>`);
  expect(features[0].geometry.coordinates.join(' ')).toBe('7,48 8,49 9,48');
  expect(notes).toEqual([expect.stringContaining('Arcs')]);
});

test('nested, repeated, linked and empty values are kept', async () => {
  const {features} =
    await readOne(`<owner><name>Ann</name></owner><use>a</use><use>b</use>
    <kind xlink:href="urn:kind:1"/><note/><area>12.50</area><id>12345678901234567890</id>`);
  expect(features).toEqual([
    {
      geometry: null,
      properties: {
        'owner.name': 'Ann',
        use: 'a, b',
        kind: 'urn:kind:1',
        note: null,
        area: `${EXACT_MARK}12.50`,
        id: '12345678901234567890',
      },
    },
  ]);
});

describe('a server that cannot page', () => {
  const numbers = Array.from({length: 150}, (_number, index) => index);
  const upTo = count =>
    numbers.slice(0, count).map(number => `<n>${number}</n>`);

  test.each([
    ['ignores', ({count}) => collection(upTo(count), 'numberMatched="150"')],
    [
      'refuses',
      ({count, startindex}) =>
        startindex
          ? wmsException('No primary key')
          : collection(upTo(count), 'numberMatched="150"'),
    ],
  ])('and %s startIndex gives each feature once', async (_way, getFeature) => {
    const {features, notes} = await read(getFeature);
    expect([features.map(({properties}) => properties.n), notes]).toEqual([
      numbers,
      [],
    ]);
  });

  test('and has a limit is said to be cut short', async () => {
    const {notes} = await read(
      ({resulttype}) =>
        resulttype
          ? collection([], 'numberOfFeatures="150"')
          : collection(upTo(7), 'numberOfFeatures="7"'),
      '1.1.0',
    );
    expect(notes).toEqual([expect.stringContaining('first 7 of 150')]);
  });
});

test('a refusal on a later page fails the layer', async () => {
  await expect(
    read(({startindex}) =>
      startindex > 0 ? wmsException('Database gone') : collection(['<n>1</n>']),
    ),
  ).rejects.toThrow('Database gone');
});

test.each([
  ['features', 5000, 1, MAX_SERVICE_FEATURES],
  ['large pages', 1, 30 * 2 ** 20, 7],
  ['empty pages', 0, 1, 0],
])(
  'a server with endless %s is cut short, with a note',
  async (_what, length, size, count) => {
    const features = Array(length).fill({geometry: null, properties: {}});
    const draft = featureDraft({}, () => async () => ({
      features,
      size,
      isLast: false,
    }));
    expect((await featuresOf(draft)).length).toBe(count);
    expect(draft.notes).toEqual([
      expect.stringContaining(`first ${count.toLocaleString('en')} features`),
    ]);
  },
);
