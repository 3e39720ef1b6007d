import type {Vertex} from '../../../models/measurement';
import {clamp} from '../../../utils/numbers';
import {localPlane, type Point} from '../../geometry/localPlane';
import {findCrossings} from '../crossings';
import {SAME_SPOT_M, createEdge, isSameSpot, type Edge} from '../edge';
import {areaOf, blurOf, triangleArea} from './spots';

interface Rule {
  /** Of the area, for one loop. */
  largestShare: number;
  /** Whether tapped, typed and single GPS points have to stay. */
  keepsPlaced: boolean;
}

/** Of the area: all loops together, and so also a knot that GPS error explains. */
const MOST_LOST = 0.15;
const MOST_ROUNDS = 20;

/** Reuses the edges that it is given, since solving them is most of the work. */
const edgesOf = (ring: Vertex[], known: Edge[]): Edge[] => {
  const leaving = new Map(known.map(edge => [edge.from, edge]));
  return ring.map(({position}, at) => {
    const edge = leaving.get(position);
    const to = ring[(at + 1) % ring.length].position;
    return edge?.to === to ? edge : createEdge(position, to);
  });
};

/** Unsigned, so that two lobes cannot cancel. Stops counting at `limitM2`. */
const loopArea = (
  points: Point[],
  apex: Point,
  from: number,
  to: number,
  limitM2: number,
): number => {
  let areaM2 = 0;
  for (let at = from; at < to && areaM2 <= limitM2; at++) {
    areaM2 += Math.abs(
      triangleArea(
        apex,
        points[at % points.length],
        points[(at + 1) % points.length],
      ),
    );
  }
  return areaM2;
};

/** Cuts each small loop off at its crossing, and says whether any crossing is left. */
export const cutSmallLoops = (
  given: Vertex[],
  {largestShare, keepsPlaced}: Rule,
  knownEdges: Edge[] = [],
): {ring: Vertex[]; isCrossed: boolean} => {
  const {toPoint} = localPlane(given[0].position);
  const knotM2 = (3 * blurOf(given)) ** 2;
  let ring = given;
  let edges = knownEdges;
  let lostM2 = 0;
  for (let round = 0; round < MOST_ROUNDS; round++) {
    edges = edgesOf(ring, edges);
    const crossings = findCrossings(
      edges.filter(edge => edge.lengthM >= SAME_SPOT_M),
    );
    if (crossings.length === 0) {
      return {ring, isCrossed: false};
    }
    const count = ring.length;
    const places = new Map(edges.map((edge, at) => [edge, at]));
    const points = ring.map(({position}) => toPoint(position));
    const wholeM2 = areaOf(points);
    const largestM2 = clamp(
      knotM2,
      largestShare * wholeM2,
      MOST_LOST * wholeM2,
    );
    const loops = crossings.flatMap(({position, edges: pair}) => {
      const [a, b] = pair.map(edge => places.get(edge) ?? 0);
      return [
        [a + 1, b],
        [b + 1, a + count],
      ]
        .map(([from, to]) => ({
          position,
          from,
          to,
          areaM2: loopArea(points, toPoint(position), from, to, largestM2),
        }))
        .filter(({areaM2}) => areaM2 <= largestM2);
    });
    const replaced = new Map<number, Vertex[]>();
    for (const {position, from, to, areaM2} of loops.sort(
      (a, b) => b.to - b.from - (a.to - a.from),
    )) {
      const inside = Array.from(
        {length: to - from + 1},
        (_, at) => (from + at) % count,
      );
      const going = inside.filter(at => !keepsPlaced || ring[at].walked);
      if (
        lostM2 + areaM2 <= MOST_LOST * wholeM2 &&
        going.length > 0 &&
        !inside.some(at => replaced.has(at))
      ) {
        lostM2 += areaM2;
        going.forEach(at => replaced.set(at, []));
        if (going.length === inside.length) {
          replaced.set(inside[0], [{...ring[inside[0]], position}]);
        }
      }
    }
    const left = ring
      .flatMap((vertex, at) => replaced.get(at) ?? vertex)
      .filter(
        (vertex, at, all) =>
          (keepsPlaced && !vertex.walked) ||
          !isSameSpot(vertex.position, all[(at + 1) % all.length].position),
      );
    if (replaced.size === 0 || left.length < 3) {
      break;
    }
    ring = left;
  }
  return {ring, isCrossed: true};
};
