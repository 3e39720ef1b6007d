import type {SqlDatabase} from '../../models/sql';
import {listFolder, removePath} from '../device/files';
import {layerTable, readLayerFolders} from '../storage/tables';
import {LAYERS_FOLDER} from './layerFiles';

/** Deletes the rows, then every folder that no layer uses, whatever left it there. */
export const deleteLayers = async (
  db: SqlDatabase,
  ids: string[],
): Promise<void> => {
  await db.write([layerTable.remove(ids)]);
  // Listed first: a layer's row is always written before its folder is made.
  const folders = await listFolder(LAYERS_FOLDER);
  const used = await readLayerFolders(db);
  await Promise.all(
    folders
      .filter(folder => !used.includes(folder))
      .map(folder => removePath(`${LAYERS_FOLDER}/${folder}`)),
  );
};
