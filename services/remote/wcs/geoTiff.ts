import {fromArrayBuffer, type GeoTIFFImage} from 'geotiff';
import type {Size} from '../../../models/geo';
import type {Box, CoverageRecipe, Plane} from '../../../models/tileRecipe';
import {isWebMercator} from '../../crs';
import {unexpectedReply} from '../request';
import {assertPictureSize, type Picture} from '../tiles/picture';

export interface Cells extends Size {
  box: Box;
  /** One, or red, green and blue. */
  bands: ArrayLike<number>[];
  isTrueColor: boolean;
  /** Every red, then every green, then every blue, in 16 bits. */
  palette?: ArrayLike<number>;
  /** 0 for a cell without data. */
  opacityAt(index: number): number;
}

type Stretch = CoverageRecipe['stretch'];

const USER_DEFINED = 32767;
// The largest floats mark "no data", also where the server does not say so.
const MAX_MEASURABLE = 1e30;

const damaged = () => Promise.reject(unexpectedReply('a readable GeoTIFF'));

const openImage = async (bytes: Uint8Array): Promise<GeoTIFFImage> => {
  const image = await (await fromArrayBuffer(bytes.slice().buffer)).getImage();
  // These throw where the georeferencing is damaged.
  if (image.getGeoKeys()) {
    image.getBoundingBox();
  }
  return image;
};

/** Where the image says it lies, which need not be the box that was asked for. */
const boxOf = (image: GeoTIFFImage, plane: Plane, asked: Box): Box => {
  const keys = image.getGeoKeys();
  if (!keys) {
    return asked;
  }
  const projected = keys.ProjectedCSTypeGeoKey;
  const fits = projected
    ? plane === 'mercator' &&
      (projected === USER_DEFINED || isWebMercator(`${projected}`))
    : plane === 'geographic' || !keys.GeographicTypeGeoKey;
  const isTurned = image.fileDirectory.getValue('ModelTransformation')?.[1];
  if (!fits || isTurned) {
    throw new Error(
      `The server sends this coverage on a${isTurned ? ' rotated' : ''} grid in EPSG:${projected ?? keys.GeographicTypeGeoKey}, which cannot be drawn.`,
    );
  }
  return image.getBoundingBox() as Box;
};

export const readGeoTiff = async (
  bytes: Uint8Array,
  {plane, noData}: CoverageRecipe,
  asked: Box,
): Promise<Cells> => {
  const image = await openImage(bytes).catch(damaged);
  const size = {width: image.getWidth(), height: image.getHeight()};
  assertPictureSize(size);
  const {fileDirectory} = image;
  const count = image.getSamplesPerPixel();
  const isRgb = count === 3 || count === 4;
  const hasAlpha = fileDirectory.getValue('ExtraSamples')?.at(-1);
  const colors = isRgb ? [0, 1, 2] : [0];
  const samples = hasAlpha ? [...colors, count - 1] : colors;
  const rasters = await image.readRasters({samples}).catch(damaged);

  const bands = rasters.slice(0, colors.length);
  const alpha = rasters.at(colors.length);
  const blanks = new Set(
    [...noData, image.getGDALNoData() ?? NaN].flatMap(value => [
      value,
      Math.fround(value),
    ]),
  );
  const isData = (value: number) =>
    Math.abs(value) < MAX_MEASURABLE && !blanks.has(value);
  const [red, green = red, blue = red] = bands;
  return {
    ...size,
    box: boxOf(image, plane, asked),
    bands,
    isTrueColor: isRgb && image.getBitsPerSample() === 8,
    palette: await fileDirectory.loadValue('ColorMap'),
    opacityAt: at =>
      isData(red[at]) || isData(green[at]) || isData(blue[at])
        ? Math.min(255, alpha?.[at] ?? 255)
        : 0,
  };
};

/** The range of the values; undefined where the cells are colours. */
export const stretchOf = (cells: Cells): Stretch => {
  if (cells.isTrueColor || cells.palette) {
    return undefined;
  }
  let [low, high] = [Infinity, -Infinity];
  for (const values of cells.bands) {
    for (let at = 0; at < values.length; at++) {
      if (cells.opacityAt(at) > 0 && !Number.isNaN(values[at])) {
        low = Math.min(low, values[at]);
        high = Math.max(high, values[at]);
      }
    }
  }
  if (low > high) {
    throw new Error('The overview that the server sent holds no values.');
  }
  return [low, high];
};

export const paint = (cells: Cells, stretch: Stretch = [0, 255]): Picture => {
  const {width, height, box, bands, palette} = cells;
  const [low, high] = stretch;
  const gain = 255 / (high - low || 1);
  const rgba = new Uint8ClampedArray(width * height * 4);
  for (let channel = 0; channel < 3; channel++) {
    const values = bands[channel] ?? bands[0];
    const first = palette ? (channel * palette.length) / 3 : 0;
    for (let at = 0; at < values.length; at++) {
      rgba[at * 4 + channel] = palette
        ? palette[first + values[at]] / 257
        : (values[at] - low) * gain;
    }
  }
  for (let at = 0; at < width * height; at++) {
    rgba[at * 4 + 3] = cells.opacityAt(at);
  }
  return {width, height, box, rgba: new Uint8Array(rgba.buffer)};
};
