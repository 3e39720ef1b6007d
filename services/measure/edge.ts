import {Geodesic} from 'geographiclib-geodesic';
import type {LonLat} from '../../models/geo';
import {
  angleBetween,
  blend,
  cross,
  eastAt,
  minus,
  toVector,
  unit,
  type Vector,
} from '../geometry/sphere';

/** All that is costly to know about one segment, worked out once. */
export interface Edge {
  from: LonLat;
  to: LonLat;
  /** Along the WGS84 geodesic. */
  lengthM: number;
  /** Degrees from true north, at `from`. */
  bearing: number;
  /** Signed, between the geodesic and the equator. */
  areaToEquatorM2: number;
  start: Vector;
  end: Vector;
  /** The pole of the edge's great circle. */
  normal: Vector;
  /** The great-circle arc, in radians. */
  angle: number;
}

// eslint-disable-next-line no-bitwise -- the library takes a bit mask
const WANTED = Geodesic.DISTANCE | Geodesic.AZIMUTH | Geodesic.AREA;

export const createEdge = (from: LonLat, to: LonLat): Edge => {
  const {
    s12 = 0,
    azi1 = 0,
    S12 = 0,
  } = Geodesic.WGS84.Inverse(from[1], from[0], to[1], to[0], WANTED);
  const start = toVector(from);
  const end = toVector(to);
  const angle = angleBetween(start, end);
  // Opposite points lie on every meridian; the geodesic takes the northward one.
  const isHalfWayRound = Math.PI - angle < 1e-12;
  return {
    from,
    to,
    lengthM: s12,
    bearing: (azi1 + 360) % 360,
    areaToEquatorM2: S12,
    start,
    end,
    // Crossing with the chord keeps the digits that a short edge would lose.
    normal: isHalfWayRound
      ? eastAt(from[0] + 180)
      : unit(cross(start, minus(end, start))),
    angle,
  };
};

export const alongGreatCircle = (edge: Edge, fraction: number): Vector =>
  blend(
    edge.start,
    Math.cos(edge.angle * fraction),
    cross(edge.normal, edge.start),
    Math.sin(edge.angle * fraction),
  );

export const SAME_SPOT_M = 1e-4;

export const hasLength = (edge: Edge): boolean => edge.lengthM >= SAME_SPOT_M;

export const isSameSpot = (a: LonLat, b: LonLat): boolean =>
  Math.abs(a[1] - b[1]) < 1e-8 && createEdge(a, b).lengthM < SAME_SPOT_M;
