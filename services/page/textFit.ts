import deburr from 'lodash.deburr';
import type {Size} from '../../models/geo';
import type {TextStyle} from '../../models/page';
import {sumOf} from '../../utils/numbers';

/** Rubik Bold, in hundredths of an em and rounded up. A phone cannot measure text before it prints. */
const LETTERS_BY_WIDTH = {
  25: " '",
  30: '!,.:;il|·',
  35: 'Ij',
  45: '()[]`*f{}°²',
  50: '"-1^rtг',
  60: '/<>\\7=?Laceksvxyz~±Гаезстухьэ',
  65: '+259EFTZbdghnopquЕТУбвийклнопрчъя',
  70: '#$03468JKPRSVXYБЗРХЧЬЭдц',
  80: '&ABCDGHNOQU_АВКНОПСЯмДИЙЛЦЪ',
  110: 'ЖЩЮ',
  130: 'سشصض',
};
const WIDTHS = new Map(
  Object.entries(LETTERS_BY_WIDTH).flatMap(([width, letters]) =>
    Array.from(letters, letter => [letter, Number(width) / 100] as const),
  ),
);
const NARROWING = {
  'Rubik-Regular': 0.93,
  'Rubik-Medium': 0.97,
  'Rubik-Bold': 1,
};

export const LINE_HEIGHT = 1.2;

export const widthOf = (text: string, {size, font}: TextStyle): number =>
  size *
  sumOf(Array.from(deburr(text)), letter => {
    const width = WIDTHS.get(letter);
    // Emoji, which take two code units, are the widest of all.
    return width ? width * NARROWING[font] : 0.7 + 0.3 * letter.length;
  });

const LETTERS_WITH_MARKS = /\P{M}\p{M}*/gu;

/** Breaks at spaces, and inside a word only where that alone is too wide. */
export const wrapped = (
  text: string,
  width: number,
  style: TextStyle,
): string[] => {
  const fits = (line: string) => widthOf(line.trim(), style) <= width;
  const pieces = text
    .split(/\s+/)
    .map(word => `${word} `)
    .flatMap(word =>
      fits(word) ? word : (word.match(LETTERS_WITH_MARKS) ?? []),
    );
  const lines = [''];
  for (const piece of pieces) {
    const last = lines[lines.length - 1];
    if (last === '' || fits(last + piece)) {
      lines[lines.length - 1] += piece;
    } else {
      lines.push(piece);
    }
  }
  return lines.map(line => line.trim());
};

/** Wraps, and makes the type smaller until all of it fits. */
export const fitted = (
  text: string,
  room: Size,
  style: TextStyle,
): {lines: string[]; style: TextStyle} => {
  const lines = wrapped(text, room.width, style);
  return lines.length * style.size * LINE_HEIGHT <= room.height
    ? {lines, style}
    : fitted(text, room, {...style, size: style.size * 0.95});
};
