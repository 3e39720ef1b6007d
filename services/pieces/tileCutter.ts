import type {TileAddress} from '../../models/geo';
import type {SqlReader} from '../../models/sql';
import type {TimeSpan} from '../../models/time';
import {coalesce} from '../../utils/coalesce';
import {createPacer} from '../../utils/pacer';
import type {Drawing} from '../storage/bundles';
import {cutTile} from './cutTile';

const pace = createPacer();
const waiting: (() => Promise<void>)[] = [];
const latestWindows = new Map<string, string>();

/** The map has most likely moved on from what it asked for first. */
const workNewestFirst = coalesce(async () => {
  while (waiting.length > 0) {
    await waiting.pop()?.();
  }
});

/** Cuts one tile at a time. Gives null for a time window that the slider has left. */
export const cutInTurn = (
  db: SqlReader,
  drawing: Drawing,
  tile: TileAddress,
  window: TimeSpan | null,
): Promise<Uint8Array | null> =>
  new Promise((resolve, reject) => {
    latestWindows.set(drawing.id, String(window));
    waiting.push(async () =>
      window && latestWindows.get(drawing.id) !== String(window)
        ? resolve(null)
        : cutTile(db, drawing, {tile, window}, pace).then(resolve, reject),
    );
    workNewestFirst();
  });
