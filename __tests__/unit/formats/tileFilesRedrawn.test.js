import {execFileSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import Database from 'better-sqlite3';
import {PNG} from 'pngjs';
import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {readStoredTile} from '../../../services/tiles/readStoredTile';
import {describeWithSamples, samplePath} from '../../support/samples';
import {hasGdal} from '../../support/servers/gdal';
import {describeIf, tilePixel} from '../remote/helpers';
import {load} from './harness';

const [WIDTH, HEIGHT] = [350, 300];
const QUARTERS = [
  [255, 0, 0],
  [0, 255, 0],
  [0, 0, 255],
  [255, 255, 0],
];

/** JPEG blurs the colours, so each channel is told only as on or off. */
const colorName = rgba =>
  rgba?.[3] > 127
    ? {100: 'red', '010': 'green', '001': 'blue', 110: 'yellow'}[
        rgba
          .slice(0, 3)
          .map(value => +(value > 127))
          .join('')
      ]
    : 'clear';

/** JPEG decoders agree on this, but smooth hues each in their own way. */
const brightness = ([red, green = red, blue = red]) =>
  0.299 * red + 0.587 * green + 0.114 * blue;

describeIf(hasGdal, 'a GeoPackage on a grid of its own', () => {
  let cwd;
  const gdal = (command, input) => {
    const [program, ...args] = command.split(/ +/).filter(Boolean);
    return String(execFileSync(program, args, {cwd, input, stdio: 'pipe'}));
  };
  const openPackage = async file => {
    const bytes = readFileSync(path.resolve(cwd, file));
    const layer = await load('a.gpkg', bytes);
    const db = await openNodeDatabase(bytes);
    const tiles = JSON.parse(JSON.stringify(layer.content.tiles));
    const read = address => readStoredTile(db, tiles, address);
    return {...layer, pixelAt: (...place) => tilePixel(read, ...place)};
  };
  const translate = options => {
    rmSync(path.join(cwd, 'photo.gpkg'), {force: true});
    gdal(`gdal_translate -of GPKG ${options} photo.png photo.gpkg`);
  };
  /** Where GDAL puts pixels of a file. */
  const placesOf = (file, ...pixels) =>
    gdal(
      `gdaltransform -output_xy -t_srs EPSG:4326 ${file}`,
      pixels.map(pixel => pixel.join(' ')).join('\n'),
    )
      .trim()
      .split('\n')
      .map(line => line.split(' ').map(Number));

  beforeAll(() => {
    cwd = mkdtempSync(path.join(tmpdir(), 'gpkg-'));
    const data = Buffer.alloc(4 * WIDTH * HEIGHT);
    for (let half = 0; half < 2 * HEIGHT; half++) {
      const color = QUARTERS[(half % 2) + (half < HEIGHT ? 0 : 2)];
      data.fill(
        Buffer.from([...color, 255]),
        2 * WIDTH * half,
        2 * WIDTH * (half + 1),
      );
    }
    writeFileSync(
      path.join(cwd, 'photo.png'),
      PNG.sync.write({width: WIDTH, height: HEIGHT, data}, {filterType: 0}),
    );
  });
  afterAll(() => rmSync(cwd, {recursive: true}));

  const UTM = '-a_srs EPSG:32633 -a_ullr 300000 5800300 300350 5800000';

  test.each([
    [
      'in Web Mercator',
      '-a_srs EPSG:3857 -a_ullr 1289000 6130600 1289700 6130000',
    ],
    ['in degrees', '-a_srs EPSG:4326 -a_ullr 11.5 48.2 11.507 48.194'],
    ['of a continent', '-a_srs EPSG:4326 -a_ullr -20 75 50 15'],
    ['in UTM', UTM],
    ['in UTM with overviews', UTM, '2 4'],
    [
      'with JPEG edge tiles, which are padded black',
      `${UTM} -co TILE_FORMAT=JPEG`,
    ],
    [
      'with a palette and tiles of an odd size',
      `${UTM} -co TILE_FORMAT=PNG8 -co BLOCKSIZE=150`,
    ],
    ['in feet', '-a_srs EPSG:2263 -a_ullr 985000 200600 985700 200000'],
    [
      'in degrees across the date line',
      '-a_srs EPSG:4326 -a_ullr 179.98 -16.8 180.05 -16.86',
    ],
    [
      'in UTM across the date line',
      '-a_srs EPSG:32760 -a_ullr 818000 8140000 825000 8134000',
    ],
  ])(
    '%s is drawn where GDAL puts it',
    async (_kind, options, overviews = '') => {
      translate(options);
      if (overviews) {
        gdal(`gdaladdo photo.gpkg ${overviews}`);
      }
      const {content, notes, pixelAt} = await openPackage('photo.gpkg');
      const [first, middle, last] = placesOf(
        'photo.gpkg',
        [0, 0],
        [WIDTH / 2, HEIGHT / 2],
        [WIDTH, HEIGHT],
      );
      for (const z of [content.maxZoom, content.maxZoom - 3]) {
        const round = async place => {
          const offsets = [
            [-3, -3],
            [3, -3],
            [-3, 3],
            [3, 3],
          ];
          return (
            await Promise.all(offsets.map(offset => pixelAt(place, z, offset)))
          )
            .map(colorName)
            .join(' ');
        };
        expect(await round(first)).toBe('clear clear clear red');
        expect(await round(middle)).toBe('red green blue yellow');
        expect(await round(last)).toBe('yellow clear clear clear');
      }
      expect(notes).toEqual([]);
    },
  );

  test.each([
    [`${UTM} -co TILE_FORMAT=WEBP`, /only PNG and JPEG.*EPSG:32633/],
    ['-a_ullr 0 600 700 0', /unknown coordinate system/],
  ])('made with %s is refused with the cause', async (options, cause) => {
    translate(options);
    await expect(openPackage('photo.gpkg')).rejects.toThrow(cause);
  });

  test('with a damaged tile has a hole there', async () => {
    translate(UTM);
    new Database(path.join(cwd, 'photo.gpkg'))
      .exec(
        "UPDATE photo SET tile_data = x'ffd800' WHERE tile_column = 1 AND tile_row = 1",
      )
      .close();
    const {content, pixelAt} = await openPackage('photo.gpkg');
    const places = placesOf('photo.gpkg', [128, 128], [303, 278]);
    const pixels = await Promise.all(
      places.map(place => pixelAt(place, content.maxZoom - 4)),
    );
    expect(pixels.map(colorName)).toEqual(['red', 'clear']);
  });

  test('with thousands of tiles and no overviews is drawn only from close by, and says so', async () => {
    translate(`${UTM} -co BLOCKSIZE=8`);
    const {content, notes} = await openPackage('photo.gpkg');
    expect(content.maxZoom - content.minZoom).toBeLessThanOrEqual(3);
    expect(notes).toEqual([expect.stringContaining('no overviews')]);
  });

  describeWithSamples('among the samples', () => {
    test.each(['tiles-utm', 'tiles-4326'])(
      "%s has GDAL's brightness at its middle",
      async name => {
        const file = samplePath(`gpkg/${name}.gpkg`);
        const {
          content,
          extent: [west, south, east, north],
          pixelAt,
        } = await openPackage(file);
        const place = [
          west + 0.525 * (east - west),
          south + 0.525 * (north - south),
        ];
        const bands = gdal(
          `gdallocationinfo -valonly -wgs84 ${file}`,
          place.join(' '),
        )
          .trim()
          .split('\n');
        const rgba = await pixelAt(place, content.maxZoom + 3);
        expect(Math.abs(brightness(rgba) - brightness(bands))).toBeLessThan(1);
        expect(rgba[3]).toBe(255);
      },
    );
  });
});
