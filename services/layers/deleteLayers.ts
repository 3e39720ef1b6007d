import type {SqlDatabase} from '../../models/sql';
import {listFolder, removePath} from '../device/files';
import {layerTable, readLayerFolders} from '../storage/tables';
import {LAYERS_FOLDER} from './layerFiles';

/**
 * Also removes any other folder that no layer uses, whatever left it there.
 * Files go first, since on a full disk even deleting rows needs room.
 */
export const deleteLayers = async (
  db: SqlDatabase,
  ids: string[],
): Promise<void> => {
  const folders = await listFolder(LAYERS_FOLDER);
  const kept = (await readLayerFolders(db)).filter(({id}) => !ids.includes(id));
  const unused = folders.filter(
    name => !kept.some(({folder}) => folder === name),
  );
  await Promise.all(unused.map(name => removePath(`${LAYERS_FOLDER}/${name}`)));
  await db.write([layerTable.remove(ids)]);
};
