const {snapshotSchema} = require('../../../models/snapshot');
const {buildSnapshot} = require('../../../services/share/buildSnapshot');
const {
  layer,
  mapState,
  rasterContent,
  templateContent,
} = require('../../support/backend/fixtures');

const shared = changes =>
  buildSnapshot(mapState, [layer(changes)]).snapshot.layers[0];

test('a remote layer without secrets is shared as it is', () => {
  const layers = [
    layer({
      name: 'Roads & rails? R&D #2',
      source: "https://a.example/wfs?map=a.map&CQL_FILTER=name = 'A B'",
      style: {
        color: '#028391',
        legend: [{label: 'A', imageUrl: 'data:image/png;base64,AA+/AA=='}],
      },
    }),
  ];
  expect(buildSnapshot(mapState, layers)).toEqual({
    snapshot: {mapState, layers},
    leftOut: [],
    keysRemoved: [],
  });
});

test('local layers are left out by name, with whatever points at them', () => {
  const {snapshot, leftOut} = buildSnapshot(
    {
      ...mapState,
      basemapId: 'tiles',
      swipe: {left: 'walk', right: 'roads', pos: 0.3},
    },
    [
      layer(),
      layer({
        id: 'walk',
        name: 'Walk',
        source: 'walk.gpx',
        content: {type: 'features'},
      }),
      layer({id: 'plot', name: 'Plot', kind: 'measurement', source: ''}),
      layer({
        id: 'tiles',
        name: 'Downloaded',
        content: rasterContent({via: 'mbtiles', path: 'a.mbtiles'}),
      }),
    ],
  );
  expect(snapshot).toEqual({
    mapState: {
      ...mapState,
      basemapId: 'natural-earth',
      swipe: {left: null, right: 'roads', pos: 0.3},
    },
    layers: [layer()],
  });
  expect(leftOut).toEqual([
    {name: 'Walk', reason: 'Files stay on this device.'},
    {name: 'Plot', reason: 'Measurements stay on this device.'},
    {name: 'Downloaded', reason: 'Files stay on this device.'},
  ]);
});

test('a shared layer stays the basemap', () => {
  const {snapshot} = buildSnapshot({...mapState, basemapId: 'roads'}, [
    layer(),
  ]);
  expect(snapshot.mapState.basemapId).toBe('roads');
});

test("a remote layer's stored files and its state here are not shared", () => {
  expect(
    shared({
      content: {
        type: 'features',
        czml: 'a.czml',
        icons: {pin: {path: 'pin.png'}},
      },
      style: {
        color: '#028391',
        legend: [{label: 'Pin', imageUrl: 'file:///pin.png'}],
      },
      status: 'error',
      error: 'The password "swordfish" is wrong.',
    }),
  ).toEqual(
    layer({
      content: {type: 'features'},
      style: {color: '#028391', legend: [{label: 'Pin'}]},
    }),
  );
});

test.each([
  ['https://ann:SESAME@a.example/wms?map=x', 'https://a.example/wms?map=x'],
  ['https://a.example/{z}?access_token=SESAME', 'https://a.example/{z}'],
  [
    'https://a.example/q?where=a > 1&token=SESAME',
    'https://a.example/q?where=a > 1',
  ],
  [
    'https://a.example/?url=https%3A%2F%2Fb.example%2F%3Fkey%3DSESAME',
    'https://a.example/?url=https%3A%2F%2Fb.example%2F',
  ],
])('the secret of %s is in no string of the snapshot', (url, clean) => {
  const original = layer({
    name: `Copy of ${url}`,
    source: url,
    error: `${url} did not answer`,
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
    reload: {resource: {type: 'download', url, fileName: 'a.csv?key=SESAME'}},
  });
  const before = JSON.stringify(original);
  const {snapshot, keysRemoved} = buildSnapshot(mapState, [original]);
  expect(JSON.stringify(snapshot)).not.toContain('SESAME');
  expect(snapshot.layers[0]).toMatchObject({
    source: clean,
    reload: {resource: {url: clean}},
  });
  expect(snapshotSchema.parse(snapshot)).toEqual(snapshot);
  expect(keysRemoved).toEqual([original.name]);
  expect(JSON.stringify(original)).toBe(before);
});

test('a key that the server repeats in a tile path is blanked there', () => {
  const {content} = shared({
    source: 'https://a.example/wmts?key=k3y9f8e7',
    content: templateContent('https://a.example/k3y9f8e7/{z}/{x}/{y}'),
  });
  expect(content.tiles.templates).toEqual([
    'https://a.example/REMOVED/{z}/{x}/{y}',
  ]);
});

test('a password that is also a word of the address leaves the address whole', () => {
  const {source} = shared({
    source: 'https://admin:geoserver@a.example/geoserver/wms',
  });
  expect(source).toBe('https://a.example/geoserver/wms');
});

test.each([
  ['https://a.example/an7nvfzojv5wa96dsga5nk8w/geoportail/wmts', false],
  ['https://a.example/ogc/wms/5c1b2a90-7e4d-4f3a-9b61-0d8e2c7f4a13', false],
  ['https://a.example/wms?k=9f8e7d6c5b4a39281706f5e4', false],
  [
    'https://a.example/dataset/5c1b2a90-7e4d-4f3a-9b61-0d8e2c7f4a13/a.csv',
    true,
  ],
  [
    'https://a.example/P3ePLMYs2RVChkJx/arcgis/rest/services/USA_2020_Census_Tracts_v2',
    true,
  ],
])('a layer at %s is shared: %s', (source, isShared) => {
  const {snapshot, leftOut} = buildSnapshot(mapState, [layer({source})]);
  expect([snapshot.layers.length, leftOut.length]).toEqual(
    isShared ? [1, 0] : [0, 1],
  );
});
