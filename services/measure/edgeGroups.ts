import {cross, dot, minus, unit, type Vector} from '../../utils/sphere';
import type {Edge} from './edge';
import {ON_CIRCLE} from './meetingPoint';

const SMALL_GROUP = 16;
const TRIES = 12;
const GOLDEN_RATIO = 0.6180339887;

/** An edge that reaches the great circle belongs to both sides. */
const sidesOf = (ring: Edge[], group: number[], normal: Vector): number[][] => {
  const left = [];
  const right = [];
  for (const index of group) {
    const startSide = dot(normal, ring[index].start);
    const endSide = dot(normal, ring[index].end);
    if (startSide >= -ON_CIRCLE || endSide >= -ON_CIRCLE) {
      left.push(index);
    }
    if (startSide <= ON_CIRCLE || endSide <= ON_CIRCLE) {
      right.push(index);
    }
  }
  return [left, right];
};

/**
 * A cut between two edges suits a smooth outline. A cut along an edge suits
 * long edges side by side, whose bounding boxes would all overlap.
 */
const cutFor = (ring: Edge[], group: number[], attempt: number): Vector => {
  const [one, other] = [0.25, 0.75].map(share => {
    const place = (share + attempt * GOLDEN_RATIO) % 1;
    return ring[group[Math.floor(place * group.length)]];
  });
  return [
    unit(minus(one.start, other.start)),
    one.normal,
    cross(one.normal, one.start),
  ][attempt % 3];
};

/** Two groups with fewer pairs between them, if a cut gives that. */
const split = (ring: Edge[], group: number[]): number[][] | undefined => {
  let best;
  let pairsLeft = 0.9;
  for (let attempt = 0; attempt < TRIES && pairsLeft > 0.65; attempt++) {
    const sides = sidesOf(ring, group, cutFor(ring, group, attempt));
    const share =
      (sides[0].length ** 2 + sides[1].length ** 2) / group.length ** 2;
    if (share < pairsLeft) {
      best = sides;
      pairsLeft = share;
    }
  }
  return best;
};

/** Small groups of edge indices. Any two edges that meet share a group. */
export function* edgeGroups(ring: Edge[]): Generator<number[]> {
  const waiting = [ring.map((_, index) => index)];
  for (let group = waiting.pop(); group; group = waiting.pop()) {
    const sides = group.length > SMALL_GROUP ? split(ring, group) : undefined;
    if (sides) {
      waiting.push(...sides);
    } else {
      yield group;
    }
  }
}
