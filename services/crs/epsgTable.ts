import type {EpsgEntry} from 'epsg-index/all.json';

/** The table is 8 MB, so it loads only for a code that proj4 does not know. */
export const epsgEntry = async (
  code: number | null,
): Promise<EpsgEntry | undefined> =>
  code === null
    ? undefined
    : (await import('epsg-index/all.json')).default[code];
