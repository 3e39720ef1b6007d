import type {Geometry, MultiPolygon, Polygon, Position} from 'geojson';
import {feature} from 'topojson-client';
import type {GeometryCollection, Topology} from 'topojson-specification';
import {unwrap} from '../../geometry/dateLine';

export interface Boundary {
  id: string;
  name: string;
  geometry: Geometry;
}

/** The atlases are good to a few hundred metres; more digits only take space. */
const rounded = (position: Position): Position =>
  position.map(degrees => Math.round(degrees * 1e4) / 1e4);

/** The atlas joins rings across the date line, which a flat map draws as bands. */
const flatRing = (ring: Position[]): Position[] => {
  const line = unwrap(ring).map(rounded);
  const [first, last] = [line[0], line[line.length - 1]];
  // Only Antarctica's coast goes right round; it is closed through the pole.
  if (first[0] !== last[0]) {
    return [...line, [last[0], -90], [first[0], -90], first];
  }
  return line.some(([lon]) => lon < -180)
    ? line.map(([lon, lat]) => [lon + 360, lat])
    : line;
};

const flatPolygons = (shape: Polygon | MultiPolygon): Position[][][] =>
  (shape.type === 'Polygon' ? [shape.coordinates] : shape.coordinates).map(
    rings =>
      rings.filter(ring => ring.some(([, lat]) => lat > -89.9)).map(flatRing),
  );

export const boundariesIn = (atlas: unknown, object: string): Boundary[] => {
  const topology = atlas as Topology<
    Record<string, GeometryCollection<{name: string}>>
  >;
  return feature(topology, topology.objects[object]).features.map(
    ({id, properties, geometry}) => ({
      id: String(id ?? ''),
      name: properties.name,
      geometry: {
        type: 'MultiPolygon',
        coordinates: flatPolygons(geometry as Polygon | MultiPolygon),
      },
    }),
  );
};
