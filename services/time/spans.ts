import type {TimeSpan} from '../../models/time';

/** The limits of Date, which stand for open ends. */
export const ALL_TIME: TimeSpan = [-8.64e15, 8.64e15];

export const isBounded = (time: number): boolean =>
  Math.abs(time) < ALL_TIME[1];

/** The last millisecond that a span covers. */
export const lastMoment = ([start, end]: TimeSpan): number =>
  isBounded(end) ? Math.max(start, end - 1) : end;
