import net from 'node:net';
import {emit, emitter} from './runtime';

const servers = new Map<number, net.Server>();
const sockets = new Map<number, net.Socket>();
let lastSocketId = 0;

/** Calls that would have crashed the app on Android. */
export const nativeCrashes: string[] = [];

const find = <Item>(items: Map<number, Item>, id: number, call: string) => {
  if (!items.has(id)) {
    nativeCrashes.push(`${call}: no socket with id ${id}`);
  }
  return items.get(id);
};

const accept = (serverId: number, socket: net.Socket): void => {
  const id = --lastSocketId;
  sockets.set(id, socket);
  socket
    .on('data', data => emit('data', {id, data: data.toString('base64')}))
    .on('end', () => emit('end', {id}))
    .on('error', ({message}) => emit('error', {id, error: message}))
    .on('close', () => emit('close', {id}));
  const {localAddress, localPort, remoteAddress, remotePort} = socket;
  const connection = {localAddress, localPort, remoteAddress, remotePort};
  emit('connection', {id: serverId, info: {id, connection}});
};

const destroy = (id: number): void => {
  sockets.get(id)?.destroy();
  sockets.delete(id);
};

export const TcpSockets = {
  ...emitter,
  listen: (id: number, {port, host}: {port: number; host: string}) => {
    const server = net.createServer({allowHalfOpen: true}, socket =>
      accept(id, socket),
    );
    server.on('error', ({message}) => emit('error', {id, error: message}));
    server.listen(port, host, () => {
      servers.set(id, server);
      const bound = server.address() as net.AddressInfo;
      emit('listening', {
        id,
        connection: {
          localAddress: bound.address,
          localPort: bound.port,
          localFamily: bound.family,
        },
      });
    });
  },
  close: (id: number) => {
    find(servers, id, 'close')?.close();
    servers.delete(id);
  },
  write: (id: number, base64: string, msgId: number) =>
    find(sockets, id, 'write')?.write(base64, 'base64', error =>
      emit('written', {id, msgId, err: error?.message}),
    ),
  setNoDelay: (id: number, noDelay: boolean) =>
    find(sockets, id, 'setNoDelay')?.setNoDelay(noDelay),
  end: destroy,
  destroy,
};

export const boundAddresses = () =>
  [...servers.values()].map(server => server.address());

export const closeAllSockets = (): void => {
  sockets.forEach(socket => socket.destroy());
  servers.forEach(server => server.close());
};
