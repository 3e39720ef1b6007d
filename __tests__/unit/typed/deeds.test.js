import {Geodesic} from 'geographiclib-geodesic';
import {readTyped} from '../../../services/measure/typed/readTyped';

const START = [-100, 45];
const FOOT = 0.3048;
const DEED = "N45°30'E 660 ft\nS44°30'E 330\nS45°30'W 660\nN44°30'W 329.5";

const read = text => readTyped(text, START);

const acresOf = ({positions}) => {
  const polygon = Geodesic.WGS84.Polygon(false);
  positions.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
  return Math.abs(polygon.Compute(false, true).area) / FOOT ** 2 / 43560;
};

test.each([
  ['N 45°30\'00" E 660.00 ft', 45.5, 660 * FOOT],
  ["S44-30E 330'", 135.5, 330 * FOOT],
  ['North 45 degrees 30 minutes East, 660 feet', 45.5, 660 * FOOT],
  ['135.5° 201.17 m', 135.5, 201.17],
  ['135,5°; 201,17 metres', 135.5, 201.17],
  ["135°30' 330'", 135.5, 330 * FOOT],
  ["135° 330'", 135, 330 * FOOT],
  ['Az 270 1.5km', 270, 1500],
  ['s 10º 15’ 36” w 1,320.5’', 190.26, 1320.5 * FOOT],
  ['N45d30m00sW 110 yd', 314.5, 330 * FOOT],
  ['S. 45½° W. 16 1/2 rods', 225.5, 272.25 * FOOT],
  ['thence due north 10 chains and 25 links;', 0, 676.5 * FOOT],
  ['West ¼ mile', 270, 1320 * FOOT],
  ['660 feet South', 180, 660 * FOOT],
  ['3. NE 330\' 6"', 45, 330.5 * FOOT],
  ['N 90 E 3937 US survey feet', 90, 1200],
  ['Thence East six hundred sixty (660) feet', 90, 660 * FOOT],
  [
    'THENCE along the north line of Lot 4, S 80 deg. E, a distance of 660 feet (201.17 m) to a 1/2" iron rod',
    100,
    660 * FOOT,
  ],
  ['thence N 5 E 660 feet to a 60 foot right of way', 5, 660 * FOOT],
  [
    'Line\tBearing\tDistance (ft)\nL1\tN 45°30\'00" E\t150.00',
    45.5,
    150 * FOOT,
  ],
  ['N 1 m\nN 45 E 150', 45, 150],
  ["N 1 ft\nN 45°30' E 150.00", 45.5, 150 * FOOT],
  ['N 1 m\n45.5° 120', 45.5, 120],
  ['1 0° 1 m\n2 135° 20', 135, 20],
  ['N 1 m\n135.5000° 20.0000', 135.5, 20],
  ['1 N 1 m\n2 North 45 East 150', 45, 150],
])('%j runs at %d° for %d m', (text, bearing, metres) => {
  const {positions} = read(text);
  const [from, to] = positions.slice(-2);
  const {azi1, s12} = Geodesic.WGS84.Inverse(from[1], from[0], to[1], to[0]);
  expect(positions[0]).toBe(START);
  expect([(azi1 + 360) % 360, s12]).toEqual([
    expect.closeTo(bearing, 5),
    expect.closeTo(metres, 4),
  ]);
});

test.each([
  ["N 45°30' E 150.00", /^Line 1 .*first leg needs its unit/],
  ['N 45 E 660', /first leg needs its unit/],
  ['N 95 E 100 ft', /runs to 90°/],
  ["N 45°75' E 100 ft", /under 60/],
  ['400° 100 m', /to 360°/],
  ['N 45 E 0 ft', /more than 0/],
  ['N 45 E 1,320 m', /1320 or 1\.320/],
  ['N 45 E 1 320 ft', /expected/],
  ['N 45 E -100 ft', /expected/],
  ['N 45° 100 ft', /expected/],
  ['E 45 N 100 ft', /expected/],
  ['North by West 100 ft', /expected/],
  ['North ten degrees East, 100 feet', /expected/],
  ["North 50' East 200'", /^Line 1/],
  ['45° magnetic 100 m', /expected/],
  ['N 1 ft\nN 45 E 100 varas', /^Line 2 .*expected/],
  ['N 1 ft\n45 100', /^Line 2 .*a position or a leg/],
  ['N 1 ft\n\nthence northerly 100 feet', /^Line 3 .*expected a bearing/],
  ['N 45 E 100 ft S 45 E 100 ft', /more than one bearing/],
  ['thence N 5 E 20 feet to a pin, in all 660 feet', /more than one distance/],
  ['thence along a curve of radius 50 feet, N 5 E', /curve/],
  [
    `${DEED} to the point of beginning\nthence N 10 ft`,
    /^Line 5 .*one parcel at a time/,
  ],
])('%j is refused', (text, message) =>
  expect(() => read(text)).toThrow(message),
);

test('letters before the figures are a position, alone or near the legs', () => {
  expect(read('N 48.1372 E 11.5756').positions).toEqual([[11.5756, 48.1372]]);
  expect(read('N 5 m\nN 45.0010 W 100.0010').positions[2]).toEqual([
    -100.001, 45.001,
  ]);
});

test('with no start, a position has to come first', () => {
  expect(() => readTyped(DEED, null)).toThrow(/^Line 1 .*somewhere to start/);
  for (const opening of [
    '45, -100',
    'Beginning at a pin in Lot 4 at latitude 45°00\'00" N and longitude 100°00\'00" W;',
  ]) {
    expect(readTyped(`${opening}\n${DEED}`, null)).toEqual(read(DEED));
  }
});

test('a deed that returns has no doubled corner, and gives its misclosure', () => {
  const deed = read(DEED);
  const {misclosureM, traverseM} = deed.closure;
  expect(deed).toMatchObject({positions: {length: 4}, isClosed: true});
  expect(misclosureM / FOOT).toBeCloseTo(0.5, 5);
  expect(Math.round(traverseM / misclosureM)).toBe(3959);
  expect(acresOf(deed)).toBeCloseTo(5, 5);
});

test.each([[START], [[179.999, -70]]])(
  'a mile square from %j closes',
  start => {
    const section = readTyped('N 1 mi\nE 1\nS 1\nW 1', start);
    expect(section.closure.misclosureM).toBeLessThan(1e-6);
    expect(acresOf(section)).toBeCloseTo(640, 3);
  },
);

test("a strip's missing end is a side, not a misclosure", () =>
  expect(read('N 5000 ft\nE 10\nS 5000')).toMatchObject({
    positions: {length: 4},
    isClosed: false,
    closure: null,
  }));

test('a pasted deed reads alike wherever its lines wrap, without its tie and with its blunder', () => {
  const prose =
    'A parcel in Section 12, Township 3 North: Commencing at the southwest corner of Lot 4; thence North 100 feet to the True Point of Beginning; ' +
    "thence N 45°30' E 660.00 feet to an iron pin; thence South 44 degrees 30 minutes East, 330 feet; thence S 45° 30' W 660 feet; " +
    "and thence N 44°30' W 230 feet to the point of beginning, containing 5.00 acres, more or less.";
  for (let width = 25; width < 400; width += 3) {
    const deed = read(
      prose.replace(new RegExp(`(.{1,${width}})(?: |$)`, 'g'), '$1\n'),
    );
    expect([
      deed.positions.length,
      acresOf(deed),
      deed.closure.misclosureM / FOOT,
    ]).toEqual([4, expect.closeTo(5, 5), expect.closeTo(100, 4)]);
  }
});
