const {mkdtempSync, readFileSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const Database = require('better-sqlite3');
const {solidPng} = require('./servers/serve');

const feature = (type, coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: {type, coordinates},
});

const box = (west, south, east, north) => [
  [west, south],
  [east, south],
  [east, north],
  [west, north],
  [west, south],
];

const geoJsonFile = (name, ...features) => ({
  name: `${name}.geojson`,
  content: JSON.stringify({type: 'FeatureCollection', features}),
});

/** An opaque square over 0 to 1° each way. */
const squareFile = (name, fill) =>
  geoJsonFile(
    name,
    feature('Polygon', [box(0, 0, 1, 1)], {
      fill,
      stroke: fill,
      'fill-opacity': 1,
    }),
  );

const TOWNS = geoJsonFile(
  'towns',
  feature('Point', [10, 50], {name: 'Alder', people: 900, seen: '2020-01-01'}),
  feature('Point', [11, 51], {
    name: 'Birch',
    people: 10000,
    seen: '2020-02-01',
  }),
  feature('Point', [12, 52], {name: '=Cedar', people: -25, seen: '2020-03-01'}),
);

/** World tiles, each zoom level in its own colour. */
const mbtilesFile = (name, colorsByZoom) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'tiles-'));
  const db = new Database(path.join(folder, name));
  db.exec(
    'CREATE TABLE metadata (name, value); CREATE TABLE tiles (zoom_level, tile_column, tile_row, tile_data); BEGIN',
  );
  const insert = db.prepare('INSERT INTO tiles VALUES (?, ?, ?, ?)');
  colorsByZoom.forEach((color, z) => {
    const {body} = solidPng(color);
    for (let tile = 0; tile < 4 ** z; tile++) {
      insert.run(
        [z, tile % 2 ** z, Math.floor(tile / 2 ** z)].map(BigInt),
        body,
      );
    }
  });
  db.exec('COMMIT').close();
  const content = readFileSync(path.join(folder, name));
  rmSync(folder, {recursive: true});
  return {name: `${name}.mbtiles`, content};
};

/** A red, a green and a blue dot, each there for one of three hours. */
const SHIFTS = {
  name: 'shifts.czml',
  content: JSON.stringify([
    {id: 'document', version: '1.0'},
    ...[0, 1, 2].map(hour => ({
      id: `crew-${hour}`,
      availability: `2024-05-01T0${hour}:00:00Z/2024-05-01T0${hour}:59:00Z`,
      position: {cartographicDegrees: [10 + hour, 50, 0]},
      point: {
        pixelSize: 16,
        color: {
          rgba: [
            ...[0, 1, 2].map(channel => (channel === hour ? 255 : 0)),
            255,
          ],
        },
      },
    })),
  ]),
};

module.exports = {
  SHIFTS,
  TOWNS,
  box,
  feature,
  geoJsonFile,
  mbtilesFile,
  squareFile,
};
