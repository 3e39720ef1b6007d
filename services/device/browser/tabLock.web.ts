// Long enough for the page before a reload to let go.
const WAIT_MS = 3000;

/** Holds the app's storage until this worker ends. */
export const claimStorage = (): Promise<void> =>
  new Promise((resolve, reject) => {
    if (!isSecureContext) {
      throw new Error(
        'A browser lets FieldGlobe keep your data only over https or on localhost. Open it at such an address.',
      );
    }
    navigator.locks
      .request(
        'fieldglobe-storage',
        {signal: AbortSignal.timeout(WAIT_MS)},
        () => {
          resolve();
          return new Promise(() => {});
        },
      )
      .catch((error: DOMException) =>
        reject(
          new Error(
            error.name === 'SecurityError'
              ? 'The browser does not let this site keep data. Allow site data, then reload the page.'
              : 'FieldGlobe is open in another tab. Close that tab, then reload this one.',
          ),
        ),
      );
  });
