import type {SqlDatabase} from '../../models/sql';
import {listFolder, removePath} from '../device/files';
import {isFullDisk} from '../device/storageRules';
import {layerTable, readLayerFolders} from '../storage/tables';
import {LAYERS_FOLDER} from './layerFiles';

const FIRST_STEP_ROWS = 4096;

/** In steps that fit the journal's room. Start-up finishes a layer left `loading`. */
const dropRows = async (
  db: SqlDatabase,
  id: string,
  table: string,
): Promise<void> => {
  const write = async (sql: string, ...values: number[]) => {
    // Lets a phone's write-ahead log start again from its beginning.
    await db.all('PRAGMA wal_checkpoint').catch(() => {});
    await db.write([{sql, rows: [[id, ...values]]}]);
  };
  const last = `SELECT rowid FROM ${table} WHERE layerId = ? ORDER BY ${table === 'features' ? 'featureId' : 'id'} DESC LIMIT ?`;
  await write("UPDATE layers SET status = 'loading' WHERE id = ?");
  let step = FIRST_STEP_ROWS;
  while ((await db.all(last, [id, 1])).length > 0) {
    await write(`DELETE FROM ${table} WHERE rowid IN (${last})`, step).catch(
      error => {
        if (step === 1) {
          throw error;
        }
        step /= 2;
      },
    );
  }
};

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
  const removeRows = () => db.write([layerTable.remove(ids)]);
  await removeRows().catch(async error => {
    if (!isFullDisk(error)) {
      throw error;
    }
    for (const id of ids) {
      await dropRows(db, id, 'bundles');
      await dropRows(db, id, 'features');
    }
    await removeRows();
  });
};

export const deleteDrawnFilesIn = async (
  folder: string,
  kept?: string,
): Promise<void> => {
  const paths = (await listFolder(folder))
    .filter(name => /^drawn-\d+\.geojson$/.test(name))
    .map(name => `${folder}/${name}`);
  await Promise.all(paths.filter(path => path !== kept).map(removePath));
};

/** Frees room and loses nothing, since these files are made again from the database. */
export const deleteDrawnFiles = async (): Promise<void> => {
  for (const folder of await listFolder(LAYERS_FOLDER)) {
    await deleteDrawnFilesIn(`${LAYERS_FOLDER}/${folder}`);
  }
};
