import type {TimeSpan, TimeStep} from '../../models/time';

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

interface StepRule {
  label: string;
  /** Steps are counted from 1970, in UTC. */
  numberAt(date: Date): number;
  startOf(number: number): number;
  /** How much of the end of an ISO time says nothing at this step. */
  unusedCharacters: number;
}

export const TIME_STEPS: Record<TimeStep, StepRule> = {
  hour: {
    label: '1 h',
    numberAt: date => Math.floor(date.getTime() / HOUR_MS),
    startOf: number => number * HOUR_MS,
    unusedCharacters: ':00.000Z'.length,
  },
  day: {
    label: '1 day',
    numberAt: date => Math.floor(date.getTime() / DAY_MS),
    startOf: number => number * DAY_MS,
    unusedCharacters: 'T00:00:00.000Z'.length,
  },
  month: {
    label: '1 month',
    numberAt: date => (date.getUTCFullYear() - 1970) * 12 + date.getUTCMonth(),
    startOf: number => new Date(0).setUTCMonth(number),
    unusedCharacters: '-01T00:00:00.000Z'.length,
  },
  year: {
    label: '1 year',
    numberAt: date => date.getUTCFullYear() - 1970,
    startOf: number => new Date(0).setUTCFullYear(1970 + number),
    unusedCharacters: '-01-01T00:00:00.000Z'.length,
  },
};

export const FINEST_FIRST = Object.keys(TIME_STEPS) as TimeStep[];

export const stepNumber = (moment: number, step: TimeStep): number =>
  TIME_STEPS[step].numberAt(new Date(moment));

/** The step in which a moment falls; its end is the start of the next. */
export const windowAt = (moment: number, step: TimeStep): TimeSpan => {
  const number = stepNumber(moment, step);
  return [
    TIME_STEPS[step].startOf(number),
    TIME_STEPS[step].startOf(number + 1),
  ];
};

export const formatMoment = (moment: number, step: TimeStep): string =>
  new Date(windowAt(moment, step)[0])
    .toISOString()
    .slice(0, -TIME_STEPS[step].unusedCharacters)
    .replace(/T(.*)/, ' $1 UTC');

/** How many steps it takes to show both moments and all between. */
export const stepCount = ([first, last]: TimeSpan, step: TimeStep): number =>
  stepNumber(last, step) - stepNumber(first, step) + 1;
