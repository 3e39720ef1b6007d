import {wordsOf} from '../../attributes/words';
import {degreesIn} from '../../coordinates/parse';
import {decimalOf} from '../numbers';
import {plainDegrees} from './cellNumbers';
import {valuesAt} from './layout';
import type {Layout} from './layout';
import {shown} from './reasons';

/** Gives a row's signed degrees, or the reason why it has none. */
export type AxisReader = (cells: string[]) => number | string;

const AXES = {
  lat: {
    label: 'Latitude',
    limit: 90,
    name: /\blat|latitud/,
    plus: /\b(n|north|nord|norte)\b/,
    minus: /\b(s|south|s[uü]d|su[rl])\b/,
    letters: 'N or S',
    lettersName: /\b(n ?s|s n|n or s|north ?south)\b/,
  },
  lon: {
    label: 'Longitude',
    limit: 180,
    name: /\blo?ng?\b|longitud/,
    // O is east in German, and west in French and Spanish.
    plus: /\b(e|east|ost|l?este?)\b/,
    minus: /\b(w|west|oeste|o[uv]est)\b/,
    letters: 'E or W',
    lettersName: /\b(e ?w|w e|e or w|east ?west)\b/,
  },
};

type AxisName = keyof typeof AXES;
type Axis = (typeof AXES)[AxisName];

const HEMISPHERE_WORD = /hemi|\b(hem|h|ref|dir|direction|ind|indicator|sign)\b/;
const PART_NAMES = [/\b(m|mm|mins?|minutes?)\b/, /\b(s|ss|secs?|seconds?)\b/];
/** As in "Longitude (west is negative)", where the numbers carry their signs. */
const SIGN_RULE = /neg|minus|signed|[(, ]-|=\s*-/i;

/** 1 or -1 where the words name one hemisphere, and otherwise 0. */
const signIn = (words: string, {plus, minus}: Axis): number =>
  Number(plus.test(words)) - Number(minus.test(words));

const signOfCell = (axis: Axis, cell = ''): number =>
  cell.length <= 5 ? signIn(cell.toLowerCase(), axis) : 0;

/** "Latitude (°S)", but not the `south_lat` of a box that has a `north_lat` too. */
const isCountedBackwards = (names: string[], header: string, axis: Axis) =>
  signIn(wordsOf(header.replace(/\w(['’]s|\(s\))|d\W*m\W*s/gi, '')), axis) <
    0 &&
  !SIGN_RULE.test(header) &&
  !names.some(words => axis.name.test(words) && signIn(words, axis) > 0);

/** The degrees' column, and any of minutes and seconds that follow it. */
const partsOf = (layout: Layout, index: number, axis: Axis): number[] => {
  const [own, ...next] = layout.columns.slice(index, index + 3).map(wordsOf);
  const isPart = (at: number) =>
    PART_NAMES[at].test(next[at] ?? '') &&
    (axis.name.test(next[at]) || (/deg/.test(own) && !next[at].includes(' ')));
  const isSplit =
    isPart(0) &&
    !/max/.test(next[1] ?? '') &&
    valuesAt(layout, index).every(cell => !/[.,]\d*[1-9]/.test(cell));
  const count = isSplit ? 2 + Number(isPart(1)) : 1;
  return Array.from({length: count}, (_, at) => index + at);
};

const holdsLetters = (layout: Layout, index: number, axis: Axis): boolean => {
  const values = valuesAt(layout, index);
  return (
    values.filter(cell => signOfCell(axis, cell)).length > values.length / 2
  );
};

/** The nearest column that is named for the axis's hemisphere and holds no numbers. */
const namedLetters = (layout: Layout, index: number, axis: Axis) =>
  layout.columns
    .map(wordsOf)
    .flatMap((words, at) => {
      const isNamed =
        axis.lettersName.test(words) ||
        (HEMISPHERE_WORD.test(words) && axis.name.test(words));
      const values = isNamed ? valuesAt(layout, at) : [];
      return (values.length > 0 &&
        values.every(cell => /^[a-z]$/i.test(cell))) ||
        ((isNamed || /hemi/.test(words)) && holdsLetters(layout, at, axis))
        ? at
        : [];
    })
    .sort((a, b) => Math.abs(a - index - 0.5) - Math.abs(b - index - 0.5))
    .at(0);

const axisReader = (
  layout: Layout,
  name: AxisName,
  [index, ...parts]: number[],
  letters: number | undefined,
): AxisReader => {
  const axis = AXES[name];
  const {label, limit} = axis;
  const {columns} = layout;
  const isBackwards = isCountedBackwards(
    columns.map(wordsOf),
    columns[index],
    axis,
  );
  return cells => {
    let cell = cells[index];
    if (!cell) {
      return `${label} is blank`;
    }
    for (const part of parts) {
      cell = `${cell.replace(/[.,]0+$/, '')} ${cells[part] || 0}`;
    }
    const degrees =
      decimalOf(cell) ||
      decimalOf(plainDegrees(cell)) ||
      degreesIn(cell.replace(/^'/, ''), name);
    if (!(Math.abs(degrees) <= limit)) {
      return `${label} ${shown(cell)} is ${Number.isNaN(degrees) ? 'not a number' : `outside -${limit} to ${limit}`}`;
    }
    if (letters === undefined || degrees === 0) {
      return isBackwards && !/[ne]$|^[ne]/i.test(cell)
        ? 0 - Math.abs(degrees)
        : degrees;
    }
    const letter = cells[letters] ?? '';
    const sign = signOfCell(axis, letter);
    if (degrees < 0) {
      return sign > 0
        ? `${label} ${shown(cell)} is negative, but marked ${shown(letter)}`
        : degrees;
    }
    return (
      sign * degrees ||
      `${columns[letters]} is ${letter ? shown(letter) : 'blank'}, not ${axis.letters}`
    );
  };
};

/** Reads two columns as degrees, wherever the table puts the hemispheres. */
export const axisReaders = (
  layout: Layout,
  latIndex: number,
  lonIndex: number,
): AxisReader[] => {
  const axes = (['lat', 'lon'] as const).map((name, at) => ({
    name,
    axis: AXES[name],
    parts: partsOf(layout, [latIndex, lonIndex][at], AXES[name]),
  }));
  // Letters under any other name count only if they stand alike beside both.
  const beside = [
    axes.map(({parts}) => parts[0] + parts.length),
    axes.map(({parts}) => parts[0] - 1),
  ].find(indices =>
    indices.every((index, at) => holdsLetters(layout, index, axes[at].axis)),
  );
  return axes.map(({name, axis, parts}, at) =>
    axisReader(
      layout,
      name,
      parts,
      beside?.[at] ?? namedLetters(layout, parts[0], axis),
    ),
  );
};
