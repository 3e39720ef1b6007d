import {readFileSync} from 'node:fs';
import path from 'node:path';
import {Geodesic} from 'geographiclib-geodesic';
import {
  fromWgs84,
  isNorthingFirst,
  isWebMercator,
  toWgs84,
} from '../../../services/crs';

test.each([
  'EPSG:3857',
  'epsg:900913',
  'ESRI:102100',
  '102100',
  'urn:ogc:def:crs:EPSG::3857',
  'urn:ogc:def:crs:EPSG:6.18.3:3857',
  'http://www.opengis.net/def/crs/EPSG/0/3857',
  'http://www.opengis.net/gml/srs/epsg.xml#3857',
])('%s is Web Mercator', async crs => {
  expect(isWebMercator(crs)).toBe(true);
  expect((await toWgs84(crs))([(Math.PI * 6378137) / 2, 0, 7])).toEqual([
    expect.closeTo(90),
    expect.closeTo(0),
    7,
  ]);
});

test('shifts a datum whose grid is not shipped', async () => {
  // The Airy transit circle at Greenwich, which GPS puts at 0.0015° west.
  expect((await toWgs84('EPSG:27700'))([538883, 177321])).toEqual([
    expect.closeTo(-0.00147, 3.7),
    expect.closeTo(51.4778, 3.7),
  ]);
});

test('reads WKT', async () => {
  const convert = await toWgs84(
    `PROJCS["Site",GEOGCS["GCS_WGS_1984",DATUM["D_WGS_1984",SPHEROID["WGS_1984",6378137,298.257223563]],
    PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]],PROJECTION["Transverse_Mercator"],
    PARAMETER["False_Easting",1000],PARAMETER["Central_Meridian",20],PARAMETER["Scale_Factor",1],UNIT["Meter",1]]`,
  );
  expect(convert([1000, 0])).toEqual([
    expect.closeTo(20, 6),
    expect.closeTo(0, 6),
  ]);
});

test.each([
  ['EPSG:1', 'EPSG:1'],
  ['LOCAL_CS["Mine grid"]', 'Mine grid'],
])('refuses %s by name', async (crs, name) => {
  await expect(toWgs84(crs)).rejects.toThrow(`"${name}" is not supported`);
});

test.each([
  [true, ['EPSG:4326', 'EPSG:4258', 'EPSG:3035', 'EPSG:31467', 'EPSG:2193']],
  [
    false,
    [
      'CRS:84',
      'urn:ogc:def:crs:OGC:1.3:CRS84',
      'EPSG:3857',
      'EPSG:27700',
      'EPSG:3031',
      'unknown',
    ],
  ],
])('northing first is %s for %j', async (wanted, systems) => {
  expect(await Promise.all(systems.map(isNorthingFirst))).toEqual(
    systems.map(() => wanted),
  );
});

const metresBetween = ([lon1, lat1], [lon2, lat2]) =>
  Geodesic.WGS84.Inverse(lat1, lon1, lat2, lon2).s12;

test("places PROJ's point in each of 2,532 systems within 10 m, or refuses it by name", async () => {
  const points = readFileSync(
    path.join(__dirname, '../../data/crs-points.csv'),
    'utf8',
  )
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(',').map(Number));
  const misplaced = [];
  let placed = 0;
  for (const [code, x, y, ...lonLat] of points) {
    const outcome = await toWgs84(`EPSG:${code}`).then(
      convert => metresBetween(convert([x, y]), lonLat),
      error => error.message,
    );
    if (outcome <= 10) {
      placed++;
    } else if (!String(outcome).includes(`"EPSG:${code}" is not supported`)) {
      misplaced.push([code, outcome]);
    }
  }
  expect(misplaced).toEqual([]);
  expect(placed / 2532).toBeGreaterThan(0.99);
});

// From PROJ 9.1.
test.each([
  ['EPSG:28992', [121819.365, 487013.762], [4.9, 52.37]],
  ['EPSG:31370', [148679.447, 171066.81], [4.35, 50.85]],
  ['EPSG:2039', [179383.784, 665268.335], [34.78, 32.08]],
  ['EPSG:2393', [3385823.945, 6674928.738], [24.94, 60.17]],
  ['EPSG:2053', [94952.872, 2899340.048], [28.05, -26.2]],
  ['EPSG:2056', [2600104.109, 1199879.628], [7.44, 46.95]],
  ['EPSG:5513', [1042721.363, 742860.083], [14.42, 50.09]],
  ['EPSG:27572', [600990.892, 2427961.512], [2.35, 48.85]],
  ['EPSG:4267', [-149.898, 61.201], [-149.900219, 61.200436]],
  ['EPSG:4267', [-100.0, 40.0], [-100.000416, 39.999997]],
])('converts %s %j both ways', async (crs, xy, lonLat) => {
  const notes = [];
  const there = await toWgs84(crs, notes);
  const back = await fromWgs84(crs);
  expect(metresBetween(there(xy), lonLat)).toBeLessThan(1);
  expect(metresBetween(there(back(lonLat)), lonLat)).toBeLessThan(0.1);
  expect(notes).toEqual([]);
});

test.each([
  'urn:ogc:def:crs,crs:EPSG::25832,crs:EPSG::5783',
  'urn:ogc:def:crs,crs:EPSG:6.12:25832,crs:EPSG:6.12:5783',
  'http://www.opengis.net/def/crs-compound?1=http://www.opengis.net/def/crs/EPSG/0/25832&2=http://www.opengis.net/def/crs/EPSG/0/5783',
  'EPSG:25832+5783',
  'EPSG:25832 + EPSG:5783',
  'EPSG:5555',
])('takes the horizontal part of %s', async crs => {
  expect((await toWgs84(crs))([500000, 0])).toEqual([
    expect.closeTo(9, 6),
    expect.closeTo(0, 6),
  ]);
});

test.each([
  ['EPSG:4011', 'EPSG:4011'],
  [
    'GEOGCS["Old",DATUM["Old",SPHEROID["Bessel",6377397.155,299.1528128]],PRIMEM["Greenwich",0],UNIT["Degree",0.0174532925199433]]',
    'Old',
  ],
])('notes once that no datum shift is known for %s', async (crs, name) => {
  const notes = [];
  [
    [1, 2],
    [3, 4],
  ].map(await toWgs84(crs, notes));
  expect(notes).toEqual([
    expect.stringContaining(`No datum shift from ${name} `),
  ]);
});

test("shifts the datum of GDAL's WKT for a compound system", async () => {
  const convert =
    await toWgs84(`COMPD_CS["Cape / UTM zone 35S + EGM96 height",PROJCS["Cape / UTM zone 35S",GEOGCS["Cape",
    DATUM["Cape",SPHEROID["Clarke 1880 (Arc)",6378249.145,293.4663077,AUTHORITY["EPSG","7013"]],AUTHORITY["EPSG","6222"]],
    PRIMEM["Greenwich",0,AUTHORITY["EPSG","8901"]],UNIT["degree",0.0174532925199433,AUTHORITY["EPSG","9122"]],AUTHORITY["EPSG","4222"]],
    PROJECTION["Transverse_Mercator"],PARAMETER["latitude_of_origin",0],PARAMETER["central_meridian",27],PARAMETER["scale_factor",0.9996],
    PARAMETER["false_easting",500000],PARAMETER["false_northing",10000000],UNIT["metre",1,AUTHORITY["EPSG","9001"]],AXIS["Easting",EAST],AXIS["Northing",NORTH],AUTHORITY["EPSG","22235"]],
    VERT_CS["EGM96 height",VERT_DATUM["EGM96 geoid",2005,AUTHORITY["EPSG","5171"]],UNIT["metre",1,AUTHORITY["EPSG","9001"]],AXIS["Gravity-related height",UP],AUTHORITY["EPSG","5773"]]]`);
  expect(
    metresBetween(convert([604941.4, 7102039.09]), [28.05, -26.2]),
  ).toBeLessThan(1);
});
