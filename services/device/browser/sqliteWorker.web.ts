import initSqlite, {
  type Database,
  type Sqlite3Static,
} from '@sqlite.org/sqlite-wasm';
import {expose} from 'comlink';
import type {SqlStatement, SqlValue} from '../../../models/sql';
import {installBlobVfs} from './blobVfs.web';
import {runRows} from './runRows.web';
import {openInBrowserStorage} from './storedDatabase.web';
import {claimStorage} from './tabLock.web';

// It warns at every start that it lacks a storage back end, which the app does not use.
Object.assign(globalThis, {sqlite3ApiConfig: {warn: console.debug}});

let sqlite: Sqlite3Static;
const engine = initSqlite().then(loaded => (sqlite = loaded));
const blobOpener = engine.then(installBlobVfs);
const databases = new Map<number, Database>();
let lastId = 0;

const register = (db: Database, pragmas: string[]): number => {
  pragmas.forEach(pragma => db.exec(`PRAGMA ${pragma}`));
  databases.set(++lastId, db);
  return lastId;
};

const databaseOf = (id: number): Database => {
  const db = databases.get(id);
  if (!db) {
    throw new Error('The database is closed.');
  }
  return db;
};

/** Very large integers become doubles, as they do on phones. */
const withoutBigInts = (row: Record<string, unknown>) => {
  for (const column in row) {
    if (typeof row[column] === 'bigint') {
      row[column] = Number(row[column]);
    }
  }
  return row;
};

const api = {
  openInMemory: async () =>
    register(new (await engine).oo1.DB(), ['foreign_keys = ON']),

  openPersistent: async () => {
    await claimStorage();
    return register(await openInBrowserStorage(await engine), [
      'synchronous = NORMAL',
      'temp_store = MEMORY',
      'foreign_keys = ON',
    ]);
  },

  openBlob: async (blob: Blob) =>
    register((await blobOpener)(blob), [
      'trusted_schema = OFF',
      'temp_store = MEMORY',
    ]),

  all: (id: number, sql: string, params: SqlValue[]) =>
    databaseOf(id)
      .selectObjects(sql, params.length > 0 ? params : undefined)
      .map(withoutBigInts),

  write: (id: number, statements: SqlStatement[]) => {
    const db = databaseOf(id).exec('BEGIN');
    try {
      statements.forEach(statement => runRows(sqlite, db, statement));
      db.exec('COMMIT');
    } finally {
      // On a full disk SQLite has rolled back already.
      if (!sqlite.wasm.exports.sqlite3_get_autocommit(db.pointer)) {
        db.exec('ROLLBACK');
      }
    }
  },

  close: (id: number) => {
    databases.get(id)?.close();
    databases.delete(id);
  },
};

export type SqliteWorker = typeof api;

expose(api);
