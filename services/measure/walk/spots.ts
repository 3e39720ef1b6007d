import type {Vertex} from '../../../models/measurement';
import {clamp} from '../../../utils/numbers';
import {distance, type LocalPlane, type Point} from '../../geometry/localPlane';

/** A vertex in a local plane. One that cleaning made or moved has no position yet. */
export type Spot = Point & Partial<Vertex> & {order: number};

export const toSpots = (ring: Vertex[], plane: LocalPlane): Spot[] =>
  ring.map((vertex, order) =>
    Object.assign(plane.toPoint(vertex.position), vertex, {order}),
  );

export const toVertices = (spots: Spot[], plane: LocalPlane): Vertex[] =>
  spots.map(
    ({x, y, order: _, position = plane.toPosition({x, y}), ...rest}) => ({
      position,
      ...rest,
    }),
  );

export const movedTo = (spot: Spot, {x, y}: Point): Spot => ({
  ...spot,
  x,
  y,
  position: undefined,
});

export const partWay = (from: Point, to: Point, share: number): Point => ({
  x: from.x + (to.x - from.x) * share,
  y: from.y + (to.y - from.y) * share,
});

export const distanceToSide = (
  point: Point,
  from: Point,
  to: Point,
): number => {
  const x = to.x - from.x;
  const y = to.y - from.y;
  const share =
    ((point.x - from.x) * x + (point.y - from.y) * y) / (x * x + y * y || 1);
  return distance(point, partWay(from, to, clamp(share, 0, 1)));
};

/** Positive where the three run anticlockwise. */
export const triangleArea = (a: Point, b: Point, c: Point): number =>
  ((b.x - a.x) * (c.y - a.y) - (b.y - a.y) * (c.x - a.x)) / 2;

export const signedArea = (ring: Point[]): number =>
  ring.reduce(
    (sum, point, at) => at && sum + triangleArea(ring[0], ring[at - 1], point),
    0,
  );

export const areaOf = (ring: Point[]): number => Math.abs(signedArea(ring));

export const lengthOf = (path: Point[]): number =>
  path.reduce((sum, point, at) => at && sum + distance(path[at - 1], point), 0);

export const medianOf = (values: number[]): number | undefined =>
  Float64Array.from(values).sort()[Math.floor(values.length / 2)];

/** What a phone gives in the open, for tracks and browsers that do not say. */
export const USUAL_ACCURACY_M = 4;

/** The size of detail that a walk cannot tell from error. */
export const blurOf = (ring: Partial<Vertex>[]): number =>
  Math.max(
    // Even with a survey receiver, nobody walks straighter than this.
    0.5,
    medianOf(
      ring
        .filter(({walked}) => walked)
        .map(({accuracyM}) => accuracyM || USUAL_ACCURACY_M),
    ) ?? 0,
  );
