import type {DrawnFeature} from '../../models/drawn';
import type {SqlDatabase} from '../../models/sql';
import {putBundles, type Drawing} from '../storage/bundles';
import {bundlePieces} from './bundle';
import {cutFeatures} from './cutFeatures';
import type {Piece} from './piece';

/** Pieces are sorted by place within a run, so memory does not grow with the layer. */
const RUN_PIECES = 65_536;
const RUN_CHARACTERS = 8_000_000;
/** Handing more to SQLite in one call would hold the thread. */
const WRITE_BUNDLES = 64;

export interface BundleWriter {
  add(features: DrawnFeature[]): Promise<void>;
  finish(): Promise<void>;
}

/** Cuts features into pieces and stores them. `pace` is awaited often, and may reject to stop. */
export const createBundleWriter = (
  db: SqlDatabase,
  drawing: Drawing,
  pace: () => Promise<void>,
): BundleWriter => {
  let run: Piece[] = [];
  let characters = 0;
  let writing: Promise<unknown> = Promise.resolve();

  const take = (piece: Piece) => {
    run.push(piece);
    characters += piece.level.text.length;
  };

  // The next run is gathered while this one is written.
  const flush = async () => {
    const bundles = await bundlePieces(run, pace);
    [run, characters] = [[], 0];
    await writing;
    while (bundles.length > 0) {
      const some = putBundles(drawing, bundles.splice(0, WRITE_BUNDLES));
      writing = Promise.all([writing, db.write([some])]);
      writing.catch(() => {}); // The next wait for it reports the failure.
      await pace();
    }
  };

  const flushIfFull = () =>
    run.length >= RUN_PIECES || characters >= RUN_CHARACTERS ? flush() : pace();

  return {
    add: features => cutFeatures(features, take, flushIfFull).then(flushIfFull),
    finish: async () => {
      await flush();
      await writing;
    },
  };
};
