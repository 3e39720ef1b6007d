import type {Geometry} from 'geojson';
import type {Extent, LonLat} from '../../models/geo';
import type {ShapeType} from '../../models/measurement';
import {extentOfPositions, unionOfExtents} from '../geometry/extent';
import {cutRing} from '../geometry/cutRing';
import {cutLine} from '../geometry/dateLine';
import type {Edge} from './edge';
import type {Outline} from './outline';
import {pathOf} from './path';

export const lineGeometry = (...paths: LonLat[][]): Geometry => {
  const parts = paths.flatMap(cutLine);
  return parts.length === 1
    ? {type: 'LineString', coordinates: parts[0]}
    : {type: 'MultiLineString', coordinates: parts};
};

export const fillGeometry = ([outline, ...holes]: LonLat[][]): Geometry => {
  const parts = cutRing(outline, holes);
  return parts.length === 1
    ? {type: 'Polygon', coordinates: parts[0]}
    : {type: 'MultiPolygon', coordinates: parts};
};

/** As flat maps need it. There is a fill only where there is an area. */
export const outlineGeometry = (
  outline: Outline,
): {line: Geometry; fill: Geometry | null} => {
  const {parts, type, areaM2} = outline;
  const paths = parts.map(({edges}) => pathOf(edges, type));
  return {
    line: lineGeometry(...paths),
    fill:
      areaM2 === null
        ? null
        : fillGeometry(paths.filter((_, ring) => parts[ring].areaM2 !== null)),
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
