import UPNG from '@pdf-lib/upng';
import {zlibSync} from 'fflate';
import encodeChunks from 'png-chunks-encode';
import type {Size, TileAddress} from '../../../models/geo';
import type {Plane} from '../../../models/tileRecipe';
import {unexpectedReply} from '../request';
import {TILE_SIZE, tileCorner, type Box} from './grid';

export interface Picture extends Size {
  box: Box;
  rgba: Uint8Array;
}

const MAX_PIXELS = 2048 * 2048;
const PNG_HEADER_BYTES = 24;
const EIGHT_BIT_RGBA = [8, 6, 0, 0, 0];

/** A small reply can unpack to any size, so its header is checked first. */
export const assertPictureSize = ({width, height}: Size): void => {
  if (!(width * height <= MAX_PIXELS)) {
    throw new Error('The server sent a far larger image than was asked for.');
  }
};

export const isPng = (bytes: Uint8Array): boolean =>
  bytes.length > PNG_HEADER_BYTES &&
  String.fromCharCode(...bytes.subarray(1, 4)) === 'PNG';

export const decodePng = (bytes: Uint8Array, box: Box): Picture => {
  if (!isPng(bytes)) {
    throw unexpectedReply('a PNG image');
  }
  const {buffer} = bytes.slice();
  const header = new DataView(buffer);
  const size = {width: header.getUint32(16), height: header.getUint32(20)};
  assertPictureSize(size);
  const [frame] = UPNG.toRGBA8(UPNG.decode(buffer));
  return {...size, box, rgba: new Uint8Array(frame)};
};

// UPNG's encoder deflates five times to find the smallest file, which a tile
// that is drawn once does not repay.
const encodeTile = (scanlines: Uint8Array): Uint8Array => {
  const side = [0, 0, TILE_SIZE / 256, 0];
  return encodeChunks([
    {name: 'IHDR', data: Uint8Array.of(...side, ...side, ...EIGHT_BIT_RGBA)},
    {name: 'IDAT', data: zlibSync(scanlines, {level: 1})},
    {name: 'IEND', data: new Uint8Array()},
  ]);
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
  const line = new Uint32Array(TILE_SIZE);
  // Each scanline starts with a byte that names its filter: 0, none.
  const stride = 1 + line.byteLength;
  const scanlines = new Uint8Array(stride * TILE_SIZE);
  diagonal.forEach(([, north], index) => {
    const row = Math.floor(((maxY - north) / (maxY - minY)) * height);
    if (row >= 0 && row < height) {
      for (let at = 0; at < TILE_SIZE; at++) {
        const column = columns[at];
        const isInside = column >= 0 && column < width;
        line[at] = isInside ? source[row * width + column] : 0;
      }
      scanlines.set(new Uint8Array(line.buffer), index * stride + 1);
    }
  });
  return encodeTile(scanlines);
};
