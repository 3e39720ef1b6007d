import {writeFileSync} from 'node:fs';
import path from 'node:path';
import {withScratchFolder} from '../../../bench/files/scratch';
import {inspectFile} from '../../../scripts/inspect/inspectFile';

test.each([
  [
    'a table',
    'latitude,longitude,date\n1,2,2024-01-31\n95,2,2024-02-01',
    {
      kind: 'file',
      placed: 1,
      failed: 1,
      fields: ['latitude', 'longitude', 'date'],
      timeRange: Array(2).fill('2024-01-31T00:00:00.000Z'),
    },
  ],
  [
    'a zip code that lost its zero, in Boston',
    'zip\n2110',
    {
      extent: [-71.05, 42.36, -71.05, 42.36].map(degrees =>
        expect.closeTo(degrees, 1),
      ),
    },
  ],
  [
    'a JSON5 catalog that embeds GeoJSON',
    "// Ours\n{catalog: [{name: 'A', type: 'geojson', geoJsonData: {features: []}}]}",
    {kind: 'catalog', entryCount: 1},
  ],
  [
    'GeoJSON that mentions a catalog',
    '{"features":[{"geometry":null,"properties":{"catalog":[]}}]}',
    {featureCount: 1},
  ],
  [
    'one feature that mentions a scene',
    '{"type":"Feature","properties":{"scene":1},"geometry":null}',
    {featureCount: 1},
  ],
  [
    'a capabilities reply',
    '<WMS_Capabilities version="1.3.0"><Capability><Layer><Name>roads</Name></Layer></Capability></WMS_Capabilities>',
    {sublayers: ['roads']},
  ],
  [
    'a broken file',
    '<gpx><trk>',
    {error: expect.stringContaining('incomplete')},
  ],
])('reports on %s', (_, content, report) =>
  withScratchFolder(async folder => {
    const location = path.join(folder, 'input');
    writeFileSync(location, content);
    expect(await inspectFile(location)).toMatchObject(report);
  }),
);
