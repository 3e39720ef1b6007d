import type {TileAddress} from '../../models/geo';
import {Kind} from './part';
import {DOT_CELL_PIXELS, ID, LEFT, TOP} from './piece';
import {commandsOf, EXTENT, type TileFeature} from './vectorTile';
import {ownBox, TILE_PIXELS, tileSpan} from './world';

const CELLS = TILE_PIXELS / DOT_CELL_PIXELS;
const CELL_UNITS = EXTENT / CELLS;
const MOST_UNMERGED = 4096;

interface Dot {
  id: number;
  x: number;
  y: number;
  look: string;
}

/** A tile's points: all of them or, in a crowd, the topmost of each cell. */
export const createDots = (tile: TileAddress) => {
  const [originX, originY] = ownBox(tile);
  const unit = tileSpan(tile.z) / EXTENT;
  const all: Dot[] = [];
  const topmost = Array<Dot | null>(CELLS * CELLS).fill(null);
  return {
    add: (records: Int32Array, at: number, look: string): void => {
      const id = records[at + ID];
      const x = Math.floor((records[at + LEFT] - originX) / unit);
      const y = Math.floor((records[at + TOP] - originY) / unit);
      const cell =
        Math.floor(y / CELL_UNITS) * CELLS + Math.floor(x / CELL_UNITS);
      if (id > (topmost[cell]?.id ?? 0)) {
        topmost[cell] = {id, x, y, look};
      }
      if (all.length <= MOST_UNMERGED) {
        all.push({id, x, y, look});
      }
    },
    features: (): TileFeature[] =>
      (all.length > MOST_UNMERGED ? topmost : all)
        .filter(dot => dot !== null)
        .map(({id, x, y, look}) => ({
          id,
          kind: Kind.Point,
          look,
          commands: commandsOf(Kind.Point, [[[x, y]]]),
        })),
  };
};
