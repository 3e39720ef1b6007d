const {expect, test} = require('../support/browser/fixtures');
const {readPicture} = require('../support/browser/pixels');
const {startWms} = require('../support/servers/wms');
const {
  SHIFTS,
  TOWNS,
  mbtilesFile,
  squareFile,
} = require('../support/testFiles');

const CENTRE = [195, 422];
const NAVY = '#071952';

const addForests = async (app, wms) => {
  await app.connect('WMS', wms.url);
  await app.choose('Use http');
  await expect(app.page.getByRole('checkbox')).toHaveText(['Forests', 'Fires']);
  await app.addSublayer('Forests');
};

test('1. Empty start', async ({app}) => {
  await app.press('Layers');
  await expect(app.text('No layers yet')).toBeVisible();
  await expect(app.button('Add data')).toBeVisible();
});

test('2. GeoJSON import', async ({app}) => {
  await app.addFile(TOWNS);
  await expect(app.layers).toContainText('3 features');
  await app.toGlobe();
  await expect(app.map.readout).toHaveText('51.000000, 11.000000');
  const dots = (await app.map.picture()).find('#E8590C');
  // The extent is taller than wide: it fills most of the room between the controls.
  expect(dots.top).toBeGreaterThan(120);
  expect(dots.bottom).toBeLessThan(690);
  expect(dots.bottom - dots.top).toBeGreaterThan(350);
});

test('3. CSV mapping', async ({app}) => {
  await app.startFile({
    name: 'sites.csv',
    content: 'latitude,longitude,name\n48,11,A\n95,12,B\n49,13,C\n',
  });
  await expect(app.text('2 placed, 1 failed')).toBeVisible();
  await expect(app.text(/^Row 3: .*95/)).toBeVisible();
  await app.press('Add layer');
  await expect(app.layers).toContainText('2 features');
});

test('4. Layer reorder', async ({app}) => {
  await app.addFile(squareFile('red', '#ff0000'));
  await app.addFile(squareFile('blue', '#0000ff'));
  await app.toGlobe();
  expect(await app.map.colorAt(...CENTRE)).toBe('#0000ff');

  await app.press('Layers');
  const {x, y} = await app.button('Drag red').boundingBox();
  await app.map.drag([x + 20, y + 20], [x + 20, y - 130]);
  await expect(app.page.getByTestId('layer-name')).toHaveText(['red', 'blue']);
  await app.toGlobe();
  expect(await app.map.colorAt(...CENTRE)).toBe('#ff0000');
  await app.restart();
  expect(await app.map.colorAt(...CENTRE)).toBe('#ff0000');
});

test('5. Length measurement', async ({app}) => {
  // At zoom 10 a degree is 512 × 2¹⁰ / 360 = 1,456 points.
  const pointsToGo = async () =>
    Math.round((1 - (await app.map.centre()).lon) * 1456);
  await app.goTo('0, 0');
  await app.map.zoomBy(-3);
  await app.press('Measure');
  await app.map.tap(CENTRE);
  while ((await pointsToGo()) > 150) {
    await app.map.pan(300, 0);
  }
  await app.map.tap([CENTRE[0] + (await pointsToGo()), CENTRE[1]]);
  await expect(app.headline).toHaveText('111.3 km');
});

test('6. UTM readout', async ({app}) => {
  await app.map.readout.click();
  await app.goTo('0, 3');
  await expect(app.map.readout).toHaveText('UTM 31N 500000 E 0 N');
});

test('7. Marker and copy', async ({app}) => {
  await app.goTo('-33.8568, 151.2153');
  await app.map.hold(CENTRE);
  await app.choose('Drop marker');
  await app.tool('Markers');
  await app.press('Copy Marker 1');
  await expect(app.text('Copied')).toBeVisible();
  expect(await app.clipboard()).toBe('-33.856800, 151.215300');
});

test('8. WMS service', async ({app, running}) => {
  await addForests(app, await running(startWms()));
  await expect(app.page.getByTestId('layer-name')).toHaveText(['Forests']);
  await expect(app.layers.getByLabel(/^Legend/)).toBeVisible();
  await app.toGlobe();
  expect(await app.map.colorAt(200, 430)).toBe('#00c800');
});

test('9. Offline tiles', async ({app, context, running}) => {
  await addForests(app, await running(startWms()));
  await app.press('Add data');
  await app.radio('Offline tiles').click();
  await app.pick(
    'Choose a tile file',
    mbtilesFile('survey', [...Array(5).fill([0, 0, 255]), [255, 0, 255]]),
  );
  await app.onLayers();
  await app.toGlobe();
  expect(await app.map.colorAt(200, 430)).toBe('#0000ff');

  await context.setOffline(true);
  await app.goTo('20, 20');
  // Beside the pin of the search.
  expect(await app.map.colorAt(CENTRE[0] - 40, CENTRE[1] + 40)).toBe('#ff00ff');
  await expect(
    app.text('Offline. Online layers are unavailable.'),
  ).toBeVisible();
  await app.press('Layers');
  await expect(
    app.layers.filter({hasText: 'Unavailable offline'}),
  ).toContainText(['Forests']);
  await context.setOffline(false);
  await expect(app.text('Unavailable offline')).toHaveCount(0);
});

test('10. Time slider', async ({app}) => {
  const shown = async () => {
    const picture = await app.map.picture();
    return ['#ff0000', '#00ff00', '#0000ff'].filter(
      color => picture.find(color).count > 0,
    );
  };
  await app.addFile(SHIFTS);
  await app.layerMenu('shifts', 'Time settings');
  // Cesium's dot is larger than the map's own.
  await expect
    .poll(async () => (await app.map.picture()).find('#ff0000').count)
    .toBeGreaterThan(130);
  expect(await shown()).toEqual(['#ff0000']);
  await app.slide('Time', 1);
  await expect.poll(shown).toEqual(['#0000ff']);
  await app.slide('Time', 0.55);
  await expect.poll(shown).toEqual(['#00ff00']);
});

test('11. PNG export', async ({app}) => {
  const exported = async title => {
    await app.field('Title').fill(title);
    const {name, bytes} = await app.download(() => app.press('Save'));
    return {name, ...readPicture(bytes)};
  };
  await app.addFile(squareFile('red', '#ff0000'));
  await app.toGlobe();
  await app.tool('Export');
  const page = await exported('North field');
  expect(page).toMatchObject({
    name: 'North field.png',
    width: 2 * 595,
    height: 2 * 842,
  });
  expect(page.find(NAVY, {bottom: 140}).count).toBeGreaterThan(300);
  expect((await exported('')).find(NAVY, {bottom: 140}).count).toBe(0);

  // The square is 111.32 km wide, so it gives the page's true scale.
  const [square, bar] = [
    page.find('#ff0000'),
    page.find(NAVY, {top: 1564, right: 600}),
  ];
  await expect(app.page.getByLabel('Preview of the page')).toContainText(
    '50 km',
  );
  expect(
    (111.32 * (bar.right - bar.left)) / (square.right - square.left),
  ).toBeCloseTo(50, 0);
});

test('12. Location denied', async ({app}) => {
  await app.press('My location');
  await expect(app.sheet).toContainText('needs your location');
  await app.choose('Open settings');
  await expect(app.sheet).toContainText('address bar');
  await app.choose('OK');
  await app.goTo('1, 2');
  await expect(app.map.readout).toHaveText('1.000000, 2.000000');
});
