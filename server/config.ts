import path from 'node:path';
import {z} from 'zod';
import {MAX_FILE_BYTES} from '../utils/limits';
import {MB} from './limits';
import {parseInput} from './refusal';

const amount = (fallback: number) =>
  z.coerce.number().positive().default(fallback);

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(8787),
  DATA_DIR: z.string().default('data'),
  WEB_DIR: z.string().default(path.join(__dirname, '../dist/web')),
  PUBLIC_URL: z.url({protocol: /^https?$/}).optional(),
  TRUST_PROXY: z.string().optional(),
  MAPBOX_TOKEN: z.string().trim().optional(),
  READS_PER_MINUTE: amount(6000),
  MAX_FILE_MB: amount(MAX_FILE_BYTES / MB),
  CONVERT_TIMEOUT_S: amount(300),
  RESULT_LIFETIME_S: amount(3600),
});

/** Every visitor gets the token, so a secret one ("sk.") must stay here. */
const publicToken = (token?: string): string | undefined => {
  if (!token || token.startsWith('pk.')) {
    return token;
  }
  console.warn('MAPBOX_TOKEN is not used: a public token starts with "pk.".');
};

export const readConfig = (env: NodeJS.ProcessEnv) => {
  const given = Object.entries(env).filter(([, value]) => value);
  const values = parseInput(settings, Object.fromEntries(given));
  return {
    host: values.HOST,
    port: values.PORT,
    dataDir: path.resolve(values.DATA_DIR),
    webDir: path.resolve(values.WEB_DIR),
    publicUrl: values.PUBLIC_URL?.replace(/\/+$/, ''),
    trustProxy: values.TRUST_PROXY,
    mapboxToken: publicToken(values.MAPBOX_TOKEN),
    readsPerMinute: values.READS_PER_MINUTE,
    maxFileBytes: values.MAX_FILE_MB * MB,
    convertTimeoutS: values.CONVERT_TIMEOUT_S,
    resultLifetimeS: values.RESULT_LIFETIME_S,
  };
};

export type Config = ReturnType<typeof readConfig>;
