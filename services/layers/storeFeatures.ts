import type {DrawnFeature} from '../../models/drawn';
import type {Layer} from '../../models/layer';
import type {LayerDraft} from '../../models/layerDraft';
import type {SqlDatabase} from '../../models/sql';
import type {TaskControls} from '../../models/task';
import {createFeatureSummary} from '../attributes/featureSummary';
import {createCheckpoint} from '../formats/featureFlow';
import {putFeatures, toFeatureRow, type FeatureRow} from '../storage/features';
import {drawLayer} from './drawLayer';
import {drawnFeatures} from './drawnFeature';

const WRITE_CHARACTERS = 1_000_000;

/** One pass fills the feature table, draws the layer and describes it. */
export const storeFeatures = async (
  db: SqlDatabase,
  layer: Layer,
  draft: LayerDraft,
  {signal, onProgress}: TaskControls,
): Promise<Layer> => {
  const summary = createFeatureSummary();
  const checkpoint = createCheckpoint(signal);
  let count = 0;
  let rows: FeatureRow[] = [];
  let characters = 0;
  let writing: Promise<unknown> = Promise.resolve();

  // The next rows are read while these are written.
  const flush = async () => {
    await writing;
    writing = db.write(putFeatures(layer.id, rows));
    writing.catch(() => {}); // The next wait for it reports the failure.
    [rows, characters] = [[], 0];
  };
  const drawn = await drawLayer(db, layer, checkpoint, async draw => {
    await draft.readFeatures?.(async (batch, progress) => {
      let pictures: DrawnFeature[] = [];
      for (const feature of batch) {
        const row = toFeatureRow(feature, ++count);
        drawnFeatures(row, feature).forEach(picture => pictures.push(picture));
        summary.add(feature);
        rows.push(row);
        characters +=
          row.geometry.length +
          row.props.length +
          (row.appearances?.length ?? 0);
        if (characters > WRITE_CHARACTERS) {
          await flush();
          await draw(pictures);
          pictures = [];
          await checkpoint();
        }
      }
      await draw(pictures);
      await checkpoint();
      onProgress(progress ?? null);
    });
    await flush();
  });
  await writing;

  const {featureCount, extent, fields, timeField, legend} = summary.finish();
  return {
    ...layer,
    name: draft.name,
    content: {...draft.content, ...drawn},
    featureCount,
    extent: extent ?? layer.extent,
    timeField: draft.timing ? null : timeField,
    timing: draft.timing ?? layer.timing,
    style: {...layer.style, legend: draft.legend ?? legend},
    facts: {...draft.facts, fields, notes: draft.notes},
  };
};
