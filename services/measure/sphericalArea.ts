import {area} from '@turf/area';
import type {LonLat} from '../../models/geo';
import {sumOf} from '../../utils/numbers';
import {
  RADIANS,
  SPHERE_AREA_M2,
  SPHERE_RADIUS_M,
  cross,
  eastAt,
  toLonLat,
  toVector,
  type Vector,
} from '../geometry/sphere';
import {alongGreatCircle, type Edge} from './edge';

const STEP = 10_000 / SPHERE_RADIUS_M;
const MOST_STEPS = 500_000;
/** Keeps rounding from taking a sine past 1. */
const WITHIN_ONE = 1 - 1e-15;

/** Turns the globe so that the ring's centre is at 0,0. */
const centring = (ring: Edge[]): ((point: Vector) => LonLat) => {
  let [sumX, sumY, sumZ] = [0, 0, 0];
  for (let at = 0; at < ring.length; at++) {
    const {start} = ring[at];
    sumX += start.x;
    sumY += start.y;
    sumZ += start.z;
  }
  const centre = toLonLat({x: sumX, y: sumY, z: sumZ});
  const up = toVector(centre);
  const east = eastAt(centre[0]);
  const north = cross(up, east);
  // The products are written out, since this runs for every vertex on every edit.
  const degrees = 1 / RADIANS;
  const {atan2, asin} = Math;
  return ({x, y, z}) => [
    degrees * atan2(x * east.x + y * east.y, x * up.x + y * up.y + z * up.z),
    degrees * asin(WITHIN_ONE * (x * north.x + y * north.y + z * north.z)),
  ];
};

const smallerSide = (path: LonLat[]): number => {
  const [first, last] = [path[0], path[path.length - 1]];
  // A ring wider than a hemisphere may circle a pole even when centred.
  const ring =
    Math.abs(last[0] - first[0]) > 180
      ? [...path, [last[0], 90], [first[0], 90], first]
      : path;
  const inside = area({type: 'Polygon', coordinates: [ring]});
  return Math.min(inside, Math.abs(SPHERE_AREA_M2 - inside));
};

/**
 * The smaller of the two areas that a ring bounds. Turf knows no date line,
 * poles or great circles, so it gets the ring centred and in short steps.
 */
export const sphericalArea = (ring: Edge[]): number => {
  const centred = centring(ring);
  const step = Math.max(STEP, sumOf(ring, edge => edge.angle) / MOST_STEPS);
  const fine = [centred(ring[0].start)];
  const coarse = [fine[0]];
  let lon = fine[0][0];
  for (let at = 0; at < ring.length; at++) {
    const edge = ring[at];
    const steps = edge.angle > step ? 2 * Math.ceil(edge.angle / step / 2) : 1;
    for (let taken = 1; taken <= steps; taken++) {
      const point = centred(
        taken === steps ? edge.end : alongGreatCircle(edge, taken / steps),
      );
      lon = point[0] += 360 * Math.round((lon - point[0]) / 360);
      fine.push(point);
      if (taken % 2 === steps % 2) {
        coarse.push(point);
      }
    }
  }
  // Twice the step gives four times the error, which shows how much to take off.
  const fineM2 = smallerSide(fine);
  return coarse.length < fine.length
    ? Math.abs(fineM2 + (fineM2 - smallerSide(coarse)) / 3)
    : fineM2;
};
