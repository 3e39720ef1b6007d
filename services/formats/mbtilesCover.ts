import type {Extent} from '../../models/geo';
import type {SqlReader} from '../../models/sql';
import {extentOf} from '../geometry/extent';
import {
  checkedBox,
  MAX_ZOOM,
  reachesPast,
  tileCorner,
  type TileBlock,
} from '../geometry/tiles';

/** The tiles of each level, west and east of Greenwich apart, coarsest first. */
const storedBlocks = (db: SqlReader): Promise<TileBlock[]> =>
  db.all<TileBlock>(
    `SELECT z, min(x) AS minX, max(x) AS maxX, min(y) AS minY, max(y) AS maxY
     FROM (SELECT zoom_level + 0 AS z, tile_column + 0 AS x,
       (1 << zoom_level) - 1 - tile_row AS y, 1 << zoom_level AS side FROM tiles)
     WHERE z BETWEEN 0 AND ${MAX_ZOOM} AND min(x, y) >= 0 AND max(x, y) < side
     GROUP BY z, 2 * x >= side ORDER BY z, minX`,
  );

/** Across the date line, where that is narrower, the columns run on past the last. */
const joined = ([west, east = west]: TileBlock[]): TileBlock => {
  const side = 2 ** west.z;
  const isAcross = west.maxX + side - east.minX < east.maxX - west.minX;
  return {
    z: west.z,
    minX: isAcross ? east.minX : west.minX,
    maxX: isAcross ? west.maxX + side : east.maxX,
    minY: Math.min(west.minY, east.minY),
    maxY: Math.max(west.maxY, east.maxY),
  };
};

const insetExtent = (
  {z, minX, maxX, minY, maxY}: TileBlock,
  by: number,
): Extent => [
  ...tileCorner({z, x: minX + by, y: maxY + 1 - by}, 'geographic'),
  ...tileCorner({z, x: maxX + 1 - by, y: minY + by}, 'geographic'),
];

/** Where the finest tiles lie. `bounds` are often wrong, so they only trim that. */
export const mbtilesCover = async (
  db: SqlReader,
  bounds = '',
): Promise<{extent?: Extent; hasSurroundings?: boolean}> => {
  const blocks = await storedBlocks(db);
  if (blocks.length === 0) {
    return {};
  }
  const finest = joined(blocks.filter(({z}) => z === blocks.at(-1)?.z));
  return {
    extent: checkedBox(
      extentOf(bounds.split(',').map(Number)) ?? [],
      insetExtent(finest, 0),
      insetExtent(finest, 1),
    ),
    hasSurroundings: blocks.some(block => reachesPast(block, finest)),
  };
};
