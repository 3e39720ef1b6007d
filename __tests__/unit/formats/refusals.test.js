import {MAX_FEATURE_BYTES, MAX_FILE_BYTES} from '../../../utils/limits';
import {readFile} from '../../../services/formats/readFile';
import {databaseOf} from './databases';
import {contextOf, load, zipOf} from './harness';

const nested = depth => '['.repeat(depth) + ']'.repeat(depth);
const feature = value =>
  `{"type":"Feature","geometry":null,"properties":{"a":${value}}}`;

test('refuses a file over 200 MB without reading it', async () => {
  const file = {name: 'big.csv', size: MAX_FILE_BYTES + 1, read: jest.fn()};
  await expect(readFile(file, contextOf())).rejects.toThrow(
    'big.csv is 201 MB, and the limit is 200 MB.',
  );
  expect(file.read).not.toHaveBeenCalled();
});

test.each([
  ['an empty file', /is empty/, ''],
  [
    'some other database',
    /neither MBTiles nor/,
    databaseOf('CREATE TABLE a (b)'),
  ],
  ['GeoJSON cut short', /incomplete/, `{"features":[${feature(1)},`],
  [
    'GeoJSON that lacks a comma',
    /"," is missing/,
    `{"features":[${feature(1)}${feature(2)}]}`,
  ],
  [
    'GPX cut short',
    /inside <trkseg>/,
    '<gpx><trk><trkseg><trkpt lat="1" lon="2"/>',
  ],
  ['GPX cut short in its first tag', /incomplete/, '<gpx version="1.1'],
  [
    'KML with an open tag',
    /<name> is never closed/,
    '<kml><Placemark><name>a</Placemark></kml>',
  ],
  [
    'deep JSON',
    /nested more than 100/,
    `{"features":[${feature(nested(5000))},${feature(1)}]}`,
  ],
  ['deep XML', /nested more than 100/, `<kml>${'<Folder>'.repeat(5000)}`],
  [
    'an oversized feature',
    /single feature/,
    feature(`"${'x'.repeat(MAX_FEATURE_BYTES + 1e5)}"`),
  ],
  ['too many columns', /2000 fields/, `${'a,'.repeat(2500)}a`],
  [
    'a model in several files',
    /needs another file, a.bin/,
    {asset: {version: '2.0'}, buffers: [{uri: 'a.bin'}]},
  ],
  [
    'a GLB cut short',
    /incomplete/,
    Buffer.from('glTF\x02\0\0\0\x7f\0\0\0\x02\0\0\0JSON{}'),
  ],
])('refuses %s', async (_, message, content) => {
  await expect(load('file.dat', content)).rejects.toThrow(message);
});

test('refuses a KMZ that would unpack to over 200 MB', async () => {
  const zip = Buffer.from(zipOf({'doc.kml': '<kml/>'}));
  zip.writeUInt32LE(MAX_FILE_BYTES + 1, zip.indexOf('PK\x01\x02') + 24);
  await expect(load('a.kmz', zip)).rejects.toThrow('the limit is 200 MB');
});
