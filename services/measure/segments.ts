import type {Place} from '../../models/measurement';
import type {Edge} from './edge';
import {pointNumber, type Outline} from './outline';

export interface Segment extends Place {
  edge: Edge;
  fromPoint: number;
  toPoint: number;
  /** From the first vertex of its ring to its own end. */
  totalM: number;
}

export const segmentsOf = (outline: Outline): Segment[] =>
  outline.parts.flatMap(({edges, vertices}, ring) => {
    const first = pointNumber(outline, {ring, index: 0});
    let totalM = 0;
    return edges.map((edge, index) => ({
      ring,
      index,
      edge,
      fromPoint: first + index,
      toPoint: first + ((index + 1) % vertices.length),
      totalM: (totalM += edge.lengthM),
    }));
  });
