import {featureFilter} from '@mapbox/mapbox-gl-style-spec';
import {
  chooseDateOrder,
  openTimeSlider,
  resumeTimeSlider,
  timeFieldOf,
} from '../../../redux/actions/time';
import {answerNotice} from '../../../redux/actions/notices';
import {selectMoments3d, selectTimeFilter} from '../../../redux/selectors/time';
import {layersChanged, layersPut} from '../../../redux/slices/layersSlice';
import {momentChosen} from '../../../redux/slices/mapSlice';
import {createStore} from '../../../redux/store/createStore';
import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {drawnPath} from '../../../services/layers/layerFiles';
import {storeLayers} from '../../../services/layers/storeLayers';
import {featureEntry} from '../../../services/scene/featureEntry';
import {migrate} from '../../../services/storage/schema';
import {formatMoment, windowAt} from '../../../services/time/steps';
import {open} from '../formats/harness';

const mockFiles = new Map();
jest.mock('../../../services/device/files', () => ({
  createFile: async path => {
    const parts = mockFiles.set(path, []).get(path);
    return {append: async text => parts.push(text), close: async () => {}};
  },
  listFolder: async () => [],
  storeFile: async () => {},
  fileExists: async path => mockFiles.has(path),
  fileUrl: async path => path,
  removePath: async path => mockFiles.delete(path),
}));
jest.mock('../../../services/device/config', () => ({}));
jest.mock('../../../services/device/clipboard', () => ({}));
jest.mock('../../../services/tiles/tileRoute', () => ({
  createTileRoute: () => ({}),
}));

/** The app's store and database, and what its map would draw from them. */
const startApp = async () => {
  const db = openNodeDatabase(':memory:');
  await migrate(db);
  const {dispatch, getState} = createStore(db);
  const layer = () => getState().layers.items.at(-1);
  const drawn = (is3d = false) => {
    const window = selectTimeFilter(getState())?.window;
    const filters = featureEntry(layer(), layer().content, window, {
      fileUrls: {},
      is3d,
    }).layers.map(({filter}) => featureFilter(filter).filter);
    return JSON.parse(
      mockFiles.get(drawnPath(layer())).join(''),
    ).features.filter(({geometry, properties}) =>
      filters.some(passes =>
        passes(
          {zoom: 0},
          {type: geometry.type === 'Point' ? 1 : 2, properties},
        ),
      ),
    );
  };
  return {
    dispatch,
    getState,
    layer,
    drawn,
    add: async (content, preset) => {
      const [draft] = (await open('a.json', content)).drafts;
      const controls = {signal: {aborted: false}, onProgress: () => {}};
      const known = getState().layers.items;
      const layers = await storeLayers(db, [{draft, preset}], known, controls);
      dispatch(layersPut({layers}));
    },
    /** Runs a thunk, and chooses option `index` of the sheet that it raises. */
    answer: async (thunk, index) => {
      const running = dispatch(thunk);
      while (getState().feedback.notices.length === 0) {
        await new Promise(setImmediate);
      }
      const [notice] = getState().feedback.notices;
      dispatch(answerNotice(notice.id, index));
      await running;
      return notice;
    },
    /** Each stop of the slider, with what is drawn there. */
    play: (describe = ({id}) => id) => {
      const {range, step} = layer().timing;
      const stops = {};
      for (let [at] = range; at <= range[1]; [, at] = windowAt(at, step)) {
        dispatch(momentChosen({layerId: layer().id, moment: at}));
        stops[formatMoment(at, step)] = drawn().flatMap(describe);
      }
      return stops;
    },
  };
};

const withLayer = async content => {
  const app = await startApp();
  await app.add(content);
  return app;
};
const withSlider = async content => {
  const app = await withLayer(content);
  await app.dispatch(openTimeSlider(app.layer()));
  return app;
};

const rows = (...all) => ({
  type: 'FeatureCollection',
  features: all.map(properties => ({
    type: 'Feature',
    geometry: {type: 'Point', coordinates: [0, 0]},
    properties,
  })),
});
const dated = dates => rows(...dates.map(date => ({date})));
const czml = (packets, clock) => [
  {id: 'document', version: '1.0', clock},
  ...packets,
];
const standing = availability => ({
  availability,
  position: {cartographicDegrees: [0, 0, 0]},
});
const moving = (samples, height = 0) => ({
  position: {
    cartographicDegrees: samples.flatMap(([time, lon]) => [
      time,
      lon,
      0,
      height,
    ]),
  },
});
const typeOf = ({geometry}) => geometry.type;
const longitude = ({geometry: {type, coordinates}}) =>
  type === 'Point' ? Number(coordinates[0].toFixed(3)) : [];
const DAYS = ['2024-03-01', '2024-03-02', '2024-03-03'];

test.each([
  ['2024-03-01', '2024-03-03', DAYS],
  ['1 Mar 2024', 'March 3, 2024', DAYS],
  ['2024-03-01+02:00', '2024-03-03+02:00', DAYS],
  [20240301, 20240303, DAYS],
  [45352, 45354, DAYS],
  ['2024-03-01T00:00Z', '2024-03-04T00:00Z', DAYS],
  ['2024-01', '2024-02', ['2024-01', '2024-02']],
  ['Jan 2024', '02/2024', ['2024-01', '2024-02']],
  [2019, 2020, ['2019', '2020']],
  ['2019', '2020', ['2019', '2020']],
])('a row from %j to %j shows in %j', async (from, to, stops) => {
  const app = await withSlider(rows({start_date: from, end_date: to}));
  expect(Object.entries(app.play())).toEqual(stops.map(stop => [stop, [1]]));
});

test.each([
  ['2024-03-01', 'hour', 24],
  ['2024-02', 'day', 29],
  [2024, 'month', 12],
])('%j shows in each %s of it', async (date, step, count) => {
  const app = await withSlider(dated([date]));
  const {id, timing} = app.layer();
  app.dispatch(layersChanged([{id, timing: {...timing, step}}]));
  expect(Object.values(app.play())).toEqual(Array(count).fill([1]));
});

test.each([
  ['day', '2024-03-0#'],
  ['day', '2024-03-0#T09:30Z'],
  ['hour', '2024-03-01T0#:30Z'],
  ['hour', '2024-03-01T09:0#Z'],
  ['month', '2024-0#-15'],
  ['month', '2024-0#'],
  ['year', '202#-06-30'],
  ['year', '1#00'],
])('the slider opens at one %s for five times like %s', async (step, form) => {
  const dates = [1, 2, 3, 4, 5].map(digit => form.replace('#', digit));
  expect((await withSlider(dated(dates))).layer().timing.step).toBe(step);
});

test('three one-day entities show one a day, though the clock has only the second', async () => {
  const entities = DAYS.map((day, at) => standing(`${day}/2024-03-0${at + 2}`));
  const app = await withSlider(
    czml(entities, {interval: entities[1].availability}),
  );
  expect(Object.entries(app.play())).toEqual(
    DAYS.map((day, at) => [day, [at + 1]]),
  );
});

test('a moving entity is where it is as each step starts, up to its last sample', async () => {
  const app = await withSlider(
    czml([
      moving([
        ['2024-03-01T00:30Z', 0.05],
        ['2024-03-01T03:00Z', 0.3],
      ]),
    ]),
  );
  expect(Object.values(app.play(longitude))).toEqual([
    [0.05],
    [0.1],
    [0.2],
    [0.3],
  ]);
});

test('so is one that moves for decades', async () => {
  const app = await withSlider(
    czml([
      moving([
        ['2000-01-01', 0],
        ['2040-01-01', 0.4],
      ]),
    ]),
  );
  expect(app.play(longitude)).toMatchObject({
    2000: [0],
    2020: [0.2],
    2040: [0.4],
  });
});

test('with the slider closed each entity shows once, with a thin path that is cut at 180°', async () => {
  const ship = moving([
    [DAYS[0], 179],
    [DAYS[1], -179],
  ]);
  const references = ['ship#position', 'port#position'];
  const app = await withLayer(
    czml([
      {id: 'ship', ...ship},
      {id: 'port', ...standing()},
      {polyline: {positions: {references}}},
    ]),
  );
  expect(app.drawn(true).map(typeOf)).toEqual([
    'Point',
    'MultiLineString',
    'Point',
    'LineString',
  ]);
  const {geometry, properties} = app.drawn()[1];
  expect(geometry.coordinates.map(part => part.map(([lon]) => lon))).toEqual([
    [179, 180],
    [-180, -179],
  ]);
  expect(properties['stroke-width']).toBe(1);
});

test('in 3D the map leaves out the satellites that Cesium has in view', async () => {
  const app = await withLayer(
    czml(
      [0, 1].map(at =>
        moving(
          [
            [DAYS[at], at],
            [DAYS[2], 9],
          ],
          400_000,
        ),
      ),
    ),
  );
  expect([false, true].map(is3d => app.drawn(is3d).flatMap(longitude))).toEqual(
    [[0, 1], [1]],
  );
});

test('each CZML layer keeps its own moment in 3D', async () => {
  const app = await withLayer(czml([standing('2012-08-04/2012-08-05')]));
  await app.add(czml([standing()]));
  await app.add(czml([standing(`${DAYS[0]}/${DAYS[2]}`)]));
  await app.dispatch(openTimeSlider(app.layer()));
  app.play();
  expect(Object.values(selectMoments3d(app.getState()))).toEqual([
    Date.parse('2012-08-04'),
    0,
    Date.parse(DAYS[1]),
  ]);
});

test('the answer to "Day or month first?" can be changed', async () => {
  const app = await withLayer(dated(['01/03/2024', '02/03/2024']));
  await app.answer(openTimeSlider(app.layer()), 1);
  expect(app.play()).toEqual({'2024-01': [1], '2024-02': [2]});
  await app.dispatch(
    chooseDateOrder(app.layer(), timeFieldOf(app.layer()), 'dayFirst'),
  );
  expect(app.play()).toEqual({[DAYS[0]]: [1], [DAYS[1]]: [2]});
});

test('an order that the dates rule out is refused', async () => {
  const app = await withSlider(dated(['12/03/2024', '13/03/2024']));
  const {body} = await app.answer(
    chooseDateOrder(app.layer(), timeFieldOf(app.layer()), 'monthFirst'),
  );
  expect(body).toContain('13/03/2024');
  expect(app.play()).toEqual({'2024-03-12': [1], '2024-03-13': [2]});
});

test('the slider shows a hidden layer', async () => {
  const app = await startApp();
  await app.add(dated(DAYS), {visible: false, opacity: 0});
  await app.dispatch(openTimeSlider(app.layer()));
  expect(app.layer()).toMatchObject({visible: true, opacity: 1});
});

test('a visitor gets the field, date order, step and moment of a link', async () => {
  const content = rows(
    {date: DAYS[0], checked: '01/03/2020'},
    {date: DAYS[1], checked: '02/03/2020'},
  );
  const maker = await withLayer(content);
  await maker.answer(openTimeSlider(maker.layer(), 'checked'), 1);
  const shared = {...maker.layer(), timing: {step: 'day'}};
  const visitor = await startApp();
  await visitor.add(content, {id: shared.id});
  await visitor.dispatch(resumeTimeSlider(shared, Date.parse('2020-02-03')));
  expect(selectTimeFilter(visitor.getState()).window).toEqual(
    ['2020-02-03', '2020-02-04'].map(Date.parse),
  );
  expect(visitor.drawn().map(({id}) => id)).toEqual([2]);
});
