import type {TileAddress} from '../../models/geo';
import type {TileOrigin} from '../../models/layer';
import type {GridRecipe} from '../../models/tileRecipe';
import {tileBox} from '../geometry/tiles';
import {imageBytes, tileBytes} from './tiles/tileBytes';

export type TemplateTiles = Extract<TileOrigin, {via: 'template'}>;
type RemoteTiles = Extract<TileOrigin, {via: 'template' | 'service'}>;

const fill = (template: string, values: Record<string, string | number>) =>
  template.replace(/\{([zxy]|bbox-epsg-3857)\}/g, (_placeholder, name) =>
    String(values[name]),
  );

const templateUrl = (
  {templates, scheme}: TemplateTiles,
  address: TileAddress,
): string => {
  const {z, x, y} = address;
  return fill(templates[(x + y) % templates.length], {
    z,
    x,
    y: scheme === 'tms' ? 2 ** z - 1 - y : y,
    'bbox-epsg-3857': tileBox(address, 'mercator').join(),
  });
};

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

/** PNG, JPEG or vector tile bytes; null where there is nothing to draw. */
export const fetchTile = async (
  origin: RemoteTiles,
  address: TileAddress,
  signal?: AbortSignal,
): Promise<Uint8Array | null> => {
  if (origin.via === 'template') {
    // A server that draws any box has no missing tiles, so its 404 is a fault.
    const bytesAt = origin.templates[0].includes('{bbox')
      ? imageBytes
      : tileBytes;
    return bytesAt(templateUrl(origin, address), signal);
  }
  const {recipe} = origin;
  switch (recipe.kind) {
    case 'grid': {
      const url = gridUrl(recipe, address);
      return url === null ? null : tileBytes(url, signal);
    }
    case 'geographicWms': {
      const {geographicTile} = await import('./wms/geographicTile');
      return geographicTile(recipe, address, signal);
    }
    case 'coverage': {
      const {coverageTile} = await import('./wcs/coverageTile');
      return coverageTile(recipe, address, signal);
    }
  }
};
