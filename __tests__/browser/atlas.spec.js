const {
  cpSync,
  mkdtempSync,
  readFileSync,
  readdirSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} = require('node:fs');
const {tmpdir} = require('node:os');
const path = require('node:path');
const {startBackend} = require('../support/backend');
const {appDriver} = require('../support/browser/appDriver');
const {expect, test} = require('../support/browser/fixtures');
const {readPicture} = require('../support/browser/pixels');
const {serve, solidPng} = require('../support/servers/serve');
const {TOWNS} = require('../support/testFiles');

const [PAPER, SEA, CITY_NAME, CAPTION] = [
  '#f3f5f0',
  '#b9dde6',
  '#2a3254',
  '#1d6490',
];
const CYAN = '#00ffff';

const pixels = (app, color, area) =>
  expect.poll(async () => (await app.map.picture()).find(color, area).count);

const ownBackend = async env => {
  const {url, stop} = await startBackend({env});
  return {url, close: stop};
};

test('with no token, a small download names a town; closer in come the grid and a hint', async ({
  app,
  page,
  context,
  backend,
  hosts,
}) => {
  const bytes = await page.evaluate(() =>
    performance
      .getEntries()
      .reduce((sum, {transferSize = 0}) => sum + transferSize, 0),
  );
  // The page cannot see what its two workers fetch, which is 0.65 MB.
  expect(bytes).toBeLessThan(2.3e6);

  await app.goTo('Nairobi, Nairobi');
  await app.press('Remove the pin');
  await pixels(app, CITY_NAME, {
    left: 150,
    right: 240,
    top: 330,
    bottom: 450,
  }).toBeGreaterThan(20);

  // This beach is in the atlas's sea.
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 38.63, longitude: -9.235});
  await app.press('My location');
  await expect(app.text('Streets and imagery need')).toBeVisible();
  await pixels(app, CAPTION, {top: 500, bottom: 650}).toBeGreaterThan(20);
  await pixels(app, PAPER).toBeGreaterThan(150_000);
  await app.text('Streets and imagery need').click();
  await app.press('Add a tile address');
  await expect(app.button('Type: XYZ raster')).toBeVisible();
  await app.back();
  await app.toGlobe();
  await app.press('Dismiss the hint');
  await expect(app.text('Streets and imagery need')).toBeHidden();
  expect([...hosts]).toEqual([new URL(backend.url).host]);
});

test('a renamed XYZ basemap is not drawn once another is chosen', async ({
  app,
  running,
}) => {
  const server = await running(serve(() => solidPng([0, 255, 255])));
  await app.connect('XYZ raster', `${server.url}/{z}/{x}/{y}.png`);
  await app.choose('Use http');
  await app.page.getByRole('button', {name: 'Menu for'}).click();
  await app.choose('Rename');
  await app.field('Name').fill(' Aerial ');
  await app.press('Rename');
  await app.onLayers();
  await app.restart();
  await app.press('Basemaps');
  await app.radio('Aerial').click();
  expect(await app.map.colorAt(195, 422)).toBe(CYAN);
  await app.press('Basemaps');
  await app.radio('Blue Marble').click();
  await pixels(app, CYAN).toBe(0);
});

test('Mapbox is credited on screen and on paper, and the atlas stands in when it refuses', async ({
  page,
  context,
  running,
}) => {
  const {type, body} = solidPng([0, 80, 0]);
  let reply = {contentType: type, body};
  await context.route(/mapbox\.com/, route => route.fulfill(reply));
  const {url} = await running(ownBackend({MAPBOX_TOKEN: 'pk.test'}));
  const app = appDriver(page, url);
  await app.open();
  await expect(page.getByRole('img', {name: 'Mapbox'})).toBeVisible();
  await expect(page.getByRole('link')).toHaveText([
    '© Mapbox',
    '© OpenStreetMap',
    'Improve this map',
    '© Maxar',
  ]);

  await app.tool('Export');
  await expect(app.field('Preview of the page')).toContainText(
    'Improve this map (mapbox.com/map-feedback)',
  );
  const sheet = readPicture(
    (await app.download(() => app.press('Save'))).bytes,
  );
  expect(sheet.find('#005000').count).toBeGreaterThan(10_000);
  // The logo lies on the night sky, in the map's lower left corner.
  const {left, bottom} = sheet.find('#071952', {top: 200, bottom: 1560});
  expect(
    sheet.find('#ffffff', {left, top: bottom - 60, right: left + 200, bottom})
      .count,
  ).toBeGreaterThan(1000);
  await app.toGlobe();

  reply = {status: 401, json: {message: 'Not Authorized'}};
  await app.goTo('Lisbon, Portugal');
  await expect(app.text('Satellite is not loading')).toBeVisible();
  await pixels(app, SEA).toBeGreaterThan(10_000);
});

test.describe('after one visit', () => {
  test.use({serviceWorkers: 'allow'});

  test('it starts, imports, measures and exports offline; a new release replaces it', async ({
    page,
    context,
    running,
  }) => {
    const built = path.join(__dirname, '../../dist/web');
    const folder = mkdtempSync(path.join(tmpdir(), 'release-'));
    await running({close: () => rmSync(folder, {recursive: true})});
    for (const name of readdirSync(built)) {
      (name.includes('.') ? cpSync : symlinkSync)(
        `${built}/${name}`,
        `${folder}/${name}`,
      );
    }
    const first = await running(ownBackend({WEB_DIR: folder}));
    const app = appDriver(page, first.url);
    await app.open();
    await app.goTo('Lisbon, Portugal');
    const seen = (await app.map.picture()).find(SEA).count;
    await expect
      .poll(() =>
        page.evaluate(() =>
          caches.match('/basemaps/atlas/8/121/98').then(Boolean),
        ),
      )
      .toBe(true);

    await first.close();
    await (await context.newCDPSession(page)).send('Network.clearBrowserCache');
    await context.setOffline(true);
    await app.restart();
    expect((await app.map.picture()).find(SEA).count / seen).toBeCloseTo(1, 1);

    // Never seen, so drawn from a coarser tile.
    await app.addFile(TOWNS);
    await app.toGlobe();
    await pixels(app, '#e8590c').toBeGreaterThan(100);
    await app.press('Measure');
    await app.typePoints('0, 0', '0, 1');
    await expect(app.headline).toContainText('111.3');
    await pixels(app, SEA).toBeGreaterThan(50_000);
    await app.press('Exit Measure');
    await app.tool('Export');
    await app.radio('PDF').click();
    const {bytes} = await app.download(() => app.press('Save'));
    expect(bytes.toString('latin1')).toMatch(/^%PDF/);

    const rewrite = (name, ...change) =>
      writeFileSync(
        `${folder}/${name}`,
        readFileSync(`${folder}/${name}`, 'utf8').replace(...change),
      );
    rewrite('index.html', '<title>', '<title>Next ');
    rewrite('sw.js', /"index\.html",revision:"/, '$&next');
    await running(ownBackend({WEB_DIR: folder, PORT: new URL(first.url).port}));
    await context.setOffline(false);
    await page.reload();
    await expect
      .poll(() =>
        page.evaluate(() =>
          navigator.serviceWorker
            .getRegistration()
            .then(({waiting}) => Boolean(waiting)),
        ),
      )
      .toBe(true);
    await page.reload({waitUntil: 'commit'});
    await expect(page).toHaveTitle('Next FieldGlobe');
    await app.press('Layers');
    await expect(app.layers).toContainText('3 features');
  });
});
