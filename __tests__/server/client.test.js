const {createBackend} = require('../../services/remote/backend');
const {CancelledError} = require('../../utils/errors');
const {http} = require('../../utils/http');
const {startStandIn} = require('../support/backend');
const {mapState, pickedFile, topoJson} = require('../support/backend/fixtures');

const {signal} = new AbortController();
let server;
let client;
beforeEach(async () => {
  server = await startStandIn();
  client = createBackend(server.url);
});
afterEach(() => {
  jest.useRealTimers();
  return server.stop();
});

const nextRefusal = () =>
  new Promise(resolve => {
    const id = http.interceptors.response.use(undefined, error => {
      http.interceptors.response.eject(id);
      setImmediate(resolve);
      throw error;
    });
  });

describe.each([
  ['searchPlaces', ['Paris', signal]],
  ['placeAt', [[2, 48], signal]],
  ['lookUpZips', [['02110'], signal]],
  ['convertFile', [pickedFile('a.topojson', topoJson), () => {}, signal]],
  ['createShare', [{mapState, layers: []}, signal]],
  ['readShare', ['abc']],
])('%s', (call, values) => {
  test('says that the build has no backend', async () => {
    await expect(createBackend(null)[call](...values)).rejects.toThrow(
      'This build has no backend address (BACKEND_URL).',
    );
  });

  test('needs a connection', async () => {
    server.setFailure('disconnect');
    await expect(client[call](...values)).rejects.toThrow(/^Needs connection/);
  });

  test("passes on the server's refusal", async () => {
    server.setFailure({status: 503, error: 'Closed for repairs.'});
    await expect(client[call](...values)).rejects.toThrow(
      'Closed for repairs.',
    );
  });
});

test('a search gives up after ten seconds', async () => {
  server.setDelay(60000);
  jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
  const onFailure = jest.fn();
  const search = client.searchPlaces('Paris', signal).catch(onFailure);
  await jest.advanceTimersByTimeAsync(9900);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(200);
  await search;
  expect(onFailure.mock.lastCall[0].message).toMatch(/^Needs connection/);
});

test('a zip batch waits out a rate limit', async () => {
  server.setFailure({status: 429, error: 'Too many.', retryAfterS: 1});
  nextRefusal().then(() => server.setFailure(null));
  expect(await client.lookUpZips(['02110', '10001'], signal)).toHaveLength(2);
});

test('that wait can be cancelled', async () => {
  const stopper = new AbortController();
  server.setFailure({status: 429, error: 'Too many.', retryAfterS: 600});
  nextRefusal().then(() => stopper.abort());
  await expect(client.lookUpZips(['02110'], stopper.signal)).rejects.toThrow(
    CancelledError,
  );
});
