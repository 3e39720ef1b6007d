import type {ByteSource} from '../../models/bytes';
import type {Layer, LayerReload} from '../../models/layer';
import type {LayerDraft} from '../../models/layerDraft';
import type {SqlDatabase, SqlStatement} from '../../models/sql';
import type {TaskControls} from '../../models/task';
import {throwIfCancelled} from '../../utils/errors';
import {storeFile} from '../device/files';
import {layerTable} from '../storage/tables';
import {deleteLayers} from './deleteLayers';
import {layerPath} from './layerFiles';
import {assertRoomFor, newLayer} from './newLayer';
import {storeFeatures} from './storeFeatures';

export interface Arrival {
  draft: LayerDraft;
  reload?: LayerReload;
  /** What a shared view says of the layer. */
  preset?: Partial<Layer>;
  /** Stored in the transaction that makes the layer ready. */
  companion?(layer: Layer): SqlStatement;
}

/** All or nothing: until the last write the layers are `loading`, which start-up clears. */
export const storeLayers = async (
  db: SqlDatabase,
  arrivals: Arrival[],
  existing: Layer[],
  controls: TaskControls,
): Promise<Layer[]> => {
  assertRoomFor(arrivals.length, existing);
  const layers: Layer[] = [];
  const folders = new Map<ByteSource | undefined, string>();
  try {
    for (const [index, {draft, reload, preset}] of arrivals.entries()) {
      const folder = folders.get(draft.files?.values().next().value);
      const layer = {
        ...newLayer(draft, [...existing, ...layers], reload),
        ...preset,
        folder,
      };
      layers.push(layer);
      await db.write([layerTable.put([{...layer, status: 'loading'}])]);
      if (draft.readFeatures) {
        layers[index] = await storeFeatures(db, layer, draft, controls);
      }
      for (const [path, file] of (!folder && draft.files) || []) {
        throwIfCancelled(controls.signal);
        await storeFile(layerPath(layer, path), file);
        folders.set(file, layer.id);
      }
    }
    throwIfCancelled(controls.signal);
    await db.write([
      layerTable.put(layers),
      ...arrivals.flatMap(
        ({companion}, index) => companion?.(layers[index]) ?? [],
      ),
    ]);
    return layers;
  } catch (error) {
    // If this fails too, start-up finishes it, and the first cause is the one to tell.
    await deleteLayers(
      db,
      layers.map(({id}) => id),
    ).catch(() => {});
    throw error;
  }
};
