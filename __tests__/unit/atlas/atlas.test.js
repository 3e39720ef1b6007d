import {readFileSync, readdirSync, statSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {expression, latest} from '@mapbox/mapbox-gl-style-spec';
import {VectorTile} from '@mapbox/vector-tile';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import Database from 'better-sqlite3';
import {PbfReader} from 'pbf';
import {towns} from '../../../server/gazetteer/towns';
import {tileAt} from '../../../services/geometry/tiles';
import {atlasEntry} from '../../../services/scene/atlas/atlasEntries';
import {gridAt, gridEntry} from '../../../services/scene/atlas/grid';
import {nearestTown} from '../../../services/scene/atlas/nearestTown';
import {listBasemaps} from '../../../services/scene/basemaps';

const ASSETS = `${__dirname}/../../../assets`;
const FILE = `${ASSETS}/basemaps/atlas.mbtiles`;
const db = new Database(FILE, {readonly: true});
afterAll(() => db.close());

const stored = db
  .prepare(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
  )
  .pluck();
const bytesOf = ({z, x, y}) => gunzipSync(stored.get(z, x, 2 ** z - 1 - y));
const featuresOf = (address, name) => {
  const layer = new VectorTile(new PbfReader(bytesOf(address))).layers[name];
  return Array.from({length: layer?.length ?? 0}, (_, at) => layer.feature(at));
};

describe('the atlas file', () => {
  test('is at most 40 MB', () =>
    expect(statSync(FILE).size).toBeLessThanOrEqual(40e6));

  test.each([
    ['Lisbon', -9.14, 38.72, true],
    ['the Tagus at Lisbon', -9.15, 38.697, false],
    ['Lake Geneva', 6.55, 46.45, false],
    ['the dry bed of the Aral Sea', 60.3, 44.2, true],
    ['Taveuni, west of 180°', 179.995, -16.85, true],
    ['Taveuni, east of 180°', -179.995, -16.85, true],
    ['the Arctic Ocean', 100, 85, false],
    ['Antarctica', 100, -85, true],
  ])('knows whether %s is dry', (_name, lon, lat, isDry) => {
    const {z, x, y} = tileAt(lon, lat, 8);
    const isIn = layer =>
      featuresOf({z, x, y}, layer).some(area =>
        booleanPointInPolygon([lon, lat], area.toGeoJSON(x, y, z)),
      );
    expect(isIn('land') && !isIn('lakes')).toBe(isDry);
  });

  test("names every town of the gazetteer, in the phone's glyphs", () => {
    const tiles = new Set(
      towns.map(({position}) => JSON.stringify(tileAt(...position, 8))),
    );
    const names = [...tiles]
      .flatMap(address => featuresOf(JSON.parse(address), 'names'))
      .filter(({properties}) => /town|district/.test(properties.kind))
      .map(({properties}) => properties.name);
    expect(names.filter(name => name.trim()).length).toBe(towns.length);

    const glyphs = new Set();
    const field = (wanted, read) => (tag, _, pbf) =>
      tag === wanted && read(pbf);
    const readGlyph = field(1, pbf =>
      glyphs.add(String.fromCharCode(pbf.readVarint())),
    );
    const readStack = field(3, pbf => pbf.readMessage(readGlyph));
    const folder = `${ASSETS}/glyphs/Rubik-Medium`;
    for (const file of readdirSync(folder)) {
      new PbfReader(readFileSync(`${folder}/${file}`)).readFields(
        field(1, pbf => pbf.readMessage(readStack)),
      );
    }
    expect(
      [...new Set(names.join(''))].filter(letter => !glyphs.has(letter)),
    ).toEqual([]);
  });
});

describe.each(listBasemaps('', []))('over $name', basemap => {
  const shapesAt = zoom =>
    atlasEntry(basemap, '')
      .layers.filter(({type, minzoom = 0, maxzoom, paint}) => {
        const property = `${type}-opacity`;
        return (
          type !== 'symbol' &&
          minzoom <= zoom &&
          zoom < maxzoom &&
          expression
            .normalizePropertyExpression(
              paint[property],
              latest[`paint_${type}`][property],
            )
            .evaluate({zoom}) > 0
        );
      })
      .map(layer => layer['source-layer']);

  test('the globe gets only borders', () =>
    expect(new Set(shapesAt(2))).toEqual(new Set(['poles', 'borders'])));

  test('roads and built-up areas go before the coast, and the sea before a field fills the view', () => {
    expect(shapesAt(11)).toEqual(expect.arrayContaining(['roads', 'cover']));
    expect(shapesAt(12.5)).toEqual(['sea', 'land', 'lakes']);
    expect(shapesAt(15)).toEqual([]);
  });
});

describe('the grid', () => {
  const route = async path => {
    const [z, x, y] = path.split('/').slice(2).map(Number);
    return {bytes: bytesOf({z, x, y})};
  };
  const drawnAt = async ([lon, lat], zoom, system = 'metric') =>
    gridEntry(
      gridAt({lon, lat, zoom}),
      {position: [lon, lat], town: await nearestTown(route, [lon, lat])},
      {system, pinned: {length: 'ft'}},
    ).source.data.features;

  // The towns are the nearest of the whole gazetteer, by GeographicLib.
  test.each([
    [[8.69, 49.41], 16, 'metric', 'Near Heidelberg\n100 m grid · UTM 32N'],
    [[8.44, 49], 22, 'metric', '3 km E of Karlsruhe\n1 m grid · UTM 32N'],
    [
      [-68.1, -54.7],
      14,
      'imperial',
      '12 mi NE of Ushuaia\n200 m grid · UTM 19S',
    ],
    [[-179.9, -16.8], 13, 'metric', '88 km SE of Labasa\n1 km grid · UTM 1S'],
    [
      [133, -25],
      10,
      'metric',
      '168 km SW of Desert Springs\n10 km grid · UTM 53S',
    ],
    [[-130, -45], 12, 'metric', '2 km grid · UTM 9S'],
  ])(
    'at %j and zoom %d, in %s units, says %j',
    async (place, zoom, system, words) =>
      expect((await drawnAt(place, zoom, system))[1].properties.label).toBe(
        words,
      ),
  );

  test('crosses at round UTM metres', async () => {
    const [{geometry}] = await drawnAt([8.69, 49.41], 16);
    // 32N 478000 5473000, by PROJ.
    expect(geometry.coordinates.flat()).toContainEqual([
      expect.closeTo(8.69672442, 7),
      expect.closeTo(49.40928601, 7),
    ]);
  });

  test('runs on across 180°', async () => {
    const [{geometry}] = await drawnAt([179.999, -16.8], 14);
    const lons = geometry.coordinates.flat().map(([lon]) => lon);
    expect(Math.max(...lons) - Math.min(...lons)).toBeLessThan(1);
    expect(Math.max(...lons.map(Math.abs))).toBeGreaterThan(180);
  });

  test.each([
    [0, 9],
    [84.5, 15],
    [-81, 15],
  ])('is not drawn at latitude %d and zoom %d', (lat, zoom) =>
    expect(gridAt({lon: 0, lat, zoom})).toBeNull(),
  );
});
