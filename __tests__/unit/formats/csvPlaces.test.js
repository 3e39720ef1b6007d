import {load, near, open, tools} from './harness';

const CHILE = [-70.65, -33.86];

const placesOf = async content =>
  (await load('a.csv', content)).geometries.map(({coordinates}) => coordinates);

const previewOf = async content => {
  const {table} = await open('a.csv', content);
  return table.preview(table.suggested, tools);
};

test.each([
  'LATITUDE,N/S,LONGITUDE,E/W\n33.86,S,70.65,W',
  'lat,lon,lat_hemisphere,lon_hemisphere\n33.86,70.65,south,West',
  'GPSLatitudeRef,GPSLatitude,GPSLongitudeRef,GPSLongitude\nS,33.86,W,70.65',
  'lat,a,lon,b\n33.86,s,70.65,w',
  'lat,NS,lon,EW\n-33.86,S,-70.65,W',
  'lat,lon,Hemisphere\n33.86,-70.65,S',
  'Latitude (°S),Longitude (°W)\n33.86,70.65',
  'Latitude (°S),Longitude (°W)\n-33.86,-70.65',
  'Latitude - South,Longitude (positive west)\n33.86,70.65',
  'lat,lon\ndegrees_south,°W\n33.86,70.65',
  'lat,lon,hemispheres\n33.86,70.65,SW',
  'E/W,lon,N/S,lat\nW,70.65,S,33.86',
  'lat,lon\n－３３．８６,−70.65',
  'lat_S,long_W\n33.86,70.65',
  'South Latitude,West Longitude\n33.86,70.65',
  'Latitud Sur;Longitud Oeste\n33,86;70,65',
  'LATITUDE N/S,LONGITUDE E/W\n33.860000S,070.650000W',
  'lat,lon\nS 33.86,W 70.65',
  'lat,lon\n33°51\'36"S,70°39\'00"W',
  'lat,lon\n"33° 51\' 36"" S","70° 39\' 0"" W"',
  "lat;lon\n-33°51,6';-70°39'",
  'lat_deg,lat_min,lat_sec,NS,lon_deg,lon_min,lon_sec,EW\n33,51,36,S,70,39,0,W',
  'LatD,LatM,LonD,LonM\n-33,51.6,-70,39',
  'lat_error,lon_error,gps_lat,gps_lon\n3,4,-33.86,-70.65',
  'Lat Accuracy,Lon Accuracy,Y,X\n3,4,-33.86,-70.65',
  'start_lat,end_lon,end_lat,start_lon\n-33.86,1,2,-70.65',
  'x,y,site_lat,site_lon\n347000,6252000,-33.86,-70.65',
  'lat,lon,old_lat,old_lon\n,,-33.86,-70.65',
  'name,position\na,"-33.86, -70.65"',
  'name,Location 1\na,"(-33.86, -70.65)"',
  'name,lng_lat\na,"-70.65,-33.86"',
  'name,where\na,33°51\'36"S 70°39\'00"W',
  'WKT,name\nPOINT (-70.65 -33.86),a',
  'name,geom\na,SRID=4326;point(-70.65 -33.86)',
  // From cs2cs.
  'name,geom\na,SRID=32719;POINT(347368.49 6252142.06)',
  'name,.geo\na,"{""type"":""Point"",""coordinates"":[-70.65,-33.86]}"',
])('finds Chile in %j', async content => {
  expect(await placesOf(content)).toEqual(near([CHILE]));
});

test.each([
  'lat,size,lon,grade\n33.86,S,70.65,A',
  'lat,lon,aspect,wind direction\n33.86,70.65,S,W',
  "Station's latitude,Station's longitude\n33.86,70.65",
  'Latitude (N/S),Longitude (west is negative)\n33.86,70.65',
  'south_lat,north_lat,west_lon,east_lon\n33.86,34,70.65,71',
  'lat,lat_min,lon,lon_min\n33.86,33,70.65,7',
])('turns no sign in %j', async content => {
  expect(await placesOf(content)).toEqual([[70.65, 33.86]]);
});

test.each([
  ['lat,lon\n12abc,1', 'Latitude "12abc" is not a number'],
  [
    'lat,lon (°W)\n1,70\n1,-11',
    'Longitude "-11" has a minus that other rows lack, so it may be E or W',
  ],
  ['lat,lon\n95N,1E', 'Latitude "95N" is outside -90 to 90'],
  ['lat,lon\n10E,1N', 'Latitude "10E" is not a number'],
  ['lat,N/S,lon,E/W\n1,S,2,W\n1,,2,W', 'Latitude "1" is marked "", not N or S'],
  ['lat,N/S,lon,E/W\n1,S,2,O', 'Longitude "2" is marked "O", not E or W'],
  ['lat,N/S,lon,E/W\n-1,N,2,W', 'Latitude "-1" is negative, but marked "N"'],
  [
    'position\n"1.5, 2"\n"3, 4.5"\n"95.0, 2.0"',
    '"95.0, 2.0" is not a latitude and longitude',
  ],
  [
    'WKT\nPOINT (1 2)\nPOINT (3 4)\nPOINT (12abc 4)',
    '"POINT (12abc 4)" is empty or damaged',
  ],
  [
    'name,WKT\na,SRID=1;POINT (1 2)',
    'Its coordinate system, EPSG:1, is not supported',
  ],
])('fails the last row of %j', async (content, reason) => {
  expect((await previewOf(content)).failures).toEqual([
    {row: content.split('\n').length, reason},
  ]);
});

test.each([
  'X,Y\n691607.86,5334760.39',
  'Easting;Northing\n691607,86;5334760,39',
  'name,WKT\na,POINT (691607 5334760)',
])('says that %j is projected, and what to do', async content => {
  const {placed, advice} = await previewOf(content);
  expect(placed).toBe(0);
  expect(advice).toMatch(/projected.*Export.*WGS84/);
  expect((await load('a.csv', content)).notes).toContain(advice);
});

test('reads lines and polygons from WKT, even one longer than a chunk', async () => {
  const long = Array.from({length: 9000}, (_, at) => [at / 1000, 1.125]);
  const cells = [
    `LINESTRING (${long.map(xy => xy.join(' '))})`,
    'LINESTRING(1 2 3,\n 4 5 6)',
    'MultiPolygon (((0 0, 1 0, 1 1, 0 0)))',
  ];
  expect(
    await placesOf(
      `name;shape\n${cells.map(cell => `a;"${cell}"\n`).join('')}`,
    ),
  ).toEqual([
    long,
    JSON.parse('[[1,2,3],[4,5,6]]'),
    JSON.parse('[[[[0,0],[1,0],[1,1],[0,0]]]]'),
  ]);
});

test('takes no decimal comma for a position', async () => {
  const {table} = await open('a.csv', 'country;points\nChile;48,125\nPeru;3,5');
  expect(table.suggested).toMatchObject({latCol: null, regionField: 'country'});
});

test.each([
  ['state,0.25,0.75\nOhio,1.25,2.75', ['state', '0.25', '0.75']],
  ['Land,0.25,0.75\nChile,1.25,2.75', ['Land', '0.25', '0.75']],
  ['plz,10000\n02110,5', ['plz', '10000']],
  ['year,Chile,Peru\n2020,1,2', ['year', 'Chile', 'Peru']],
  ['Ohio,0.25\nUtah,1.25', ['Column 1', 'Column 2']],
  ['Ohio,3\nUtah,4', ['Column 1', 'Column 2']],
])('the columns of %j are %j', async (content, columns) => {
  expect((await open('a.csv', content)).table.columns).toEqual(columns);
});

test.each([
  ['"Big" tree', '"Big" tree'],
  ['"Big" and "Small"', '"Big" and "Small"'],
  ['The "Big" tree', 'The "Big" tree'],
  ['"He said "no" twice"', 'He said "no" twice'],
  ['"12" pipe"', '12" pipe'],
  ['"a,""b"" c"', 'a,"b" c'],
])('reads the cell %s as %s, wherever the chunks end', async (cell, name) => {
  const rows = `1,2,${cell},"x,\n""y"" z"\n1,2,"Old" oak,\n`.repeat(3000);
  const layer = await load('a.csv', `lat,lon,name,note\n${rows}`);
  expect(layer.featureCount).toBe(6000);
  expect(new Set(layer.rows.map(row => `${row.name}|${row.note}`))).toEqual(
    new Set([`${name}|x,\n"y" z`, '"Old" oak|null']),
  );
});

test('says so where it can only assume that latitude comes first', async () => {
  const notesOf = async cell =>
    (await load('a.csv', `name,coordinates\na,"${cell}"`)).notes;
  expect(await notesOf('[11.5, 48.1]')).toEqual([
    expect.stringContaining('read latitude first'),
  ]);
  expect(await notesOf('35.7, 139.7')).toEqual([]);
});

test("does not take another country's postcodes for US zip codes", async () => {
  const {table} = await open('a.csv', 'zip,country\n10115,Germany');
  expect(table.suggested.regionType).toBe('country');
});
