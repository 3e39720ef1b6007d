import fc from 'fast-check';
import {load} from './harness';
import {store} from './stored';

const POINT = '{"type":"Point","coordinates":[11.5,48.1]}';
const featureOf = (members, geometry = POINT) =>
  `{"type":"Feature",${members},"geometry":${geometry}}`;
const collectionOf = features =>
  `{"type":"FeatureCollection","features":[\n${features.join(',\n')}\n]}\n`;
const column = (rows, name) => rows.map(row => row[name]);

test('long ids keep every digit in the table, on a tap and in both downloads', async () => {
  const ids = ['617700169958293504', '617700169958293503', '-9007199254740993'];
  const text = collectionOf(
    ids.map(id =>
      featureOf(
        `"id":${id},"properties":{"cell":${id},"near":[${id}],"text":"a:${id}"}`,
      ),
    ),
  );
  const layer = await store('a.geojson', text);
  expect(column(await layer.table('cell', true), 'cell')).toEqual(ids);
  expect(column(await layer.table('id'), 'id')).toEqual([...ids].reverse());
  expect((await layer.tap(2)).properties.cell).toBe(ids[1]);
  expect(await layer.csv()).toContain(`\r\n${ids[1]},`);
  expect(await layer.geoJson()).toBe(text);
});

test("a feature's id stays its id, beside any attribute of that name", async () => {
  const text = collectionOf(
    [
      '"id":"way/1","properties":{"name":"a"}',
      '"id":2,"properties":{"id":"other"}',
      '"id":3,"properties":{"id":3}',
      '"properties":{"id":4}',
    ].map(members => featureOf(members)),
  );
  const layer = await store('a.geojson', text);
  expect(await layer.table()).toEqual([
    {name: 'a', id: 'way/1'},
    {id: 'other', 'feature id': 2},
    {id: 3},
    {id: 4},
  ]);
  expect(await layer.geoJson()).toBe(text);
});

test('a CSV keeps its digits and its marks for no value, in a column that still charts', async () => {
  const cells = [
    '1.10',
    '1.1',
    'NA',
    '0.00000012',
    '1.5E+03',
    '0.12345678901234567891',
    '-',
    '4.0',
    '',
  ];
  const text = `lat,lon,v\r\n${cells.map(cell => `48.10,33.8600W,${cell}\r\n`).join('')}`;
  const layer = await store('a.csv', text);
  expect(await layer.csv()).toBe(text);
  expect(column(await layer.table(), 'v').slice(0, 3)).toEqual([
    '1.10',
    1.1,
    'NA',
  ]);
  expect(await layer.geoJson()).toContain(
    '{"lat":48.10,"lon":"33.8600W","v":1.10}',
  );
  expect(layer.fieldOf('v').type).toBe('number');
  expect((await layer.chart('v', 'histogram'))[0]).toBe('0 to under 200: 5');
  expect(await layer.chart('v', 'pie')).toEqual(
    expect.arrayContaining(['1.1: 1 (11.1%)', '1.10: 1 (11.1%)']),
  );
});

test('any decimal comes back as it was written', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(
        fc.stringMatching(/^-?(0|[1-9]\d{0,20})(\.\d{1,20})?([eE][+-]\d\d?)?$/),
        {minLength: 1},
      ),
      async cells => {
        const text = `lat,lon,v\r\n${cells.map(cell => `1,2,${cell}\r\n`).join('')}`;
        expect(await (await store('a.csv', text)).csv()).toBe(text);
      },
    ),
    {seed: 15, numRuns: 60},
  ));

test.each([
  [
    'a.kml',
    '<kml><Placemark><ExtendedData><Data name="v"><value>1.10</value></Data></ExtendedData></Placemark></kml>',
  ],
  [
    'a.gpx',
    '<gpx><wpt lat="1" lon="2"><extensions><v>1.10</v></extensions></wpt></gpx>',
  ],
])('%s keeps the digits of a value', async (name, text) => {
  expect(await (await store(name, text)).table()).toEqual([{v: '1.10'}]);
});

test.each([
  [
    'a.gpx',
    'name,latitude,longitude',
    '<gpx><wpt lat="-33.861234567" lon="-0.0000001"><name>a</name></wpt></gpx>',
  ],
  ['a.geojson', 'latitude,longitude', POINT],
  [
    'a.geojson',
    'lat,lon,geometry latitude,geometry longitude',
    featureOf('"properties":{"lat":1,"lon":2}'),
  ],
  [
    'a.geojson',
    'latitude,longitude,WKT',
    collectionOf(
      [POINT, '{"type":"LineString","coordinates":[[1,2,3],[3,4,5]]}'].map(
        shape => featureOf('"properties":{}', shape),
      ),
    ),
  ],
])(
  'the CSV of %s has the columns %s, and maps again',
  async (name, header, text) => {
    const layer = await store(name, text);
    const csv = await layer.csv();
    expect(csv.split('\r\n')[0]).toBe(header);
    expect((await load('b.csv', csv)).geometries).toEqual(layer.geometries);
  },
);
