import type {Geometry} from 'geojson';

/** Milliseconds since 1970 UTC. A span is over at its end; an instant has equal ends. */
export type TimeSpan = [start: number, end: number];

export type TimeStep = 'hour' | 'day' | 'month' | 'year';

/** How a date such as 03/04/2020 is read. */
export type DateOrder = 'dayFirst' | 'monthFirst';

/** What the numbers of a time field count. */
export type TimeUnit = 'year' | 'yyyymmdd' | 'spreadsheetDay' | 'second' | 'ms';

/** What a feature that moves, or comes and goes, draws for a while. */
export interface Appearance {
  geometry: Geometry;
  span: TimeSpan;
  /** The line that a moving point follows. */
  isPath?: true;
}
