import {retrying} from '../../../web/scene3d/retrying';

jest.useFakeTimers();

/** Each outcome is how many tiles of a copy fail, or an error for the whole. */
const start = (...outcomes) => {
  const seen = {loads: 0, drawn: new Map(), fault: undefined};
  const content = retrying(
    async onGap => {
      const copy = ++seen.loads;
      const outcome = outcomes.shift();
      if (outcome instanceof Error) {
        throw outcome;
      }
      seen.failTile = () => onGap({message: '503'});
      Array.from({length: outcome}, seen.failTile);
      return {
        fade: opacity => seen.drawn.set(copy, opacity),
        remove: () => seen.drawn.delete(copy),
      };
    },
    fault => (seen.fault = fault?.message),
  );
  const after = async seconds => {
    await jest.advanceTimersByTimeAsync(seconds * 1000);
    return [seen.loads, [...seen.drawn.keys()], seen.fault];
  };
  return {content, seen, after};
};

test('what has loaded stays until a fuller copy comes, at longer and longer waits', async () => {
  const {content, seen, after} = start(1, new Error('down'), 3, 0);
  content.fade(0.5);
  expect(await after(0)).toEqual([1, [1], '503']);
  expect(await after(2)).toEqual([2, [1], 'down']);
  expect(await after(4)).toEqual([3, [1], '503']);
  expect(await after(8)).toEqual([4, [4], undefined]);
  expect(await after(3600)).toEqual([4, [4], undefined]);
  expect(seen.drawn.get(4)).toBe(0.5);
});

test('content that fails whole, or only later, is tried again', async () => {
  const {seen, after} = start(new Error('down'), 0, 0);
  expect(await after(2)).toEqual([2, [2], undefined]);
  seen.failTile();
  expect(await after(2)).toEqual([3, [3], undefined]);
});

test('removed content is not asked for again', async () => {
  const {content, after} = start(1);
  await after(0);
  content.remove();
  expect(await after(60)).toEqual([1, [], '503']);
});
