import type {TimeReading} from '../../models/layer';
import type {TimeSpan, TimeUnit} from '../../models/time';
import type {Column} from './column';
import {numberToTime} from './parseTime';

interface TimeField {
  name: string;
  time: TimeReading;
  /** Null while the order of day and month is unsettled. */
  range: TimeSpan | null;
}

/** Stricter than for text, since ids such as `from_node` are large numbers too. */
const MOMENT_NAME =
  /^(?!.*\b(id|no|count)$).*(\bdate|date$|time|\b(epoch|when|created|updated|modified|ts|dt)\b)|^(start|begin|end)$/;

/** A unit fits when the name does, and the values lie where its dates would. */
const UNITS: [TimeUnit, RegExp, (min: number, max: number) => boolean][] = [
  [
    'year',
    /year(?!s|ly)|\b(yr|jahr|date)\b/,
    (min, max) => min > 0 && max >= 1000 && max <= 2500,
  ],
  [
    'yyyymmdd',
    MOMENT_NAME,
    (min, max) => min >= 1500_01_01 && max <= 2500_12_31,
  ],
  ['spreadsheetDay', /\bdate/, (min, max) => min >= 10_000 && max <= 80_000],
  ['second', MOMENT_NAME, (min, max) => min > -5e9 && max >= 1e8 && max < 5e9],
  [
    'ms',
    MOMENT_NAME,
    (min, max) => Math.max(-min, max) >= 5e9 && Math.max(-min, max) < 3e14,
  ],
];

const START_WORD = /start|begin|\bfrom\b/;
const END_WORDS = ['end', 'stop', 'finish', 'to', 'until'];
const BEST_NAME = /^(time|date|date ?time|time ?stamp|when)$/;
const BOOKKEEPING_NAME = /updat|modif|edit/;

const unitOf = ({
  words,
  numberRange: {min, max},
}: Column): TimeUnit | undefined =>
  UNITS.find(
    ([unit, name, fits]) =>
      name.test(words) &&
      fits(min, max) &&
      Number.isFinite(numberToTime(min, unit) + numberToTime(max, unit)),
  )?.[0];

const holdsTimes = (column: Column): boolean =>
  column.times > column.others + column.numbers || unitOf(column) !== undefined;

const mayHoldTimes = (column: Column): boolean =>
  column.numbers + column.texts === 0 || holdsTimes(column);

const endOf = (start: Column, columns: Column[]): Column | undefined => {
  const {words} = start;
  const names = START_WORD.test(words)
    ? END_WORDS.map(end => words.replace(START_WORD, end))
    : [`end ${words}`, `${words} end`];
  return columns.find(column => names.includes(column.words));
};

const orderOf = (columns: Column[]): TimeReading['order'] => {
  const seen = new Set(columns.flatMap(column => [...column.orders]));
  if (seen.has('dayFirst') !== seen.has('monthFirst')) {
    return seen.has('dayFirst') ? 'dayFirst' : 'monthFirst';
  }
  if (seen.has('dayFirst') || seen.has('either')) {
    return 'ambiguous';
  }
  return seen.has('same') ? 'dayFirst' : undefined;
};

const describe = (start: Column, end?: Column): TimeField | null => {
  const columns = (end ? [start, end] : [start]).filter(holdsTimes);
  if (columns.length === 0) {
    return null;
  }
  const order = orderOf(columns);
  const unit = columns.map(unitOf).find(Boolean);
  const times = columns
    .flatMap(({dayFirst, monthFirst, numberRange}) => {
      const {min, max} = order === 'monthFirst' ? monthFirst : dayFirst;
      const numbers = [numberRange.min, numberRange.max];
      return [
        min,
        max,
        ...numbers.map(n => (unit ? numberToTime(n, unit) : NaN)),
      ];
    })
    .filter(Number.isFinite);
  return {
    name: start.name,
    time: {
      ...(order && {order}),
      ...(unit && {unit}),
      ...(end && {endField: end.name}),
    },
    range:
      order === 'ambiguous' ? null : [Math.min(...times), Math.max(...times)],
  };
};

const rank = ({words, hasTimeName}: Column): number => {
  if (BEST_NAME.test(words) || START_WORD.test(words)) {
    return 0;
  }
  return hasTimeName && !BOOKKEEPING_NAME.test(words) ? 1 : 2;
};

/** The columns that read as times, the likeliest for the slider first. */
export const findTimeFields = (columns: Column[]): TimeField[] => {
  const candidates = columns
    .filter(mayHoldTimes)
    .sort((a, b) => rank(a) - rank(b));
  return candidates.flatMap(
    column => describe(column, endOf(column, candidates)) ?? [],
  );
};
