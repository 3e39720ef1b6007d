import type {SqlDatabase} from '../../models/sql';
import {removePath} from '../device/files';
import {layerTable} from '../storage/tables';
import {layerPath} from './layerFiles';

/** Rows go first: start-up sweeps away a folder that has lost its layer. */
export const deleteLayers = async (
  db: SqlDatabase,
  ids: string[],
): Promise<void> => {
  await db.write([layerTable.remove(ids)]);
  await Promise.all(ids.map(id => removePath(layerPath(id))));
};
