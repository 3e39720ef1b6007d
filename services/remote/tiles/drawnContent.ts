import type {RasterContent, TileOrigin} from '../../../models/layer';
import {clamp} from '../../../utils/numbers';
import {MAX_ZOOM} from '../../geometry/camera';
import {levelOfPixel, TILE_SIZE} from '../../geometry/tiles';

/** The denominators between which a server draws a layer; 0 is no limit. */
export interface ScaleLimits {
  furthest: number;
  closest: number;
}

export const NO_LIMITS: ScaleLimits = {furthest: 0, closest: 0};

/** The scales at which any of the layers draws. */
export const widestLimits = (layers: ScaleLimits[]): ScaleLimits =>
  layers.reduce(
    (a, b) => ({
      furthest: a.furthest && b.furthest && Math.max(a.furthest, b.furthest),
      closest: Math.min(a.closest, b.closest),
    }),
    layers[0] ?? NO_LIMITS,
  );

// Servers take a pixel for 1/96 to 1/72 of an inch. Each end of a layer's range
// uses the size by which they all draw it.
const SMALLEST_PIXEL_M = 0.0254 / 96;
const LARGEST_PIXEL_M = 0.0254 / 72;

/** For a server that draws any box. Closer than its limit, the map enlarges. */
export const drawnContent = (
  tiles: TileOrigin,
  {furthest, closest} = NO_LIMITS,
): RasterContent => {
  const first =
    furthest && Math.ceil(levelOfPixel(furthest * SMALLEST_PIXEL_M));
  const minZoom = clamp(first, 0, MAX_ZOOM);
  return {
    type: 'raster',
    tiles,
    tileSize: TILE_SIZE,
    minZoom,
    maxZoom: clamp(
      Math.floor(levelOfPixel(closest * LARGEST_PIXEL_M)),
      minZoom,
      MAX_ZOOM,
    ),
  };
};

/** `request` has a query, and lacks only its box. */
export const boxTemplate = (request: string): TileOrigin => ({
  via: 'template',
  templates: [`${request}&bbox={bbox-epsg-3857}`],
  scheme: 'xyz',
});
