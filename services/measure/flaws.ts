import type {Vertex} from '../../models/measurement';
import {MAX_ZOOM, groundScale} from '../geometry/camera';
import {SPHERE_RADIUS_M, angleBetween, toVector} from '../geometry/sphere';
import type {Flaw, Outline} from './outline';
import {withoutSmallLoops} from './walk/clean';

/** Points between a flaw and its nearest vertex, for that to be dragged. */
const WORKING_ROOM = 60;
const SAME_PLACE_M = 0.05;

/** Always closer than `zoom`, and close enough to tell the flaw from the vertices round it. */
export const zoomToSee = (
  {parts}: Outline,
  {position}: Flaw,
  zoom: number,
): number => {
  const centre = toVector(position);
  const nearestM = parts
    .flatMap(({edges}) =>
      edges.map(({start}) => SPHERE_RADIUS_M * angleBetween(centre, start)),
    )
    .reduce(
      (least, metres) =>
        metres > SAME_PLACE_M ? Math.min(least, metres) : least,
      Infinity,
    );
  const needed = Math.log2(
    (WORKING_ROOM * groundScale(position[1], 0)) / nearestM,
  );
  return Math.min(MAX_ZOOM, Math.max(zoom + 1, needed));
};

/** Null unless rings cross themselves, and all of them only in small loops. */
export const ringsWithoutSmallLoops = ({parts}: Outline): Vertex[][] | null => {
  const rings = parts.map(({vertices, edges, crossings}) =>
    crossings.length > 0 ? withoutSmallLoops(vertices, edges) : vertices,
  );
  return rings.every(ring => ring !== null) &&
    parts.some(({crossings}) => crossings.length > 0)
    ? rings
    : null;
};
