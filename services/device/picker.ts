import {keepLocalCopy, pick} from '@react-native-documents/picker';
import RNFS from 'react-native-fs';
import type {ByteSource} from '../../models/bytes';
import {assertFileSize} from '../../utils/limits';
import {nullIfCancelled} from './phone/dialogs';
import {
  absolutePath,
  diskSource,
  makeWayFor,
  newScratchPath,
  parentOf,
  placeOnDisk,
  removeIfPresent,
  urlOf,
} from './phone/disk';
import {explainFullDisk} from './storageRules';
import type {OfferedFile, PickedFile} from './types';

const copyPick = async (uri: string, target: string): Promise<void> => {
  const [copy] = await keepLocalCopy({
    files: [{uri, fileName: 'picked'}],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    throw new Error(`The file could not be read: ${copy.copyError}`);
  }
  const copied = decodeURIComponent(copy.localUri);
  try {
    await RNFS.moveFile(copied, target);
  } finally {
    await removeIfPresent(parentOf(copied));
  }
};

/** A phone's forms take only files that are on disk. */
export const forUpload = async (source: ByteSource): Promise<PickedFile> => {
  const {path, release} = await placeOnDisk(source);
  const formPart = {
    uri: urlOf(absolutePath(path)),
    name: source.name,
    type: 'application/octet-stream',
  };
  return {...source, formPart, release};
};

export const takeFile = async (
  name: string,
  statedSize: number,
  copyTo: (target: string) => Promise<void>,
): Promise<PickedFile> => {
  assertFileSize(name, statedSize);
  const path = newScratchPath();
  const absolute = absolutePath(path);
  const release = () => removeIfPresent(absolute);
  try {
    await makeWayFor(absolute);
    await copyTo(absolute);
    const source = await diskSource(path, name);
    // Some providers give no size beforehand.
    assertFileSize(name, source.size);
    return {...(await forUpload(source)), release};
  } catch (error) {
    await release();
    return explainFullDisk(error);
  }
};

/** Offers every file, since phones know few of the types that maps use. */
export const pickFile = async (): Promise<OfferedFile | null> => {
  const picked = (await pick().catch(nullIfCancelled))?.[0];
  if (!picked) {
    return null;
  }
  const name = picked.name ?? 'Untitled';
  return {
    name,
    take: () =>
      takeFile(name, picked.size ?? 0, target => copyPick(picked.uri, target)),
  };
};
