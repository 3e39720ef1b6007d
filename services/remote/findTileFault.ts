import type {Extent, TileAddress} from '../../models/geo';
import type {TiledContent} from '../../models/layer';
import type {MapCentre} from '../../models/serviceType';
import {messageOf} from '../../utils/errors';
import {clamp} from '../../utils/numbers';
import {middleTile, tileAt} from '../geometry/tiles';
import {isDrawnOnRequest, levelAt} from '../geometry/tileZooms';
import {requestTile} from './fetchTile';
import {firstTile} from './tiles/firstTile';
import {mayBeMissing} from './tiles/tileBytes';

const WORLD: Extent = [-180, -90, 180, 90];
const SLOWEST_TILE_MS = 15_000;

/** The layer's tile that the map would ask for nearest to the view's centre. */
const nearestTile = (
  content: TiledContent,
  [west, south, east, north]: Extent,
  {lon, lat, zoom}: MapCentre,
): TileAddress => {
  const turns = Math.round(((west + east) / 2 - lon) / 360);
  return tileAt(
    clamp(lon + 360 * turns, west, east),
    clamp(lat, south, north),
    clamp(levelAt(content, zoom), content.minZoom, content.maxZoom),
  );
};

/**
 * Why a layer's tiles fail, or null. The maps report neither a request that hangs
 * nor a 404, and the phone's does not say which layer failed.
 */
export const findTileFault = async (
  content: TiledContent,
  extent: Extent | null,
  near: MapCentre,
  timeout = SLOWEST_TILE_MS,
): Promise<string | null> => {
  const {tiles, knownTile} = content;
  if ('path' in tiles) {
    return null;
  }
  const area = extent ?? WORLD;
  const address = nearestTile(content, area, near);
  // A missing tile is only a gap in the set, unless these have gone too.
  const witnesses = knownTile
    ? [knownTile]
    : [
        nearestTile(content, area, {...near, zoom: -Infinity}),
        middleTile(area, address.z),
      ];
  // No header gets past a browser's cache without the server's leave.
  const uncached = {timeout, params: {_: Date.now()}};
  return requestTile(tiles, address, {timeout})
    .catch((error: unknown) =>
      mayBeMissing(error) && !isDrawnOnRequest(content)
        ? firstTile(tiles, witnesses, uncached)
        : Promise.reject(error),
    )
    .then(() => null, messageOf);
};
