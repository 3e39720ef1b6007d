import type {Field, TimeReading} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import type {TimeSpan} from '../../models/time';
import {ALL_TIME, numberToTime, parseTime} from './parseTime';

const timeOf = (value: unknown, {order, unit}: TimeReading): number => {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return NaN;
  }
  // Zero is how many tables say "unknown".
  return unit && Number(value)
    ? numberToTime(Number(value), unit)
    : parseTime(
        String(value).trim(),
        order === 'ambiguous' ? undefined : order,
      );
};

/** Null for a feature with no time, or while the date order is unsettled. */
export const timeSpanOf = (
  properties: Attributes,
  {name, time = {}}: Field,
): TimeSpan | null => {
  const start = timeOf(properties[name], time);
  // A blank end is open; a feature with no such attribute is an instant.
  const end =
    time.endField && time.endField in properties
      ? timeOf(properties[time.endField], time)
      : start;
  if (Number.isNaN(start)) {
    return Number.isNaN(end) ? null : [ALL_TIME[0], end];
  }
  return [start, Number.isNaN(end) ? ALL_TIME[1] : Math.max(start, end)];
};
