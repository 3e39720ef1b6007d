import {sumOf} from '../../utils/numbers';
import {createEdge, type Edge} from './edge';

const spansAlong = (rings: Edge[][], lon: number) =>
  rings
    .flatMap(edges =>
      edges.filter(({from, to}) => from[0] === lon && to[0] === lon),
    )
    .map(({from, to}) => ({
      south: Math.min(from[1], to[1]),
      north: Math.max(from[1], to[1]),
    }));

/** Files cut a polygon in two at 180°. Neither side of that cut is perimeter. */
export const seamLength = (rings: Edge[][]): number => {
  const westSpans = spansAlong(rings, -180);
  return sumOf(spansAlong(rings, 180), east =>
    sumOf(westSpans, west => {
      const south = Math.max(east.south, west.south);
      const north = Math.min(east.north, west.north);
      return south < north
        ? 2 * createEdge([180, south], [180, north]).lengthM
        : 0;
    }),
  );
};
