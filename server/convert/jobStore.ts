import type {Database} from 'better-sqlite3';
import type {ConversionStatus} from '../../models/backend';

export interface Job {
  id: string;
  fileName: string;
  status: ConversionStatus;
  attempts: number;
  error: string | null;
  /** JSON, as is `origin`. */
  notes: string;
  origin: string | null;
  resultBytes: number;
  endedAt: number | null;
}

/**
 * Jobs live in memory, so that one can still fail and say why on a full disk.
 * The database has a copy for the next start.
 */
export const createJobStore = (database: Database) => {
  const jobs = new Map(
    database
      .prepare<[], Job>('SELECT * FROM jobs')
      .all()
      .map(job => [job.id, job]),
  );
  const copy = (sql: string, job: Job) => {
    try {
      database.prepare(sql).run(job);
    } catch (error) {
      console.error(`A job was not recorded. ${error}`);
    }
  };
  const save = (job: Job) => {
    jobs.set(job.id, job);
    const columns = Object.keys(job);
    copy(
      `REPLACE INTO jobs (${columns}) VALUES (${columns.map(name => `:${name}`)})`,
      job,
    );
  };

  return {
    /** Oldest first. */
    all: () => [...jobs.values()],
    find: (id: string) => jobs.get(id),
    add: (id: string, fileName: string) =>
      save({
        id,
        fileName,
        status: 'queued',
        attempts: 0,
        error: null,
        notes: '[]',
        origin: null,
        resultBytes: 0,
        endedAt: null,
      }),
    change: (job: Job, changes: Partial<Job>) =>
      save(Object.assign(job, changes)),
    remove: (job: Job) => {
      jobs.delete(job.id);
      copy('DELETE FROM jobs WHERE id = :id', job);
    },
  };
};
