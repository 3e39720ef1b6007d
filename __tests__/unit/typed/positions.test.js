import fc from 'fast-check';
import {measurementCsv} from '../../../services/download/measurementFiles';
import {readTyped} from '../../../services/measure/typed/readTyped';
import {plotOf} from '../plots/plots';

const read = text => readTyped(text, null);
const TWO = [
  [11.5756, 48.1372],
  [16.37, 48.2],
];

test.each([
  '48.1372, 11.5756\n\n48.2 16.37\n',
  '1 48.1372, 11.5756\n2 48.2, 16.37',
  '101,48.1372,11.5756,520\n102,48.2000,16.3700,171',
  '1\t48,1372\t11,5756\n2\t48,2000\t16,3700',
  '0 48.1372 11.5756\n1 48.2 16.37',
  "1. 48.1372, 11.5756\n2) 48°12'N 16°22.2'E",
  'P1 48.1372, 11.5756\nCorner B: 48.2, 16.37',
  'Gate: 48.1372, 11.5756\n48.2, 16.37, old oak',
  'Top field\n48.1372, 11.5756\n# moved in May\ngeo:48.2,16.37',
  'lon,lat\n11.5756,48.1372\n16.37 48.2',
  'x y\n11.5756 48.1372\nLat: 48.2 Lon: 16.37',
  'lat,lon,alt\n48.1372,11.5756,520\n48.2,16.37,\n,,',
  'Name,Latitude (WGS84),Longitude (WGS84)\n"Gate, north",48.1372,11.5756\nOak,"48,2","16,37"',
  '\uFEFFSurvey of 12.05.2024\r\n\r\nid;LON;LAT\r\n7;11,5756;48,1372\r\n9;16,37;48,2\r\n',
  '| lat | lon |\n|---|---|\n| 48.1372 | 11.5756 |\n| 48.2 | 16.37 |',
  'note,lat,lon\nstart at the gate,48.1372,11.5756\nthen the oak,48.2,16.37',
])('%j is read', text =>
  expect(read(text)).toEqual({
    positions: TWO.map(position =>
      position.map(degrees => expect.closeTo(degrees, 9)),
    ),
    cutOuts: [],
    isClosed: false,
    closure: null,
  }),
);

test('a table of UTM positions is read', () =>
  // From GeographicLib's GeoConvert.
  expect(
    read('Northing,Easting,Zone\n5334758.05,691611.22,32N').positions,
  ).toEqual([TWO[0].map(degrees => expect.closeTo(degrees, 6))]));

test.each([
  ['1, 2\n\n95, 3', /^Line 3 \("95, 3"\): the latitude is out of range/],
  ['0,0 0,1', /^Line 1 .*one position or several/],
  ['1 48, 11', /^Line 1 .*expected a latitude/],
  ['1 48 11', /^Line 1 .*expected a latitude/],
  ['48.1372 11.5756 48.2372 11.6756', /^Line 1 .*expected a latitude/],
  ['48, 11\nand so on', /^Line 2 .*expected a latitude/],
  ['33.8, 70.6, West', /^Line 1 .*expected a latitude/],
  ['Lonlat pair: 11.5, 48.1', /^Line 1 .*expected a latitude/],
  ['lat,lon,alt\n48,1,11,5,520', /^Line 2 .*5 values, and the header has 3/],
  ['Munich', /^Line 1 .*expected a latitude/],
  ['1.5,2.5 '.repeat(300), /^Line 1 .*too long/],
  [' \n', /at least one position/],
])('refusal %#', (text, message) => expect(() => read(text)).toThrow(message));

test('a ring loses its doubled corner, and a line there and back does not', () => {
  expect(read('0,0\n0,1\n1,1\n1,0\n0,0')).toMatchObject({
    positions: {length: 4},
    isClosed: true,
    closure: null,
  });
  expect(read('0,0\n0,1\n0,0')).toMatchObject({
    positions: {length: 3},
    isClosed: false,
  });
});

describe("a measurement's CSV", () => {
  const outline = [
    [0, 0],
    [-9, 0],
    [0, 9],
  ];
  const pond = [
    [-1, 1],
    [-2, 1],
    [-1, 2],
  ];
  const csvOf = (name, type, ...rings) =>
    measurementCsv([
      plotOf(name, {
        type,
        rings: rings.map(ring => ring.map(position => ({position}))),
      }),
    ]);

  test('comes back with its cut-outs', () =>
    expect(read(csvOf('#1, "top"', 'area', outline, pond))).toEqual({
      positions: outline,
      cutOuts: [pond],
      isClosed: true,
      closure: null,
    }));

  test('of a line stays open', () =>
    expect(read(csvOf('Fence', 'line', outline))).toMatchObject({
      positions: outline,
      isClosed: false,
    }));

  test('with two names is refused', () =>
    expect(() =>
      read(csvOf('Top', 'area', outline) + csvOf('Low', 'area', pond)),
    ).toThrow(/^Line 6 .*"Low" is a second measurement/));
});

test('damaged text ends in positions on the globe or in a message', () => {
  const samples = fc.constantFrom(
    '48°08\'13.92"N 11°34\'32.16"E',
    '32U 691611 5334758',
    '-33,85; 151,21\n1 2',
    "N45°30'E 16 1/2 ft; thence S 44 E 330",
    'lat,lon,alt\n48.1,"11.5",3',
  );
  const damage = fc.array(
    fc.tuple(
      fc.nat(36),
      fc.nat(2),
      fc.constantFrom(...'0159 ,.;-/°\'"NSEWX\n', ''),
    ),
    {maxLength: 4},
  );
  const outcome = text => {
    try {
      return readTyped(text, [0, 0]).positions.every(
        ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
      )
        ? 'read'
        : 'off the globe';
    } catch (error) {
      return error.message;
    }
  };
  const check = (sample, cuts) => {
    const text = cuts.reduce(
      (whole, [at, length, put]) =>
        whole.slice(0, at) + put + whole.slice(at + length),
      sample,
    );
    expect(outcome(text)).toMatch(
      /^read$|^Type or|^Line \d+ \(".*"\): (expected|the|this|it|one|a|write|"S") /,
    );
  };
  fc.assert(fc.property(samples, damage, check), {seed: 7, numRuns: 3000});
});
