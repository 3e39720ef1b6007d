import {blend, dot, minus, unit, type Vector} from '../geometry/sphere';
import type {Edge} from './edge';

/** In earth radii: under a micrometre, and well above rounding error. */
export const ON_CIRCLE = 1e-13;

/** For a point that is known to be on the edge's great circle. */
const isBetweenEnds = (edge: Edge, point: Vector): boolean =>
  dot(minus(point, edge.start), minus(point, edge.end)) <=
  ON_CIRCLE * edge.angle;

export const liesOn = (edge: Edge, point: Vector): boolean =>
  Math.abs(dot(edge.normal, point)) <= ON_CIRCLE && isBetweenEnds(edge, point);

/** An edge lies within half its length of the middle of its chord. */
const areFarApart = (a: Edge, b: Edge): boolean => {
  const x = a.start.x + a.end.x - b.start.x - b.end.x;
  const y = a.start.y + a.end.y - b.start.y - b.end.y;
  const z = a.start.z + a.end.z - b.start.z - b.end.z;
  const reach = a.angle + b.angle + 10 * ON_CIRCLE;
  return x * x + y * y + z * z > reach * reach;
};

/** Where two great-circle edges cross or touch, if they do. */
export const meetingPoint = (a: Edge, b: Edge): Vector | undefined => {
  if (areFarApart(a, b)) {
    return undefined;
  }
  const {normal} = a;
  const startSide = dot(normal, b.start);
  const endSide = dot(normal, b.end);
  if (
    (startSide > ON_CIRCLE && endSide > ON_CIRCLE) ||
    (startSide < -ON_CIRCLE && endSide < -ON_CIRCLE)
  ) {
    return undefined;
  }
  const startGap = Math.abs(startSide);
  const endGap = Math.abs(endSide);
  if (startGap > ON_CIRCLE && endGap > ON_CIRCLE) {
    const point = unit(blend(b.start, endGap, b.end, startGap));
    return isBetweenEnds(a, point) ? point : undefined;
  }
  return (
    [b.start, b.end].find(point => liesOn(a, point)) ??
    [a.start, a.end].find(point => liesOn(b, point))
  );
};

/** The indices of the only edges that can meet one: those that may reach its great circle. */
export const reachingCircleOf = (
  {normal: {x, y, z}}: Edge,
  edges: Edge[],
): number[] => {
  const indices = [];
  const margin = 10 * ON_CIRCLE;
  for (let index = 0; index < edges.length; index++) {
    const {start, angle} = edges[index];
    const startSide = x * start.x + y * start.y + z * start.z;
    // No edge reaches further than it is long.
    if (startSide <= angle + margin && -startSide <= angle + margin) {
      indices.push(index);
    }
  }
  return indices;
};
