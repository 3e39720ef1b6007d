import type {Layer} from '../../models/layer';
import type {SqlReader, SqlStatement} from '../../models/sql';
import type {Box} from '../../models/tileRecipe';
import type {TimeSpan} from '../../models/time';
import {ALL_TIME} from '../time/spans';

/** Bundles belong to one revision of a layer, so a new set counts only once it is whole. */
export type Drawing = Pick<Layer, 'id' | 'revision'>;

/** A few hundred neighbouring pieces of a large layer. */
interface Pieces {
  isClipped: boolean;
  records: Int32Array;
  /** Each piece's start, end and previous end. */
  times: Float64Array | null;
  /** One to a line. */
  looks: string;
}

export interface NewBundle extends Pieces {
  box: Box;
  fromZoom: number;
  toZoom: number;
  /** Further out, other pieces cover these. */
  neededZoom: number;
  span: TimeSpan;
  /** The feature, where a huge one has the bundle to itself. */
  hugeId: number | null;
  /** One to a line. */
  texts: string;
}

export interface Bundle extends Pieces {
  id: number;
}

const OF_DRAWING = 'layerId = ? AND revision = ?';

export const putBundles = (
  {id, revision}: Drawing,
  bundles: NewBundle[],
): SqlStatement => ({
  sql: `INSERT INTO bundles VALUES (NULL, ${Array(17).fill('?')})`,
  rows: bundles.map(bundle => [
    id,
    revision,
    bundle.fromZoom,
    bundle.neededZoom,
    bundle.toZoom,
    ...bundle.box,
    ...bundle.span,
    bundle.hugeId,
    Number(bundle.isClipped),
    new Uint8Array(bundle.records.buffer),
    bundle.times && new Uint8Array(bundle.times.buffer),
    bundle.looks,
    bundle.texts,
  ]),
});

export const removeBundles = ({id, revision}: Drawing): SqlStatement => ({
  sql: 'DELETE FROM bundles WHERE layerId = ? AND revision = ?',
  rows: [[id, revision]],
});

/** A time window may hide the pieces that cover others, so then all are found. */
export const findBundles = async (
  db: SqlReader,
  {id, revision}: Drawing,
  {box, zoom, window}: {box: Box; zoom: number; window: TimeSpan | null},
): Promise<number[]> =>
  (
    await db.all<{id: number}>(
      `SELECT id FROM bundles WHERE ${OF_DRAWING}
       AND maxX >= ? AND maxY >= ? AND minX <= ? AND minY <= ?
       AND ? BETWEEN ${window ? 'fromZoom' : 'neededZoom'} AND toZoom
       AND lastTime >= ? AND firstTime < ?`,
      [id, revision, ...box, zoom, ...(window ?? ALL_TIME)],
    )
  ).map(row => row.id);

/** The few nearest a place, nearest first. */
export const findHugeBundles = (
  db: SqlReader,
  {id, revision}: Drawing,
  {featureId, zoom, x, y}: Record<'featureId' | 'zoom' | 'x' | 'y', number>,
): Promise<{id: number; squaredDistance: number}[]> =>
  db.all(
    `SELECT id, dx * dx + dy * dy AS squaredDistance FROM (
       SELECT id, max(0.0, minX - ?, ? - maxX) AS dx, max(0.0, minY - ?, ? - maxY) AS dy
       FROM bundles WHERE ${OF_DRAWING} AND toZoom = ? AND hugeId = ?)
     ORDER BY squaredDistance LIMIT 48`,
    [x, x, y, y, id, revision, zoom, featureId],
  );

/** A copy starts where its buffer does, as wider arrays need. */
const bufferOf = (bytes: Uint8Array): ArrayBuffer =>
  new Uint8Array(bytes).buffer;

export const readBundles = async (
  db: SqlReader,
  ids: number[],
): Promise<Bundle[]> =>
  (
    await db.all<{
      id: number;
      isClipped: number;
      records: Uint8Array;
      times: Uint8Array | null;
      looks: string;
    }>(
      `SELECT id, isClipped, records, times, looks FROM bundles WHERE id IN (${ids})`,
    )
  ).map(row => ({
    ...row,
    isClipped: row.isClipped === 1,
    records: new Int32Array(bufferOf(row.records)),
    times: row.times && new Float64Array(bufferOf(row.times)),
  }));

export const readBundleTexts = (
  db: SqlReader,
  ids: number[],
): Promise<{id: number; texts: string}[]> =>
  db.all(`SELECT id, texts FROM bundles WHERE id IN (${ids})`);
