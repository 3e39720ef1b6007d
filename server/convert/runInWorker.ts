import {statSync} from 'node:fs';
import path from 'node:path';
import {Worker} from 'node:worker_threads';
import {jobPaths, resultTooLarge, type Outcome, type Task} from './task';

const SIZE_CHECK_MS = 250;
/** GDAL pads its JSON with spaces, which the result leaves out. */
const PADDING_FACTOR = 1.5;

/**
 * Each job has a thread of its own, so nothing of one upload is in memory for
 * the next. Unlike a child process, a thread cannot outlive a killed server.
 */
export const runInWorker = (
  task: Task,
  timeoutS: number,
  signal: AbortSignal,
): Promise<Outcome> =>
  new Promise(resolve => {
    const worker = new Worker(path.join(__dirname, 'worker.ts'), {
      workerData: task,
      execArgv: ['--require', require.resolve('tsx/cjs')],
    });
    let outcome: Outcome | undefined;
    const end = (reached?: Outcome) => {
      outcome ??= reached;
      worker.terminate();
    };
    const abort = () => end();

    const deadline = setTimeout(
      () =>
        end({
          error: `The conversion took longer than the limit of ${timeoutS} seconds.`,
        }),
      timeoutS * 1000,
    );
    // GDAL does not yield while it writes a layer, so it is watched from here.
    const sizeCheck = setInterval(() => {
      const file = statSync(jobPaths(task.folder).layerFile, {
        throwIfNoEntry: false,
      });
      if (file && file.size > task.maxResultBytes * PADDING_FACTOR) {
        end({error: resultTooLarge(task)});
      }
    }, SIZE_CHECK_MS);

    signal.addEventListener('abort', abort);
    worker.on('message', end);
    worker.on('error', console.error);
    worker.on('exit', () => {
      clearTimeout(deadline);
      clearInterval(sizeCheck);
      signal.removeEventListener('abort', abort);
      resolve(outcome ?? {error: 'The converter broke down on this file.'});
    });
  });
