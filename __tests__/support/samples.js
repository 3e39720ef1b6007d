const {existsSync, readFileSync} = require('node:fs');
const path = require('node:path');

const folder = path.join(__dirname, '../../../shared/samples');
const samplePath = name => path.join(folder, name);
const hasSamples = existsSync(samplePath('manifest.json'));

/** The manifest's entries for the given sample folders. */
const samplesOf = (...kinds) =>
  hasSamples
    ? JSON.parse(readFileSync(samplePath('manifest.json'), 'utf8')).filter(
        sample => kinds.includes(sample.path.split('/')[0]),
      )
    : [];

const describeWithSamples = (title, body) =>
  hasSamples
    ? describe(title, body)
    : test.todo(`${title}: skipped, since ../shared/samples is absent`);

module.exports = {describeWithSamples, hasSamples, samplePath, samplesOf};
