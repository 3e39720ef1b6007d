import {parentPort, workerData} from 'node:worker_threads';
import {UnfitFile} from './task';
import {toGeoJson} from './toGeoJson';

// Any other error ends the thread and is logged, since it may name local paths.
toGeoJson(workerData)
  .catch(error => {
    if (error instanceof UnfitFile) {
      return {error: error.message};
    }
    throw error;
  })
  .then(outcome => parentPort?.postMessage(outcome));
