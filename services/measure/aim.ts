import type {LonLat} from '../../models/geo';
import type {Place} from '../../models/measurement';
import {sumOf} from '../../utils/numbers';
import {createEdge, type Edge} from './edge';
import {measureShape, pointCount, type Outline} from './outline';

/** Beyond this, an area for every frame would make the map stutter. */
const MOST_VERTICES_FOR_LIVE_AREA = 2000;

/** The figures that placing a vertex under the crosshair would give. */
export interface AimPreview {
  /** The rubber band: the edges that would reach and leave the vertex. */
  legs: Edge[];
  /** Of the vertex's own ring. */
  lengthM: number;
  areaM2: number | null;
}

/** The place is that of the vertex to move, or one past the end of its ring. */
export const previewAim = (
  outline: Outline,
  aim: LonLat,
  {ring, index}: Place,
): AimPreview => {
  const {type} = outline;
  const {vertices, edges, lengthM} = outline.parts[ring];
  const count = Math.max(vertices.length, index + 1);
  const closes = type === 'area' && count >= 3;
  const before = closes ? (index + count - 1) % count : index - 1;
  const after = closes ? (index + 1) % count : index + 1;
  const legs = [
    ...(vertices[before] ? [createEdge(vertices[before].position, aim)] : []),
    ...(vertices[after] ? [createEdge(aim, vertices[after].position)] : []),
  ];
  const replaced = [edges[before], edges[index]].filter(Boolean);
  const lengthOf = (list: Edge[]) => sumOf(list, edge => edge.lengthM);
  const areaWithAim = () => {
    const placed = vertices.slice();
    placed[index] = {position: aim};
    return measureShape(
      {
        type,
        rings: outline.rings.map(old => (old === vertices ? placed : old)),
      },
      outline,
    ).areaM2;
  };
  return {
    legs,
    lengthM: Math.max(0, lengthM - lengthOf(replaced) + lengthOf(legs)),
    areaM2:
      type === 'area' && pointCount(outline) <= MOST_VERTICES_FOR_LIVE_AREA
        ? areaWithAim()
        : null,
  };
};
