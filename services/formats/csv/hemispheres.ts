import {wordsOf} from '../../attributes/words';
import {valuesAt} from './layout';
import type {Layout} from './layout';
import {shown} from './reasons';

/** Signs a row's degrees, or says after the cell's name what is wrong. */
type Signer = (degrees: number, cells: string[]) => number | string;

/** How names and cells speak of latitude, and of longitude. */
export const AXIS_WORDS = [
  {
    name: /\blat|latitud/,
    plus: /\b(n|north|nord|norte)\b/,
    minus: /\b(s|south|s[uü]d|su[rl])\b/,
    either: /\b(n ?s|s n|n or s|north ?south)\b/,
    letters: 'N or S',
  },
  {
    name: /\blo?ng?\b|longitud/,
    // O is east in German, and west in French and Spanish.
    plus: /\b(e|east|ost|l?este?)\b/,
    minus: /\b(w|west|oeste|o[uv]est)\b/,
    either: /\b(e ?w|w e|e or w|east ?west)\b/,
    letters: 'E or W',
  },
];

type AxisWords = (typeof AXIS_WORDS)[number];

const HEMISPHERE_WORD = /hemi|\b(hem|h|ref|dir|direction|ind|indicator|sign)\b/;
/** As in "Longitude (west is negative)", where the numbers carry their signs. */
const SIGN_RULE = /neg|minus|signed|[(=]\s*-|[ ,]-[sw]\b/i;
/** An S that does not mean south. */
const OTHER_S = /\w(['’]s|\(s\))|d\W*m\W*s/gi;

/** 1 or -1 where the words name one hemisphere, and otherwise 0. */
const signIn = (words: string, {plus, minus}: AxisWords): number =>
  Number(plus.test(words)) - Number(minus.test(words));

const signOfCell = (axis: AxisWords, cell = ''): number =>
  cell.length <= 5
    ? signIn(cell.toLowerCase().replace(/^([ns])([ew])$/, '$1 $2'), axis)
    : 0;

const holdsLetters = (layout: Layout, index: number, axis: AxisWords) => {
  const values = valuesAt(layout, index);
  return (
    values.filter(cell => signOfCell(axis, cell)).length > values.length / 2
  );
};

/** The nearest column that is named for the axis's hemisphere, and holds letters. */
const namedLetters = (layout: Layout, index: number, axis: AxisWords) =>
  [...layout.columns.keys()]
    .filter(at => {
      const words = wordsOf(layout.columns[at]);
      const isNamed =
        axis.either.test(words) ||
        (HEMISPHERE_WORD.test(words) && axis.name.test(words));
      return isNamed
        ? /^[a-z]$/i.test(valuesAt(layout, at)[0] ?? '') ||
            holdsLetters(layout, at, axis)
        : /hemi/.test(words) && holdsLetters(layout, at, axis);
    })
    .sort((a, b) => Math.abs(a - index - 0.5) - Math.abs(b - index - 0.5))
    .at(0);

const byLetters =
  (index: number, axis: AxisWords): Signer =>
  (degrees, {[index]: letter = ''}) => {
    const sign = signOfCell(axis, letter);
    if (degrees < 0) {
      return sign > 0 ? `is negative, but marked ${shown(letter)}` : degrees;
    }
    return sign * degrees || `is marked ${shown(letter)}, not ${axis.letters}`;
  };

/** Follows a header such as "Latitude (°S)", or a row of units under it. */
const byHeader = (layout: Layout, index: number, axis: AxisWords): Signer => {
  const values = valuesAt(layout, index);
  const unit = /^(°|deg)\D*$/i.test(values[0] ?? '') ? values[0] : '';
  const header = `${layout.columns[index]} ${unit}`.replace(OTHER_S, '');
  // With a `north_lat` beside it, `south_lat` is the edge of a box.
  const hasOpposite = layout.columns
    .map(wordsOf)
    .some(words => axis.name.test(words) && signIn(words, axis) > 0);
  if (
    signIn(wordsOf(header), axis) >= 0 ||
    SIGN_RULE.test(header) ||
    hasOpposite
  ) {
    return degrees => degrees;
  }
  const hasUnsigned = values.some(
    cell => /^[\d.,]+$/.test(cell) && /[1-9]/.test(cell),
  );
  return (degrees, cells) => {
    if (/^[nsew]|[nsew]$/i.test(cells[index])) {
      return degrees;
    }
    if (degrees > 0 || /posit|\+/i.test(header)) {
      return -degrees;
    }
    // A minus repeats the header or reverses it, and only the other rows can tell.
    return hasUnsigned
      ? `has a minus that other rows lack, so it may be ${axis.letters}`
      : degrees;
  };
};

/** Takes the columns of the latitude, and those of the longitude. */
export const signersOf = (layout: Layout, axes: number[][]): Signer[] => {
  // Letters under any other name count only if they stand alike beside both.
  const beside = [
    axes.map(parts => parts[0] + parts.length),
    axes.map(parts => parts[0] - 1),
  ].find(indices =>
    indices.every((index, at) => holdsLetters(layout, index, AXIS_WORDS[at])),
  );
  return AXIS_WORDS.map((axis, at) => {
    const [index] = axes[at];
    const letters = beside?.[at] ?? namedLetters(layout, index, axis);
    return letters === undefined
      ? byHeader(layout, index, axis)
      : byLetters(letters, axis);
  });
};
