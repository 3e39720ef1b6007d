import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import net from 'node:net';
import path from 'node:path';
import {buffer, text} from 'node:stream/consumers';
import {storeFile} from '../../../services/device/files';
import {serveLocally} from '../../../services/device/localServer';
import {setAppState} from '../doubles/system';
import {boundAddresses, nativeCrashes} from '../doubles/tcp';
import {describeOnBothPlatforms, patternOf, settle, sourceOf} from './support';

const TILE = patternOf(1000);

const until = async condition => {
  while (!condition()) {
    await settle();
  }
};

const get = async (url, options) => {
  const request = http.get(url, {agent: false, ...options});
  const [response] = await once(request, 'response');
  return {
    status: response.statusCode,
    type: response.headers['content-type'],
    body: await buffer(response),
    reused: request.reusedSocket,
  };
};

describeOnBothPlatforms(() => {
  let origins, origin, port, secret, route, stop;

  beforeEach(async () => {
    origins = [];
    route = jest.fn(async address =>
      address === '/roads/1/0/1'
        ? {bytes: TILE, contentType: 'image/png'}
        : null,
    );
    stop = serveLocally(route, each => origins.push(each));
    await until(() => origins.length > 0);
    [origin, port, secret] =
      /^http:\/\/127\.0\.0\.1:(\d+)\/([\da-f]{32})$/.exec(origins[0]);
  });

  afterEach(async () => {
    stop();
    await until(() => boundAddresses().length === 0);
    expect(nativeCrashes).toEqual([]);
  });

  const connect = () => net.connect(Number(port), '127.0.0.1');

  test('answers a tile, a gap and a failure on one loopback connection', async () => {
    const agent = new http.Agent({keepAlive: true, maxSockets: 1});
    expect(boundAddresses()).toMatchObject([{address: '127.0.0.1'}]);
    expect(await get(`${origin}/roads/1/0/1`, {agent})).toMatchObject({
      status: 200,
      type: 'image/png',
      body: TILE,
    });
    expect(await get(`${origin}/roads/1/1/1`, {agent})).toMatchObject({
      status: 404,
      reused: true,
    });
    route.mockRejectedValueOnce(new Error('Zugriff ungültig'));
    expect(await get(`${origin}/roads/1/0/1`, {agent})).toMatchObject({
      status: 502,
      body: Buffer.from('Zugriff ungültig'),
      reused: true,
    });
    agent.destroy();
  });

  test('gives nothing without the secret, or to other methods', async () => {
    for (const prefix of ['', `/${secret}0`, `/${secret.slice(1)}`]) {
      expect(
        (await get(`http://127.0.0.1:${port}${prefix}/roads/1/0/1`)).status,
      ).toBe(404);
    }
    expect((await get(`${origin}/roads/1/0/1`, {method: 'POST'})).status).toBe(
      501,
    );
    expect(route).not.toHaveBeenCalled();
  });

  test('answers split and queued requests in order', async () => {
    const socket = connect();
    socket.write(`GET /${secret}/roads/1/`);
    await settle();
    socket.write(
      `0/1 HTTP/1.1\r\n\r\nGET /${secret}/none HTTP/1.1\r\nConnection: close\r\n\r\n`,
    );
    expect((await text(socket)).match(/HTTP\/1.1 \d+/g)).toEqual([
      'HTTP/1.1 200',
      'HTTP/1.1 404',
    ]);
  });

  test('outlasts nonsense, and a map that gives up on a tile', async () => {
    await once(connect().end('nonsense\r\n').resume(), 'close');
    let answer;
    route.mockReturnValueOnce(new Promise(resolve => (answer = resolve)));
    await once(
      connect().end(`GET /${secret}/slow HTTP/1.1\r\n\r\n`).resume(),
      'close',
    );
    answer({bytes: TILE, contentType: 'image/png'});
    expect((await get(`${origin}/roads/1/0/1`)).status).toBe(200);
  });

  test('serves stored files, and nothing beside them', async () => {
    const model = patternOf(900_000);
    await storeFile('layers/a/old mill #2.glb', sourceOf('model', model));
    const {type, body} = await get(
      `${origin}/files/layers/a/old%20mill%20%232.glb?v=1`,
    );
    expect([type, body.equals(model)]).toEqual(['model/gltf-binary', true]);
    for (const address of [
      'files/layers/a',
      'files/absent',
      'assets/absent',
      'files/..%2FFieldGlobe.app/bundled/fonts/OFL.txt',
    ]) {
      expect((await get(`${origin}/${address}`)).status).toBe(404);
    }
  });

  test('serves bundled glyphs, and an empty range where the font has none', async () => {
    const latin = 'assets/glyphs/Rubik-Medium/0-255.pbf';
    const {body} = await get(`${origin}/${latin}`);
    expect(
      body.equals(fs.readFileSync(path.join(__dirname, '../../..', latin))),
    ).toBe(true);
    expect(
      await get(`${origin}/assets/glyphs/Rubik-Medium/3584-3839.pbf`),
    ).toMatchObject({
      status: 200,
      body: Buffer.from('\x0a\x19\x0a\x0cRubik-Medium\x12\x093584-3839'),
    });
  });

  test('closes in the background and comes back at the same origin', async () => {
    ['inactive', 'background'].forEach(setAppState);
    expect(boundAddresses()).toEqual([]);
    setAppState('active');
    await until(() => boundAddresses().length > 0);
    expect((await get(`${origin}/roads/1/0/1`)).status).toBe(200);
    expect(origins).toEqual([origin]);
  });

  test('moves, with a new secret, if its port was taken meanwhile', async () => {
    setAppState('background');
    const otherApp = net.createServer().listen(Number(port), '127.0.0.1');
    await once(otherApp, 'listening');
    setAppState('active');
    await until(() => origins.length === 2);
    otherApp.close();
    expect(origins[1]).not.toContain(secret);
    expect((await get(`${origins[1]}/roads/1/0/1`)).status).toBe(200);
  });

  test('leaves no listener when sent back before it was bound', async () => {
    ['background', 'active', 'background'].forEach(setAppState);
    await settle();
    expect(boundAddresses()).toEqual([]);
  });
});
