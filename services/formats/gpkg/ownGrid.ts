import {imageDimensionsFromData} from 'image-dimensions';
import type {Box} from '../../../models/tileRecipe';
import {clamp} from '../../../utils/numbers';
import {projectedExtent} from '../../crs/projectedExtent';
import {toWgs84} from '../../crs';
import {wrapDegrees} from '../../geometry/sphere';
import {
  checkedBox,
  extentBox,
  levelOfPixel,
  MAX_ZOOM,
  TILE_SIZE,
} from '../../geometry/tiles';
import type {Drawing, Matrix, TileTable} from './matrices';
import {knownCrs, quoted} from './tables';

/** A view of the whole picture decodes every tile of its coarsest level. */
const MOST_TILES_IN_VIEW = 1024;
/** How many levels out from the coarsest the map goes, within that number and past it. */
const FAR_OUT = 8;
const NEARBY = 2;

const NO_OVERVIEWS =
  'The picture is large and has no overviews, so it is drawn only from close by. gdaladdo, or Build Overviews in QGIS, adds them.';

const boxOfTiles = (
  {tileSpan: [width, height], minX, maxX, minY, maxY}: Matrix,
  [west, north]: number[],
  inset: number,
): Box => [
  west + (minX + inset) * width,
  north - (maxY + 1 - inset) * height,
  west + (maxX + 1 - inset) * width,
  north - (minY + inset) * height,
];

/** The file's own bounds, where they trim only the padding of the edge tiles. */
const pictureBox = async ({
  db,
  table,
  corner,
  matrices,
}: TileTable): Promise<Box> => {
  const [contents] = await db.all<Record<string, number | null>>(
    'SELECT * FROM gpkg_contents WHERE table_name = ?',
    [table],
  );
  const finest = matrices[matrices.length - 1];
  return checkedBox(
    ['min_x', 'min_y', 'max_x', 'max_y'].map(edge =>
      Number(contents?.[edge] ?? NaN),
    ),
    boxOfTiles(finest, corner, 0),
    boxOfTiles(finest, corner, 1),
  );
};

/** The XYZ level that has pixels of the matrix's size, a little off the middle, which may be a pole. */
const levelFinder = async (crs: string, [minX, minY, maxX, maxY]: Box) => {
  const toLonLat = await toWgs84(crs);
  const [x, y] = [(2 * minX + maxX) / 3, (2 * minY + maxY) / 3];
  const [lon, lat] = toLonLat([x, y]);
  const metresTo = (point: number[]) => {
    const [toLon, toLat] = toLonLat(point);
    const [, south, east, north] = extentBox(
      [0, lat, wrapDegrees(toLon - lon), toLat],
      'mercator',
    );
    return Math.hypot(east, north - south);
  };
  return ({tileSpan, tilePixels}: Matrix) =>
    levelOfPixel(
      Math.min(
        metresTo([x + tileSpan[0] / tilePixels[0], y]),
        metresTo([x, y + tileSpan[1] / tilePixels[1]]),
      ),
    );
};

const tileFormat = async ({db, table}: TileTable) => {
  const [sample] = await db.all<{bytes: Uint8Array}>(
    `SELECT CAST(tile_data AS BLOB) AS bytes FROM ${quoted(table)} WHERE length(tile_data) > 0 LIMIT 1`,
  );
  return sample && imageDimensionsFromData(sample.bytes)?.type;
};

/** For tiles that must be redrawn. Gives the reason where they cannot be. */
export const onOwnGrid = async (
  tiles: TileTable,
): Promise<Drawing | string> => {
  const {path, table, system, corner} = tiles;
  const systemName = `${system.code}, ${system.name}`;
  const crs = await knownCrs(system);
  if (!crs) {
    return `unknown coordinate system ${systemName}`;
  }
  if (!/^(png|jpeg)$/.test(`${await tileFormat(tiles)}`)) {
    return `only PNG and JPEG tiles can be redrawn from its grid in ${systemName}`;
  }
  const box = await pictureBox(tiles);
  const extent = await projectedExtent(box, crs);
  const levelOf = await levelFinder(crs, box);
  const matrices = tiles.matrices.map(matrix => {
    const {zoomLevel, tilePixels, tileSpan} = matrix;
    return {zoomLevel, tilePixels, tileSpan, z: levelOf(matrix)};
  });
  if (!extent || !matrices.every(({z}) => Number.isFinite(z))) {
    return `off the map in ${systemName}`;
  }
  const isLarge = tiles.matrices[0].count > MOST_TILES_IN_VIEW;
  const maxZoom = clamp(
    Math.ceil(matrices[matrices.length - 1].z - 0.01),
    0,
    MAX_ZOOM,
  );
  return {
    content: {
      type: 'raster',
      tiles: {via: 'gpkg', path, table, grid: {crs, corner, box, matrices}},
      minZoom: clamp(
        Math.round(matrices[0].z) - (isLarge ? NEARBY : FAR_OUT),
        0,
        maxZoom,
      ),
      maxZoom,
      tileSize: TILE_SIZE,
    },
    extent,
    notes: isLarge ? [NO_OVERVIEWS] : [],
  };
};
