import type {SqlReader} from '../../models/sql';
import {quoted} from '../formats/gpkg/tables';

/** `key` is the zoom level, column and row, as the file counts them. */
export const tileData = async (
  db: SqlReader,
  table: string,
  key: number[],
): Promise<Uint8Array | null> => {
  const [row] = await db.all<{bytes: Uint8Array | null}>(
    `SELECT tile_data AS bytes FROM ${quoted(table)}
     WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?`,
    key,
  );
  return row?.bytes ?? null;
};
