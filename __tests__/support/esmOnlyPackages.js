const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');
const {packages} = require('../../package-lock.json');

/** Packages with no CommonJS build, which Jest must pass through Babel. */
exports.esmOnlyPackages = Object.keys(packages)
  .map(folder => path.join(__dirname, '../..', folder, 'package.json'))
  .filter(existsSync)
  .map(file => JSON.parse(readFileSync(file, 'utf8')))
  .filter(({type}) => type === 'module')
  .filter(({exports = ''}) => !JSON.stringify(exports).includes('"require"'))
  .map(({name}) => name);
