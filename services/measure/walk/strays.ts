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
  const stretches = [0, ...jumps].map((from, at) =>
    spots.slice(from, jumps[at]),
  );
  const areShort = stretches.map(
    stretch =>
      stretch.every(({walked}) => walked) &&
      secondsBetween(stretch[0], stretch[stretch.length - 1]) <=
        LONGEST_STRAY_S &&
      lengthOf(stretch) < wholeM / 10,
  );
  // The first and the last have one jump, which a stray beside them already explains.
  const kept = stretches.filter(
    (_, at) =>
      !areShort[at] ||
      (at === 0 && areShort[1]) ||
      (at === jumps.length && areShort[at - 1]),
  );
  return kept.flat();
};
