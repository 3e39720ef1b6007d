import fs from 'node:fs';
import path from 'node:path';
import {setImmediate as nextTurn} from 'node:timers/promises';
import {isArrayBuffer} from 'node:util/types';
import Database from 'better-sqlite3';
import type {
  BatchQueryCommand,
  NitroSQLite as Library,
  SQLiteQueryParams,
  SQLiteValue,
} from 'react-native-nitro-sqlite';
import {documentsFolder} from './fs';

const connections = new Map<string, Database.Database>();

const connection = (name: string): Database.Database => {
  const db = connections.get(name);
  if (!db) {
    throw new Error(`${name} is not open`);
  }
  return db;
};

const bind = (value: SQLiteValue) => {
  if (value === null || typeof value === 'string') {
    return value;
  }
  if (isArrayBuffer(value)) {
    return Buffer.from(value);
  }
  if (typeof value === 'number' || typeof value === 'boolean') {
    return Number.isSafeInteger(Number(value)) ? BigInt(value) : value;
  }
  throw new Error(`Cannot convert "${value}" to any type in variant`);
};

const unbind = ([column, value]: [string, unknown]) => [
  column,
  Buffer.isBuffer(value) ? new Uint8Array(value).buffer : value,
];

/** The library runs only the first statement of a string, and says nothing. */
const prepareFirst = (db: Database.Database, sql: string) => {
  try {
    return db.prepare<unknown[], object>(sql);
  } catch {
    return db.prepare<unknown[], object>(sql.split(';')[0]);
  }
};

const execute = (name: string, sql: string, params: SQLiteQueryParams = []) => {
  try {
    const statement = prepareFirst(connection(name), sql);
    const values = params.map(bind);
    if (!statement.reader) {
      return {results: [], rowsAffected: statement.run(values).changes};
    }
    const results = statement
      .all(values)
      .map(row => Object.fromEntries(Object.entries(row).map(unbind)));
    return {results: [...results], rowsAffected: 0};
  } catch (error) {
    // The add-on's errors may belong to another test file's realm.
    throw new Error((error as Error).message);
  }
};

const rowsOf = ({params = []}: BatchQueryCommand) =>
  (Array.isArray(params[0]) ? params : [params]) as SQLiteQueryParams[];

const lifecycle: Pick<
  typeof Library.native,
  'open' | 'close' | 'executeBatchAsync'
> = {
  open: (name, location = '') => {
    if (connections.has(name)) {
      throw new Error(`${name} is already open`);
    }
    const folder = path.join(documentsFolder, location);
    fs.mkdirSync(folder, {recursive: true});
    const db = new Database(path.join(folder, name));
    // SQLite's own default, which better-sqlite3 changes.
    db.pragma('foreign_keys = OFF');
    connections.set(name, db);
  },
  close: name => {
    connection(name).close();
    connections.delete(name);
  },
  executeBatchAsync: async (name, commands) => {
    await nextTurn();
    if (commands.length === 0) {
      throw new Error('No SQL batch commands provided');
    }
    const run = (command: BatchQueryCommand) =>
      rowsOf(command).forEach(row => execute(name, command.query, row));
    connection(name)
      .transaction(() => commands.forEach(run))
      .exclusive();
    return {};
  },
};

export const NitroSQLite = {
  ...lifecycle,
  executeAsync: async (
    ...call: Parameters<typeof Library.native.executeAsync>
  ) => {
    await nextTurn();
    return execute(...call);
  },
};
