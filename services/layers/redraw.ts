import type {Layer} from '../../models/layer';
import type {SqlDatabase} from '../../models/sql';
import type {TaskControls} from '../../models/task';
import {timeSpanOf} from '../attributes/timeSpanOf';
import {removePath} from '../device/files';
import {createCheckpoint} from '../formats/featureFlow';
import {removeBundles} from '../storage/bundles';
import {attributesOf, forEachFeatureBatch} from '../storage/features';
import {layerTable} from '../storage/tables';
import {createTimingTracker} from '../time/timingTracker';
import {deleteDrawnFilesIn} from './deleteLayers';
import {drawLayer} from './drawLayer';
import {drawnFeatures} from './drawnFeature';
import {drawnPath, layerPath} from './layerFiles';
import {createRegionRows} from './regionRows';

/**
 * Draws the stored features as the layer's next revision, which counts only once it
 * is whole. With `timeField` they carry its times, and the slider's range is theirs.
 */
export const redraw = async (
  db: SqlDatabase,
  layer: Layer,
  timeField = layer.timing.range && layer.timeField,
  controls?: TaskControls,
): Promise<Layer> => {
  const next = {...layer, revision: layer.revision + 1};
  const field = layer.facts.fields.find(({name}) => name === timeField);
  const checkpoint = createCheckpoint(controls?.signal ?? {aborted: false});
  const tracker = createTimingTracker();
  const regions = createRegionRows();
  try {
    const drawn = await drawLayer(db, next, checkpoint, async draw => {
      await forEachFeatureBatch(db, layer.id, async rows => {
        controls?.onProgress(rows[0].featureId / (layer.featureCount ?? 1));
        await draw(
          rows.flatMap(row => {
            const attributes = attributesOf(row);
            const span = field && timeSpanOf(attributes, field);
            if (span) {
              tracker.add(span);
            }
            return regions.take(row, span)
              ? []
              : drawnFeatures(row, {properties: attributes}, span);
          }),
        );
        await checkpoint();
      });
      await regions.draw(draw);
    });
    next.content = {...layer.content, ...drawn};
    if (field) {
      next.timeField = field.name;
      next.timing = layer.timing.range ? layer.timing : tracker.finish();
      if (!next.timing.range) {
        throw new Error(`No value of "${field.name}" reads as a time.`);
      }
    }
    await db.write([layerTable.put([next]), removeBundles(layer)]);
  } catch (error) {
    await Promise.allSettled([
      removePath(drawnPath(next)),
      db.write([removeBundles(next)]),
    ]);
    throw error;
  }
  await deleteDrawnFilesIn(layerPath(layer), drawnPath(next));
  return next;
};
