import type {ByteSource} from '../../../models/bytes';
import {copyInChunks} from '../storageRules';
import type {Append} from '../types';

const blobsByReader = new WeakMap<ByteSource['read'], Blob>();

export const blobSource = (blob: Blob, name: string): ByteSource => {
  const read: ByteSource['read'] = async (offset, length) =>
    new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer());
  blobsByReader.set(read, blob);
  return {name, size: blob.size, read};
};

/** Each part leaves the JavaScript heap as it arrives. */
export const collectBlob = async (
  write: (append: Append) => Promise<void>,
): Promise<Blob> => {
  const parts: Blob[] = [];
  await write(async data => {
    parts.push(new Blob([data as BlobPart]));
  });
  return new Blob(parts);
};

export const blobOf = async (source: ByteSource): Promise<Blob> =>
  blobsByReader.get(source.read) ??
  collectBlob(append => copyInChunks(source, append));
