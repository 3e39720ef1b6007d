import type {Field, TimeReading} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import type {TimeSpan} from '../../models/time';
import {ALL_TIME} from '../time/spans';
import {NO_PERIOD, numberToPeriod, parsePeriod} from './parseTime';

const periodOf = (value: unknown, {order, unit}: TimeReading): TimeSpan => {
  if (typeof value !== 'string' && typeof value !== 'number') {
    return NO_PERIOD;
  }
  // Zero is how many tables say "unknown".
  return unit && Number(value)
    ? numberToPeriod(Number(value), unit)
    : parsePeriod(
        String(value).trim(),
        order === 'ambiguous' ? undefined : order,
      );
};

/** Null for a feature with no time, or while the date order is unsettled. */
export const timeSpanOf = (
  properties: Attributes,
  {name, time = {}}: Field,
): TimeSpan | null => {
  const period = periodOf(properties[name], time);
  const [start, ownEnd] = period;
  // A blank end is open; a feature with no such attribute has its start's period.
  const [, end] =
    time.endField && time.endField in properties
      ? periodOf(properties[time.endField], time)
      : period;
  if (Number.isNaN(start)) {
    return Number.isNaN(end) ? null : [ALL_TIME[0], end];
  }
  if (Number.isNaN(end)) {
    return [start, ALL_TIME[1]];
  }
  return [start, end > start ? end : ownEnd];
};
