import {createHash} from 'node:crypto';
import type {FastifyError, FastifyInstance} from 'fastify';
import type {ShareLink} from '../../models/backend';
import {snapshotSchema} from '../../models/snapshot';
import {MAX_SNAPSHOT_BYTES, MB, SHARES_PER_MINUTE} from '../limits';
import {newId} from '../newId';
import {parseInput, Refusal} from '../refusal';
import {linkBase, type ById, type RouteContext} from './context';

const hashOf = (key: string): string =>
  createHash('sha256').update(key).digest('base64url');

export const shareRoutes = async (
  app: FastifyInstance,
  {config, database}: RouteContext,
): Promise<void> => {
  const insert = database.prepare('INSERT INTO shares VALUES (?, ?, ?, ?)');
  const select = database
    .prepare<[string], string>('SELECT snapshot FROM shares WHERE id = ?')
    .pluck();
  const remove = database.prepare(
    'DELETE FROM shares WHERE id = ? AND deleteKeyHash = ?',
  );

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
      const [id, deleteKey] = [newId(), newId()];
      insert.run(
        id,
        JSON.stringify(snapshot),
        new Date().toISOString(),
        hashOf(deleteKey),
      );
      return {id, url: `${linkBase(config, request)}/s/${id}`, deleteKey};
    },
  );

  app.get<ById>('/share/:id', async (request, reply) => {
    const snapshot = select.get(request.params.id);
    if (!snapshot) {
      throw new Refusal(
        404,
        'No shared map has this link. It may have been deleted, or copied only in part.',
      );
    }
    return reply
      .type('application/json')
      .header('cache-control', 'no-store')
      .send(snapshot);
  });

  // A link that is already gone counts as deleted, so a retry succeeds.
  app.delete<ById>('/share/:id', async ({params: {id}, headers}) => {
    remove.run(id, hashOf(String(headers['x-delete-key'])));
    if (select.get(id)) {
      throw new Refusal(403, 'Only the maker of a link can delete it.');
    }
    return {};
  });
};
