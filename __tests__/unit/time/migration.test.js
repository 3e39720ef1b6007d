import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {periodsAndPaths} from '../../../services/storage/migrations/times';

test('version 1 layers get their times read again, their whole range and their paths', async () => {
  const db = openNodeDatabase(':memory:');
  const timing = JSON.stringify({range: [2000, 3000], step: 'hour'});
  const coordinates = [
    [1, 0],
    [2, 0],
  ];
  const pictures = [
    [1000, 3999],
    [4000, 5000],
  ].map((span, at) => ({
    geometry: {type: 'Point', coordinates: coordinates[at]},
    span,
  }));
  const always = [{...pictures[0], span: [-8.64e15, 8.64e15]}];
  const row = (geometry, appearances) => [
    'ships',
    JSON.stringify(geometry),
    JSON.stringify(appearances),
  ];
  await db.write([
    {sql: 'CREATE TABLE layers (id, kind, timeField, timing, revision)'},
    {sql: 'CREATE TABLE features (layerId, geometry, appearances)'},
    {
      sql: 'INSERT INTO layers VALUES (?, ?, ?, ?, 1)',
      rows: [
        ['wells', 'file', 'date', timing],
        ['ships', 'czml', null, timing],
      ],
    },
    {
      sql: 'INSERT INTO features VALUES (?, ?, ?)',
      rows: [
        row({type: 'MultiPoint', coordinates}, pictures),
        row(always[0].geometry, always),
      ],
    },
  ]);
  await db.write(await periodsAndPaths(db));

  const layers = await db.all('SELECT * FROM layers');
  expect(
    layers.map(layer => [JSON.parse(layer.timing), layer.revision]),
  ).toEqual([
    [{range: null, step: 'hour'}, 1],
    [{range: [1000, 4999], step: 'hour'}, 2],
  ]);
  const features = await db.all('SELECT * FROM features');
  expect(features.map(({appearances}) => JSON.parse(appearances))).toEqual([
    [
      ...pictures,
      {
        geometry: {type: 'LineString', coordinates},
        span: [1000, 5000],
        isPath: true,
      },
    ],
    always,
  ]);
});
