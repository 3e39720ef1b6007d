import type {Database} from 'better-sqlite3';
import type {ConversionStatus} from '../../models/backend';
import type {Outcome} from './task';

/** A file that brings the server down must not do so on every start. */
const MAX_ATTEMPTS = 2;

interface JobRow {
  id: string;
  fileName: string;
  status: ConversionStatus;
  attempts: number;
  error: string | null;
  notes: string;
}

export const createJobStore = (database: Database) => {
  const rows = <Row = JobRow>(sql: string, ...values: unknown[]) =>
    database.prepare<unknown[], Row>(sql).all(...values);
  const run = (sql: string, ...values: unknown[]) => {
    database.prepare(sql).run(...values);
  };

  const end = (id: string, outcome: Outcome) =>
    'error' in outcome
      ? run(
          "UPDATE jobs SET status = 'failed', error = ?, endedAt = ? WHERE id = ?",
          outcome.error,
          Date.now(),
          id,
        )
      : run(
          "UPDATE jobs SET status = 'done', notes = ?, resultBytes = ?, endedAt = ? WHERE id = ?",
          JSON.stringify(outcome.notes),
          outcome.resultBytes,
          Date.now(),
          id,
        );

  return {
    end,
    add: (id: string, fileName: string) =>
      run('INSERT INTO jobs (id, fileName) VALUES (?, ?)', id, fileName),
    find: (id: string) => rows('SELECT * FROM jobs WHERE id = ?', id).at(0),
    takeNext: () =>
      rows(
        `UPDATE jobs SET status = 'converting', attempts = attempts + 1
         WHERE rowid = (SELECT min(rowid) FROM jobs WHERE status = 'queued')
         RETURNING *`,
      ).at(0),
    load: () =>
      rows<{open: number; keptBytes: number}>(
        'SELECT total(endedAt IS NULL) AS open, total(resultBytes) AS keptBytes FROM jobs',
      )[0],
    removeEndedBefore: (time: number) =>
      rows('DELETE FROM jobs WHERE endedAt < ? RETURNING *', time),
    requeueInterrupted: database.transaction(() =>
      rows(
        "UPDATE jobs SET status = 'queued' WHERE status = 'converting' RETURNING *",
      )
        .filter(({attempts}) => attempts >= MAX_ATTEMPTS)
        .forEach(({id}) =>
          end(id, {
            error:
              'The server stopped during this conversion. Upload the file again.',
          }),
        ),
    ),
  };
};
