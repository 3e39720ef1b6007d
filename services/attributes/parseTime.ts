import type {DateOrder, TimeSpan, TimeStep, TimeUnit} from '../../models/time';
import {DAY_MS, windowAt} from '../time/steps';

export const NO_PERIOD: TimeSpan = [NaN, NaN];

const MINUTE_MS = 60_000;
const DAYS_IN_400_YEARS = 146_097;
const SPREADSHEET_DAY_OF_1970 = 25_569;
const LONGEST_SPELLING = 64;
const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );

// The commonest spelling, which all engines parse alike while the day exists.
const STANDARD_UTC =
  /^\d{4}-\d\d-(?:[01]\d|2[0-8])T\d\d:\d\d:\d\d(?:\.\d{3})?Z$/;
const YEAR_FIRST = /^(\d{4})[-/.](\d\d?)[-/.](\d\d?)(.*)$/;
const ISO_BASIC = /^(\d{4})(\d\d)(\d\d)(T.*)$/;
const YEAR_OR_MONTH = /^(\d{4})(?:-(\d\d))?$/;
const MONTH_THEN_YEAR = /^(?:(\d\d?)\/|([a-z]{3,9})[-/ .,]+)(\d{4})$/i;
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)[-/.] ?(\d{4}|\d\d)(.*)$/;
const VERSION_NUMBER = /^(\d\.\d\d?|\d\d\.\d)\.\d\d$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*,? /i;
const DAY_THEN_NAME =
  /^(\d\d?)(?:st|nd|rd|th|\.)?[-/ ]?([a-z]{3,9})[-/ .,]*(\d{4}|\d\d)(.*)$/i;
const NAME_THEN_DAY =
  /^([a-z]{3,9})[-/ .]+(\d\d?)(?:st|nd|rd|th)?[-/ ,]+(\d{4})(.*)$/i;
const CLOCK =
  /^(?:(?:T|,? +)(\d\d?)(?::?(\d\d)(?::?(\d\d)(?:[.,](\d+))?)?)?\s?([AP]M)?)? ?(?:Z|UTC|GMT)?(?:([+-])(\d\d):?(\d\d)?)?$/i;

const dayMs = (year: number, month: number, day: number): number => {
  // Date.UTC takes years below 100 for the 1900s, so count from 400 years on.
  const time = Date.UTC(year + 400, month - 1, day);
  const exists =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    (day <= 28 || time < Date.UTC(year + 400, month, 1));
  return exists ? time - DAYS_IN_400_YEARS * DAY_MS : NaN;
};

const clockMs = (parts: RegExpExecArray): number => {
  const hour = Number(parts[1] ?? 0);
  const minutes = Number(parts[2] ?? 0);
  const seconds = Number(parts[3] ?? 0);
  const ms = parts[4] ? Number(parts[4].slice(0, 3).padEnd(3, '0')) : 0;
  const half = parts[5]?.toUpperCase();
  const hours = half ? (hour % 12) + (half === 'PM' ? 12 : 0) : hour;
  const offset = Number(parts[7] ?? 0) * 60 + Number(parts[8] ?? 0);
  const zone = parts[6] === '-' ? -offset : offset;
  return hours <= 24 && minutes < 60 && seconds <= 60
    ? (hours * 60 + minutes - zone) * MINUTE_MS + seconds * 1000 + ms
    : NaN;
};

const instant = (time: number): TimeSpan => [time, time];

const whole = (step: TimeStep, year: number, month = 1, day = 1): TimeSpan =>
  windowAt(dayMs(year, month, day), step);

const compose = (
  year: string,
  month: string | number,
  day: string,
  rest: string,
): TimeSpan => {
  // Two-digit years run from 1969 to 2068, as in POSIX.
  const century = Number(year) < 69 ? 2000 : 1900;
  const fullYear = Number(year) + (year.length === 2 ? century : 0);
  const midnight = dayMs(fullYear, Number(month), Number(day));
  const clock = CLOCK.exec(rest);
  if (!clock) {
    return NO_PERIOD;
  }
  return clock[1]
    ? instant(midnight + clockMs(clock))
    : [midnight, midnight + DAY_MS];
};

const monthNamed = (name: string): number =>
  MONTHS.findIndex(month => month.startsWith(name.toLowerCase())) + 1;

/** True for a date such as 03/04/2020. */
export const needsOrder = (text: string): boolean =>
  YEAR_LAST.test(text) && !VERSION_NUMBER.test(text);

/** True for 2012, 2012-05 and 05/2012, which may as well be codes. */
export const isYearOrMonth = (text: string): boolean =>
  YEAR_OR_MONTH.test(text) || MONTH_THEN_YEAR.exec(text)?.[1] !== undefined;

/**
 * The year, month, day or instant that a text names, or NO_PERIOD. A time with
 * no zone is UTC. Date.parse alone would differ by engine and time zone.
 */
export const parsePeriod = (text: string, order?: DateOrder): TimeSpan => {
  if (STANDARD_UTC.test(text)) {
    return instant(Date.parse(text));
  }
  if (text.length > LONGEST_SPELLING) {
    return NO_PERIOD;
  }
  const iso = YEAR_FIRST.exec(text) ?? ISO_BASIC.exec(text);
  if (iso) {
    return compose(iso[1], iso[2], iso[3], iso[4]);
  }
  const [, year, month] = YEAR_OR_MONTH.exec(text) ?? [];
  if (year) {
    return whole(month ? 'month' : 'year', Number(year), Number(month ?? 1));
  }
  const [, number, name, ofYear] = MONTH_THEN_YEAR.exec(text) ?? [];
  if (ofYear) {
    return whole('month', Number(ofYear), Number(number ?? monthNamed(name)));
  }
  const local = order && YEAR_LAST.exec(text);
  if (local) {
    return order === 'dayFirst'
      ? compose(local[3], local[2], local[1], local[4])
      : compose(local[3], local[1], local[2], local[4]);
  }
  const date = text.replace(WEEKDAY, '');
  const british = DAY_THEN_NAME.exec(date);
  if (british) {
    return compose(british[3], monthNamed(british[2]), british[1], british[4]);
  }
  const american = NAME_THEN_DAY.exec(date);
  return american
    ? compose(american[3], monthNamed(american[1]), american[2], american[4])
    : NO_PERIOD;
};

export const numberToPeriod = (value: number, unit: TimeUnit): TimeSpan => {
  switch (unit) {
    case 'year':
      return whole('year', value);
    case 'yyyymmdd':
      return whole(
        'day',
        Math.floor(value / 1e4),
        Math.floor(value / 100) % 100,
        value % 100,
      );
    case 'spreadsheetDay': {
      const time =
        Math.round((value - SPREADSHEET_DAY_OF_1970) * 86_400) * 1000;
      return Number.isInteger(value) ? windowAt(time, 'day') : instant(time);
    }
    case 'second':
      return instant(Math.round(value * 1000));
    case 'ms':
      return instant(value);
  }
};

/** The first instant of the period, or NaN. */
export const parseTime = (text: string, order?: DateOrder): number =>
  parsePeriod(text, order)[0];

export const numberToTime = (value: number, unit: TimeUnit): number =>
  numberToPeriod(value, unit)[0];
