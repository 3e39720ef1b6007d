import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {readChart} from '../../../services/charts/chartData';
import {
  layerAsCsv,
  layerAsGeoJson,
} from '../../../services/download/tableFiles';
import {newLayer} from '../../../services/layers/newLayer';
import {readTablePage} from '../../../services/storage/attributeQueries';
import {putFeatures, toFeatureRow} from '../../../services/storage/features';
import {migrate} from '../../../services/storage/schema';
import {layerTable} from '../../../services/storage/tables';

const NAME = 'it\'s "odd".[0] \\';
const number = {name: NAME, type: 'number'};
const text = {name: NAME, type: 'text'};
const geometry = {type: 'Point', coordinates: [1.123456789012, 2]};

const stored = async values => {
  const db = openNodeDatabase(':memory:');
  const layer = newLayer(
    {name: 'Rows', kind: 'file', source: '', content: {}, facts: {}},
    [],
  );
  layer.facts.fields = [{name: 'name', type: 'text'}, number];
  const rows = values.map((value, at) =>
    toFeatureRow(
      {geometry, properties: {name: `r${at}`, [NAME]: value}},
      at + 1,
    ),
  );
  await migrate(db);
  await db.write([layerTable.put([layer]), putFeatures(layer.id, rows)]);
  return [db, layer];
};

const sorted = async (values, field, isDescending, page = 0) => {
  const [db, {id}] = await stored(values);
  return (await readTablePage(db, id, page, {field, isDescending})).map(
    row => row[NAME],
  );
};

const textOf = async file => {
  let whole = '';
  await file.write(async part => (whole += part));
  return whole;
};

const countTo = length => Array.from({length}, (_, at) => at);

test('numbers sort as numbers, with blanks last either way', async () => {
  expect(await sorted([10, null, '9', -2.5, ''], number, false)).toEqual([
    -2.5,
    '9',
    10,
    null,
    '',
  ]);
  expect(await sorted([10, null, '9', -2.5], number, true)).toEqual([
    10,
    '9',
    -2.5,
    null,
  ]);
});

test('text sorts without regard to case', async () =>
  expect(await sorted(['b', 'C', 'A'], text, false)).toEqual(['A', 'b', 'C']));

test('pages hold 100 rows of the whole sorted table', async () => {
  expect(await sorted(countTo(203), number, true)).toHaveLength(100);
  expect(await sorted(countTo(203), number, true, 2)).toEqual([2, 1, 0]);
});

test('a CSV starts no formula, and keeps negative numbers', async () => {
  const values = ['=1+1', '@cmd', '-2+3', ' =x\ny', -4.5, '-1e3', {a: 1}];
  expect(
    (await textOf(layerAsCsv(...(await stored(values)))))
      .split('\r\n')
      .slice(1),
  ).toEqual([
    'r0,"\'=1+1"',
    'r1,"\'@cmd"',
    'r2,"\'-2+3"',
    'r3,"\' =x\ny"',
    'r4,-4.5',
    'r5,-1e3',
    'r6,"{""a"":1}"',
    '',
  ]);
});

test('a GeoJSON download has every feature whole, across batches', async () => {
  const values = ['x'.repeat(5e6), ...countTo(11_000)];
  const {features} = JSON.parse(
    await textOf(layerAsGeoJson(...(await stored(values)))),
  );
  expect(features.map(({properties}) => properties[NAME])).toEqual(values);
  expect(features.at(-1).geometry).toEqual(geometry);
});

const chart = async (values, field, type) =>
  (await readChart(...(await stored(values)), field, type)).items.map(
    ({label, value}) => `${label}: ${value}`,
  );

test('a histogram counts each value once, in round bins', async () => {
  expect(
    await chart([0.1, 0.3, 0.3, 0.39, 0.7, null, ''], number, 'histogram'),
  ).toEqual([
    '0.1 to under 0.2: 1',
    '0.2 to under 0.3: 0',
    '0.3 to under 0.4: 3',
    '0.4 to under 0.5: 0',
    '0.5 to under 0.6: 0',
    '0.6 to under 0.7: 0',
    '0.7 to under 0.8: 1',
  ]);
  expect(await chart([-5, -5], number, 'histogram')).toEqual([
    '-5 to under -4: 2',
  ]);
  expect(await chart([null], number, 'histogram')).toEqual([]);
});

test('bars are the highest values, by name', async () =>
  expect(await chart([2, null, 30, -1], number, 'bar')).toEqual([
    'r2: 30',
    'r0: 2',
    'r3: -1',
  ]));

test('a pie gathers the rare categories', async () =>
  expect(await chart([...'hhhabcdefg'], text, 'pie')).toEqual([
    'h: 3',
    'a: 1',
    'b: 1',
    'c: 1',
    'd: 1',
    'e: 1',
    'All others: 2',
  ]));
