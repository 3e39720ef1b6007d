import {colors} from '../../common/theme';
import type {MapCanvasProps} from '../mapCanvasProps';

/** One for each entry of the largest scene: every layer, the basemap and the overlays. */
const ANCHORS = 220;

/** A layer's place must be pinned to a layer that never moves, or the order drifts. */
export const anchorId = (slot: number): string => `anchor-${slot}`;

/** The one style that a map ever loads. A style load on iOS can drop the projection prop. */
export const phoneStyle = ({projection, localOrigin}: MapCanvasProps): string =>
  JSON.stringify({
    version: 8,
    projection: {name: projection},
    glyphs: `${localOrigin}/assets/glyphs/{fontstack}/{range}.pbf`,
    fog: {
      'space-color': colors.navy,
      'high-color': colors.deepBlue,
      'horizon-blend': 0.02,
      'star-intensity': 0,
    },
    sources: {},
    layers: Array.from({length: ANCHORS}, (_, slot) => ({
      id: anchorId(slot),
      type: 'background',
      layout: {visibility: 'none'},
    })),
  });
