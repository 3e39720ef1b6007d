import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import type {Vertex} from '../../models/measurement';
import {wrapDegrees} from '../geometry/sphere';
import {isSameSpot} from './edge';

export const vertexAt = (position: Position): Vertex => ({
  position:
    position.length === 2 && Math.abs(position[0]) <= 180
      ? (position as LonLat)
      : [wrapDegrees(position[0]), position[1]],
});

export const coincide = (a: Vertex, b: Vertex): boolean =>
  isSameSpot(a.position, b.position);

export const withoutRepeats = (vertices: Vertex[]): Vertex[] =>
  vertices.filter(
    (vertex, at) => at === 0 || !coincide(vertex, vertices[at - 1]),
  );

export const endsAtStart = (vertices: Vertex[]): boolean =>
  vertices.length > 2 && coincide(vertices[0], vertices[vertices.length - 1]);
