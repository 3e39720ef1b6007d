import {createFeatureSummary, timeSpanOf} from '../../../services/attributes';

const summarise = features => {
  const summary = createFeatureSummary();
  features.forEach(({geometry = null, ...properties}) =>
    summary.add({geometry, properties}),
  );
  return summary.finish();
};
const column = (name, values) =>
  summarise(values.map(value => ({[name]: value})));
const point = lon => ({type: 'Point', coordinates: [lon, 0]});

test.each([
  ['MultiPoint', [179, -179], [179, 181]],
  ['LineString', [179, 181], [179, 181]],
  ['LineString', [-179, -181], [179, 181]],
  ['MultiPoint', [-179, 0, 179], [-179, 179]],
  ['MultiPoint', [-100, 100], [-100, 100]],
  ['LineString', [-180, 180], [-180, 180]],
  ['LineString', [-170, 170], [-170, 170]],
  ['MultiPoint', [200, 210], [-160, -150]],
])('a %s at %j extends over %j', (type, longitudes, [west, east]) => {
  const geometry = {type, coordinates: longitudes.map(lon => [lon, 0])};
  expect(summarise([{geometry}]).extent).toEqual([west, 0, east, 0]);
});

test('a field is numeric only if all its values are', () => {
  expect(
    summarise([
      {a: 1, b: 1},
      {a: null, b: 'x', c: true},
    ]).fields,
  ).toEqual([
    {name: 'a', type: 'number'},
    {name: 'b', type: 'text'},
    {name: 'c', type: 'text'},
  ]);
});

test.each([
  ['seen', '2020-04-30T10:20:30.5+02:00', '2020-04-30T08:20:30.500Z'],
  ['seen', '2020-04-13T10:20:30Z', '2020-04-13T10:20:30Z'],
  ['seen', '2020/4/13 10:20', '2020-04-13T10:20Z'],
  ['seen', '13.04.2020', '2020-04-13'],
  ['seen', '4/13/20 12:05 AM', '2020-04-13T00:05Z'],
  ['seen', '13-Apr-20', '2020-04-13'],
  ['seen', 'April 13, 2020 1:00 PM', '2020-04-13T13:00Z'],
  ['seen', 'Mon, 13 Apr 2020 10:20:30 GMT', '2020-04-13T10:20:30Z'],
  ['time', 1586773230, '2020-04-13T10:20:30Z'],
  ['created_at', 1586773230000, '2020-04-13T10:20:30Z'],
  ['timestamp', '1586773230000', '2020-04-13T10:20:30Z'],
  ['date', 20200413, '2020-04-13'],
  ['Date', 43934, '2020-04-13'],
  ['YEAR_BUILT', 1850, '1850-01-01'],
  ['timestamp', '0025', '0025-01-01'],
])('%s = %j is a time', (name, value, iso) => {
  const {timeField, timeRange, fields} = column(name, [value, null]);
  const span = [Date.parse(iso), Date.parse(iso)];
  const days = iso.endsWith('-01-01') ? 365 : Number(!iso.includes('T'));
  expect([timeField, timeRange]).toEqual([name, span]);
  expect(timeSpanOf({[name]: value}, fields[0])).toEqual([
    span[0],
    span[0] + days * 86_400_000,
  ]);
  expect(timeSpanOf({[name]: null}, fields[0])).toBeNull();
});

test.each([
  ['population', 1586773230],
  ['candidate_id', 1586773230],
  ['from_node', 1586773230],
  ['elevation', 2020],
  ['travel_time', 45],
  ['code', '2020'],
  ['version', '1.2.10'],
  ['date', '2021-02-29'],
])('%s = %j is no time', (name, value) => {
  expect(column(name, [value]).timeField).toBeNull();
});

test.each([
  ['25/04/2020', 'dayFirst', [Date.UTC(2020, 3, 3), Date.UTC(2020, 3, 25)]],
  ['04/25/2020', 'monthFirst', [Date.UTC(2020, 2, 4), Date.UTC(2020, 3, 25)]],
  ['05/06/2020', 'ambiguous', null],
])('03/04/2020 in a column that ends with %s is %s', (last, order, range) => {
  const {fields, timeRange} = column('seen', [
    ...Array(500).fill('03/04/2020'),
    last,
  ]);
  expect([fields[0].time.order, timeRange]).toEqual([order, range]);
  expect(timeSpanOf({seen: '03/04/2020'}, fields[0])).toEqual(
    range && [range[0], range[0] + 86_400_000],
  );
});

test('the whole column says whether numbers are seconds or milliseconds', () => {
  const early = Date.UTC(1970, 0, 20);
  const {fields} = column('date', [early, Date.UTC(2020, 0)]);
  expect(timeSpanOf({date: early}, fields[0])).toEqual([early, early]);
});

test('pairs a start with its end, ahead of a date of editing', () => {
  const row = {
    updated: '2024-01-01',
    end_date: '2020-02-01',
    start_date: '2020-01-01',
  };
  const {timeField, timeRange, fields} = summarise([row]);
  const span = [Date.UTC(2020, 0), Date.UTC(2020, 1)];
  expect([timeField, timeRange]).toEqual(['start_date', span]);
  expect(timeSpanOf(row, fields[2])).toEqual([span[0], Date.UTC(2020, 1, 2)]);
  expect(timeSpanOf({...row, start_date: null}, fields[2])).toEqual([
    -8.64e15,
    Date.UTC(2020, 1, 2),
  ]);
});

test('the legend lists a few colours, and no ramp', () => {
  const dot = (color, name) => ({
    geometry: point(0),
    'marker-color': color,
    name,
  });
  expect(
    summarise([dot('#F00', 'Well'), dot('00f'), dot('#00f'), dot('url(x)')])
      .legend,
  ).toEqual([
    {color: '#f00', label: 'Well'},
    {color: '#00f', label: '2 features'},
  ]);
  expect(
    summarise(Array.from({length: 50}, (_, i) => dot(`#${100 + i}`))).legend,
  ).toEqual([]);
});
