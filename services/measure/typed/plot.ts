import type {LonLat} from '../../../models/geo';
import {isSameSpot} from '../edge';
import type {Leg} from './leg';
import type {Row} from './table';
import {
  closureOf,
  comesBack,
  layOut,
  type Closure,
  type Traverse,
} from './traverse';

export interface Typed {
  positions: LonLat[];
  /** Only a measurement's own CSV has any. */
  cutOuts: LonLat[][];
  /** It came back to its beginning, and the doubled corner was left out. */
  isClosed: boolean;
  /** For legs that came back. */
  closure: Closure | null;
}

/** Of their length, the most by which legs that say they return can miss. */
const WORST_BLUNDER = 1 / 4;

/** Gathers positions and legs into a shape. */
export const createPlot = (start: LonLat | null) => {
  const cutOuts = new Map<string, LonLat[]>();
  let positions: LonLat[] = [];
  let legs: Leg[] = [];
  let traverse: Traverse | null = null;
  let legEnd: LonLat | undefined;
  let measurement: Row['measurement'];
  /** The legs that only lead from a landmark to the parcel. */
  let tie: 'none' | 'ended' | 'dropped' = 'none';
  let isClosed = false;
  let hasEnded = false;

  const assertOpen = (): void => {
    if (hasEnded) {
      throw new Error(
        'the deed is already back at its beginning: enter one parcel at a time',
      );
    }
  };

  return {
    positions: (): LonLat[] => positions,

    addPosition: (position: LonLat, of?: Row['measurement']): void => {
      assertOpen();
      if (of && measurement && of.name !== measurement.name) {
        throw new Error(
          `"${of.name}" is a second measurement: paste the rows of one at a time`,
        );
      }
      measurement = of;
      traverse = null;
      if (of && Number(of.ring) > 0) {
        const cutOut = cutOuts.get(of.ring) ?? [];
        cutOuts.set(of.ring, cutOut);
        cutOut.push(position);
      } else {
        positions.push(position);
      }
    },

    addLeg: (leg: Leg): void => {
      assertOpen();
      if (positions.length === 0) {
        if (!start) {
          throw new Error(
            'a leg needs somewhere to start: put a position on the line before',
          );
        }
        positions.push(start);
      }
      if (tie === 'ended') {
        tie = 'dropped';
        positions = positions.slice(-1);
        legs = [];
      }
      ({traverse, position: legEnd} = layOut(
        traverse,
        positions[positions.length - 1],
        leg,
      ));
      positions.push(legEnd);
      legs.push(leg);
    },

    /** "To the point of beginning" ends a deed, or else the legs that only lead to its parcel. */
    reachBeginning: (): void => {
      const {misclosureM, traverseM} = closureOf(positions, legs);
      hasEnded =
        tie === 'dropped' ||
        (legs.length > 2 && misclosureM <= WORST_BLUNDER * traverseM);
      if (!hasEnded) {
        tie = 'ended';
      }
    },

    close: (): void => {
      isClosed = true;
    },

    finish: (): Typed => {
      const isRepeated =
        positions.length > 3 &&
        !traverse &&
        isSameSpot(positions[0], positions[positions.length - 1]);
      const ring = isRepeated ? positions.slice(0, -1) : positions;
      const returns =
        ring[ring.length - 1] === legEnd && (hasEnded || comesBack(ring, legs));
      return {
        positions: returns ? ring.slice(0, -1) : ring,
        cutOuts: [...cutOuts.values()],
        isClosed:
          isClosed || isRepeated || returns || Boolean(measurement?.hasSide),
        closure: returns ? closureOf(ring, legs) : null,
      };
    },
  };
};
