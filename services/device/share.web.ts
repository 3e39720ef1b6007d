import {collectBlob} from './browser/blobs.web';
import {safeFileName} from './safeFileName';
import type {Outgoing} from './types';

const DOWNLOAD_START_MS = 60_000;

const assemble = async (file: Outgoing): Promise<File> =>
  new File(
    [await collectBlob(append => file.write(append))],
    safeFileName(file.name),
    {type: file.mimeType},
  );

const download = (file: File): void => {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(file);
  link.download = file.name;
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), DOWNLOAD_START_MS);
};

/** Always true: a page is not told when a download is cancelled. */
export const saveFile = async (file: Outgoing): Promise<boolean> => {
  download(await assemble(file));
  return true;
};

export const shareFile = async (file: Outgoing): Promise<void> => {
  const assembled = await assemble(file);
  try {
    await navigator.share({files: [assembled]});
  } catch (error) {
    // Many browsers have no share sheet, or none for this type of file.
    if (!(error instanceof DOMException && error.name === 'AbortError')) {
      download(assembled);
    }
  }
};
