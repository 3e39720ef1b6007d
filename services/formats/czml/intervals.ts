import type {TimeSpan} from '../../../models/time';
import {parseTime} from '../../attributes/parseTime';
import {ALL_TIME, lastMoment} from '../../time/spans';
import {isRecord, recordOf} from '../json/values';

// Cesium writes the years 0000 and 9999 for "always".
const EARLIEST = parseTime('0001-01-02');
const LATEST = parseTime('9999');

export const instantOf = (value: unknown): number => {
  const time = typeof value === 'string' ? parseTime(value.trim()) : NaN;
  if (Number.isNaN(time)) {
    const given = JSON.stringify(value ?? '').slice(0, 60);
    throw new Error(`The CZML has a time, ${given}, that is not ISO 8601.`);
  }
  return time;
};

/** Reads "start/end"; no interval means all time. */
export const statedSpan = (interval: unknown): TimeSpan => {
  if (typeof interval !== 'string') {
    return ALL_TIME;
  }
  const [start, end = start] = interval.split('/').map(instantOf);
  return [
    start < EARLIEST ? ALL_TIME[0] : start,
    end >= LATEST ? ALL_TIME[1] : end,
  ];
};

/**
 * The first and last millisecond of an interval, which is over at its stated end.
 * The spans in this folder include both their ends, as a run of samples does.
 */
export const spanOf = (interval: unknown): TimeSpan => {
  const stated = statedSpan(interval);
  return [stated[0], lastMoment(stated)];
};

/** The time that both cover. It ends before it starts if there is none. */
export const overlap = (a: TimeSpan, b: TimeSpan): TimeSpan => [
  Math.max(a[0], b[0]),
  Math.min(a[1], b[1]),
];

export const exists = ([start, end]: TimeSpan): boolean => start <= end;

/** In order, with those that touch joined. */
export const joinSpans = (spans: TimeSpan[]): TimeSpan[] => {
  const joined: TimeSpan[] = [];
  for (const [start, end] of spans.filter(exists).sort((a, b) => a[0] - b[0])) {
    const last = joined.at(-1);
    if (last && start <= last[1] + 1) {
      last[1] = Math.max(last[1], end);
    } else {
      joined.push([start, end]);
    }
  }
  return joined;
};

/** The index of the first item that passes, where all later ones pass too. */
export const firstIndex = <Item>(
  items: Item[],
  passes: (item: Item) => boolean,
): number => {
  let [low, high] = [0, items.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (passes(items[middle])) {
      high = middle;
    } else {
      low = middle + 1;
    }
  }
  return low;
};

/** The parts of `span` that lie in `joined`, which comes from joinSpans. */
export const partsWithin = (joined: TimeSpan[], span: TimeSpan): TimeSpan[] =>
  joined
    .slice(
      firstIndex(joined, ([, end]) => end >= span[0]),
      firstIndex(joined, ([start]) => start > span[1]),
    )
    .map(part => overlap(part, span))
    .filter(exists);

/** Any property may be one value or a list of values for intervals. */
export const asList = (property: unknown): unknown[] =>
  Array.isArray(property)
    ? property
    : [property].filter(value => value !== undefined);

/** When a graphic's `show` is on. */
export const shownSpans = (show: unknown): TimeSpan[] =>
  joinSpans(
    asList(show ?? true)
      .filter(value => (isRecord(value) ? value.boolean : value) !== false)
      .map(value => spanOf(recordOf(value).interval)),
  );
