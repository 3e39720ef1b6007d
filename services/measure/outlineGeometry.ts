import type {Geometry} from 'geojson';
import type {Extent, LonLat} from '../../models/geo';
import type {ShapeType} from '../../models/measurement';
import {extentOfPositions, unionOfExtents} from '../geometry/extent';
import {cutRing} from '../geometry/cutRing';
import {cutLine} from '../geometry/dateLine';
import type {Edge} from './edge';
import type {Outline} from './outline';
import {pathOf} from './path';

export const lineGeometry = (path: LonLat[]): Geometry => {
  const parts = cutLine(path);
  return parts.length === 1
    ? {type: 'LineString', coordinates: parts[0]}
    : {type: 'MultiLineString', coordinates: parts};
};

export const fillGeometry = (ring: LonLat[]): Geometry => {
  const parts = cutRing(ring);
  return parts.length === 1
    ? {type: 'Polygon', coordinates: parts[0]}
    : {type: 'MultiPolygon', coordinates: parts};
};

/** As flat maps need it. There is a fill only where there is an area. */
export const outlineGeometry = (
  outline: Outline,
): {line: Geometry; fill: Geometry | null} => {
  const path = pathOf(outline.parts[0].edges, outline.type);
  return {
    line: lineGeometry(path),
    fill: outline.areaM2 === null ? null : fillGeometry(path),
  };
};

export const edgesExtent = (runs: Edge[][], type: ShapeType): Extent =>
  unionOfExtents(
    runs.flatMap(edges => cutLine(pathOf(edges, type))).map(extentOfPositions),
  );

export const outlineExtent = ({parts, type}: Outline): Extent =>
  edgesExtent(
    parts.map(({edges}) => edges),
    type,
  );
