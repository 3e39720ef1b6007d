import type {Extent, TileAddress} from '../../../models/geo';
import type {Plane} from '../../../models/tileRecipe';
import {clamp} from '../../../utils/numbers';
import {RADIANS} from '../../../utils/sphere';
import {EQUATOR_RADIUS_M} from '../../crs/earthCentred';

/** In the units of a plane. */
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

export const TILE_SIZE = 256;

export const HALF_WORLD_M = Math.PI * EQUATOR_RADIUS_M;
const MAX_LATITUDE = 85.0511287798;

const toMetres = (lon: number, lat: number): [number, number] => {
  const onMap = clamp(lat, -MAX_LATITUDE, MAX_LATITUDE);
  return [
    EQUATOR_RADIUS_M * lon * RADIANS,
    EQUATOR_RADIUS_M * Math.asinh(Math.tan(onMap * RADIANS)),
  ];
};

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
    : [east * 180, Math.atan(Math.sinh(north * Math.PI)) / RADIANS];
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
    y: Math.floor(((1 - north / HALF_WORLD_M) / 2) * count),
  };
};
