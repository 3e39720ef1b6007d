import type {SceneLayer} from '../../../models/scene';
import {label} from '../parts';
import {INK, byZoom} from './palette';

type Part = Omit<SceneLayer, 'id'>;

/** Closer in, a town is an area and not a dot. */
const DOTS_UNTIL = 10;
const NAMES_UNTIL = 16;

const [name, kind, size] = ['name', 'kind', 'size'].map(key => ['get', key]);
const isTown = ['match', kind, ['town', 'district'], true, false];
const whileDotted = (dotted: unknown, plain: unknown) => [
  'step',
  ['zoom'],
  dotted,
  DOTS_UNTIL,
  plain,
];

/** A tile lists its names by rank, which is the order in which the map places them. */
const names = (
  which: unknown,
  color: unknown,
  layout: Part['layout'],
): Part => ({
  ...label(
    [
      'all',
      which,
      ['>=', ['zoom'], ['get', 'zoom']],
      ['<', ['zoom'], ['coalesce', ['get', 'until'], NAMES_UNTIL]],
    ],
    {'text-field': name, 'text-padding': 2, ...layout},
  ),
  'source-layer': 'names',
  maxzoom: NAMES_UNTIL,
  paint: {
    'text-color': color,
    'text-halo-color': INK.halo,
    'text-halo-width': 1.2,
  },
});

export const NAME_PARTS: Part[] = [
  names(
    ['!', isTown],
    [
      'match',
      kind,
      'water',
      INK.waterText,
      'country',
      INK.countryText,
      INK.provinceText,
    ],
    {
      'text-size': byZoom(1, ['*', size, 0.8], 4, size),
      'text-transform': ['match', kind, 'water', 'none', 'uppercase'],
      'text-letter-spacing': 0.1,
      'text-max-width': 7,
      'text-variable-anchor': ['center', 'top', 'bottom'],
      'text-radial-offset': 1.2,
    },
  ),
  // The dot is part of the text, so that it never shows without its name.
  names(isTown, ['step', size, INK.townText, 13, INK.cityText], {
    'text-size': byZoom(3, ['*', size, 0.8], 6, size),
    'text-field': whileDotted(['concat', name, '\n•'], name),
    'text-offset': whileDotted(['literal', [0, -0.45]], ['literal', [0, 0]]),
    'text-line-height': whileDotted(0.9, 1.1),
    'text-max-width': whileDotted(99, 9),
  }),
];
