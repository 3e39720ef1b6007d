import {execFileSync} from 'node:child_process';
import {readFileSync} from 'node:fs';
import {measureGeometry} from '../../../services/measure/geometryFigures';
import {measureShape} from '../../../services/measure/outline';
import {box, expectArea} from './shapes';

const FILE = '__tests__/data/measure-cases.geojson';
const cases = JSON.parse(readFileSync(FILE, 'utf8')).features;
const polygon = (...rings) => ({
  type: 'Polygon',
  coordinates: rings.map(ring => [...ring, ring[0]]),
});

describe('the measure command agrees with GeographicLib', () => {
  let lines;
  beforeAll(() => {
    const output = execFileSync('npm', ['run', '-s', 'measure', '--', FILE]);
    lines = String(output)
      .trim()
      .split('\n')
      .map(line => JSON.parse(line));
  });

  test('on the number of shapes', () => expect(lines).toHaveLength(300));

  test.each(
    cases.map(({properties}, index) => [
      properties.name,
      properties.expect,
      index,
    ]),
  )('%s', (_name, expected, index) => {
    const actual = lines[index];
    expect(Math.abs(actual.lengthM - expected.lengthM)).toBeLessThan(1e-6);
    expect(actual.selfIntersects).toBe(expected.selfIntersects ?? false);
    // The tolerances that docs/measuring.md states.
    for (const [name, tolerance] of [
      ['areaM2', expected.areaM2 > 1e6 ? 2e-7 * expected.areaM2 : 0.04],
      ['ellipsoidAreaM2', 0.04],
    ]) {
      expect(actual[name] === null).toBe((expected[name] ?? null) === null);
      expect(Math.abs(actual[name] - (expected[name] ?? 0))).toBeLessThan(
        tolerance,
      );
    }
  });
});

// The figures below are from GeographicLib's Planimeter.
describe('geometry from files', () => {
  const field = box(11, 48, 11.01, 48.01);

  test('a hole is subtracted, and its edge counts as perimeter', () => {
    const figures = measureGeometry(
      polygon(field, box(11.004, 48.004, 11.006, 48.006)),
    );
    expectArea(figures.areaM2, 827256.0 - 33090.2);
    expectArea(figures.ellipsoidAreaM2, 829682.3 - 33187.3);
    expect(figures.lengthM).toBeCloseTo(3716.171238 + 743.234249, 3);
    expectArea(measureShape(figures.simpleShape).areaM2, 827256.0 - 33090.2);
  });

  test('the cut at 180° is no perimeter', () => {
    const halves = [
      box(179.995, 48, 180, 48.01),
      box(-180, 48, -179.995, 48.01),
    ];
    const figures = measureGeometry({
      type: 'MultiPolygon',
      coordinates: halves.map(half => polygon(half).coordinates),
    });
    expectArea(figures.areaM2, 827256.0);
    expect(figures.lengthM).toBeCloseTo(3716.171238, 3);
  });

  test.each([0, 1, 5, 6])(
    'nor is the seam to the pole, wherever the ring starts (%i)',
    start => {
      const flat = [
        [-180, -70],
        [-90, -70],
        [0, -70],
        [90, -70],
        [180, -70],
        [180, -90],
        [-180, -90],
      ];
      const figures = measureGeometry(
        polygon([...flat.slice(start), ...flat.slice(0, start)]),
      );
      expectArea(figures.areaM2, 10092623182586.2);
      expect(figures.lengthM).toBeCloseTo(12500710.727741, 3);
    },
  );

  test.each([
    [
      'round both poles',
      [
        [0, 80],
        [170, 0],
        [0, -80],
        [-170, 0],
      ],
      33734808557563.7,
      33745849469491.1,
    ],
    [
      'a belt 300° long',
      [-150, -50, 50, 150, 150, 50, -50, -150].map((lon, at) => [
        lon,
        at < 4 ? 1 : -1,
      ]),
      10129239294305.7,
      10110272191675.6,
    ],
  ])('wider than a hemisphere: %s', (_name, ring, sphere, ellipsoid) => {
    const figures = measureGeometry(polygon(ring));
    expectArea(figures.areaM2, sphere);
    expectArea(figures.ellipsoidAreaM2, ellipsoid);
  });

  test.each([
    [
      'a shared vertex',
      [
        [0, 0],
        [1, 1],
        [2, 2],
        [2, 0],
        [1, 1],
        [0, 2],
      ],
    ],
    [
      'a vertex on an edge',
      [
        [0, 0],
        [4, 0],
        [3, 1],
        [2, 0],
        [1, -1],
      ],
    ],
  ])('a figure of eight through %s has no area', (_name, ring) =>
    expect(measureGeometry(polygon(ring))).toMatchObject({
      selfIntersects: true,
      areaM2: null,
    }),
  );

  test('a point has no figures', () =>
    expect(measureGeometry({type: 'Point', coordinates: [1, 2]})).toBeNull());
});

describe('a tapped shape is measured as it is drawn', () => {
  const sine = degrees => Math.sin((degrees * Math.PI) / 180);
  const drawn = (...rings) => measureGeometry(polygon(...rings), 'drawn');

  test.each([
    [-180, -23.4, 180, 23.4],
    [0, 10, 360, 20],
    [-100, 50, 60, 70],
    [-100, -10, 100, 10],
    [-170, -80, 170, 80],
    [-180, -90, 180, -60],
    [-180, -90, 180, 90],
    [170, 0, 190, 10],
    [-109.05, 37, -102.05, 41],
  ])('the box %d, %d to %d, %d', (west, south, east, north) => {
    const zoneM2 =
      6371008.8 ** 2 *
      (((east - west) * Math.PI) / 180) *
      (sine(north) - sine(south));
    const {areaM2, simpleShape} = drawn(box(west, south, east, north));
    expect(areaM2 / zoneM2).toBeCloseTo(1, 4);
    expect(
      simpleShape ? measureShape(simpleShape).areaM2 / zoneM2 : 1,
    ).toBeCloseTo(1, 3);
  });

  test("with the figures of Planimeter's rhumb lines", () => {
    const figures = drawn(box(-100, 50, 60, 70));
    expect(figures.lengthM / 22037434.55).toBeCloseTo(1, 5);
    expect(figures.ellipsoidAreaM2 / 19787599122422).toBeCloseTo(1, 4);
    expect(
      drawn([
        [0, 10],
        [40, 60],
        [70, 20],
      ]).areaM2 / 17934916642254,
    ).toBeCloseTo(1, 4);
    expect(
      drawn(box(-180, -90, 180, 90)).ellipsoidAreaM2 / 510065621724088,
    ).toBeCloseTo(1, 6);
  });

  test('a field gains no vertices', () =>
    expect(drawn(box(11, 48, 11.03, 48.02)).simpleShape.rings[0]).toHaveLength(
      4,
    ));
});
