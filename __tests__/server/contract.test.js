const {createBackend} = require('../../services/remote/backend');
const {CancelledError} = require('../../utils/errors');
const {startBackend, startStandIn} = require('../support/backend');
const {
  featuresIn,
  layer,
  mapState,
  pickedFile,
  topoJson,
} = require('../support/backend/fixtures');

const {signal} = new AbortController();
const BOSTON = {lat: expect.closeTo(42.36, 1), lon: expect.closeTo(-71.06, 1)};

describe.each([
  ['the backend', startBackend],
  ['the stand-in', startStandIn],
])('%s, through the client', (_name, start) => {
  let server;
  let client;
  beforeAll(async () => {
    server = await start();
    client = createBackend(server.url);
  });
  afterAll(() => server.stop());

  test('finds a place by the start of its name, inside its box', async () => {
    const [{name, lat, lon, bbox}] = await client.searchPlaces('PARI', signal);
    expect(name).toBe('Paris, Île-de-France, France');
    expect([lon, lat]).toEqual([
      expect.closeTo(2.35, 1),
      expect.closeTo(48.86, 1),
    ]);
    const [west, south, east, north] = bbox;
    expect(west < lon && lon < east && south < lat && lat < north).toBe(true);
  });

  test('understands "Paris, Texas"', async () => {
    const [first] = await client.searchPlaces('Paris, Texas', signal);
    expect(first.name).toBe('Paris, Texas, United States');
  });

  test.each(['qqqzzz', '', 'q&q=02110', "'; DROP TABLE shares; --"])(
    'finds nothing for %j',
    async query => {
      expect(await client.searchPlaces(query, signal)).toEqual([]);
    },
  );

  test('says what is at a point, on any turn of the map', async () => {
    expect(await client.placeAt([2.349, 48.853], signal)).toMatchObject({
      name: 'Paris, Île-de-France, France',
    });
    expect(await client.placeAt([362.349, 48.853], signal)).toMatchObject({
      name: 'Paris, Île-de-France, France',
    });
    expect(await client.placeAt([-120, -50], signal)).toBeNull();
  });

  test('gives one result for each known zip code, named by that code', async () => {
    const codes = ['02110', '2110', '00000', 'Paris', '02110'];
    expect(await client.lookUpZips(codes, signal)).toMatchObject([
      {name: '02110', ...BOSTON},
      {name: '2110', ...BOSTON},
    ]);
  });

  test('a batch of one code is still a batch', async () => {
    expect(await client.lookUpZips(['02110'], signal)).toMatchObject([BOSTON]);
    expect(await client.lookUpZips(['Paris'], signal)).toEqual([]);
  });

  test('takes 50 codes and refuses 51', async () => {
    const batchOf = count =>
      client.lookUpZips(Array(count).fill('10001'), signal);
    expect(await batchOf(50)).toHaveLength(1);
    await expect(batchOf(51)).rejects.toMatchObject({
      status: 400,
      message: expect.stringContaining('50'),
    });
  });

  test('converts a file, with its statuses in order', async () => {
    const seen = [];
    const result = await client.convertFile(
      pickedFile('paths.topojson', topoJson),
      job => seen.push(job),
      signal,
    );
    expect(result.name).toBe('paths.geojson');
    expect(await featuresIn(result)).toMatchObject([
      {
        properties: {name: 'Zürich'},
        geometry: {
          type: 'LineString',
          coordinates: [
            [8, 47],
            [9, 48],
          ],
        },
      },
    ]);
    expect(seen[0]).toEqual({id: null, status: 'uploading', uploaded: 0});
    expect(seen.at(-1)).toEqual({
      id: expect.any(String),
      status: 'done',
      uploaded: 1,
    });
    const steps = seen.map(({status}) =>
      ['uploading', 'queued', 'converting', 'done'].indexOf(status),
    );
    expect(steps).toEqual([...steps].sort());
  });

  test('says why a conversion failed', async () => {
    const onProgress = jest.fn();
    await expect(
      client.convertFile(pickedFile('notes.bin', 'hello'), onProgress, signal),
    ).rejects.toThrow('vector data');
    expect(onProgress.mock.lastCall[0].status).toBe('failed');
  });

  test('a conversion can be cancelled', async () => {
    const stopper = new AbortController();
    await expect(
      client.convertFile(
        pickedFile('paths.topojson', topoJson),
        ({id}) => id && stopper.abort(),
        stopper.signal,
      ),
    ).rejects.toThrow(CancelledError);
  });

  test('a link gives its snapshot back', async () => {
    const snapshot = {mapState, layers: [layer({name: '<b>Straße</b> 道'})]};
    const {id, url} = await client.createShare(snapshot, signal);
    expect(url).toBe(`${server.url}/s/${id}`);
    expect(id).toMatch(/^[\w-]{22,}$/);
    expect(await client.readShare(id)).toEqual(snapshot);
    expect((await client.createShare(snapshot, signal)).id).not.toBe(id);
  });

  test('its maker alone can delete a link', async () => {
    const snapshot = {mapState, layers: []};
    const link = await client.createShare(snapshot, signal);
    const other = await client.createShare(snapshot, signal);
    for (const deleteKey of [null, link.id, other.deleteKey]) {
      await expect(
        client.deleteShare({...link, deleteKey}, signal),
      ).rejects.toMatchObject({status: 403});
    }
    expect(await client.readShare(link.id)).toEqual(snapshot);

    await client.deleteShare(link, signal);
    await client.deleteShare(link, signal);
    await expect(client.readShare(link.id)).rejects.toMatchObject({
      status: 404,
    });
    expect(await client.readShare(other.id)).toEqual(snapshot);
  });

  test('refuses a local layer, and knows no made-up link', async () => {
    const snapshot = {mapState, layers: [layer({source: 'roads.mbtiles'})]};
    await expect(client.createShare(snapshot, signal)).rejects.toMatchObject({
      status: 400,
      message: 'Expected an http or https address (layers.0.source).',
    });
    await expect(client.readShare('../geocode')).rejects.toMatchObject({
      status: 404,
    });
  });
});
