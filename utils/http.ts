import axios, {AxiosError, type AxiosAdapter, type AxiosResponse} from 'axios';
import {Buffer} from 'buffer';
import {CancelledError, ConnectionError} from './errors';
import {
  errorMessage,
  MAX_MESSAGE_REPLY_LENGTH,
  refusalIn,
} from './serverMessage';
import {hostOf} from './url';

const MEGABYTE = 1024 * 1024;
// Ends a download that has a long time-out for its size, but has stopped.
const MAX_SILENCE_MS = 60000;

/** The server answered, and refused. */
export class ServerError extends Error {
  name = 'ServerError';
  status: number;
  retryAfterS?: number;

  constructor(message: string, status: number, retryAfterS?: number) {
    super(message);
    this.status = status;
    this.retryAfterS = retryAfterS;
  }
}

/** Many servers report an error inside a 200 reply. */
export const throwIfRefusal = (text: string): void => {
  const refusal = refusalIn(text);
  if (refusal) {
    throw new ServerError(refusal, 200);
  }
};

const bodyText = (data: unknown): string => {
  if (data && typeof data === 'object' && 'byteLength' in data) {
    const bytes = new Uint8Array(data as ArrayBuffer);
    return Buffer.from(bytes.subarray(0, MAX_MESSAGE_REPLY_LENGTH)).toString();
  }
  return typeof data === 'string' ? data : JSON.stringify(data ?? {});
};

const toServerError = (response: AxiosResponse): ServerError => {
  const {status, statusText, headers} = response;
  const text = bodyText(response.data);
  const retryAfterS = parseInt(String(headers['retry-after']), 10);
  return new ServerError(
    errorMessage(text, [status, statusText].join(' ').trim()),
    status,
    retryAfterS >= 0 ? retryAfterS : undefined,
  );
};

const toConnectionError = ({code, config}: AxiosError): ConnectionError => {
  const host = hostOf(axios.getUri(config));
  const start = `Needs connection. ${host || 'The server'} did not answer`;
  if (code === AxiosError.ETIMEDOUT) {
    return new ConnectionError(`${start} in time.`);
  }
  const page = (globalThis as {document?: {location: {host: string}}}).document;
  return new ConnectionError(
    page && host && host !== page.location.host
      ? `${start}. If you are online, a likely cause is that its cross-origin (CORS) rules keep browsers out.`
      : `${start}.`,
  );
};

/**
 * Axios leaves `maxContentLength` unchecked under XMLHttpRequest, which phones
 * and browsers use, and in Node its time-out ends with the reply's headers.
 */
const withinLimits: AxiosAdapter = async config => {
  const {signal, timeout, maxContentLength = Infinity} = config;
  const stopper = new AbortController();
  let fault: Error | undefined;
  const stop = (reason?: Error) => {
    fault = reason;
    stopper.abort();
  };
  const cancel = () => stop();
  const timeOut = () => stop(new AxiosError('', AxiosError.ETIMEDOUT, config));
  const awaitBytes = () =>
    config.method === 'get' ? setTimeout(timeOut, MAX_SILENCE_MS) : undefined;
  const tooLarge = () =>
    new Error(
      `The server's reply is larger than the limit of ${Math.ceil(maxContentLength / MEGABYTE)} MB.`,
    );

  const deadline = setTimeout(timeOut, timeout);
  let silence = awaitBytes();
  signal?.addEventListener?.('abort', cancel);
  try {
    return await axios.getAdapter(axios.defaults.adapter)({
      ...config,
      timeout: 0,
      signal: stopper.signal,
      onDownloadProgress: progress => {
        clearTimeout(silence);
        silence = silence && awaitBytes();
        config.onDownloadProgress?.(progress);
        if (Math.max(progress.loaded, progress.total ?? 0) > maxContentLength) {
          stop(tooLarge());
        }
      },
    });
  } catch (error) {
    throw fault ?? (/maxContentLength/.test(`${error}`) ? tooLarge() : error);
  } finally {
    clearTimeout(deadline);
    clearTimeout(silence);
    silence = undefined;
    signal?.removeEventListener?.('abort', cancel);
  }
};

/** A request may set a `timeout` and a `maxContentLength` of its own. */
export const http = axios.create({
  adapter: withinLimits,
  timeout: 30000,
  maxContentLength: 32 * MEGABYTE,
});

http.interceptors.response.use(undefined, (error: unknown) => {
  if (axios.isCancel(error)) {
    throw new CancelledError();
  }
  if (!axios.isAxiosError(error)) {
    throw error;
  }
  // A reply that began well and then broke off is a lost connection.
  throw error.response && error.response.status >= 300
    ? toServerError(error.response)
    : toConnectionError(error);
});
