import type {Geometry, Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import type {Shape} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {wrapDegrees} from '../geometry/sphere';
import {isSameSpot} from './edge';
import {measureShape, type Figures, type Outline} from './outline';
import {seamLength} from './seamLength';

interface GeometryFigures extends Figures {
  /** Set where the geometry is one line, or one ring without holes. */
  simpleShape: Shape | null;
}

interface Part {
  outline: Outline;
  isHole: boolean;
}

export const distinctVertices = (positions: Position[]): LonLat[] =>
  positions
    .map((position): LonLat => [wrapDegrees(position[0]), position[1]])
    .filter((vertex, at, all) => at === 0 || !isSameSpot(vertex, all[at - 1]));

/**
 * Drops the closing vertex and any run out and back, such as the seam to the
 * pole by which a flat file draws Antarctica.
 */
const ringVertices = (positions: Position[]): LonLat[] => {
  const ring: LonLat[] = [];
  for (const vertex of distinctVertices([...positions, positions[0]])) {
    if (ring.length > 1 && isSameSpot(vertex, ring[ring.length - 2])) {
      ring.pop();
    } else {
      ring.push(vertex);
    }
  }
  let start = 0;
  let end = ring.length - 1;
  while (end - start > 2 && isSameSpot(ring[start + 1], ring[end - 1])) {
    start++;
    end--;
  }
  return ring.slice(start, end);
};

const linePart = (positions: Position[]): Part => ({
  outline: measureShape({type: 'line', vertices: distinctVertices(positions)}),
  isHole: false,
});

const polygonParts = (rings: Position[][]): Part[] =>
  rings.map((ring, index) => ({
    outline: measureShape({type: 'area', vertices: ringVertices(ring)}),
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
  const rings = parts.filter(({outline}) => outline.type === 'area');
  const selfIntersects = rings.some(({outline}) => outline.selfIntersects);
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
    isArea: rings.length === parts.length,
    selfIntersects,
    simpleShape: parts.length === 1 ? parts[0].outline : null,
  };
};
