import type {ByteSource} from '../../models/bytes';
import type {Append} from './types';

const COPY_CHUNK_BYTES = 512 * 1024;

// As SQLite, Android, iOS and browsers word it. In a browser, SQLite reports a
// spent quota as an I/O error.
const DISK_FULL =
  /(disk|storage) is full|ENOSPC|no space left|enough space|out of space|quota|SQLITE_IOERR/i;

export const staysInside = (path: string): boolean =>
  !path.includes('\0') &&
  path.split(/[/\\]/).every(part => !['', '.', '..'].includes(part));

export const checkedPath = (path: string): string => {
  if (!staysInside(path)) {
    throw new Error(`"${path}" is not a path inside the app's own folder.`);
  }
  return path;
};

export const baseName = (path: string): string =>
  path.slice(path.lastIndexOf('/') + 1);

export const missingFileError = (path: string): Error =>
  new Error(
    `The app's copy of "${baseName(path)}" is missing. Remove the layer and add the file again.`,
  );

export const isFullDisk = (error: unknown): boolean =>
  DISK_FULL.test(String(error));

/** Throws the error again, reworded if a full disk caused it. */
export const explainFullDisk = (error: unknown): never => {
  throw isFullDisk(error)
    ? new Error('The storage is full. Free some space and try again.')
    : error;
};

export const copyInChunks = async (
  source: ByteSource,
  append: Append,
): Promise<void> => {
  for (let offset = 0; offset < source.size; offset += COPY_CHUNK_BYTES) {
    await append(await source.read(offset, COPY_CHUNK_BYTES));
  }
};
