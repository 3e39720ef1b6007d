import type {
  Attributes,
  FeatureExtras,
  IncomingFeature,
} from '../../models/layerDraft';
import type {SqlReader, SqlStatement, SqlValue} from '../../models/sql';
import {exactJson, parseCells} from '../attributes/exactNumbers';

/** A stored feature. Its parts stay JSON text until someone needs them. */
export interface FeatureRow {
  /** Counts from 1 in the order of the source, whose own ids may repeat. */
  featureId: number;
  geometry: string;
  props: string;
  appearances: string | null;
  extras: string | null;
}

/** Hands over every row of a layer in order, a batch at a time. */
export type RowSource = (
  take: (rows: FeatureRow[]) => Promise<void>,
) => Promise<void>;

const RUN_ROWS = 50;
const BATCH_ROWS = 5000;
const BATCH_CHARACTERS = 4_000_000;
const COLUMNS = 'featureId, geometry, props, appearances, extras';

export const toFeatureRow = (
  {geometry, properties, appearances, extras}: IncomingFeature,
  featureId: number,
): FeatureRow => ({
  featureId,
  geometry: JSON.stringify(
    (extras?.regionRow ?? featureId) === featureId ? geometry : null,
  ),
  props: exactJson(properties),
  appearances: appearances ? JSON.stringify(appearances) : null,
  extras: extras ? exactJson(extras) : null,
});

export const attributesOf = (row: Pick<FeatureRow, 'props'>): Attributes =>
  JSON.parse(row.props);

export const extrasOf = ({
  extras,
}: Pick<FeatureRow, 'extras'>): FeatureExtras =>
  extras ? JSON.parse(extras) : {};

const insertInRuns = (
  layerId: string,
  rows: FeatureRow[],
  runLength: number,
): SqlStatement => {
  const runs: SqlValue[][] = [];
  rows.forEach(({featureId, geometry, props, appearances, extras}, at) =>
    (runs[Math.floor(at / runLength)] ??= [layerId]).push(
      featureId,
      geometry,
      props,
      appearances,
      extras,
    ),
  );
  const values = Array(runLength).fill('(?, ?, ?, ?, ?)');
  return {
    // OR FAIL spares SQLite a journal for each run; the transaction still rolls back.
    sql: `INSERT OR FAIL INTO features (layerId, ${COLUMNS}) SELECT ?, * FROM (VALUES ${values})`,
    rows: runs,
  };
};

/** For small rows, running the statement costs more than storing them, so one run takes many. */
export const putFeatures = (
  layerId: string,
  rows: FeatureRow[],
): SqlStatement[] => {
  const cut = rows.length - (rows.length % RUN_ROWS);
  return [
    insertInRuns(layerId, rows.slice(0, cut), RUN_ROWS),
    insertInRuns(layerId, rows.slice(cut), 1),
  ];
};

/** With its attributes as the table shows them. */
export const readFeature = async (
  db: SqlReader,
  layerId: string,
  featureId: number,
): Promise<IncomingFeature | undefined> => {
  const [row] = await db.all<FeatureRow>(
    'SELECT geometry, props, extras FROM features WHERE layerId = ? AND featureId = ?',
    [layerId, featureId],
  );
  if (!row) {
    return undefined;
  }
  const extras = extrasOf(row);
  const {regionRow = featureId} = extras;
  const region =
    regionRow < featureId && (await readFeature(db, layerId, regionRow));
  return {
    ...(region || {geometry: JSON.parse(row.geometry), extras}),
    properties: parseCells(row.props),
  };
};

/** Hands over every feature of a layer in order, a few megabytes at a time. */
export const forEachFeatureBatch = async (
  db: SqlReader,
  layerId: string,
  take: (rows: FeatureRow[]) => Promise<void>,
): Promise<void> => {
  const batchAfter = (featureId: number) =>
    db.all<FeatureRow>(
      `SELECT ${COLUMNS} FROM features
       WHERE layerId = ? AND featureId > ? AND featureId <= (
         SELECT max(featureId) FROM (
           SELECT featureId, sum(size) OVER (ORDER BY featureId) - size AS before
           FROM (SELECT featureId, octet_length(geometry) + octet_length(props) AS size
                 FROM features WHERE layerId = ? AND featureId > ?
                 ORDER BY featureId LIMIT ${BATCH_ROWS})
         ) WHERE before < ${BATCH_CHARACTERS})
       ORDER BY featureId`,
      [layerId, featureId, layerId, featureId],
    );
  let rows = await batchAfter(0);
  while (rows.length > 0) {
    await take(rows);
    rows = await batchAfter(rows[rows.length - 1].featureId);
  }
};
