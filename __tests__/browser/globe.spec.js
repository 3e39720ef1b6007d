const {expect, test} = require('../support/browser/fixtures');
const {SHIFTS, TOWNS} = require('../support/testFiles');

const SPACE = '#071952';

test('the mode, basemap and camera survive a restart', async ({app}) => {
  await expect(app.radio('3D terrain coming later')).toBeDisabled();
  expect(await app.map.colorAt(10, 220)).toBe(SPACE);
  await app.radio('2D').click();
  await app.press('Basemaps');
  await app.radio('ETOPO1 relief').click();
  await app.map.pan(80, 0);
  const [centre, color] = [
    await app.map.centre(),
    await app.map.colorAt(10, 220),
  ];
  expect(color).not.toBe(SPACE);
  await app.restart();
  await expect(app.text('NOAA ETOPO1')).toBeVisible();
  expect([await app.map.centre(), await app.map.colorAt(10, 220)]).toEqual([
    centre,
    color,
  ]);
});

test('the compass turns the map back to north', async ({app}) => {
  await app.goTo('0, 0');
  await app.map.drag([100, 600], [220, 600], 'right');
  await app.map.pan(100, 0);
  const {lat} = await app.map.centre();
  expect(Math.abs(lat)).toBeGreaterThan(0.001);
  await app.press('Face north');
  await app.map.pan(100, 0);
  expect((await app.map.centre()).lat).toBe(lat);
});

test('a tap beside the globe places nothing', async ({app}) => {
  await app.press('Measure');
  await app.map.tap([20, 200], [195, 400]);
  await expect(app.aim).toHaveText('1 point');
});

test('a second tab says so, and works once the first is closed', async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.addFile(TOWNS);
  const second = await context.newPage();
  await second.goto(backend.url);
  await expect(second.getByRole('alert')).toContainText('another tab');
  await page.close();
  await second.getByRole('button', {name: 'Try again'}).click();
  await second.getByRole('button', {name: 'Layers'}).click();
  await expect(second.getByTestId('layer')).toContainText('3 features');
});

test('with no token and no online layer, only the backend is contacted', async ({
  app,
  backend,
  hosts,
}) => {
  await app.addFile(SHIFTS);
  await app.toGlobe();
  await expect
    .poll(async () => (await app.map.picture()).find('#ff0000').count)
    .toBeGreaterThan(130);
  await app.map.hold([195, 500]);
  await app.choose("What's here?");
  await expect(app.sheet).toContainText('Germany');
  await app.choose('Drop marker');
  await app.tool('Export');
  await app.radio('PDF').click();
  await app.download(() => app.press('Save'));
  expect([...hosts]).toEqual([new URL(backend.url).host]);
});
