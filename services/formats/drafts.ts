import type {ByteSource} from '../../models/bytes';
import type {LayerDraft} from '../../models/layerDraft';
import {createFeatureFlow} from './featureFlow';
import type {FeatureFlow} from './featureFlow';
import type {FileContents, Signal} from './types';

export const CONVERT_HINT =
  'For other formats, such as shapefiles, use the Convert tab.';

export const layerNameOf = (file: ByteSource): string =>
  file.name.replace(/(.)\.\w+$/, '$1');

/** A draft of WGS84 features, unless `details` say otherwise. */
export const fileDraft = (
  file: ByteSource,
  format: string,
  details: Partial<LayerDraft>,
): LayerDraft => ({
  name: layerNameOf(file),
  kind: 'file',
  source: file.name,
  content: {type: 'features'},
  facts: {format, crs: 'EPSG:4326'},
  notes: [],
  ...details,
});

export const oneLayer = (draft: LayerDraft): FileContents => ({
  type: 'layers',
  drafts: [draft],
});

/** One layer, whose features `read` gives when the draft is stored. */
export const featureLayer = (
  file: ByteSource,
  format: string,
  signal: Signal,
  read: (flow: FeatureFlow, draft: LayerDraft) => Promise<void>,
): FileContents => {
  const draft = fileDraft(file, format, {
    readFeatures: async sink => {
      const flow = createFeatureFlow(sink, signal, file.size);
      await read(flow, draft);
      draft.notes.push(...(await flow.finish()));
    },
  });
  return oneLayer(draft);
};
