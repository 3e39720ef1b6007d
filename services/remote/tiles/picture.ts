import {Buffer} from 'buffer';
import {imageDimensionsFromData} from 'image-dimensions';
import {PNG} from 'pngjs/browser';
import type {Size, TileAddress} from '../../../models/geo';
import type {Box, Plane} from '../../../models/tileRecipe';
import {clamp} from '../../../utils/numbers';
import {unexpectedReply} from '../request';
import {TILE_SIZE, tileCorner} from '../../geometry/tiles';

export interface Bitmap extends Size {
  rgba: Uint8Array;
}

export interface Picture extends Bitmap {
  box: Box;
}

const MAX_PIXELS = 2048 * 2048;
// The tile never leaves the device, and packing it would double the time.
const UNPACKED = {filterType: 0, deflateLevel: 0, deflateStrategy: 0};

/** A small reply can unpack to any size, so its header is checked first. */
export const assertPictureSize = (size?: Size): void => {
  if (!(size && size.width * size.height <= MAX_PIXELS)) {
    throw new Error('The server sent a far larger image than was asked for.');
  }
};

export const isPng = (bytes: Uint8Array): boolean =>
  String.fromCharCode(...bytes.subarray(1, 4)) === 'PNG';

export const pngBitmap = (bytes: Uint8Array): Bitmap => {
  assertPictureSize(imageDimensionsFromData(bytes));
  const {width, height, data} = PNG.sync.read(Buffer.from(bytes));
  return {width, height, rgba: new Uint8Array(data)};
};

export const decodePng = (bytes: Uint8Array, box: Box): Picture => {
  try {
    return {...pngBitmap(bytes), box};
  } catch {
    throw unexpectedReply('a readable PNG tile');
  }
};

/** Where an even net of points over a tile lies in a picture's CRS, row by row. */
export type Mesh = number[][][];

export const tileMesh = (
  {z, x, y}: TileAddress,
  plane: Plane,
  project = (point: number[]) => point,
): Mesh => {
  // Enough that straight lines between the points stray under a quarter pixel.
  const cells = clamp(2 ** Math.ceil(5 - z / 2), 4, 32);
  const parts = Array.from(
    {length: cells + 1},
    (_point, index) => index / cells,
  );
  return parts.map(down =>
    parts.map(across =>
      project(tileCorner({z, x: x + across, y: y + down}, plane)),
    ),
  );
};

/** A PNG of the tile, each pixel taken from where it lies in the picture. */
export const cutTile = (
  {width, height, box, rgba}: Picture,
  mesh: Mesh,
): Uint8Array => {
  const [minX, minY, maxX, maxY] = box;
  const [scaleX, scaleY] = [width / (maxX - minX), height / (maxY - minY)];
  const step = TILE_SIZE / (mesh.length - 1);
  const source = new Uint32Array(rgba.buffer, 0, width * height);
  const pixels = new Uint32Array(TILE_SIZE * TILE_SIZE);
  for (let line = 0, at = 0; line < TILE_SIZE; line++) {
    const band = Math.floor(line / step);
    const down = (line + 0.5) / step - band;
    const posts = mesh[band].map(([x, y], index) => {
      const below = mesh[band + 1][index];
      return {
        column: (x + (below[0] - x) * down - minX) * scaleX,
        row: (maxY - y - (below[1] - y) * down) * scaleY,
      };
    });
    for (let cell = 1; cell < posts.length; cell++) {
      const from = posts[cell - 1];
      const columnStep = (posts[cell].column - from.column) / step;
      const rowStep = (posts[cell].row - from.row) / step;
      for (let across = 0.5; across < step; across++, at++) {
        const column = from.column + columnStep * across;
        const row = from.row + rowStep * across;
        if (column >= 0 && column < width && row >= 0 && row < height) {
          pixels[at] = source[Math.floor(row) * width + Math.floor(column)];
        }
      }
    }
  }
  const data = Buffer.from(pixels.buffer);
  const png = PNG.sync.write(
    {width: TILE_SIZE, height: TILE_SIZE, data},
    UNPACKED,
  );
  return new Uint8Array(png);
};
