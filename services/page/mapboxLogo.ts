import outlines from '../../fixtures/mapboxLogo.json';
import type {PrintedPage} from '../../models/page';
import {element} from '../../utils/markup';

const EDGE = {
  fill: 'none',
  stroke: '#000000',
  'stroke-opacity': 0.3,
  'stroke-width': 3,
  'stroke-linejoin': 'round',
};
const FACE = {fill: '#FFFFFF', 'fill-rule': 'evenodd'};

export const MAPBOX_LOGO: PrintedPage = {
  size: {width: 88, height: 23},
  shapes: [EDGE, FACE].flatMap(paint =>
    outlines.map(d => element('path', {d, ...paint})),
  ),
  texts: [],
};
