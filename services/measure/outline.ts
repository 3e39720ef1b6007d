import type {LonLat} from '../../models/geo';
import type {Place, Shape, Vertex} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {straysFrom} from './cutOuts';
import {ellipsoidArea} from './ellipsoidArea';
import {measureRing, type MeasuredRing} from './ring';
import {areaMargin} from './walk/margin';

export interface Figures {
  isArea: boolean;
  /** Also where a cut-out leaves the outline or overlaps another. */
  selfIntersects: boolean;
  /** For an area, the perimeter, with that of its cut-outs. */
  lengthM: number;
  /** Net. Null for a line, under three vertices, and where it intersects itself. */
  areaM2: number | null;
  ellipsoidAreaM2: number | null;
  /** The 95% margin of an area from GPS. */
  areaMarginM2: number | null;
}

/** Why a shape has no area, and where. */
export interface Flaw {
  kind: 'crossing' | 'crossedCutOut' | 'outside' | 'overlap';
  position: LonLat;
}

/** A measured shape, with a part for each ring. */
export interface Outline extends Shape, Figures {
  parts: MeasuredRing[];
  flaws: Flaw[];
}

const marked = (kind: Flaw['kind'], positions: LonLat[]): Flaw[] =>
  positions.map(position => ({kind, position}));

const flawsOf = (parts: MeasuredRing[]): Flaw[] => {
  const crossings = parts.flatMap((part, ring) =>
    marked(
      ring === 0 ? 'crossing' : 'crossedCutOut',
      part.crossings.map(({position}) => position),
    ),
  );
  if (crossings.length > 0 || parts[0].areaM2 === null) {
    return crossings;
  }
  const cutOuts = parts.slice(1).filter(({areaM2}) => areaM2 !== null);
  return cutOuts.flatMap(cutOut => [
    ...marked('outside', straysFrom(cutOut, parts[0], 'inside')),
    ...cutOuts.flatMap(other =>
      other === cutOut
        ? []
        : marked('overlap', straysFrom(cutOut, other, 'outside')),
    ),
  ]);
};

/** Without a cut-out that is still being started. */
export const wholeRings = (rings: Vertex[][]): Vertex[][] =>
  rings.filter(({length}, ring) => ring === 0 || length >= 3);

/** `previous` only saves work. A line has no cut-outs. */
export const measureShape = (shape: Shape, previous?: Outline): Outline => {
  const {type} = shape;
  const rings = type === 'line' ? shape.rings.slice(0, 1) : shape.rings;
  const parts = rings.map((vertices, ring) =>
    measureRing(vertices, type, previous?.parts[ring]),
  );
  const flaws = flawsOf(parts);
  const net = (areaOf: (part: MeasuredRing) => number): number | null =>
    parts[0].areaM2 === null || flaws.length > 0
      ? null
      : areaOf(parts[0]) - sumOf(parts.slice(1), areaOf);
  const areaM2 = net(part => part.areaM2 ?? 0);
  return {
    type,
    rings,
    parts,
    flaws,
    isArea: parts[0].isClosed,
    selfIntersects: flaws.length > 0,
    lengthM: sumOf(
      parts.filter((part, ring) => ring === 0 || part.isClosed),
      part => part.lengthM,
    ),
    areaM2,
    get ellipsoidAreaM2() {
      return net(({vertices}) => ellipsoidArea(vertices));
    },
    areaMarginM2: areaM2 === null ? null : areaMargin(wholeRings(rings)),
  };
};

/** Points count from 1 along the outline, and on through the cut-outs. */
export const pointNumber = ({rings}: Shape, {ring, index}: Place): number =>
  sumOf(rings.slice(0, ring), ({length}) => length) + index + 1;

export const pointCount = ({rings}: Shape): number =>
  sumOf(rings, ({length}) => length);
