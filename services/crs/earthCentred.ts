import type {Position} from 'geojson';
import {EQUATOR_RADIUS_M} from '../geometry/sphere';

export const DEGREES_PER_RADIAN = 180 / Math.PI;

const A = EQUATOR_RADIUS_M;
const B = 6356752.314245;
const E2 = 1 - (B / A) ** 2;

const normalRadius = (sinLat: number): number =>
  A / Math.sqrt(1 - E2 * sinLat ** 2);

/** Degrees and a height to WGS84 Earth-centred metres. */
export const toEarthCentred = ([lon, lat, height]: Position): number[] => {
  const lambda = lon / DEGREES_PER_RADIAN;
  const phi = lat / DEGREES_PER_RADIAN;
  const normal = normalRadius(Math.sin(phi));
  const fromAxis = (normal + height) * Math.cos(phi);
  return [
    fromAxis * Math.cos(lambda),
    fromAxis * Math.sin(lambda),
    (normal * (1 - E2) + height) * Math.sin(phi),
  ];
};

/** The inverse, by Bowring's formula. */
export const fromEarthCentred = ([x, y, z]: number[]): Position => {
  const fromAxis = Math.hypot(x, y);
  const beta = Math.atan2(z * A, fromAxis * B);
  const phi = Math.atan2(
    z + (E2 / (1 - E2)) * B * Math.sin(beta) ** 3,
    Math.abs(fromAxis - E2 * A * Math.cos(beta) ** 3),
  );
  const sinLat = Math.sin(phi);
  return [
    Math.atan2(y, x) * DEGREES_PER_RADIAN,
    phi * DEGREES_PER_RADIAN,
    fromAxis * Math.cos(phi) + z * sinLat - (A * A) / normalRadius(sinLat),
  ];
};
