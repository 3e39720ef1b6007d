import {strToU8, zipSync} from 'fflate';
import * as phone from '../../../services/device/archive';
import * as browser from '../../../services/device/archive.web';
import {
  contentOf,
  describeOnBothPlatforms,
  filesOnDisk,
  patternOf,
  sourceOf,
} from './support';

const CLAIMED_SIZE = 24;
const FLAGS = 8;
const METHOD = 10;
const BZIP2 = 12;

const zipOf = entries => sourceOf('trip.kmz', zipSync(entries));

/** One entry of 5,000 bytes, with a field of its directory record overwritten. */
const tampered = (field, value, level = 0) => {
  const zip = Buffer.from(zipSync({a: new Uint8Array(5000)}, {level}));
  zip.writeUInt32LE(value, zip.indexOf('PK\x01\x02') + field);
  return sourceOf('trip.kmz', zip);
};

const behavesAsAnArchive = ({openArchive}) => {
  test('lists files in order and opens each, more than once', async () => {
    const large = patternOf(300_000);
    const archive = await openArchive(
      zipOf({
        'z.kml': new Uint8Array(large),
        'icons/': new Uint8Array(0),
        'icons\\pin #1 é.png': strToU8('pin'),
        empty: new Uint8Array(0),
      }),
    );
    expect(archive.entries).toEqual([
      {path: 'z.kml', size: 300_000},
      {path: 'icons/pin #1 é.png', size: 3},
      {path: 'empty', size: 0},
    ]);
    await archive.open('z.kml');
    const [kml, pin, empty] = await Promise.all(
      archive.entries.map(({path}) => archive.open(path).then(contentOf)),
    );
    expect([kml.equals(large), String(pin), String(empty)]).toEqual([
      true,
      'pin',
      '',
    ]);
    await expect(archive.open('other')).rejects.toThrow('holds no "other"');
    await archive.close();
    expect(filesOnDisk()).toEqual([]);
  });

  test.each([
    ['not a zip archive', () => sourceOf('trip.kmz', 'plain text')],
    [
      'not a zip archive',
      () => sourceOf('trip.kmz', zipSync({a: strToU8('abc')}).subarray(0, 60)),
    ],
    ['leads outside', () => zipOf({'../a': strToU8('a')})],
    ['the limit is 200 MB', () => tampered(CLAIMED_SIZE, 300e6)],
  ])('refuses with "%s" and leaves nothing', async (message, file) => {
    await expect(openArchive(file())).rejects.toThrow(message);
    expect(filesOnDisk()).toEqual([]);
  });

  test('refuses an entry that is larger than it claims', async () => {
    const archive = await openArchive(tampered(CLAIMED_SIZE, 10));
    await expect(archive.open('a')).rejects.toThrow(
      'the size that the archive claims',
    );
    await archive.close();
  });
};

describeOnBothPlatforms(() => behavesAsAnArchive(phone));

describe('in a browser', () => {
  behavesAsAnArchive(browser);

  test('refuses an entry that inflates past its claim', async () => {
    const archive = await browser.openArchive(tampered(CLAIMED_SIZE, 10, 9));
    await expect(archive.open('a')).rejects.toThrow(
      'the size that the archive claims',
    );
  });

  test('says when the compression is unusual', async () => {
    const archive = await browser.openArchive(tampered(METHOD, BZIP2));
    await expect(archive.open('a')).rejects.toThrow('again with Deflate');
  });

  test('says when a password is needed', async () => {
    await expect(browser.openArchive(tampered(FLAGS, 1))).rejects.toThrow(
      'needs a password',
    );
  });
});
