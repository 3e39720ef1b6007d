import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import * as files from '../../../services/device/files';
import {pickFile} from '../../../services/device/picker';
import {shareFile} from '../../../services/device/share';
import {chooseFile} from '../doubles/documents';
import {RNFSManager} from '../doubles/fs';
import {
  contentOf,
  describeOnBothPlatforms,
  filesOnDisk,
  patternOf,
  sourceOf,
} from './support';

const textAt = async path =>
  String(await contentOf(await files.openFile(path)));

describeOnBothPlatforms(() => {
  test('text and bytes are appended in order, replacing an older file', async () => {
    await files.storeFile(
      'layers/a/drawn.json',
      sourceOf('old', 'old content, and longer'),
    );
    const writer = await files.createFile('layers/a/drawn.json');
    writer.append('Zürich 🌍');
    writer.append(new Uint8Array([0, 33, 0]).subarray(1, 2));
    await writer.close();
    expect(await textAt('layers/a/drawn.json')).toBe('Zürich 🌍!');
  });

  test('reads stop at the end of the file', async () => {
    await files.storeFile('f', sourceOf('f', 'abcdef'));
    const file = await files.openFile('f');
    const part = async (...range) =>
      String(Buffer.from(await file.read(...range)));
    expect([
      await part(1, 2),
      await part(4, 99),
      await part(6, 1),
      await part(2, 0),
    ]).toEqual(['bc', 'ef', '', '']);
  });

  test('a large source is copied whole', async () => {
    const bytes = patternOf(1_300_000);
    await files.storeFile('big', sourceOf('big', bytes));
    expect(bytes.equals(await contentOf(await files.openFile('big')))).toBe(
      true,
    );
  });

  test('a picked file is copied natively, and outlives the pick', async () => {
    chooseFile('tiles.mbtiles', 'tiles');
    const picked = await (await pickFile()).take();
    await files.storeFile('layers/a/tiles', picked);
    await picked.release();
    expect(RNFSManager.read).not.toHaveBeenCalled();
    expect(await textAt('layers/a/tiles')).toBe('tiles');
  });

  test.each(['pin #1.png', '50%.png', 'a:b?.png', 'é ~23.png'])(
    'the name %s is kept and has a URL',
    async name => {
      await files.storeFile(`icons/${name}`, sourceOf(name, name));
      const url = await files.fileUrl(`icons/${name}`);
      expect(url).toMatch(/^file:\/\/[\w/%.~-]+$/);
      expect(fs.readFileSync(fileURLToPath(url), 'utf8')).toBe(name);
      expect(await files.listFolder('icons')).toEqual([name]);
    },
  );

  test('a folder is removed with its contents, and may be absent', async () => {
    await files.storeFile('layers/a/deep/file', sourceOf('f', 'a'));
    await files.storeFile('layers/ab/file', sourceOf('f', 'b'));
    await files.removePath('layers/a');
    await files.removePath('layers/a');
    expect(await files.listFolder('layers')).toEqual(['ab']);
    expect(await files.listFolder('layers/a')).toEqual([]);
    expect(await files.fileExists('layers/a/deep/file')).toBe(false);
    await expect(files.openFile('layers/a/deep/file')).rejects.toThrow(
      '"file" is missing',
    );
  });

  test.each([
    '',
    '.',
    '/top',
    '../Caches/x',
    'layers/../../x',
    'a\\..\\..\\x',
    'layers/',
  ])('the path "%s" is refused', async path => {
    for (const call of [
      files.createFile,
      files.openFile,
      files.removePath,
      files.listFolder,
      files.fileUrl,
    ]) {
      await expect(call(path)).rejects.toThrow('not a path inside');
    }
  });

  test('a full disk is named, by close too', async () => {
    const writer = await files.createFile('f');
    RNFSManager.appendFile.mockRejectedValueOnce(
      new Error('write failed: ENOSPC (No space left on device)'),
    );
    await expect(writer.append('x')).rejects.toThrow('The storage is full.');
    await expect(writer.close()).rejects.toThrow('The storage is full.');
  });

  test('start-up clears leftovers and nothing else', async () => {
    chooseFile('left.csv', 'a,b');
    await (await pickFile()).take();
    await shareFile({
      name: 'map.png',
      mimeType: 'image/png',
      write: append => append('png'),
    });
    await files.storeFile('layers/kept', sourceOf('f', 'x'));
    await files.clearScratch();
    expect(filesOnDisk()).toEqual(['layers/kept']);
  });
});
