import type {Attributes} from '../../models/layerDraft';
import {parseTime} from '../attributes/parseTime';
import type {Omissions} from './omissions';

const MOST_SERIES = 32;

interface VertexValues {
  /** The series named `times` also gives the track's start and end. */
  set(name: string, vertex: number, value: string | number): void;
  toAttributes(
    vertexCount: number,
    startName: string,
    endName: string,
  ): Attributes;
}

/** Collects what a track records at each point: times, heart rate and so on. */
export const createVertexValues = (omit: Omissions['add']): VertexValues => {
  const series = new Map<string, unknown[]>();
  let start = Infinity;
  let end = -Infinity;

  const padded = (values: unknown[], length: number) => {
    while (values.length < length) {
      values.push(null);
    }
    return values;
  };

  return {
    set: (name, vertex, value) => {
      if (!series.has(name) && series.size === MOST_SERIES) {
        omit(
          `A track keeps ${MOST_SERIES} kinds of value for its points, and these were skipped`,
          name,
        );
        return;
      }
      const values = padded(series.get(name) ?? [], vertex);
      values[vertex] = value;
      series.set(name, values);
      const time = name === 'times' ? parseTime(String(value)) : NaN;
      if (!Number.isNaN(time)) {
        start = Math.min(start, time);
        end = Math.max(end, time);
      }
    },
    toAttributes: (vertexCount, startName, endName) => {
      series.forEach(values => padded(values, vertexCount));
      return {
        ...(start <= end && {
          [startName]: new Date(start).toISOString(),
          [endName]: new Date(end).toISOString(),
        }),
        ...(series.size > 0 && {
          coordinateProperties: Object.fromEntries(series),
        }),
      };
    },
  };
};
