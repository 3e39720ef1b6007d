import path from 'node:path';

export interface Config {
  host: string;
  port: number;
  dataDir: string;
  webDir: string;
}

export const readConfig = (env: NodeJS.ProcessEnv): Config => ({
  host: env.HOST || '127.0.0.1',
  port: Number(env.PORT || 8787),
  dataDir: path.resolve(env.DATA_DIR || 'data'),
  webDir: path.resolve(env.WEB_DIR || path.join(__dirname, '../dist/web')),
});
