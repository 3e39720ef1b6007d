import type {LonLat} from '../../models/geo';
import {messageOf} from '../../utils/errors';
import {parseDegrees, readAngle} from './parseDegrees';
import {parseUtm} from './parseUtm';

const LONGEST_LINE = 120;
const LAT_FIRST_HEADER = /^(LAT[A-Z]*|Y)\W+(LO?NG?[A-Z]*|X)$/;
const LON_FIRST_HEADER = /^(LO?NG?[A-Z]*|X)\W+(LAT[A-Z]*|Y)$/;

/** Evens out what keyboards, word processors and spreadsheets do to the signs. */
const tidy = (line: string): string =>
  line
    .toUpperCase()
    .replace(/[−–]/g, '-')
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[()[\]]/g, '')
    .replace(/^[\s,;]+|[\s,;]+$/g, '')
    .replace(/([,;]?) *\t\s*/g, (_, mark) => `${mark || ';'} `)
    .replace(/\s+/g, ' ');

/** A position per line: decimal degrees, degrees-minutes-seconds or UTM. */
export const parsePositions = (text: string): LonLat[] => {
  const positions: LonLat[] = [];
  let isLonFirst = false;
  text.split(/\r\n|\r|\n/).forEach((line, index) => {
    try {
      if (line.length > LONGEST_LINE) {
        throw new Error(
          'it is too long: put each position on a line of its own',
        );
      }
      const tidied = tidy(line);
      if (LAT_FIRST_HEADER.test(tidied) || LON_FIRST_HEADER.test(tidied)) {
        isLonFirst = LON_FIRST_HEADER.test(tidied);
      } else if (tidied) {
        positions.push(parseUtm(tidied) ?? parseDegrees(tidied, isLonFirst));
      }
    } catch (error) {
      const quoted = line.trim().slice(0, 40);
      throw new Error(`Line ${index + 1} ("${quoted}"): ${messageOf(error)}.`);
    }
  });
  if (positions.length === 0) {
    throw new Error('Type or paste at least one position.');
  }
  return positions;
};

/** One position, or null where the text is something else, such as a place name. */
export const positionIn = (text: string): LonLat | null => {
  try {
    return parsePositions(text)[0];
  } catch {
    return null;
  }
};

/** A sentence on what is wrong, where the text is plainly meant as a position. */
export const positionFault = (text: string): string | null => {
  try {
    parseDegrees(tidy(text.slice(0, LONGEST_LINE)), false);
    return null;
  } catch (error) {
    return error instanceof RangeError ? `T${error.message.slice(1)}.` : null;
  }
};

/** One cell's latitude or longitude, with its range unchecked; NaN for anything else. */
export const degreesIn = (cell: string, axis: 'lat' | 'lon'): number => {
  const angle =
    cell.length > LONGEST_LINE ? null : readAngle(tidy(cell).replace(',', '.'));
  return angle && (axis === 'lat' ? 'NS' : 'EW').includes(angle.letter ?? '')
    ? angle.degrees
    : NaN;
};
