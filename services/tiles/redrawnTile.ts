import type {TileAddress} from '../../models/geo';
import type {GeoPackageGrid, GeoPackageMatrix} from '../../models/geoPackage';
import type {SqlReader} from '../../models/sql';
import {newId} from '../../utils/ids';
import {createPacer} from '../../utils/pacer';
import {fromWgs84} from '../crs';
import {crsCode, WGS84} from '../crs/crsCode';
import {createQueue} from '../device/phone/queue';
import {quoted} from '../formats/gpkg/tables';
import {tileBox} from '../geometry/tiles';
import {
  cutTile,
  tileMesh,
  type Bitmap,
  type Mesh,
  type Picture,
} from '../remote/tiles/picture';
import {cachedBitmap, decodeBitmap, paste, resized} from './bitmaps';
import {tileData} from './tileData';

interface Source {
  db: SqlReader;
  table: string;
  grid: GeoPackageGrid;
}

/** A tile is kept at a quarter of its width for all views from further out. */
const THUMBNAIL_SHRINK = 4;
const LONGEST_MOSAIC_SIDE = 2048;

const pace = createPacer();
const queue = createQueue();

/** The map asks for a screenful at once, and touches need a turn between the steps. */
const inTurn = <Result>(step: () => Result): Promise<Result> =>
  queue(() => pace().then(step));

const openGrids = new WeakMap<
  GeoPackageGrid,
  {id: string; projection: ReturnType<typeof fromWgs84>}
>();

const opened = (grid: GeoPackageGrid) => {
  const open = openGrids.get(grid) ?? {
    id: newId(),
    projection: fromWgs84(grid.crs),
  };
  openGrids.set(grid, open);
  return open;
};

const shrunk = (
  {tilePixels: [width, height]}: GeoPackageMatrix,
  shrink: number,
) => ({
  width: Math.ceil(width / shrink),
  height: Math.ceil(height / shrink),
});

const storedBitmap = async (
  {db, table, grid}: Source,
  matrix: GeoPackageMatrix,
  cell: number[],
  shrink: number,
): Promise<Bitmap> => {
  const key = [matrix.zoomLevel, ...cell];
  const kept = await cachedBitmap(
    `${opened(grid).id}/${key}`,
    shrunk(matrix, Math.min(shrink, THUMBNAIL_SHRINK)),
    async () => {
      const bytes = await tileData(db, table, key);
      return inTurn(() => decodeBitmap(bytes ?? new Uint8Array()));
    },
  );
  return inTurn(() => resized(kept, shrunk(matrix, shrink)));
};

/** The part of one level that lies under the mesh, as a single picture. */
const mosaic = async (
  source: Source,
  matrix: GeoPackageMatrix,
  mesh: Mesh,
  shrink: number,
): Promise<Picture | null> => {
  const {corner, box} = source.grid;
  const tile = shrunk(matrix, shrink);
  // Rows count downwards.
  const pixel = [
    matrix.tileSpan[0] / tile.width,
    -matrix.tileSpan[1] / tile.height,
  ];
  const [[left, right], [top, bottom]] = [0, 1].map(axis => {
    const inPixels = (value: number) => (value - corner[axis]) / pixel[axis];
    const wanted = mesh
      .flat()
      .map(point => inPixels(point[axis]))
      .filter(Number.isFinite);
    const edges = [box[axis], box[axis + 2]].map(inPixels).map(Math.round);
    return [
      Math.max(Math.floor(Math.min(...wanted)), Math.min(...edges)),
      Math.min(Math.ceil(Math.max(...wanted)), Math.max(...edges)),
    ];
  });
  const [width, height] = [right - left, bottom - top];
  if (!(width > 0 && height > 0)) {
    return null;
  }
  if (Math.max(width, height) > LONGEST_MOSAIC_SIDE) {
    return tile.width > 1 ? mosaic(source, matrix, mesh, 2 * shrink) : null;
  }
  const cells = await source.db.all<{x: number; y: number}>(
    `SELECT tile_column AS x, tile_row AS y FROM ${quoted(source.table)}
     WHERE zoom_level = ? AND tile_column > ? AND tile_column < ? AND tile_row > ? AND tile_row < ?`,
    [
      matrix.zoomLevel,
      left / tile.width - 1,
      right / tile.width,
      top / tile.height - 1,
      bottom / tile.height,
    ],
  );
  if (cells.length === 0) {
    return null;
  }
  const rgba = new Uint8Array(4 * width * height);
  for (const {x, y} of cells) {
    const bitmap = await storedBitmap(source, matrix, [x, y], shrink);
    paste(
      bitmap,
      {width, height, rgba},
      x * tile.width - left,
      y * tile.height - top,
    );
  }
  const [west, east] = [left, right].map(at => corner[0] + at * pixel[0]);
  const [north, south] = [top, bottom].map(at => corner[1] + at * pixel[1]);
  return {width, height, rgba, box: [west, south, east, north]};
};

/** A PNG of an XYZ tile, from a GeoPackage on any grid and in any CRS. */
export const redrawnTile = async (
  source: Source,
  address: TileAddress,
): Promise<Uint8Array | null> => {
  const {matrices, crs, box} = source.grid;
  // In degrees, a picture across the date line runs on past 180.
  const isPastDateLine =
    crsCode(crs) === WGS84 && tileBox(address, 'geographic')[2] <= box[0];
  const mesh = tileMesh(
    isPastDateLine ? {...address, x: address.x + 2 ** address.z} : address,
    'geographic',
    await opened(source.grid).projection,
  );
  const matrix =
    matrices.find(({z}) => z >= address.z - 0.01) ??
    matrices[matrices.length - 1];
  const shrink = 2 ** Math.max(0, Math.floor(matrix.z - address.z));
  const picture = await mosaic(source, matrix, mesh, shrink);
  return picture && inTurn(() => cutTile(picture, mesh));
};
