import {featureFilter, validate} from '@mapbox/mapbox-gl-style-spec';
import {
  drawnFeatures,
  featureText,
} from '../../../services/layers/drawnFeature';
import {newLayer} from '../../../services/layers/newLayer';
import {gridAt} from '../../../services/scene/atlas/grid';
import {listBasemaps} from '../../../services/scene/basemaps';
import {buildScene} from '../../../services/scene/buildScene';
import {toFeatureRow} from '../../../services/storage/features';

const units = {system: 'metric', pinned: {}};
const triangle = {
  type: 'area',
  rings: [
    [
      [179, 0],
      [-179, 0],
      [180, 1],
    ].map(position => ({position})),
  ],
  lengthM: 1,
  areaM2: 1,
  areaMarginM2: null,
};
const zooms = {minZoom: 0, maxZoom: 9};
const layerOf = (id, content, more) => ({
  ...newLayer({name: id, content, facts: {}}, []),
  id,
  ...more,
});
const layers = [
  layerOf('kmz', {
    type: 'features',
    icons: {'a.png': {path: 'a.png', width: 64, height: 64}},
  }),
  layerOf('large', {type: 'features', bundles: 'made'}),
  layerOf(
    'xyz',
    {
      type: 'raster',
      tileSize: 256,
      ...zooms,
      tiles: {
        via: 'template',
        templates: ['https://t.example/{z}/{x}/{y}'],
        scheme: 'tms',
      },
    },
    {kind: 'xyzRaster', extent: [1, 2, 3, 4]},
  ),
  layerOf('stored', {
    type: 'vectorTiles',
    sourceLayers: ['roads', 'water'],
    ...zooms,
    tiles: {via: 'mbtiles', path: 't'},
  }),
  layerOf('plot', {type: 'measurement'}),
  layerOf('tower', {type: 'model', address: 'tower.glb'}),
];
const input = {
  layers,
  units,
  basemap: listBasemaps('', [])[0],
  atlas: {
    grid: gridAt({lon: 1, lat: 2, zoom: 15}),
    caption: {position: [1, 2], town: null},
  },
  fileUrls: Object.fromEntries(
    ['kmz/drawn-1.geojson', 'kmz/a.png'].map(path => [
      `layers/${path}`,
      `file:///${path}`,
    ]),
  ),
  measurements: {plot: triangle},
  markers: [{lon: 1, lat: 2, name: 'Gate'}],
  time: {layerId: 'kmz', window: [100, 200]},
  localOrigin: 'http://127.0.0.1:1/secret',
  reconnections: 0,
};
const idsOf = scene => scene.map(({id}) => id.replace(/(-\d+)+$/, ''));

test("every kind of entry is valid in Mapbox's style specification", () => {
  const scene = buildScene(input);
  const style = {
    version: 8,
    glyphs: 'http://127.0.0.1/{fontstack}/{range}.pbf',
    sources: Object.fromEntries(scene.map(({id, source}) => [id, source])),
    layers: scene.flatMap(entry =>
      entry.layers.map(layer => ({...layer, source: entry.id})),
    ),
  };
  expect(validate(JSON.stringify(style))).toEqual([]);
});

test('the basemap is at the bottom, then the layers in order, then all labels and markers', () =>
  expect(idsOf(buildScene(input))).toEqual([
    'natural-earth',
    'atlas',
    'grid',
    'kmz',
    'large',
    'xyz',
    'stored',
    'plot',
    'measurement-labels',
    'markers',
  ]));

test('with a token, Mapbox satellite is the default and lies over Natural Earth', () => {
  const scene = buildScene({
    ...input,
    atlas: null,
    basemap: listBasemaps('pk.abc', [])[0],
  });
  expect(idsOf(scene).slice(0, 2)).toEqual([
    'natural-earth',
    'mapbox-satellite',
  ]);
  expect(scene[1].source.tiles).toEqual([
    'https://api.mapbox.com/v4/mapbox.satellite/{z}/{x}/{y}@2x.jpg90?access_token=pk.abc',
  ]);
});

test('an XYZ layer that is the basemap is drawn once, under the layers', () =>
  expect(
    idsOf(
      buildScene({...input, basemap: listBasemaps('', layers).at(-1)}),
    ).slice(0, 7),
  ).toEqual([
    'natural-earth',
    'atlas',
    'grid',
    'xyz',
    'kmz',
    'large',
    'stored',
  ]));

const tappable = buildScene(input).filter(({layerId}) => layerId);

test('a tap or a snap finds nothing in the basemap', () =>
  expect(idsOf(tappable)).toEqual(['kmz', 'large', 'stored', 'plot']));

test("a large layer comes as tiles, in a new source for each of the slider's steps", () => {
  const entryAt = window =>
    buildScene({...input, time: window && {layerId: 'large', window}}).find(
      ({layerId}) => layerId === 'large',
    );
  const entries = [null, [-100, 0], [0, 100]].map(entryAt);
  expect(entries.map(({source}) => source.tiles[0].split('secret')[1])).toEqual(
    [
      '/large/{z}/{x}/{y}',
      '/large/{z}/{x}/{y}/-100/0',
      '/large/{z}/{x}/{y}/0/100',
    ],
  );
  expect(new Set(entries.map(({id}) => id)).size).toBe(3);
});

describe('the time filter for 100 to 200', () => {
  const pointAt = lon => ({type: 'Point', coordinates: [lon, 0]});
  const {filter} = featureFilter(
    tappable[0].layers.find(({type}) => type === 'circle').filter,
  );
  const shown = (feature, span) =>
    JSON.parse(
      `[${drawnFeatures(toFeatureRow({geometry: pointAt(0), properties: {}, ...feature}, 1), {properties: {}}, span).map(featureText)}]`,
    )
      .filter(({properties}) => filter({zoom: 0}, {type: 1, properties}))
      .map(({geometry}) => geometry.coordinates[0]);

  test.each([
    [[100, 100], true],
    [[200, 200], false],
    [[0, 100], false],
    [[0, 101], true],
    [[120, 130], true],
    [[-8.64e15, 8.64e15], true],
    [null, true],
  ])('shows %j: %s', (span, isShown) =>
    expect(shown({}, span)).toHaveLength(isShown ? 1 : 0),
  );

  test('shows a moving point once', () => {
    const appearances = [0, 90, 120, 150, 210].map((start, at, starts) => ({
      geometry: pointAt(at),
      span: [start, starts[at + 1] ?? 300],
    }));
    expect(shown({appearances})).toEqual([1]);
  });
});
