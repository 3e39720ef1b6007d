import type {
  Database,
  SAHPoolUtil,
  Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import {messageOf} from '../../../utils/errors';
import {isFullDisk} from '../storageRules';

const PATH = '/fieldglobe.sqlite';
const JOURNAL_BYTES = 1024 * 1024;

const POOL_OPTIONS = {
  directory: 'database',
  initialCapacity: 3,
  forceReinitIfPreviouslyFailed: true,
};

/** The page before a reload may give up its lock a moment before its files. */
const installPool = async (
  sqlite: Sqlite3Static,
  triesLeft = 20,
): Promise<SAHPoolUtil> => {
  try {
    return await sqlite.installOpfsSAHPoolVfs(POOL_OPTIONS);
  } catch (error) {
    if (triesLeft === 0) {
      throw new Error(
        `The browser did not open FieldGlobe's storage, as happens in a private window: ${messageOf(error)}`,
      );
    }
    await new Promise(resolve => setTimeout(resolve, 150));
    return installPool(sqlite, triesLeft - 1);
  }
};

/**
 * Deleting needs a journal, so its file is grown once and then kept. A
 * write-ahead log would not do: at the quota it can neither grow nor be emptied.
 */
const reserveJournal = (db: Database, isReserved: boolean): void => {
  db.exec('PRAGMA journal_mode = PERSIST');
  if (!isReserved) {
    db.exec(`
      PRAGMA auto_vacuum = FULL;
      CREATE TABLE IF NOT EXISTS filler AS SELECT zeroblob(${JOURNAL_BYTES}) AS bytes;
      BEGIN;
      UPDATE filler SET bytes = randomblob(${JOURNAL_BYTES});
      DROP TABLE filler;
      COMMIT`);
  }
};

export const openInBrowserStorage = async (
  sqlite: Sqlite3Static,
): Promise<Database> => {
  const pool = await installPool(sqlite);
  const isReserved = pool.getFileNames().includes(`${PATH}-journal`);
  const db = new pool.OpfsSAHPoolDb(PATH);
  // Each write to OPFS is slow, whatever its size. The exclusive lock lets the
  // write-ahead log of storage version 1 be read without shared memory.
  db.exec(`
    PRAGMA page_size = 32768;
    PRAGMA locking_mode = EXCLUSIVE;
    PRAGMA journal_size_limit = ${JOURNAL_BYTES}`);
  try {
    reserveJournal(db, isReserved);
  } catch (error) {
    // The data can still be read.
    if (!isFullDisk(error)) {
      throw error;
    }
  }
  return db;
};
