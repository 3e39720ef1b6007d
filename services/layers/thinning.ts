import type {Geometry, Position} from 'geojson';
import type {Thinning} from '../../models/layer';

// A map engine holds its whole source many times over, and ends the app past about this.
const MOST_DRAWN_CHARACTERS = 85_000_000;
const MOST_SHAPE_CHARACTERS = 40_000_000;
/** A ring of this many corners is as small as a shape gets. */
const FEWEST_CORNERS = 4;
const SMALLEST_SHAPE_CHARACTERS = 150;

export interface DrawnSize {
  features: number;
  characters: number;
  /** The part of `characters` that fewer vertices can shorten. */
  shapeCharacters: number;
}

/** Vertices go first, and features only where that is not enough. Nothing where all fits. */
export const thinningFor = ({
  features,
  characters,
  shapeCharacters,
}: DrawnSize): Thinning | undefined => {
  const smallest =
    characters -
    shapeCharacters +
    Math.min(shapeCharacters, features * SMALLEST_SHAPE_CHARACTERS);
  const featureStep = Math.ceil(smallest / MOST_DRAWN_CHARACTERS);
  const vertexStep =
    Math.ceil(shapeCharacters / featureStep / MOST_SHAPE_CHARACTERS) || 1;
  return featureStep > 1 || vertexStep > 1
    ? {featureStep, vertexStep}
    : undefined;
};

/** Keeps every `step`th vertex and both ends, so rings stay closed. */
export const thinGeometry = (geometry: Geometry, step: number): Geometry => {
  const thin = (line: Position[]): Position[] => {
    const last = line.length - 1;
    const edges = Math.min(
      last,
      Math.max(FEWEST_CORNERS, Math.ceil(last / step)),
    );
    return Array.from(
      {length: edges + 1},
      (_, at) => line[Math.round((at * last) / edges)],
    );
  };
  switch (geometry.type) {
    case 'LineString':
      return {...geometry, coordinates: thin(geometry.coordinates)};
    case 'MultiLineString':
    case 'Polygon':
      return {...geometry, coordinates: geometry.coordinates.map(thin)};
    case 'MultiPolygon':
      return {
        ...geometry,
        coordinates: geometry.coordinates.map(rings => rings.map(thin)),
      };
    case 'GeometryCollection':
      return {
        ...geometry,
        geometries: geometry.geometries.map(part => thinGeometry(part, step)),
      };
    default:
      return geometry;
  }
};
