import {load} from './harness';

const ringOf = ([west, south, east, north]) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

const files = (type, points) => {
  const isLine = type === 'LineString';
  const kml = `<coordinates>${points.join(' ')}</coordinates>`;
  const wkt = `(${points.map(point => point.join(' '))})`;
  return Object.entries({
    'a.geojson': {type, coordinates: isLine ? points : [points]},
    'a.kml': `<kml><Placemark><${type}>${isLine ? kml : `<LinearRing>${kml}</LinearRing>`}</${type}></Placemark></kml>`,
    'a.csv': `WKT\n"${type} ${isLine ? wkt : `(${wkt})`}"`,
  });
};

test.each([
  ['179 -179', '179 181'],
  ['-170 170 160', '-170 -190 -200'],
  ['179 180 -180 -179', '179 180 180 181'],
  ['-180 180', '-180 180'],
  ['-100 0 100', '-100 0 100'],
])('a line through %s is drawn through %s', async (given, drawn) => {
  const points = given.split(' ').map(lon => [Number(lon), 1]);
  for (const file of files('LineString', points)) {
    const [{coordinates}] = (await load(...file)).geometries;
    expect(coordinates.map(([lon]) => lon).join(' ')).toBe(drawn);
  }
});

test.each([
  [[179, -18, -179, -16], 181],
  [[170, -20, -170, 10], 190],
  [[-180, -23.4, 180, 23.4], 180],
  [[-179, -23.4, 179, 23.4], 179],
  [[-100, 50, 60, 70], 60],
  [[-100, 0, 100, 10], 100],
])('the box %j is drawn and framed as far as %d', async (box, east) => {
  const wanted = [box[0], box[1], east, box[3]];
  for (const file of files('Polygon', ringOf(box))) {
    const {geometries, extent} = await load(...file);
    expect(geometries[0].coordinates).toEqual([ringOf(wanted)]);
    expect(extent).toEqual(wanted);
  }
});

test('a hole crosses the date line with its polygon', async () => {
  const coordinates = [ringOf([178, 0, -178, 3]), ringOf([-179.5, 1, -179, 2])];
  const {geometries} = await load('a.json', {type: 'Polygon', coordinates});
  expect(geometries[0].coordinates[1]).toEqual(ringOf([180.5, 1, 181, 2]));
});
