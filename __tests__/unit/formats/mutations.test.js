import {readFileSync} from 'node:fs';
import fc from 'fast-check';
import {generateFile} from '../../../bench/files/generate';
import {withScratchFolder} from '../../../bench/files/scratch';
import {mapPositions} from '../../../services/crs';
import {
  blob,
  featureTable,
  geoPackageOf,
  mbtilesOf,
  pngOf,
  shapeOf,
} from './databases';
import {layersOf, open, zipOf} from './harness';

const TOKENS = [
  '',
  '"',
  ',',
  '\n',
  '<',
  '>',
  '/',
  '[',
  ']',
  '{',
  '}',
  '\0',
  '\xff',
  '-',
  '9',
];
const VALUES = [
  'null',
  '[]',
  '{}',
  '""',
  '"x"',
  '1e999',
  '-1e30',
  '0',
  'true',
  '[[]]',
  '"__proto__"',
  '{"toString":1}',
];
const JSON_VALUE = /"[^"]*"|-?\d[\d.]*|\[[^[\]]*\]|\{[^{}]*\}/g;

const place = fc.noBias(fc.nat(1e6));

const splice = fc
  .tuple(place, fc.constantFrom(0, 1, 1, 1, 8, 1e6), fc.constantFrom(...TOKENS))
  .map(([where, length, token]) => text => {
    const at = where % (text.length + 1);
    return text.slice(0, at) + token + text.slice(at + length);
  });

/** Keeps the syntax whole, and so reaches the code behind the parser. */
const swapValue = fc
  .tuple(place, fc.constantFrom(...VALUES))
  .map(([where, value]) => text => {
    const from = where % (text.length + 1);
    const pattern = where % 2 ? JSON_VALUE : /"[^"]*"|-?\d[\d.]*/g;
    const found = [...text.matchAll(pattern)].find(({index}) => index >= from);
    return found
      ? text.slice(0, found.index) +
          value +
          text.slice(found.index + found[0].length)
      : text;
  });

const isOnEarth = ([lon, lat, height = 0]) =>
  Math.abs(lon) <= 360 && Math.abs(lat) <= 90.001 && Number.isFinite(height);

/** What is wrong with the outcome: nothing, for valid layers or a plain sentence. */
const faultsOf = async (bytes, onRead) => {
  try {
    const layers = await layersOf(await open('file', bytes));
    onRead(layers);
    const positions = layers.flatMap(({extent}) =>
      extent ? [extent.slice(0, 2)] : [],
    );
    layers
      .flatMap(({features}) => features)
      .flatMap(feature => [feature, ...(feature.appearances ?? [])])
      .forEach(
        ({geometry}) =>
          geometry &&
          mapPositions(geometry, position => positions.push(position)),
      );
    const badTimes = layers
      .flatMap(({timeRange}) => timeRange ?? [])
      .filter(time => Number.isNaN(new Date(time).getTime()));
    return [...positions.filter(position => !isOnEarth(position)), ...badTimes];
  } catch (error) {
    return error.name === 'Error' && /\w+ \w+.*\.$/s.test(error.message)
      ? []
      : [error.stack];
  }
};

const holdsSomething = ({geometries, files}) =>
  geometries.some(Boolean) || files?.size > 0;

/** A reader must also take the original, and those copies whose damage is harmless. */
const survivesMutation = async (original, numRuns = 400) => {
  const [whole] = await layersOf(await open('file', original));
  expect(holdsSomething(whole)).toBe(true);
  let read = 0;
  const count = layers => (read += layers.some(holdsSomething));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.oneof(splice, swapValue), {minLength: 1, maxLength: 3}),
      async edits => {
        const text = edits.reduce(
          (result, edit) => edit(result),
          Buffer.from(original).toString('latin1'),
        );
        expect(await faultsOf(Buffer.from(text, 'latin1'), count)).toEqual([]);
      },
    ),
    {seed: Number(process.env.SEED ?? 8), numRuns},
  );
  expect(read / numRuns).toBeGreaterThan(0.02);
};

const KML = `<kml><Style id="s"><IconStyle><color>ff0000ff</color><Icon><href>a.png</href></Icon></IconStyle></Style>
  <Placemark><styleUrl>#s</styleUrl><gx:Track><when>2020-01-01T00:00:00Z</when><gx:coord>1 2 3</gx:coord></gx:Track></Placemark></kml>`;
const interval = '2020-01-01T00:00:00Z/2020-01-01T00:00:09Z';

test.each(['points', 'polygons', 'csv', 'kml', 'gpx'])(
  'damaged %s end in layers or a message',
  kind =>
    withScratchFolder(folder =>
      survivesMutation(readFileSync(generateFile(folder, kind, {count: 3}))),
    ),
);

test.each(
  Object.entries({
    'projected GeoJSON':
      '{"crs":{"properties":{"name":"EPSG:32631"}},"type":"MultiPoint","coordinates":[[500000,10],[1,2]]}',
    'KML tracks': KML,
    KMZ: zipOf({'doc.kml': KML, 'a.png': pngOf(1, 1)}),
    CZML: JSON.stringify([
      {id: 'document', clock: {interval}},
      {
        id: 'a',
        availability: interval,
        point: {show: [{interval, boolean: true}], color: {rgba: [1, 2, 3, 4]}},
      },
      {
        id: 'a',
        position: {
          epoch: '2020-01-01',
          cartographicDegrees: [0, 1, 2, 3, 9, 4, 5, 6],
        },
      },
      {
        id: 'b',
        polyline: {positions: {references: ['a#position', 'a#position']}},
      },
      {
        rectangle: {coordinates: {wsenDegrees: [1, 2, 3, 4]}},
        properties: {depth: {number: 1}},
      },
    ]),
    glTF: '{"asset":{"version":"2.0"},"buffers":[{"uri":"data:,"}],"meshes":[]}',
    tilesets:
      '{"geometricError":1,"root":{"boundingVolume":{"region":[0,0,1,1,0,1]},"children":[{"content":{"uri":"a"}}]}}',
    MBTiles: mbtilesOf(
      `INSERT INTO metadata VALUES ('bounds', '1,2,3,4'); INSERT INTO tiles VALUES (1, 1, 0, ${blob(pngOf(1, 1))})`,
    ),
    GeoPackages: geoPackageOf(
      featureTable(
        'lines',
        4326,
        Array(40).fill([shapeOf([8, 3], [1, 2, 3, 4, 5, 2]), 1]),
      ),
    ),
  }),
)('damaged %s end in layers or a message', (_, original) =>
  survivesMutation(original),
);
