import type {ByteSource} from '../../models/bytes';
import {createPacer} from '../../utils/pacer';
import {archiveErrors, assertUnpackable, entryPath} from './archiveRules';
import {baseName} from './storageRules';
import type {OpenArchive} from './types';

export const openArchive = async (file: ByteSource): Promise<OpenArchive> => {
  const {
    ERR_INVALID_UNCOMPRESSED_SIZE,
    ERR_UNSUPPORTED_COMPRESSION,
    Reader,
    Uint8ArrayWriter,
    ZipReader,
  } = await import('@zip.js/zip.js/index-native.js');
  const pace = createPacer();

  class SourceReader extends Reader<ByteSource> {
    size = file.size;

    async readUint8Array(offset: number, length: number) {
      await pace();
      return file.read(offset, Math.min(length, file.size));
    }
  }

  const listed = await new ZipReader(new SourceReader(file), {
    useWebWorkers: false,
    normalizeFilename: entryPath,
    // assertUnpackable judges the paths, as it does on a phone.
    strictness: 'tolerant',
  })
    .getEntries()
    .catch(() => Promise.reject(archiveErrors.damaged(file.name)));
  const entries = listed
    .filter(entry => !entry.directory)
    .map(entry => ({
      path: entry.filename,
      size: entry.uncompressedSize,
      encrypted: entry.encrypted,
      unpack: () => entry.getData(new Uint8ArrayWriter()),
    }));
  assertUnpackable(file.name, entries);
  const byPath = new Map(entries.map(entry => [entry.path, entry]));

  return {
    entries: entries.map(({path, size}) => ({path, size})),
    open: async path => {
      const entry = byPath.get(path);
      if (!entry) {
        throw archiveErrors.absent(path);
      }
      const bytes = await entry.unpack().catch(({message}: Error) => {
        switch (message) {
          case ERR_INVALID_UNCOMPRESSED_SIZE:
            throw archiveErrors.wrongSize(path);
          case ERR_UNSUPPORTED_COMPRESSION:
            throw archiveErrors.unusualCompression(file.name);
          default:
            throw archiveErrors.damaged(file.name);
        }
      });
      return {
        name: baseName(path),
        size: entry.size,
        read: async (offset, length) => bytes.subarray(offset, offset + length),
      };
    },
    close: async () => {},
  };
};
