const {availableParallelism} = require('node:os');
const {defineConfig} = require('@playwright/test');
const {findChromium} = require('./scripts/chromium');

module.exports = defineConfig({
  testDir: '__tests__/browser',
  fullyParallel: true,
  workers: Math.max(2, Math.floor(availableParallelism() / 2)),
  timeout: 180_000,
  expect: {timeout: 30_000},
  reporter: [['list'], ['./__tests__/support/browser/tallyReporter.js']],
  use: {
    viewport: {width: 390, height: 844},
    actionTimeout: 30_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    // Or every test would store the whole app. The offline test allows them again.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    // Camera flights cost many frames under software rendering.
    contextOptions: {reducedMotion: 'reduce'},
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--use-fake-device-for-media-stream',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
});
