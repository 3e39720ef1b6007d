import {rmSync} from 'node:fs';
import rateLimit from '@fastify/rate-limit';
import fastify, {type FastifyInstance} from 'fastify';
import type {Config} from './config';
import {jobsFolder} from './convert/task';
import {openDatabase} from './database';
import {isDiskFull} from './fullDisk';
import {Refusal, sendError} from './refusal';
import {basemapRoutes} from './routes/basemaps';
import {convertRoutes} from './routes/convert';
import {geocodeRoutes} from './routes/geocode';
import {shareRoutes} from './routes/share';
import {webAppRoutes} from './routes/webApp';

const MINUTE_MS = 60_000;

/** A job that was filling the disk when the server died must not keep it down. */
const openMakingRoom = (dataDir: string) => {
  try {
    return openDatabase(dataDir);
  } catch (error) {
    if (!isDiskFull(error)) {
      throw error;
    }
    rmSync(jobsFolder(dataDir), {recursive: true, force: true});
    return openDatabase(dataDir);
  }
};

export const createApp = async (config: Config): Promise<FastifyInstance> => {
  const database = openMakingRoom(config.dataDir);
  const app = fastify({
    forceCloseConnections: true,
    trustProxy: config.trustProxy,
    // A stalled upload would otherwise keep its place in the queue for ever.
    connectionTimeout: MINUTE_MS,
    requestTimeout: 30 * MINUTE_MS,
  });
  app.addHook('onClose', async () => database.close());
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new Refusal(404, 'There is nothing at this address.');
  });

  await app.register(webAppRoutes, config);
  await app.register(basemapRoutes, config);
  await app.register(async api => {
    await api.register(rateLimit, {
      max: config.readsPerMinute,
      timeWindow: MINUTE_MS,
      errorResponseBuilder: (_request, {after}) =>
        new Refusal(429, `Too many requests. Try again in ${after}.`),
    });
    await api.register(geocodeRoutes);
    await api.register(convertRoutes, {config, database});
    await api.register(shareRoutes, {config, database});
  });
  return app;
};
