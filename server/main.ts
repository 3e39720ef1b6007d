import {messageOf} from '../utils/errors';
import {createApp} from './app';
import {readConfig} from './config';

const start = async () => {
  const config = readConfig(process.env);
  const app = await createApp(config);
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
