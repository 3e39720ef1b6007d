import type {Extent} from '../../../models/geo';
import type {GeoPackageLevel} from '../../../models/layer';
import type {SqlReader} from '../../../models/sql';
import {
  blockExtent,
  HALF_WORLD_M,
  MAX_ZOOM,
  tileSizeFor,
} from '../../geometry/tiles';
import type {TileBlock} from '../../geometry/tiles';
import {quoted} from './tables';

const WORLD_M = 2 * HALF_WORLD_M;
/** Half a pixel, as a share of a tile. */
const TOLERANCE = 1 / 512;

/** One zoom level; lengths are Web Mercator metres. */
interface Matrix {
  zoomLevel: number;
  pixels: number;
  tileWidth: number;
  tileHeight: number;
  across: number;
  down: number;
  west: number;
  north: number;
}

interface Pyramid {
  levels: GeoPackageLevel[];
  /** The file's own numbers for levels that lie off the XYZ grid. */
  skipped: number[];
  tileSize: number;
  extent: Extent;
}

/** Null unless both corners of the matrix fall on the XYZ grid. */
const placeOnXyz = (matrix: Matrix): GeoPackageLevel | null => {
  const z = Math.max(0, Math.round(Math.log2(WORLD_M / matrix.tileWidth)));
  const size = WORLD_M / 2 ** z;
  const x = (matrix.west + WORLD_M / 2) / size;
  const y = (WORLD_M / 2 - matrix.north) / size;
  const [firstX, firstY] = [x, y].map(value => Math.floor(value + 0.5));
  const offsets = [
    x - firstX,
    y - firstY,
    x - firstX + matrix.across * (matrix.tileWidth / size - 1),
    y - firstY + matrix.down * (matrix.tileHeight / size - 1),
  ];
  return z <= MAX_ZOOM && offsets.every(offset => Math.abs(offset) < TOLERANCE)
    ? {z, zoomLevel: matrix.zoomLevel, firstX, firstY}
    : null;
};

/** For a Web Mercator tile table. Null if none of its tiles can be placed. */
export const readPyramid = async (
  db: SqlReader,
  table: string,
): Promise<Pyramid | null> => {
  const matrices = await db.all<Matrix>(
    `SELECT m.zoom_level AS zoomLevel, tile_width AS pixels,
       tile_width * pixel_x_size AS tileWidth, tile_height * pixel_y_size AS tileHeight,
       matrix_width AS across, matrix_height AS down, min_x AS west, max_y AS north
     FROM gpkg_tile_matrix AS m JOIN gpkg_tile_matrix_set USING (table_name)
     WHERE table_name = ? AND EXISTS
       (SELECT 1 FROM ${quoted(table)} AS t WHERE t.zoom_level = m.zoom_level)
     ORDER BY tileWidth DESC`,
    [table],
  );
  const levels = matrices.flatMap(matrix => placeOnXyz(matrix) ?? []);
  if (levels.length === 0) {
    return null;
  }
  const {z, zoomLevel, firstX, firstY} = levels[levels.length - 1];
  const [block] = await db.all<TileBlock>(
    `SELECT ? AS z, ? + min(tile_column) AS minX, ? + max(tile_column) AS maxX,
       ? + min(tile_row) AS minY, ? + max(tile_row) AS maxY
     FROM ${quoted(table)} WHERE zoom_level = ?`,
    [z, firstX, firstX, firstY, firstY, zoomLevel],
  );
  return {
    levels,
    skipped: matrices
      .filter(matrix => !placeOnXyz(matrix))
      .map(matrix => matrix.zoomLevel),
    tileSize: tileSizeFor(matrices[0].pixels),
    extent: blockExtent(block),
  };
};
