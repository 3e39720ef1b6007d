import colors from '../../assets/colors/colors.json';
import type {ScreenPoint, Size} from '../../models/geo';
import type {Box, Mark, PageText, TextStyle} from '../../models/page';
import {element, type Markup} from '../../utils/markup';
import {fixed, sumOf} from '../../utils/numbers';
import {RADIANS} from '../geometry/sphere';
import {LINE_HEIGHT, widthOf} from './textFit';

type Paint = Markup['attributes'];

export const TYPE = {
  title: {size: 20, font: 'Rubik-Bold', color: colors.navy},
  body: {size: 9, font: 'Rubik-Regular', color: colors.slate},
  name: {size: 9, font: 'Rubik-Medium', color: colors.navy},
  figure: {size: 9, font: 'Rubik-Bold', color: colors.navy},
  heading: {size: 8, font: 'Rubik-Medium', color: colors.tealText},
  small: {size: 7, font: 'Rubik-Regular', color: colors.muted},
} satisfies Record<string, TextStyle>;

/** From the middle of a line of text down to its baseline, in ems. */
export const BASELINE_DROP = 0.35;

/** `right` and `down` are as seen by text that is turned by `angle`. */
export const moved = (
  [x, y]: ScreenPoint,
  [right, down]: ScreenPoint,
  angle = 0,
): ScreenPoint => {
  const [cos, sin] = [Math.cos(angle * RADIANS), Math.sin(angle * RADIANS)];
  return [x + right * cos - down * sin, y + right * sin + down * cos];
};

/** `at` is level with the middle of the line. */
export const textAt = (
  at: ScreenPoint,
  text: string,
  style: TextStyle,
): PageText => {
  const [x, y] = moved(at, [0, style.size * BASELINE_DROP], style.angle);
  return {...style, text, x, y};
};

export const linesFrom = (
  [x, top]: ScreenPoint,
  lines: string[],
  style: TextStyle,
): PageText[] =>
  lines.map((line, index) =>
    textAt([x, top + (index + 0.5) * style.size * LINE_HEIGHT], line, style),
  );

export const rect = (box: Box, paint: Paint): Markup =>
  element('rect', {...box, ...paint});

export const disc = ([cx, cy]: ScreenPoint, r: number, paint: Paint): Markup =>
  element('circle', {cx, cy, r, ...paint});

export const pen = (color: string, width: number): Paint => ({
  stroke: color,
  'stroke-width': width,
  'stroke-linejoin': 'round',
});

export const path = (lines: ScreenPoint[][], paint: Paint): Markup => {
  const pair = (at: ScreenPoint) => `${fixed(at[0], 2)} ${fixed(at[1], 2)}`;
  const d = lines.map(line => `M${line.map(pair).join('L')}`).join('');
  return element('path', {d, fill: 'none', ...paint});
};

export const rule = (x: number, y: number, width: number, color: string) =>
  rect({x, y: y - 0.3, width, height: 0.6}, {fill: color});

export type TagLine = [text: string, style: TextStyle];

const heightOf = (lines: TagLine[]) =>
  sumOf(lines, ([, {size}]) => size * LINE_HEIGHT);

export const tagSize = (lines: TagLine[]): Size => ({
  width: Math.max(...lines.map(line => widthOf(...line))) + 4,
  height: heightOf(lines) + lines.length,
});

/** Centred lines on a white card, which reads on any basemap. */
export const tag = (at: ScreenPoint, lines: TagLine[], angle = 0): Mark[] => {
  const {width, height} = tagSize(lines);
  const card = rect(
    {x: -width / 2, y: -height / 2, width, height},
    {
      rx: 3,
      fill: colors.white,
      'fill-opacity': 0.8,
      transform: `translate(${at.join(' ')}) rotate(${fixed(angle, 2)})`,
    },
  );
  const texts = lines.map(([text, style], index) => {
    const down =
      (heightOf(lines.slice(0, index)) - heightOf(lines.slice(index + 1))) / 2;
    const middle = moved(at, [0, down], angle);
    return textAt(middle, text, {...style, align: 'middle', angle});
  });
  return [card, ...texts];
};
