import type {ByteSource} from '../../models/bytes';
import type {SqlDatabase, SqlReader} from '../../models/sql';
import {createFile, openFile} from './files';
import {installBundled} from './phone/bundled';
import {connect} from './phone/connection';
import {newScratchPath, placeOnDisk} from './phone/disk';

const APP_PRAGMAS = [
  'journal_mode = WAL',
  'synchronous = NORMAL',
  'foreign_keys = ON',
];

// The library has no read-only mode.
const READER_PRAGMAS = ['query_only = ON', 'trusted_schema = OFF'];

export const openAppDatabase = async (options: {
  inMemory: boolean;
}): Promise<SqlDatabase> => {
  if (!options.inMemory) {
    return connect('fieldglobe.sqlite', APP_PRAGMAS);
  }
  // The library opens only files; this one lasts until the next start.
  const path = newScratchPath();
  await createFile(path);
  return connect(path, APP_PRAGMAS);
};

export const openStoredDatabase = async (path: string): Promise<SqlReader> => {
  // The library would make an empty database in place of a missing file.
  await openFile(path);
  return connect(path, READER_PRAGMAS);
};

export const openBundledDatabase = async (
  assetPath: string,
): Promise<SqlReader> => openStoredDatabase(await installBundled(assetPath));

export const openSourceDatabase = async (
  file: ByteSource,
): Promise<SqlReader> => {
  const {path, release} = await placeOnDisk(file);
  try {
    const db = await openStoredDatabase(path);
    return {all: db.all, close: () => db.close().finally(release)};
  } catch (error) {
    await release();
    throw error;
  }
};
