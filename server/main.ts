import fastify from 'fastify';
import {messageOf} from '../utils/errors';
import {readConfig} from './config';
import {webAppRoutes} from './routes/webApp';

const start = async () => {
  const config = readConfig(process.env);
  const app = fastify({forceCloseConnections: true});
  await app.register(webAppRoutes, config);
  const url = await app.listen({host: config.host, port: config.port});
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => app.close());
  }
  console.log(`FieldGlobe is at ${url}`);
};

start().catch(error => {
  console.error(messageOf(error));
  process.exit(1);
});
