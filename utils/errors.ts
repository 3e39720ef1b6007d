export const messageOf = (error: unknown): string =>
  error instanceof Error ? error.message : String(error);

/** The user stopped the work, so there is nothing to report. */
export class CancelledError extends Error {
  name = 'CancelledError';
  message = 'Cancelled';
}

/** No answer came: the device is offline, or the server is out of reach. */
export class ConnectionError extends Error {
  name = 'ConnectionError';
}

export const throwIfCancelled = (signal: {aborted: boolean}): void => {
  if (signal.aborted) {
    throw new CancelledError();
  }
};
