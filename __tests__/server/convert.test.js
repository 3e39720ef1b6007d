const {
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} = require('node:fs');
const {createServer} = require('node:http');
const {once} = require('node:events');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {zipSync} = require('fflate');
const {createBackend} = require('../../services/remote/backend');
const {startBackend} = require('../support/backend');
const {
  featuresIn,
  pickedFile,
  topoJson,
} = require('../support/backend/fixtures');
const {
  describeWithSamples,
  samplePath,
  samplesOf,
} = require('../support/samples');

const dataDir = mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
let server;
beforeAll(async () => {
  server = await startBackend({dataDir});
});
afterAll(async () => {
  await server.stop();
  rmSync(dataDir, {recursive: true});
});

const convert = async (name, content) => {
  const result = await createBackend(server.url).convertFile(
    pickedFile(name, content),
    () => {},
    new AbortController().signal,
  );
  return {
    features: await featuresIn(result),
    notes: result.notes,
    origin: result.origin,
  };
};

const zipOf = files =>
  Buffer.from(
    zipSync(
      Object.fromEntries(
        Object.entries(files).map(([name, text]) => [
          name,
          Uint8Array.from(Buffer.from(text)),
        ]),
      ),
    ),
  );

const table = wkt => `WKT,name\n"${wkt}",first\n`;

describeWithSamples('the sample files', () => {
  test.each(samplesOf('convert'))('$path', async sample => {
    const {features} = await convert(
      path.basename(sample.path),
      readFileSync(samplePath(sample.path)),
    );
    const {featureCount, byGeometry, extent, layers} = sample.expect;
    const tally = keyOf =>
      features
        .map(keyOf)
        .reduce(
          (counts, key) => ({...counts, [key]: (counts[key] ?? 0) + 1}),
          {},
        );
    expect(features).toHaveLength(featureCount);
    expect(tally(({geometry}) => geometry.type)).toEqual(byGeometry);
    expect(
      tally(
        ({properties}) => properties.source_layer ?? Object.keys(layers)[0],
      ),
    ).toEqual(
      Object.fromEntries(
        Object.entries(layers).map(([name, layer]) => [
          name,
          layer.featureCount,
        ]),
      ),
    );

    const numbers = features.flatMap(({geometry}) =>
      geometry.coordinates.flat(3),
    );
    const [lons, lats] = [0, 1].map(axis =>
      numbers.filter((_number, index) => index % 2 === axis),
    );
    const tolerance = sample.shows.includes('0.001 degree') ? 0.001 : 0.0001;
    [
      Math.min(...lons),
      Math.min(...lats),
      Math.max(...lons),
      Math.max(...lats),
    ].forEach((edge, index) =>
      expect(Math.abs(edge - extent[index])).toBeLessThan(tolerance),
    );
  });
});

test('notes name what was skipped or assumed, and no attribute is overwritten', async () => {
  const {features, notes} = await convert(
    'survey.zip',
    zipOf({
      'a/wells.csv': 'WKT,source_layer\nPOINT (1 2),mine\n',
      'read me.doc': 'Notes',
      '__MACOSX/._wells.csv': 'x',
    }),
  );
  expect(features).toMatchObject([
    {
      geometry: {coordinates: [1, 2]},
      properties: {source_layer: 'mine', source_layer_: 'wells'},
    },
  ]);
  expect(notes).toEqual([
    expect.stringContaining('"read me.doc" could not be converted'),
    '"wells" names no coordinate system, so it was read as WGS 84.',
  ]);
});

/** The .shp and .shx of one point, by Esri's technical description. */
const pointShapefile = (name, x, y) => {
  const [shp, shx] = [128, 108].map(size => {
    const file = Buffer.alloc(size);
    file.writeInt32BE(9994, 0);
    file.writeInt32BE(size / 2, 24);
    file.writeInt32LE(1000, 28);
    file.writeInt32LE(1, 32);
    [x, y, x, y].forEach((edge, at) => file.writeDoubleLE(edge, 36 + at * 8));
    file.writeInt32BE(10, 104);
    return file;
  });
  shp.writeInt32BE(1, 100);
  shp.writeInt32LE(1, 108);
  shp.writeDoubleLE(x, 112);
  shp.writeDoubleLE(y, 120);
  shx.writeInt32BE(50, 100);
  return {[`${name}.shp`]: shp, [`${name}.shx`]: shx};
};

test('a zip gives its good datasets, with their formats and systems, and names the rest', async () => {
  const {features, notes, origin} = await convert(
    'survey.zip',
    zipOf({
      ...pointShapefile('bare', 500000, 4000000),
      // UTM zone 32 has its false origin on the equator at 9° east.
      'mast.mif': `Version 300
        CoordSys Earth Projection 8, 104, "m", 9, 0, 0.9996, 500000, 0
        Columns 1
        name Char(9)
        Data
        Point 500000 0`.replace(/^ +/gm, ''),
      'mast.mid': '"Mast"\n',
      ...pointShapefile('wells', 1, 2),
      'wells.prj':
        'GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]',
    }),
  );
  expect(features).toMatchObject([
    {geometry: {coordinates: [9, 0]}, properties: {name: 'Mast'}},
    {geometry: {coordinates: [1, 2]}},
  ]);
  expect(notes).toEqual([
    expect.stringMatching(/^Left out: "bare" names no coordinate system/),
    '"wells" has no attributes, since wells.dbf is missing.',
  ]);
  expect(origin).toEqual({
    format: 'MapInfo File, ESRI Shapefile',
    crs: 'World Geodetic System 1984 / Transverse Mercator, EPSG:4326',
  });
});

test('every layer of a streamed format is read', async () => {
  const {features} = await convert(
    'map.osm',
    `<osm version="0.6">
      <node id="1" lat="1" lon="2"><tag k="name" v="Gate"/></node>
      <node id="2" lat="1" lon="3"/>
      <way id="3"><nd ref="1"/><nd ref="2"/><tag k="highway" v="path"/></way>
    </osm>`,
  );
  expect(features.map(({geometry}) => geometry.type)).toEqual([
    'Point',
    'LineString',
  ]);
});

test('triangle meshes become polygons', async () => {
  const {features} = await convert(
    'roof.csv',
    table('TIN Z (((0 0 5,1 0 5,0 1 5,0 0 5)),((1 0 5,1 1 6,0 1 5,1 0 5)))'),
  );
  expect(features[0].geometry.type).toBe('MultiPolygon');
  expect(features[0].geometry.coordinates).toHaveLength(2);
});

const zipClaiming = size => {
  const zip = zipOf({'a.csv': table('POINT (1 2)').repeat(100)});
  zip.writeUInt32LE(size, zip.indexOf('PK\x01\x02') + 24);
  return zip;
};

test.each([
  ['metres.csv', 'names no coordinate system', table('POINT (500000 4000000)')],
  ['plain.csv', 'holds no points, lines or areas', 'a,b\n1,2\n'],
  ['empty.gml', 'not vector data', ''],
  ['roads.shp', 'Zip the .shp with its .shx', 'x'],
  [
    'no-index.zip',
    'lacks Roads.shx.',
    zipOf({'A read-me.doc': 'x', 'Roads.SHP': 'x', 'Roads.DBF': 'x'}),
  ],
  [
    'no-shapes.zip',
    'lacks roads.shp.',
    zipOf({'roads.cpg': 'x', 'roads.dbf': 'x', 'roads.shx': 'x'}),
  ],
  ['cut.zip', 'damaged', zipOf({'a.topojson': topoJson}).subarray(0, 80)],
  ['huge.zip', 'the limit of 1024 MB', zipClaiming(2 ** 31)],
  ['understated.zip', 'damaged', zipClaiming(10)],
  ['escaping.zip', 'damaged', zipOf({'../../../a.topojson': topoJson})],
])('%s fails with "%s"', async (name, cause, content) => {
  await expect(convert(name, content)).rejects.toThrow(cause);
});

describe('a file that refers to another', () => {
  const referringTo = source =>
    `<OGRVRTDataSource><OGRVRTLayer name="copy">
      <SrcDataSource relativeToVRT="1">${source}</SrcDataSource>
      <SrcLayer>paths</SrcLayer>
    </OGRVRTLayer></OGRVRTDataSource>`;
  const outside = path.join(dataDir, 'private.topojson');
  beforeAll(() => writeFileSync(outside, topoJson));

  test('reads it from the same upload', async () => {
    const {features} = await convert(
      'pair.zip',
      zipOf({'a.vrt': referringTo('b.topojson'), 'b.topojson': topoJson}),
    );
    expect(features.map(({properties}) => properties.source_layer)).toEqual([
      'copy',
      'paths',
    ]);
  });

  test.each([
    ['an absolute', outside],
    ['a relative', '../../../private.topojson'],
  ])('cannot read it from the disk by %s path', async (_kind, source) => {
    await expect(convert('a.vrt', referringTo(source))).rejects.toThrow(
      'Failed to open datasource',
    );
  });

  test('cannot read it from the network', async () => {
    const onRequest = jest.fn((_request, reply) => reply.end(topoJson));
    const host = createServer(onRequest).listen(0, '127.0.0.1').unref();
    await once(host, 'listening');
    const url = `http://127.0.0.1:${host.address().port}/a.topojson`;
    await expect(convert('a.vrt', referringTo(url))).rejects.toThrow(
      'remote requests not supported',
    );
    host.close();
    expect(onRequest).not.toHaveBeenCalled();
  });
});

test('only results stay on disk, whatever the upload was called', async () => {
  const {features} = await convert('..\\../-x"\n.topojson', topoJson);
  expect(features).toHaveLength(1);
  const kept = readdirSync(path.join(dataDir, 'conversion-jobs'), {
    recursive: true,
    withFileTypes: true,
  }).filter(entry => entry.isFile());
  expect([...new Set(kept.map(({name}) => name))]).toEqual(['result.geojson']);
});
