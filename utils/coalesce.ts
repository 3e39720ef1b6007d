/** Calls made while `work` runs become one more run after it. It must not reject. */
export const coalesce = (work: () => Promise<void>): (() => Promise<void>) => {
  let isRunning = false;
  let isWanted = false;
  return async () => {
    isWanted = true;
    if (!isRunning) {
      isRunning = true;
      while (isWanted) {
        isWanted = false;
        await work();
      }
      isRunning = false;
    }
  };
};
