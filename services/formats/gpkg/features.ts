import type {Position} from 'geojson';
import type {Attributes, FeatureSink} from '../../../models/layerDraft';
import type {SqlReader, SqlValue} from '../../../models/sql';
import {EXACT_MARK} from '../../attributes/exactNumbers';
import {createFeatureFlow} from '../featureFlow';
import {assertFeatureSize} from '../../../utils/limits';
import type {Signal} from '../types';
import {quoted} from './tables';
import {decodeGeometry} from './wkb';

const PAGE_ROWS = 500;
const PAGE_BYTES = 256 * 1024;

interface FeatureTable {
  table: string;
  geometryColumn: string;
  toLonLat: (xy: Position) => Position;
}

/** Long integers come as marked text, which keeps their digits; a blob as its size. */
const selection = (name: string): string => {
  const column = quoted(name);
  return `CASE
    WHEN typeof(${column}) = 'blob' THEN '(' || length(${column}) || ' bytes, not imported)'
    WHEN typeof(${column}) = 'integer' AND length(${column}) > 15 THEN '${EXACT_MARK}' || ${column}
    ELSE ${column} END AS ${column}`;
};

const geometryIn = (blob: unknown): unknown => {
  try {
    return blob && decodeGeometry(blob as Uint8Array);
  } catch {
    // The flow notes what is no geometry, and keeps the attributes.
    return 'damaged';
  }
};

/** Reads a page at a time, in key order, and gives the notes. */
export const readFeatureTable = async (
  db: SqlReader,
  {table, geometryColumn, toLonLat}: FeatureTable,
  sink: FeatureSink,
  signal: Signal,
): Promise<string[]> => {
  const columns = await db.all<{name: string; pk: number}>(
    'SELECT name, pk FROM pragma_table_info(?)',
    [table],
  );
  const [from, shape] = [table, geometryColumn].map(quoted);
  const [total] = await db.all<{rows: number; bytes: number; largest: number}>(
    `SELECT count(*) AS rows, total(length(${shape})) AS bytes,
       max(length(${shape})) AS largest FROM ${from}`,
  );
  assertFeatureSize(total.largest);
  // A view has no primary key; its first column stands for one.
  const key = quoted((columns.find(({pk}) => pk) ?? columns[0]).name);
  const selected = columns
    .filter(({name}) => name.toLowerCase() !== geometryColumn.toLowerCase())
    .map(({name}) => selection(name))
    .concat(`${shape} AS ${shape}`);
  const rowBytes = Math.max(total.bytes / total.rows, PAGE_BYTES / PAGE_ROWS);
  const pageRows = Math.ceil(PAGE_BYTES / rowBytes);
  const flow = createFeatureFlow(sink, signal, rowBytes * total.rows);

  let after: SqlValue = Number.MIN_SAFE_INTEGER;
  let count = 0;
  while (count < total.rows) {
    // A page ends at a key, so that rows of a view that share one stay together.
    const [{last}]: {last: SqlValue}[] = await db.all(
      `SELECT max(k) AS last FROM (SELECT ${key} AS k FROM ${from}
       WHERE ${key} > ? ORDER BY ${key} LIMIT ${pageRows})`,
      [after],
    );
    const rows = await db.all<Attributes>(
      `SELECT ${selected} FROM ${from} AS t WHERE t.${key} > ? AND t.${key} <= ? ORDER BY t.${key}`,
      [after, last],
    );
    if (rows.length === 0) {
      throw new Error(
        `The table "${table}" is damaged: some rows have no key.`,
      );
    }
    for (const {[geometryColumn]: blob, ...properties} of rows) {
      flow.add(geometryIn(blob), properties, toLonLat);
      await flow.advance(++count / total.rows);
    }
    after = last;
  }
  return flow.finish();
};
