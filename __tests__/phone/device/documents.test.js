import fs from 'node:fs';
import {fileURLToPath} from 'node:url';
import {PAPERS} from '../../../components/page/usePageChoices';
import {toPdf} from '../../../services/device/pdf';
import {pickFile} from '../../../services/device/picker';
import {saveFile, shareFile} from '../../../services/device/share';
import {
  cancellation,
  chooseFile,
  modules,
  savedFiles,
  sharedFiles,
} from '../doubles/documents';
import {contentOf, describeOnBothPlatforms, filesOnDisk} from './support';

const {HtmlToPdf, RNDocumentPicker, RNShare} = modules;

const table = (name = 'Wells.csv') => ({
  name,
  mimeType: 'text/csv',
  write: async append => {
    await append('name\n');
    await append(new Uint8Array([65]));
  },
});

describeOnBothPlatforms(() => {
  test('a pick can be read and uploaded until it is released', async () => {
    chooseFile('50% #1.csv', 'lat,lon');
    const file = await (await pickFile()).take();
    expect([file.name, String(await contentOf(file))]).toEqual([
      '50% #1.csv',
      'lat,lon',
    ]);
    expect(file.formPart.name).toBe('50% #1.csv');
    expect(fs.readFileSync(fileURLToPath(file.formPart.uri), 'utf8')).toBe(
      'lat,lon',
    );
    await file.release();
    expect(filesOnDisk()).toEqual([]);
  });

  test('a cancelled pick is null', async () => {
    expect(await pickFile()).toBeNull();
  });

  test('a file over 200 MB is refused before it is copied', async () => {
    chooseFile('huge.gpkg', '', 200 * 1024 * 1024 + 1);
    await expect((await pickFile()).take()).rejects.toThrow(
      'the limit is 200 MB',
    );
    expect(RNDocumentPicker.keepLocalCopy).not.toHaveBeenCalled();
  });

  test('a failed copy is reported, though the library resolves', async () => {
    chooseFile('cloud.kml', '', null);
    RNDocumentPicker.keepLocalCopy.mockResolvedValueOnce([
      {status: 'error', copyError: 'Not downloaded'},
    ]);
    await expect((await pickFile()).take()).rejects.toThrow(
      'could not be read: Not downloaded',
    );
  });

  test.each([
    ['Wells 2024.csv', 'Wells 2024.csv'],
    ['../N/S: 50%?.csv', '_N_S_ 50__.csv'],
    [' .csv', 'Untitled.csv'],
    [`${'🌍'.repeat(80)}.csv`, `${'🌍'.repeat(60)}.csv`],
  ])('saving gives a safe name, case %#', async (name, safe) => {
    expect(await saveFile(table(name))).toBe(true);
    expect(savedFiles.pop()).toEqual({
      name: safe,
      bytes: Buffer.from('name\nA'),
    });
    expect(filesOnDisk()).toEqual([]);
  });

  test('a cancelled save is false, and a failed one rejects', async () => {
    RNDocumentPicker.writeDocuments
      .mockRejectedValueOnce(cancellation())
      .mockResolvedValueOnce([{error: 'Read-only'}]);
    expect(await saveFile(table())).toBe(false);
    await expect(saveFile(table())).rejects.toThrow('not saved: Read-only');
    await expect(
      saveFile({...table(), write: () => Promise.reject(new Error('No rows'))}),
    ).rejects.toThrow('No rows');
    expect(filesOnDisk()).toEqual([]);
  });

  test('the share sheet gets the file, and may be dismissed', async () => {
    await shareFile(table());
    expect(sharedFiles.pop()).toEqual({
      name: 'Wells.csv',
      bytes: Buffer.from('name\nA'),
    });
    RNShare.open.mockResolvedValueOnce({success: false});
    await expect(shareFile(table())).resolves.toBeUndefined();
  });

  test('a PDF is printed in whole points, with its words as text', async () => {
    const texts = [{text: '<b>Plot</b>', x: 0, y: 0}];
    for (const {value: size} of PAPERS) {
      const pdf = await toPdf([{size, shapes: [], texts}], '</title>');
      const {width, height} = HtmlToPdf.convert.mock.lastCall[0];
      expect([width, height].filter(Number.isInteger)).toHaveLength(2);
      const printed = await HtmlToPdf.convert.mock.results.at(-1).value;
      expect(fs.existsSync(printed.filePath)).toBe(false);
      expect(String(Buffer.from(pdf))).toMatch(
        /^%PDF.*&lt;\/title&gt;.*&lt;b&gt;Plot/s,
      );
    }
  });
});
