import {existsSync} from 'node:fs';
import fastifyStatic from '@fastify/static';
import type {FastifyInstance} from 'fastify';

/** Serves the browser build, which is also what a share link opens. */
export const webAppRoutes = async (
  app: FastifyInstance,
  {webDir}: {webDir: string},
): Promise<void> => {
  if (existsSync(webDir)) {
    await app.register(fastifyStatic, {root: webDir});
    app.get('/s/:id', (_request, reply) => reply.sendFile('index.html'));
  }
};
