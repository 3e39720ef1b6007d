import Database from 'better-sqlite3';
import type {SqlDatabase, SqlStatement, SqlValue} from '../models/sql';

export const openNodeDatabase = (
  path: string,
  options?: {readonly: boolean},
): SqlDatabase => {
  const db = new Database(path, options);
  const write = db.transaction((statements: SqlStatement[]) => {
    for (const {sql, rows = [[]]} of statements) {
      const statement = db.prepare(sql);
      rows.forEach(row => statement.run(row));
    }
  });
  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) =>
      db.prepare(sql).all(params) as Row[],
    write: async statements => write(statements),
    close: async () => {
      db.close();
    },
  };
};
