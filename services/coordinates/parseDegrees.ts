import type {LonLat} from '../../models/geo';

const NOT_A_POSITION =
  'expected a latitude and a longitude, such as 48.1372, 11.5756';
const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])?${NUMBER}(?:(?: ?[°D:] ?| )${NUMBER}(?:(?: ?[':] ?| )${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);
const DECIMAL_COMMA = /(\d),(\d+)(?!,?\d)/g;
const WITH_HEIGHT = /^([+-]?\d+\.\d+[ ,;]+[+-]?\d+\.\d+)[ ,;]+[+-]?[\d.]+ ?M?$/;

interface Angle {
  degrees: number;
  letter?: string;
  /** Both halves of a position are written in the same style. */
  style: string;
}

export const readAngle = (text: string): Angle | null => {
  const match = ANGLE.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, before, sign, whole, minutes, seconds, after] = match;
  const parts = [whole, minutes, seconds].filter(Boolean);
  const letter: string | undefined = before ?? after;
  const isMalformed =
    (before && after) ||
    (sign === '-' && /[NE]/.test(letter ?? '')) ||
    parts.slice(0, -1).some(part => part.includes('.')) ||
    parts.slice(1).some(part => Number(part) >= 60);
  if (isMalformed) {
    return null;
  }
  const size = parts.reduce(
    (sum, part, at) => sum + Number(part) / 60 ** at,
    0,
  );
  return {
    degrees: sign === '-' || /[SW]/.test(letter ?? '') ? 0 - size : size,
    letter,
    style: letter ? String(Boolean(before)) : String(parts.length),
  };
};

/** Every way to read the text as two angles. */
const readingsOf = (text: string): Angle[][] => {
  const halves = text.split(/[,;/]/);
  if (halves.length > 1) {
    const [first, second] = halves.map(readAngle);
    return halves.length === 2 && first && second ? [[first, second]] : [];
  }
  const words = text
    .replace(/[NSEW]/g, ' $& ')
    .trim()
    .split(/ +/);
  return words.flatMap((_, cut) => {
    const first = readAngle(words.slice(0, cut).join(' '));
    const second = readAngle(words.slice(cut).join(' '));
    return first && second?.style === first.style ? [[first, second]] : [];
  });
};

/** Takes upper-case text. Compass letters settle the order where there are any. */
export const parseDegrees = (text: string, isLonFirst: boolean): LonLat => {
  const [reading] = [text, text.replace(DECIMAL_COMMA, '$1.$2')].flatMap(
    spelling => readingsOf(spelling.replace(WITH_HEIGHT, '$1')),
  );
  if (!reading) {
    throw new Error(NOT_A_POSITION);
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
    throw new RangeError('the latitude is out of range: it lies beyond 90°');
  }
  if (Math.abs(lon) > 180) {
    throw new RangeError('the longitude is out of range: it lies beyond 180°');
  }
  return [lon, lat];
};
