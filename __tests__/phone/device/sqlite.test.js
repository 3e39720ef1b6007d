import Database from 'better-sqlite3';
import {storeFile} from '../../../services/device/files';
import {
  openAppDatabase,
  openBundledDatabase,
  openSourceDatabase,
  openStoredDatabase,
} from '../../../services/device/sqlite';
import {describeOnBothPlatforms, filesOnDisk, sourceOf} from './support';

const smallDatabase = () =>
  sourceOf(
    'small.gpkg',
    new Database()
      .exec('CREATE TABLE t (n); INSERT INTO t VALUES (7)')
      .serialize(),
  );

describeOnBothPlatforms(() => {
  describe('the app database', () => {
    const INSERT = 'INSERT INTO parent VALUES (?, ?)';
    let db;
    beforeEach(async () => {
      db = await openAppDatabase({inMemory: false});
      await db.write([
        {sql: 'CREATE TABLE parent (id INTEGER PRIMARY KEY, value)'},
        {sql: 'CREATE TABLE child (parent REFERENCES parent)'},
      ]);
    });
    afterEach(() => db.close());

    test('keeps each kind of value over a close that overlaps the write', async () => {
      const values = [
        "it's",
        1.5,
        null,
        new Uint8Array([9, 1, 2, 9]).subarray(1, 3),
      ];
      db.write([{sql: INSERT, rows: values.map((value, id) => [id, value])}]);
      await db.close();
      await expect(db.all('SELECT 1')).rejects.toThrow('closed');
      db = await openAppDatabase({inMemory: false});
      expect(await db.all('SELECT value FROM parent')).toEqual(
        values.map(value => ({value})),
      );
    });

    test('undoes a whole write that breaks a foreign key', async () => {
      const write = db.write([
        {sql: INSERT, rows: [[1, 'a']]},
        {sql: 'INSERT INTO child VALUES (2)'},
      ]);
      await expect(write).rejects.toThrow('FOREIGN KEY');
      expect(await db.all('SELECT * FROM parent')).toEqual([]);
    });

    test('runs calls in order, and a statement with no rows not at all', async () => {
      db.write([{sql: INSERT, rows: [[1, 'a']]}]);
      db.write([{sql: 'DELETE FROM parent', rows: []}]);
      db.write([]);
      expect(
        await db.all('SELECT id FROM parent WHERE value = ?', ['a']),
      ).toEqual([{id: 1}]);
    });

    test('names a full disk', async () => {
      await db.all('PRAGMA max_page_count = 4');
      await expect(
        db.write([{sql: INSERT, rows: [[1, new Uint8Array(99_000)]]}]),
      ).rejects.toThrow('The storage is full.');
    });

    test('is left alone by a throwaway one', async () => {
      const throwaway = await openAppDatabase({inMemory: true});
      expect(await throwaway.all('SELECT * FROM sqlite_schema')).toEqual([]);
      await throwaway.close();
    });
  });

  test('a stored file is read-only, and may be open twice', async () => {
    await storeFile('layers/a/tiles', smallDatabase());
    const [first, second] = await Promise.all(
      [1, 2].map(() => openStoredDatabase('layers/a/tiles')),
    );
    await expect(first.all('DELETE FROM t')).rejects.toThrow('readonly');
    await first.close();
    expect(await second.all('SELECT n FROM t')).toEqual([{n: 7}]);
    await second.close();
  });

  test('a missing file is named, and not made', async () => {
    await expect(openStoredDatabase('gone.mbtiles')).rejects.toThrow(
      '"gone.mbtiles" is missing',
    );
    expect(filesOnDisk()).toEqual([]);
  });

  test('a bundled basemap is copied out once and gives JPEG tiles', async () => {
    const readers = await Promise.all(
      [1, 2].map(() => openBundledDatabase('basemaps/etopo.mbtiles')),
    );
    const [{tile}] = await readers[1].all(
      'SELECT tile_data AS tile FROM tiles WHERE zoom_level = 0',
    );
    await Promise.all(readers.map(reader => reader.close()));
    expect([...tile.subarray(0, 3)]).toEqual([0xff, 0xd8, 0xff]);
    expect(filesOnDisk()).toEqual(['bundled/basemaps/etopo.mbtiles']);
  });

  test('inspecting a download leaves no copy', async () => {
    const db = await openSourceDatabase(smallDatabase());
    expect(await db.all('SELECT n FROM t')).toEqual([{n: 7}]);
    await db.close();
    expect(filesOnDisk()).toEqual([]);
  });
});

test('the database opens again after a reload that never closed it', async () => {
  const before = await openAppDatabase({inMemory: false});
  await before.write([{sql: 'CREATE TABLE kept AS SELECT 1 AS n'}]);
  jest.resetModules();
  const after =
    await require('../../../services/device/sqlite').openAppDatabase({
      inMemory: false,
    });
  expect(await after.all('SELECT n FROM kept')).toEqual([{n: 1}]);
  await after.close();
});
