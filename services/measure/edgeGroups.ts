import {cross, minus, unit, type Vector} from '../geometry/sphere';
import type {Edge} from './edge';
import {ON_CIRCLE} from './meetingPoint';

const SMALL_GROUP = 16;
const TRIES = 12;
const GOLDEN_RATIO = 0.6180339887;

/** Six numbers an edge, side by side, since every cut reads them all. */
const packEnds = (ring: Edge[]): Float64Array => {
  const ends = new Float64Array(6 * ring.length);
  let at = 0;
  for (const {start, end} of ring) {
    ends[at++] = start.x;
    ends[at++] = start.y;
    ends[at++] = start.z;
    ends[at++] = end.x;
    ends[at++] = end.y;
    ends[at++] = end.z;
  }
  return ends;
};

/** An edge that reaches the great circle belongs to both sides. */
const sidesOf = (
  ends: Float64Array,
  group: number[],
  {x, y, z}: Vector,
): number[][] => {
  const left = [];
  const right = [];
  // Read once, since an import costs a call at each use.
  const margin = ON_CIRCLE;
  for (let member = 0; member < group.length; member++) {
    const index = group[member];
    const at = 6 * index;
    const startSide = x * ends[at] + y * ends[at + 1] + z * ends[at + 2];
    const endSide = x * ends[at + 3] + y * ends[at + 4] + z * ends[at + 5];
    if (startSide >= -margin || endSide >= -margin) {
      left.push(index);
    }
    if (startSide <= margin || endSide <= margin) {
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
const split = (
  ring: Edge[],
  ends: Float64Array,
  group: number[],
): number[][] | undefined => {
  let best;
  let pairsLeft = 0.9;
  for (let attempt = 0; attempt < TRIES && pairsLeft > 0.65; attempt++) {
    const sides = sidesOf(ends, group, cutFor(ring, group, attempt));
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
  const ends = packEnds(ring);
  const waiting = [ring.map((_, index) => index)];
  for (let group = waiting.pop(); group; group = waiting.pop()) {
    const sides =
      group.length > SMALL_GROUP ? split(ring, ends, group) : undefined;
    if (sides) {
      waiting.push(...sides);
    } else {
      yield group;
    }
  }
}
