const {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} = require('node:fs');
const {once} = require('node:events');
const {request} = require('node:http');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {json} = require('node:stream/consumers');
const {startBackend} = require('../support/backend');
const {layer, mapState, topoJson} = require('../support/backend/fixtures');
const {
  endOfJob,
  eventually,
  jobOf,
  postJson,
  upload,
} = require('../support/backend/requests');

let dataDir;
let server;
beforeEach(() => {
  dataDir = mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
});
afterEach(async () => {
  await server.stop();
  rmSync(dataDir, {recursive: true});
});

const start = async env => {
  server = await startBackend({dataDir, env});
};
const jobFolders = () => readdirSync(path.join(dataDir, 'conversion-jobs'));
const points = count => `WKT,n\n${'POINT (1 2),3\n'.repeat(count)}`;
const startJob = async (name, content) =>
  (await (await upload(server, name, content)).json()).id;

/** A request whose body never ends. */
const beginPost = (route, headers, bodyStart = '') => {
  const post = request(server.url + route, {method: 'POST', headers});
  post.on('error', () => {}).write(bodyStart);
  return post;
};
const beginUpload = (content, headers) =>
  beginPost(
    '/convert',
    {'content-type': 'multipart/form-data; boundary=edge', ...headers},
    `--edge\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\n${content}`,
  );
const replyTo = async post => {
  const [reply] = await once(post, 'response');
  return {status: reply.statusCode, ...(await json(reply))};
};

describe('a restart', () => {
  test('after a kill keeps every share and finishes every job', async () => {
    await start();
    const snapshot = {mapState, layers: [layer()]};
    beginUpload(points(10));
    await eventually(() => jobFolders().length === 1);
    const ids = await Promise.all(
      [1, 2, 3].map(() => startJob('a.csv', points(20000))),
    );
    const share = await (
      await postJson(`${server.url}/share`, snapshot)
    ).json();
    const before = await Promise.all(ids.map(id => jobOf(server, id)));
    await server.stop('SIGKILL');
    expect(before.map(({status}) => status).sort()).toEqual([
      'converting',
      'converting',
      'queued',
    ]);

    await start();
    expect(
      await (await fetch(`${server.url}/share/${share.id}`)).json(),
    ).toEqual(snapshot);
    for (const id of ids) {
      const {url} = await endOfJob(server, id);
      expect((await (await fetch(url)).json()).features).toHaveLength(20000);
    }
    expect(jobFolders().sort()).toEqual(ids.sort());
  });

  test('fails a job that was cut short twice, and signals end it cleanly', async () => {
    await start();
    const id = await startJob('a.csv', points(200000));
    expect(await server.stop('SIGTERM')).toBe(0);
    await start();
    expect(await server.stop('SIGINT')).toBe(0);
    await start();
    expect(await jobOf(server, id)).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('server stopped'),
    });
  });
});

describe('limits', () => {
  test('a body that is too large is refused before it has arrived', async () => {
    await start({MAX_FILE_MB: '1'});
    const refusal = {status: 413, error: expect.stringContaining('1 MB')};
    const length = {'content-length': 2e6};
    expect(await replyTo(beginUpload('', length))).toEqual(refusal);
    expect(await replyTo(beginUpload(points(80000)))).toEqual(refusal);
    expect(
      await replyTo(
        beginPost(
          '/share',
          {'content-type': 'application/json', ...length},
          '{',
        ),
      ),
    ).toEqual(refusal);
    expect(jobFolders()).toEqual([]);
  });

  test('a result that is too large fails its job', async () => {
    await start({MAX_FILE_MB: '1'});
    expect(
      await endOfJob(server, await startJob('a.csv', points(20000))),
    ).toMatchObject({
      status: 'failed',
      error: 'As GeoJSON this file is larger than the limit of 1 MB.',
    });
  });

  test('so does one that takes too long', async () => {
    await start({CONVERT_TIMEOUT_S: '0.05'});
    expect(
      await endOfJob(server, await startJob('a.csv', points(20000))),
    ).toMatchObject({
      status: 'failed',
      error: expect.stringContaining('limit of 0.05 seconds'),
    });
  });

  test('results expire', async () => {
    await start({RESULT_LIFETIME_S: '1'});
    const id = await startJob('a.topojson', topoJson);
    const {url} = await endOfJob(server, id);
    await eventually(() => jobFolders().length === 0);
    expect((await fetch(url)).status).toBe(404);
    expect((await jobOf(server, id)).error).toContain('expired');
  });

  test('a full queue refuses, and abandoned uploads give their places up', async () => {
    await start();
    const stalled = Array.from({length: 20}, () => beginUpload(points(10)));
    await eventually(() => jobFolders().length === 20);
    expect((await upload(server, 'a.topojson', topoJson)).status).toBe(503);
    stalled.forEach(post => post.destroy());
    await eventually(() => jobFolders().length === 0);
    expect((await upload(server, 'a.topojson', topoJson)).status).toBe(200);
  });

  test('a request without exactly one whole file in the field "file" is refused', async () => {
    await start();
    expect((await upload(server, 'a.csv', 'a', 'other')).status).toBe(400);
    const body = new FormData();
    ['a.shp', 'a.dbf'].forEach(name =>
      body.append('file', new File(['x'], name)),
    );
    expect(
      (await fetch(`${server.url}/convert`, {method: 'POST', body})).status,
    ).toBe(400);
    expect((await postJson(`${server.url}/convert`, {})).status).toBe(400);
    expect((await replyTo(beginUpload(points(10)).end())).status).toBe(400);
    expect(jobFolders()).toEqual([]);
  });

  test('links can be made 60 times a minute', async () => {
    await start();
    const statuses = [];
    for (let count = 0; count < 61; count++) {
      statuses.push(
        (await postJson(`${server.url}/share`, {mapState, layers: []})).status,
      );
    }
    expect(statuses).toEqual([...Array(60).fill(200), 429]);
  });
});

test('the browser build is served past the rate limit, at share links too', async () => {
  const webDir = path.join(dataDir, '.hidden/web');
  mkdirSync(webDir, {recursive: true});
  ['index.html', 'a.wasm', 'a.mjs'].forEach(name =>
    writeFileSync(path.join(webDir, name), name),
  );
  await start({WEB_DIR: webDir, READS_PER_MINUTE: '1'});
  const get = route => fetch(server.url + route);

  expect((await get('/geocode?q=02110')).status).toBe(200);
  const limited = await get('/geocode?q=02110');
  expect(limited.status).toBe(429);
  expect(Number(limited.headers.get('retry-after'))).toBeGreaterThan(0);
  expect(await limited.json()).toEqual({
    error: expect.stringContaining('Too many requests'),
  });

  for (const [route, file, type] of [
    ['/', 'index.html', 'text/html'],
    ['/s/abc', 'index.html', 'text/html'],
    ['/a.wasm', 'a.wasm', 'application/wasm'],
    ['/a.mjs', 'a.mjs', '/javascript'],
  ]) {
    const reply = await get(route);
    expect(await reply.text()).toBe(file);
    expect(reply.headers.get('content-type')).toContain(type);
    expect(reply.headers.has('x-frame-options')).toBe(false);
  }
  expect(await (await get('/absent.js')).json()).toEqual({
    error: 'There is nothing at this address.',
  });
});
