import type {ByteSource} from '../../models/bytes';
import {blobOf, blobSource} from './browser/blobs.web';
import {createMemoryFolder, isWithin, opfsFolder} from './browser/folders.web';
import {
  baseName,
  checkedPath,
  explainFullDisk,
  missingFileError,
} from './storageRules';
import type {FileWriter} from './types';

let folder = opfsFolder;
const urls = new Map<string, string>();

const revokeUrls = (top: string): void =>
  urls.forEach((url, path) => {
    if (isWithin(path, top)) {
      URL.revokeObjectURL(url);
      urls.delete(path);
    }
  });

const createWriter = async (path: string) => {
  const stream = await folder.create(checkedPath(path)).catch(explainFullDisk);
  let written = Promise.resolve();
  return {
    append: (data: string | Uint8Array | Blob) =>
      (written = stream.write(data as BlobPart).catch(explainFullDisk)),
    close: async () => {
      await written;
      await stream.close().catch(explainFullDisk);
      revokeUrls(path);
    },
  };
};

export const createFile: (path: string) => Promise<FileWriter> = createWriter;

export const storeFile = async (
  path: string,
  source: ByteSource,
): Promise<void> => {
  const blob = await blobOf(source);
  const writer = await createWriter(path);
  await writer.append(blob);
  await writer.close();
};

export const fileExists = async (path: string): Promise<boolean> =>
  (await folder.read(checkedPath(path))) !== undefined;

export const openFile = async (path: string): Promise<ByteSource> => {
  const blob = await folder.read(checkedPath(path));
  if (!blob) {
    throw missingFileError(path);
  }
  return blobSource(blob, baseName(path));
};

export const listFolder = async (path: string): Promise<string[]> =>
  folder.list(checkedPath(path));

export const removePath = async (path: string): Promise<void> => {
  await folder.remove(checkedPath(path));
  revokeUrls(path);
};

/** Rejects if the file is missing. */
export const fileUrl = async (path: string): Promise<string> => {
  const blob = await blobOf(await openFile(path));
  const url = urls.get(path) ?? URL.createObjectURL(blob);
  urls.set(path, url);
  return url;
};

/** Picks, unzipped entries and exports are blobs, which end with the page. */
export const clearScratch = async (): Promise<void> => {};

export const keepFilesInMemory = (): void => {
  folder = createMemoryFolder();
};
