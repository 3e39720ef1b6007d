import {isNorthingFirst, isWebMercator, toWgs84} from '../../../services/crs';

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
