import isoCodes from 'i18n-iso-countries/codes.json';
import iconv from 'iconv-lite';
import {drain, load, open, tools} from './harness';

const CLEAN =
  'name,lat,lon,visitors\nMünchen,48.1,11.5,1234.5\nSão Paulo,-23.55,-46.63,7\n';
const ROWS = [
  {name: 'München', lat: 48.1, lon: 11.5, visitors: 1234.5},
  {name: 'São Paulo', lat: -23.55, lon: -46.63, visitors: 7},
];
const EUROPEAN = CLEAN.replaceAll(',', ';').replaceAll('.', ',');

test.each([
  ['nothing odd', CLEAN],
  ['blank lines', `\n${CLEAN.replaceAll('\n', '\n\n,,,\n')}`],
  ['semicolons and decimal commas', EUROPEAN],
  ['European thousands', EUROPEAN.replace('1234', '1.234')],
  ['American thousands', CLEAN.replace('1234.5', '"1,234.5"')],
  ['negatives in brackets', CLEAN.replace(/-([\d.]+)/g, '($1)')],
  ['trailing minus signs', EUROPEAN.replace(/-([\d,]+)/g, '$1-')],
  ['a sep= line', `sep=;\r\n${EUROPEAN}`],
  ['title rows', `Sites by latitude, longitude\nExported:,today,,\n\n${CLEAN}`],
  ['padded cells', CLEAN.replaceAll(',', ' , ')],
  ['old Mac line ends', CLEAN.replaceAll('\n', '\r')],
  ['a byte order mark and CRLF', `\ufeff${CLEAN.replaceAll('\n', '\r\n')}`],
  ['Windows-1252', iconv.encode(CLEAN, 'windows-1252')],
  [
    'UTF-16 and tabs',
    Buffer.from(`\ufeff${CLEAN.replaceAll(',', '\t')}`, 'utf16le'),
  ],
])('reads a table with %s', async (_, content) => {
  const layer = await load('a.csv', content);
  expect(layer.rows).toEqual(ROWS);
  expect(layer.extent).toEqual([-46.63, -23.55, 11.5, 48.1]);
  expect(layer.notes.join()).not.toContain('placed');
});

test.each([
  'Lat,Long',
  'Y,X',
  'LATITUDE,lng',
  'Latitude (°),Longitude (°)',
  'decimalLatitude,decimalLongitude',
])('finds the coordinates under %s', async header => {
  expect((await load('a.csv', `${header}\n1,2`)).extent).toEqual([2, 1, 2, 1]);
});

test('fails bad rows by their spreadsheet number, and never puts them at 0,0', async () => {
  const {table} = await open(
    'a.csv',
    'lat,lon,name\n1,2,a\n\n95,2,b\n,,c\n1,0x10,d\n1,2,e,f\n',
  );
  expect(await table.preview(table.suggested, tools)).toEqual({
    placed: 1,
    failed: 4,
    failures: [
      {row: 4, reason: 'Latitude "95" is outside -90 to 90'},
      {row: 5, reason: 'Latitude is blank'},
      {row: 6, reason: 'Longitude "0x10" is not a number'},
      {row: 7, reason: 'It has 4 values, and the header has 3'},
    ],
  });
  const layer = await drain(table.toDraft(table.suggested, tools));
  expect(layer.extent).toEqual([2, 1, 2, 1]);
  expect(layer.notes).toEqual([expect.stringMatching(/\(4\): row 4.*row 7/)]);
});

test('keeps codes as text, and every column under a name of its own', async () => {
  const {rows} = await load(
    'a.csv',
    ',lat,lon,zip,id,id,__proto__\n0,1,2,94103,1,NA,x\n1,1,2,02110,12345678901234567890,5,y',
  );
  expect(rows[0]).toEqual({
    'Column 1': 0,
    lat: 1,
    lon: 2,
    zip: '94103',
    id: '1',
    'id (2)': 'NA',
    '__proto__ (2)': 'x',
  });
});

test.each([
  [['(3.25)', '1.5-', '2'], [-3.25, -1.5, 2], []],
  [['inf', '-Infinity', '2'], ['inf', '-Infinity', 2], []],
  [['(1)', '2-', '3'], ['(1)', '2-', '3'], []],
  [['02110', '94103', '10001'], ['02110', '94103', '10001'], []],
  [
    ['about 1', '2', '3'],
    ['about 1', '2', '3'],
    ['Columns stay text, since a value is not a number (1): depth, "about 1".'],
  ],
])('reads the column %j as %j', async (cells, values, notes) => {
  const lines = cells.map(cell => `1,2,${cell}`);
  const layer = await load('a.csv', ['lat,lon,depth', ...lines].join('\n'));
  expect(layer.rows.map(({depth}) => depth)).toEqual(values);
  expect(layer.notes).toEqual(notes);
});

test('keeps NA where the column holds no numbers', async () => {
  expect((await load('a.csv', 'lat,lon,iso\n-22,17,NA')).rows[0].iso).toBe(
    'NA',
  );
});

test('loses no row of a table that has no header', async () => {
  const {table} = await open('a.csv', '48.137,11.575\n59.913,10.752');
  const choice = {...table.suggested, latCol: 'Column 1', lonCol: 'Column 2'};
  expect(await table.preview(choice, tools)).toMatchObject({placed: 2});
});

test('names the row of a quotation mark that would swallow the rest', async () => {
  await expect(
    load('a.csv', 'lat,lon,name\n1,2,a\n1,2,"b\n1,2,c\n'),
  ).rejects.toThrow('Row 3 has a quotation mark');
});

test('reads quoted line ends wherever the chunks end', async () => {
  const notes = Array.from({length: 30000}, (_, i) => `é "${i}",\nend`);
  const lines = notes.map(note => `1,2,"${note.replaceAll('"', '""')}"`);
  const layer = await load('a.csv', ['lat,lon,note', ...lines].join('\r\n'));
  expect(layer.rows.map(({note}) => note)).toEqual(notes);
  expect(layer.batchCount).toBeGreaterThan(1);
});

describe('regions', () => {
  const shapesOf = async (header, values) =>
    (
      await load(
        'a.csv',
        [header, ...values.map(value => `"${value}"`)].join('\n'),
      )
    ).geometries;

  test.each([
    ['country', ['Germany', 'DEU', 'de', '276']],
    ['country', ['Russia', 'Russian Federation', 'RUS']],
    ['country', ['Ivory Coast', 'Côte d’Ivoire', 'CI']],
    ['country', ['Korea, South', 'Republic of Korea', 'KOR']],
    ['country', ['Congo', 'Congo, Republic of the', 'COG']],
    ['country', ['Andorra', 'AND']],
    ['country', ['Kosovo', 'XK', 'XKX']],
    ['state', ['Vermont', 'vt', 'US-VT', '50']],
  ])('joins the %s %j to one shared boundary', async (header, values) => {
    const shapes = await shapesOf(header, values);
    expect(shapes).toHaveLength(values.length);
    expect(new Set(shapes).size).toBe(1);
  });

  test('has a shape for every ISO code, and none draws a band round the globe', async () => {
    const shapes = await shapesOf(
      'iso',
      isoCodes.map(([code]) => code),
    );
    expect(new Set(shapes).size).toBe(isoCodes.length);
    const bands = shapes
      .filter(({type}) => type === 'MultiPolygon')
      .flatMap(({coordinates}) => coordinates.flat())
      .filter(ring =>
        ring.some(
          ([lon, lat], i) =>
            i > 0 && lat > -90 && Math.abs(lon - ring[i - 1][0]) > 180,
        ),
      );
    expect(bands).toEqual([]);
  });

  test('lists the names that fail', async () => {
    const layer = await load(
      'a.csv',
      'country\nSwitzerland\nAtlantis\n中国\n-',
    );
    expect(layer.extent.map(Math.round)).toEqual([6, 46, 10, 48]);
    expect(layer.notes).toEqual([
      expect.stringMatching(/\(3\).*"Atlantis" is not a known country/),
    ]);
  });
});

describe('zip codes', () => {
  const BOSTON = {name: '02110', lat: 42.36, lon: -71.05};

  test('restores lost zeros, and asks for each code once', async () => {
    const {table} = await open(
      'a.csv',
      'Zip\n02110\n2110\n02110-1234\n99999\nSW1A',
    );
    const lookUpZips = jest.fn(async () => [BOSTON]);
    const online = {...tools, lookUpZips};
    const [outcome, layer] = await Promise.all([
      table.preview(table.suggested, online),
      drain(table.toDraft(table.suggested, online)),
    ]);
    expect(outcome.failures.map(({reason}) => reason)).toEqual([
      'US zip code 99999 was not found',
      '"SW1A" is not a US zip code',
    ]);
    expect(layer).toMatchObject({
      featureCount: 3,
      extent: [-71.05, 42.36, -71.05, 42.36],
    });
    expect(lookUpZips.mock.calls).toEqual([[['02110', '99999']]]);
  });

  test('asks 50 at a time, and goes on from a batch that failed', async () => {
    const {table} = await open(
      'a.csv',
      ['zip', ...Array.from({length: 120}, (_, i) => 10000 + i)].join('\n'),
    );
    const lookUpZips = jest
      .fn(async () => [])
      .mockResolvedValueOnce([])
      .mockRejectedValueOnce(new Error('Needs connection'));
    const preview = () =>
      table.preview(table.suggested, {...tools, lookUpZips});
    await expect(preview()).rejects.toThrow('Needs connection');
    await preview();
    expect(lookUpZips.mock.calls.map(([codes]) => codes.length)).toEqual([
      50, 50, 50, 20,
    ]);
  });
});
