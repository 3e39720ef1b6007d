import {wrap} from 'comlink';
import type {ByteSource} from '../../models/bytes';
import type {SqlDatabase, SqlReader, SqlValue} from '../../models/sql';
import {blobOf} from './browser/blobs.web';
import {fetchBundled} from './browser/bundled.web';
import type {SqliteWorker} from './browser/sqliteWorker.web';
import {openFile} from './files.web';
import {explainFullDisk} from './storageRules';

const thread = new Worker(
  new URL('./browser/sqliteWorker.web.ts', import.meta.url),
  {type: 'module'},
);
const worker = wrap<SqliteWorker>(thread);
const loadFailure = new Promise<never>((_, reject) => {
  thread.onerror = () =>
    reject(new Error('Part of the app did not load. Reload the page.'));
});

const connect = async (opening: Promise<number>): Promise<SqlDatabase> => {
  const id = await Promise.race([opening, loadFailure]).catch(explainFullDisk);
  return {
    all: async <Row>(sql: string, params: SqlValue[] = []) =>
      (await worker.all(id, sql, params)) as Row[],
    write: statements => worker.write(id, statements).catch(explainFullDisk),
    close: () => worker.close(id),
  };
};

let openedEarly: Promise<number> | undefined;

/** Lets storage open while the app is still loading. */
export const openStorageEarly = (): void => {
  openedEarly = worker.openPersistent();
  openedEarly.catch(() => {}); // openAppDatabase reports the failure.
};

export const openAppDatabase = (options: {
  inMemory: boolean;
}): Promise<SqlDatabase> => {
  const opening = options.inMemory
    ? worker.openInMemory()
    : (openedEarly ?? worker.openPersistent());
  openedEarly = undefined;
  return connect(opening);
};

export const openSourceDatabase = async (
  file: ByteSource,
): Promise<SqlReader> => connect(worker.openBlob(await blobOf(file)));

export const openStoredDatabase = async (path: string): Promise<SqlReader> =>
  openSourceDatabase(await openFile(path));

export const openBundledDatabase = async (
  assetPath: string,
): Promise<SqlReader> =>
  connect(worker.openBlob(await fetchBundled(assetPath)));
