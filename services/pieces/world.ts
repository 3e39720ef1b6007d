import type {Position} from 'geojson';
import type {TileAddress} from '../../models/geo';
import type {Box} from '../../models/tileRecipe';
import {clamp} from '../../utils/numbers';
import {mercatorY, tileCorner} from '../geometry/tiles';

/** Pieces lie on the Web Mercator map, in units of 2 cm from its north-west corner. */
const WORLD_BITS = 31;
export const WORLD = 2 ** WORLD_BITS;
export const TILE_PIXELS = 512;
/** Its tiles hold every vertex, and the map enlarges them from there. */
export const DEEPEST_ZOOM = 18;
/** Keeps the edges that clipping makes out of sight. */
const MARGIN_PIXELS = 16;

export const worldX = (lon: number): number => (lon / 360 + 0.5) * WORLD;

export const worldY = (lat: number): number =>
  (0.5 - mercatorY(lat) / (2 * Math.PI)) * WORLD;

export const positionAt = (x: number, y: number): Position =>
  tileCorner({z: WORLD_BITS, x, y}, 'geographic');

export const tileSpan = (zoom: number): number => WORLD / 2 ** zoom;

export const pixelSpan = (zoom: number): number => tileSpan(zoom) / TILE_PIXELS;

/** The first zoom at which a length is longer than so many pixels. */
export const zoomShowing = (length: number, pixels: number): number =>
  clamp(
    Math.floor(Math.log2((pixels * WORLD) / TILE_PIXELS / length)) + 1,
    0,
    DEEPEST_ZOOM,
  );

export const sizeOf = (box: Box): number =>
  Math.max(box[2] - box[0], box[3] - box[1]);

/** The whole units that belong to a tile and to no other. */
export const ownBox = ({z, x, y}: TileAddress): Box => {
  const span = tileSpan(z);
  return [x * span, y * span, (x + 1) * span - 1, (y + 1) * span - 1];
};

export const boxWithMargin = (tile: TileAddress): Box => {
  const [left, top, right, bottom] = ownBox(tile);
  const margin = MARGIN_PIXELS * pixelSpan(tile.z);
  return [left - margin, top - margin, right + margin, bottom + margin];
};

export const boxAround = (path: Position[]): Box => {
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (let at = 0; at < path.length; at++) {
    const x = path[at][0];
    const y = path[at][1];
    left = x < left ? x : left;
    right = x > right ? x : right;
    top = y < top ? y : top;
    bottom = y > bottom ? y : bottom;
  }
  return [left, top, right, bottom];
};
