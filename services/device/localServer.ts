import 'react-native-get-random-values';
import {AppState} from 'react-native';
import TcpSocket from 'react-native-tcp-socket';
import {withFileRoutes} from './phone/fileRoutes';
import {bytesReply, type HttpHandler, serveConnection} from './phone/http';
import type {LocalRoute} from './types';

declare const crypto: {getRandomValues(array: Uint8Array): Uint8Array};

const HOST = '127.0.0.1';
const ANY_PORT = 0;
const RETRY_MS = 1000;

const newSecret = (): string =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), byte =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

interface Listener {
  port: number;
  handle: HttpHandler;
  onPort(port: number): void;
  onFailure(): void;
}

const listen = ({port, handle, onPort, onFailure}: Listener): (() => void) => {
  let stopped = false;
  const sockets = new Set<TcpSocket.Socket>();
  const server = new TcpSocket.Server({noDelay: true});
  const stop = () => {
    stopped = true;
    sockets.forEach(socket => socket.destroy());
    // On Android, closing twice would crash the app.
    if (server.listening) {
      server.close();
    }
  };
  server.on('connection', socket => {
    sockets.add(socket);
    socket.on('close', () => sockets.delete(socket));
    return stopped ? stop() : serveConnection(socket, handle);
  });
  server.on('error', () => !stopped && onFailure());
  server.listen({port, host: HOST, reuseAddress: true});
  server.on('listening', () =>
    stopped ? stop() : onPort(server.address()?.port ?? port),
  );
  return stop;
};

/**
 * Other apps can reach loopback too, so every path starts with a secret. iOS
 * ends a listener in the background unannounced, so it is closed and bound again.
 */
export const serveLocally = (
  route: LocalRoute,
  onOrigin: (origin: string) => void,
): (() => void) => {
  let port = ANY_PORT;
  let secret = newSecret();
  let stopCurrent: (() => void) | undefined;

  const answer = withFileRoutes(async path => {
    const reply = await route(path);
    return reply && bytesReply(reply);
  });
  const handle: HttpHandler = async url =>
    url.startsWith(`/${secret}/`) ? answer(url.slice(secret.length + 1)) : null;

  const onPort = (bound: number) => {
    if (bound !== port) {
      port = bound;
      onOrigin(`http://${HOST}:${port}/${secret}`);
    }
  };
  const bind = () => {
    stopCurrent = listen({port, handle, onPort, onFailure});
  };
  const stop = () => {
    stopCurrent?.();
    stopCurrent = undefined;
  };
  const onFailure = () => {
    stop();
    const retry = setTimeout(bind, port === ANY_PORT ? RETRY_MS : 0);
    stopCurrent = () => clearTimeout(retry);
    // Whoever took the port may have been sent the old secret.
    port = ANY_PORT;
    secret = newSecret();
  };

  bind();
  const subscription = AppState.addEventListener('change', state => {
    if (state === 'background') {
      stop();
    } else if (!stopCurrent) {
      bind();
    }
  });
  return () => {
    subscription.remove();
    stop();
  };
};
