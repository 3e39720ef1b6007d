import type {AxiosRequestConfig} from 'axios';
import type {RequestContext} from '../../models/service';
import {CancelledError} from '../../utils/errors';
import {http, throwIfRefusal} from '../../utils/http';
import {isWebPage, pageMessage} from '../../utils/serverMessage';
import {hostOf} from '../../utils/url';
import {MAX_FILE_BYTES} from '../../utils/limits';
import {isWebAddress} from '../layers/isRemote';

/** For a file, or a reply that holds a whole layer. */
export const DOWNLOAD: AxiosRequestConfig = {
  timeout: 10 * 60000,
  maxContentLength: MAX_FILE_BYTES,
};

/** Every URL passes here before it is requested or stored. */
export const approved = async (
  url: string,
  context: Pick<RequestContext, 'allowHttp'>,
): Promise<string> => {
  const host = isWebAddress(url) ? hostOf(url) : '';
  if (!/^([^\s<>"{}|^%:[\]]+|\[[\da-f:.]+\])(:\d{1,5})?$/.test(host)) {
    throw new Error(
      `"${url.slice(0, 100)}" is not a web address. It should look like https://example.com/path.`,
    );
  }
  if (/^http:/i.test(url) && !(await context.allowHttp(host))) {
    throw new CancelledError();
  }
  return url;
};

/** Without `allowHttp`, the request is for a layer that the user has accepted. */
export type RequestOptions = Pick<AxiosRequestConfig, 'timeout' | 'params'> &
  Partial<RequestContext>;

export const requestBytes = async ({
  allowHttp,
  ...config
}: AxiosRequestConfig & RequestOptions): Promise<Uint8Array> => {
  const {data, request} = await http.request<ArrayBuffer>({
    responseType: 'arraybuffer',
    ...config,
    // Axios would ask for JSON, which some XML services then send.
    headers: {Accept: '*/*', ...config.headers},
  });
  // XMLHttpRequest follows redirects unasked, and tells only where they ended.
  const answeredAt = request.responseURL ?? request.res?.responseUrl;
  if (allowHttp && answeredAt) {
    await approved(answeredAt, {allowHttp});
  }
  return new Uint8Array(data);
};

export const fetchBytes = async (
  url: string,
  context: RequestContext,
  config?: AxiosRequestConfig,
): Promise<Uint8Array> =>
  requestBytes({...config, ...context, url: await approved(url, context)});

/** Throws the server's message where a 200 reply is an error or a web page. */
export const throwIfNoData = (text: string): void => {
  throwIfRefusal(text);
  if (isWebPage(text)) {
    const words = pageMessage(text);
    throw new Error(
      `The server sent a web page, and not the data${words ? `: "${words}"` : ''}.`,
    );
  }
};

export const replyText = async (bytes: Uint8Array): Promise<string> => {
  const {decodeText} = await import('../text/decodeText');
  const text = decodeText(bytes);
  throwIfNoData(text);
  return text;
};

export const fetchText = async (
  url: string,
  context: RequestContext,
  config?: AxiosRequestConfig,
): Promise<string> => replyText(await fetchBytes(url, context, config));

/** For a request that the work can do without. Cancelling still stops it. */
export const optional = <T>(request: Promise<T>): Promise<T | null> =>
  request.catch((error: unknown) => {
    if (error instanceof CancelledError) {
      throw error;
    }
    return null;
  });

export const unexpectedReply = (expected: string): Error =>
  new Error(
    `The server's reply is not ${expected}. Check the address and the type.`,
  );
