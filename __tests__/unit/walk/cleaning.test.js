import fc from 'fast-check';
import {
  cleanWalk,
  withoutSmallLoops,
} from '../../../services/measure/walk/clean';
import {
  SQUARE,
  fixesAlong,
  measured,
  metresFrom,
  place,
  record,
  route,
  tapped,
} from './walks';

const walked = (text, options) => record(fixesAlong(text, options));
const finished = (text, options) => cleanWalk(walked(text, options), 'area');

const expectCorners = (ring, text, withinM = 1.5) => {
  const misses = route(text).map(corner =>
    Math.min(...ring.map(vertex => metresFrom(corner, vertex))),
  );
  expect(Math.max(...misses)).toBeLessThan(withinM);
  expect(ring).toHaveLength(misses.length);
};

test.each([
  ['from a corner', SQUARE],
  ['from mid-side, stopping short', '50,0 100,0 100,100 0,100 0,0 42,0'],
  ['past its start', `${SQUARE} 30,0`],
  [
    'past its start and round a corner',
    '0,10 0,0 100,0 100,100 0,100 0,0 20,0',
  ],
  ['twice', `${SQUARE} ${SQUARE}`],
  ['from the road', `50,-60 50,0 100,0 100,100 0,100 0,0 50,0`],
  ['from the road and back', `51,-60 51,0 100,0 100,100 0,100 0,0 49,0 49,-60`],
  ['with tails that cross', '-25,0 100,0 100,100 0,100 0,-25'],
  ['with a knot', '0,0 52,0 52,3 49,3 49,-1 54,0 100,0 100,100 0,100 0,0'],
  [
    "with a tractor's turning loop",
    '0,0 110,0 110,-10 100,-10 100,100 0,100 0,0',
    {speed: 2.5},
  ],
  [
    'with 15 s of fixes 60 m off',
    SQUARE,
    {shift: s => [0, s > 30 && s <= 45 ? 60 : 0]},
    ' 37.5,0 57.5,0',
  ],
])('a square walked %s has its corners', (...[, text, options, join = '']) =>
  expectCorners(finished(text, options), `0,0 100,0 100,100 0,100${join}`),
);

test.each([
  ['a notch of 8 m', '0,0 100,0 100,8 108,8 108,0 300,0 300,200 0,200'],
  ['a strip 6 m wide', '0,0 200,0 200,6 0,6'],
  ['a sharp tip', '0,0 200,-30 200,30'],
  ['a bed of 5 m', '0,0 5,0 5,5 0,5', {accuracyM: 1, speed: 1}],
  ['20 km by car', '0,0 6000,0 6000,4000 0,4000', {speed: 20}],
])('%s keeps its corners, to within the accuracy', (...[, text, options]) =>
  expectCorners(
    finished(`${text} 0,0`, options),
    text,
    options?.accuracyM ?? 4,
  ),
);

test('a side that was not walked is joined straight', () => {
  const ring = finished('0,0 100,0 100,100 0,100');
  expectCorners(ring, '0,0 100,0 100,100 0,100');
  expect(ring[0].walked).toBe('start');
});

test.each([
  '0,0 100,100 100,0 0,100 0,0',
  '50,50 100,100 100,0 0,100 0,0 50,50',
  '0,0 130,130 130,70 0,200 0,0',
  '130,130 130,70 0,200 0,0 130,130',
])('the figure of eight %s stays crossed', text => {
  const ring = finished(text);
  expect(measured(ring).selfIntersects).toBe(true);
  expect(withoutSmallLoops(ring)).toBeNull();
});

test('tapped points and straight joins stay, also through a second Finish', () => {
  const [post] = tapped('100,50');
  const first = cleanWalk([...walked('0,0 100,0 100,30'), post], 'area');
  const beyond = walked('100,70 100,100 0,100 0,0 20,0', {fromS: 300});
  const ring = cleanWalk([...first, ...beyond], 'area');
  expect(ring).toEqual(expect.arrayContaining([post, beyond[0]]));
  expect(measured(ring).ellipsoidAreaM2 / 10000).toBeCloseTo(1, 2);
});

test('a walk from a GPS point and past it keeps that point', () => {
  const corner = {position: place([1, 1]), accuracyM: 4, time: 0};
  const ring = cleanWalk([corner, ...walked(`${SQUARE} 20,0`)], 'area');
  expect(ring).toContainEqual(corner);
  expect(measured(ring).ellipsoidAreaM2 / 10000).toBeCloseTo(1, 1.5);
});

test('a line keeps its way back and its loops', () => {
  const lengthOf = text =>
    measured(cleanWalk(walked(text), 'line'), 'line').lengthM;
  expect(lengthOf('0,0 100,0 20,0')).toBeCloseTo(180, -0.8);
  expect(lengthOf(`${SQUARE} 50,0`)).toBeCloseTo(450, -0.8);
});

test('any mix of points cleans to real positions, with every placed point in order', () => {
  const step = fc.integer({min: -3, max: 3}).map(count => count * 7);
  const mark = fc.constantFrom(
    'along',
    'along',
    'along',
    'along',
    'along',
    'start',
    'gap',
    undefined,
  );
  const check = (steps, type) => {
    let [x, y] = [0, 0];
    const ring = steps.map(([east, north, how], at) => ({
      position: place([(x += east), (y += north)]),
      time: at * 1000,
      walked: how,
    }));
    const clean = cleanWalk(ring, type);
    const placed = vertices => vertices.filter(vertex => !vertex.walked);
    expect(placed(clean)).toEqual(placed(ring));
    expect(clean.flatMap(({position}) => position).every(Number.isFinite)).toBe(
      true,
    );
  };
  fc.assert(
    fc.property(
      fc.array(fc.tuple(step, step, mark), {maxLength: 30, size: 'max'}),
      fc.constantFrom('area', 'line'),
      check,
    ),
    {seed: 3, numRuns: 400},
  );
});

describe('removing small loops', () => {
  test.each([
    ['at a corner', '0,0 105,0 100,-5 100,100 0,100'],
    ['round the first point', '-5,0 100,0 100,100 0,100 0,-5'],
  ])('cuts one %s at its crossing', (_, text) =>
    expectCorners(
      withoutSmallLoops(tapped(text)),
      '0,0 100,0 100,100 0,100',
      0.001,
    ),
  );

  test('cuts hundreds', () => {
    const knots = Array.from(
      {length: 250},
      (_, at) => `${at * 10 + 6},0 ${at * 10 + 5},1 ${at * 10 + 5},-1`,
    );
    const ring = withoutSmallLoops(
      tapped(`0,0 ${knots.join(' ')} 2500,0 2500,1000 0,1000`),
    );
    expect(measured(ring).ellipsoidAreaM2 / 2.5e6).toBeCloseTo(1, 2);
  });

  test('has nothing for a clean ring or a scribble', () => {
    const scribble = Array.from({length: 500}, (_, at) => ({
      position: place([(at * 7919) % 101, (at * at) % 103]),
    }));
    expect(withoutSmallLoops(tapped('0,0 9,0 9,9 0,9'))).toBeNull();
    expect(withoutSmallLoops(scribble)).toBeNull();
  });
});
