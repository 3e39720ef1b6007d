import type {Layer} from '../../models/layer';
import {isWebAddress} from './isRemote';

export const LAYERS_FOLDER = 'layers';

export const layerPath = (
  {id, folder}: Pick<Layer, 'id' | 'folder'>,
  ...names: string[]
): string => [LAYERS_FOLDER, folder ?? id, ...names].join('/');

/** A new name for each revision, since the map engines cache by URL. */
export const drawnPath = (layer: Layer): string =>
  layerPath(layer, `drawn-${layer.revision}.geojson`);

/** The files that the map loads by URL. */
export const pathsForMap = (layer: Layer): string[] =>
  layer.content.type === 'features'
    ? [
        ...(layer.content.bundles ? [] : [drawnPath(layer)]),
        ...Object.values(layer.content.icons ?? {}).map(icon =>
          layerPath(layer, icon.path),
        ),
      ]
    : [];

/** The copied file without which a tile or 3D layer has nothing to draw. */
export const contentPath = (layer: Layer): string | null => {
  const {content} = layer;
  if ('tiles' in content && 'path' in content.tiles) {
    return layerPath(layer, content.tiles.path);
  }
  return 'address' in content && !isWebAddress(content.address)
    ? layerPath(layer, content.address)
    : null;
};

/** Downloaded features are kept on the device, so only streamed content counts. */
export const needsNetwork = (layer: Layer): boolean =>
  ('tiles' in layer.content || 'address' in layer.content) &&
  !contentPath(layer);
