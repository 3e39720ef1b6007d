import type {GeoPackageLevel} from '../../../models/geoPackage';
import type {SqlReader} from '../../../models/sql';
import {isWebMercator} from '../../crs/crsCode';
import {
  blockExtent,
  HALF_WORLD_M,
  MAX_ZOOM,
  reachesPast,
  tileSizeFor,
} from '../../geometry/tiles';
import type {TileBlock} from '../../geometry/tiles';
import {
  readTileTable,
  type Drawing,
  type Matrix,
  type TileTable,
} from './matrices';
import {onOwnGrid} from './ownGrid';

const WORLD_M = 2 * HALF_WORLD_M;
/** Half a pixel, as a share of a tile. */
const TOLERANCE = 1 / 512;

/** Null unless all the tiles of a Web Mercator matrix fall on the XYZ grid. */
const placeOnXyz = (
  {zoomLevel, tileSpan: [width, height], minX, maxX, minY, maxY}: Matrix,
  [west, north]: number[],
): {level: GeoPackageLevel; block: TileBlock} | null => {
  const z = Math.max(0, Math.round(Math.log2(WORLD_M / width)));
  const size = WORLD_M / 2 ** z;
  const x = (west + WORLD_M / 2) / size;
  const y = (WORLD_M / 2 - north) / size;
  const [firstX, firstY] = [x, y].map(value => Math.floor(value + 0.5));
  const offsets = [
    x - firstX,
    y - firstY,
    x - firstX + (maxX + 1) * (width / size - 1),
    y - firstY + (maxY + 1) * (height / size - 1),
  ];
  return z <= MAX_ZOOM && offsets.every(offset => Math.abs(offset) < TOLERANCE)
    ? {
        level: {z, zoomLevel, firstX, firstY},
        block: {
          z,
          minX: firstX + minX,
          maxX: firstX + maxX,
          minY: firstY + minY,
          maxY: firstY + maxY,
        },
      }
    : null;
};

/** Null unless the finest level can be served as it is. */
const onXyzGrid = ({
  path,
  table,
  system,
  corner,
  matrices,
}: TileTable): Drawing | null => {
  const placed = matrices.map(matrix => placeOnXyz(matrix, corner));
  const finest = placed.at(-1);
  if (!finest || !isWebMercator(system.code)) {
    return null;
  }
  const levels = placed.flatMap(each => each?.level ?? []);
  const skipped = matrices.flatMap(({zoomLevel}, index) =>
    placed[index] ? [] : zoomLevel,
  );
  return {
    content: {
      type: 'raster',
      tiles: {via: 'gpkg', path, table, levels},
      minZoom: levels[0].z,
      maxZoom: finest.level.z,
      tileSize: tileSizeFor(matrices[0].tilePixels[0]),
      hasSurroundings: placed.some(
        each => each && reachesPast(each.block, finest.block),
      ),
    },
    extent: blockExtent(finest.block),
    notes:
      skipped.length > 0
        ? [`Zoom levels off the XYZ grid are not drawn: ${skipped.join(', ')}.`]
        : [],
  };
};

/** How a tile table is drawn, or why it cannot be. */
export const readPyramid = async (
  db: SqlReader,
  path: string,
  table: string,
): Promise<(Drawing & {crs: string}) | string> => {
  const tiles = await readTileTable(db, path, table);
  const drawing =
    tiles.matrices.length > 0
      ? (onXyzGrid(tiles) ?? (await onOwnGrid(tiles)))
      : 'no tiles';
  return typeof drawing === 'string'
    ? drawing
    : {...drawing, crs: tiles.system.code};
};
