import {open} from 'node:fs/promises';
import path from 'node:path';
import type {ByteSource} from '../../models/bytes';
import type {SqlReader} from '../../models/sql';
import {openArchive} from '../../services/device/archive.web';
import type {ReadContext} from '../../services/formats/types';
import {openNodeDatabase} from '../nodeDatabase';

/** Lends a file on disk to the app's readers, and closes all that they open. */
export const withDiskFile = async <Result>(
  location: string,
  work: (file: ByteSource, context: ReadContext) => Promise<Result>,
): Promise<Result> => {
  const handle = await open(location);
  const databases: SqlReader[] = [];
  try {
    const {size} = await handle.stat();
    const read = async (offset: number, length: number) => {
      const bytes = new Uint8Array(
        Math.max(0, Math.min(length, size - offset)),
      );
      await handle.read(bytes, 0, bytes.length, offset);
      return bytes;
    };
    return await work(
      {name: path.basename(location), size, read},
      {
        openArchive,
        openDatabase: async () =>
          (databases[0] ??= openNodeDatabase(location, {readonly: true})),
        signal: {aborted: false},
      },
    );
  } finally {
    await databases[0]?.close();
    await handle.close();
  }
};
