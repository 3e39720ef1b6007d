import {MAX_ZIP_BATCH} from '../../../models/backend';
import type {Point} from 'geojson';
import {throwIfCancelled} from '../../../utils/errors';
import type {CsvTools} from '../types';

/** Five digits, from ZIP+4 too, with the zeros that a spreadsheet dropped. */
export const zipOf = (cell: string): string | undefined =>
  /^'?(\d{3,5})(?:[- ]?\d{4}|[.,]0+)?$/.exec(cell)?.[1].padStart(5, '0');

export interface ZipBook {
  lookUp(codes: Set<string>, tools: CsvTools): Promise<void>;
  pointOf(code: string): Point | undefined;
}

/** Remembers answers, so that previews and the import ask for a code once. */
export const createZipBook = (): ZipBook => {
  const answered = new Set<string>();
  const points = new Map<string, Point>();
  // A cancelled preview may still have a request out, so callers take turns.
  let lastTurn: Promise<unknown> = Promise.resolve();

  const ask: ZipBook['lookUp'] = async (codes, tools) => {
    const wanted = [...codes].filter(code => !answered.has(code));
    for (let from = 0; from < wanted.length; from += MAX_ZIP_BATCH) {
      throwIfCancelled(tools.signal);
      const batch = wanted.slice(from, from + MAX_ZIP_BATCH);
      for (const {name, lat, lon} of await tools.lookUpZips(batch)) {
        points.set(name, {type: 'Point', coordinates: [lon, lat]});
      }
      batch.forEach(code => answered.add(code));
      tools.onProgress?.((from + batch.length) / wanted.length);
    }
  };

  return {
    pointOf: code => points.get(code),
    lookUp: (codes, tools) => {
      const turn = lastTurn.then(() => ask(codes, tools));
      lastTurn = turn.catch(() => {});
      return turn;
    },
  };
};
