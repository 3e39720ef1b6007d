import type {Vertex} from '../../../models/measurement';
import {clamp, sumOf} from '../../../utils/numbers';
import {distance, localPlane, type Point} from '../../geometry/localPlane';
import {medianOf, signedArea, toSpots, type Spot} from './spots';

/** The area gained, in m², when the error at one time is one deviation east or north. */
interface Pull extends Point {
  time: number;
}

/** In this time an error's correlation falls to 1/e. */
const DRIFT_MS = 60_000;
/** Along one axis. An exact 68% radius is 1.5, but reported ones have a floor: see docs/gps.md. */
const ACCURACY_IN_DEVIATIONS = 1.9;
const DEVIATIONS_FOR_95 = 1.96;
const WALKING_MS_PER_M = 750;
const PIECES_PER_DRIFT = 6;
const MOST_PIECES = 200;

const pullsOf = (ring: Spot[], sign: number): Pull[] => {
  const sides = ring.map((from, at) => {
    const to = ring[(at + 1) % ring.length];
    const isWalked = Boolean(from.walked) && to.walked === 'along';
    return {from, to, isWalked, takenMs: (to.time ?? NaN) - (from.time ?? NaN)};
  });
  const paces = sides
    .filter(side => side.isWalked && side.takenMs > 0)
    .map(({from, to, takenMs}) => takenMs / distance(from, to));
  const msPerM = Math.min(
    medianOf(paces) ?? WALKING_MS_PER_M,
    10 * WALKING_MS_PER_M,
  );
  const outward = (sign * Math.sign(signedArea(ring))) / ACCURACY_IN_DEVIATIONS;

  return sides.flatMap(({from, to, isWalked, takenMs}) => {
    const pull = (share: number, accuracyM = 0, time = NaN): Pull => ({
      x: (to.y - from.y) * outward * share * accuracyM,
      y: (from.x - to.x) * outward * share * accuracyM,
      time,
    });
    // A straight side has only its ends' errors; along a walked one they average out.
    if (!isWalked || Number.isNaN(takenMs)) {
      return [from, to].map(end => pull(0.5, end.accuracyM, end.time));
    }
    // Time spent waiting averages nothing, and the side that closes a lap ends before it began.
    const usualMs = distance(from, to) * msPerM;
    const walkedMs = takenMs > 0 ? Math.min(takenMs, 2 * usualMs) : usualMs;
    const count = clamp(
      Math.ceil((PIECES_PER_DRIFT * walkedMs) / DRIFT_MS),
      1,
      MOST_PIECES,
    );
    return Array.from({length: count}, (_, piece) => {
      const along = (piece + 0.5) / count;
      const accuracyM =
        (from.accuracyM ?? 0) * (1 - along) + (to.accuracyM ?? 0) * along;
      return pull(1 / count, accuracyM, (from.time ?? 0) + walkedMs * along);
    });
  });
};

/** Sums over all pairs in one pass, which a correlation that fades exponentially allows. */
const varianceOf = (pulls: Pull[]): number => {
  let variance = sumOf(pulls, ({x, y}) => x * x + y * y);
  let earlier: Pull = {x: 0, y: 0, time: -Infinity};
  const timed = pulls.filter(({time}) => !Number.isNaN(time));
  for (const {x, y, time} of timed.sort((a, b) => a.time - b.time)) {
    const fade = Math.exp((earlier.time - time) / DRIFT_MS);
    variance += 2 * fade * (x * earlier.x + y * earlier.y);
    earlier = {x: x + fade * earlier.x, y: y + fade * earlier.y, time};
  }
  return variance;
};

/** The 95% margin, in m², of an outline less its cut-outs. Null with no GPS point. */
export const areaMargin = (rings: Vertex[][]): number | null => {
  const hasGps = (ring: Vertex[]) =>
    ring.length >= 3 && ring.some(({accuracyM}) => accuracyM);
  if (!rings.some(hasGps) || rings[0].length < 3) {
    return null;
  }
  const plane = localPlane(rings[0][0].position);
  const pulls = rings.flatMap((ring, at) =>
    hasGps(ring) ? pullsOf(toSpots(ring, plane), at === 0 ? 1 : -1) : [],
  );
  return DEVIATIONS_FOR_95 * Math.sqrt(Math.max(0, varianceOf(pulls)));
};
