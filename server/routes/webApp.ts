import {existsSync} from 'node:fs';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';
import type {Config} from '../config';

/** Serves the browser build, which is also what a share link opens. */
export const webAppRoutes = async (
  app: FastifyInstance,
  {webDir, mapboxToken}: Config,
): Promise<void> => {
  app.get('/config.js', (_request, reply) =>
    reply
      .type('text/javascript')
      .header('cache-control', 'no-cache')
      .send(`globalThis.fieldglobeConfig = ${JSON.stringify({mapboxToken})};`),
  );
  if (existsSync(webDir)) {
    await app.register(fastifyStatic, {root: webDir, preCompressed: true});
    app.get('/s/*', (_request, reply) => reply.sendFile('index.html'));
  }
};
