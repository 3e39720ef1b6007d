import {gzipSync} from 'node:zlib';
import {tilesetExtent} from '../../../services/formats/tileset';
import {rasterEntry} from '../../../services/scene/tileEntries';
import {
  blob,
  featureTable,
  geoPackageOf,
  mbtilesOf,
  pngOf,
  shapeOf,
  TILE_COLUMNS,
} from './databases';
import {load, near} from './harness';

const PNG = blob(pngOf(256, 256));
const HALF_WORLD_M = 20037508.342789244;

describe('MBTiles', () => {
  test('believes the tiles, not the metadata', async () => {
    const layer = await load(
      'a.db',
      mbtilesOf(`INSERT INTO metadata VALUES ('format', 'pbf'), ('maxzoom', 14), ('bounds', '0,0,0,0');
        INSERT INTO tiles VALUES (1, 1, 0, ${PNG})`),
    );
    expect(layer.content).toMatchObject({
      type: 'raster',
      minZoom: 1,
      maxZoom: 1,
      tileSize: 256,
    });
    // Row 0 is in the south.
    expect(layer.extent).toEqual(near([0, -85.0511, 180, 0]));
  });

  // The XYZ tiles 9/272/177 and 9/273/177, round Munich.
  const MUNICH = `INSERT INTO tiles VALUES (9, 272, 334, ${PNG}), (9, 273, 334, ${PNG}), (0, 0, 0, ${PNG})`;
  const MUNICH_EXTENT = [11.25, 47.9899, 12.6563, 48.4584];
  const withBounds = (bounds, sql) =>
    load(
      'a.mbtiles',
      mbtilesOf(`INSERT INTO metadata VALUES ('bounds', '${bounds}'); ${sql}`),
    );

  test.each([
    ['the whole world', '-180,-85,180,85', MUNICH_EXTENT],
    ['another place', '2,48,3,49', MUNICH_EXTENT],
    ['latitude first', '48.1,11.5,48.2,12.1', MUNICH_EXTENT],
    ['metres', '1280000,6120000,1350000,6140000', MUNICH_EXTENT],
    ['right', '11.5, 48.1, 12.1, 48.2', [11.5, 48.1, 12.1, 48.2]],
  ])(
    'finds its tiles where the bounds are %s',
    async (_kind, bounds, extent) => {
      expect(await withBounds(bounds, MUNICH)).toMatchObject({
        extent: near(extent),
        content: {hasSurroundings: false},
      });
    },
  );

  test('of a region in a coarse world has the extent of the region, and is not cut to it', async () => {
    const layer = await withBounds(
      '-180,-85,180,85',
      `${MUNICH}, (3, 0, 0, ${PNG})`,
    );
    expect(layer.extent).toEqual(near(MUNICH_EXTENT));
    expect(rasterEntry(layer, layer.content, {}).source.bounds).toBeUndefined();
  });

  test('across the date line has a narrow extent', async () => {
    const {extent} = await withBounds(
      '-180,-22,180,0',
      `INSERT INTO tiles VALUES (4, 0, 7, ${PNG}), (4, 15, 7, ${PNG})`,
    );
    expect(extent).toEqual(near([157.5, -21.943, 202.5, 0]));
  });

  test('takes layer names from a gzipped tile where the metadata has none', async () => {
    // Protocol buffers: one layer with a name and one empty feature.
    const tile = gzipSync(Buffer.from('\x1a\x09\x0a\x05roads\x12\x00'));
    const layer = await load(
      'a.mbtiles',
      mbtilesOf(
        `DROP TABLE metadata; INSERT INTO tiles VALUES (0, 0, 0, ${blob(tile)})`,
      ),
    );
    expect(layer.content).toMatchObject({
      type: 'vectorTiles',
      sourceLayers: ['roads'],
    });
  });
});

describe('GeoPackage', () => {
  const pyramidFrom = west =>
    geoPackageOf(`
      INSERT INTO gpkg_contents VALUES ('map', 'tiles', '');
      INSERT INTO gpkg_tile_matrix_set VALUES ('map', 3857, ${west}, 0);
      INSERT INTO gpkg_tile_matrix VALUES ('map', 0, 1, 1, 256, 256, ${HALF_WORLD_M / 256}, ${HALF_WORLD_M / 256});
      CREATE TABLE map ${TILE_COLUMNS}; INSERT INTO map VALUES (0, 0, 0, ${PNG})`);

  test('places a matrix by its scale and corner, not by its numbers', async () => {
    const {content} = await load('a.gpkg', pyramidFrom(0));
    expect(content.tiles.levels).toEqual([
      {z: 1, zoomLevel: 0, firstX: 1, firstY: 1},
    ]);
  });

  test('places a matrix that is shifted off the XYZ grid', async () => {
    const {extent} = await load('a.gpkg', pyramidFrom(-HALF_WORLD_M / 18));
    expect(extent).toEqual(near([-10, -85.0511, 170, 0]));
  });

  test('reads every page, and notes what it cannot draw', async () => {
    const points = Array.from({length: 1200}, (_, i) => [
      shapeOf([3001], [1, 2, 3, 4]),
      i,
    ]);
    const layer = await load(
      'a.gpkg',
      geoPackageOf(
        featureTable('my "wells"', 4326, [
          ...points,
          ["x'4750'", '9007199254740993'],
        ]) + featureTable('mine', 9, points.slice(0, 1)),
      ),
    );
    expect(layer.rows.map(({value}) => value)).toEqual([
      ...points.keys(),
      '9007199254740993',
    ]);
    expect(layer.geometries[0]).toEqual({
      type: 'Point',
      coordinates: [1, 2, 3],
    });
    expect(layer.notes).toEqual([
      expect.stringContaining('mine in ACME:9 (Mine grid)'),
      expect.stringContaining('feature 1201'),
    ]);
  });

  test.each([1, -1])(
    'draws an arc through 0,%i along its circle',
    async side => {
      const arc = shapeOf([8, 3], [-1, 0, 0, side, 1, 0]);
      const [{coordinates}] = (
        await load(
          'a.gpkg',
          geoPackageOf(featureTable('arcs', 4326, [[arc, 0]])),
        )
      ).geometries;
      expect(coordinates.length).toBeGreaterThan(40);
      expect(coordinates).toEqual(
        near(coordinates.map(([x]) => [x, side * Math.sqrt(1 - x * x)])),
      );
    },
  );
});

describe('the extent of a 3D tileset', () => {
  const box = [0, 0, 0, 1000, 0, 0, 0, 1000, 0, 0, 0, 1];
  // East, north and up at 0,0, where a kilometre is 0.009°.
  const transform = [0, 1, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 6378137, 0, 0, 1];

  test.each([
    [
      'a placed box',
      {boundingVolume: {box}, transform},
      [-0.009, -0.009, 0.009, 0.009],
    ],
    [
      'a sphere',
      {boundingVolume: {sphere: [0, 6378137, 0, 1000]}},
      [89.991, -0.009, 90.009, 0.009],
    ],
    [
      'a region across the date line',
      {boundingVolume: {region: [3, 0, -3, 1, 0, 1]}},
      [171.8873, 0, 188.1127, 57.2958],
    ],
    [
      'a region in degrees',
      {boundingVolume: {region: [8, 0, 9, 1, 0, 1]}},
      null,
    ],
    ['a box with no place', {boundingVolume: {box}}, null],
  ])('of %s', (_, root, extent) => {
    expect(tilesetExtent({root})).toEqual(near(extent));
  });
});
