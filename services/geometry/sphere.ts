import type {LonLat} from '../../models/geo';

/** The mean radius of the earth. */
export const SPHERE_RADIUS_M = 6371008.8;
export const SPHERE_AREA_M2 = 4 * Math.PI * SPHERE_RADIUS_M ** 2;
/** WGS84's, which Web Mercator also uses. */
export const EQUATOR_RADIUS_M = 6378137;
export const ECCENTRICITY_SQUARED = 0.0066943799901413165;
export const RADIANS = Math.PI / 180;

export interface Vector {
  x: number;
  y: number;
  z: number;
}

export const toVector = (position: LonLat): Vector => {
  const lon = position[0] * RADIANS;
  const lat = position[1] * RADIANS;
  const reach = Math.cos(lat);
  return {x: reach * Math.cos(lon), y: reach * Math.sin(lon), z: Math.sin(lat)};
};

export const toLonLat = ({x, y, z}: Vector): LonLat => [
  Math.atan2(y, x) / RADIANS,
  Math.atan2(z, Math.sqrt(x * x + y * y)) / RADIANS,
];

export const dot = (a: Vector, b: Vector): number =>
  a.x * b.x + a.y * b.y + a.z * b.z;

export const cross = (a: Vector, b: Vector): Vector => ({
  x: a.y * b.z - a.z * b.y,
  y: a.z * b.x - a.x * b.z,
  z: a.x * b.y - a.y * b.x,
});

export const blend = (
  a: Vector,
  weightA: number,
  b: Vector,
  weightB: number,
): Vector => ({
  x: a.x * weightA + b.x * weightB,
  y: a.y * weightA + b.y * weightB,
  z: a.z * weightA + b.z * weightB,
});

export const minus = (a: Vector, b: Vector): Vector => blend(a, 1, b, -1);

const magnitude = (vector: Vector): number => Math.sqrt(dot(vector, vector));

export const unit = (vector: Vector): Vector =>
  blend(vector, 1 / (magnitude(vector) || 1), vector, 0);

export const angleBetween = (a: Vector, b: Vector): number =>
  Math.atan2(magnitude(cross(a, b)), dot(a, b));

/** The direction of east at any point of this longitude. */
export const eastAt = (lon: number): Vector => toVector([lon + 90, 0]);

/** Into -180 to 180. Values already there are kept to the last digit. */
export const wrapDegrees = (degrees: number): number =>
  Math.abs(degrees) <= 180
    ? degrees
    : degrees - 360 * Math.round(degrees / 360);
