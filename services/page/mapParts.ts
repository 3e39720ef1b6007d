import colors from '../../assets/colors/colors.json';
import type {ScreenPoint} from '../../models/geo';
import type {MapPicture} from '../../models/mapHandle';
import type {UnitChoice} from '../../models/measurement';
import type {Box, Mark} from '../../models/page';
import {element, type Markup} from '../../utils/markup';
import {scaleBarFor} from '../measure/scaleBar';
import {MAPBOX_LOGO} from './mapboxLogo';
import {TYPE, disc, linesFrom, moved, path, pen, rect, textAt} from './marks';
import {fitted} from './textFit';

/** The room under a map for its scale bar and credits. */
export const MAP_FOOT = 44;
const WIDEST_BAR = 150;

export const clipped = (id: string, box: Box, ...shapes: Markup[]): Markup =>
  element(
    'g',
    {},
    element('clipPath', {id}, rect(box, {})),
    element('g', {'clip-path': `url(#${id})`}, shapes),
  );

export const mapImages = (frame: Box, {images}: MapPicture): Markup[] =>
  images.map(({uri, from}, index) =>
    clipped(
      `pane-${index}`,
      {
        ...frame,
        x: frame.x + from * frame.width,
        width: (1 - from) * frame.width,
      },
      element('image', {...frame, href: uri, preserveAspectRatio: 'none'}),
    ),
  );

const northArrow = (centre: ScreenPoint, heading: number): Mark[] => {
  const at = (right: number, down: number) =>
    moved(centre, [right, down], -heading);
  const half = (side: number, fill: string) =>
    path([[at(0, -3), at(side, 12), at(0, 9), at(0, -3)]], {
      ...pen(colors.navy, 0.6),
      fill,
    });
  return [
    disc(centre, 17, {fill: colors.white, ...pen(colors.grey, 0.5)}),
    half(-5, colors.navy),
    half(5, colors.white),
    textAt(at(0, -9), 'N', {...TYPE.figure, align: 'middle'}),
  ];
};

const scaleBar = (
  [x, y]: ScreenPoint,
  scale: number,
  units: UnitChoice,
): Mark[] => {
  const {label, width} = scaleBarFor(scale, WIDEST_BAR, units);
  const bar = {x, y: y + 12, width, height: 4};
  const style = {...TYPE.name, size: 8};
  return [
    rect(bar, {fill: colors.white, ...pen(colors.navy, 0.8)}),
    rect({...bar, width: width / 4}, {fill: colors.navy}),
    rect({...bar, x: x + width / 2, width: width / 2}, {fill: colors.navy}),
    textAt([x, y + 5], '0', style),
    textAt([x + width, y + 5], label, {...style, align: 'end'}),
  ];
};

export const missingText = ({missing}: MapPicture): string =>
  missing.length > 0 ? `Not loaded: ${missing.join(', ')}.` : '';

/** The border, north arrow and logo on a map, and its scale bar and credits in `foot`. */
export const mapFurniture = (
  frame: Box,
  foot: Pick<Box, 'x' | 'width'>,
  picture: MapPicture,
  units: UnitChoice,
): Mark[] => {
  const bottom = frame.y + frame.height;
  const credits = fitted(
    `${missingText(picture)} ${picture.credits}`,
    {width: foot.width - WIDEST_BAR - 24, height: MAP_FOOT - 12},
    {...TYPE.small, align: 'end'},
  );
  const logo = element(
    'g',
    {transform: `translate(${frame.x + 6} ${bottom - 28})`},
    MAPBOX_LOGO.shapes,
  );
  return [
    rect(frame, {fill: 'none', ...pen(colors.slate, 0.8)}),
    ...northArrow([frame.x + frame.width - 23, frame.y + 23], picture.heading),
    ...(picture.hasLogo ? [logo] : []),
    ...scaleBar(
      [foot.x, bottom + 6],
      picture.scale * (picture.size.width / frame.width),
      units,
    ),
    ...linesFrom(
      [foot.x + foot.width, bottom + 6],
      credits.lines,
      credits.style,
    ),
  ];
};
