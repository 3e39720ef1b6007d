import type {RasterContent, TileOrigin} from '../../../models/layer';
import type {GridLevel} from '../../../models/tileRecipe';
import {MAX_ZOOM} from '../../geometry/camera';
import {HALF_WORLD_M, levelOfPixel} from '../../geometry/tiles';

/** One level of a server's Web Mercator grid. */
export interface Matrix {
  id: string;
  metresPerPixel: number;
  /** The north-west corner, in metres. */
  corner: number[];
  tileSize: number;
  columns?: number;
  rows?: number;
}

// Servers round their scales and corners.
const ZOOM_TOLERANCE = 0.001;
const CORNER_TOLERANCE_M = 1;

const levelOf = (matrix: Matrix): GridLevel[] => {
  const {id, metresPerPixel, corner, tileSize} = matrix;
  const zoom = levelOfPixel(metresPerPixel, tileSize);
  const z = Math.max(0, Math.round(zoom));
  const spanM = (2 * HALF_WORLD_M) / 2 ** z;
  const offsetsM = [corner[0] + HALF_WORLD_M, HALF_WORLD_M - corner[1]];
  const [firstX, firstY] = offsetsM.map(m => Math.round(m / spanM) || 0);
  const shiftM = Math.max(
    Math.abs(offsetsM[0] - firstX * spanM),
    Math.abs(offsetsM[1] - firstY * spanM),
  );
  const fits =
    z <= MAX_ZOOM &&
    Math.abs(zoom - z) <= ZOOM_TOLERANCE &&
    shiftM <= Math.max(CORNER_TOLERANCE_M, metresPerPixel / 10);
  const columns = matrix.columns || 2 ** z - firstX;
  const rows = matrix.rows || 2 ** z - firstY;
  return fits ? [{z, id, firstX, firstY, columns, rows}] : [];
};

const originOf = (templates: string[], levels: GridLevel[]): TileOrigin => {
  const prefix = levels[0].id.slice(0, -String(levels[0].z).length);
  const isPlain = levels.every(
    ({z, id, firstX, firstY}, index) =>
      z === levels[0].z + index && id === prefix + z && !firstX && !firstY,
  );
  const zoom = `${encodeURIComponent(prefix)}{z}`;
  return isPlain
    ? {
        via: 'template',
        templates: templates.map(url => url.replace('{z}', zoom)),
        scheme: 'xyz',
      }
    : {via: 'service', recipe: {kind: 'grid', url: templates[0], levels}};
};

/** Levels are matched by scale. Null where none of them is an XYZ level. */
export const gridContent = (
  templates: string[],
  matrices: Matrix[],
): RasterContent | null => {
  const tileSize = matrices.find(matrix => matrix.tileSize > 0)?.tileSize ?? 0;
  const levels = matrices
    .filter(matrix => matrix.tileSize === tileSize)
    .flatMap(levelOf)
    .sort((a, b) => a.z - b.z);
  return levels.length === 0
    ? null
    : {
        type: 'raster',
        tiles: originOf(templates, levels),
        tileSize,
        minZoom: levels[0].z,
        maxZoom: levels[levels.length - 1].z,
      };
};
