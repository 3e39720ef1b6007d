const {spawnSync} = require('node:child_process');
const {mkdirSync, mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const Sqlite = require('better-sqlite3');
const {startBackend} = require('../support/backend');
const {layer, mapState} = require('../support/backend/fixtures');
const {
  endOfJob,
  jobOf,
  postJson,
  upload,
} = require('../support/backend/requests');

const MB = 1024 * 1024;
const snapshot = {mapState, layers: [layer()]};
let folder;
let server;

/** As the first release left it, with a link and a job that was cut short. */
beforeEach(() => {
  folder = mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
  mkdirSync(`${folder}/small`);
  mkdirSync(`${folder}/data/conversion-jobs/job/upload`, {recursive: true});
  const database = new Sqlite(`${folder}/data/backend.sqlite`);
  database.exec(`
    PRAGMA journal_mode = WAL;
    CREATE TABLE shares (
      id TEXT PRIMARY KEY, snapshot TEXT NOT NULL, createdAt TEXT NOT NULL) STRICT;
    CREATE TABLE jobs (
      id TEXT PRIMARY KEY, fileName TEXT NOT NULL,
      status TEXT NOT NULL DEFAULT 'queued', attempts INTEGER NOT NULL DEFAULT 0,
      error TEXT, notes TEXT NOT NULL DEFAULT '[]',
      resultBytes INTEGER NOT NULL DEFAULT 0, endedAt INTEGER) STRICT;
    INSERT INTO shares VALUES ('old', '${JSON.stringify(snapshot)}', '2026-03-01');
    INSERT INTO jobs (id, fileName, status, attempts) VALUES ('job', 'a.csv', 'converting', 2);
  `);
  database.close();
});
afterEach(async () => {
  await server.stop();
  rmSync(folder, {recursive: true});
});

const oldLink = options => fetch(`${server.url}/share/old`, options);

test('a link from the first release opens, and no key deletes it', async () => {
  server = await startBackend({dataDir: `${folder}/data`});
  for (const headers of [{}, {'x-delete-key': ''}, {'x-delete-key': 'null'}]) {
    expect((await oldLink({method: 'DELETE', headers})).status).toBe(403);
  }
  expect(await (await oldLink()).json()).toEqual(snapshot);
});

const canMount =
  spawnSync('unshare', ['-rm', 'mount', '-t', 'tmpfs', 'none', tmpdir()])
    .status === 0;

(canMount ? test : test.skip)(
  'a full disk fails the job, frees its files and ends nothing (skipped without `unshare`)',
  async () => {
    const script = `mount -t tmpfs -o size=4m none $DATA_DIR && cp -r ${folder}/data/* $DATA_DIR &&
      ! head -c 5m /dev/zero 2>/dev/null >$DATA_DIR/conversion-jobs/job/upload/a.csv && exec "$@"`;
    server = await startBackend({
      dataDir: `${folder}/small`,
      wrapper: ['unshare', '-rm', 'sh', '-c', script, 'sh'],
    });
    expect((await jobOf(server, 'job')).status).toBe('failed');

    const row = `POINT (1 2),${'n'.repeat(1011)}\n`;
    const send = megabytes =>
      upload(
        server,
        'a.csv',
        `WKT,n\n${row.repeat((megabytes * MB) / row.length)}`,
      );
    const convert = async megabytes =>
      endOfJob(server, (await (await send(megabytes)).json()).id);
    const full = {error: expect.stringContaining("The server's disk is full")};

    expect(await convert(3.5)).toMatchObject({status: 'failed', ...full});
    expect(await (await send(4.5)).json()).toEqual(full);
    expect((await convert(0.9)).status).toBe('done');
    expect((await postJson(`${server.url}/share`, snapshot)).status).toBe(200);
    expect(await (await oldLink()).json()).toEqual(snapshot);
  },
);
