import type {FastifyError, FastifyInstance} from 'fastify';
import type {ShareLink} from '../../models/backend';
import {snapshotSchema} from '../../models/snapshot';
import {MAX_SNAPSHOT_BYTES, MB, SHARES_PER_MINUTE} from '../limits';
import {newId} from '../newId';
import {parseInput, Refusal} from '../refusal';
import {linkBase, type ById, type RouteContext} from './context';

export const shareRoutes = async (
  app: FastifyInstance,
  {config, database}: RouteContext,
): Promise<void> => {
  const insert = database.prepare('INSERT INTO shares VALUES (?, ?, ?)');
  const select = database
    .prepare<[string], string>('SELECT snapshot FROM shares WHERE id = ?')
    .pluck();

  app.setErrorHandler((error: FastifyError) => {
    throw error.statusCode === 413
      ? new Refusal(
          413,
          `A link holds at most ${MAX_SNAPSHOT_BYTES / MB} MB. Remove some layers and try again.`,
        )
      : error;
  });

  app.post(
    '/share',
    {
      bodyLimit: MAX_SNAPSHOT_BYTES,
      config: {rateLimit: {max: SHARES_PER_MINUTE}},
    },
    async (request): Promise<ShareLink> => {
      const snapshot = parseInput(snapshotSchema, request.body);
      const id = newId();
      insert.run(id, JSON.stringify(snapshot), new Date().toISOString());
      return {id, url: `${linkBase(config, request)}/s/${id}`};
    },
  );

  app.get<ById>('/share/:id', async (request, reply) => {
    const snapshot = select.get(request.params.id);
    if (!snapshot) {
      throw new Refusal(404, 'No shared map has this link.');
    }
    return reply.type('application/json').send(snapshot);
  });
};
