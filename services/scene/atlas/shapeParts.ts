import type {SceneLayer} from '../../../models/scene';
import {INK, byZoom} from './palette';

type Part = Omit<SceneLayer, 'id'>;
type Fade = [from: number, to: number];

/** Natural Earth can be a kilometre out, and a coast half of that. Both go before it shows. */
const LINES_GO: Fade = [11, 12.3];
const WATER_GOES: Fade = [12.5, 14.6];

const fading = (
  type: 'fill' | 'line',
  layer: string,
  [first, full]: Fade,
  [waning, gone]: Fade,
  paint: Part['paint'],
): Part => ({
  type,
  'source-layer': layer,
  minzoom: first,
  maxzoom: gone,
  paint: {
    [`${type}-opacity`]: byZoom(first, 0, full, 1, waning, 1, gone, 0),
    ...paint,
  },
});

const line = (layer: string, comes: Fade, paint: Part['paint']): Part =>
  fading('line', layer, comes, LINES_GO, paint);

const ifMajor = (major: unknown, minor: unknown) => [
  'case',
  ['get', 'isMajor'],
  major,
  minor,
];

const border = (isAgreed: boolean): Part => ({
  ...line('borders', [0, 1], {
    'line-opacity': byZoom(LINES_GO[0], 1, LINES_GO[1], 0),
    'line-color': byZoom(3, INK.countryText, 5, INK.border),
    'line-width': byZoom(1, 0.4, 4, 0.9, 10, 1.6),
    ...(!isAgreed && {'line-dasharray': [3, 2]}),
  }),
  filter: ['==', ['get', 'isAgreed'], isAgreed],
});

/** A picture ends at 85°, and the globe would stretch its last pixels to the pole. */
export const polarCaps = ([north, south]: string[], until: number): Part => ({
  type: 'fill',
  'source-layer': 'poles',
  maxzoom: until,
  paint: {
    'fill-color': ['case', ['get', 'isNorth'], north, south],
    'fill-opacity': 0.3,
    'fill-antialias': false,
  },
});

/** The ground comes in over the picture during `handOver`. */
export const shapeParts = (handOver: Fade): Part[] => [
  fading('fill', 'sea', handOver, WATER_GOES, {
    'fill-color': INK.sea,
    'fill-antialias': false,
  }),
  fading('fill', 'land', handOver, WATER_GOES, {
    'fill-color': INK.paper,
    'fill-opacity': byZoom(handOver[0], 0, handOver[1], 1),
    'fill-outline-color': byZoom(10, INK.shore, 13, INK.paper),
  }),
  fading('fill', 'cover', handOver, LINES_GO, {
    'fill-color': ['match', ['get', 'kind'], 'ice', INK.ice, INK.built],
    'fill-antialias': false,
  }),
  line('rivers', handOver, {
    'line-color': INK.river,
    'line-width': byZoom(4, 0.6, 8, 1.4, 11, 2.6),
  }),
  fading('fill', 'lakes', handOver, WATER_GOES, {'fill-color': INK.sea}),
  line('provinces', [3, 4], {
    'line-color': INK.province,
    'line-width': byZoom(4, 1, 5, 0.7, 10, 1.2),
  }),
  line('roads', [4.5, 5.5], {
    'line-color': ifMajor(INK.mainRoad, INK.road),
    'line-width': byZoom(5, 0.5, 8, ifMajor(1.4, 0.9), 11, ifMajor(2.4, 1.6)),
  }),
  border(true),
  border(false),
];
