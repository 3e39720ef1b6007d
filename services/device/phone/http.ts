import {HTTPParser, methods} from 'http-parser-js';
import type TcpSocket from 'react-native-tcp-socket';
import {messageOf} from '../../../utils/errors';
import type {LocalReply} from '../types';
import {toBase64, toBytes} from './base64';

export interface HttpReply {
  status: string;
  contentType: string;
  length: number;
  sendBody(write: (base64: string) => Promise<void>): Promise<void>;
}

export type HttpHandler = (url: string) => Promise<HttpReply | null>;

export const bytesReply = ({bytes, contentType}: LocalReply): HttpReply => ({
  status: '200 OK',
  contentType,
  length: bytes.length,
  sendBody: write => write(toBase64(bytes)),
});

const refusal = (status: string, text = ''): HttpReply => ({
  ...bytesReply({
    bytes: toBytes(text),
    contentType: 'text/plain; charset=utf-8',
  }),
  status,
});

const headOf = ({status, contentType, length}: HttpReply): string =>
  [
    `HTTP/1.1 ${status}`,
    `Content-Type: ${contentType.replace(/[\r\n]/g, '')}`,
    `Content-Length: ${length}`,
    'Cache-Control: no-store',
    // A page's address holds the secret.
    'Referrer-Policy: no-referrer',
    '\r\n',
  ].join('\r\n');

/** Answers the GET requests of one connection, in the order that they came. */
export const serveConnection = (
  socket: TcpSocket.Socket,
  handle: HttpHandler,
): void => {
  // Rejects once the socket is destroyed.
  const write = (base64: string) =>
    new Promise<void>((resolve, reject) =>
      socket.write(base64, 'base64', error =>
        error ? reject(error) : resolve(),
      ),
    );

  const replyTo = async (method: string, url: string): Promise<HttpReply> => {
    if (method !== 'GET') {
      return refusal('501 Not Implemented');
    }
    try {
      return (await handle(url)) ?? refusal('404 Not Found');
    } catch (error) {
      return refusal('502 Bad Gateway', messageOf(error));
    }
  };

  const hangUp = () => {
    socket.destroy();
  };

  let answered = Promise.resolve();
  const parser = new HTTPParser(HTTPParser.REQUEST);
  parser[HTTPParser.kOnHeadersComplete] = ({method, url, shouldKeepAlive}) => {
    answered = answered
      .then(async () => {
        const reply = await replyTo(methods[method], url);
        await Promise.all([
          write(toBase64(headOf(reply))),
          reply.length > 0 && reply.sendBody(write),
        ]);
        if (!shouldKeepAlive) {
          socket.end();
        }
      })
      .catch(hangUp);
  };

  socket.on('data', chunk => {
    if (typeof chunk === 'string' || parser.execute(chunk) instanceof Error) {
      hangUp();
    }
  });
  // On Android, a write after the other side has left would crash the app.
  socket.on('end', hangUp).on('close', hangUp);
};
