import type {LonLat} from '../../models/geo';
import {
  ECCENTRICITY_SQUARED,
  EQUATOR_RADIUS_M,
  blend,
  cross,
  dot,
  eastAt,
  toLonLat,
  toVector,
} from './sphere';

/** Metres east and north. */
export interface Point {
  x: number;
  y: number;
}

export interface LocalPlane {
  toPoint(position: LonLat): Point;
  toPosition(point: Point): LonLat;
}

/**
 * A stereographic plane with WGS84's scale at `origin`: good to 1 part in
 * 50,000 within 10 km, across 180° and at the poles too.
 */
export const localPlane = (origin: LonLat): LocalPlane => {
  const up = toVector(origin);
  const east = eastAt(origin[0]);
  const north = cross(up, east);
  const squash = 1 - ECCENTRICITY_SQUARED * up.z * up.z;
  const eastM = (2 * EQUATOR_RADIUS_M) / Math.sqrt(squash);
  const northM = (eastM * (1 - ECCENTRICITY_SQUARED)) / squash;
  return {
    toPoint: position => {
      const vector = toVector(position);
      const depth = 1 + dot(vector, up);
      return {
        x: (eastM * dot(vector, east)) / depth,
        y: (northM * dot(vector, north)) / depth,
      };
    },
    toPosition: ({x, y}) => {
      const flat = blend(east, x / eastM, north, y / northM);
      return toLonLat(blend(flat, 2, up, 1 - dot(flat, flat)));
    },
  };
};

export const distance = (a: Point, b: Point): number =>
  Math.sqrt((a.x - b.x) * (a.x - b.x) + (a.y - b.y) * (a.y - b.y));

export const ORIGIN: Point = {x: 0, y: 0};

/** For places within a few kilometres, where it is far cheaper than a geodesic. */
export const metresBetween = (from: LonLat, to: LonLat): number =>
  distance(ORIGIN, localPlane(from).toPoint(to));
