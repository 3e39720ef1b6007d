import {
  createWriteStream,
  existsSync,
  mkdirSync,
  readdirSync,
  rmSync,
} from 'node:fs';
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
import {createJobStore, type Job} from './jobStore';
import {runInWorker} from './runInWorker';
import {jobPaths, jobsFolder, type Outcome} from './task';

const SWEEP_S = 60;
/** A file that brings the server down must not do so on every start. */
const MAX_ATTEMPTS = 2;
const INTERRUPTED =
  'The server stopped during this conversion. Upload the file again.';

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
  const root = jobsFolder(config.dataDir);
  const folderOf = (id: string) => path.join(root, id);
  const stopping = new AbortController();
  const running = new Set<Promise<void>>();
  let uploading = 0;
  let sweeper: ReturnType<typeof setInterval> | undefined;

  // Files go first, since recording the end needs room on the disk.
  const end = (job: Job, outcome: Outcome) => {
    const folder = folderOf(job.id);
    const endedAt = Date.now();
    if ('error' in outcome) {
      remove(folder);
      store.change(job, {...outcome, status: 'failed', endedAt});
    } else {
      const {upload, work} = jobPaths(folder);
      [upload, work].forEach(remove);
      store.change(job, {
        status: 'done',
        notes: JSON.stringify(outcome.notes),
        origin: JSON.stringify(outcome.origin),
        resultBytes: outcome.resultBytes,
        endedAt,
      });
    }
  };

  const convert = async (job: Job) => {
    const folder = folderOf(job.id);
    const {work, result} = jobPaths(folder);
    // An interrupted attempt may have left some of these.
    [work, result].forEach(remove);
    store.change(job, {status: 'converting', attempts: job.attempts + 1});
    const outcome = await runInWorker(
      {folder, fileName: job.fileName, maxResultBytes: config.maxFileBytes},
      config.convertTimeoutS,
      stopping.signal,
    );
    if (!stopping.signal.aborted) {
      end(job, outcome);
    }
  };

  const resume = (job: Job) => {
    const {upload, result} = jobPaths(folderOf(job.id));
    if (job.status === 'done' && !existsSync(result)) {
      store.remove(job);
    } else if (!job.endedAt) {
      if (job.attempts < MAX_ATTEMPTS && existsSync(upload)) {
        store.change(job, {status: 'queued'});
      } else {
        end(job, {error: INTERRUPTED});
      }
    }
  };

  const startWaitingJobs = () => {
    while (running.size < MAX_RUNNING_JOBS && !stopping.signal.aborted) {
      const job = store.all().find(({status}) => status === 'queued');
      if (!job) {
        return;
      }
      const run = convert(job).finally(() => {
        running.delete(run);
        startWaitingJobs();
      });
      running.add(run);
    }
  };

  const removeExpired = () => {
    const oldest = Date.now() - config.resultLifetimeS * 1000;
    for (const job of store.all()) {
      if (job.endedAt && job.endedAt < oldest) {
        remove(folderOf(job.id));
        store.remove(job);
      }
    }
  };

  return {
    find: store.find,
    resultPath: (id: string) => jobPaths(folderOf(id)).result,

    /** The job exists once `write` has filled the file. */
    add: async (
      name: string,
      write: (file: Writable) => Promise<void>,
    ): Promise<string> => {
      const jobs = store.all();
      const open = jobs.filter(({endedAt}) => !endedAt).length;
      const keptBytes = jobs.reduce((sum, job) => sum + job.resultBytes, 0);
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
      const leftovers = readdirSync(root).filter(
        id => (store.find(id)?.status ?? 'failed') === 'failed',
      );
      leftovers.map(folderOf).forEach(remove);
      removeExpired();
      sweeper = setInterval(
        removeExpired,
        Math.min(SWEEP_S, config.resultLifetimeS) * 1000,
      );
      store.all().forEach(resume);
      startWaitingJobs();
    },

    stop: async () => {
      clearInterval(sweeper);
      stopping.abort();
      await Promise.all(running);
    },
  };
};
