import type {Geometry, Position} from 'geojson';
import type {Shape, Vertex} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {SPHERE_AREA_M2} from '../geometry/sphere';
import {asDrawn, wideRing} from './asDrawn';
import {WGS84_AREA_M2, ellipsoidArea} from './ellipsoidArea';
import type {Figures} from './outline';
import {measureRing, type MeasuredRing} from './ring';
import {seamLength} from './seamLength';
import {coincide, vertexAt, withoutRepeats} from './vertices';

interface GeometryFigures extends Figures {
  /** Set where the geometry is one line, or one polygon. */
  simpleShape: Shape | null;
}

interface Part extends MeasuredRing {
  role: 'line' | 'outline' | 'hole';
  /** A draft with the same vertices would have another area. */
  isBeyondDraft?: boolean;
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

/** How a file's edges run: as the map draws them, or the shortest way. */
type Course = 'drawn' | 'shortest';

const linePart = (positions: Position[], course: Course): Part => {
  const path = course === 'drawn' ? asDrawn(positions) : positions;
  return {
    role: 'line',
    ...measureRing(withoutRepeats(path.map(vertexAt)), 'line'),
  };
};

const polygonParts = (rings: Position[][], course: Course): Part[] =>
  rings.map((ring, index) => {
    const drawn = course === 'drawn' ? asDrawn(ring) : null;
    const measured = measureRing(ringVertices(drawn ?? ring), 'area');
    const wide = drawn && wideRing(drawn, measured);
    return {
      ...(wide ?? measured),
      role: index > 0 ? 'hole' : 'outline',
      isBeyondDraft:
        wide !== null &&
        !(Math.abs(Number(measured.areaM2) / Number(wide.areaM2) - 1) < 1e-3),
    };
  });

const partsOf = (geometry: Geometry, course: Course): Part[] => {
  switch (geometry.type) {
    case 'LineString':
      return [linePart(geometry.coordinates, course)];
    case 'MultiLineString':
      return geometry.coordinates.map(line => linePart(line, course));
    case 'Polygon':
      return polygonParts(geometry.coordinates, course);
    case 'MultiPolygon':
      return geometry.coordinates.flatMap(rings => polygonParts(rings, course));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(member => partsOf(member, course));
    default:
      return [];
  }
};

const shapeOf = (parts: Part[]): Shape | null =>
  parts.every(
    (part, at) => !part.isBeyondDraft && (at === 0 || part.role === 'hole'),
  )
    ? {
        type: parts[0].role === 'line' ? 'line' : 'area',
        rings: parts.map(({vertices}) => vertices),
      }
    : null;

/** Parts are summed and holes subtracted. Null for points. */
export const measureGeometry = (
  geometry: Geometry,
  course: Course = 'shortest',
): GeometryFigures | null => {
  const parts = partsOf(geometry, course);
  if (parts.length === 0) {
    return null;
  }
  const rings = parts.filter(({role}) => role !== 'line');
  const selfIntersects = rings.some(({crossings}) => crossings.length > 0);
  const netArea = (areaOf: (ring: Part) => number): number | null =>
    rings.length === 0 || selfIntersects
      ? null
      : Math.abs(
          sumOf(rings, ring => (ring.role === 'hole' ? -1 : 1) * areaOf(ring)),
        );
  return {
    lengthM:
      sumOf(parts, ({lengthM}) => lengthM) -
      seamLength(rings.map(({edges}) => edges)),
    areaM2: netArea(ring => ring.areaM2 ?? 0),
    get ellipsoidAreaM2() {
      return netArea(({vertices, areaM2}) =>
        Number(areaM2) > SPHERE_AREA_M2 / 2
          ? WGS84_AREA_M2 - ellipsoidArea(vertices)
          : ellipsoidArea(vertices),
      );
    },
    areaMarginM2: null,
    isArea: rings.length === parts.length,
    selfIntersects,
    simpleShape: shapeOf(parts),
  };
};
