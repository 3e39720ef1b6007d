import type {ShapeType, Vertex} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import type {Vector} from '../geometry/sphere';
import {findCrossings, type Crossing} from './crossings';
import {createEdge, hasLength, type Edge} from './edge';
import {sphericalArea} from './sphericalArea';

/** Edge `i` leaves vertex `i`. */
export interface MeasuredRing {
  vertices: Vertex[];
  edges: Edge[];
  isClosed: boolean;
  crossings: Crossing[];
  lengthM: number;
  /** Null unless the ring is closed and never crosses itself. */
  areaM2: number | null;
}

const edgesOf = (
  vertices: Vertex[],
  count: number,
  previous?: MeasuredRing,
) => {
  const known = previous?.edges ?? [];
  const shift = vertices.length - (previous?.vertices.length ?? 0);
  const edges: Edge[] = [];
  const fresh: Edge[] = [];
  let reached: Vector | undefined;
  for (let index = 0; index < count; index++) {
    const from = vertices[index].position;
    const to = vertices[(index + 1) % vertices.length].position;
    let edge =
      known[index]?.from === from
        ? known[index]
        : known[Math.max(0, index - shift)];
    if (edge?.from !== from || edge.to !== to) {
      edge = createEdge(from, to, reached);
      fresh.push(edge);
    }
    edges.push(edge);
    reached = edge.end;
  }
  return {edges, fresh};
};

/** `previous` only saves work: the edges that it shares are not solved again. */
export const measureRing = (
  vertices: Vertex[],
  type: ShapeType,
  previous?: MeasuredRing,
): MeasuredRing => {
  const isClosed = type === 'area' && vertices.length >= 3;
  if (previous?.vertices === vertices && previous.isClosed === isClosed) {
    return previous;
  }
  const count = isClosed ? vertices.length : vertices.length - 1;
  const {edges, fresh} = edgesOf(vertices, count, previous);
  const ring = isClosed ? edges.filter(hasLength) : [];
  // A repeated vertex makes neighbours of edges that an edit may part again.
  const suspects =
    previous?.isClosed && previous.edges.every(hasLength)
      ? new Set(fresh.concat(...previous.crossings.map(met => met.edges)))
      : undefined;
  const crossings = findCrossings(ring, suspects);
  const hasArea = ring.length >= 3 && crossings.length === 0;
  return {
    vertices,
    edges,
    isClosed,
    crossings,
    lengthM: sumOf(edges, edge => edge.lengthM),
    areaM2: hasArea ? sphericalArea(ring) : null,
  };
};
