import {Inflate} from 'fflate';
import type {ByteSource} from '../../models/bytes';
import {createPacer} from '../../utils/pacer';
import {archiveErrors, assertUnpackable} from './archiveRules';
import {
  dataOffset,
  readZipDirectory,
  type ZipEntry,
} from './browser/zipDirectory.web';
import {baseName} from './storageRules';
import type {OpenArchive} from './types';

const STORED = 0;
const DEFLATED = 8;
const BEST_DEFLATE_RATIO = 1032;
// Small, so that a false size shows before much has been unpacked.
const STEP_BYTES = 32 * 1024;

/** Null where the data does not come to `size` bytes. */
const inflate = async (packed: Uint8Array, size: number) => {
  if (size > packed.length * BEST_DEFLATE_RATIO) {
    return null;
  }
  const bytes = new Uint8Array(size);
  let filled = 0;
  const inflater = new Inflate(part => {
    if (filled + part.length <= size) {
      bytes.set(part, filled);
    }
    filled += part.length;
  });
  const pace = createPacer();
  for (let at = 0; at < packed.length && filled <= size; at += STEP_BYTES) {
    const end = at + STEP_BYTES;
    inflater.push(packed.subarray(at, end), end >= packed.length);
    await pace();
  }
  return filled === size ? bytes : null;
};

const unpack = async (file: ByteSource, entry: ZipEntry) => {
  const packed = await file.read(
    await dataOffset(file, entry),
    Math.min(entry.packedSize, file.size),
  );
  return entry.method === STORED ? packed : inflate(packed, entry.size);
};

export const openArchive = async (file: ByteSource): Promise<OpenArchive> => {
  const rejectAsDamaged = () =>
    Promise.reject(archiveErrors.damaged(file.name));
  const entries = await readZipDirectory(file).catch(rejectAsDamaged);
  assertUnpackable(file.name, entries);
  const byPath = new Map(entries.map(entry => [entry.path, entry]));
  return {
    entries: entries.map(({path, size}) => ({path, size})),
    open: async path => {
      const entry = byPath.get(path);
      if (!entry) {
        throw archiveErrors.absent(path);
      }
      if (![STORED, DEFLATED].includes(entry.method)) {
        throw new Error(
          `"${file.name}" uses an unusual compression. Zip it again with Deflate.`,
        );
      }
      const bytes = await unpack(file, entry).catch(rejectAsDamaged);
      if (bytes?.length !== entry.size) {
        throw archiveErrors.wrongSize(path);
      }
      return {
        name: baseName(path),
        size: entry.size,
        read: async (offset, length) => bytes.subarray(offset, offset + length),
      };
    },
    close: async () => {},
  };
};
