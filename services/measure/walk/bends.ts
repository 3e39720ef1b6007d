import type {Point} from '../../geometry/localPlane';
import {footOn, type LineFitter} from './lines';
import {distanceToSide} from './spots';

export interface Detail {
  /** Nothing of the path may lie further than this from its side. */
  toleranceM: number;
  /** The misfit that one more side has to save. */
  sideCostM3: number;
}

/** Limits that keep the work linear on any path. */
const LONGEST_PIECE = 256;
const MOST_OPEN_SIDES = 100;

/** The point that strays furthest from the chord, if beyond the tolerance. */
const strayIn = (
  path: Point[],
  from: number,
  to: number,
  toleranceM: number,
  chord = [path[from], path[to]],
): number | undefined => {
  let furthest;
  let furthestM = toleranceM;
  for (let at = from + 1; at < to; at++) {
    const strayM = distanceToSide(path[at], chord[0], chord[1]);
    if (strayM > furthestM) {
      furthest = at;
      furthestM = strayM;
    }
  }
  return furthest;
};

/** Douglas and Peucker's points after `from`: the only places worth trying. */
const candidatesIn = (
  path: Point[],
  from: number,
  to: number,
  toleranceM: number,
): number[] => {
  const cut =
    to - from > LONGEST_PIECE
      ? Math.floor((from + to) / 2)
      : strayIn(path, from, to, toleranceM);
  return cut === undefined
    ? [to]
    : candidatesIn(path, from, cut, toleranceM).concat(
        candidatesIn(path, cut, to, toleranceM),
      );
};

/** The ends of the sides that cost least in all, by pruned dynamic programming. */
const cheapestEnds = (
  places: number[],
  {misfit}: LineFitter,
  sideCostM3: number,
): number[] => {
  const costs = [0];
  const starts = [0];
  let open = [0];
  for (let end = 1; end < places.length; end++) {
    const offers = open.map(
      start => costs[start] + misfit(places[start], places[end]),
    );
    const least = Math.min(...offers);
    costs.push(least + sideCostM3);
    starts.push(open[offers.indexOf(least)]);
    open = open
      .filter((_, at) => offers[at] < costs[end])
      .slice(-MOST_OPEN_SIDES);
    open.push(end);
  }
  const ends = [];
  for (let end = places.length - 1; end > 0; end = starts[end]) {
    ends.push(places[end]);
  }
  return ends.reverse();
};

/** Where the path's straight sides begin and end, as indices from first to last. */
export const bendsOf = (
  path: Point[],
  fitter: LineFitter,
  {toleranceM, sideCostM3}: Detail,
): number[] => {
  const endsIn = (from: number, to: number, cost: number): number[] => {
    const places = [
      from,
      ...candidatesIn(path, from, to, Math.cbrt(cost) / 10),
    ];
    return cheapestEnds(places, fitter, cost).flatMap((end, at, ends) => {
      // A narrow notch, or a turn back along the same line, adds little misfit.
      const start = ends[at - 1] ?? from;
      const line = fitter.line(start, end);
      const stray = strayIn(path, start, end, toleranceM, [
        footOn(line, path[start]),
        footOn(line, path[end]),
      ]);
      const finer = Math.max(cost, sideCostM3 / 4) / 4;
      return stray === undefined
        ? end
        : [...endsIn(start, stray, finer), ...endsIn(stray, end, finer)];
    });
  };
  return [0, ...endsIn(0, path.length - 1, sideCostM3)];
};
