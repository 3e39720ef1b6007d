import type {Place, ShareLink} from '../../../models/backend';
import type {LonLat} from '../../../models/geo';
import type {Snapshot} from '../../../models/snapshot';
import {wrapDegrees} from '../../geometry/sphere';
import {convertFileWith} from './convertFile';
import {sendTo, waitingOutRateLimit} from './request';

const LOOK_UP_TIMEOUT_MS = 10000;

export const createBackend = (baseUrl: string | null) => {
  const send = sendTo(baseUrl);
  const lookUp = (url: string, params: object, signal: AbortSignal) =>
    send<Place[]>({
      url,
      params,
      // A list repeats its name, without brackets.
      paramsSerializer: {indexes: null},
      timeout: LOOK_UP_TIMEOUT_MS,
      signal,
    });

  return {
    searchPlaces: (query: string, signal: AbortSignal): Promise<Place[]> =>
      lookUp('/geocode', {q: query}, signal),

    placeAt: async (
      [lon, lat]: LonLat,
      signal: AbortSignal,
    ): Promise<Place | null> => {
      // A flat map that was panned round the world gives longitudes past 180.
      const point = {lat, lon: wrapDegrees(lon)};
      return (await lookUp('/reverse', point, signal))[0] ?? null;
    },

    /** One place for each code that is known, named by the code as given. */
    lookUpZips: async (
      codes: string[],
      signal: AbortSignal,
    ): Promise<Place[]> => {
      // A lone `q` would be a search, in which "Paris" finds something too.
      const q = codes.length > 1 ? codes : [...codes, '', ''];
      return waitingOutRateLimit(() => lookUp('/geocode', {q}, signal), signal);
    },

    convertFile: convertFileWith(send),

    createShare: (
      snapshot: Snapshot,
      signal: AbortSignal,
    ): Promise<ShareLink> =>
      send({method: 'post', url: '/share', data: snapshot, signal}),

    deleteShare: (
      {id, deleteKey}: ShareLink,
      signal: AbortSignal,
    ): Promise<unknown> =>
      send({
        method: 'delete',
        url: `/share/${encodeURIComponent(id)}`,
        headers: {'X-Delete-Key': deleteKey},
        signal,
      }),

    readShare: (id: string): Promise<Snapshot> =>
      send({url: `/share/${encodeURIComponent(id)}`}),
  };
};
