import type {Position} from 'geojson';
import type {TileAddress} from '../../models/geo';
import type {Box} from '../../models/tileRecipe';
import {gradePath, ZOOM} from './detail';
import {clipPaths, Kind, type Part} from './part';
import {
  boxWithMargin,
  DEEPEST_ZOOM,
  ownBox,
  positionAt,
  sizeOf,
  TILE_PIXELS,
  tileSpan,
  zoomShowing,
} from './world';

/** A part as the tiles of a range of zooms draw it. */
export interface Level {
  box: Box;
  /** Clipped to the tile that `box` is, with a margin that its neighbours must not draw. */
  isClipped: boolean;
  fromZoom: number;
  toZoom: number;
  text: string;
}

/** Simplifying fewer would save less than another copy costs. */
export const FEW_VERTICES = 24;
/** A level is drawn until a coarser one would have this many times fewer vertices. */
const LEVEL_RATIO = 4;
const CLIP_ABOVE_VERTICES = 4000;
/** A scribble gets a wider tolerance, so that no one piece holds the thread. */
const MOST_VERTICES = 16_000;

/** How many vertices each zoom needs, and how many of them clipping made. */
const tally = (paths: Position[][]) => {
  const needed = Array<number>(DEEPEST_ZOOM + 1).fill(0);
  let made = 0;
  for (const path of paths) {
    for (let at = 0; at < path.length; at++) {
      path[at].length > ZOOM ? needed[path[at][ZOOM]]++ : made++;
    }
  }
  let sum = made;
  return {made, needed: needed.map(count => (sum += count))};
};

/** A fourth number marks a vertex that clipping made, which is no place to snap to. */
const textAt = (paths: Position[][], zoom: number): string =>
  JSON.stringify(
    paths
      .map(path =>
        path
          .filter(vertex => !(vertex[ZOOM] > zoom))
          .map(vertex =>
            vertex.length > ZOOM
              ? vertex.slice(ZOOM + 1)
              : [...positionAt(vertex[0], vertex[1]), 0, 0],
          ),
      )
      .filter(path => path.length > 1),
  );

const tilesUnder = (box: Box, z: number): TileAddress[] => {
  const [left, top, right, bottom] = box.map(edge =>
    Math.floor(edge / tileSpan(z)),
  );
  const tiles = [];
  for (let y = top; y <= bottom; y++) {
    for (let x = left; x <= right; x++) {
      tiles.push({z, x, y});
    }
  }
  return tiles;
};

/** Simplifies a part for ranges of zooms, and clips a long one to ever smaller tiles. */
export const forEachLevel = async (
  {kind, paths: positions}: Part,
  wholeBox: Box,
  take: (level: Level) => void,
  pace: () => Promise<void>,
): Promise<void> => {
  const descend = async (paths: Position[][], tile?: TileAddress) => {
    const box = tile ? ownBox(tile) : wholeBox;
    const {needed, made} = tally(paths);
    const own = needed[DEEPEST_ZOOM] - made;
    const firstZoom = tile?.z ?? 0;
    // Where edges are longer than tiles, clipping only multiplies them.
    const clipZoom =
      own > Math.max(CLIP_ABOVE_VERTICES, made)
        ? Math.max(firstZoom + 1, zoomShowing(sizeOf(box), TILE_PIXELS))
        : DEEPEST_ZOOM + 1;

    for (let toZoom = clipZoom - 1; toZoom >= firstZoom;) {
      let detail = toZoom;
      while (
        toZoom < DEEPEST_ZOOM &&
        detail > 0 &&
        needed[detail] - made > MOST_VERTICES
      ) {
        detail--;
      }
      const vertices = needed[detail];
      const fromZoom = needed.findIndex(
        (count, zoom) =>
          zoom >= firstZoom &&
          vertices <= Math.max(FEW_VERTICES, count * LEVEL_RATIO),
      );
      const text = textAt(paths, detail);
      take({box, isClipped: !!tile, fromZoom, toZoom, text});
      toZoom = fromZoom - 1;
      await pace();
    }

    if (clipZoom <= DEEPEST_ZOOM) {
      for (const child of tilesUnder(box, clipZoom)) {
        const inside = clipPaths({kind, paths}, boxWithMargin(child));
        await pace();
        if (inside.length > 0) {
          await descend(inside, child);
        }
      }
    }
  };

  const graded: Position[][] = [];
  for (const path of positions) {
    const isHole = kind === Kind.Area && graded.length > 0;
    graded.push(await gradePath(path, isHole, pace));
  }
  await descend(graded);
};
