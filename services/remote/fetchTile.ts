import type {TileAddress} from '../../models/geo';
import type {TileOrigin} from '../../models/layer';
import type {GridRecipe} from '../../models/tileRecipe';
import {gunzipped} from '../../utils/gunzipped';
import type {RequestOptions} from './request';
import {isMissingTile, tileBytes} from './tiles/tileBytes';
import {fill, templateUrl} from './xyz/templateUrl';

export type RemoteTiles = Extract<TileOrigin, {via: 'template' | 'service'}>;

const gridUrl = ({url, levels}: GridRecipe, address: TileAddress) => {
  const level = levels.find(({z}) => z === address.z);
  if (!level) {
    return null;
  }
  const x = address.x - level.firstX;
  const y = address.y - level.firstY;
  return x >= 0 && x < level.columns && y >= 0 && y < level.rows
    ? fill(url, {z: encodeURIComponent(level.id), x, y})
    : null;
};

/** Rejects with whatever the server refuses. Null where it need not be asked. */
export const requestTile = async (
  origin: RemoteTiles,
  address: TileAddress,
  options?: RequestOptions,
): Promise<Uint8Array | null> => {
  if (origin.via === 'template') {
    return tileBytes(templateUrl(origin, address), options);
  }
  const {recipe} = origin;
  switch (recipe.kind) {
    case 'grid': {
      const url = gridUrl(recipe, address);
      return url === null ? null : tileBytes(url, options);
    }
    case 'gzipped': {
      const {url, scheme} = recipe;
      return tileBytes(
        templateUrl({templates: [url], scheme}, address),
        options,
      );
    }
    case 'geographicWms': {
      const {geographicTile} = await import('./wms/geographicTile');
      return geographicTile(recipe, address, options);
    }
    case 'coverage': {
      const {coverageTile} = await import('./wcs/coverageTile');
      return coverageTile(recipe, address, options);
    }
  }
};

/** PNG, JPEG or vector tile bytes; null where there is nothing to draw. */
export const fetchTile: typeof requestTile = (...request) =>
  requestTile(...request).then(
    bytes => (bytes?.length ? gunzipped(bytes) : null),
    (error: unknown) => (isMissingTile(error) ? null : Promise.reject(error)),
  );
