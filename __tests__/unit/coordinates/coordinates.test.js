import {formatLatLon, formatUtm} from '../../../services/coordinates/format';
import {
  degreesIn,
  parsePosition,
  positionFault,
  positionIn,
} from '../../../services/coordinates/parse';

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
    '48-08-13.92N 011-34-32.16E',
    '48.1372 degrees North, 11.5756 degrees East',
    '"48.1372","11.5756"',
    '\u200E48.1372, 11.5756',
    'Lat: 48.1372 Lon: 11.5756',
    'Longitude = 11,5756; Latitude = 48,1372; Altitude = 520 m',
    'Lon/Lat: 11.5756, 48.1372',
    '{"lng": 11.5756, "lat": 48.1372}',
    'POINT (11.5756 48.1372)',
    'geo:48.1372,11.5756,520;u=35',
    'geo:0,0?q=48.1372,11.5756(Gate)',
    'https://www.google.com/maps/place/X/@48.1,11.5,17z/data=!8m2!3d48.1372!4d11.5756!16s',
    'https://www.google.de/maps/@48.1372,11.5756,17z',
    'https://www.google.com/maps/search/?api=1&query=48.1372%2C11.5756',
    'https://maps.apple.com/?q=Gate&ll=48.1372,11.5756',
    'https://www.openstreetmap.org/?mlat=48.1372&mlon=11.5756#map=9/48/11',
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
  ['48 11,5', [11.5, 48]],
  ["48°N 11°30'E", [11.5, 48]],
])('%j is read', (text, [lon, lat]) =>
  expect(parsePosition(text)).toEqual([
    expect.closeTo(lon, 6),
    expect.closeTo(lat, 6),
  ]),
);

test.each([
  ['95, 3', /^The latitude is out of range/],
  ['1, 200', /longitude is out of range/],
  ['0,0 0,1', /one position or several/],
  ['0,0 0,1 1,1', /one position or several/],
  ['geo:0,0?q=Main+Street', /shows no position/],
  ['https://maps.example/?ll=11.5,48.1', /shows no position/],
  ['48N 11N', /the other E or W/],
  ['11S 662032.88 3996539.92', /"S" can mean south or latitude band S/],
  ['32 691611 5334758', /"32 north" or "32 south"/],
  ['32T 691611 7334758', /does not lie in latitude band T/],
  ['61N 500000 0', /from 1 to 60/],
  ['32N 5334758 691611', /outside a UTM zone/],
])('%j is refused', (text, message) => {
  expect(positionFault(text)).toMatch(message);
  expect(positionIn(text)).toBeNull();
});

test.each([
  'Paris, Texas',
  '02110',
  '02110-1234',
  '5 West 42',
  'Long Beach',
  'N',
  '',
  '48.1372',
  '48,1,11,5',
  '48,11,5',
  "48°61'N 11°00'E",
  "48° 30'",
  '1 48.1372, 11.5756',
  "N 45°30' E 150.00",
  '45.5° 120',
])('%j is left to the place search', text =>
  expect(parsePosition(text)).toBeNull(),
);

test.each([
  ['33.8600S', 'lat', -33.86],
  ['48°07\'30"N', 'lat', 48.125],
  ['W 11,5', 'lon', -11.5],
  ['11.5E', 'lat', NaN],
  ['12abc', 'lat', NaN],
  ['', 'lon', NaN],
])('the cell %j as %s is %d', (cell, axis, degrees) =>
  expect(degreesIn(cell, axis)).toBe(degrees),
);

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
