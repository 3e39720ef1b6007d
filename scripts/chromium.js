const {existsSync} = require('node:fs');
const path = require('node:path');
const {chromium} = require('@playwright/test');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, a browser on the PATH, or Playwright's own. */
const findChromium = () =>
  [
    process.env.CHROMIUM_PATH ?? '',
    ...(process.env.PATH ?? '')
      .split(path.delimiter)
      .flatMap(folder => NAMES.map(name => path.join(folder, name))),
    chromium.executablePath(),
  ].find(existsSync);

module.exports = {findChromium};
