import type {Field} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import type {SqlReader} from '../../models/sql';
import {createPacer} from '../../utils/pacer';
import {parseCells} from '../attributes/exactNumbers';
import {sortKeys} from '../attributes/sortKey';

export const TABLE_PAGE_ROWS = 100;

export interface TableSort {
  field: Field;
  isDescending: boolean;
}

const KEY_BATCH_ROWS = 5000;
const KEY_CHARACTERS = 200;

/** A layer's features with the `path` of one field; takes `cellParams`. */
const CELLS = '(SELECT *, ? AS path FROM features WHERE layerId = ?)';

const cellParams = (layerId: string, field: Field): string[] => [
  `$.${JSON.stringify(field.name)}`,
  layerId,
];

/** NULL for a blank or a mark such as NA, which a cast would make zero. */
const NUMBER = `CASE WHEN props ->> path GLOB '*[0-9]'
  THEN CAST(props ->> path AS NUMERIC) END`;

/** As the table shows it, or NULL for a blank. `->>` would make true 1. */
const TEXT = `CASE json_type(props, path)
  WHEN 'text' THEN nullif(trim(props ->> path), '')
  ELSE nullif(props -> path, 'null') END`;

const orderByNumber = async (
  db: SqlReader,
  layerId: string,
  {field, isDescending}: TableSort,
  from: number,
): Promise<number[]> => {
  const rows = await db.all<{featureId: number}>(
    `SELECT featureId FROM ${CELLS}
     ORDER BY ${NUMBER} ${isDescending ? 'DESC' : ''} NULLS LAST, featureId
     LIMIT ${TABLE_PAGE_ROWS} OFFSET ?`,
    [...cellParams(layerId, field), from],
  );
  return rows.map(({featureId}) => featureId);
};

/** SQLite orders text by its bytes, so the whole order is worked out here. */
const sortText = async (
  db: SqlReader,
  layerId: string,
  {field, isDescending}: TableSort,
): Promise<number[]> => {
  const keyOf = sortKeys(field);
  const pace = createPacer();
  const idsByKey = new Map<string, number[]>();
  for (let after: number | undefined = 0; after !== undefined; await pace()) {
    const rows: {featureId: number; text: string | null}[] = await db.all(
      `SELECT featureId, substr(${TEXT}, 1, ${KEY_CHARACTERS}) AS text FROM ${CELLS}
       WHERE featureId > ? ORDER BY featureId LIMIT ${KEY_BATCH_ROWS}`,
      [...cellParams(layerId, field), after],
    );
    for (const {featureId, text} of rows) {
      const key = text ? keyOf(text) : '';
      if (!idsByKey.get(key)?.push(featureId)) {
        idsByKey.set(key, [featureId]);
      }
    }
    after = rows.at(-1)?.featureId;
  }
  const keys = [...idsByKey.keys()].filter(Boolean).sort();
  return [...(isDescending ? keys.reverse() : keys), ''].flatMap(
    key => idsByKey.get(key) ?? [],
  );
};

/** Kept for as long as a table holds its sort, so that paging is quick. */
const textOrders = new WeakMap<TableSort, number[]>();

const orderByText: typeof orderByNumber = async (db, layerId, sort, from) => {
  const order = textOrders.get(sort) ?? (await sortText(db, layerId, sort));
  textOrders.set(sort, order);
  return order.slice(from, from + TABLE_PAGE_ROWS);
};

/** Blanks come last in either direction. */
export const readTablePage = async (
  db: SqlReader,
  layerId: string,
  page: number,
  sort: TableSort | null,
): Promise<Attributes[]> => {
  const from = page * TABLE_PAGE_ROWS;
  const order = sort?.field.type === 'number' ? orderByNumber : orderByText;
  const ids = sort
    ? await order(db, layerId, sort, from)
    : Array.from({length: TABLE_PAGE_ROWS}, (_, at) => from + at + 1);
  const rows = await db.all<{props: string}>(
    `SELECT props FROM json_each(?) AS wanted
     CROSS JOIN features ON layerId = ? AND featureId = wanted.value
     ORDER BY wanted.key`,
    [JSON.stringify(ids), layerId],
  );
  return rows.map(({props}) => parseCells(props));
};

const queryCells =
  (value: string) =>
  <Row>(
    db: SqlReader,
    layerId: string,
    field: Field,
    query: string,
    params: number[] = [],
  ): Promise<Row[]> =>
    db.all<Row>(
      `WITH cells AS MATERIALIZED (SELECT ${value} AS value FROM ${CELLS}) ${query}`,
      [...cellParams(layerId, field), ...params],
    );

/** These run `query` over `cells`, which has each row's `value` of a field, or NULL. */
export const queryNumbers = queryCells(`CAST(${NUMBER} AS REAL)`);
export const queryTexts = queryCells(TEXT);
