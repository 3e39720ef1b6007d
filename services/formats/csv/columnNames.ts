import type {RegionType} from '../../../models/csvMapping';
import {wordsOf} from '../../attributes/words';

/** Pairs of latitude and longitude names, the surest first. */
const COORDINATE_NAMES: [RegExp, RegExp][] = [
  [/^(lat|latitude)$/, /^(lon|lng|long|longitude)$/],
  [
    /latitud|lattitude|\b(lat|breite|breitengrad)\b/,
    /longitud|longtitude|\b(lon|lng|long|länge|längengrad)\b/,
  ],
  [/^y$/, /^x$/],
  [/^(point y|y ?coord\w*|coord\w* y)$/, /^(point x|x ?coord\w*|coord\w* x)$/],
];

export const REGION_NAMES: Record<RegionType, RegExp> = {
  zip: /zip|zcta|postal/,
  state: /state|postal|usps|fips|\bst\b/,
  country: /countr|\b(nation|iso)/,
};

export const coordinateColumns = (
  columns: string[],
): {latCol: string; lonCol: string} | null => {
  for (const names of COORDINATE_NAMES) {
    const [latCol, lonCol] = names.map(name =>
      columns.find(column => name.test(wordsOf(column))),
    );
    if (latCol && lonCol && latCol !== lonCol) {
      return {latCol, lonCol};
    }
  }
  return null;
};

/** Names blank columns by position, and numbers the repeated ones. */
export const distinctNames = (header: string[]): string[] => {
  // An object cannot hold an attribute of this name.
  const uses = new Map([['__proto__', 1]]);
  return header.map((cell, index) => {
    let name = cell.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    for (let count; (count = uses.get(name)); name += ` (${count + 1})`) {
      uses.set(name, count + 1);
    }
    uses.set(name, 1);
    return name;
  });
};
