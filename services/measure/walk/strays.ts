import {distance} from '../../geometry/localPlane';
import {lengthOf, medianOf, type Spot} from './spots';

/** A receiver that is wrong for longer than this cannot be told from a right one. */
const LONGEST_STRAY_S = 30;

const secondsBetween = (
  {time: from = NaN}: Spot,
  {time: to = NaN}: Spot,
): number => Math.max(1, (to - from) / 1000);

/**
 * Drops each short stretch that was both reached and left by a jump. Recording
 * has to believe fixes that agree; only now is it clear that they were wrong.
 */
export const withoutStrays = (spots: Spot[]): Spot[] => {
  const speeds = spots.map(
    (spot, at) =>
      at && distance(spots[at - 1], spot) / secondsBetween(spots[at - 1], spot),
  );
  const usualSpeed = medianOf(speeds.filter(speed => speed > 0)) ?? Infinity;
  const jumps = spots.flatMap(({walked}, at) =>
    walked === 'gap' && speeds[at] > 3 * usualSpeed ? at : [],
  );
  const wholeM = lengthOf(spots);
  const kept = [0, ...jumps]
    .map((from, at) => spots.slice(from, jumps[at]))
    .filter(
      stretch =>
        stretch.some(({walked}) => !walked) ||
        secondsBetween(stretch[0], stretch[stretch.length - 1]) >
          LONGEST_STRAY_S ||
        lengthOf(stretch) > wholeM / 10,
    );
  return kept.length > 0 ? kept.flat() : spots;
};
