import {assertFileSize} from '../../utils/limits';

/** Some Windows tools write backslashes. */
export const entryPath = (nameInArchive: string): string =>
  nameInArchive.replaceAll('\\', '/');

export const archiveErrors = {
  damaged: (name: string) =>
    new Error(`"${name}" is not a zip archive, or is damaged.`),
  locked: (name: string) =>
    new Error(`"${name}" needs a password. Zip it again without one.`),
  unusualCompression: (name: string) =>
    new Error(
      `"${name}" uses an unusual compression. Zip it again with Deflate.`,
    ),
  absent: (path: string) => new Error(`The archive holds no "${path}".`),
  wrongSize: (path: string) =>
    new Error(
      `"${path}" does not unpack to the size that the archive claims for it.`,
    ),
};

export const assertUnpackable = (
  name: string,
  entries: {path: string; size: number; encrypted: boolean}[],
): void => {
  if (entries.some(entry => entry.encrypted)) {
    throw archiveErrors.locked(name);
  }
  const stray = entries.find(({path}) => path.split('/').includes('..'));
  if (stray) {
    throw new Error(
      `"${name}" holds "${stray.path}", a path that leads outside the archive.`,
    );
  }
  assertFileSize(
    `Unpacked, ${name}`,
    entries.reduce((total, {size}) => total + size, 0),
  );
};
