import type {TileAddress} from '../../models/geo';
import type {TileOrigin} from '../../models/layer';
import type {SqlReader} from '../../models/sql';

export type StoredTiles = Extract<TileOrigin, {via: 'mbtiles' | 'gpkg'}>;

/** The zoom level, column and row under which the file keeps an XYZ tile. */
const storedAddress = (
  origin: StoredTiles,
  {z, x, y}: TileAddress,
): number[] | undefined => {
  if (origin.via === 'mbtiles') {
    return [z, x, 2 ** z - 1 - y];
  }
  const level = origin.levels.find(candidate => candidate.z === z);
  return level && [level.zoomLevel, x - level.firstX, y - level.firstY];
};

export const readStoredTile = async (
  db: SqlReader,
  origin: StoredTiles,
  address: TileAddress,
): Promise<Uint8Array | null> => {
  const key = storedAddress(origin, address);
  if (!key) {
    return null;
  }
  const table = origin.via === 'gpkg' ? origin.table : 'tiles';
  const [row] = await db.all<{bytes: Uint8Array | null}>(
    `SELECT tile_data AS bytes FROM "${table.replaceAll('"', '""')}"
     WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
    key,
  );
  return row?.bytes ?? null;
};
