import RNFS from 'react-native-fs';
import type {ByteSource} from '../../models/bytes';
import {
  absolutePath,
  createWriter,
  diskSource,
  makeWayFor,
  OUTBOX,
  pathOf,
  removeIfPresent,
  SCRATCH,
  unescapeName,
  urlOf,
} from './phone/disk';
import {
  baseName,
  copyInChunks,
  explainFullDisk,
  missingFileError,
} from './storageRules';
import type {FileWriter} from './types';

export const createFile = async (path: string): Promise<FileWriter> =>
  createWriter(absolutePath(path));

export const storeFile = async (
  path: string,
  source: ByteSource,
): Promise<void> => {
  const target = absolutePath(path);
  const origin = pathOf(source);
  if (origin) {
    await makeWayFor(target);
    await RNFS.copyFile(absolutePath(origin), target).catch(explainFullDisk);
  } else {
    await copyInChunks(source, (await createWriter(target)).append);
  }
};

export const fileExists = async (path: string): Promise<boolean> =>
  RNFS.exists(absolutePath(path));

export const openFile = async (path: string): Promise<ByteSource> => {
  if (!(await fileExists(path))) {
    throw missingFileError(path);
  }
  return diskSource(path, baseName(path));
};

export const listFolder = async (path: string): Promise<string[]> =>
  (await fileExists(path))
    ? (await RNFS.readdir(absolutePath(path))).map(unescapeName)
    : [];

export const removePath = async (path: string): Promise<void> =>
  removeIfPresent(absolutePath(path));

/** Rejects if the file is missing. */
export const fileUrl = async (path: string): Promise<string> => {
  await openFile(path);
  return urlOf(absolutePath(path));
};

export const clearScratch = async (): Promise<void> => {
  await Promise.all([removePath(SCRATCH), removeIfPresent(OUTBOX)]);
};

/** Only browsers open shared views. */
export const keepFilesInMemory = (): void => {};
