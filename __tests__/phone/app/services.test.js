import {zipSync} from 'fflate';
import {addResource, addSublayers} from '../../../redux/actions/addServices';
import {addCatalog} from '../../../redux/actions/catalogs';
import {answerNotice} from '../../../redux/actions/notices';
import {checkTiles, selectOnlineTiles} from '../../../redux/actions/tileFaults';
import {selectCatalogs} from '../../../redux/selectors/collections';
import {viewChanged} from '../../../redux/slices/mapSlice';
import {createStore} from '../../../redux/store/createStore';
import {openAppDatabase} from '../../../services/device/sqlite';
import {linkResource} from '../../../services/remote/portals/results';
import {migrate} from '../../../services/storage/schema';
import {json, serve, solidPng} from '../../support/servers/serve';
import {mbtilesFile, TOWNS} from '../../support/testFiles';

let db, store, server, answer, notices, agrees;

beforeEach(async () => {
  server = await serve(request => answer(request));
  db = await openAppDatabase({inMemory: true});
  await migrate(db);
  store = createStore(db);
  notices = [];
  agrees = true;
  store.subscribe(() => {
    const [notice] = store.getState().feedback.notices;
    if (notice) {
      notices.push(notice);
      store.dispatch(answerNotice(notice.id, agrees ? 0 : null));
    }
  });
});
afterEach(() => Promise.all([server.close(), db.close()]));

const layers = () => store.getState().layers.items;
const addService = (service, path, name) =>
  store.dispatch(
    addResource({type: 'service', service, url: server.url + path}, name),
  );

test('a checked layer that fails is named, and the others are added', async () => {
  answer = ({path}) => {
    if (path.endsWith('/1/query')) {
      return json({error: {message: 'Token required'}});
    }
    return json({
      layers: ['Wells', 'Pipes', 'Valves'].map((name, id) => ({id, name})),
      advancedQueryCapabilities: {supportsPagination: true},
      features: [{attributes: {}, geometry: {x: 1, y: 2}}],
    });
  };
  const question = await addService('esriFeature', '/Water/FeatureServer');
  const step = await store.dispatch(addSublayers(question, ['0', '1', '2']));
  expect(step).toEqual({next: 'layers'});
  expect(layers()).toMatchObject([
    {name: 'Wells', reload: {sublayer: '0'}},
    {name: 'Valves', reload: {sublayer: '2'}},
  ]);
  expect(notices.at(-1).body).toBe('Pipes: Token required');
});

test("an XYZ basemap keeps its entry's name, and is in error while all its tiles are gone", async () => {
  const tile = solidPng([1, 2, 3]);
  const check = () =>
    store.dispatch(
      checkTiles(selectOnlineTiles(store.getState())[0], {
        lon: 5,
        lat: 5,
        zoom: 5,
      }),
    );
  answer = () => tile;
  await addService('xyzRaster', '/{z}/{x}/{y}.png', 'Topo 1:25,000');
  const [{id}] = layers();
  store.dispatch(viewChanged({basemapId: id}));

  answer = () => ({status: 404, body: 'Tileset retired'});
  await check();
  expect(layers()).toMatchObject([
    {name: 'Topo 1:25,000', status: 'error', error: 'Tileset retired'},
  ]);
  expect(store.getState().device.basemapFault).toEqual({
    id,
    message: 'Tileset retired',
  });

  answer = () => tile;
  await check();
  expect(layers()).toMatchObject([{status: 'ready', error: null}]);
  expect(store.getState().device).toMatchObject({
    basemapFault: null,
    reconnections: 1,
  });
});

test.each([
  ['MBTiles', () => mbtilesFile('a', [[0, 0, 0]]), {kind: 'mbtiles'}],
  ['JSON', () => TOWNS, {featureCount: 3}],
])("a portal's %s file becomes a layer", async (format, makeFile, layer) => {
  answer = () => ({body: makeFile().content});
  const {resource} = linkResource(
    {format, url: `${server.url}/download`},
    'Survey',
  );
  await store.dispatch(addResource(resource));
  expect(layers()).toMatchObject([{...layer, name: 'Survey', status: 'ready'}]);
});

test("a portal's zipped shapefile is offered to Convert", async () => {
  answer = () => {
    agrees = false;
    return {body: zipSync({'roads.shp': new Uint8Array(100)})};
  };
  const {resource} = linkResource(
    {format: 'SHP', url: `${server.url}/download`},
    'Roads',
  );
  await store.dispatch(addResource(resource));
  expect(notices.at(-1).title).toBe('Convert Roads.zip?');
});

test('a catalog is listed once, and another of its name replaces it only on a yes', async () => {
  const add = (entry, fileName) =>
    store.dispatch(
      addCatalog(JSON.stringify({catalog: [{name: entry}]}), fileName),
    );
  const listed = () =>
    selectCatalogs(store.getState()).map(({name, entries}) => [
      name,
      entries[0].name,
    ]);
  expect(await add('Soils', 'a.json')).toBe(await add('Soils', 'a (1).json'));
  await add('Roads', 'a.json');
  expect(listed()).toEqual([['a.json', 'Roads']]);
  agrees = false;
  await add('Wells', 'a.json');
  expect(listed()).toEqual([
    ['a.json', 'Roads'],
    ['a.json 1', 'Wells'],
  ]);
});
