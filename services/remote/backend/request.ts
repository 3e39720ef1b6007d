import type {AxiosRequestConfig} from 'axios';
import {throwIfCancelled} from '../../../utils/errors';
import {http, ServerError} from '../../../utils/http';

const MAX_RATE_LIMIT_WAITS = 5;
const MAX_RATE_LIMIT_WAIT_S = 60;

export type Send = <Reply>(request: AxiosRequestConfig) => Promise<Reply>;

export const sendTo =
  (baseUrl: string | null): Send =>
  async request => {
    if (baseUrl === null) {
      throw new Error('This build has no backend address (BACKEND_URL).');
    }
    const {data} = await http.request({baseURL: baseUrl, ...request});
    // A Wi-Fi sign-in page answers 200 to anything.
    if (typeof data !== 'object' || data === null) {
      throw new Error(
        `${baseUrl} did not answer as a FieldGlobe backend does.`,
      );
    }
    return data;
  };

export const pause = async (ms: number, signal: AbortSignal): Promise<void> => {
  throwIfCancelled(signal);
  await new Promise<void>(resolve => {
    const wake = () => {
      clearTimeout(timer);
      signal.removeEventListener('abort', wake);
      resolve();
    };
    const timer = setTimeout(wake, ms);
    signal.addEventListener('abort', wake);
  });
  throwIfCancelled(signal);
};

/** For a step of long work, which a passing rate limit should not end. */
export const waitingOutRateLimit = async <Reply>(
  attempt: () => Promise<Reply>,
  signal: AbortSignal,
): Promise<Reply> => {
  for (let waits = 0; ; waits++) {
    try {
      return await attempt();
    } catch (error) {
      const isLimited = error instanceof ServerError && error.status === 429;
      if (!isLimited || waits === MAX_RATE_LIMIT_WAITS) {
        throw error;
      }
      const waitS = Math.min(error.retryAfterS || 1, MAX_RATE_LIMIT_WAIT_S);
      await pause(waitS * 1000, signal);
    }
  }
};
