import {createWriteStream, mkdirSync, readdirSync, rmSync} from 'node:fs';
import path from 'node:path';
import type {Writable} from 'node:stream';
import type {Database} from 'better-sqlite3';
import type {Config} from '../config';
import {
  MAX_KEPT_RESULT_BYTES,
  MAX_OPEN_JOBS,
  MAX_RUNNING_JOBS,
} from '../limits';
import {newId} from '../newId';
import {Refusal} from '../refusal';
import {createJobStore} from './jobStore';
import {runInWorker} from './runInWorker';
import {jobPaths} from './task';

const SWEEP_S = 60;

const remove = (folder: string) =>
  rmSync(folder, {recursive: true, force: true});

/** Keeps the ending, by which GDAL knows many formats. */
const safeName = (name: string): string =>
  name
    .slice(-80)
    .replace(/[^\p{L}\p{M}\p{N} ()._-]/gu, '_')
    .replace(/^[.-]|^$/, '_');

export const createQueue = (database: Database, config: Config) => {
  const store = createJobStore(database);
  const root = path.join(config.dataDir, 'conversion-jobs');
  const folderOf = (id: string) => path.join(root, id);
  const stopping = new AbortController();
  const running = new Set<Promise<void>>();
  let uploading = 0;
  let sweeper: ReturnType<typeof setInterval> | undefined;

  const convert = async (id: string, fileName: string) => {
    const folder = folderOf(id);
    const {upload, work, result} = jobPaths(folder);
    // An interrupted attempt may have left some of these.
    [work, result].forEach(remove);
    const outcome = await runInWorker(
      {folder, fileName, maxResultBytes: config.maxFileBytes},
      config.convertTimeoutS,
      stopping.signal,
    );
    if (!stopping.signal.aborted) {
      store.end(id, outcome);
      ('error' in outcome ? [folder] : [upload, work]).forEach(remove);
    }
  };

  const startWaitingJobs = () => {
    while (running.size < MAX_RUNNING_JOBS && !stopping.signal.aborted) {
      const job = store.takeNext();
      if (!job) {
        return;
      }
      const run = convert(job.id, job.fileName).finally(() => {
        running.delete(run);
        startWaitingJobs();
      });
      running.add(run);
    }
  };

  const removeExpired = () =>
    store
      .removeEndedBefore(Date.now() - config.resultLifetimeS * 1000)
      .forEach(({id}) => remove(folderOf(id)));

  return {
    find: store.find,
    resultPath: (id: string) => jobPaths(folderOf(id)).result,

    /** The job exists once `write` has filled the file. */
    add: async (
      name: string,
      write: (file: Writable) => Promise<void>,
    ): Promise<string> => {
      const {open, keptBytes} = store.load();
      if (
        open + uploading >= MAX_OPEN_JOBS ||
        keptBytes >= MAX_KEPT_RESULT_BYTES
      ) {
        throw new Refusal(503, 'The converter is busy. Try again later.');
      }
      const id = newId();
      const fileName = safeName(name);
      const {upload} = jobPaths(folderOf(id));
      uploading++;
      try {
        mkdirSync(upload, {recursive: true});
        await write(createWriteStream(path.join(upload, fileName)));
        store.add(id, fileName);
      } catch (error) {
        remove(folderOf(id));
        throw error;
      } finally {
        uploading--;
      }
      startWaitingJobs();
      return id;
    },

    start: () => {
      mkdirSync(root, {recursive: true});
      const brokenUploads = readdirSync(root).filter(id => !store.find(id));
      brokenUploads.map(folderOf).forEach(remove);
      removeExpired();
      sweeper = setInterval(
        removeExpired,
        Math.min(SWEEP_S, config.resultLifetimeS) * 1000,
      );
      store.requeueInterrupted();
      startWaitingJobs();
    },

    stop: async () => {
      clearInterval(sweeper);
      stopping.abort();
      await Promise.all(running);
    },
  };
};
