import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';

/** Entry n takes a database from `user_version` n to n + 1. */
const MIGRATIONS = [
  // The first release made these tables and set no version.
  `
  CREATE TABLE IF NOT EXISTS shares (
    id TEXT PRIMARY KEY,
    snapshot TEXT NOT NULL,
    createdAt TEXT NOT NULL
  ) STRICT;
  CREATE TABLE IF NOT EXISTS jobs (
    id TEXT PRIMARY KEY,
    fileName TEXT NOT NULL,
    status TEXT NOT NULL DEFAULT 'queued',
    attempts INTEGER NOT NULL DEFAULT 0,
    error TEXT,
    notes TEXT NOT NULL DEFAULT '[]',
    resultBytes INTEGER NOT NULL DEFAULT 0,
    endedAt INTEGER
  ) STRICT;
`,
  `ALTER TABLE shares ADD COLUMN deleteKeyHash TEXT;
   ALTER TABLE jobs ADD COLUMN origin TEXT;`,
];

export const openDatabase = (dataDir: string): Database => {
  mkdirSync(dataDir, {recursive: true});
  const database = new Sqlite(path.join(dataDir, 'backend.sqlite'));
  database.pragma('journal_mode = WAL');
  // A link that was handed out must outlive a power cut.
  database.pragma('synchronous = FULL');
  const version = database.pragma('user_version', {simple: true}) as number;
  if (version < MIGRATIONS.length) {
    database.transaction(() => {
      MIGRATIONS.slice(version).forEach(step => database.exec(step));
      database.pragma(`user_version = ${MIGRATIONS.length}`);
    })();
  }
  return database;
};
