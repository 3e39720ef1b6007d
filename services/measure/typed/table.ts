import Papa from 'papaparse';
import {unitNamed} from './distance';

/** What a header says about the lines below it. */
export interface Table {
  delimiter: string;
  names: string[];
  /** The columns that together make a position or a leg, in the order to read them. */
  wanted: number[];
  isLonFirst: boolean;
  hasLegs: boolean;
  /** Of the distances, where their column names one. */
  unitM?: number;
}

export interface Row {
  text: string;
  isLonFirst?: boolean;
  isLeg?: boolean;
  /** Only in a measurement's own CSV. */
  measurement?: {name: string; ring: string; hasSide: boolean};
}

const DISTANCE = /\b(DIST|DISTANCE|LENGTH)\b/;
const LAYOUTS = [
  [/\b(LAT|LATITUDE)\b/, /\b(LONG?|LNG|LONGITUDE)\b/],
  [/\bZONE\b/, /\b(EASTING|EAST|E|X)\b/, /\b(NORTHING|NORTH|N|Y)\b/],
  [/\bY\b/, /\bX\b/],
  [/\b(BEARING|AZIMUTH|DIRECTION)\b/, DISTANCE],
];

const cellsOf = (line: string, delimiter: string): string[] => {
  if (delimiter === ' ') {
    return line.trim().split(/\s+(?![\s(])/);
  }
  // A quote within a cell is a seconds sign, and needs no parser.
  return line.startsWith('"') || line.includes(`${delimiter}"`)
    ? Papa.parse<string[]>(line, {delimiter, newline: '\n'}).data[0]
    : line.split(delimiter);
};

/** Null where the line is no header. */
export const readHeader = (line: string): Table | null => {
  if (/\d/.test(line.replace(/WGS ?84|EPSG:?4326|_m2/gi, ''))) {
    return null;
  }
  const delimiter =
    ['\t', ';', '|', ','].find(mark => line.includes(mark)) ?? ' ';
  const names = cellsOf(
    delimiter === ' ' ? line.replace('/', ' ') : line,
    delimiter,
  ).map(cell =>
    cell
      .replace(/([a-z])(?=[A-Z])/g, '$1 ')
      .toUpperCase()
      .replace(/[^A-Z]+/g, ' ')
      .trim(),
  );
  const wanted = LAYOUTS.map(layout =>
    layout.map(pattern => names.findIndex(name => pattern.test(name))),
  ).find(columns => !columns.includes(-1) && columns[0] !== columns[1]);
  if (!wanted) {
    return null;
  }
  const second = names[wanted[1]];
  return {
    delimiter,
    names,
    wanted,
    isLonFirst: wanted[1] < wanted[0],
    hasLegs: DISTANCE.test(second),
    unitM: DISTANCE.test(second)
      ? unitNamed(
          second
            .replace(DISTANCE, '')
            .replace(/\bIN\b/, '')
            .trim(),
        )
      : undefined,
  };
};

/** The part of a line that holds its position or its leg. */
export const readRow = (
  line: string,
  {delimiter, names, wanted, isLonFirst, hasLegs}: Table,
): Row => {
  const cells = cellsOf(line, delimiter);
  const fits =
    delimiter === ' '
      ? cells.length === names.length
      : cells.length > Math.max(...wanted) &&
        !cells.slice(names.length).join('').trim();
  if (!fits) {
    if (names.length > wanted.length && delimiter !== ' ' && cells.length > 1) {
      throw new Error(
        `it has ${cells.length} values, and the header has ${names.length}`,
      );
    }
    return {text: line, isLonFirst};
  }
  const cell = (name: string) => cells[names.indexOf(name)]?.trim() ?? '';
  return {
    text: wanted.map(column => cells[column].trim()).join('; '),
    isLeg: hasLegs,
    measurement: names.includes('TO VERTEX')
      ? {
          name: cell('NAME'),
          ring: cell('RING'),
          hasSide: cell('TO VERTEX') !== '',
        }
      : undefined,
  };
};
