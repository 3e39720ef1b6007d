import type {Layer} from '../../models/layer';
import type {SqlDatabase} from '../../models/sql';
import {messageOf} from '../../utils/errors';
import {fileExists, fileUrl} from '../device/files';
import {layerTable} from '../storage/tables';
import {deleteLayers} from './deleteLayers';
import {contentPath, drawnPath, pathsForMap} from './layerFiles';
import {redraw} from './redraw';

export interface OpenedLayers {
  layers: Layer[];
  /** By stored path. They last for one run, since iOS moves the app's folder. */
  fileUrls: Record<string, string>;
}

/** The drawn file is only a cache. */
const withDrawnFile = async (db: SqlDatabase, layer: Layer): Promise<Layer> =>
  layer.content.type !== 'features' ||
  layer.content.bundles ||
  (await fileExists(drawnPath(layer)))
    ? layer
    : redraw(db, layer);

/** Finds each layer's files. A layer that has lost one is in error on its own. */
export const openLayers = async (
  db: SqlDatabase,
  stored: Layer[],
): Promise<OpenedLayers> => {
  const fileUrls: Record<string, string> = {};
  const open = async (saved: Layer): Promise<Layer> => {
    const layer = await withDrawnFile(db, saved);
    const copied = contentPath(layer);
    if (copied && !(await fileExists(copied))) {
      throw new Error(
        'Its file is gone from this device. Remove the layer and add it again.',
      );
    }
    for (const path of pathsForMap(layer)) {
      if (await fileExists(path)) {
        fileUrls[path] = await fileUrl(path);
      }
    }
    return {...layer, status: 'ready', error: null};
  };
  const layers = await Promise.all(
    stored.map(layer =>
      open(layer).catch((error): Layer => ({
        ...layer,
        status: 'error',
        error: messageOf(error),
      })),
    ),
  );
  return {layers, fileUrls};
};

/** The saved layers, less whatever an interrupted import or removal left behind. */
export const restoreLayers = async (db: SqlDatabase): Promise<OpenedLayers> => {
  const stored = await layerTable.readAll(db);
  const unfinished = stored.filter(({status}) => status === 'loading');
  // A full disk must not lock the user out; the next start tries again.
  await deleteLayers(
    db,
    unfinished.map(({id}) => id),
  ).catch(() => {});
  return openLayers(
    db,
    stored.filter(layer => !unfinished.includes(layer)),
  );
};
