import colors from '../../assets/colors/colors.json';
import type {Layer} from '../../models/layer';
import type {Expression} from '../../models/scene';
import {dot, fill, stroke} from './parts';

const FILL_OPACITY = 0.45;

export const isOfType = (...types: string[]): Expression => [
  'match',
  ['geometry-type'],
  types.flatMap(type => [type, `Multi${type}`]),
  true,
  false,
];

const ownNumber = (key: string, otherwise: unknown): Expression => [
  'to-number',
  ['coalesce', ['get', key], otherwise],
  otherwise,
];

/** Fills, lines and dots in each feature's simplestyle, or else the layer's colour. */
export const vectorParts = (
  {style, opacity}: Layer,
  shown: Expression[] = [],
  shownAsDot: Expression[] = [],
) => {
  const ownColor = (key: string) => [
    'to-color',
    ['to-string', ['get', key]],
    style.color,
  ];
  const faded = (key: string, otherwise: number) => [
    '*',
    opacity,
    ['min', 1, ownNumber(key, otherwise)],
  ];
  return [
    fill(
      ['all', isOfType('Polygon'), ...shown],
      ownColor('fill'),
      faded('fill-opacity', FILL_OPACITY),
    ),
    stroke(
      [
        'all',
        isOfType('Polygon', 'LineString'),
        ['!', ['has', 'isSpeck']],
        ...shown,
      ],
      ownColor('stroke'),
      ownNumber('stroke-width', ['case', isOfType('Polygon'), 1.25, 2.5]),
      {'line-opacity': faded('stroke-opacity', 1)},
    ),
    dot(['all', isOfType('Point'), ...shown, ...shownAsDot], {
      radius: [
        'match',
        ['to-string', ['get', 'marker-size']],
        'small',
        4,
        'large',
        8,
        5.5,
      ],
      color: ownColor('marker-color'),
      ring: colors.white,
      ringWidth: 1.5,
      opacity,
    }),
  ];
};
