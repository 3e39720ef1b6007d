const SLICE_MS = 30;

/**
 * Await the result between steps of long work. Once a slice of time is used up
 * it lets touches and the tile server, which share the thread, have a turn.
 */
export const createPacer = (): (() => Promise<void>) => {
  let sliceStart = Date.now();
  return async () => {
    if (Date.now() - sliceStart >= SLICE_MS) {
      await new Promise<void>(resolve => setTimeout(resolve, 0));
      sliceStart = Date.now();
    }
  };
};
