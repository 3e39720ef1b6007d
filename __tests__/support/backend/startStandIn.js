const {randomUUID} = require('node:crypto');
const {setTimeout: sleep} = require('node:timers/promises');
const multipart = require('@fastify/multipart');
const fastify = require('fastify');
const {feature} = require('topojson-client');

const place = (name, lon, lat) => ({
  name,
  lat,
  lon,
  bbox: [lon - 0.1, lat - 0.1, lon + 0.1, lat + 0.1],
});

const TOWNS = [
  place('Paris, Île-de-France, France', 2.3488, 48.85341),
  place('Boston, Massachusetts, United States', -71.05977, 42.35843),
  place('Paris, Texas, United States', -95.55551, 33.66094),
];
const ZIPS = new Map([
  ['02110', [-71.051927, 42.358254]],
  ['10001', [-73.997293, 40.75065]],
]);

const zipPlaces = codes =>
  [...new Set(codes)].flatMap(code => {
    const centre = ZIPS.get(code.padStart(5, '0'));
    return centre ? [place(code, ...centre)] : [];
  });

const townsStarting = text =>
  TOWNS.filter(
    ({name}) => text && name.toLowerCase().startsWith(text.toLowerCase()),
  );

const fromTopoJson = bytes => {
  try {
    const topology = JSON.parse(bytes);
    const features = Object.values(topology.objects)
      .map(object => feature(topology, object))
      .flatMap(made => made.features ?? made);
    return {type: 'FeatureCollection', features};
  } catch {
    return null;
  }
};

/**
 * The backend from memory: it knows TOWNS and ZIPS, and converts TopoJSON.
 * `setDelay(ms)` holds each reply back. `setFailure({status, error,
 * retryAfterS?})` refuses each request, `setFailure('disconnect')` drops its
 * connection, and `setFailure(null)` ends either.
 */
exports.startStandIn = async () => {
  // Loaded here so that `startBackend` also works where TypeScript does not.
  const {MAX_ZIP_BATCH} = require('../../../models/backend');
  const {snapshotSchema} = require('../../../models/snapshot');
  const {parseInput, Refusal, sendError} = require('../../../server/refusal');

  const jobs = new Map();
  const shares = new Map();
  let delayMs = 0;
  let failure = null;

  const keep = (table, value) => {
    const id = randomUUID();
    table.set(id, value);
    return id;
  };
  const find = (table, {params}) => {
    if (!table.has(params.id)) {
      throw new Refusal(404, 'Nothing has this id.');
    }
    return table.get(params.id);
  };

  const app = fastify({forceCloseConnections: true});
  await app.register(multipart);
  app.setErrorHandler(sendError);
  app.addHook('onRequest', async (request, reply) => {
    // It serves no pages, so a browser always calls it from another origin.
    reply.header('access-control-allow-origin', '*');
    reply.header('access-control-allow-headers', '*');
    reply.header('access-control-allow-methods', '*');
    reply.header('access-control-expose-headers', '*');
    if (request.method === 'OPTIONS') {
      return reply.code(204).send();
    }
    await sleep(delayMs, null, {ref: false});
    if (failure === 'disconnect') {
      reply.hijack();
      request.socket.destroy();
    } else if (failure) {
      if (failure.retryAfterS) {
        reply.header('retry-after', failure.retryAfterS);
      }
      return reply.code(failure.status).send({error: failure.error});
    }
  });

  app.get('/geocode', async ({query: {q}}) => {
    if (typeof q === 'string') {
      return [...zipPlaces([q]), ...townsStarting(q)];
    }
    if (!q || q.length > MAX_ZIP_BATCH) {
      throw new Refusal(400, `Give q from 1 to ${MAX_ZIP_BATCH} times.`);
    }
    return zipPlaces(q);
  });
  app.get('/reverse', async ({query}) =>
    TOWNS.filter(
      ({lon, lat}) => Math.hypot(lon - query.lon, lat - query.lat) < 0.3,
    ),
  );

  app.post('/convert', async request => {
    const result = fromTopoJson(await (await request.file()).toBuffer());
    return {id: keep(jobs, {result, steps: ['queued', 'converting']})};
  });
  app.get('/convert/:id', async request => {
    const {result, steps} = find(jobs, request);
    const status = steps.shift() ?? (result ? 'done' : 'failed');
    return {
      status,
      url: status === 'done' ? `${url}${request.url}/result.geojson` : null,
      error: status === 'failed' ? 'The file holds no vector data.' : null,
      notes: [],
      origin: status === 'done' ? {format: 'TopoJSON', crs: 'EPSG:4326'} : null,
    };
  });
  app.get(
    '/convert/:id/result.geojson',
    async request => find(jobs, request).result,
  );

  app.post('/share', async ({body}) => {
    const snapshot = parseInput(snapshotSchema, body);
    const deleteKey = randomUUID();
    const id = keep(shares, {snapshot, deleteKey});
    return {id, url: `${url}/s/${id}`, deleteKey};
  });
  app.get('/share/:id', async request => find(shares, request).snapshot);
  app.delete('/share/:id', async ({params: {id}, headers}) => {
    if (
      shares.has(id) &&
      shares.get(id).deleteKey !== headers['x-delete-key']
    ) {
      throw new Refusal(403, 'This is not the key of the link.');
    }
    shares.delete(id);
    return {};
  });

  const url = await app.listen({host: '127.0.0.1', port: 0});
  return {
    url,
    setDelay: ms => {
      delayMs = ms;
    },
    setFailure: next => {
      failure = next;
    },
    stop: () => app.close(),
  };
};
