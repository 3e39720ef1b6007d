import {existsSync} from 'node:fs';
import path from 'node:path';
import {areaMargin} from '../../../services/measure/walk/margin';
import {
  nearlyCloses,
  trackPoints,
  walkTrack,
} from '../../../services/measure/walk/track';
import truths from '../../data/walks/truth.json';
import {SQUARE, fixesAlong, measured, readWalk, tapped} from './walks';

const SIMULATED = path.join(__dirname, '../../data/walks');
const REAL = path.join(__dirname, '../../../../shared/walks/real');

const errorOf = (value, truth) => Math.abs(value / truth - 1);
/** By nearest rank. */
const percentile = (values, share) =>
  [...values].sort((a, b) => a - b)[Math.ceil(share * values.length) - 1];

const simulated = (change = point => point) =>
  Object.entries(truths).map(([name, truth]) => {
    const ring = walkTrack(
      readWalk(path.join(SIMULATED, name)).map(change),
      'area',
    );
    const {ellipsoidAreaM2, lengthM} = measured(ring);
    return {
      hasArea: ellipsoidAreaM2 !== null,
      area: errorOf(ellipsoidAreaM2, truth.ellipsoidAreaM2),
      perimeter: errorOf(lengthM, truth.lengthM),
      margin: areaMargin([ring]),
      miss: Math.abs(ellipsoidAreaM2 - truth.ellipsoidAreaM2),
      points: ring.length,
    };
  });

test('the simulated walks meet every target', () => {
  const walks = simulated();
  const at = (figure, share) =>
    percentile(
      walks.map(walk => walk[figure]),
      share,
    );
  const covered =
    walks.filter(({miss, margin}) => miss <= margin).length / walks.length;
  // For normal errors, the mean miss is 0.41 of a 95% margin.
  const used =
    walks.reduce((sum, {miss, margin}) => sum + miss / margin, 0) /
    walks.length;
  expect(walks.every(({hasArea}) => hasArea)).toBe(true);
  expect(at('area', 0.5)).toBeLessThan(0.025);
  expect(at('area', 0.95)).toBeLessThan(0.12);
  expect(at('perimeter', 0.5)).toBeLessThan(0.013);
  expect(at('perimeter', 0.95)).toBeLessThan(0.09);
  expect(at('points', 0.5)).toBeLessThanOrEqual(25);
  expect(covered).toBeGreaterThanOrEqual(0.9);
  expect(covered).toBeLessThanOrEqual(0.99);
  expect(used).toBeGreaterThan(0.33);
});

test.each([
  ['accuracies', ({position, time}) => ({position, time})],
  ['times or accuracies', ({position}) => ({position})],
])('without %s they give areas, and no margin', (_, strip) => {
  for (const walk of simulated(strip)) {
    expect(walk).toMatchObject({hasArea: true, margin: null});
    expect(walk.perimeter).toBeLessThan(0.09);
  }
});

if (existsSync(REAL)) {
  test.each(Object.entries(require(path.join(REAL, 'reference.json'))))(
    '%s agrees with its reference',
    (name, {referenceAreaM2, wheelLengthM}) => {
      const points = readWalk(path.join(REAL, name));
      const type = referenceAreaM2 ? 'area' : 'line';
      const {ellipsoidAreaM2, lengthM} = measured(
        walkTrack(points, type),
        type,
      );
      expect(nearlyCloses(points.map(({position}) => position))).toBe(
        type === 'area',
      );
      expect(
        type === 'area'
          ? errorOf(ellipsoidAreaM2, referenceAreaM2)
          : errorOf(lengthM, wheelLengthM),
      ).toBeLessThan(type === 'area' ? 0.04 : 0.05);
    },
  );
} else {
  test.todo('Real walks: skipped, since ../shared/walks is absent');
}

test('a route of a few corners keeps them', () => {
  const ring = walkTrack(tapped(SQUARE), 'area');
  expect(ring).toHaveLength(4);
  expect(measured(ring).ellipsoidAreaM2).toBeCloseTo(10000, 1);
});

test.each([
  [SQUARE, true],
  ['0,0 100,0 100,100 0,100 0,25', true],
  [`${SQUARE} 100,0`, true],
  ['0,0 100,0 100,100 0,100', false],
  ['0,0 300,0 300,3 0,3', false],
  ['0,0 0,0 0,0 0,0', false],
])('whether %s nearly closes is %s', (text, closes) =>
  expect(nearlyCloses(fixesAlong(text).map(({position}) => position))).toBe(
    closes,
  ),
);

test("a track's points carry its times and accuracies, but not its HDOP", () => {
  const geometry = {
    type: 'MultiLineString',
    coordinates: [
      [
        [179, 2, 50],
        [181, 2],
      ],
      [[5, 6]],
    ],
  };
  const coordinateProperties = {
    times: ['1970-01-01T00:00:01Z', null, null],
    hdop: [1, 1, 1],
    accuracy: [null, 3.5, null],
  };
  expect(trackPoints({geometry, properties: {coordinateProperties}})).toEqual([
    {position: [179, 2], time: 1000},
    {position: [-179, 2], accuracyM: 3.5},
    {position: [5, 6]},
  ]);
  expect(trackPoints({geometry, properties: {}})).toBeNull();
  expect(
    trackPoints({
      geometry: {type: 'Point', coordinates: [1, 2]},
      properties: {},
    }),
  ).toBeNull();
});
