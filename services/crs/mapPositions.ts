import type {Geometry, Position} from 'geojson';

export const mapPositions = (
  geometry: Geometry,
  convert: (position: Position) => Position,
): Geometry => {
  const line = (positions: Position[]) => positions.map(xy => convert(xy));
  const {type} = geometry;
  switch (type) {
    case 'Point':
      return {type, coordinates: convert(geometry.coordinates)};
    case 'MultiPoint':
    case 'LineString':
      return {type, coordinates: line(geometry.coordinates)};
    case 'MultiLineString':
    case 'Polygon':
      return {type, coordinates: geometry.coordinates.map(line)};
    case 'MultiPolygon':
      return {
        type,
        coordinates: geometry.coordinates.map(rings => rings.map(line)),
      };
    case 'GeometryCollection':
      return {
        type,
        geometries: geometry.geometries.map(part =>
          mapPositions(part, convert),
        ),
      };
  }
};
