import {createReadStream, statSync} from 'node:fs';
import {pipeline} from 'node:stream/promises';
import multipart, {type MultipartFile} from '@fastify/multipart';
import type {FastifyInstance, FastifyRequest} from 'fastify';
import type {ConversionReport} from '../../models/backend';
import {createQueue} from '../convert/queue';
import {MB, UPLOADS_PER_MINUTE} from '../limits';
import {Refusal} from '../refusal';
import {linkBase, type ById, type RouteContext} from './context';

/** Room for the boundaries and headers around the file. */
const FORM_OVERHEAD_BYTES = 16 * 1024;

/** What the disk refuses is the server's fault; the rest is the sender's. */
const refuseBrokenForm = (error: NodeJS.ErrnoException): never => {
  throw error.syscall
    ? error
    : new Refusal(400, 'The upload is not a complete multipart form.');
};

export const convertRoutes = async (
  app: FastifyInstance,
  {config, database}: RouteContext,
): Promise<void> => {
  const {maxFileBytes} = config;
  const queue = createQueue(database, config);
  // Not before: a second start, which finds the port taken, must touch no job.
  app.addHook('onListen', async () => queue.start());
  app.addHook('preClose', queue.stop);
  await app.register(multipart, {limits: {fileSize: maxFileBytes, parts: 10}});

  const tooLarge = () =>
    new Refusal(
      413,
      `The file is larger than the limit of ${maxFileBytes / MB} MB.`,
    );

  const receive = async (request: FastifyRequest): Promise<string> => {
    if (
      Number(request.headers['content-length']) >
      maxFileBytes + FORM_OVERHEAD_BYTES
    ) {
      throw tooLarge();
    }
    const parts = request.files();
    const nextPart = async (): Promise<MultipartFile | undefined> =>
      (await parts.next().catch(refuseBrokenForm)).value;
    const part = await nextPart();
    if (part?.fieldname !== 'file') {
      throw new Refusal(400, 'Send the file in a form field named "file".');
    }
    return queue.add(part.filename ?? '', async file => {
      part.file.once('limit', () => file.destroy());
      await pipeline(part.file, file)
        .catch(refuseBrokenForm)
        .finally(() => {
          if (part.file.truncated) {
            throw tooLarge();
          }
        });
      if (await nextPart()) {
        throw new Refusal(400, 'Send one file, or a zip of several.');
      }
    });
  };

  const findJob = (id: string) => {
    const job = queue.find(id);
    if (!job) {
      throw new Refusal(404, 'This conversion is unknown, or has expired.');
    }
    return job;
  };

  app.post(
    '/convert',
    {config: {rateLimit: {max: UPLOADS_PER_MINUTE}}},
    async request => {
      try {
        return {id: await receive(request)};
      } finally {
        // A sender that is cut short hears no refusal until the rest is taken.
        request.raw.unpipe().resume();
      }
    },
  );

  app.get<ById>(
    '/convert/:id',
    async (request, reply): Promise<ConversionReport> => {
      const {id, status, error, notes, origin} = findJob(request.params.id);
      const url = `${linkBase(config, request)}/convert/${id}/result.geojson`;
      reply.header('cache-control', 'no-store');
      return {
        status,
        url: status === 'done' ? url : null,
        error,
        notes: JSON.parse(notes),
        origin: JSON.parse(origin ?? 'null'),
      };
    },
  );

  app.get<ById>('/convert/:id/result.geojson', async (request, reply) => {
    const {id, status} = findJob(request.params.id);
    if (status !== 'done') {
      throw new Refusal(404, 'This conversion has no result.');
    }
    const file = queue.resultPath(id);
    return reply
      .type('application/geo+json')
      .header('content-length', statSync(file).size)
      .send(createReadStream(file));
  });
};
