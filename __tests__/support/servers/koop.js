const {fork} = require('node:child_process');
const {once} = require('node:events');

const WELLS = Array.from({length: 5300}, (_well, index) => ({
  type: 'Feature',
  properties: {number: index + 1, name: `Well ${index + 1}`},
  geometry: {
    type: 'Point',
    coordinates: [10 + (index % 100) / 100, 50 + Math.floor(index / 100) / 100],
  },
}));

const runKoop = () => {
  const Koop = require('@koopjs/koop-core');
  class Model {
    async getData({params}) {
      const idField = params.id === 'keyed' ? 'number' : undefined;
      return {
        type: 'FeatureCollection',
        features: WELLS,
        metadata: {name: 'Wells', idField},
      };
    }
  }
  const koop = new Koop({logLevel: 'error'});
  koop.register({type: 'provider', name: 'wells', version: '1', Model});
  const server = koop.server.listen(0, '127.0.0.1', () =>
    process.send(server.address().port),
  );
  process.on('disconnect', () => process.exit());
};

/** A real Koop with the wells twice: keyed by their number, and by its own hashes. */
const startKoop = async () => {
  const child = fork(module.filename, {
    silent: true,
    env: {SUPPRESS_NO_CONFIG_WARNING: 'y'},
  });
  const [port] = await once(child, 'message');
  const url = `http://127.0.0.1:${port}/wells/rest/services`;
  return {
    url: `${url}/keyed/FeatureServer`,
    hashedUrl: `${url}/hashed/FeatureServer`,
    close: () => child.kill() && once(child, 'close'),
  };
};

if (require.main === module) {
  runKoop();
}

module.exports = {startKoop, WELLS};
