import type {FastifyError, FastifyReply, FastifyRequest} from 'fastify';
import type {ZodType} from 'zod';
import {DISK_FULL, isDiskFull} from './fullDisk';

/** A request that is turned down, with a sentence for the user. */
export class Refusal extends Error {
  statusCode: number;

  constructor(statusCode: number, message: string) {
    super(message);
    this.statusCode = statusCode;
  }
}

export const parseInput = <Value>(
  schema: ZodType<Value>,
  input: unknown,
): Value => {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [{path, message}] = result.error.issues;
  const where = path.length > 0 ? ` (${path.join('.')})` : '';
  throw new Refusal(400, `${message}${where}.`);
};

export const sendError = (
  error: FastifyError,
  _request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const {statusCode = 500, message} = error;
  if (statusCode !== 500) {
    return reply.code(statusCode).send({error: message});
  }
  console.error(error);
  return isDiskFull(error)
    ? reply.code(507).send({error: DISK_FULL})
    : reply.code(500).send({error: 'The server failed. Try again later.'});
};
