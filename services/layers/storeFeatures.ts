import type {Layer} from '../../models/layer';
import type {LayerDraft} from '../../models/layerDraft';
import type {SqlDatabase} from '../../models/sql';
import type {TaskControls} from '../../models/task';
import {throwIfCancelled} from '../../utils/errors';
import {createPacer} from '../../utils/pacer';
import {createFeatureSummary} from '../attributes/featureSummary';
import {putFeatures, toFeatureRow, type FeatureRow} from '../storage/features';
import {drawnFeatureText} from './drawnFeature';
import {redraw, writeDrawnFile} from './drawnFile';
import {thinningFor, type DrawnSize} from './thinning';

const WRITE_CHARACTERS = 1_000_000;

/** One pass fills the feature table and the drawn file, and describes the layer. */
export const storeFeatures = async (
  db: SqlDatabase,
  layer: Layer,
  draft: LayerDraft,
  {signal, onProgress}: TaskControls,
): Promise<Layer> => {
  const summary = createFeatureSummary();
  const pace = createPacer();
  const size: DrawnSize = {features: 0, characters: 0, shapeCharacters: 0};
  let rows: FeatureRow[] = [];
  let drawn: string[] = [];
  let characters = 0;
  let writing: Promise<unknown> = Promise.resolve();

  await writeDrawnFile(layer, async add => {
    // The next batch is read while this one is written.
    const flush = async () => {
      await writing;
      writing = Promise.all([
        db.write(putFeatures(layer.id, rows)),
        add(drawn),
      ]);
      writing.catch(() => {}); // The next wait for it reports the failure.
      [rows, drawn, characters] = [[], [], 0];
      await pace();
    };
    await draft.readFeatures?.(async (batch, progress) => {
      for (const feature of batch) {
        throwIfCancelled(signal);
        const row = toFeatureRow(feature, ++size.features);
        const text = drawnFeatureText(row, feature.properties);
        summary.add(feature);
        rows.push(row);
        drawn.push(text);
        size.characters += text.length;
        size.shapeCharacters +=
          text && !row.appearances ? row.geometry.length : 0;
        characters +=
          row.geometry.length +
          row.props.length +
          (row.appearances?.length ?? 0);
        if (characters > WRITE_CHARACTERS) {
          await flush();
        }
      }
      onProgress(progress ?? null);
    });
    await flush();
    await writing;
  });

  const {featureCount, extent, fields, timeField, legend} = summary.finish();
  const thinning = thinningFor(size);
  const content = {...draft.content, thinning};
  if (thinning) {
    await redraw(db, {...layer, content});
  }
  return {
    ...layer,
    name: draft.name,
    content,
    featureCount,
    extent: extent ?? layer.extent,
    timeField: draft.timing ? null : timeField,
    timing: draft.timing ?? layer.timing,
    style: {...layer.style, legend: draft.legend ?? legend},
    facts: {...draft.facts, fields, notes: draft.notes},
  };
};
