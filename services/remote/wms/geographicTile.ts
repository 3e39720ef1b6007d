import type {TileAddress} from '../../../models/geo';
import type {GeographicWmsRecipe} from '../../../models/tileRecipe';
import {withQuery} from '../../../utils/url';
import {tileBox} from '../../geometry/tiles';
import type {RequestOptions} from '../request';
import {cutTile, decodePng, tileMesh} from '../tiles/picture';
import {tileBytes} from '../tiles/tileBytes';

// From here on, rows even in degrees lie within 0.4 pixels of Mercator's rows.
const FIRST_EVEN_ZOOM = 9;

export const geographicTile = async (
  {url, latitudeFirst}: GeographicWmsRecipe,
  address: TileAddress,
  options?: RequestOptions,
): Promise<Uint8Array> => {
  const box = tileBox(address, 'geographic');
  const [west, south, east, north] = box;
  const BBOX = (latitudeFirst ? [south, west, north, east] : box).join();
  const bytes = await tileBytes(withQuery(url, {BBOX}), options);
  return address.z < FIRST_EVEN_ZOOM
    ? cutTile(decodePng(bytes, box), tileMesh(address, 'geographic'))
    : bytes;
};
