import type {Extent} from '../../../models/geo';
import type {GeoPackageMatrix} from '../../../models/geoPackage';
import type {RasterContent} from '../../../models/layer';
import type {SqlReader} from '../../../models/sql';
import type {TileBlock} from '../../geometry/tiles';
import {quoted, spatialSystem, type SpatialSystem} from './tables';

/** A zoom level, with the number of its tiles and the columns and rows that they span. */
export interface Matrix extends Omit<GeoPackageMatrix & TileBlock, 'z'> {
  count: number;
}

export interface TileTable {
  db: SqlReader;
  path: string;
  table: string;
  system: SpatialSystem;
  corner: [west: number, north: number];
  /** Those that have tiles, coarsest first. */
  matrices: Matrix[];
}

export interface Drawing {
  content: RasterContent;
  extent: Extent;
  notes: string[];
}

type MatrixRow = Omit<Matrix, 'tilePixels' | 'tileSpan'> &
  Record<'width' | 'height' | 'pixelX' | 'pixelY', number>;

export const readTileTable = async (
  db: SqlReader,
  path: string,
  table: string,
): Promise<TileTable> => {
  const [{srs = -1, west = 0, north = 0} = {}] = await db.all<
    Partial<Record<'srs' | 'west' | 'north', number>>
  >(
    `SELECT srs_id AS srs, min_x + 0 AS west, max_y + 0 AS north
     FROM gpkg_tile_matrix_set WHERE table_name = ?`,
    [table],
  );
  const rows = await db.all<MatrixRow>(
    `SELECT stored.*, tile_width + 0 AS width, tile_height + 0 AS height,
       pixel_x_size + 0 AS pixelX, pixel_y_size + 0 AS pixelY
     FROM gpkg_tile_matrix JOIN (
       SELECT zoom_level AS zoomLevel, count(*) AS count,
         min(tile_column + 0) AS minX, max(tile_column + 0) AS maxX,
         min(tile_row + 0) AS minY, max(tile_row + 0) AS maxY
       FROM ${quoted(table)} GROUP BY zoom_level
     ) AS stored ON zoomLevel = zoom_level
     WHERE table_name = ? AND min(width, height, pixelX, pixelY) > 0
     ORDER BY pixelX DESC`,
    [table],
  );
  return {
    db,
    path,
    table,
    system: await spatialSystem(db, srs),
    corner: [west, north],
    matrices: rows.map(({width, height, pixelX, pixelY, ...stored}) => ({
      ...stored,
      tilePixels: [width, height],
      tileSpan: [width * pixelX, height * pixelY],
    })),
  };
};
