const {spawn} = require('node:child_process');
const {once} = require('node:events');
const {mkdtempSync, rmSync} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {createInterface} = require('node:readline');

const root = path.join(__dirname, '../../..');

/**
 * Starts the real backend on a free loopback port. With no `dataDir` it gets a
 * temporary one, which `stop` removes. `stop` gives the exit code. A `wrapper`
 * is a command that ends by running the server in its own place.
 */
exports.startBackend = async ({dataDir, env, wrapper = []} = {}) => {
  const folder = dataDir ?? mkdtempSync(path.join(tmpdir(), 'fieldglobe-'));
  const [command, ...args] = [...wrapper, process.execPath, 'server/cli.js'];
  const child = spawn(command, args, {
    cwd: root,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: folder,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    const [code] = await exited;
    if (!dataDir) {
      rmSync(folder, {recursive: true, force: true});
    }
    return code;
  };

  for await (const line of createInterface(child.stdout)) {
    const [url] = /http:\/\/\S+/.exec(line) ?? [];
    if (url) {
      return {url, stop};
    }
  }
  throw new Error(`The backend ended with code ${await stop()} on start-up.`);
};
