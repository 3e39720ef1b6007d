import type {ShapeType, Vertex} from '../../../models/measurement';

export const cleanWalk = (ring: Vertex[], _type: ShapeType): Vertex[] =>
  ring.filter(
    (vertex, at) =>
      vertex.walked !== 'along' ||
      ring[at + 1]?.walked !== 'along' ||
      at % 4 === 0,
  );

export const withoutSmallLoops = (_ring: Vertex[]): Vertex[] | null => null;
