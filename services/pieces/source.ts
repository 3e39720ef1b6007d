import type {TileSource} from '../../models/scene';
import type {TimeSpan} from '../../models/time';
import {DEEPEST_ZOOM} from './world';

export const SOURCE_LAYER = 'features';

/** What is merged depends on what the time slider shows, so each window has its own tiles. */
export const cutTileSource = (
  layerUrl: string,
  window: TimeSpan | null,
): TileSource => ({
  type: 'vector',
  tiles: [[layerUrl, '{z}/{x}/{y}', ...(window ?? [])].join('/')],
  scheme: 'xyz',
  minzoom: 0,
  maxzoom: DEEPEST_ZOOM,
});
