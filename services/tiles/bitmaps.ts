import {decode as decodeJpeg} from 'jpeg-js';
import type {Size} from '../../models/geo';
import {isPng, pngBitmap, type Bitmap} from '../remote/tiles/picture';

const MAX_MEGAPIXELS = 5;
const CACHE_PIXELS = 10 * 1024 * 1024;

/** A damaged tile is a clear one, so that it leaves a hole and not a blank layer. */
export const decodeBitmap = (bytes: Uint8Array): Bitmap => {
  try {
    if (isPng(bytes)) {
      return pngBitmap(bytes);
    }
    const {width, height, data} = decodeJpeg(bytes, {
      useTArray: true,
      maxResolutionInMP: MAX_MEGAPIXELS,
    });
    return {width, height, rgba: data};
  } catch {
    return {width: 1, height: 1, rgba: new Uint8Array(4)};
  }
};

/** Each pixel is the mean of those that it covers. Clear ones lend no colour. */
export const resized = (from: Bitmap, {width, height}: Size): Bitmap => {
  if (width === from.width && height === from.height) {
    return from;
  }
  const source = from.rgba;
  const rgba = new Uint8Array(4 * width * height);
  const [wide, high] = [from.width / width, from.height / height];
  for (let row = 0, to = 0; row < height; row++) {
    const top = Math.floor(row * high);
    const bottom = Math.max(top + 1, Math.floor((row + 1) * high));
    for (let column = 0; column < width; column++, to += 4) {
      const left = Math.floor(column * wide);
      const right = Math.max(left + 1, Math.floor((column + 1) * wide));
      let red = 0;
      let green = 0;
      let blue = 0;
      let cover = 0;
      for (let y = top; y < bottom; y++) {
        const end = 4 * (y * from.width + right);
        for (let at = end - 4 * (right - left); at < end; at += 4) {
          const alpha = source[at + 3];
          red += source[at] * alpha;
          green += source[at + 1] * alpha;
          blue += source[at + 2] * alpha;
          cover += alpha;
        }
      }
      rgba[to] = red / cover;
      rgba[to + 1] = green / cover;
      rgba[to + 2] = blue / cover;
      rgba[to + 3] = cover / ((bottom - top) * (right - left));
    }
  }
  return {width, height, rgba};
};

/** Whatever falls outside `onto` is left out. */
export const paste = (
  from: Bitmap,
  onto: Bitmap,
  left: number,
  top: number,
): void => {
  const first = Math.max(0, -left);
  const end = Math.min(from.width, onto.width - left);
  const rows = Math.min(from.height, onto.height - top);
  for (let row = Math.max(0, -top); row < rows; row++) {
    onto.rgba.set(
      from.rgba.subarray(
        4 * (row * from.width + first),
        4 * (row * from.width + end),
      ),
      4 * ((top + row) * onto.width + left + first),
    );
  }
};

/** Least recently used first. */
const cache = new Map<string, {pixels: number; bitmap: Promise<Bitmap>}>();
let cachedPixels = 0;

/** Neighbouring tiles of the map, and its next zoom level, need the same bitmaps. */
export const cachedBitmap = (
  name: string,
  size: Size,
  make: () => Promise<Bitmap>,
): Promise<Bitmap> => {
  const key = `${name}@${size.width}`;
  const forget = (old: string) => {
    cachedPixels -= cache.get(old)?.pixels ?? 0;
    cache.delete(old);
  };
  const entry = cache.get(key) ?? {
    pixels: size.width * size.height,
    bitmap: make().then(bitmap => resized(bitmap, size)),
  };
  entry.bitmap.catch(() => forget(key));
  forget(key);
  cache.set(key, entry);
  cachedPixels += entry.pixels;
  for (const oldest of cache.keys()) {
    if (cachedPixels <= CACHE_PIXELS) {
      break;
    }
    forget(oldest);
  }
  return entry.bitmap;
};
