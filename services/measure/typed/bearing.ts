import {degreesOf} from '../../coordinates/angle';
import {amountOf} from './distance';

const PART = String.raw`(\d+ \d/\d|\d+(?:[.,]\d+)?)`;
const QUADRANT = new RegExp(
  String.raw`\b([NS])[ ,;-]*${PART}(?! ?')(?:[ °:,;-]+${PART}(?:[ ':,;-]+${PART})?)?[ °'",;-]*([EW])(?![A-Z])`,
  'g',
);
/** Minutes need something after them, or they are the distance in feet. */
const AZIMUTH = new RegExp(
  String.raw`^(?:(?:AZIMUTH|AZ|BEARING)[.:]? ?)?${PART}(?: ?°(?: ?${PART} ?'(?: ?${PART} ?")?(?=.*\d))?|[:-](\d\d)[:-]${PART}|(?=[,;]? ))(?: ?(?:TRUE|T)\b)?`,
);
const POINT = String.raw`(NORTH-?EAST|NORTH-?WEST|SOUTH-?EAST|SOUTH-?WEST|[NS]-?[EW]|[NSEW])(?![A-Z])`;
/** Not just anywhere, since deeds also say "along the north line". */
const COMPASS_POINT = new RegExp(
  String.raw`(?:^(?:(?:THEN|RUN|RUNNING|CONTINUE|CONTINUING|GO) )?|\bDUE |(?<=^[\d.,/ ]+[A-Z']+,? ))${POINT}`,
);
/** What makes it only the start of a bearing: "north by west", "north ten degrees east". */
const REFINED = /^[ ,-]*(?:BY|AND|OF|NORTH|SOUTH)|°|\bDEG|\b[EW][ ,]+\d/;
const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];

export interface Bearing {
  /** From north. NaN where its parts are out of range. */
  degrees: number;
  /** Where it stands in the text. */
  from: number;
  to: number;
}

const angleOf = (parts: (string | undefined)[], most: number): number => {
  const degrees = degreesOf(
    parts.flatMap(part => (part ? amountOf(part) : [])),
  );
  return degrees <= most ? degrees : NaN;
};

const bearingAt = (
  {0: whole, index = 0}: RegExpMatchArray,
  degrees: number,
): Bearing => ({
  degrees,
  from: index,
  to: index + whole.length,
});

/** Every quadrant bearing in tidied text, or else its one compass point or azimuth. */
export const bearingsIn = (text: string): Bearing[] => {
  const quadrants = Array.from(text.matchAll(QUADRANT), match => {
    const eastward =
      angleOf(match.slice(2, 5), 90) * (match[5] === 'E' ? 1 : -1);
    return bearingAt(match, match[1] === 'N' ? eastward : 180 - eastward);
  });
  if (quadrants.length > 0) {
    return quadrants;
  }
  const point = COMPASS_POINT.exec(text);
  if (point && !REFINED.test(text.slice(point.index + point[0].length))) {
    const letters = point[1].replace(/ORTH|OUTH|AST|EST|-/g, '');
    return [bearingAt(point, 45 * COMPASS_POINTS.indexOf(letters))];
  }
  const azimuth = AZIMUTH.exec(text);
  return azimuth ? [bearingAt(azimuth, angleOf(azimuth.slice(1), 360))] : [];
};
