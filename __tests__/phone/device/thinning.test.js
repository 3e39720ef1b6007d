import {openFile} from '../../../services/device/files';
import {openAppDatabase} from '../../../services/device/sqlite';
import {redraw} from '../../../services/layers/drawnFile';
import {drawnPath} from '../../../services/layers/layerFiles';
import {storeLayers} from '../../../services/layers/storeLayers';
import {thinningFor} from '../../../services/layers/thinning';
import {readFeature} from '../../../services/storage/features';
import {migrate} from '../../../services/storage/schema';
import {box, feature} from '../../support/testFiles';
import {contentOf} from './support';

test.each([
  ['nothing', 0, 0, 0, undefined],
  ['50,000 parcels', 5e4, 23e6, 20e6, undefined],
  ['20 long tracks', 20, 110e6, 110e6, {featureStep: 1, vertexStep: 3}],
  ['3 million points', 3e6, 330e6, 150e6, {featureStep: 4, vertexStep: 1}],
])(
  '%s: thinned only as far as the map needs',
  (_, features, characters, shapeCharacters, thinning) =>
    expect(thinningFor({features, characters, shapeCharacters})).toEqual(
      thinning,
    ),
);

test('a thinned layer draws fewer features and vertices, and stores them all', async () => {
  const line = Array.from({length: 13}, (_, at) => [at, 0]);
  const features = [
    feature('LineString', line),
    feature('Point', [1, 1]),
    feature('Polygon', [box(0, 0, 1, 1)]),
  ];
  const draft = {
    name: 'a',
    kind: 'file',
    source: 'a',
    content: {type: 'features'},
    facts: {},
    notes: [],
    readFeatures: sink => sink(features),
  };
  const db = await openAppDatabase({inMemory: true});
  await migrate(db);
  const [layer] = await storeLayers(db, [{draft}], [], {
    signal: new AbortController().signal,
    onProgress: () => {},
  });
  await redraw(db, {
    ...layer,
    content: {type: 'features', thinning: {featureStep: 2, vertexStep: 3}},
  });

  const drawn = JSON.parse(await contentOf(await openFile(drawnPath(layer))));
  expect(
    drawn.features.map(({id, geometry}) => [id, geometry.coordinates]),
  ).toEqual([
    [1, [0, 3, 6, 9, 12].map(lon => [lon, 0])],
    [3, [box(0, 0, 1, 1)]],
  ]);
  expect((await readFeature(db, layer.id, 1)).geometry.coordinates).toEqual(
    line,
  );
  await db.close();
});
