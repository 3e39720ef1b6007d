import {bboxClip} from '@turf/bbox-clip';
import type {Geometry, MultiPolygon, Position} from 'geojson';
import type {Box} from '../../models/tileRecipe';

/** Numbered as in a vector tile. */
export enum Kind {
  Point = 1,
  Line,
  Area,
}

/** A point, the stretches of one line, or the rings of one polygon. */
export interface Part {
  kind: Kind;
  paths: Position[][];
}

type PartGeometry = Exclude<Geometry, MultiPolygon | {geometries: unknown}>;

export const pathsOf = ({type, coordinates}: PartGeometry): Position[][] => {
  switch (type) {
    case 'Point':
      return [[coordinates]];
    case 'MultiPoint':
    case 'LineString':
      return [coordinates];
    default:
      return coordinates;
  }
};

export const partsOf = (geometry: Geometry): Part[] => {
  switch (geometry.type) {
    case 'Point':
      return [{kind: Kind.Point, paths: pathsOf(geometry)}];
    case 'LineString':
      return [{kind: Kind.Line, paths: pathsOf(geometry)}];
    case 'Polygon':
      return [{kind: Kind.Area, paths: pathsOf(geometry)}];
    case 'MultiPoint':
      return geometry.coordinates.map(at => ({
        kind: Kind.Point,
        paths: [[at]],
      }));
    case 'MultiLineString':
      return geometry.coordinates.map(line => ({
        kind: Kind.Line,
        paths: [line],
      }));
    case 'MultiPolygon':
      return geometry.coordinates.map(paths => ({kind: Kind.Area, paths}));
    case 'GeometryCollection':
      return geometry.geometries.flatMap(partsOf);
  }
};

/** The vertices that stay are the same arrays; one made on the box's edge has just x and y. */
export const clipPaths = ({kind, paths}: Part, box: Box): Position[][] => {
  const type = kind === Kind.Area ? 'Polygon' : 'MultiLineString';
  return pathsOf(
    bboxClip({type, coordinates: paths}, box).geometry as PartGeometry,
  );
};

/** A piece's text is its paths, or the feature's own GeoJSON where that is the same. */
export const parsePaths = (text: string): Position[][] => {
  const parsed = JSON.parse(text);
  return Array.isArray(parsed) ? parsed : pathsOf(parsed);
};
