const {expect, test} = require('@playwright/test');
const {startBackend} = require('../backend');
const {appDriver} = require('./appDriver');

exports.expect = expect;

exports.test = test.extend({
  backend: [
    async ({}, provide) => {
      const backend = await startBackend();
      await provide(backend);
      await backend.stop();
    },
    {scope: 'worker'},
  ],

  /** Every host that the page has asked for anything. */
  hosts: async ({context}, provide) => {
    const hosts = new Set();
    context.on(
      'request',
      request =>
        request.url().startsWith('http') &&
        hosts.add(new URL(request.url()).host),
    );
    await provide(hosts);
  },

  /** A fresh install, open on the globe. */
  app: async ({page, backend, hosts}, provide) => {
    const crashes = [];
    page.on('pageerror', error => crashes.push(error.stack));
    const app = appDriver(page, backend.url);
    await app.open();
    await provide(app);
    expect(crashes).toEqual([]);
    expect([...hosts].filter(host => !host.startsWith('127.0.0.1:'))).toEqual(
      [],
    );
  },

  /** Closes a server that the test starts. */
  running: async ({}, provide) => {
    const servers = [];
    await provide(async starting => servers[servers.push(await starting) - 1]);
    await Promise.all(servers.map(server => server.close()));
  },
});
