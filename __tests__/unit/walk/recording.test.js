import {endWalk, interruptWalk} from '../../../services/measure/walk/step';
import {
  SQUARE,
  feed,
  fixesAlong,
  measured,
  metresFrom,
  place,
  record,
} from './walks';

const LINE = '0,0 200,0';
const marksOf = ring =>
  ring.map(({walked}) => walked).filter(mark => mark !== 'along');
const lengthOf = ring => measured(ring, 'line').lengthM;
const standing = ([x, y], fromS, seconds) =>
  Array.from({length: seconds}, (_, at) => ({
    position: place([x + 4 * Math.sin(at / 30), y + 3 * Math.sin(at / 45)]),
    accuracyM: 4,
    time: (fromS + at) * 1000,
  }));
const changing = (from, count, change) =>
  fixesAlong(LINE).map((fix, at) =>
    at >= from && at < from + count ? {...fix, ...change(at)} : fix,
  );

test.each([
  ['good fixes', fixesAlong(LINE)],
  [
    'jumps that claim a good accuracy',
    changing(50, 3, () => ({position: place([60, 40])})),
  ],
  [
    'a jump at the very end',
    [...fixesAlong(LINE), ...standing([200, 60], 161, 3)],
  ],
  [
    'a short run of poor fixes',
    changing(50, 4, at => ({position: place([at, 8]), accuracyM: 25})),
  ],
  ['fixes that are not numbers', changing(50, 2, () => ({position: [NaN, 0]}))],
  [
    'an old fix in between',
    changing(50, 1, () => ({position: place([55, 0]), time: -3.6e6})),
  ],
  [
    'a clock that is set back',
    changing(50, 999, at => ({time: at * 1000 - 3.6e6})),
  ],
  ['every fix twice', fixesAlong(LINE).flatMap(fix => [fix, fix])],
  [
    'every time twice',
    changing(0, 999, at => ({time: (at - (at % 2)) * 1000})),
  ],
  ['a cached first fix', [...standing([0, 80], -3600, 1), ...fixesAlong(LINE)]],
  [
    'wrong first fixes that agree',
    [...standing([0, 80], -20, 20), ...fixesAlong(LINE)],
  ],
  [
    'an accuracy of 15 to 25 m',
    changing(0, 999, at => ({accuracyM: 15 + ((at * 7) % 11)})),
  ],
  ['a constant accuracy of 20 m', fixesAlong(LINE, {accuracyM: 20})],
  [
    'silence while standing',
    [...fixesAlong('0,0 100,0'), ...fixesAlong('100,0 200,0', {fromS: 400})],
  ],
  [
    'a fix every 10 s',
    fixesAlong(LINE, {everyS: 10, shift: s => [0, s === 80 ? 70 : 0]}),
  ],
  ['a creeping pace', fixesAlong(LINE, {speed: 0.4})],
  ['a car that is already moving', fixesAlong(LINE, {speed: 25})],
])('a 200 m line is 200 m with %s', (_, fixes) => {
  const ring = record(fixes);
  expect(lengthOf(ring)).toBeCloseTo(200, 0);
  expect(marksOf(ring)).toEqual(['start']);
});

test('ten minutes of standing add nothing', () => {
  const {state} = feed([...fixesAlong(LINE), ...standing([200, 0], 161, 8)]);
  expect(feed(standing([200, 0], 169, 600), state)).toMatchObject({
    added: [],
    state: {status: 'standing'},
  });
});

test('the warm-up is waited out', () => {
  const closingIn = [60, 28, 20, 16, 12, 11, 9, 8].map((accuracyM, at) => ({
    position: place([0, accuracyM]),
    accuracyM,
    time: (at - 8) * 1000,
  }));
  expect(feed(closingIn).state.status).toBe('warmingUp');
  expect(
    metresFrom([0, 0], record([...closingIn, ...fixesAlong(LINE)])[0]),
  ).toBeLessThan(0.1);
});

test('the status follows the fixes', () => {
  expect(feed(fixesAlong(LINE)).state.status).toBe('moving');
  expect(feed(changing(150, 99, () => ({accuracyM: 80}))).state.status).toBe(
    'weak',
  );
  expect(record(fixesAlong(LINE, {accuracyM: 500}))).toEqual([]);
});

test('fixes that stop on the way leave a marked join between the last and the next', () => {
  const ring = record(fixesAlong(LINE).filter((_, at) => at <= 40 || at >= 80));
  const at = ring.findIndex(({walked}) => walked === 'gap');
  expect(marksOf(ring)).toEqual(['start', 'gap']);
  expect(
    metresFrom([50, 0], ring[at - 1]) + metresFrom([100, 0], ring[at]),
  ).toBeLessThan(0.01);
});

test('a time in the background is a gap, and keeps a start that was only stood at', () => {
  const {state} = feed(standing([0, 0], 0, 1));
  const {added} = feed(
    fixesAlong('100,0 200,0', {fromS: 90}),
    interruptWalk(state),
  );
  expect(added.slice(0, 3).map(({walked}) => walked)).toEqual([
    'start',
    'gap',
    'along',
  ]);
});

test('a wild last fix before a silence is not believed after it', () => {
  const fixes = changing(40, 1, () => ({position: place([50, 60])}));
  expect(
    lengthOf(record(fixes.filter((_, at) => at <= 40 || at >= 80))),
  ).toBeCloseTo(200, 0);
});

test('a single good fix is kept at Pause', () =>
  expect(marksOf(record(standing([0, 0], 0, 1)))).toEqual(['start']));

test('the state stays small, and survives JSON', () => {
  const fixes = fixesAlong(Array(10).fill(SQUARE).join(' '));
  const before = feed(fixes.slice(0, 3000));
  const stored = JSON.stringify(before.state);
  const after = feed(fixes.slice(3000), JSON.parse(stored));
  expect(stored.length).toBeLessThan(3000);
  expect([...before.added, ...after.added, ...endWalk(after.state)]).toEqual(
    record(fixes),
  );
});
