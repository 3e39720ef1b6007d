import type {LonLat} from '../../models/geo';
import {readAngle, type Angle} from './angle';

const LAT = 'LAT(?:ITUDE)?';
const LON = '(?:LONGITUDE|LONG?|LNG)';
const AFTER_LABEL = String.raw`\.?"? ?[:=]? ?`;
const LABEL = `"?(?:${LAT}|(${LON}))${AFTER_LABEL}`;
const LABELS_FIRST = new RegExp(`^${LABEL}[,;/]? ?${LABEL}(.+)$`);
const LABELS_BESIDE = new RegExp(`^${LABEL}(.+?)[ ,;/]*${LABEL}(.+)$`);
const LABELLED_HEIGHT = /[ ,;]+"?(?:ALT|ELE|HEIGHT|ACC)[A-Z]*\b(?!.*LAT).*$/;
const WITH_HEIGHT =
  /^([+-]?\d+\.\d+°?[ ,;]+[+-]?\d+\.\d+°?|\d.*[NS][ ,;]*\d.*[EW])[ ,;]+[+-]?[\d.]+ ?(?:M|FT)?$/;
/** "48,1 11,5" is one position with decimal commas, or two without. */
const WHOLE_PAIR = String.raw`-?\d+,(?:0|[1-9]\d?|1[0-7]\d|180)`;
const WHOLE_PAIRS = new RegExp(
  `^${WHOLE_PAIR}(?:,? ${WHOLE_PAIR}|(?:[ ,;]+${WHOLE_PAIR}){2,})$`,
);

/** Halves that differ are something else, such as a row's number or a deed's leg. */
const areAlike = (a: Angle, b: Angle, isParted: boolean): boolean =>
  (isParted || a.letterPlace === b.letterPlace) &&
  a.hasSigns === b.hasSigns &&
  (a.partCount === b.partCount ||
    (a.hasSigns && (isParted || a.letterPlace !== 'none')));

/** Every way to read the text as two angles. */
const readingsOf = (text: string): Angle[][] => {
  const halves = text.split(/[,;/]/);
  if (halves.length > 1) {
    const [first, second] = halves.map(readAngle);
    return halves.length === 2 &&
      first &&
      second &&
      areAlike(first, second, true)
      ? [[first, second]]
      : [];
  }
  const words = text
    .replace(/[NSEW]/g, ' $& ')
    .trim()
    .split(/ +/);
  return words.flatMap((_, cut) => {
    const first = readAngle(words.slice(0, cut).join(' '));
    const second = first && readAngle(words.slice(cut).join(' '));
    return first && second && areAlike(first, second, false)
      ? [[first, second]]
      : [];
  });
};

const withDecimalPoints = (text: string): string => {
  if (WHOLE_PAIRS.test(text)) {
    throw new Error(
      'this could be one position or several: use decimal points, and a line for each',
    );
  }
  return /\.|\d,\d+,\d/.test(text) ? text : text.replace(/(\d),(?=\d)/g, '$1.');
};

/** The two values alone, and whether their labels put the longitude first. */
const withoutLabels = (text: string): [pair: string, isLonFirst?: boolean] => {
  const ahead = LABELS_FIRST.exec(text);
  if (ahead && !ahead[1] !== !ahead[2]) {
    return [ahead[3], Boolean(ahead[1])];
  }
  const beside = LABELS_BESIDE.exec(text);
  return beside && !beside[1] !== !beside[3]
    ? [`${beside[2]}; ${beside[4]}`, Boolean(beside[1])]
    : [text];
};

/**
 * Takes tidied text, and gives null where that is no pair of angles. Compass
 * letters or labels settle the order where there are any.
 */
export const parseDegrees = (
  text: string,
  isLonFirstByDefault: boolean,
): LonLat | null => {
  const [pair, isLonFirst = isLonFirstByDefault] = withoutLabels(
    text.replace(LABELLED_HEIGHT, ''),
  );
  const read = (spelling: string): Angle[] | undefined =>
    readingsOf(spelling.replace(WITH_HEIGHT, '$1'))[0];
  const reading = read(pair) ?? read(withDecimalPoints(pair));
  if (!reading) {
    return null;
  }
  const [firstIsLon, secondIsLon] = reading.map(({letter}) =>
    letter ? 'EW'.includes(letter) : undefined,
  );
  if (firstIsLon !== undefined && firstIsLon === secondIsLon) {
    throw new Error('one value needs N or S, and the other E or W');
  }
  const swapped =
    firstIsLon ?? (secondIsLon === undefined ? isLonFirst : !secondIsLon);
  const [lat, lon] = (swapped ? reading.reverse() : reading).map(
    angle => angle.degrees,
  );
  if (Math.abs(lat) > 90) {
    throw new Error('the latitude is out of range: it lies beyond 90°');
  }
  if (Math.abs(lon) > 180) {
    throw new Error('the longitude is out of range: it lies beyond 180°');
  }
  return [lon, lat];
};
