import {Kind} from './part';
import {DOT_CELL_PIXELS, SPECK_CELL_PIXELS, type Piece} from './piece';
import {DEEPEST_ZOOM, pixelSpan, sizeOf} from './world';

/**
 * Each piece takes the coarsest free cell that it lies in. So it is missing only
 * from zooms at which another stands for it, and a taken cell's parent is taken.
 */
const createCells = (cellPixels: number): ((piece: Piece) => number) => {
  const grids = Array.from({length: DEEPEST_ZOOM}, (_, zoom) => ({
    span: cellPixels * pixelSpan(zoom),
    taken: new Set<number>(),
  }));
  let [x, y, size, zoom] = [0, 0, 0, 0];
  const cellAt = (at: number) =>
    Math.floor(x / grids[at].span) * 2 ** 26 + Math.floor(y / grids[at].span);
  const fits = (at: number) => at < DEEPEST_ZOOM && size <= grids[at].span;
  const isCovered = (at: number) => fits(at) && grids[at].taken.has(cellAt(at));

  return ({level: {box}}) => {
    x = (box[0] + box[2]) / 2;
    y = (box[1] + box[3]) / 2;
    size = sizeOf(box);
    // The search starts from the last piece's answer, which is seldom far off.
    while (zoom > 0 && !isCovered(zoom - 1)) {
      zoom--;
    }
    while (isCovered(zoom)) {
      zoom++;
    }
    if (fits(zoom)) {
      grids[zoom].taken.add(cellAt(zoom));
    }
    return zoom;
  };
};

/** Gives the first zoom at which a piece adds to the picture. Ask for the topmost first. */
export const createCrowding = (): ((piece: Piece) => number) => {
  const dots = createCells(DOT_CELL_PIXELS);
  const specks = createCells(SPECK_CELL_PIXELS);
  return piece => {
    if (piece.times?.previousEnd !== undefined) {
      // Only the time slider shows a later picture.
      return DEEPEST_ZOOM + 1;
    }
    return (
      piece.level.fromZoom || (piece.kind === Kind.Point ? dots : specks)(piece)
    );
  };
};
