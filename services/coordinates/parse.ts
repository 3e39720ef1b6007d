import type {LonLat} from '../../models/geo';
import {messageOf} from '../../utils/errors';
import {readAngle} from './angle';
import {parseDegrees} from './parseDegrees';
import {isLink, pairInLink} from './parseLink';
import {parseUtm} from './parseUtm';
import {tidy, withSigns} from './tidy';

const LONGEST_POSITION = 160;
const LONGEST_LINK = 2000;
const WKT_POINT =
  /^\s*POINT(?: ?Z)? ?\( ?(-?[\d.]+) (-?[\d.]+)(?: -?[\d.]+)? ?\)\s*$/i;

/**
 * Degrees, UTM or a link. Null where the text is something else, such as a
 * place name; throws a clause where it is a position but a wrong one.
 */
export const parsePosition = (
  text: string,
  isLonFirst = false,
): LonLat | null => {
  if (text.length <= LONGEST_LINK && isLink(text)) {
    return parseDegrees(pairInLink(text), false);
  }
  if (text.length > LONGEST_POSITION) {
    return null;
  }
  const point = WKT_POINT.exec(text);
  if (point) {
    return parseDegrees(`${point[1]} ${point[2]}`, true);
  }
  const tidied = tidy(text);
  return parseUtm(tidied) ?? parseDegrees(withSigns(tidied), isLonFirst);
};

/** One position, or null where the text is anything else. */
export const positionIn = (text: string): LonLat | null => {
  try {
    return parsePosition(text);
  } catch {
    return null;
  }
};

/** A sentence on what is wrong, where the text is plainly meant as a position. */
export const positionFault = (text: string): string | null => {
  try {
    parsePosition(text);
    return null;
  } catch (error) {
    return `${messageOf(error).replace(/^./, first => first.toUpperCase())}.`;
  }
};

/** One cell's latitude or longitude, with its range unchecked; NaN for anything else. */
export const degreesIn = (cell: string, axis: 'lat' | 'lon'): number => {
  const angle =
    cell.length > LONGEST_POSITION
      ? null
      : readAngle(withSigns(tidy(cell)).replace(',', '.'));
  return angle && (axis === 'lat' ? 'NS' : 'EW').includes(angle.letter ?? '')
    ? angle.degrees
    : NaN;
};
