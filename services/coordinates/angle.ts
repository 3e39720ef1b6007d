const NUMBER = String.raw`(\d+(?:\.\d+)?|\.\d+)`;
const ANGLE = new RegExp(
  `^([NSEW])? ?([+-])?${NUMBER}(?:(?: ?[°:] ?|[ -])${NUMBER}(?:(?: ?[':] ?|[ -])${NUMBER} ?"?| ?')?| ?°)? ?([NSEW])?$`,
);

export interface Angle {
  degrees: number;
  letter?: string;
  /** How it was written, which the two halves of a position have in common. */
  letterPlace: 'before' | 'after' | 'none';
  partCount: number;
  hasSigns: boolean;
}

/** From degrees, minutes and seconds, as many as were given. NaN if they cannot be those. */
export const degreesOf = (parts: number[]): number =>
  parts.slice(0, -1).every(Number.isInteger) &&
  parts.slice(1).every(part => part < 60)
    ? parts.reduce((sum, part, at) => sum + part / 60 ** at, 0)
    : NaN;

/** One latitude or longitude, in tidied text. */
export const readAngle = (text: string): Angle | null => {
  const match = ANGLE.exec(text.trim());
  if (!match) {
    return null;
  }
  const [, before, sign, whole, minutes, seconds, after] = match;
  const parts = [whole, minutes, seconds].filter(Boolean);
  const letter: string | undefined = before ?? after;
  const size = degreesOf(parts.map(Number));
  const isMalformed =
    (before && after) ||
    (sign === '-' && /[NE]/.test(letter ?? '')) ||
    (!letter && /\d-/.test(text)) ||
    parts.slice(0, -1).some(part => part.includes('.')) ||
    Number.isNaN(size);
  if (isMalformed) {
    return null;
  }
  return {
    degrees: sign === '-' || /[SW]/.test(letter ?? '') ? 0 - size : size,
    letter,
    letterPlace: before ? 'before' : after ? 'after' : 'none',
    partCount: parts.length,
    hasSigns: /[°:]/.test(text),
  };
};
