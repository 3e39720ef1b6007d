import type {Attributes, IncomingFeature} from '../../models/layerDraft';
import type {SqlReader, SqlStatement} from '../../models/sql';

/** A stored feature. Its parts stay JSON text until someone needs them. */
export interface FeatureRow {
  /** Counts from 1 in the order of the source, whose own ids may repeat. */
  featureId: number;
  geometry: string;
  props: string;
  appearances: string | null;
}

const BATCH_ROWS = 5000;
const BATCH_CHARACTERS = 4_000_000;
const COLUMNS = 'featureId, geometry, props, appearances';

export const toFeatureRow = (
  {geometry, properties, appearances}: IncomingFeature,
  featureId: number,
): FeatureRow => ({
  featureId,
  geometry: JSON.stringify(geometry),
  props: JSON.stringify(properties),
  appearances: appearances ? JSON.stringify(appearances) : null,
});

export const attributesOf = (row: Pick<FeatureRow, 'props'>): Attributes =>
  JSON.parse(row.props);

export const putFeatures = (
  layerId: string,
  rows: FeatureRow[],
): SqlStatement => ({
  sql: `INSERT OR REPLACE INTO features (layerId, ${COLUMNS}) VALUES (?, ?, ?, ?, ?)`,
  rows: rows.map(row => [
    layerId,
    row.featureId,
    row.geometry,
    row.props,
    row.appearances,
  ]),
});

export const readFeature = async (
  db: SqlReader,
  layerId: string,
  featureId: number,
): Promise<IncomingFeature | undefined> => {
  const [row] = await db.all<FeatureRow>(
    'SELECT geometry, props FROM features WHERE layerId = ? AND featureId = ?',
    [layerId, featureId],
  );
  return (
    row && {geometry: JSON.parse(row.geometry), properties: attributesOf(row)}
  );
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
