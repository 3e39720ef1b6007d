import RNFS from 'react-native-fs';
import uuid from 'react-native-uuid';
import type {ByteSource} from '../../../models/bytes';
import {checkedPath, copyInChunks, explainFullDisk} from '../storageRules';
import type {FileWriter} from '../types';
import {fromBase64, toBase64} from './base64';

/** Inside the private folder, since SQLite opens nothing outside it. */
export const SCRATCH = 'scratch';

/** Android's share sheet reads only from the cache. */
export const OUTBOX = `${RNFS.CachesDirectoryPath}/outbox`;

/** On Android react-native-fs parses a path as a URI, so URI marks are escaped. */
export const escapePath = (path: string): string =>
  checkedPath(path).replace(
    /[#%:?~]/g,
    mark => `~${mark.charCodeAt(0).toString(16)}`,
  );

export const absolutePath = (path: string): string =>
  `${RNFS.DocumentDirectoryPath}/${escapePath(path)}`;

export const unescapeName = (name: string): string =>
  name.replace(/~(..)/g, (_, hex) => String.fromCharCode(parseInt(hex, 16)));

export const urlOf = (absolute: string): string =>
  `file://${absolute.split('/').map(encodeURIComponent).join('/')}`;

export const parentOf = (absolute: string): string =>
  absolute.slice(0, absolute.lastIndexOf('/'));

export const newScratchPath = (): string => `${SCRATCH}/${uuid.v4()}`;

export const removeIfPresent = async (absolute: string): Promise<void> => {
  if (await RNFS.exists(absolute)) {
    await RNFS.unlink(absolute);
  }
};

/** iOS neither copies nor moves onto a file that exists. */
export const makeWayFor = async (absolute: string): Promise<void> => {
  await RNFS.mkdir(parentOf(absolute)).catch(explainFullDisk);
  await removeIfPresent(absolute);
};

export const createWriter = async (absolute: string): Promise<FileWriter> => {
  await makeWayFor(absolute);
  let written = RNFS.writeFile(absolute, '', 'base64').catch(explainFullDisk);
  await written;
  return {
    append: data => {
      const encoded = toBase64(data);
      written = written.then(() =>
        RNFS.appendFile(absolute, encoded, 'base64').catch(explainFullDisk),
      );
      return written;
    },
    close: () => written,
  };
};

const pathsByReader = new WeakMap<ByteSource['read'], string>();

/** Where a source lies in the private folder, if it does. */
export const pathOf = (source: ByteSource): string | undefined =>
  pathsByReader.get(source.read);

export const diskSource = async (
  path: string,
  name: string,
): Promise<ByteSource> => {
  const absolute = absolutePath(path);
  const {size} = await RNFS.stat(absolute);
  const read: ByteSource['read'] = async (offset, length) => {
    // Android rejects a read at the end, and iOS takes length 0 to mean all.
    const count = Math.min(length, size - offset);
    return count > 0
      ? fromBase64(await RNFS.read(absolute, count, offset, 'base64'))
      : new Uint8Array(0);
  };
  pathsByReader.set(read, path);
  return {name, size, read};
};

/** For libraries that take only a path. `release` removes any copy made here. */
export const placeOnDisk = async (
  source: ByteSource,
): Promise<{path: string; release(): Promise<void>}> => {
  const known = pathOf(source);
  if (known) {
    return {path: known, release: async () => {}};
  }
  const path = newScratchPath();
  const release = () => removeIfPresent(absolutePath(path));
  try {
    await copyInChunks(source, (await createWriter(absolutePath(path))).append);
  } catch (error) {
    await release();
    throw error;
  }
  return {path, release};
};
