import {parentPort, workerData} from 'node:worker_threads';
import {DISK_FULL, isDiskFull} from '../fullDisk';
import {UnfitFile} from './task';
import {toGeoJson} from './toGeoJson';

// Any other error ends the thread and is logged, since it may name local paths.
toGeoJson(workerData)
  .catch(error => {
    if (error instanceof UnfitFile) {
      return {error: error.message};
    }
    if (isDiskFull(error)) {
      return {error: DISK_FULL};
    }
    throw error;
  })
  .then(outcome => parentPort?.postMessage(outcome));
