import type {Geometry, Position} from 'geojson';
import {shortWay, shortWayPolygon} from '../geometry/dateLine';
import {isRecord} from './json/values';
import {MAX_NESTING} from '../../utils/limits';

type Convert = (xy: Position) => Position;

// Data that crosses the date line, or counts 0 to 360, runs past 180.
const MAX_LONGITUDE = 360;
// Reprojected poles come out a hair past 90.
const MAX_LATITUDE = 90.000001;

const INVALID = new Error('Invalid geometry');

const list = (value: unknown): unknown[] => {
  if (!Array.isArray(value)) {
    throw INVALID;
  }
  return value;
};

const isPosition = (value: unknown): value is Position =>
  Array.isArray(value) &&
  typeof value[0] === 'number' &&
  typeof value[1] === 'number' &&
  Math.abs(value[0]) <= MAX_LONGITUDE &&
  Math.abs(value[1]) <= MAX_LATITUDE &&
  (value.length === 2 || (value.length === 3 && Number.isFinite(value[2])));

const ordinate = (value: unknown): number =>
  typeof value === 'number' || (typeof value === 'string' && value.trim())
    ? Number(value)
    : NaN;

const position = (value: unknown, convert?: Convert): Position => {
  if (!convert && isPosition(value)) {
    return value;
  }
  const [x, y, z] = list(value).map(ordinate);
  const given = Number.isFinite(z) ? [x, y, z] : [x, y];
  const result = convert ? convert(given) : given;
  if (!isPosition(result)) {
    throw INVALID;
  }
  return result;
};

const positions = (value: unknown, convert?: Convert): Position[] => {
  const items = list(value);
  return !convert && items.every(isPosition)
    ? items
    : items.map(item => position(item, convert));
};

const closed = (ring: Position[]): Position[] => {
  const first = ring[0];
  const last = ring[ring.length - 1];
  return !first || (first[0] === last[0] && first[1] === last[1])
    ? ring
    : [...ring, first];
};

const rings = (value: unknown, convert?: Convert): Position[][] =>
  shortWayPolygon(list(value).map(ring => closed(positions(ring, convert))));

const isLine = (line: Position[]): boolean => line.length >= 2;
const isRing = (ring: Position[]): boolean => ring.length >= 4;

const lineOrLess = (line: Position[]): Geometry | null => {
  if (isLine(line)) {
    return {type: 'LineString', coordinates: line};
  }
  return line.length > 0 ? {type: 'Point', coordinates: line[0]} : null;
};

const polygonOrLess = (polygon: Position[][]): Geometry | null =>
  polygon.length > 0 && isRing(polygon[0])
    ? {type: 'Polygon', coordinates: polygon.filter(isRing)}
    : lineOrLess(polygon[0] ?? []);

/** One geometry for the parts that exist. */
export const combineGeometries = (
  parts: (Geometry | null)[],
): Geometry | null => {
  const geometries = parts.filter(part => part !== null);
  return geometries.length > 1
    ? {type: 'GeometryCollection', geometries}
    : (geometries[0] ?? null);
};

const clean = (
  value: unknown,
  depth: number,
  convert?: Convert,
): Geometry | null => {
  if (!isRecord(value) || depth > MAX_NESTING) {
    throw INVALID;
  }
  const {type} = value;
  const parts = list(value.coordinates ?? value.geometries);
  if (parts.length === 0) {
    return null;
  }
  switch (type) {
    case 'Point':
      return {type, coordinates: position(parts, convert)};
    case 'MultiPoint':
      return {type, coordinates: positions(parts, convert)};
    case 'LineString':
      return lineOrLess(shortWay(positions(parts, convert)));
    case 'Polygon':
      return polygonOrLess(rings(parts, convert));
    case 'MultiLineString': {
      const lines = parts.map(part => shortWay(positions(part, convert)));
      return lines.every(isLine)
        ? {type, coordinates: lines}
        : combineGeometries(lines.map(lineOrLess));
    }
    case 'MultiPolygon': {
      const polygons = parts.map(part => rings(part, convert));
      return polygons.every(part => part.length > 0 && part.every(isRing))
        ? {type, coordinates: polygons}
        : combineGeometries(polygons.map(polygonOrLess));
    }
    case 'GeometryCollection':
      return combineGeometries(
        parts.map(part => (part ? clean(part, depth + 1, convert) : null)),
      );
    default:
      throw INVALID;
  }
};

/**
 * Drawable WGS84 GeoJSON, or null if it is empty. Rings are closed, the date line
 * is crossed the short way, and a part too short for its type becomes a lesser one.
 */
export const checkGeometry = (
  value: unknown,
  toLonLat?: Convert,
): Geometry | null | 'bad' => {
  try {
    return value ? clean(value, 0, toLonLat) : null;
  } catch {
    return 'bad';
  }
};

export const cleanGeometry = (value: unknown): Geometry | null => {
  const geometry = checkGeometry(value);
  return geometry === 'bad' ? null : geometry;
};
