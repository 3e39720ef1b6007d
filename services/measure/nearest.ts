import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import {
  RADIANS,
  SPHERE_RADIUS_M,
  angleBetween,
  toVector,
} from '../geometry/sphere';
import {isSameSpot} from './edge';

/** The index of the nearest position within reach, or -1. Of equals, the first. */
export const nearestIndex = (
  positions: Position[],
  target: LonLat,
  reachM: number,
  avoided?: LonLat | null,
): number => {
  const centre = toVector(target);
  let nearest = -1;
  let reach = reachM / SPHERE_RADIUS_M;
  positions.forEach((position, index) => {
    if (Math.abs(position[1] - target[1]) * RADIANS <= reach) {
      const place: LonLat = [position[0], position[1]];
      const angle = angleBetween(centre, toVector(place));
      if (angle < reach && !(avoided && isSameSpot(place, avoided))) {
        nearest = index;
        reach = angle;
      }
    }
  });
  return nearest;
};
