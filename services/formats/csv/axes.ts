import {wordsOf} from '../../attributes/words';
import {degreesIn} from '../../coordinates/parse';
import {decimalOf} from '../numbers';
import {plainDegrees} from './cellNumbers';
import {AXIS_WORDS, signersOf} from './hemispheres';
import {valuesAt} from './layout';
import type {Layout} from './layout';
import {shown} from './reasons';

/** Gives a row's signed degrees, or the reason why it has none. */
type AxisReader = (cells: string[]) => number | string;

const AXES = [
  {axis: 'lat', label: 'Latitude', limit: 90},
  {axis: 'lon', label: 'Longitude', limit: 180},
] as const;

const PART_NAMES = [/\b(m|mm|mins?|minutes?)\b/, /\b(s|ss|secs?|seconds?)\b/];

/** The quick reading comes first. A download writes '-33°52' for spreadsheets. */
const degreesOf = (cell: string, axis: 'lat' | 'lon'): number => {
  const plain = decimalOf(cell) || decimalOf(plainDegrees(cell));
  return Number.isNaN(plain) ? degreesIn(cell.replace(/^'/, ''), axis) : plain;
};

/** The degrees' column, and any of minutes and seconds that follow it. */
const partsOf = (layout: Layout, index: number, name: RegExp): number[] => {
  const [own, ...next] = layout.columns.slice(index, index + 3).map(wordsOf);
  const isPart = (at: number) =>
    PART_NAMES[at].test(next[at] ?? '') &&
    (name.test(next[at]) || (/deg/.test(own) && !next[at].includes(' ')));
  const isSplit =
    isPart(0) &&
    !/max/.test(next[1] ?? '') &&
    valuesAt(layout, index).every(cell => !/[.,]\d*[1-9]/.test(cell));
  const count = isSplit ? 2 + Number(isPart(1)) : 1;
  return Array.from({length: count}, (_, at) => index + at);
};

/** Takes the index of the latitude and of the longitude, and gives a reader for each. */
export const axisReaders = (
  layout: Layout,
  ...indices: number[]
): AxisReader[] => {
  const columns = indices.map((index, at) =>
    partsOf(layout, index, AXIS_WORDS[at].name),
  );
  const signers = signersOf(layout, columns);
  return AXES.map(({axis, label, limit}, at) => {
    const [index, ...smallerParts] = columns[at];
    return cells => {
      let cell = cells[index];
      if (!cell) {
        return `${label} is blank`;
      }
      for (const part of smallerParts) {
        cell = `${cell.replace(/[.,]0+$/, '')} ${cells[part] || 0}`;
      }
      const degrees = degreesOf(cell, axis);
      let signed = degrees && signers[at](degrees, cells);
      if (!(Math.abs(degrees) <= limit)) {
        signed = Number.isNaN(degrees)
          ? 'is not a number'
          : `is outside -${limit} to ${limit}`;
      }
      return typeof signed === 'number'
        ? signed
        : `${label} ${shown(cell)} ${signed}`;
    };
  });
};
