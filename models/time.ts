/** Milliseconds since 1970 UTC. An instant has equal ends. */
export type TimeSpan = [start: number, end: number];

export type TimeStep = 'hour' | 'day' | 'month' | 'year';

/** How a date such as 03/04/2020 is read. */
export type DateOrder = 'dayFirst' | 'monthFirst';

/** What the numbers of a time field count. */
export type TimeUnit = 'year' | 'yyyymmdd' | 'spreadsheetDay' | 'second' | 'ms';
