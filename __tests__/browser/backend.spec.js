const {appDriver} = require('../support/browser/appDriver');
const {expect, test} = require('../support/browser/fixtures');
const {serve} = require('../support/servers/serve');
const {startWms} = require('../support/servers/wms');
const {TOWNS, squareFile} = require('../support/testFiles');

test('a search result flies there and offers a marker, which can be edited and deleted', async ({
  app,
}) => {
  await app.press('Search places or coordinates');
  await app.field('Place or coordinates').fill('paris, texas');
  await app
    .text(/^Paris, Texas/)
    .first()
    .click();
  await app.choose('Drop marker');
  await expect(app.map.readout).toHaveText(/^33\.66\d+, -95\.55\d+$/);

  await app.tool('Markers');
  await app.text('Edit').click();
  await app.field('Name').fill('Depot');
  await app.field('Note').fill('Gate code at the office');
  await app.back();
  await expect(app.sheet).toContainText('Discard your changes?');
  await app.choose('Close');
  await app.press('Save marker');
  await expect(app.button('Fly to Depot')).toBeVisible();
  await app.restart();
  await app.tool('Markers');
  await expect(app.text('Gate code at the office')).toBeVisible();
  await app.press('Delete Depot');
  await app.choose('Delete marker');
  await expect(app.text('No markers yet')).toBeVisible();
});

test('a result stays pinned and named, even Antarctica on the flat map', async ({
  app,
}) => {
  await app.radio('2D').click();
  await app.press('Search places or coordinates');
  await app.field('Place or coordinates').fill('Antarctica');
  await app.text(/^Antarctica$/).click();
  await app.choose('Close');
  await expect(app.map.readout).toHaveText(/^-7\d\./);
  expect(await app.map.colorAt(195, 422)).toBe('#c4161c');
  await expect(app.button('Search places or coordinates')).toHaveText(
    'Antarctica',
  );
  await app.press('Remove the pin');
  await expect.poll(() => app.map.colorAt(195, 422)).not.toBe('#c4161c');
});

test('a bad position is explained, old results go, a late reply replaces no newer one, and offline the text is kept', async ({
  app,
  page,
  context,
}) => {
  const field = app.field('Place or coordinates');
  const held = new Promise(resolve => page.route('**/geocode?q=Oslo', resolve));
  await app.press('Search places or coordinates');
  await field.fill('95, 10');
  await expect(app.text(/latitude is out of range/)).toBeVisible();
  await field.fill('Suva');
  await expect(app.text('Suva, Central, Fiji')).toBeVisible();
  await field.fill('Oslo');
  const slow = await held;
  await expect(app.text('Suva, Central, Fiji')).toHaveCount(0);
  await field.fill('Nairobi');
  await expect(app.text('Nairobi, Nairobi County, Kenya')).toBeVisible();
  await slow.fulfill({
    json: [{name: 'Oslo', lat: 60, lon: 11, bbox: [11, 60, 11, 60]}],
  });
  await page.waitForTimeout(300);
  await expect(app.text('Nairobi, Nairobi County, Kenya')).toBeVisible();

  await context.setOffline(true);
  await field.fill('Lima');
  await expect(app.text(/^Needs connection/)).toBeVisible();
  await expect(field).toHaveValue('Lima');
});

test('a file in another format comes back from the backend as a layer', async ({
  app,
}) => {
  const geometries = [
    [4, 50],
    [6, 52],
  ].map(coordinates => ({type: 'Point', coordinates}));
  const content = JSON.stringify({
    type: 'Topology',
    arcs: [],
    objects: {masts: {type: 'GeometryCollection', geometries}},
  });
  await app.startFile({name: 'masts.topojson', content});
  await app.choose('Convert');
  await expect(app.sheet).toContainText('read as WGS 84');
  await app.choose('OK');
  await expect(app.layers).toContainText('2 features');
  await app.layerMenu('masts', 'Metadata');
  await expect(app.text('masts.topojson')).toBeVisible();
  await app.back();
  await app.toGlobe();
  await expect(app.map.readout).toHaveText('51.000000, 5.000000');
});

test("a link shows a visitor the same view, with what was ticked, leads to the visitor's own map, and can be deleted", async ({
  app,
  browser,
  backend,
  running,
}) => {
  const wms = await running(startWms());
  const files = await running(
    serve(() => ({
      type: 'application/json',
      body: squareFile('', '#0000ff').content,
    })),
  );
  await app.addFile(TOWNS);
  await app.connect('WMS', `${wms.url}?map=fires`);
  await app.choose('Use http');
  await app.addSublayer('Fires');
  await app.startFile({
    name: 'c.json',
    content: JSON.stringify({
      catalog: [{type: 'geojson', name: 'Plot', url: `${files.url}/plot.json`}],
    }),
  });
  await app.press('Add Plot');
  await app.choose('Use http');
  await app.onLayers();
  await app.toGlobe();
  await app.tool('Share');
  await expect(app.text(/^Left out: towns/)).toBeVisible();
  const tick = name => app.page.getByRole('checkbox', {name});
  await expect(tick(`${files.url}/plot.json`)).toBeChecked();
  await expect(tick('?map=fires')).not.toBeChecked();
  await tick('?map=fires').click();
  await app.press('Create link');
  await app.press('Copy link');
  const link = await app.clipboard();
  await app.press('Copy embed code');
  expect(await app.clipboard()).toContain(`<iframe src="${link}"`);
  expect(
    await (await fetch(link.replace('/s/', '/share/'))).text(),
  ).not.toMatch(/towns/);
  await expect(
    app.page.frameLocator('iframe').getByTestId('readout'),
  ).toHaveText('0.500000, 0.500000');
  await app.back();

  const visitor = appDriver(await browser.newPage(), backend.url);
  await visitor.open();
  await visitor.addFile(TOWNS);
  await visitor.toGlobe();
  await visitor.open(link);
  await visitor.choose('Use http');
  await expect.poll(() => visitor.map.colorAt(195, 422)).toBe('#0000ff');
  expect(await visitor.map.colorAt(20, 422)).toBe('#ff0000');
  await expect(visitor.text(/shared view is temporary/)).toBeVisible();
  await visitor.press('Open my own map');
  await expect(visitor.map.readout).toHaveText('51.000000, 11.000000');
  await visitor.press('Layers');
  await expect(visitor.layers).toHaveText([/^towns/]);

  await app.tool('Share');
  await app.page.getByRole('button', {name: /^Delete the link/}).click();
  await app.choose('Delete link');
  await expect(app.text('Your links')).toHaveCount(0);
  await visitor.page.goto(link);
  await expect(visitor.text(/^No shared map has this link/)).toBeVisible();
  await expect(visitor.button('Open my own map')).toBeVisible();
  await visitor.page.close();
});

test('a link made with the time slider open shows the same time', async ({
  app,
  running,
}) => {
  const features = [1, 2, 3, 4, 5].map(day => ({
    type: 'Feature',
    properties: {date: `2024-03-0${day}`},
    geometry: {type: 'Point', coordinates: [day, 48]},
  }));
  const body = JSON.stringify({type: 'FeatureCollection', features});
  const {url} = await running(serve(() => ({type: 'application/json', body})));
  await app.startFile({
    name: 'c.json',
    content: JSON.stringify({catalog: [{type: 'geojson', name: 'Owls', url}]}),
  });
  await app.press('Add Owls');
  await app.choose('Use http');
  await app.layerMenu('Owls', /^Time/);
  await app.slide(/./, 0.5);
  await app.tool('Share');
  await app.press('Create link');
  await app.press('Copy link');

  await app.open(await app.clipboard());
  await app.choose('Use http');
  await expect(app.text(/^2024-03-03$/)).toBeVisible();
});
