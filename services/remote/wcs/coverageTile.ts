import type {Size, TileAddress} from '../../../models/geo';
import type {Box, CoverageRecipe} from '../../../models/tileRecipe';
import {withQuery} from '../../../utils/url';
import {extentBox, TILE_SIZE, tileBox} from '../../geometry/tiles';
import type {RequestOptions} from '../request';
import {cutTile, decodePng, isPng, tileMesh} from '../tiles/picture';
import {tileBytes} from '../tiles/tileBytes';
import {paint, readGeoTiff} from './geoTiff';

export const coverageUrl = (
  {url, axes}: CoverageRecipe,
  box: Box,
  {width, height}: Size,
): string => {
  if (!axes) {
    return withQuery(url, {BBOX: box.join(), WIDTH: width, HEIGHT: height});
  }
  const [x, y] = axes.subset.map(encodeURIComponent);
  const [i, j] = axes.scale.map(encodeURIComponent);
  return [
    url,
    `SUBSET=${x}(${box[0]},${box[2]})`,
    `SUBSET=${y}(${box[1]},${box[3]})`,
    `SCALESIZE=${i}(${width}),${j}(${height})`,
  ].join('&');
};

export const coverageTile = async (
  recipe: CoverageRecipe,
  address: TileAddress,
  options?: RequestOptions,
): Promise<Uint8Array | null> => {
  // Servers crop, pad or refuse a box that reaches past the coverage.
  const tile = tileBox(address, recipe.plane);
  const box = extentBox(recipe.extent, recipe.plane).map((edge, side) =>
    (side < 2 ? Math.max : Math.min)(edge, tile[side]),
  ) as Box;
  const pixels = [0, 1].map(
    axis =>
      (TILE_SIZE * (box[axis + 2] - box[axis])) / (tile[axis + 2] - tile[axis]),
  );
  if (Math.min(...pixels) < 0.5) {
    return null;
  }
  // MapServer measures between cell centres, so it needs two cells each way.
  const [width, height] = pixels.map(count => Math.max(2, Math.round(count)));
  const url = coverageUrl(recipe, box, {width, height});
  const bytes = await tileBytes(url, options);
  if (!bytes) {
    return null;
  }
  const picture = isPng(bytes)
    ? decodePng(bytes, box)
    : paint(await readGeoTiff(bytes, recipe, box), recipe.stretch);
  return cutTile(picture, tileMesh(address, recipe.plane));
};
