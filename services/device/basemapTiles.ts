import type {TileAddress} from '../../models/geo';

/** Null, since a phone has the bundled basemaps' files. */
export const fetchBasemapTile:
  ((id: string, address: TileAddress) => Promise<Uint8Array | null>) | null =
  null;
