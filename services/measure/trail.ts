import {weakMapMemoize} from 'reselect';
import type {LonLat} from '../../models/geo';
import type {Vertex} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {SPHERE_RADIUS_M, cross, dot, minus, toVector} from '../geometry/sphere';
import {createEdge} from './edge';
import type {Outline} from './outline';

/**
 * What has been walked since the last Start or Resume, newest first. Each link
 * carries the sums so far, so that a fix costs the same however long the walk is.
 */
export interface Trail {
  vertex: Vertex;
  previous: Trail | null;
  first: LonLat;
  count: number;
  gaps: number;
  lengthM: number;
  /** Signed: what a straight side back to `first` would enclose. */
  sweptM2: number;
}

const triangleM2 = (...corners: LonLat[]): number => {
  const [a, b, c] = corners.map(toVector);
  const volume = dot(a, cross(minus(b, a), minus(c, a)));
  return (
    2 *
    SPHERE_RADIUS_M ** 2 *
    Math.atan2(volume, 1 + dot(a, b) + dot(b, c) + dot(c, a))
  );
};

const linked = (previous: Trail | null, vertex: Vertex): Trail => {
  const to = vertex.position;
  const from = previous?.vertex.position ?? to;
  const {
    first = to,
    count = 0,
    gaps = 0,
    lengthM = 0,
    sweptM2 = 0,
  } = previous ?? {};
  // Frozen, so that the store does not follow the whole chain to freeze it.
  return Object.freeze({
    vertex,
    previous,
    first,
    count: count + 1,
    gaps: gaps + Number(vertex.walked === 'gap'),
    lengthM: lengthM + createEdge(from, to).lengthM,
    sweptM2: sweptM2 + triangleM2(first, from, to),
  });
};

export const extendTrail = (
  trail: Trail | null,
  vertices: Vertex[],
): Trail | null => vertices.reduce<Trail | null>(linked, trail);

/** Oldest first, leaving out the first `skipped`. */
export const trailVertices = (trail: Trail | null, skipped = 0): Vertex[] => {
  const vertices = [];
  for (let link = trail; link && link.count > skipped; link = link.previous) {
    vertices.push(link.vertex);
  }
  return vertices.reverse();
};

const trailAlong = weakMapMemoize((ring: Vertex[]) => extendTrail(null, ring));

const joined = (before: Trail, after: Trail): Trail => {
  const bridge = linked(before, {position: after.first});
  return {
    ...after,
    first: before.first,
    gaps: before.gaps + after.gaps,
    lengthM: bridge.lengthM + after.lengthM,
    sweptM2:
      bridge.sweptM2 +
      after.sweptM2 +
      triangleM2(before.first, after.first, after.vertex.position),
  };
};

export interface WalkFigures {
  start: LonLat | null;
  gaps: number;
  /** Of the ring that is being walked, as far as it has come. */
  lengthM: number;
  /** Net, if the walk ended here. Knots are not looked for until it does. */
  areaM2: number | null;
}

export const walkFigures = (
  {type, rings, parts}: Outline,
  openRing: number,
  trail: Trail | null,
): WalkFigures => {
  const placed = trailAlong(rings[openRing]);
  const {
    first = null,
    gaps = 0,
    lengthM = 0,
    sweptM2 = 0,
  } = (placed && trail ? joined(placed, trail) : (placed ?? trail)) ?? {};
  const [gross, ...cutOuts] = parts.map(({areaM2}, ring) =>
    ring === openRing ? Math.abs(sweptM2) : (areaM2 ?? 0),
  );
  return {
    start: first,
    gaps,
    lengthM,
    areaM2:
      type === 'area' ? Math.max(0, gross - sumOf(cutOuts, Number)) : null,
  };
};
