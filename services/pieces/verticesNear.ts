import type {Position} from 'geojson';
import type {Reach} from '../../models/geo';
import type {SqlReader} from '../../models/sql';
import {RADIANS} from '../geometry/sphere';
import {HALF_WORLD_M} from '../geometry/tiles';
import {
  findHugeBundles,
  readBundleTexts,
  type Drawing,
} from '../storage/bundles';
import {parsePaths} from './part';
import {DEEPEST_ZOOM, WORLD, worldX, worldY} from './world';

/** The stored vertices of a huge feature that lie nearest a position, without loading the rest. */
export const verticesNear = async (
  db: SqlReader,
  drawing: Drawing,
  featureId: number,
  {position: [lon, lat], reachM}: Reach,
): Promise<Position[]> => {
  const [x, y] = [worldX(lon), worldY(lat)];
  const reach = (reachM * WORLD) / (2 * HALF_WORLD_M * Math.cos(lat * RADIANS));
  const bundles = await findHugeBundles(db, drawing, {
    featureId,
    zoom: DEEPEST_ZOOM,
    x,
    y,
  });
  const found: Position[] = [];
  let nearest = reach;
  for (const {id, squaredDistance} of bundles) {
    if (squaredDistance > nearest ** 2) {
      break;
    }
    const [{texts}] = await readBundleTexts(db, [id]);
    for (const vertex of texts.split('\n').flatMap(parsePaths).flat()) {
      const across = Math.abs(worldX(vertex[0]) - x);
      if (across <= reach && vertex.length < 4) {
        nearest = Math.min(nearest, Math.hypot(across, worldY(vertex[1]) - y));
        found.push(vertex);
      }
    }
  }
  return found;
};
