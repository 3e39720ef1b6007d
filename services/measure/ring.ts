import type {ShapeType, Vertex} from '../../models/measurement';
import type {Vector} from '../geometry/sphere';
import {findCrossings, type Crossing} from './crossings';
import {SAME_SPOT_M, createEdge, hasLength, type Edge} from './edge';
import {sphericalArea} from './sphericalArea';

/** Edge `i` leaves vertex `i`. */
export interface MeasuredRing {
  vertices: Vertex[];
  edges: Edge[];
  isClosed: boolean;
  /** Some edge has no length. */
  hasRepeats: boolean;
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

const tally = (edges: Edge[]) => {
  let lengthM = 0;
  let shortestM = Infinity;
  for (let index = 0; index < edges.length; index++) {
    const own = edges[index].lengthM;
    lengthM += own;
    shortestM = own < shortestM ? own : shortestM;
  }
  return {lengthM, hasRepeats: shortestM < SAME_SPOT_M};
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
  const {lengthM, hasRepeats} = tally(edges);
  const ring = !isClosed ? [] : hasRepeats ? edges.filter(hasLength) : edges;
  // A repeated vertex makes neighbours of edges that an edit may part again.
  const suspects =
    previous?.isClosed && !previous.hasRepeats
      ? new Set(fresh.concat(...previous.crossings.map(met => met.edges)))
      : undefined;
  const crossings = findCrossings(ring, suspects);
  const hasArea = ring.length >= 3 && crossings.length === 0;
  return {
    vertices,
    edges,
    isClosed,
    crossings,
    hasRepeats,
    lengthM,
    areaM2: hasArea ? sphericalArea(ring) : null,
  };
};
