import type {TileAddress} from '../../../models/geo';
import {ServerError} from '../../../utils/http';
import {requestTile, type RemoteTiles} from '../fetchTile';
import type {RequestOptions} from '../request';

export interface FoundTile {
  address: TileAddress;
  bytes: Uint8Array;
}

// Each of these is some server's way to say that it has no such level.
const concernsOneTile = (error: unknown): boolean =>
  error instanceof ServerError &&
  [200, 400, 403, 404, 410, 422, 500].includes(error.status);

/**
 * The first of the tiles that has anything in it. If there is none: null where
 * the server called one of them empty, and otherwise its first refusal.
 */
export const firstTile = async (
  origin: RemoteTiles,
  addresses: TileAddress[],
  options: RequestOptions,
): Promise<FoundTile | null> => {
  const distinct = new Map(
    addresses.map(each => [`${each.z}/${each.x}/${each.y}`, each]),
  );
  let refusal: unknown;
  let hasAnswered = false;
  for (const address of distinct.values()) {
    try {
      const bytes = await requestTile(origin, address, options);
      if (bytes?.length) {
        return {address, bytes};
      }
      hasAnswered ||= bytes !== null;
    } catch (error) {
      if (!concernsOneTile(error)) {
        throw error;
      }
      refusal ??= error;
    }
  }
  if (refusal && !hasAnswered) {
    throw refusal;
  }
  return null;
};
