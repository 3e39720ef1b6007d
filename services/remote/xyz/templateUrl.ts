import type {TileAddress} from '../../../models/geo';
import type {TileOrigin} from '../../../models/layer';
import {tileBox} from '../../geometry/tiles';

export type TemplateTiles = Extract<TileOrigin, {via: 'template'}>;

export const fill = (
  template: string,
  values: Record<string, string | number>,
) =>
  template.replace(/\{([zxy]|bbox-epsg-3857)\}/g, (_placeholder, name) =>
    String(values[name]),
  );

export const templateUrl = (
  {templates, scheme}: Omit<TemplateTiles, 'via'>,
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
