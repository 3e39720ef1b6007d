import fc from 'fast-check';
import {formatLatLon, formatUtm} from '../../../services/coordinates/format';
import {parsePositions, positionIn} from '../../../services/coordinates/parse';

// The DMS and UTM spellings are from GeographicLib's GeoConvert.
const MUNICH = [11.5756, 48.1372];
const SYDNEY = [151.2153, -33.8568];

test.each([
  ...[
    '48.1372, 11.5756',
    '48.1372,11.5756',
    '48.1372 11.5756',
    '48.1372\t11.5756',
    '48.1372,\t11.5756,',
    '(48.1372, 11.5756)',
    '48,1372; 11,5756',
    '48,1372 11,5756',
    '48,1372, 11,5756',
    '48,1372\t11,5756',
    '48.1372, 11.5756, 520',
    '48.1372° N, 11.5756° E',
    'n48.1372 e11.5756',
    '11.5756E 48.1372N',
    '48.1372N11.5756E',
    '48.1372° 11.5756°',
    '48°08\'13.92"N 11°34\'32.16"E',
    '48° 08′ 13.92″ N, 11° 34′ 32.16″ E',
    '48d08\'13.92"N 011d34\'32.16"E',
    "48º08’13,92”N 11º34’32,16''E",
    '48 08 13.92 N 11 34 32.16 E',
    '48 08 13.92 11 34 32.16',
    '48:08:13.92 11:34:32.16',
    'N 48° 08.232 E 011° 34.536',
    "48°08.232' 11°34.536'",
    '32N 691611.22 5334758.05',
    '32 U 691611.22mE 5334758.05mN',
    'UTM 32N 691611.22 E 5334758.05 N',
    'zone 32 north, 691611.22, 5334758.05',
    '32U 691611,22 5334758,05',
    'lon,lat\n11.5756,48.1372',
    '\uFEFFLatitude;Longitude\r\n\r\n48,1372;11,5756\r\n',
  ].map(text => [text, MUNICH]),
  ...[
    '-33.8568, 151.2153',
    '−33.8568 151.2153',
    '33°51\'24.48"S 151°12\'55.08"E',
    '-33 51 24.48, 151 12 55.08',
    '56S 334900.57 6252288.75',
    '56H 334900.57 6252288.75',
  ].map(text => [text, SYDNEY]),
  ['19 south 545000.05 3927239.38', [-68.3, -54.8]],
  ['-0 30, -0 15', [-0.25, -0.5]],
  ['48,11', [11, 48]],
])('%j is read', (text, [lon, lat]) =>
  expect(parsePositions(text)).toEqual([
    [expect.closeTo(lon, 6), expect.closeTo(lat, 6)],
  ]),
);

test.each([
  ['1, 2\n\n95, 3', /^Line 3 \("95, 3"\): the latitude is out of range/],
  ['1, 200', /longitude is out of range/],
  ['48.1372', /expected a latitude and a longitude/],
  ['48,1,11,5', /expected a latitude and a longitude/],
  ["48°61'N 11°00'E", /expected a latitude and a longitude/],
  ["48° 30'", /expected a latitude and a longitude/],
  ['48N 11N', /the other E or W/],
  ['11S 662032.88 3996539.92', /"S" can mean south or latitude band S/],
  ['32 691611 5334758', /"32 north" or "32 south"/],
  ['32T 691611 7334758', /does not lie in latitude band T/],
  ['61N 500000 0', /from 1 to 60/],
  ['32N 5334758 691611', /outside a UTM zone/],
  [' \n', /at least one position/],
])('%j is refused', (text, message) =>
  expect(() => parsePositions(text)).toThrow(message),
);

test.each(['Paris, Texas', '02110', 'N', ''])(
  '%j is left to the place search',
  text => expect(positionIn(text)).toBeNull(),
);

test('damaged text ends in positions on the globe or in a message', () => {
  const samples = fc.constantFrom(
    '48°08\'13.92"N 11°34\'32.16"E',
    '32U 691611 5334758',
    '-33,85; 151,21\n1 2',
  );
  const damage = fc.array(
    fc.tuple(
      fc.nat(30),
      fc.nat(2),
      fc.constantFrom(...'0159 ,.;-°\'"NSEWX\n', ''),
    ),
    {maxLength: 4},
  );
  const check = (sample, cuts) => {
    const text = cuts.reduce(
      (whole, [at, length, put]) =>
        whole.slice(0, at) + put + whole.slice(at + length),
      sample,
    );
    if (positionIn(text)) {
      expect(
        parsePositions(text).every(
          ([lon, lat]) => Math.abs(lon) <= 180 && Math.abs(lat) <= 90,
        ),
      ).toBe(true);
    } else {
      expect(() => parsePositions(text)).toThrow(
        /^Line \d+ \(".*"\): (expected|the|one|a UTM|write|"S") /,
      );
    }
  };
  fc.assert(fc.property(samples, damage, check), {seed: 7, numRuns: 2000});
});

test.each([
  [[3, 0], 'UTM 31N 500000 E 0 N'],
  [[3, -1e-14], 'UTM 31N 500000 E 0 N'],
  [SYDNEY, 'UTM 56S 334901 E 6252289 N'],
  [[180, 10], 'UTM 60N 828929 E 1106909 N'],
  [[0, 84.01], 'UTM n/a'],
  [[0, -80.01], 'UTM n/a'],
])('%j reads out as %s', (position, text) =>
  expect(formatUtm(position)).toBe(text),
);

test('lat/long has six decimals and no negative zero', () =>
  expect(formatLatLon([-1e-9, -33.8568])).toBe('-33.856800, 0.000000'));
