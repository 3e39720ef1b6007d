import Papa from 'papaparse';
import {
  measurementCsv,
  measurementGeoJson,
  withStatedMargin,
} from '../../../services/download/measurementFiles';
import {measurementGpx} from '../../../services/download/measurementGpx';
import {measurementKml} from '../../../services/download/measurementKml';
import {measureGeometry} from '../../../services/measure/geometryFigures';
import {FIELDS} from '../../support/farm';
import {load} from '../formats/harness';
import {box} from '../measure/shapes';
import {METRIC, areaPlot, gpsPlot, linePlot, plotBox} from './plots';

const LINE = linePlot('Ferry & <b>', [
  [179, -16],
  [-179, -16],
]);
const PLOTS = [
  ...FIELDS.slice(4, 6).map(({name, rings}) => areaPlot(name, ...rings)),
  gpsPlot('Walked', plotBox(0, 0, 100, 100), 4),
  areaPlot('Taveuni', box(179.9, -16.9, -179.9, -16.7)),
  areaPlot('Province', box(0, 50, 10, 55)),
  LINE,
];

test.each([
  ['kml', measurementKml],
  ['geojson', measurementGeoJson],
])(
  'the app reads its own %s with the same names and figures',
  async (ending, write) => {
    const {features} = await load(
      `farm.${ending}`,
      write(PLOTS, 'Farm', METRIC),
    );
    expect(features.map(({properties}) => properties.name)).toEqual(
      PLOTS.map(({name}) => name),
    );
    features.forEach(({geometry, properties}, index) => {
      const read = withStatedMargin(measureGeometry(geometry), properties);
      const {lengthM, areaM2, areaMarginM2} = PLOTS[index].measurement;
      expect(read.lengthM / lengthM).toBeCloseTo(1, 5);
      expect((read.areaM2 ?? 1) / (areaM2 ?? 1)).toBeCloseTo(1, 4);
      expect(read.areaMarginM2 ?? 0).toBeCloseTo(areaMarginM2 ?? 0, 2);
    });
  },
);

test('KML gives a colour as opacity, blue, green and red', () => {
  expect(measurementKml([{...LINE, color: '#112233'}], '', METRIC)).toContain(
    '<color>ff332211</color>',
  );
});

test('GPX keeps the length of a line across 180°', async () => {
  const {geometries} = await load(
    'ferry.gpx',
    measurementGpx([LINE], '', METRIC),
  );
  // From GeodSolve.
  expect(measureGeometry(geometries[0]).lengthM).toBeCloseTo(214067.945, 1);
});

test('a CSV keeps its columns, and gains the area after them', () => {
  const columns =
    'name,vertex,latitude,longitude,to_vertex,segment_m,bearing_deg,total_m'.split(
      ',',
    );
  const read = plots =>
    Papa.parse(measurementCsv(plots).trim(), {header: true});
  expect(read([LINE]).meta.fields).toEqual(columns);
  const {meta, data} = read([areaPlot('Square', box(0, 0, 0.01, 0.01)), LINE]);
  expect(meta.fields.slice(0, 8)).toEqual(columns);
  expect(data.map(row => Math.round(row.area_m2))).toEqual([
    ...Array(4).fill(1236435),
    0,
    0,
  ]);
});
