import type {ByteSource} from '../../models/bytes';
import {openArchive} from '../device/archive';
import {openSourceDatabase} from '../device/sqlite';
import type {FileContents} from '../formats/types';

/** Reads a file, and closes whatever its reader opened once `take` has ended. */
export const withFileContents = async <Result>(
  file: ByteSource,
  signal: AbortSignal,
  take: (contents: FileContents) => Promise<Result>,
): Promise<Result> => {
  const {readFile} = await import('../formats/readFile');
  const opened: {close(): Promise<void>}[] = [];
  const tracked =
    <Opened extends (typeof opened)[number]>(
      open: (source: ByteSource) => Promise<Opened>,
    ) =>
    async (source: ByteSource) => {
      const result = await open(source);
      opened.unshift(result);
      return result;
    };
  try {
    const context = {
      signal,
      openArchive: tracked(openArchive),
      openDatabase: tracked(openSourceDatabase),
    };
    return await take(await readFile(file, context));
  } finally {
    await Promise.allSettled(opened.map(item => item.close()));
  }
};
