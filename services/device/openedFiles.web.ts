import {offerFile} from './picker.web';
import type {OfferedFile} from './types';

const offerFolder = ({name}: File): OfferedFile => ({
  name,
  take: () =>
    Promise.reject(new Error(`${name} is a folder. Drop the files in it.`)),
});

/** Gives each file that is dropped on the page, which the browser would else leave for it. */
export const watchOpenedFiles = (
  onFile: (file: OfferedFile) => void,
): (() => void) => {
  const watching = new AbortController();
  const {signal} = watching;
  const accept = (event: DragEvent) =>
    event.dataTransfer?.types.includes('Files') && event.preventDefault();
  const receive = (event: DragEvent) => {
    accept(event);
    for (const item of Array.from(event.dataTransfer?.items ?? [])) {
      const file = item.getAsFile();
      if (file) {
        const isFolder = item.webkitGetAsEntry()?.isDirectory;
        onFile(isFolder ? offerFolder(file) : offerFile(file));
      }
    }
  };
  window.addEventListener('dragover', accept, {signal});
  window.addEventListener('drop', receive, {signal});
  return () => watching.abort();
};
