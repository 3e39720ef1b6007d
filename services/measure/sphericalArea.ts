import {area} from '@turf/area';
import type {LonLat} from '../../models/geo';
import {sumOf} from '../../utils/numbers';
import {
  SPHERE_AREA_M2,
  SPHERE_RADIUS_M,
  cross,
  dot,
  eastAt,
  toLonLat,
  toVector,
  type Vector,
} from '../../utils/sphere';
import {alongGreatCircle, type Edge} from './edge';

const STEP = 10_000 / SPHERE_RADIUS_M;
const MOST_STEPS = 500_000;

/** Turns the globe so that the ring's centre is at 0,0. */
const centring = (ring: Edge[]): ((point: Vector) => LonLat) => {
  const sum = {x: 0, y: 0, z: 0};
  for (const {start} of ring) {
    sum.x += start.x;
    sum.y += start.y;
    sum.z += start.z;
  }
  const centre = toLonLat(sum);
  const up = toVector(centre);
  const east = eastAt(centre[0]);
  const north = cross(up, east);
  return point =>
    toLonLat({x: dot(point, up), y: dot(point, east), z: dot(point, north)});
};

/**
 * The smaller of the two areas that a ring bounds. Turf knows no date line,
 * poles or great circles, so it gets the ring centred and in short steps.
 */
export const sphericalArea = (ring: Edge[]): number => {
  const centred = centring(ring);
  const step = Math.max(STEP, sumOf(ring, edge => edge.angle) / MOST_STEPS);
  const path = [centred(ring[0].start)];
  let lon = path[0][0];
  for (const edge of ring) {
    const steps = Math.ceil(edge.angle / step);
    for (let taken = 1; taken <= steps; taken++) {
      const point = centred(
        taken === steps ? edge.end : alongGreatCircle(edge, taken / steps),
      );
      lon = point[0] += 360 * Math.round((lon - point[0]) / 360);
      path.push(point);
    }
  }
  // A ring wider than a hemisphere may circle a pole even when centred.
  if (Math.abs(lon - path[0][0]) > 180) {
    path.push([lon, 90], [path[0][0], 90], path[0]);
  }
  const inside = area({type: 'Polygon', coordinates: [path]});
  return Math.min(inside, Math.abs(SPHERE_AREA_M2 - inside));
};
