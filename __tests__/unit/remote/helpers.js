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

const decodedTiles = new WeakMap();

/** `read` gives the PNG at an address, and is asked for each just once. */
const decodedTile = (read, address) => {
  const known = decodedTiles.get(read) ?? {};
  decodedTiles.set(read, known);
  return (known[JSON.stringify(address)] ??= read(address).then(
    bytes => bytes && PNG.sync.read(Buffer.from(bytes)).data,
  ));
};

/** The RGBA drawn at a place, or some pixels right of and below it. */
const tilePixel = async (read, [lon, lat], z, [right, down] = [0, 0]) => {
  const sin = Math.sin((lat * Math.PI) / 180);
  const side = 256 * 2 ** z;
  const column = Math.floor(((lon + 180) / 360) * side) + right;
  const row =
    Math.floor((0.5 - Math.log((1 + sin) / (1 - sin)) / (4 * Math.PI)) * side) +
    down;
  const [x, y] = [column % side, row].map(pixel => Math.floor(pixel / 256));
  const data = await decodedTile(read, {z, x, y});
  const at = ((row % 256) * 256 + (column % 256)) * 4;
  return data && [...data.subarray(at, at + 4)];
};

const readers = {};

/** Goes through JSON, since that is how a layer's content is stored. */
const pixelAt = ({content}, ...place) => {
  const stored = JSON.stringify(content.tiles);
  readers[stored] ??= address => fetchTile(JSON.parse(stored), address);
  return tilePixel(readers[stored], ...place);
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
  tilePixel,
};
