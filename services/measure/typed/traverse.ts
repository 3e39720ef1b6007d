import {Geodesic} from 'geographiclib-geodesic';
import type {LonLat} from '../../../models/geo';
import {sumOf} from '../../../utils/numbers';
import {RADIANS} from '../../geometry/sphere';
import {createEdge} from '../edge';
import type {Leg} from './leg';

/** Legs that follow one another from a known position. */
export interface Traverse {
  origin: LonLat;
  east: number;
  north: number;
}

export interface Closure {
  misclosureM: number;
  traverseM: number;
}

/** No deed reaches this far. A longer route takes north afresh at each point. */
const PLANE_REACH_M = 50_000;
/** Of the traverse's length: what an old compass survey may miss by, and a fair one. */
const WORST_CLOSURE = 1 / 50;
const FAIR_CLOSURE = 1 / 500;

/**
 * Adds a leg in the plane at the origin, as a deed does. Chained geodesics would
 * leave a true square open, since meridians converge.
 */
export const layOut = (
  before: Traverse | null,
  last: LonLat,
  {bearing, lengthM}: Leg,
): {traverse: Traverse; position: LonLat} => {
  const {origin, ...from} =
    before && Math.hypot(before.east, before.north) < PLANE_REACH_M
      ? before
      : {origin: last, east: 0, north: 0};
  const east = from.east + lengthM * Math.sin(bearing * RADIANS);
  const north = from.north + lengthM * Math.cos(bearing * RADIANS);
  const {lon2 = 0, lat2 = 0} = Geodesic.WGS84.Direct(
    origin[1],
    origin[0],
    Math.atan2(east, north) / RADIANS,
    Math.hypot(east, north),
  );
  return {traverse: {origin, east, north}, position: [lon2, lat2]};
};

export const closureOf = (positions: LonLat[], legs: Leg[]): Closure => ({
  misclosureM: createEdge(positions[0], positions[positions.length - 1])
    .lengthM,
  traverseM: sumOf(legs, leg => leg.lengthM),
});

/** A gap as long as a side is a side that was left out, not a misclosure. */
export const comesBack = (positions: LonLat[], legs: Leg[]): boolean => {
  const {misclosureM, traverseM} = closureOf(positions, legs);
  return (
    positions.length > 3 &&
    ((legs.length > 3 && misclosureM <= FAIR_CLOSURE * traverseM) ||
      (misclosureM <= WORST_CLOSURE * traverseM &&
        legs.every(leg => misclosureM < leg.lengthM / 2)))
  );
};
