import type {ByteSource} from '../../models/bytes';
import type {IncomingFeature} from '../../models/layerDraft';
import {readFile} from '../../services/formats/readFile';
import type {ReadContext} from '../../services/formats/types';

export const forEachFeature = async (
  file: ByteSource,
  context: ReadContext,
  visit: (feature: IncomingFeature) => void,
): Promise<void> => {
  const contents = await readFile(file, context);
  const drafts = contents.type === 'layers' ? contents.drafts : [];
  if (!drafts.some(draft => draft.readFeatures)) {
    throw new Error(`${file.name} holds no lines or polygons.`);
  }
  for (const draft of drafts) {
    await draft.readFeatures?.(async batch => batch.forEach(visit));
    draft.notes.forEach(note => console.error(note));
  }
};
