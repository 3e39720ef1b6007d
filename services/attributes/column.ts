import {assertNesting} from '../../utils/limits';
import {unmarked} from './exactNumbers';
import {isNoValue} from './noValue';
import {isYearOrMonth, needsOrder, parseTime} from './parseTime';
import {emptyRange, widen} from '../../utils/range';
import type {Range} from '../../utils/range';
import {wordsOf} from './words';

/** What one pass learns about an attribute. */
export interface Column {
  name: string;
  words: string;
  hasTimeName: boolean;
  numbers: number;
  /** Marks such as NA are not counted until there is other text. */
  texts: number;
  /** Of the numbers other than zero, under a time-like name. */
  numberRange: Range;
  /** Texts that read as a time, and those that do not. */
  times: number;
  others: number;
  /** The times under each reading of dates such as 03/04/2020. */
  dayFirst: Range;
  monthFirst: Range;
  /** What such dates have shown about their order. */
  orders: Set<'dayFirst' | 'monthFirst' | 'either' | 'same'>;
}

const TIME_NAME =
  /\bdate|date\b|time|year|\b(yr|month|day|period|epoch|when|begin|start|end|from|to|until|created|updated|modified|ts|dt|datum|fecha|jahr)\b/;
const MISSES_ALLOWED = 50;

export const createColumn = (name: string): Column => ({
  name,
  words: wordsOf(name),
  hasTimeName: TIME_NAME.test(wordsOf(name)),
  numbers: 0,
  texts: 0,
  numberRange: emptyRange(),
  times: 0,
  others: 0,
  dayFirst: emptyRange(),
  monthFirst: emptyRange(),
  orders: new Set(),
});

const observeText = (column: Column, text: string): void => {
  if (column.hasTimeName && /^\d{5,}$/.test(text)) {
    widen(column.numberRange, Number(text) || NaN);
    return;
  }
  const isLocal = needsOrder(text);
  const isCode = !column.hasTimeName && isYearOrMonth(text);
  const dayFirst = isCode
    ? NaN
    : parseTime(text, isLocal ? 'dayFirst' : undefined);
  const monthFirst = isLocal ? parseTime(text, 'monthFirst') : dayFirst;
  if (Number.isNaN(dayFirst) && Number.isNaN(monthFirst)) {
    column.others++;
    return;
  }
  column.times++;
  widen(column.dayFirst, dayFirst);
  widen(column.monthFirst, monthFirst);
  if (Number.isNaN(dayFirst) || Number.isNaN(monthFirst)) {
    column.orders.add(Number.isNaN(dayFirst) ? 'monthFirst' : 'dayFirst');
  } else if (isLocal) {
    column.orders.add(dayFirst === monthFirst ? 'same' : 'either');
  }
};

/** Storing a value nested without end would overflow the stack. */
const checkNesting = (value: unknown, depth: number): void => {
  if (typeof value === 'object' && value !== null) {
    assertNesting(depth);
    Object.values(value).forEach(inner => checkNesting(inner, depth + 1));
  }
};

export const observe = (column: Column, given: unknown): void => {
  const value = unmarked(given);
  if (typeof value === 'number') {
    column.numbers++;
    if (column.hasTimeName && value !== 0) {
      widen(column.numberRange, value);
    }
  } else if (
    (value ?? '') !== '' &&
    (column.texts > 0 || typeof value !== 'string' || !isNoValue(value))
  ) {
    column.texts++;
    if (typeof value !== 'string') {
      checkNesting(value, 1);
    } else if (
      column.hasTimeName ||
      column.others < column.times + MISSES_ALLOWED
    ) {
      observeText(column, value.trim());
    }
  }
};
