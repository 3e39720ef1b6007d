import type {Database} from 'better-sqlite3';
import type {FastifyRequest} from 'fastify';
import type {Config} from '../config';

export interface RouteContext {
  config: Config;
  database: Database;
}

export interface ById {
  Params: {id: string};
}

/** With no PUBLIC_URL, a link uses the address by which the caller came. */
export const linkBase = (config: Config, request: FastifyRequest): string =>
  config.publicUrl ?? `${request.protocol}://${request.host}`;
