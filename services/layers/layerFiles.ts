import type {Layer} from '../../models/layer';
import {isWebAddress} from './isRemote';

export const LAYERS_FOLDER = 'layers';

export const layerPath = (layerId: string, ...names: string[]): string =>
  [LAYERS_FOLDER, layerId, ...names].join('/');

/** A new name for each revision, since the map engines cache by URL. */
export const drawnPath = ({id, revision}: Layer): string =>
  layerPath(id, `drawn-${revision}.geojson`);

export const iconPaths = ({id, content}: Layer): string[] =>
  content.type === 'features'
    ? Object.values(content.icons ?? {}).map(icon => layerPath(id, icon.path))
    : [];

/** The copied file without which a tile or 3D layer has nothing to draw. */
export const contentPath = ({id, content}: Layer): string | null => {
  if ('tiles' in content && 'path' in content.tiles) {
    return layerPath(id, content.tiles.path);
  }
  return 'address' in content && !isWebAddress(content.address)
    ? layerPath(id, content.address)
    : null;
};

/** Downloaded features are kept on the device, so only streamed content counts. */
export const needsNetwork = (layer: Layer): boolean =>
  ('tiles' in layer.content || 'address' in layer.content) &&
  !contentPath(layer);
