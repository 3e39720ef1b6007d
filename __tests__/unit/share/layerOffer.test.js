const {createHash} = require('node:crypto');
const {snapshotSchema} = require('../../../models/snapshot');
const {layerOffer} = require('../../../services/share/layerOffer');
const {unplainParts} = require('../../../services/share/plainAddress');
const {
  layer,
  mapState,
  rasterContent,
  templateContent,
} = require('../../support/backend/fixtures');

const offerAt = (kind, source) =>
  layerOffer(layer({kind, source, content: templateContent(source)}));

test.each([
  ['xyzRaster', 'https://a.tile.openstreetmap.example/{z}/{x}/{y}@2x.png'],
  ['xyzVector', 'http://192.168.1.20:48211/data/v3/{z}/{x}/{-y}.pbf'],
  ['xyzRaster', 'https://a.example/ows?SERVICE=WMTS&TileMatrix={z}&LAYER=a'],
  ['wms', 'https://sgx.geodatenzentrum.example/wms_topplus_open'],
  [
    'wms',
    'https://a.example/cgi-bin/mapserv?LAYERS=a:b_3f9&STYLES=&CRS=EPSG:3857&FORMAT=image/png%3B%20mode%3D8bit&bbox={bbox-epsg-3857}',
  ],
  [
    'wmts',
    'https://a.example/wmts/1.0.0/relief/default/2024-03-01/EPSG:25832/GoogleMapsCompatible/{z}/{y}/{x}.jpeg',
  ],
  ['wmts', 'https://a.example/wmts/1.0.0/WMTSCapabilities.xml'],
  ['wfs', 'https://a.example/geoserver/wfs?VERSION=2.0.0&TYPENAME=topp:states'],
  [
    'esri',
    'https://services1.a.example/arcgis/rest/services/USA_2020_Census_Tracts_v2/FeatureServer/0',
  ],
  ['file', 'https://s3.eu-west-1.a.example/open%20data/Bäume.geojson'],
  ['tiles3d', 'https://a.example/buildings/lod2/tileset.json'],
])('a layer of kind %s at %s starts ticked', (kind, source) => {
  expect(unplainParts(source, kind)).toEqual([]);
  expect(offerAt(kind, source).startsTicked).toBe(true);
});

test.each([
  ['wms', 'https://a.example/wms?passphrase=open-sesame'],
  ['wms', 'https://a.example/wms?pin=1234'],
  ['wms', 'https://a.example/wms?LAYERS=a&session=abc'],
  ['wms', 'https://a.example/wms?LAYERS=a;session=abc'],
  ['wms', 'https://a.example/wms?sesame'],
  ['wms', 'https://a.example/wms;jsessionid=abc'],
  ['wms', 'https://a.example/wms#sesame'],
  ['wms', 'https://a.example/482913/wms'],
  ['wms', 'https://k3y9f8e7d6.a.example/wms'],
  ['xyzRaster', 'https://a.example/{z}/{x}/{y}?version=sesame'],
  [
    'file',
    'https://a.example/dataset/5c1b2a90-7e4d-4f3a-9b61-0d8e2c7f4a13/a.csv',
  ],
  ['esri', 'https://a.example/P3ePLMYs2RVChkJx/arcgis/rest/services/Roads'],
])(
  'a layer of kind %s at %s waits for a tick, and then goes whole',
  (kind, source) => {
    expect(offerAt(kind, source)).toMatchObject({
      startsTicked: false,
      addresses: [source],
      layer: {source},
    });
  },
);

const LOWER = 'abcdefghijklmnopqrstuvwxyz';
const UPPER = LOWER.toUpperCase();
const DIGITS = '0123456789';

test.each([
  LOWER,
  UPPER,
  DIGITS,
  `${DIGITS}abcdef`,
  LOWER + DIGITS,
  LOWER + UPPER,
  LOWER + UPPER + DIGITS,
  `${LOWER}${UPPER}${DIGITS}-_`,
])('none of 2,000 keys of 20 characters from %s is plain', alphabet => {
  const keys = Array.from({length: 2000}, (_key, seed) =>
    Array.from(
      createHash('sha1').update(String(seed)).digest(),
      byte => alphabet[byte % alphabet.length],
    ).join(''),
  );
  const isPlain = key =>
    unplainParts(`https://a.example/${key}/wms`, 'wms').length === 0;
  expect(keys.filter(isPlain)).toEqual([]);
});

test('a key that only the tiles or the legend hold is shown too', () => {
  const tiles = 'https://a.example/{z}/{x}/{y}?k=one';
  const imageUrl = 'https://a.example/legend?k=two';
  expect(
    layerOffer(
      layer({
        source: 'https://a.example/tiles.json',
        content: templateContent(tiles),
        style: {color: '#000', legend: [{label: 'A', imageUrl}]},
      }),
    ),
  ).toMatchObject({
    startsTicked: false,
    addresses: ['https://a.example/tiles.json', tiles, imageUrl],
  });
});

test.each([
  ['https://ann:SESAME@a.example/wms?map=x', 'https://a.example/wms?map=x'],
  ['https://ann@b.example:p@SESAME@a.example/wms', 'https://a.example/wms'],
  ['https://a.example/wms?user=ann&Password=SESAME', 'https://a.example/wms'],
  [
    'https://a.example/?pwd=SESAME&a=1&username=ann&b=2',
    'https://a.example/?a=1&b=2',
  ],
  [
    'https://a.example/?url=https%3A%2F%2Fann%3ASESAME%40b.example%2F',
    'https://a.example/?url=https%3A%2F%2Fb.example%2F',
  ],
])('the login of %s is in no string of the layer', (url, clean) => {
  const offer = layerOffer(
    layer({
      name: `Copy of ${url}`,
      source: url,
      content: rasterContent({
        via: 'service',
        recipe: {kind: 'grid', url, levels: []},
      }),
      style: {color: '#000', legend: [{label: url, imageUrl: url}]},
      facts: {
        format: 'WMS',
        crs: '',
        fields: [],
        abstract: `See <a href="${url}">this</a>.`,
        notes: [`Skipped "${url}".`],
      },
      reload: {resource: {type: 'download', url, fileName: 'a.csv'}},
    }),
  );
  expect(JSON.stringify(offer)).not.toMatch(/SESAME|ann/);
  expect(offer).toMatchObject({
    hadLogin: true,
    startsTicked: false,
    addresses: [clean],
    layer: {source: clean, reload: {resource: {url: clean}}},
  });
  const snapshot = {mapState, layers: [offer.layer]};
  expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
});

test.each([
  {source: 'walk.gpx', content: {type: 'features'}},
  {kind: 'measurement', source: ''},
  {content: rasterContent({via: 'mbtiles', path: 'a.mbtiles'})},
])('a layer with %j is not offered', changes => {
  expect(layerOffer(layer(changes))).toBeNull();
});

test("a remote layer's stored files and its state here are not shared", () => {
  const own = layer({
    content: {type: 'features', czml: 'a.czml', icons: {pin: {path: 'a.png'}}},
    style: {color: '#000', legend: [{label: 'Pin', imageUrl: 'file:///a.png'}]},
    status: 'error',
    error: 'The password "swordfish" is wrong.',
  });
  expect(layerOffer(own).layer).toEqual(
    layer({
      content: {type: 'features'},
      style: {color: '#000', legend: [{label: 'Pin'}]},
    }),
  );
});
