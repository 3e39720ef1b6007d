import type {DrawnFeature} from '../../models/drawn';
import type {FeatureContent, Layer} from '../../models/layer';
import type {SqlDatabase} from '../../models/sql';
import {sumOf} from '../../utils/numbers';
import {createFile} from '../device/files';
import {writeCollection} from '../download/collectionWriter';
import type {BundleWriter} from '../pieces/bundleWriter';
import {removeBundles} from '../storage/bundles';
import {featureText} from './drawnFeature';
import {drawnPath} from './layerFiles';

// A map engine holds a file many times over, and reads all of it at every start.
const MOST_FILE_FEATURES = 50_000;
const MOST_FILE_CHARACTERS = 2_000_000;
const APPEND_CHARACTERS = 500_000;

export type Draw = (features: DrawnFeature[]) => Promise<void>;

const writeDrawnFile = async (
  layer: Layer,
  features: DrawnFeature[],
): Promise<void> => {
  const file = await createFile(drawnPath(layer));
  await writeCollection(file.append, async add => {
    for (let at = 0; at < features.length;) {
      const texts = [];
      for (let size = 0; size < APPEND_CHARACTERS && at < features.length;) {
        texts.push(featureText(features[at++]));
        size += texts[texts.length - 1].length;
      }
      await add(texts);
    }
  }).finally(file.close);
};

/** Stores what `fill` draws as the layer's revision: one file if it is light, or else bundles. */
export const drawLayer = async (
  db: SqlDatabase,
  layer: Layer,
  checkpoint: () => Promise<void>,
  fill: (draw: Draw) => Promise<void>,
): Promise<Pick<FeatureContent, 'bundles'>> => {
  const held: DrawnFeature[] = [];
  let characters = 0;
  let writer: BundleWriter | undefined;
  await fill(async features => {
    characters += sumOf(features, ({text}) => text.length);
    if (
      !writer &&
      (held.length + features.length > MOST_FILE_FEATURES ||
        characters > MOST_FILE_CHARACTERS)
    ) {
      const {createBundleWriter} = await import('../pieces/bundleWriter');
      // An earlier try at this revision may have been cut short.
      await db.write([removeBundles(layer)]);
      writer = createBundleWriter(db, layer, checkpoint);
      await writer.add(held.splice(0));
    }
    if (writer) {
      return writer.add(features);
    }
    // Text takes a fraction of the memory.
    features.forEach(({id, look, times, text}) =>
      held.push({id, look, times, text, geometry: null}),
    );
  });
  await (writer ? writer.finish() : writeDrawnFile(layer, held));
  return {bundles: writer && 'made'};
};
