import {Geodesic} from 'geographiclib-geodesic';
import type {LonLat} from '../../models/geo';
import {
  ECCENTRICITY_SQUARED,
  EQUATOR_RADIUS_M,
  blend,
  cross,
  eastAt,
  toVector,
  unit,
  type Vector,
} from '../geometry/sphere';

/** In radians. Below it, 6 km, a bent chord gives the geodesic's length to a hundredth of a micrometre. */
const SHORT_ANGLE = 1e-3;

const chordM = (start: Vector, end: Vector): number => {
  // Read once, since an import costs a call at each use.
  const squash = ECCENTRICITY_SQUARED;
  const from = 1 / Math.sqrt(1 - squash * start.z * start.z);
  const to = 1 / Math.sqrt(1 - squash * end.z * end.z);
  const x = to * end.x - from * start.x;
  const y = to * end.y - from * start.y;
  const z = (to * end.z - from * start.z) * (1 - squash);
  return EQUATOR_RADIUS_M * Math.sqrt(x * x + y * y + z * z);
};

/** Crossing with the chord keeps the digits that a short edge would lose. */
const crossOf = (start: Vector, end: Vector): Vector => ({
  x: start.y * (end.z - start.z) - start.z * (end.y - start.y),
  y: start.z * (end.x - start.x) - start.x * (end.z - start.z),
  z: start.x * (end.y - start.y) - start.y * (end.x - start.x),
});

const geodesic = (from: LonLat, to: LonLat) =>
  Geodesic.WGS84.Inverse(from[1], from[0], to[1], to[0]);

/** All that every edit needs to know about one segment, worked out once. */
export class Edge {
  from: LonLat;
  to: LonLat;
  start: Vector;
  end: Vector;
  /** The great-circle arc, in radians. */
  angle: number;
  /** Along the WGS84 geodesic. */
  lengthM: number;

  constructor(from: LonLat, to: LonLat, start: Vector) {
    const end = toVector(to);
    const {x, y, z} = crossOf(start, end);
    const angle = Math.atan2(
      Math.sqrt(x * x + y * y + z * z),
      start.x * end.x + start.y * end.y + start.z * end.z,
    );
    this.from = from;
    this.to = to;
    this.start = start;
    this.end = end;
    this.angle = angle;
    this.lengthM =
      angle < SHORT_ANGLE
        ? chordM(start, end) * (1 + (angle * angle) / 24)
        : (geodesic(from, to).s12 ?? 0);
  }

  /** The pole of the edge's great circle. Not kept, since most edges of a long outline never need it. */
  get normal(): Vector {
    // Opposite points lie on every meridian; the geodesic takes the northward one.
    return Math.PI - this.angle < 1e-12
      ? eastAt(this.from[0] + 180)
      : unit(crossOf(this.start, this.end));
  }

  /** Degrees from true north, at `from`. */
  get bearing(): number {
    return ((geodesic(this.from, this.to).azi1 ?? 0) + 360) % 360;
  }
}

/** `start` only saves work, and memory: it is the `end` of the edge before. */
export const createEdge = (
  from: LonLat,
  to: LonLat,
  start = toVector(from),
): Edge => new Edge(from, to, start);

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
