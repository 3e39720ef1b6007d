import type {ByteSource} from '../../models/bytes';
import {assertFileSize} from '../../utils/limits';
import {blobOf, blobSource} from './browser/blobs.web';
import type {OfferedFile, PickedFile} from './types';

export const forUpload = async (source: ByteSource): Promise<PickedFile> => ({
  ...source,
  formPart: new File([await blobOf(source)], source.name),
  release: async () => {},
});

export const offerFile = (file: File): OfferedFile => ({
  name: file.name,
  take: async () => {
    assertFileSize(file.name, file.size);
    return forUpload(blobSource(file, file.name));
  },
});

export const pickFile = async (): Promise<OfferedFile | null> => {
  const input = document.createElement('input');
  input.type = 'file';
  input.hidden = true;
  // Safari sends no events to an input outside the page.
  document.body.append(input);
  await new Promise(resolve => {
    input.onchange = input.oncancel = resolve;
    input.click();
  });
  input.remove();

  const file = input.files?.[0];
  return file ? offerFile(file) : null;
};
