import type {Geometry, Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import {groundScale} from '../geometry/camera';
import {
  RADIANS,
  SPHERE_RADIUS_M,
  angleBetween,
  toVector,
} from '../geometry/sphere';
import {SAME_SPOT_M, type Edge} from './edge';
import type {Outline} from './outline';
import {midpointOf} from './path';

/** A place on the map, with the scale there. */
export interface Tap {
  position: LonLat;
  metresPerPoint: number;
  zoom: number;
}

/** Half of a 44-point target. */
const THUMB_REACH = 22;
/** A shorter segment has no room for a midpoint handle between its vertices. */
const ROOMY_SEGMENT = 3 * THUMB_REACH;

/** The index of the nearest position within reach, or -1. */
export const nearestIndex = (
  positions: Position[],
  target: LonLat,
  reachM: number,
): number => {
  const centre = toVector(target);
  let nearest = -1;
  let reach = reachM / SPHERE_RADIUS_M;
  positions.forEach((position, index) => {
    if (Math.abs(position[1] - target[1]) * RADIANS <= reach) {
      const angle = angleBetween(centre, toVector([position[0], position[1]]));
      if (angle <= reach) {
        nearest = index;
        reach = angle;
      }
    }
  });
  return nearest;
};

export const verticesOf = (geometry: Geometry): Position[] => {
  switch (geometry.type) {
    case 'GeometryCollection':
      return geometry.geometries.flatMap(verticesOf);
    case 'Point':
      return [geometry.coordinates];
    case 'MultiPoint':
    case 'LineString':
      return geometry.coordinates;
    case 'MultiPolygon':
      return geometry.coordinates.flat(2);
    default:
      return geometry.coordinates.flat();
  }
};

/** The whole zoom level from which a segment shows its midpoint handle. */
export const handleZoom = ({from, to, lengthM}: Edge): number => {
  const roomM = ROOMY_SEGMENT * groundScale((from[1] + to[1]) / 2, 0);
  return Math.ceil(Math.log2(roomM / Math.max(lengthM, SAME_SPOT_M)));
};

/** The handle under a tap. A vertex wins over a midpoint. */
export const handleAt = (
  {parts: [{vertices, edges}], type}: Outline,
  tap: Tap,
): {part: 'vertex' | 'midpoint'; index: number} | null => {
  const reachM = THUMB_REACH * tap.metresPerPoint;
  const vertex = nearestIndex(
    vertices.map(({position}) => position),
    tap.position,
    reachM,
  );
  if (vertex >= 0) {
    return {part: 'vertex', index: vertex};
  }
  const roomy = edges.filter(edge => handleZoom(edge) <= tap.zoom);
  const middles = roomy.map(edge => midpointOf(edge, type));
  const hit = roomy[nearestIndex(middles, tap.position, reachM)];
  return hit ? {part: 'midpoint', index: edges.indexOf(hit)} : null;
};
