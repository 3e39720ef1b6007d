import {rmSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {GeoJSONVT} from '@maplibre/geojson-vt';
import {fromGeojsonVt} from '@maplibre/vt-pbf';
import Database from 'better-sqlite3';
import type {Feature, Position} from 'geojson';
import {atlas} from '../../fixtures/basemaps.json';

/** MBTiles, with each distinct tile stored once. */
const SCHEMA = `
  PRAGMA page_size = 32768;
  CREATE TABLE metadata (name TEXT, value TEXT);
  CREATE TABLE images (tile_id INTEGER PRIMARY KEY, tile_data BLOB);
  CREATE TABLE map (
    zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_id INTEGER,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  ) WITHOUT ROWID;
  CREATE VIEW tiles AS
    SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id);`;

/** Carries an edge that runs along 180° out of the world, so that no outline shows the cut. */
const overshootRing = (ring: Position[]): Position[] =>
  ring.flatMap(([lon, lat], at) => {
    const [nextLon, nextLat] = ring[at + 1] ?? [];
    const beyond = Math.sign(lon) * 183;
    return Math.abs(lon) > 179.999 && Math.abs(nextLon - lon) < 0.001
      ? [
          [lon, lat],
          [beyond, lat],
          [beyond, nextLat],
        ]
      : [[lon, lat]];
  });

const overshoot = ({geometry}: Feature): void => {
  if (geometry.type === 'Polygon') {
    geometry.coordinates = geometry.coordinates.map(overshootRing);
  } else if (geometry.type === 'MultiPolygon') {
    geometry.coordinates = geometry.coordinates.map(rings =>
      rings.map(overshootRing),
    );
  }
};

const cutterOf = (layers: Record<string, Feature[]>) => {
  Object.values(layers).flat().forEach(overshoot);
  const indexes = Object.entries(layers).map(([id, features]) => ({
    id,
    index: new GeoJSONVT(
      {type: 'FeatureCollection', features},
      {
        maxZoom: atlas.maxZoom,
        tolerance: 5.5,
        wrap: false,
        buffer: id === 'names' ? 0 : 32,
      },
    ),
  }));
  return (z: number, x: number, y: number): Buffer => {
    const parts = indexes.flatMap(({id, index}) => {
      const features = index
        .getTile(z, x, y)
        ?.features.filter(
          ({tags}) => z === atlas.maxZoom || z >= (tags?.zoom ?? 0),
        );
      return features?.length ? [[id, {features}]] : [];
    });
    return gzipSync(
      fromGeojsonVt(Object.fromEntries(parts), {version: 2, extent: 4096}),
      {level: 9},
    );
  };
};

export const writeTiles = (
  file: string,
  layers: Record<string, Feature[]>,
): void => {
  const cut = cutterOf(layers);
  rmSync(file, {force: true});
  const db = new Database(file).exec(SCHEMA).exec('BEGIN');
  const addFact = db.prepare('INSERT INTO metadata VALUES (?, ?)');
  const addImage = db.prepare('INSERT INTO images VALUES (?, ?)');
  const addTile = db.prepare('INSERT INTO map VALUES (?, ?, ?, ?)');

  Object.entries({
    name: 'FieldGlobe atlas',
    format: 'pbf',
    minzoom: '0',
    maxzoom: String(atlas.maxZoom),
    attribution: atlas.credits.map(({label}) => label).join(', '),
    json: JSON.stringify({
      vector_layers: Object.keys(layers).map(id => ({id, fields: {}})),
    }),
  }).forEach(fact => addFact.run(fact));

  const ids = new Map<string, number>();
  for (let z = 0; z <= atlas.maxZoom; z++) {
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const bytes = cut(z, x, y);
        const key = bytes.toString('latin1');
        if (!ids.has(key)) {
          addImage.run(ids.size, bytes);
          ids.set(key, ids.size);
        }
        addTile.run(z, x, 2 ** z - 1 - y, ids.get(key));
      }
    }
  }
  db.exec('COMMIT; VACUUM').close();
};
