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
    10 * blurM ** 2,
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

const furthestFrom = (spots: Spot[], from: Spot): Spot =>
  spots.reduce((furthest, spot) =>
    distance(from, spot) > distance(from, furthest) ? spot : furthest,
  );

const startingAt = (ring: Spot[], first: Spot): Spot[] => {
  const at = ring.indexOf(first);
  return [...ring.slice(at), ...ring.slice(0, at)];
};

/** A lap that was walked all round has no ends, so its start need not be a corner. */
const straightenedLap = (spots: Spot[], detail: Detail): Spot[] => {
  const corner = furthestFrom(spots, spots[0]);
  const ring = straightened(
    [...startingAt(spots, corner), corner],
    detail,
    true,
  );
  return startingAt(
    ring,
    ring.reduce((nearest, spot) =>
      distance(spots[0], spot) < distance(spots[0], nearest) ? spot : nearest,
    ),
  );
};

/** Replaces each stretch that was walked along with the straight sides that fit it. */
export const withStraightSides = (
  spots: Spot[],
  blurM: number,
  isRing: boolean,
): Spot[] => {
  const detail = detailFor(lengthOf(spots), blurM);
  if (isRing && spots.every(({walked}) => walked === 'along')) {
    return straightenedLap(spots, detail);
  }
  const stretches: Spot[][] = [];
  spots.forEach((spot, at) => {
    if (spot.walked === 'along' && spots[at - 1]?.walked) {
      stretches[stretches.length - 1].push(spot);
    } else {
      stretches.push([spot]);
    }
  });
  return stretches.flatMap(stretch => straightened(stretch, detail, false));
};
