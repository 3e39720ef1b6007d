import type {LonLat} from '../../../models/geo';
import {parsePosition, positionIn} from '../../coordinates/parse';
import {tidy, withSigns} from '../../coordinates/tidy';
import {metresBetween} from '../../geometry/localPlane';
import {readLeg, type Leg} from './leg';

/** What earlier lines tell about this one. */
interface Context {
  last?: LonLat;
  unitM?: number;
  isLonFirst?: boolean;
  /** The numbers that this line may carry in a numbered list. */
  numbers: number[];
}

export const NOTHING_READ =
  "expected a latitude and a longitude, such as 48.1372, 11.5756, or a bearing and a distance, such as N 45°30' E 660 ft";
const NEARBY_M = 100_000;

/** A bullet, "3.", "(3)", "P3" or "Corner B". */
const MARKER =
  /^\s*(?:[•*·]\s*|\(?\d+\)\s*|\d+[.:]\s+|(?:#|(?:POINT|PT|CORNER|VERTEX|WPT?|LEG|LINE|STA)\.? ?#?|[A-CLPV])\d+[\s,;:.)]+|(?:(?:POINT|CORNER) [A-Z]|[A-DF-M])[\s,;:.)]+)/i;
const BARE_NUMBER = /^\s*(\d+)(?:[\s;]+|,\s*(?=.*\.))/;
const NAME_BEFORE = /^\s*"?[A-Z\u00C0-\u1FFF]{2}[^,;:\t]*[,;:\t]/i;
const NAME_AFTER = /[,;\t]\s*"?[A-Z\u00C0-\u1FFF]{3}[^,;\t]*$/i;
/** A name with one of these may say how to read the figures, so it cannot be skipped. */
const MEANINGFUL =
  /LAT|LNG|LON|BEARING|AZIMUTH|\d[.°]\d|\b[NS] ?\d|EPSG|NAD ?27|ED ?50|\bX\b|^\W*(?:SOUTH|WEST|S[UÜ][DRL]|O?U?ESTE?)\W*$/i;
const FINE_PAIR = /^[^.,]*[.,]\d{4}.*[.,]\d{4}/;
const SPACE_THEN_COMMA = /^\s*\d+\s+-?\d+\.\d+\s*,\s*-?\d+\.\d+\s*$/;
const NO_BARE_DEGREES = /\..*\.|[°º]|^\D|\d{6}/;
const SHAPED_LIKE_LEG = /^(?:[NS].*[EW]|[\d.]+[ ,;])[^°NSEW]*$/;

const withoutName = (text: string, name: RegExp): string =>
  text.replace(name, found => (MEANINGFUL.test(found) ? found : ''));

/** After a leg, "N 45 E 150" could be either. Only a position would lie close by. */
const settle = (
  text: string,
  position: LonLat,
  {last, unitM}: Context,
): LonLat | Leg => {
  if (!unitM || !SHAPED_LIKE_LEG.test(withSigns(tidy(text)))) {
    return position;
  }
  const isNearby = last && metresBetween(last, position) < NEARBY_M;
  const hasLetters = /[NS]/i.test(text);
  if (
    isNearby
      ? hasLetters && !FINE_PAIR.test(text)
      : !hasLetters || FINE_PAIR.test(text)
  ) {
    throw new Error(
      'this could be a position or a leg: give the leg its unit, or both angles a ° sign',
    );
  }
  return (!isNearby && readLeg(text, unitM)) || position;
};

/** A line's position or leg, whatever number or name it carries. */
export const readEntry = (line: string, context: Context): LonLat | Leg => {
  const {isLonFirst, unitM, numbers} = context;
  const text = line.replace(MARKER, '');
  const [numbering = '', number] = BARE_NUMBER.exec(text) ?? [];
  const rest = text.slice(numbering.length);
  // Only a number in its turn, or before two fine values, is surely not degrees.
  const isNumbered =
    number &&
    (FINE_PAIR.test(rest) ||
      SPACE_THEN_COMMA.test(text) ||
      (numbers.includes(Number(number)) && NO_BARE_DEGREES.test(rest)));
  const bare = isNumbered ? rest : text;
  const asPosition = (spelling: string) => {
    const position = parsePosition(spelling, isLonFirst);
    return position && settle(spelling, position, context);
  };
  const asLeg = () =>
    (isNumbered && readLeg(rest, unitM)) || readLeg(text, unitM);
  // Out of range for a position, "S 44 E 330" is still a leg; "95, 10" is not.
  const isLegFirst =
    ((unitM && !FINE_PAIR.test(bare)) || /^\s*[NS]/i.test(bare)) &&
    !positionIn(bare);
  const read =
    (isLegFirst && asLeg()) ||
    asPosition(bare) ||
    asPosition(text) ||
    asPosition(withoutName(withoutName(bare, NAME_BEFORE), NAME_AFTER)) ||
    asLeg();
  if (!read) {
    throw new Error(NOTHING_READ);
  }
  return read;
};
