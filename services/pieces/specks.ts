import type {Position} from 'geojson';
import type {TileAddress} from '../../models/geo';
import {Kind} from './part';
import {BOTTOM, ID, KIND, LEFT, RIGHT, SPECK_CELL_PIXELS, TOP} from './piece';
import {commandsOf, EXTENT, type TileFeature} from './vectorTile';
import {ownBox, pixelSpan, TILE_PIXELS} from './world';

const CELLS = TILE_PIXELS / SPECK_CELL_PIXELS;
const CELL_UNITS = EXTENT / CELLS;
/** Cells join within blocks so small that a tap still finds a feature under the finger. */
const BLOCK = 4;
/** As dark as shapes a little larger, whose outlines nearly touch. */
const OPACITY = 0.8;

/** Specks have no outline, and take its colour where they have no fill. */
const speckLook = (kind: Kind, json: string): string => {
  const look = JSON.parse(json);
  const isFilled = kind === Kind.Area && Number(look['fill-opacity']) !== 0;
  return JSON.stringify({
    ...look,
    fill: (isFilled && look.fill) || look.stroke,
    'fill-opacity': isFilled
      ? Math.max(OPACITY, Number(look['fill-opacity']) || 0)
      : (look['stroke-opacity'] ?? 1),
    isSpeck: true,
  });
};

/** The cells whose middles lie between two edges, or else the one that the edges are in. */
const firstCell = (low: number, high: number): number =>
  Math.max(0, Math.min(Math.ceil(low - 0.5), Math.floor((low + high) / 2)));
const lastCell = (low: number, high: number): number =>
  Math.min(CELLS - 1, Math.floor(Math.max(high - 0.5, (low + high) / 2)));

const ringOf = (cells: number[]): Position[] => {
  const [left, top, right, bottom] = cells.map(edge => edge * CELL_UNITS);
  return [
    [left, top],
    [right, top],
    [right, bottom],
    [left, bottom],
  ];
};

/** Merges a tile's specks on a grid, where the topmost gives each cell its look. */
export const createSpecks = (tile: TileAddress) => {
  const [originX, originY] = ownBox(tile);
  const span = SPECK_CELL_PIXELS * pixelSpan(tile.z);
  const ids = new Int32Array(CELLS * CELLS);
  const lookNumbers = new Int32Array(CELLS * CELLS);
  const looks = [''];
  const known = {[Kind.Line]: new Map(), [Kind.Area]: new Map()};

  const blockFeatures = (left: number, top: number): TileFeature[] => {
    const patches: {id: number; look: number; boxes: number[][]}[] = [];
    for (let y = top; y < top + BLOCK; y++) {
      for (let x = left, end = x; x < left + BLOCK; x = end) {
        const look = lookNumbers[y * CELLS + x];
        while (end < left + BLOCK && lookNumbers[y * CELLS + end] === look) {
          end++;
        }
        if (look > 0) {
          const patch = patches.find(other => other.look === look);
          const above = patch?.boxes[patch.boxes.length - 1];
          if (above?.[0] === x && above[2] === end && above[3] === y) {
            above[3]++;
          } else if (patch) {
            patch.boxes.push([x, y, end, y + 1]);
          } else {
            patches.push({
              id: ids[y * CELLS + x],
              look,
              boxes: [[x, y, end, y + 1]],
            });
          }
        }
      }
    }
    return patches.map(({id, look, boxes}) => ({
      id,
      kind: Kind.Area,
      look: looks[look],
      commands: commandsOf(Kind.Area, boxes.map(ringOf)),
    }));
  };

  return {
    add: (records: Int32Array, at: number, look: string): void => {
      const id = records[at + ID];
      const kind: Kind.Line | Kind.Area = records[at + KIND];
      let lookNumber = known[kind].get(look);
      if (!lookNumber) {
        lookNumber = looks.push(speckLook(kind, look)) - 1;
        known[kind].set(look, lookNumber);
      }
      const left = (records[at + LEFT] - originX) / span;
      const right = (records[at + RIGHT] - originX) / span;
      const top = (records[at + TOP] - originY) / span;
      const bottom = (records[at + BOTTOM] - originY) / span;
      const firstX = firstCell(left, right);
      const lastX = lastCell(left, right);
      const lastY = lastCell(top, bottom);
      for (let y = firstCell(top, bottom); y <= lastY; y++) {
        for (let x = firstX; x <= lastX; x++) {
          if (id > ids[y * CELLS + x]) {
            ids[y * CELLS + x] = id;
            lookNumbers[y * CELLS + x] = lookNumber;
          }
        }
      }
    },
    features: async (pace: () => Promise<void>): Promise<TileFeature[]> => {
      const features = [];
      for (let top = 0; top < CELLS && looks.length > 1; top += BLOCK) {
        for (let left = 0; left < CELLS; left += BLOCK) {
          features.push(...blockFeatures(left, top));
        }
        await pace();
      }
      return features;
    },
  };
};
