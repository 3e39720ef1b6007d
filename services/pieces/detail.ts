import type {Position} from 'geojson';
import {
  boxAround,
  DEEPEST_ZOOM,
  sizeOf,
  worldX,
  worldY,
  zoomShowing,
} from './world';

/** A graded vertex is `[x, y, the first zoom that needs it, lon, lat]`. */
export const ZOOM = 2;

const TOLERANCE_PIXELS = 0.35;
/** Douglas-Peucker can take quadratic time, so a long path is graded in stretches. */
const STRETCH = 1024;
/** Two rounds leave a ring its corners, however thin it is. */
const ROUNDS_ALWAYS_KEPT = 2;

const gradeBetween = (
  path: Position[],
  [first, last]: [number, number],
  parentZoom: number,
  keptRounds: number,
): void => {
  const [ax, ay] = path[first];
  const dx = path[last][0] - ax;
  const dy = path[last][1] - ay;
  const squaredLength = dx * dx + dy * dy || 1;
  let farthest = Math.floor((first + last) / 2);
  let most = 0;
  for (let at = first + 1; at < last; at++) {
    const x = path[at][0] - ax;
    const y = path[at][1] - ay;
    const along = (x * dx + y * dy) / squaredLength;
    const share = along < 0 ? 0 : along > 1 ? 1 : along;
    const offX = x - share * dx;
    const offY = y - share * dy;
    const squared = offX * offX + offY * offY;
    if (squared > most) {
      most = squared;
      farthest = at;
    }
  }
  const zoom =
    keptRounds > 0
      ? parentZoom
      : Math.max(parentZoom, zoomShowing(Math.sqrt(most), TOLERANCE_PIXELS));
  if (zoom < DEEPEST_ZOOM) {
    path[farthest][ZOOM] = zoom;
    if (farthest - first > 1) {
      gradeBetween(path, [first, farthest], zoom, keptRounds - 1);
    }
    if (last - farthest > 1) {
      gradeBetween(path, [farthest, last], zoom, keptRounds - 1);
    }
  }
};

/** Simplifies a path for every zoom at once. A hole is left out while under a pixel. */
export const gradePath = async (
  positions: Position[],
  isHole: boolean,
  pace: () => Promise<void>,
): Promise<Position[]> => {
  const path: Position[] = [];
  for (let at = 0; at < positions.length; at++) {
    const lon = positions[at][0];
    const lat = positions[at][1];
    path.push([worldX(lon), worldY(lat), DEEPEST_ZOOM, lon, lat]);
    if (path.length % STRETCH === 0) {
      await pace();
    }
  }
  const zoom = isHole ? zoomShowing(sizeOf(boxAround(path)), 1) : 0;
  const keptRounds = path.length > 4 * STRETCH ? 0 : ROUNDS_ALWAYS_KEPT;
  for (let first = 0; first < path.length - 1; first += STRETCH) {
    const last = Math.min(first + STRETCH, path.length - 1);
    gradeBetween(path, [first, last], zoom, keptRounds);
    path[first][ZOOM] = path[last][ZOOM] = zoom;
    await pace();
  }
  return path;
};
