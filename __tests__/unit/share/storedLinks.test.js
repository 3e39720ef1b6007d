const {copyFileSync, mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {openNodeDatabase} = require('../../../scripts/nodeDatabase');
const {migrate} = require('../../../services/storage/schema');
const {shareTable} = require('../../../services/storage/shareTable');

const RELEASED = '../../data/storage-1/documents/fieldglobe.sqlite';

test('a link of storage version 1 stays listed, with no delete key', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
  copyFileSync(path.join(__dirname, RELEASED), `${folder}/app.sqlite`);
  const db = openNodeDatabase(`${folder}/app.sqlite`);
  const link = {id: 'a', url: 'https://a.example/s/a', createdAt: '2026-03-01'};
  await db.write([
    {
      sql: 'INSERT INTO shares VALUES (?, ?, ?, ?)',
      rows: [[...Object.values(link), '{"layers":[]}']],
    },
  ]);
  await migrate(db);
  expect(await shareTable.readAll(db)).toEqual([
    {...link, snapshot: {layers: []}, deleteKey: null},
  ]);
  await db.close();
  rmSync(folder, {recursive: true});
});
