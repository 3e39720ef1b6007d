import type {Database, Sqlite3Static} from '@sqlite.org/sqlite-wasm';
import type {SqlStatement} from '../../../models/sql';

const TEXT_BUFFER_BYTES = 1024 * 1024;
const MOST_BYTES_PER_CHAR = 3;
const encoder = new TextEncoder();

/**
 * Text goes straight into SQLite's memory: the library's own `bind` allocates
 * and checks for each value, which takes most of the time of a large import.
 */
export const runRows = (
  {capi, wasm}: Sqlite3Static,
  db: Database,
  {sql, rows = [[]]}: SqlStatement,
): void => {
  const raw = wasm.exports;
  const statement = db.prepare(sql);
  const {pointer, parameterCount} = statement;
  const buffer = wasm.alloc(TEXT_BUFFER_BYTES);
  const end = buffer + TEXT_BUFFER_BYTES;
  try {
    for (const row of rows) {
      if (row.length !== parameterCount) {
        throw new Error(`${row.length} values were given for: ${sql}`);
      }
      let free = buffer;
      row.forEach((value, index) => {
        if (
          typeof value === 'string' &&
          value.length * MOST_BYTES_PER_CHAR <= end - free
        ) {
          const {written} = encoder.encodeInto(
            value,
            wasm.heap8u().subarray(free, end),
          );
          raw.sqlite3_bind_text(
            pointer,
            index + 1,
            free,
            written,
            capi.SQLITE_STATIC,
          );
          free += written;
        } else if (value === null) {
          raw.sqlite3_bind_null(pointer, index + 1);
        } else {
          statement.bind(index + 1, value);
        }
      });
      raw.sqlite3_step(pointer);
      // Resetting gives the error of the step, if it had one.
      db.checkRc(raw.sqlite3_reset(pointer));
    }
  } finally {
    statement.finalize();
    wasm.dealloc(buffer);
  }
};
