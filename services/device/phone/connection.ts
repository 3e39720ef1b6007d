import {NitroSQLite, open, type SQLiteValue} from 'react-native-nitro-sqlite';
import type {SqlDatabase, SqlValue} from '../../../models/sql';
import {explainFullDisk} from '../storageRules';
import {escapePath} from './disk';

const toNative = (values: SqlValue[]): SQLiteValue[] =>
  values.map(value =>
    typeof value === 'object' && value ? new Uint8Array(value).buffer : value,
  );

const fromNative = (row: Record<string, SQLiteValue | Uint8Array>) => {
  for (const column in row) {
    const value = row[column];
    if (typeof value === 'object' && value) {
      row[column] = new Uint8Array(value);
    }
  }
  return row;
};

const openNative = (name: string) => {
  try {
    // Native connections outlive a reload of the JavaScript.
    NitroSQLite.native.close(name);
  } catch {}
  return open({name});
};

interface Shared {
  native: ReturnType<typeof open>;
  users: number;
}

// The library refuses a second connection to a file, so its users share one.
const connections = new Map<string, Shared>();

const joinConnection = (path: string): SqlDatabase => {
  const shared = connections.get(path) ?? {
    native: openNative(escapePath(path)),
    users: 0,
  };
  connections.set(path, shared);
  shared.users++;

  let lastCall: Promise<unknown> = Promise.resolve();
  let closed: Promise<void> | undefined;
  const call = async <Result>(start: () => Promise<Result>) => {
    if (closed) {
      throw new Error('The database is closed.');
    }
    const result = start().catch(explainFullDisk);
    lastCall = result;
    return result;
  };
  const leave = () => {
    if (--shared.users === 0) {
      connections.delete(path);
      shared.native.close();
    }
  };

  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) => {
      const {rows} = await call(() =>
        shared.native.executeAsync(sql, toNative(params)),
      );
      return rows._array.map(fromNative) as Row[];
    },
    write: async statements => {
      // The library runs a statement with no rows once, and rejects an empty batch.
      const commands = statements
        .filter(({rows}) => rows?.length !== 0)
        .map(({sql, rows}) => ({query: sql, params: rows?.map(toNative)}));
      if (commands.length > 0) {
        await call(() => shared.native.executeBatchAsync(commands));
      }
    },
    // Closing throws while a call is under way.
    close: () => (closed ??= lastCall.then(leave, leave)),
  };
};

export const connect = async (
  path: string,
  pragmas: string[],
): Promise<SqlDatabase> => {
  const db = joinConnection(path);
  try {
    await Promise.all(pragmas.map(pragma => db.all(`PRAGMA ${pragma}`)));
  } catch (error) {
    await db.close();
    throw error;
  }
  return db;
};
