import type {PageText, PrintedPage} from '../models/page';
import {element, type Markup} from './markup';
import {fixed} from './numbers';

/** Latin, Cyrillic and punctuation, all of which Rubik has. */
const PLAIN =
  /^[ -~\u00A0-\u00AC\u00AE-\u0148\u014A-\u017E\u0218-\u021B\u0400-\u045F\u0490\u0491–—‘’“”„…€]*$/;

/** Other text needs the system's fonts and shaping: it cannot be set letter by letter. */
export const isPlain = ({text}: PageText): boolean => PLAIN.test(text);

/** How much of a line lies left of its `x`. */
export const shareBefore = ({align = 'start'}: PageText): number =>
  ({start: 0, middle: 0.5, end: 1})[align];

export const placing = ({x, y, angle = 0}: PageText): string =>
  `translate(${fixed(x, 2)} ${fixed(y, 2)}) rotate(${fixed(angle, 2)})`;

const textElement = (line: PageText): Markup =>
  element(
    'text',
    {
      transform: placing(line),
      fill: line.color,
      'font-family': `${line.font}, sans-serif`,
      'font-size': line.size,
      'text-anchor': line.align ?? 'start',
    },
    line.text,
  );

export const pageSvg = ({size, shapes, texts}: PrintedPage): Markup =>
  element(
    'svg',
    {...size, viewBox: `0 0 ${size.width} ${size.height}`},
    shapes,
    texts.map(textElement),
  );
