import type {Extent, TileAddress} from '../../models/geo';
import type {RasterContent, VectorTileContent} from '../../models/layer';
import type {Viewpoint} from '../../models/mapState';
import {messageOf} from '../../utils/errors';
import {clamp} from '../../utils/numbers';
import {fetchTile} from './fetchTile';
import {tileAt} from '../geometry/tiles';

type TiledContent = RasterContent | VectorTileContent;
type View = Pick<Viewpoint, 'lon' | 'lat' | 'zoom'>;

/** The layer's tile that the map would ask for nearest to the view's centre. */
const nearestTile = (
  content: TiledContent,
  [west, south, east, north]: Extent,
  {lon, lat, zoom}: View,
): TileAddress => {
  const level =
    content.type === 'raster'
      ? Math.round(zoom + Math.log2(512 / content.tileSize))
      : Math.floor(zoom);
  const turns = Math.round(((west + east) / 2 - lon) / 360);
  return tileAt(
    clamp(lon + 360 * turns, west, east),
    clamp(lat, south, north),
    clamp(level, content.minZoom, content.maxZoom),
  );
};

/** Why a layer's tiles fail, or null. The phone's map does not say. */
export const findTileFault = async (
  content: TiledContent,
  extent: Extent | null,
  near: View,
): Promise<string | null> => {
  const {tiles} = content;
  if (tiles.via !== 'template' && tiles.via !== 'service') {
    return null;
  }
  const address = nearestTile(content, extent ?? [-180, -90, 180, 90], near);
  return fetchTile(tiles, address).then(() => null, messageOf);
};
