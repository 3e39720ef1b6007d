import type {TileAddress} from '../../models/geo';
import type {SqlReader} from '../../models/sql';
import type {TimeSpan} from '../../models/time';
import {
  findBundles,
  readBundles,
  readBundleTexts,
  type Drawing,
} from '../storage/bundles';
import {createOutliner} from './outline';
import {BOTTOM, ID, KIND, LEFT, RIGHT, TEXT, TOP} from './piece';
import {createTileSorter} from './tileSorter';
import {writeTile} from './vectorTile';
import {boxWithMargin} from './world';

const READ_BUNDLES = 24;

/** The next few are read while these are worked on. */
const forEachRead = async <Row>(
  ids: number[],
  read: (some: number[]) => Promise<Row[]>,
  take: (row: Row) => Promise<void>,
): Promise<void> => {
  const readFrom = async (at: number) =>
    at < ids.length ? read(ids.slice(at, at + READ_BUNDLES)) : [];
  const takeAll = async (rows: Row[]) => {
    for (const row of rows) {
      await take(row);
    }
  };
  let rows = await readFrom(0);
  for (let at = 0; at < ids.length; at += READ_BUNDLES) {
    [rows] = await Promise.all([readFrom(at + READ_BUNDLES), takeAll(rows)]);
  }
};

/** A vector tile of a large layer. */
export const cutTile = async (
  db: SqlReader,
  drawing: Drawing,
  {tile, window}: {tile: TileAddress; window: TimeSpan | null},
  pace: () => Promise<void>,
): Promise<Uint8Array> => {
  const box = boxWithMargin(tile);
  const sorter = createTileSorter(tile, window);
  await forEachRead(
    await findBundles(db, drawing, {box, zoom: tile.z, window}),
    ids => readBundles(db, ids),
    bundle => {
      sorter.add(bundle);
      return pace();
    },
  );

  const {features, outlines} = await sorter.finish(pace);
  const outline = createOutliner(tile);
  await forEachRead(
    [...outlines.keys()],
    ids => readBundleTexts(db, ids),
    ({id, texts}) => {
      const lines = texts.split('\n');
      outlines.get(id)?.forEach(({records, at, look}) => {
        const kind = records[at + KIND];
        const isInside =
          records[at + LEFT] > box[0] &&
          records[at + TOP] > box[1] &&
          records[at + RIGHT] < box[2] &&
          records[at + BOTTOM] < box[3];
        const commands = outline(kind, lines[records[at + TEXT]], isInside);
        if (commands.length > 0) {
          features.push({id: records[at + ID], kind, look, commands});
        }
      });
      return pace();
    },
  );
  return writeTile(features, pace);
};
