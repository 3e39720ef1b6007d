import {tidy, withSigns} from '../../coordinates/tidy';
import {bearingsIn} from './bearing';
import {AMOUNT, distancesIn, metresOf} from './distance';

export interface Leg {
  /** Degrees from north. */
  bearing: number;
  lengthM: number;
  /** The size of its unit, which later legs keep. */
  unitM: number;
}

const FRACTIONS: Record<string, string> = {
  '½': '1/2',
  '¼': '1/4',
  '¾': '3/4',
  '⅓': '1/3',
  '⅔': '2/3',
  '⅛': '1/8',
  '⅜': '3/8',
  '⅝': '5/8',
  '⅞': '7/8',
};
/** Stands where the bearing was, once that is read. */
const BEARING = '→';
const BARE_DISTANCE = new RegExp(
  `^${BEARING}(?:-|[ ,;:]*)${AMOUNT}(?:[,;]? TO .*)?$`,
);
/** "660 feet to a 60 foot road", unless the leg goes on past that. */
const LANDMARK =
  /(→[ ,]*(?:(?:FOR )?A DISTANCE OF )?\d[^A-Z]*[A-Z]*\.?),? TO (?!.*\b(?:IN ALL|TOTAL|CONTINU|PASS|FURTHER|AND \d)).*/;
/** A number or a sign that touches the bearing or the distance, and is part of neither. */
const LOOSE_END =
  /[→↔][ ,;:]*[\d°'"+/]|[\d/.+-]↔|\d ↔|^[^A-Z→↔]*\d|→[ ,;]*(?:[NSEW]|GRADS?|GON|MAG[A-Z]*)\b|→.*\d.* TO .*↔|↔ [NSEW]\b/;

/** Leaves out asides, such as "(201.17 m)", but not the figure of "sixty (60) feet". */
const callOf = (text: string): string =>
  withSigns(
    tidy(
      text
        .replace(/\((?![\d.,/ ½¼¾]+\))[^()]*\)/g, ' ')
        .replace(/ ?([½¼¾⅓⅔⅛⅜⅝⅞])/g, (_, sign) => ` ${FRACTIONS[sign]}`),
    ),
  );

const distanceIn = (
  rest: string,
  unitM?: number,
): Omit<Leg, 'bearing'> | null => {
  const bare = BARE_DISTANCE.exec(rest);
  if (bare) {
    if (!unitM) {
      throw new Error('the first leg needs its unit, such as ft or m');
    }
    return {lengthM: metresOf(bare[1], unitM), unitM};
  }
  const [found, another] = distancesIn(rest.replace(LANDMARK, '$1'));
  if (another) {
    throw new Error(
      'it has more than one distance: keep only the length of the leg',
    );
  }
  return found &&
    !LOOSE_END.test(
      `${rest.slice(0, found.from)}↔${rest.slice(found.to)}`.replace(
        '→-↔',
        '→↔',
      ),
    )
    ? {lengthM: found.metres, unitM: found.unitM}
    : null;
};

/** A bearing and a distance, among a deed's other words. Null where there is no such pair. */
export const readLeg = (text: string, unitM?: number): Leg | null => {
  const call = callOf(text);
  if (
    /\b(?:RADIUS|ARC|(?:ALONG|WITH|ON|AROUND) (?:A|THE|SAID) (?:\S+ )?CURVE)\b/.test(
      call,
    )
  ) {
    throw new Error(
      "a curve cannot be laid out: give its chord's bearing and length",
    );
  }
  const [bearing, another] = bearingsIn(call);
  // "48° 30'" is an angle, not 30 feet.
  if (!bearing || /^(?:[NSEW] ?)?\d+ ?° ?[0-5]?\d(?:\.\d+)? ?'$/.test(call)) {
    return null;
  }
  if (another) {
    throw new Error(
      'it has more than one bearing: put each leg on a line of its own',
    );
  }
  const distance = distanceIn(
    call.slice(0, bearing.from) + BEARING + call.slice(bearing.to),
    unitM,
  );
  if (!distance) {
    return null;
  }
  if (Number.isNaN(bearing.degrees)) {
    throw new Error(
      'a bearing runs to 90° between two letters or to 360° alone, with minutes and seconds under 60',
    );
  }
  if (!(distance.lengthM > 0 && distance.lengthM <= 2e7)) {
    throw new Error('a distance must be more than 0, and at most 20,000 km');
  }
  return {bearing: bearing.degrees, ...distance};
};
