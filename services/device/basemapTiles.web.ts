import {atlas} from '../../fixtures/basemaps.json';
import type {TileAddress} from '../../models/geo';

const download = (id: string, {z, x, y}: TileAddress) =>
  fetch(`/basemaps/${id}/${z}/${x}/${y}`)
    .then(async response =>
      response.status === 200
        ? new Uint8Array(await response.arrayBuffer())
        : null,
    )
    .catch(() => null);

/**
 * Offline, only the tiles that the service worker has kept will come. MapLibre
 * falls back to a coarser picture by itself, but not to a coarser vector tile.
 */
export const fetchBasemapTile = async (
  id: string,
  wanted: TileAddress,
): Promise<Uint8Array | null> => {
  let address = wanted;
  let bytes = await download(id, address);
  while (!bytes && id === atlas.id && address.z > 0) {
    const {z, x, y} = address;
    address = {z: z - 1, x: Math.floor(x / 2), y: Math.floor(y / 2)};
    bytes = await download(id, address);
  }
  if (!bytes || address === wanted) {
    return bytes;
  }
  const {cutVectorTile} = await import('./browser/cutVectorTile.web');
  return cutVectorTile(bytes, address, wanted);
};
