import type {Layer, LayerTiming} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import {timeSpanOf} from '../attributes/timeSpanOf';
import {createFile} from '../device/files';
import {
  attributesOf,
  forEachFeatureBatch,
  type FeatureRow,
} from '../storage/features';
import {writeCollection, type AddFeatures} from '../download/collectionWriter';
import {createTimingTracker} from '../time/timingTracker';
import {drawnFeatureText} from './drawnFeature';
import {drawnPath} from './layerFiles';
import {createRegionRows} from './regionRows';
import {thinGeometry} from './thinning';

export const writeDrawnFile = async (
  layer: Layer,
  fill: (add: AddFeatures) => Promise<void>,
): Promise<void> => {
  const file = await createFile(drawnPath(layer));
  try {
    await writeCollection(file.append, fill);
  } finally {
    await file.close();
  }
};

const thinned = (row: FeatureRow, {content}: Layer): FeatureRow => {
  const thinning = content.type === 'features' && content.thinning;
  if (!thinning || row.geometry === 'null') {
    return row;
  }
  return (row.featureId - 1) % thinning.featureStep === 0
    ? {
        ...row,
        geometry: JSON.stringify(
          thinGeometry(JSON.parse(row.geometry), thinning.vertexStep),
        ),
      }
    : {...row, geometry: 'null', appearances: null};
};

/** Draws the stored features again with their times, and gives the slider's range and step. */
export const redraw = async (
  db: SqlReader,
  layer: Layer,
): Promise<LayerTiming> => {
  const field = layer.facts.fields.find(({name}) => name === layer.timeField);
  const timing = createTimingTracker();
  const regions = createRegionRows();
  await writeDrawnFile(layer, async add => {
    await forEachFeatureBatch(db, layer.id, rows =>
      add(
        rows.map(row => {
          const attributes = attributesOf(row);
          const span = field && timeSpanOf(attributes, field);
          if (span) {
            timing.add(span);
          }
          return regions.take(row, span)
            ? ''
            : drawnFeatureText(thinned(row, layer), attributes, span);
        }),
      ),
    );
    await regions.draw(add);
  });
  return timing.finish();
};
