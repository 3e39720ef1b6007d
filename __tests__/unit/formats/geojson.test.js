import fc from 'fast-check';
import {load, near} from './harness';

const point = (coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: {type: 'Point', coordinates},
});
const collection = features => ({type: 'FeatureCollection', features});
const named = name => ({type: 'name', properties: {name}});

// UTM puts a zone's central meridian, 3°E for zone 31, at 500 km east.
const crs = named('urn:ogc:def:crs:EPSG::32631');
const features = [point([500000, 0])];

test.each([
  ['before the features', {crs, features}],
  ['after the features', {features, crs}],
  ['on the geometry', {...features[0].geometry, crs}],
])('reprojects by a crs %s', async (_, json) => {
  expect((await load('a.json', json)).extent).toEqual(near([3, 0, 3, 0]));
});

test('takes no crs from an attribute of that name', async () => {
  expect(
    (await load('a.json', collection([point([5, 6], {crs})]))).extent,
  ).toEqual([5, 6, 5, 6]);
});

test('reads the NaN and Infinity that Python writes as null', async () => {
  const feature = point([5, 6], {a: '@NaN', b: '@-Infinity', c: '"NaN" \\'});
  const text = JSON.stringify(collection([feature, feature, feature]));
  const {rows} = await load('a.json', text.replace(/"@(.+?)"/g, '$1'));
  expect(rows).toEqual(Array(3).fill({a: null, b: null, c: '"NaN" \\'}));
});

test('refuses an unknown CRS by name', async () => {
  await expect(
    load('a.json', {crs: named('EPSG:999999'), features}),
  ).rejects.toThrow('"EPSG:999999" is not supported');
});

test('keeps every feature, whatever its id or geometry', async () => {
  const layer = await load(
    'a.txt',
    collection([
      {...point([1, 2]), id: 7},
      {...point([500000, 4e6], {name: 'Far'}), id: 7},
    ]),
  );
  expect(layer.rows).toEqual([{id: 7}, {id: 7, name: 'Far'}]);
  expect(layer.geometries[1]).toBeNull();
  expect(layer.notes).toEqual([expect.stringMatching(/not drawn.*Far/)]);
});

test.each([
  ['a bare list', items => `[${items}]`],
  ['one feature a line', items => items.join('\r\n')],
  ['a text sequence', items => items.map(item => `\x1e${item}\n`).join('')],
])('reads %s', async (_, write) => {
  const items = [point([1, 2]), point([3, 4])].map(item =>
    JSON.stringify(item),
  );
  expect((await load('a', write(items))).extent).toEqual([1, 2, 3, 4]);
});

test.each([
  [
    'closes a ring',
    'Polygon [[[0,0],[1,0],[1,1]]]',
    'Polygon [[[0,0],[1,0],[1,1],[0,0]]]',
  ],
  ['keeps a one-point line', 'LineString [[1,2]]', 'Point [1,2]'],
  ['reads quoted numbers', 'Point ["1.5","2",null]', 'Point [1.5,2]'],
  ['never puts blanks at 0,0', 'Point ["",null]', null],
])('%s', async (_, given, wanted) => {
  const geometryOf = text =>
    text && {
      type: text.split(' ')[0],
      coordinates: JSON.parse(text.split(' ')[1]),
    };
  expect((await load('a.json', geometryOf(given))).geometries).toEqual([
    geometryOf(wanted),
  ]);
});

test('gives what JSON.parse gives, wherever the chunks end', async () => {
  const decoy = fc.constantFrom('},{"type":"Feature"', '\\', '"]}', 'é€😀', [
    point([0, 0]),
    point([1, 1]),
  ]);
  const item = fc
    .tuple(decoy, fc.nat(6000))
    .map(([value, size]) => point([1, 2], {value, pad: '\\"é'.repeat(size)}));
  await fc.assert(
    fc.asyncProperty(
      fc.array(item, {minLength: 20, maxLength: 40}),
      fc.constantFrom(0, 2),
      async (items, indent) => {
        const {rows} = await load(
          'a.json',
          JSON.stringify(collection(items), null, indent),
        );
        expect(rows).toEqual(items.map(({properties}) => properties));
      },
    ),
    {seed: 4, numRuns: 25},
  );
});
