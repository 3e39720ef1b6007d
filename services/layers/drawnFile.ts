import type {Layer} from '../../models/layer';
import type {SqlReader} from '../../models/sql';
import type {TimeSpan} from '../../models/time';
import {timeSpanOf} from '../attributes/timeSpanOf';
import {createFile} from '../device/files';
import {
  attributesOf,
  forEachFeatureBatch,
  type FeatureRow,
} from '../storage/features';
import {writeCollection, type AddFeatures} from '../download/collectionWriter';
import {drawnFeatureText} from './drawnFeature';
import {drawnPath} from './layerFiles';
import {thinGeometry} from './thinning';

/** An open-ended span reaches the limit of Date. */
const OPEN_END = 8.64e15;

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

/** Draws the stored features again with their times, and gives the range of those. */
export const redraw = async (
  db: SqlReader,
  layer: Layer,
): Promise<TimeSpan | null> => {
  const field = layer.facts.fields.find(({name}) => name === layer.timeField);
  let first = Infinity;
  let last = -Infinity;
  await writeDrawnFile(layer, add =>
    forEachFeatureBatch(db, layer.id, rows =>
      add(
        rows.map(row => {
          const attributes = attributesOf(row);
          const span = field && timeSpanOf(attributes, field);
          for (const moment of span ?? []) {
            if (Math.abs(moment) < OPEN_END) {
              first = Math.min(first, moment);
              last = Math.max(last, moment);
            }
          }
          return drawnFeatureText(thinned(row, layer), attributes, span);
        }),
      ),
    ),
  );
  return first <= last ? [first, last] : null;
};
