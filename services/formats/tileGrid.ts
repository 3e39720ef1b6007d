import type {Extent} from '../../models/geo';

/** The deepest zoom level that the map engines ask for. */
export const MAX_ZOOM = 24;

/** XYZ columns and rows, inclusive. */
export interface TileBlock {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const blockExtent = ({z, minX, maxX, minY, maxY}: TileBlock): Extent => {
  const share = (index: number) =>
    Math.min(1, Math.max(0, index / 2 ** z || 0));
  const lon = (x: number) => share(x) * 360 - 180;
  const lat = (y: number) =>
    (Math.atan(Math.sinh(Math.PI * (1 - 2 * share(y)))) * 180) / Math.PI;
  return [lon(minX), lat(maxY + 1), lon(maxX + 1), lat(minY)];
};

/** Images of other sizes are stretched to the tile. */
export const tileSizeFor = (pixels: number): number =>
  pixels >= 512 ? 512 : 256;
