import {Buffer} from 'buffer';
import {imageDimensionsFromData} from 'image-dimensions';
import {PNG} from 'pngjs/browser';
import type {Size, TileAddress} from '../../../models/geo';
import type {Plane} from '../../../models/tileRecipe';
import {unexpectedReply} from '../request';
import {TILE_SIZE, tileCorner, type Box} from '../../geometry/tiles';

export interface Picture extends Size {
  box: Box;
  rgba: Uint8Array;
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

export const decodePng = (bytes: Uint8Array, box: Box): Picture => {
  try {
    assertPictureSize(imageDimensionsFromData(bytes));
    const {width, height, data} = PNG.sync.read(Buffer.from(bytes));
    return {width, height, box, rgba: new Uint8Array(data)};
  } catch {
    throw unexpectedReply('a readable PNG tile');
  }
};

/** A PNG of the tile, each pixel taken from where it lies in the picture. */
export const cutTile = (
  {width, height, box, rgba}: Picture,
  plane: Plane,
  {z, x, y}: TileAddress,
): Uint8Array => {
  const [minX, minY, maxX, maxY] = box;
  const diagonal = Array.from({length: TILE_SIZE}, (_pixel, index) => {
    const part = (index + 0.5) / TILE_SIZE;
    return tileCorner({z, x: x + part, y: y + part}, plane);
  });
  const columns = diagonal.map(([east]) =>
    Math.floor(((east - minX) / (maxX - minX)) * width),
  );
  const source = new Uint32Array(rgba.buffer, 0, width * height);
  const pixels = new Uint32Array(TILE_SIZE * TILE_SIZE);
  diagonal.forEach(([, north], line) => {
    const row = Math.floor(((maxY - north) / (maxY - minY)) * height);
    for (let at = 0; at < TILE_SIZE && row >= 0 && row < height; at++) {
      if (columns[at] >= 0 && columns[at] < width) {
        pixels[line * TILE_SIZE + at] = source[row * width + columns[at]];
      }
    }
  });
  const data = Buffer.from(pixels.buffer);
  const png = PNG.sync.write(
    {width: TILE_SIZE, height: TILE_SIZE, data},
    UNPACKED,
  );
  return new Uint8Array(png);
};
