import {readFileSync} from 'node:fs';
import {describeWithSamples, samplePath} from '../../support/samples';
import {store} from '../formats/stored';

const NAME = 'it\'s "odd".[0] \\';
const geometry = {type: 'Point', coordinates: [1.123456789012, 2]};

const stored = values =>
  store('a.json', {
    features: values.map((value, at) => ({
      geometry,
      properties: {name: `r${at}`, [NAME]: value},
    })),
  });

const sorted = async (values, ...how) =>
  (await (await stored(values)).table(NAME, ...how)).map(row => row[NAME]);

const countTo = length => Array.from({length}, (_, at) => at);

test('numbers sort as numbers, with blanks and NA last either way', async () => {
  const values = [10, null, 9, 'NA', -2.5, ''];
  expect(await sorted(values, false)).toEqual([-2.5, 9, 10, null, 'NA', '']);
  expect(await sorted(values, true)).toEqual([10, 9, -2.5, null, 'NA', '']);
});

test.each([
  'A|b|C',
  'Århus|Berlin|Évry|Łódź|Lyon|Ørsta|Ứng Hòa|Zurich',
  '-10|-2 m|<0.5|2,5|9|10.5|>100|$1,200|not measured',
  'Plot 2|plot 9|Plot 10|Plot 10a',
  '99999999999999999|617700169958293503|617700169958293504',
  '30/08/1991|02/09/1991 9:05|02/09/1991 12:00|01/01/1992|unknown',
  '8/30/1991|12/2/1991|1/1/1992',
  '9 Feb 2020|1 Apr 2020|March 3, 2021',
])('text sorts as %s, with blanks last either way', async list => {
  const values = list.split('|');
  const backwards = [...values].reverse();
  expect(await sorted(['', ...backwards], false)).toEqual([...values, '']);
  expect(await sorted([null, ...values], true)).toEqual([...backwards, null]);
});

describeWithSamples('a sample with day-first dates', () => {
  test('sorts by date on every page', async () => {
    const layer = await store(
      'a.csv',
      readFileSync(samplePath('csv/latlon-earthquakes-dmy.csv')),
    );
    const iso = rows =>
      rows.map(row =>
        row.Date.replace(/(\d+)\/(\d+)\/(\d+)/, '$3-$2-$1').replace(
          /\b\d\b/g,
          '0$&',
        ),
      );
    const wanted = iso(layer.rows).sort();
    expect(iso(await layer.table('Date'))).toEqual(wanted.slice(0, 100));
    expect(iso(await layer.table('Date', false, 59))).toEqual(
      wanted.slice(5900),
    );
  });
});

test('pages hold 100 rows of the whole sorted table', async () => {
  expect(await sorted(countTo(203), true)).toHaveLength(100);
  expect(await sorted(countTo(203), true, 2)).toEqual([2, 1, 0]);
});

test('a CSV starts no formula, and keeps negative numbers', async () => {
  const values = ['=1+1', '@cmd', '-2+3', ' =x\ny', -4.5, '-1e3', {a: 1}];
  expect(
    (await (await stored(values)).csv())
      .replaceAll(',2,1.123456789012', '')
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
  const {features} = JSON.parse(await (await stored(values)).geoJson());
  expect(features.map(({properties}) => properties[NAME])).toEqual(values);
  expect(features.at(-1).geometry).toEqual(geometry);
});

const chart = async (values, type) => (await stored(values)).chart(NAME, type);

test('a histogram counts each value once, in round bins', async () => {
  expect(
    await chart([0.1, 0.3, 0.3, 0.39, 0.7, null, ''], 'histogram'),
  ).toEqual([
    '0.1 to under 0.2: 1',
    '0.2 to under 0.3: 0',
    '0.3 to under 0.4: 3',
    '0.4 to under 0.5: 0',
    '0.5 to under 0.6: 0',
    '0.6 to under 0.7: 0',
    '0.7 to under 0.8: 1',
  ]);
  expect(await chart([-5, -5], 'histogram')).toEqual(['-5: 2']);
  expect(await chart([null], 'histogram')).toEqual([]);
});

test('bars are the highest values, by name', async () =>
  expect(await chart([2, null, 30, -1], 'bar')).toEqual([
    'r2: 30',
    'r0: 2',
    'r3: -1',
  ]));

test('a histogram of whole numbers has whole bins, and years no thousands mark', async () => {
  expect(await chart([2020, 2021, 2021], 'histogram')).toEqual([
    '2020: 1',
    '2021: 2',
  ]);
  expect((await chart([1961, 1969, 2021], 'histogram'))[0]).toBe(
    '1960 to 1969: 2',
  );
  expect((await chart([1000, 9000], 'histogram'))[0]).toBe(
    '1,000 to under 2,000: 1',
  );
  expect(await chart([2020], 'bar')).toEqual(['r0: 2020']);
});

test.each([
  [
    [...'hhhabcdefg'],
    'h: 3 (30%)|a: 1 (10%)|b: 1 (10%)|c: 1 (10%)|d: 1 (10%)|e: 1 (10%)|All others: 2 (20%)',
  ],
  [
    ['damaged', 'damaged', '', ' ', undefined, ...Array(5).fill(null)],
    'damaged: 2 (20%)|Blank: 8 (80%)',
  ],
  [[true, true, true, false], 'true: 3 (75%)|false: 1 (25%)'],
  [[2020, 2020, 1.5, 1.5], '1.5: 2 (50%)|2020: 2 (50%)'],
])('a pie of %j is %s', async (values, slices) =>
  expect(await chart(values, 'pie')).toEqual(slices.split('|')),
);
