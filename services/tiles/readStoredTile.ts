import type {TileAddress} from '../../models/geo';
import type {TileOrigin} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {tileData} from './tileData';

export type StoredTiles = Extract<TileOrigin, {via: 'mbtiles' | 'gpkg'}>;

export const readStoredTile = async (
  db: SqlReader,
  origin: StoredTiles,
  address: TileAddress,
): Promise<Uint8Array | null> => {
  const {z, x, y} = address;
  if (origin.via === 'mbtiles') {
    return tileData(db, 'tiles', [z, x, 2 ** z - 1 - y]);
  }
  if ('grid' in origin) {
    const {redrawnTile} = await import('./redrawnTile');
    return redrawnTile({db, ...origin}, address);
  }
  const level = origin.levels.find(candidate => candidate.z === z);
  return level
    ? tileData(db, origin.table, [
        level.zoomLevel,
        x - level.firstX,
        y - level.firstY,
      ])
    : null;
};
