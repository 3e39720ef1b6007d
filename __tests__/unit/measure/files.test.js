import {execFileSync, spawnSync} from 'node:child_process';
import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {area} from '@turf/area';
import Papa from 'papaparse';
import {
  measurementCsv,
  measurementFeature,
} from '../../../services/download/measurementFiles';
import {measureGeometry} from '../../../services/measure/geometryFigures';
import {outlineExtent} from '../../../services/measure/outlineGeometry';
import {measured} from './shapes';

const cases = JSON.parse(
  readFileSync('__tests__/data/measure-cases.geojson', 'utf8'),
).features;
const exported = cases.map(({geometry, properties}) => ({
  ...properties,
  feature: measurementFeature(
    properties.name,
    measureGeometry(geometry).simpleShape,
  ),
}));
const areas = exported.filter(shape => shape.expect.areaM2);
const partsOf = ({type, coordinates}) =>
  type.startsWith('Multi') ? coordinates : [coordinates];

test('no exported edge leaves the map, crosses 180° or is long enough to be drawn askew', () => {
  const faulty = exported.filter(({feature: {geometry}}) =>
    partsOf(geometry)
      .flatMap(part => (geometry.type.endsWith('Polygon') ? part : [part]))
      .some(line =>
        line.slice(1).some(([lon, lat], at) => {
          const [fromLon, fromLat] = line[at];
          const isOnBorder =
            Math.abs(lat) > 89 || (Math.abs(lon) === 180 && lon === fromLon);
          return (
            Math.abs(lon) > 180 ||
            (!isOnBorder &&
              (Math.abs(lon - fromLon) > 10 || Math.abs(lat - fromLat) > 1))
          );
        }),
      ),
  );
  expect(faulty.map(({name}) => name)).toEqual([]);
});

test('a program that joins the points with straight lines finds the measured area', () => {
  const errors = areas.map(shape =>
    Math.abs(area(shape.feature) / shape.expect.areaM2 - 1),
  );
  expect(Math.max(...errors)).toBeLessThan(0.005);
});

test('the extent of a line across 180° is the short way round', () => {
  const line = measured('line', [
    [179, 0],
    [-179, 0],
  ]);
  expect(outlineExtent(line).map(Math.abs)).toEqual([179, 0, 181, 0]);
});

const describeWithGdal = spawnSync('ogr2ogr', ['--version']).error
  ? title => test.todo(`${title}: skipped, since GDAL is absent`)
  : describe;

describeWithGdal('GDAL', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'measurement-'));
  afterAll(() => rmSync(folder, {recursive: true}));

  const read = (name, text, ...options) => {
    writeFileSync(path.join(folder, name), text);
    const csv = execFileSync('ogr2ogr', [
      '-f',
      'CSV',
      '/vsistdout/',
      path.join(folder, name),
      ...options,
    ]);
    return Papa.parse(String(csv).trim(), {header: true, delimiter: ','}).data;
  };

  test('finds every exported area valid and anticlockwise', () => {
    const features = areas.map(({feature}) => feature);
    const sql =
      'SELECT name, ST_IsValid(geometry) AS valid, ST_IsPolygonCCW(geometry) AS ccw FROM areas';
    const rows = read(
      'areas.geojson',
      JSON.stringify({type: 'FeatureCollection', features}),
      '-dialect',
      'sqlite',
      '-sql',
      sql,
    );
    expect(rows).toEqual(areas.map(({name}) => ({name, valid: '1', ccw: '1'})));
  });

  test('reads the CSV as points with their segments, and finds no formula', () => {
    const outline = measured('line', [
      [179, -16],
      [-179, -16],
    ]);
    const options =
      '-oo X_POSSIBLE_NAMES=longitude -oo Y_POSSIBLE_NAMES=latitude -lco GEOMETRY=AS_WKT';
    // Length and bearing are from GeodSolve.
    expect(
      read(
        'line.csv',
        measurementCsv([{name: '=SUM(1,2)', measurement: outline}]),
        ...options.split(' '),
      ),
    ).toMatchObject([
      {
        WKT: 'POINT (179 -16)',
        name: "'=SUM(1,2)",
        to_vertex: '2',
        segment_m: '214067.945',
        bearing_deg: '90.276',
      },
      {WKT: 'POINT (-179 -16)', segment_m: ''},
    ]);
  });
});
