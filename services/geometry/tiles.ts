import type {Extent, TileAddress} from '../../models/geo';
import type {Box, Plane} from '../../models/tileRecipe';
import {clamp} from '../../utils/numbers';
import {EQUATOR_RADIUS_M, RADIANS} from './sphere';

export const TILE_SIZE = 256;
/** The deepest zoom level that the map engines ask for. */
export const MAX_ZOOM = 24;

export const HALF_WORLD_M = Math.PI * EQUATOR_RADIUS_M;
export const MAX_LATITUDE = 85.0511287798;

/** Radians north of the equator on the Web Mercator map. */
export const mercatorY = (lat: number): number =>
  Math.asinh(Math.tan(clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * RADIANS));

export const latitudeAt = (y: number): number =>
  Math.atan(Math.sinh(y)) / RADIANS;

const toMetres = (lon: number, lat: number): [number, number] => [
  EQUATOR_RADIUS_M * lon * RADIANS,
  EQUATOR_RADIUS_M * mercatorY(lat),
];

export const extentBox = (extent: Extent, plane: Plane): Box =>
  plane === 'geographic'
    ? extent
    : [...toMetres(extent[0], extent[1]), ...toMetres(extent[2], extent[3])];

/** The north-west corner of a tile. Fractions of x and y reach inside it. */
export const tileCorner = (
  {z, x, y}: TileAddress,
  plane: Plane,
): [number, number] => {
  const east = (2 * x) / 2 ** z - 1;
  const north = 1 - (2 * y) / 2 ** z;
  return plane === 'mercator'
    ? [east * HALF_WORLD_M, north * HALF_WORLD_M]
    : [east * 180, latitudeAt(north * Math.PI)];
};

export const tileBox = ({z, x, y}: TileAddress, plane: Plane): Box => [
  ...tileCorner({z, x, y: y + 1}, plane),
  ...tileCorner({z, x: x + 1, y}, plane),
];

export const tileAt = (lon: number, lat: number, z: number): TileAddress => {
  const [east, north] = toMetres(lon, lat);
  const count = 2 ** z;
  const column = Math.floor(((east / HALF_WORLD_M + 1) / 2) * count);
  return {
    z,
    x: ((column % count) + count) % count,
    y: clamp(
      Math.floor(((1 - north / HALF_WORLD_M) / 2) * count),
      0,
      count - 1,
    ),
  };
};

export const middleTile = (
  [west, south, east, north]: Extent,
  z: number,
): TileAddress => tileAt((west + east) / 2, (south + north) / 2, z);

/** XYZ columns and rows, inclusive. */
export interface TileBlock {
  z: number;
  minX: number;
  maxX: number;
  minY: number;
  maxY: number;
}

export const blockExtent = ({z, minX, maxX, minY, maxY}: TileBlock): Extent => {
  const onMap = (index: number) => clamp(index || 0, 0, 2 ** z);
  const corner = (x: number, y: number) =>
    tileCorner({z, x: onMap(x), y: onMap(y)}, 'geographic');
  return [...corner(minX, maxY + 1), ...corner(maxX + 1, minY)];
};

/** Images of other sizes are stretched to the tile. */
export const tileSizeFor = (pixels: number): number =>
  pixels >= 512 ? 512 : TILE_SIZE;

/** The level, with its fraction, whose pixels are so many Mercator metres. */
export const levelOfPixel = (
  metresPerPixel: number,
  tileSize = TILE_SIZE,
): number => Math.log2((2 * HALF_WORLD_M) / (metresPerPixel * tileSize));

/**
 * What a file says that it covers, if its tiles bear that out; else the tiles' box.
 * `inner` is that box less its edge tiles, which the content may fill only in part.
 */
export const checkedBox = (declared: number[], tiles: Box, inner: Box): Box => {
  const isBorneOut = tiles.every((edge, side) => {
    const tilesInward = (declared[side] - edge) / (inner[side] - edge);
    // Bounds are rounded, and a vector tile holds a margin of its neighbours.
    return tilesInward > -0.1 && tilesInward < 1.25;
  });
  const [minX, minY, maxX, maxY] = declared;
  return isBorneOut && minX < maxX && minY < maxY
    ? [minX, minY, maxX, maxY]
    : tiles;
};

/** Whether a coarse level has tiles well away from those of a finer one. */
export const reachesPast = (coarse: TileBlock, fine: TileBlock): boolean => {
  const above = (index: number) => Math.floor(index / 2 ** (fine.z - coarse.z));
  return (
    Math.max(
      above(fine.minX) - coarse.minX,
      above(fine.minY) - coarse.minY,
      coarse.maxX - above(fine.maxX),
      coarse.maxY - above(fine.maxY),
    ) > 1
  );
};
