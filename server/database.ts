import {mkdirSync} from 'node:fs';
import path from 'node:path';
import Sqlite, {type Database} from 'better-sqlite3';

const SCHEMA = `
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
`;

export const openDatabase = (dataDir: string): Database => {
  mkdirSync(dataDir, {recursive: true});
  const database = new Sqlite(path.join(dataDir, 'backend.sqlite'));
  database.pragma('journal_mode = WAL');
  // A link that was handed out must outlive a power cut.
  database.pragma('synchronous = FULL');
  return database.exec(SCHEMA);
};
