import {clamp} from '../../../utils/numbers';
import {distance} from '../../geometry/localPlane';
import {bendsOf, type Detail} from './bends';
import {footOn, lineFitter, meetingOf, type Line} from './lines';
import {lengthOf, movedTo, partWay, type Spot} from './spots';

/** A side's cost at which a circle gets 16 sides, or 9, is its length over this, cubed. */
const FINE = 160;
const COARSE = 60;

/** Follows the size of the shape, but keeps what is clearly more than error and no less. */
const detailFor = (lengthM: number, blurM: number): Detail => ({
  toleranceM: Math.min(1.25 * blurM, 1 + lengthM / 30),
  sideCostM3: clamp(
    (lengthM / FINE) ** 3,
    Math.min(blurM ** 3 / 20, (lengthM / COARSE) ** 3),
    4 * blurM ** 2,
  ),
});

/** Where two sides meet, near the spot at which the walk passed from one to the other. */
const cornerOf = (
  before: Line,
  after: Line,
  spot: Spot,
  toleranceM: number,
): Spot[] => {
  const meeting = meetingOf(before, after);
  if (
    distance(meeting, spot) <=
    Math.min(1.5 * toleranceM, before.lengthM / 2, after.lengthM / 2)
  ) {
    return [movedTo(spot, meeting)];
  }
  const [end, start] = [footOn(before, spot), footOn(after, spot)];
  const runsOn = distance(before.direction, after.direction) < 1;
  // A small step is drift. Sharing it out by length keeps the area.
  return distance(end, start) < (runsOn ? toleranceM : toleranceM / 10)
    ? [
        movedTo(
          spot,
          partWay(
            end,
            start,
            after.lengthM / (before.lengthM + after.lengthM || 1),
          ),
        ),
      ]
    : [movedTo(spot, end), movedTo(spot, start)];
};

/** A closed path ends with its first spot. An open one keeps both ends as they are. */
const straightened = (
  path: Spot[],
  detail: Detail,
  isClosed: boolean,
): Spot[] => {
  if (path.length < 3) {
    return path;
  }
  const fitter = lineFitter(path);
  const bends = bendsOf(path, fitter, detail);
  const lines = bends.slice(1).map((end, at) => fitter.line(bends[at], end));
  const corners = lines.flatMap((line, at) =>
    at === 0 && !isClosed
      ? path[0]
      : cornerOf(
          lines[at - 1] ?? lines[lines.length - 1],
          line,
          path[bends[at]],
          detail.toleranceM,
        ),
  );
  return isClosed ? corners : [...corners, path[path.length - 1]];
};

/** The ring, turned to begin at the spot that scores highest. */
const startingAtBest = (
  ring: Spot[],
  scoreOf: (spot: Spot) => number,
): Spot[] => {
  const first = ring.reduce(
    (best, spot, at) => (scoreOf(spot) > scoreOf(ring[best]) ? at : best),
    0,
  );
  return [...ring.slice(first), ...ring.slice(0, first)];
};

const stretchesOf = (spots: Spot[]): Spot[][] => {
  const starts = spots.flatMap((spot, at) =>
    spot.walked === 'along' && spots[at - 1]?.walked ? [] : at,
  );
  return starts.map((start, at) => spots.slice(start, starts[at + 1]));
};

/** Replaces each stretch that was walked along with the straight sides that fit it. */
export const withStraightSides = (
  spots: Spot[],
  blurM: number,
  isRing: boolean,
): Spot[] => {
  const detail = detailFor(lengthOf(spots), blurM);
  const open = (path: Spot[]) =>
    stretchesOf(path).flatMap(stretch => straightened(stretch, detail, false));
  const closed = (ring: Spot[]) =>
    straightened([...ring, ring[0]], detail, true);
  if (!isRing || spots[0].walked !== 'along') {
    return open(spots);
  }
  // Where a lap closes need be no corner, so it is cut at a join or at its far end.
  const ring = spots.every(({walked}) => walked === 'along')
    ? closed(startingAtBest(spots, spot => distance(spots[0], spot)))
    : open(startingAtBest(spots, ({walked}) => Number(walked !== 'along')));
  const inOrder = startingAtBest(ring, ({order}) => -order);
  const last = inOrder[inOrder.length - 1];
  const isFirstCorner =
    last.walked && distance(spots[0], last) < detail.toleranceM;
  return isFirstCorner ? [last, ...inOrder.slice(0, -1)] : inOrder;
};
