import type {LonLat} from '../../models/geo';
import type {Handle, Place} from '../../models/measurement';
import {
  SPHERE_RADIUS_M,
  cross,
  eastAt,
  toVector,
  type Vector,
} from '../geometry/sphere';
import {nearestIndex} from './nearest';
import type {Outline} from './outline';
import {midpointOf} from './path';

/** The part of the map that has handles. */
export interface HandleView {
  centre: LonLat;
  metresPerPoint: number;
  /** In points from the centre. */
  reach: number;
}

/** Half of a 44-point target. */
export const THUMB_REACH = 22;
const LEAST_GAP = 22;
/** A shorter segment has no room for a midpoint handle between its vertices. */
const ROOMY_SEGMENT = 3 * THUMB_REACH;
const GRID_ROW = 4096;
const AROUND = [-1, 0, 1].flatMap(row =>
  [-1, 0, 1].map(column => row * GRID_ROW + column),
);

/** Gives a test that takes the room round a point, if that is in view and still free. */
const roomIn = ({centre, metresPerPoint, reach}: HandleView) => {
  const up = toVector(centre);
  const east = eastAt(centre[0]);
  const north = cross(up, east);
  const gapsPerRadian = SPHERE_RADIUS_M / metresPerPoint / LEAST_GAP;
  const furthest = (reach / LEAST_GAP) ** 2;
  const taken = new Map<number, [number, number]>();
  return ({x, y, z}: Vector): boolean => {
    const across = gapsPerRadian * (x * east.x + y * east.y);
    const along = gapsPerRadian * (x * north.x + y * north.y + z * north.z);
    const cell = Math.floor(along) * GRID_ROW + Math.floor(across);
    const isFree =
      across * across + along * along < furthest &&
      !taken.has(cell) &&
      x * up.x + y * up.y + z * up.z > 0 &&
      AROUND.every(step => {
        const other = taken.get(cell + step);
        return !other || Math.hypot(other[0] - across, other[1] - along) >= 1;
      });
    return isFree && Boolean(taken.set(cell, [across, along]));
  };
};

/** As many handles as fit without touching. Zooming in brings out the rest. */
export const handlesIn = (
  {parts, type}: Outline,
  view: HandleView | null,
  selected: Place | null,
): Handle[] => {
  const handles: Handle[] = [];
  if (!view) {
    return handles;
  }
  const takeRoom = roomIn(view);
  const offer = (ring: number, index: number) => {
    const {vertices, edges} = parts[ring];
    const position = vertices[index]?.position;
    if (position && takeRoom(edges[index]?.start ?? toVector(position))) {
      handles.push({part: 'vertex', ring, index, position});
    }
  };
  if (selected) {
    offer(selected.ring, selected.index);
  }
  parts.forEach(({vertices}, ring) => {
    offer(ring, 0);
    offer(ring, vertices.length - 1);
  });
  const roomyM = ROOMY_SEGMENT * view.metresPerPoint;
  const roomy: Place[] = [];
  const strideM = (LEAST_GAP / 2) * view.metresPerPoint;
  parts.forEach(({edges}, ring) => {
    let goneM = 0;
    for (let index = 0; index < edges.length; index++) {
      const {lengthM} = edges[index];
      if (goneM >= strideM || lengthM >= strideM) {
        offer(ring, index);
        goneM = 0;
      }
      if (lengthM >= roomyM) {
        roomy.push({ring, index});
      }
      goneM += lengthM;
    }
  });
  for (const place of roomy) {
    const position = midpointOf(parts[place.ring].edges[place.index], type);
    if (takeRoom(toVector(position))) {
      handles.push({...place, part: 'midpoint', position});
    }
  }
  return handles;
};

/** The handle that a tap means, unless the corner that it would snap to is nearer. */
export const handleAt = (
  handles: Handle[],
  tap: LonLat,
  metresPerPoint: number,
  corner: LonLat | null,
): Handle | undefined => {
  const targets = handles
    .map(({position}) => position)
    .concat(corner ? [corner] : []);
  return handles[nearestIndex(targets, tap, THUMB_REACH * metresPerPoint)];
};
