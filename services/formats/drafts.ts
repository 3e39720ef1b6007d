import type {ByteSource} from '../../models/bytes';
import type {LayerDraft} from '../../models/layerDraft';
import {encodingNotes} from '../text/decodeText';
import {createFeatureFlow} from './featureFlow';
import type {FeatureFlow} from './featureFlow';
import type {FileContents, Signal} from './types';

type NamedFile = Pick<ByteSource, 'name' | 'size'>;

export const layerNameOf = (file: NamedFile): string =>
  file.name.replace(/(.)\.\w+$/, '$1');

/** A draft of WGS84 features, unless `details` say otherwise. */
export const fileDraft = (
  file: NamedFile,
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

/** A draft whose features `read` gives when it is stored. */
export const featureDraft = (
  file: NamedFile,
  format: string,
  signal: Signal,
  read: (flow: FeatureFlow, draft: LayerDraft) => Promise<void>,
): LayerDraft => {
  const draft = fileDraft(file, format, {
    readFeatures: async sink => {
      const flow = createFeatureFlow(sink, signal, file.size);
      await read(flow, draft);
      draft.notes.push(...(await flow.finish()), ...encodingNotes(file));
    },
  });
  return draft;
};

export const featureLayer = (
  ...draft: Parameters<typeof featureDraft>
): FileContents => oneLayer(featureDraft(...draft));
