import type {Shape} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {findCrossings, type Crossing} from './crossings';
import {SAME_SPOT_M, createEdge, type Edge} from './edge';
import {ellipsoidArea} from './ellipsoidArea';
import {sphericalArea} from './sphericalArea';

export interface Figures {
  isArea: boolean;
  selfIntersects: boolean;
  /** For an area, the perimeter. */
  lengthM: number;
  /** Null for a line, under three vertices, and where the ring crosses itself. */
  areaM2: number | null;
  ellipsoidAreaM2: number | null;
}

/** A measured shape. Edge `i` leaves vertex `i`. */
export interface Outline extends Shape, Figures {
  edges: Edge[];
  crossings: Crossing[];
}

const isRing = ({type, vertices}: Shape): boolean =>
  type === 'area' && vertices.length >= 3;

const hasLength = (edge: Edge): boolean => edge.lengthM >= SAME_SPOT_M;

const edgesOf = (shape: Shape, previous?: Outline) => {
  const {vertices} = shape;
  const known = previous?.edges ?? [];
  const shift = vertices.length - (previous?.vertices.length ?? 0);
  const count = isRing(shape) ? vertices.length : vertices.length - 1;
  const edges: Edge[] = [];
  const fresh: Edge[] = [];
  for (let index = 0; index < count; index++) {
    const from = vertices[index];
    const to = vertices[(index + 1) % vertices.length];
    let edge =
      known[index]?.from === from ? known[index] : known[index - shift];
    if (edge?.from !== from || edge.to !== to) {
      edge = createEdge(from, to);
      fresh.push(edge);
    }
    edges.push(edge);
  }
  return {edges, fresh};
};

/** `previous` only saves work: the edges that it shares are not solved again. */
export const measureShape = (shape: Shape, previous?: Outline): Outline => {
  const {edges, fresh} = edgesOf(shape, previous);
  const ring = isRing(shape) ? edges.filter(hasLength) : [];
  // A repeated vertex makes neighbours of edges that an edit may part again.
  const suspects =
    previous?.isArea && previous.edges.every(hasLength)
      ? new Set(fresh.concat(...previous.crossings.map(met => met.edges)))
      : undefined;
  const crossings = findCrossings(ring, suspects);
  const hasArea = ring.length >= 3 && crossings.length === 0;
  return {
    type: shape.type,
    vertices: shape.vertices,
    edges,
    crossings,
    isArea: isRing(shape),
    selfIntersects: crossings.length > 0,
    lengthM: sumOf(edges, edge => edge.lengthM),
    areaM2: hasArea ? sphericalArea(ring) : null,
    ellipsoidAreaM2: hasArea ? ellipsoidArea(ring) : null,
  };
};
