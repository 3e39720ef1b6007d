import RNFS from 'react-native-fs';
import {listContents, unzip} from 'react-native-zip-archive';
import type {Archive, ByteSource} from '../../models/bytes';
import {archiveErrors, assertUnpackable, entryPath} from './archiveRules';
import {removePath} from './files';
import {
  absolutePath,
  diskSource,
  newScratchPath,
  placeOnDisk,
} from './phone/disk';
import {baseName, explainFullDisk, isFullDisk} from './storageRules';
import type {OpenArchive} from './types';

const readArchive = async (
  name: string,
  zipPath: string,
  workFolder: string,
): Promise<Archive> => {
  const explain = (error: unknown) =>
    explainFullDisk(isFullDisk(error) ? error : archiveErrors.damaged(name));
  const listed = (await listContents(zipPath).catch(explain))
    .map(({path, size, isEncrypted}) => ({
      path: entryPath(path),
      size,
      encrypted: isEncrypted,
    }))
    .filter(({path}) => !path.endsWith('/'));
  assertUnpackable(name, listed);

  // The library scans the whole archive on each call, so all is unpacked at once.
  const unpackedFolder = absolutePath(`${workFolder}/unpacked`);
  let unpacked: Promise<string> | undefined;
  const take = async (index: number) => {
    const {path, size} = listed[index];
    await (unpacked ??= unzip(zipPath, unpackedFolder).catch(explain));
    // Under its own name, Android might not be able to read the entry.
    const plainPath = `${workFolder}/${index}`;
    await RNFS.moveFile(
      `${unpackedFolder}/${path}`,
      absolutePath(plainPath),
    ).catch(explain);
    const source = await diskSource(plainPath, baseName(path));
    if (source.size !== size) {
      throw archiveErrors.wrongSize(path);
    }
    return source;
  };

  const indices = new Map(listed.map(({path}, index) => [path, index]));
  const taken: Promise<ByteSource>[] = [];
  return {
    entries: listed.map(({path, size}) => ({path, size})),
    open: async path => {
      const index = indices.get(path);
      if (index === undefined) {
        throw archiveErrors.absent(path);
      }
      return (taken[index] ??= take(index));
    },
  };
};

export const openArchive = async (file: ByteSource): Promise<OpenArchive> => {
  const zip = await placeOnDisk(file);
  const workFolder = newScratchPath();
  const close = () => removePath(workFolder).finally(zip.release);
  try {
    return {
      ...(await readArchive(file.name, absolutePath(zip.path), workFolder)),
      close,
    };
  } catch (error) {
    await close();
    throw error;
  }
};
