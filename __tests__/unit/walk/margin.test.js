import {cleanWalk} from '../../../services/measure/walk/clean';
import {areaMargin} from '../../../services/measure/walk/margin';
import {SQUARE, fixesAlong, record, tapped} from './walks';

// An accuracy of 3.8 m is a deviation of 2 m. The expected values are worked by algebra.
const ACCURACY = 3.8;
const AT_95 = 1.96 * 2;
/** Moving a corner by a metre changes the area by up to half the diagonal beside it. */
const HALF_DIAGONAL = 50 * Math.SQRT2;
const CORNERS = '0,0 100,0 100,100 0,100';

const fromGps = (text, everyS, fromS = 0) =>
  tapped(text).map((vertex, at) => ({
    ...vertex,
    accuracyM: ACCURACY,
    time: (fromS + at * everyS) * 1000,
  }));

test('tapped points have none', () =>
  expect(areaMargin([tapped(CORNERS), []])).toBeNull());

test('corners taken hours apart err independently', () =>
  expect(areaMargin([fromGps(CORNERS, 3600)])).toBeCloseTo(
    AT_95 * 2 * HALF_DIAGONAL,
    1,
  ));

test('exact corners add nothing', () =>
  expect(
    areaMargin([[...fromGps('0,0', 0), ...tapped(CORNERS).slice(1)]]),
  ).toBeCloseTo(AT_95 * HALF_DIAGONAL, 1));

test('a cut-out adds its own, whichever way it runs', () =>
  expect(
    areaMargin([
      fromGps(CORNERS, 3600),
      fromGps('10,10 10,60 60,60 60,10', 3600, 1e5),
    ]),
  ).toBeCloseTo(AT_95 * Math.sqrt(5) * HALF_DIAGONAL, 1));

test('a walked square has the margin of a drift over a minute, before and after Finish', () => {
  const driftM = 60 * 1.25;
  const fade = Math.exp(-100 / driftM);
  const ofSide = 2 * driftM * (100 - driftM * (1 - fade));
  const ofOpposites = (driftM * (1 - fade)) ** 2 * fade;
  const expected = AT_95 * Math.sqrt(4 * ofSide - 4 * ofOpposites);
  const ring = record(fixesAlong(SQUARE, {accuracyM: ACCURACY}));
  expect(areaMargin([ring]) / expected).toBeCloseTo(1, 1.5);
  expect(areaMargin([cleanWalk(ring, 'area')]) / expected).toBeCloseTo(1, 1.5);
});
