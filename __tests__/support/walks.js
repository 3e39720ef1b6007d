const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../../../shared/walks/real');

exports.hasRealWalks = existsSync(folder);

/** A recorded loop as the fixes that a device gives, with its reference area. */
exports.realLoop = name => {
  const read = file => readFileSync(path.join(folder, file), 'utf8');
  const rows = read(name)
    .trim()
    .split('\n')
    .slice(1)
    .map(line => line.split(',').map(Number));
  return {
    ...JSON.parse(read('reference.json'))[name],
    fixes: rows.map(([seconds, latitude, longitude, accuracy]) => ({
      coords: {latitude, longitude, accuracy},
      afterMs: 1000 * (seconds - rows[0][0]),
    })),
  };
};
