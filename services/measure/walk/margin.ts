import type {Vertex} from '../../../models/measurement';
import {sumOf} from '../../../utils/numbers';
import {metresBetween} from '../../geometry/localPlane';

export const areaMargin = (rings: Vertex[][]): number | null =>
  Math.sqrt(
    sumOf(
      rings.flatMap(ring =>
        ring.map(
          ({position, accuracyM = 0}, at) =>
            accuracyM *
            metresBetween(position, ring[(at + 1) % ring.length].position),
        ),
      ),
      part => part * part,
    ),
  ) || null;
