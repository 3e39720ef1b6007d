import type {Extent, TileAddress} from '../../../models/geo';
import type {RequestContext} from '../../../models/service';
import type {MapCentre} from '../../../models/serviceType';
import {messageOf} from '../../../utils/errors';
import {middleTile, tileAt} from '../../geometry/tiles';
import {optional} from '../request';
import {firstTile, type FoundTile} from '../tiles/firstTile';
import {mayBeMissing} from '../tiles/tileBytes';
import type {TileSource} from './tileSource';

const DEEPEST_TRIED = 18;
const MOST_EDGE_TILES = 32;

const upTo = (length: number): number[] =>
  Array.from({length}, (_item, index) => index);

/** The tiles at a view's centre, nearest level first, then those round it. */
const tilesInView = (
  view: MapCentre | undefined,
  levels: number[],
): TileAddress[] => {
  if (!view) {
    return [];
  }
  const {lon, lat, zoom} = view;
  const column = [...levels]
    .sort((a, b) => Math.abs(a - zoom) - Math.abs(b - zoom))
    .map(z => tileAt(lon, lat, z));
  const [{z, x, y}] = column;
  const around = upTo(9)
    .map(index => ({
      z,
      x: x - 1 + (index % 3),
      y: y - 1 + Math.floor(index / 3),
    }))
    .filter(tile =>
      [tile.x, tile.y].every(index => index >= 0 && index < 2 ** z),
    );
  return [...column, ...around];
};

/** However sparse the data, some of it touches each edge of its bounds. */
const westernTiles = (
  [west, south, , north]: Extent,
  z: number,
): TileAddress[] => {
  const top = tileAt(west, north, z);
  const rows = tileAt(west, south, z).y - top.y + 1;
  return upTo(Math.min(rows, MOST_EDGE_TILES)).map(row => ({
    ...top,
    y: top.y + row,
  }));
};

const likelyTiles = (
  {start, extent, centre, minZoom = 0, maxZoom = DEEPEST_TRIED}: TileSource,
  view?: MapCentre,
): TileAddress[] => {
  const levels = upTo(Math.max(1, maxZoom - minZoom + 1)).map(
    step => minZoom + step,
  );
  return [
    ...(start.z >= minZoom ? [start] : []),
    ...(extent
      ? [
          ...levels.map(z => middleTile(extent, z)),
          ...westernTiles(extent, minZoom),
        ]
      : []),
    ...tilesInView(centre, levels),
    ...tilesInView(view, levels),
  ];
};

const noTiles = (answer: string): Error =>
  new Error(
    `${answer}\n\nNo tile was found. Check the address. If the tiles cover only a region, move the map there first, or paste the address of one tile.`,
  );

/** A tile that the server has, and the level at which the set starts. */
export const locateTiles = async (
  source: TileSource,
  context: RequestContext,
): Promise<FoundTile & {minZoom: number}> => {
  const {tiles} = source;
  const found = await firstTile(
    tiles,
    likelyTiles(source, context.view),
    context,
  ).catch((error: unknown) => {
    throw mayBeMissing(error) ? noTiles(messageOf(error)) : error;
  });
  if (!found) {
    throw noTiles('The server sent empty replies.');
  }
  if (source.minZoom) {
    return {...found, minZoom: source.minZoom};
  }
  const {z, x, y} = found.address;
  const above = upTo(z).map(level => ({
    z: level,
    x: Math.floor(x / 2 ** (z - level)),
    y: Math.floor(y / 2 ** (z - level)),
  }));
  const top = await optional(firstTile(tiles, above, context));
  return {...found, minZoom: top?.address.z ?? z};
};
