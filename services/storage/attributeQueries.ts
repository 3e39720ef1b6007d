import type {Field} from '../../models/layer';
import type {Attributes} from '../../models/layerDraft';
import type {SqlReader} from '../../models/sql';
import {attributesOf} from './features';

export const TABLE_PAGE_ROWS = 100;

export interface TableSort {
  field: Field;
  isDescending: boolean;
}

const pathTo = (field: Field): string => `$.${JSON.stringify(field.name)}`;

/** Takes the field's path as a parameter. Blank cells are NULL, and not zero. */
const valueOf = ({type}: Field): string =>
  `CAST(nullif(props ->> ?, '') AS ${type === 'number' ? 'REAL' : 'TEXT'})`;

export const readTablePage = async (
  db: SqlReader,
  layerId: string,
  page: number,
  sort: TableSort | null,
): Promise<Attributes[]> => {
  const order = sort
    ? `${valueOf(sort.field)} COLLATE NOCASE ${sort.isDescending ? 'DESC' : ''} NULLS LAST,`
    : '';
  const rows = await db.all<{props: string}>(
    `SELECT props FROM features WHERE layerId = ?
     ORDER BY ${order} featureId LIMIT ${TABLE_PAGE_ROWS} OFFSET ?`,
    [layerId, ...(sort ? [pathTo(sort.field)] : []), page * TABLE_PAGE_ROWS],
  );
  return rows.map(attributesOf);
};

/** Runs `query` over `cells`, which holds each `value` of a field that is not blank. */
export const queryField = <Row>(
  db: SqlReader,
  layerId: string,
  field: Field,
  query: string,
  params: number[] = [],
): Promise<Row[]> =>
  db.all<Row>(
    `WITH everyCell AS MATERIALIZED (
       SELECT ${valueOf(field)} AS value FROM features WHERE layerId = ?),
     cells AS (SELECT value FROM everyCell WHERE value IS NOT NULL)
     ${query}`,
    [pathTo(field), layerId, ...params],
  );
