import type {Geometry, Position} from 'geojson';
import type {Shape, Vertex} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import type {Figures} from './outline';
import {measureRing, type MeasuredRing} from './ring';
import {seamLength} from './seamLength';
import {coincide, vertexAt, withoutRepeats} from './vertices';

interface GeometryFigures extends Figures {
  /** Set where the geometry is one line, or one ring without holes. */
  simpleShape: Shape | null;
}

interface Part {
  type: Shape['type'];
  outline: MeasuredRing;
  isHole: boolean;
}

/**
 * Drops the closing vertex and any run out and back, such as the seam to the
 * pole by which a flat file draws Antarctica.
 */
const ringVertices = (positions: Position[]): Vertex[] => {
  const ring: Vertex[] = [];
  for (const vertex of withoutRepeats(
    [...positions, positions[0]].map(vertexAt),
  )) {
    if (ring.length > 1 && coincide(vertex, ring[ring.length - 2])) {
      ring.pop();
    } else {
      ring.push(vertex);
    }
  }
  let start = 0;
  let end = ring.length - 1;
  while (end - start > 2 && coincide(ring[start + 1], ring[end - 1])) {
    start++;
    end--;
  }
  return ring.slice(start, end);
};

const linePart = (positions: Position[]): Part => ({
  type: 'line',
  outline: measureRing(withoutRepeats(positions.map(vertexAt)), 'line'),
  isHole: false,
});

const polygonParts = (rings: Position[][]): Part[] =>
  rings.map((ring, index) => ({
    type: 'area',
    outline: measureRing(ringVertices(ring), 'area'),
    isHole: index > 0,
  }));

const partsOf = (geometry: Geometry): Part[] => {
  switch (geometry.type) {
    case 'LineString':
      return [linePart(geometry.coordinates)];
    case 'MultiLineString':
      return geometry.coordinates.map(linePart);
    case 'Polygon':
      return polygonParts(geometry.coordinates);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(polygonParts);
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf);
    default:
      return [];
  }
};

/** Parts are summed and holes subtracted. Null for points. */
export const measureGeometry = (geometry: Geometry): GeometryFigures | null => {
  const parts = partsOf(geometry);
  if (parts.length === 0) {
    return null;
  }
  const rings = parts.filter(({type}) => type === 'area');
  const selfIntersects = rings.some(
    ({outline}) => outline.crossings.length > 0,
  );
  const netArea = (figure: 'areaM2' | 'ellipsoidAreaM2'): number | null =>
    rings.length === 0 || selfIntersects
      ? null
      : Math.abs(
          sumOf(
            rings,
            ({outline, isHole}) => (isHole ? -1 : 1) * (outline[figure] ?? 0),
          ),
        );
  return {
    lengthM:
      sumOf(parts, ({outline}) => outline.lengthM) -
      seamLength(rings.flatMap(({outline}) => outline.edges)),
    areaM2: netArea('areaM2'),
    ellipsoidAreaM2: netArea('ellipsoidAreaM2'),
    areaMarginM2: null,
    isArea: rings.length === parts.length,
    selfIntersects,
    simpleShape:
      parts.length === 1
        ? {type: parts[0].type, rings: [parts[0].outline.vertices]}
        : null,
  };
};
