import type {Vertex} from '../../../models/measurement';
import {metresBetween} from '../../geometry/localPlane';
import {WORST_ACCURACY_M} from './gate';
import {USUAL_ACCURACY_M, medianOf} from './spots';
import {endWalk, startWalk, stepWalk} from './step';

export type TrackPoint = Omit<Vertex, 'walked'>;

/** Fixes further apart than this say nothing about one another. */
const LONGEST_INTERVAL_MS = 15_000;
/** Fewer points are a drawn line or a list of corners, and each of them counts. */
const FEWEST_FIXES = 20;
const SPIKE_LENGTHS = [1, 2, 3];

const recorded = (points: TrackPoint[]): Vertex[] => {
  const usualM = medianOf(points.flatMap(({accuracyM}) => accuracyM ?? []));
  const ring: Vertex[] = [];
  let state = startWalk();
  for (const {
    position,
    accuracyM = usualM ?? USUAL_ACCURACY_M,
    time = NaN,
  } of points) {
    const step = stepWalk(state, {position, accuracyM, time});
    state = step.state;
    ring.push(...step.added);
  }
  ring.push(...endWalk(state));
  // The accuracy that stood in for a missing one must not turn into a margin.
  return usualM === undefined
    ? ring.map(({position, time, walked}) => ({position, time, walked}))
    : ring;
};

/** With no speeds to go by, a jump is a few long steps that lead nowhere. */
const withoutSpikes = (points: TrackPoint[]): TrackPoint[] => {
  const apart = (from: number, to: number) =>
    points[to]
      ? metresBetween(points[from].position, points[to].position)
      : Infinity;
  const longM =
    10 + 5 * (medianOf(points.map((_, at) => apart(at, at + 1))) ?? 0);
  // A loop's wild first fixes: it leaps from them to where it later ends.
  const last = points.length - 1;
  const first = SPIKE_LENGTHS.filter(
    at =>
      apart(at - 1, at) > longM &&
      apart(at, last) < Math.min(2 * longM, apart(0, last)),
  ).pop();
  const kept = [];
  for (let at = first ?? 0; at <= last; at++) {
    kept.push(points[at]);
    if (apart(at, at + 1) > longM) {
      at += SPIKE_LENGTHS.find(count => apart(at, at + count + 1) < longM) ?? 0;
    }
  }
  return kept;
};

/** The vertices that recording would have made of a track's points. */
export const replay = (points: TrackPoint[]): Vertex[] => {
  const times = points.flatMap(({time}) => time ?? []);
  const intervals = times
    .map((time, at) => time - times[at - 1])
    .filter(interval => interval > 0);
  if (
    times.length > 0.9 * points.length &&
    intervals.length >= FEWEST_FIXES &&
    (medianOf(intervals) ?? 0) <= LONGEST_INTERVAL_MS
  ) {
    return recorded(points);
  }
  const usable = points.filter(
    ({accuracyM = 0}) => accuracyM <= WORST_ACCURACY_M,
  );
  return (usable.length < FEWEST_FIXES ? usable : withoutSpikes(usable)).map(
    (point, at) => ({
      ...point,
      walked: at === 0 ? 'start' : 'along',
    }),
  );
};
