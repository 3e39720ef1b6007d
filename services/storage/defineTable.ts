import type {SqlReader, SqlStatement, SqlValue} from '../../models/sql';

export interface Table<Item> {
  /** In the order in which they were first stored. */
  readAll(db: SqlReader): Promise<Item[]>;
  read(db: SqlReader, key: string): Promise<Item | undefined>;
  put(items: Item[]): SqlStatement;
  remove(keys: string[]): SqlStatement;
}

/** A table with a column per member of `Item`. The first column is its key. */
export const defineTable = <Item>(
  table: string,
  columns: Record<keyof Item & string, 'plain' | 'json'>,
): Table<Item> => {
  const names = Object.keys(columns) as (keyof Item & string)[];
  const quoted = names.map(name => `"${name}"`);

  const toRow = (item: Item): SqlValue[] =>
    names.map(
      name =>
        (columns[name] === 'json'
          ? JSON.stringify(item[name])
          : (item[name] as SqlValue)) ?? null,
    );

  const fromRow = (row: Record<string, SqlValue>): Item =>
    Object.fromEntries(
      names
        .filter(name => columns[name] === 'plain' || row[name] !== null)
        .map(name => [
          name,
          columns[name] === 'json' ? JSON.parse(String(row[name])) : row[name],
        ]),
    ) as Item;

  const select = async (db: SqlReader, clause: string, params?: string[]) =>
    (
      await db.all<Record<string, SqlValue>>(
        `SELECT * FROM ${table} ${clause}`,
        params,
      )
    ).map(fromRow);

  return {
    readAll: db => select(db, 'ORDER BY rowid'),
    read: async (db, key) =>
      (await select(db, `WHERE ${quoted[0]} = ?`, [key]))[0],
    // REPLACE would delete the old row first, and with it the rows that refer to it.
    put: items => ({
      sql: `INSERT INTO ${table} (${quoted}) VALUES (${names.map(() => '?')})
            ON CONFLICT (${quoted[0]}) DO UPDATE
            SET ${quoted.slice(1).map(name => `${name} = excluded.${name}`)}`,
      rows: items.map(toRow),
    }),
    remove: keys => ({
      sql: `DELETE FROM ${table} WHERE ${quoted[0]} = ?`,
      rows: keys.map(key => [key]),
    }),
  };
};
