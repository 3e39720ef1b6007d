const {PNG} = require('pngjs');
const {describeService} = require('../../../services/remote/describeService');
const {fetchTile} = require('../../../services/remote/fetchTile');
const {http} = require('../../../utils/http');
const {serve} = require('../../support/servers/serve');

// A reply, above all a mutated one, may name any host. None of them is called.
const ownOrigins = new Set();
http.interceptors.request.use(config => {
  if (!ownOrigins.has(URL.canParse(config.url) && new URL(config.url).origin)) {
    throw new Error(`${config.url} is not a server of this test.`);
  }
  return config;
});

const context = {
  signal: new AbortController().signal,
  allowHttp: async () => true,
};

const describeIf = (isInstalled, title, body) =>
  isInstalled
    ? describe(title, body)
    : test.todo(`${title}: skipped, since it is not installed`);

/** Starts a server for the tests of this file or block. */
const sharedServer = start => {
  const server = {};
  beforeAll(async () => {
    Object.assign(server, await start());
    ownOrigins.add(new URL(server.url).origin);
  });
  afterAll(() => server.close());
  return server;
};

/** A server whose `answer` each test sets. */
const scriptedServer = () => {
  const server = sharedServer(() => serve((...args) => server.answer(...args)));
  beforeEach(() => {
    server.requests.length = 0;
  });
  return server;
};

const addLayer = async (type, url, ...names) => {
  const offer = await describeService(type, url, context);
  const [draft] = await offer.toDrafts(
    names.length > 0 ? names : offer.preselected,
    context,
  );
  return draft;
};

const featuresOf = async draft => {
  const batches = [];
  await draft.readFeatures(async batch => batches.push(batch));
  return batches.flat();
};

const extentOfFeatures = features => {
  const numbers = features.flatMap(({geometry}) =>
    geometry.coordinates.flat(3),
  );
  const [lons, lats] = [0, 1].map(axis =>
    numbers.filter((_number, index) => index % 2 === axis),
  );
  return [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];
};

const closeTo = (numbers, digits = 4) =>
  numbers.map(number => expect.closeTo(number, digits));

const tiles = new Map();

/** Takes JSON, since that is how a layer's content is stored. */
const tileOf = request => {
  tiles.set(request, tiles.get(request) ?? fetchTile(...JSON.parse(request)));
  return tiles.get(request);
};

/** The RGBA drawn at a place, or some pixels right of and below it. */
const pixelAt = async (draft, [lon, lat], z, [right, down] = [0, 0]) => {
  const sin = Math.sin((lat * Math.PI) / 180);
  const side = 256 * 2 ** z;
  const column = Math.floor(((lon + 180) / 360) * side) + right;
  const row =
    Math.floor((0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI)) * side) +
    down;
  const address = {z, x: Math.floor(column / 256), y: Math.floor(row / 256)};
  const bytes = await tileOf(JSON.stringify([draft.content.tiles, address]));
  const at = ((row % 256) * 256 + (column % 256)) * 4;
  return (
    bytes && [...PNG.sync.read(Buffer.from(bytes)).data.subarray(at, at + 4)]
  );
};

module.exports = {
  addLayer,
  closeTo,
  context,
  describeIf,
  extentOfFeatures,
  featuresOf,
  pixelAt,
  scriptedServer,
  sharedServer,
};
