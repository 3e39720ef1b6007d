const {execFileSync, spawnSync} = require('node:child_process');
const {expect, test} = require('../support/browser/fixtures');
const {readPicture} = require('../support/browser/pixels');
const {serve, solidPng} = require('../support/servers/serve');
const {squareFile} = require('../support/testFiles');

const savedPng = async app =>
  readPicture((await app.download(() => app.press('Save'))).bytes);

test('a PDF has the page size, the map, the scale bar and the title as text', async ({
  app,
}) => {
  test.skip(Boolean(spawnSync('pdftotext', ['-v']).error), 'Poppler is absent');
  await app.addFile(squareFile('red', '#ff0000'));
  await app.toGlobe();
  await app.tool('Export');
  await app.field('Title').fill('Süd <b>field</b>');
  await app.radio('PDF').click();
  await app.radio('Letter').click();
  const {path} = await app.download(() => app.press('Save'));
  expect(String(execFileSync('pdftotext', [path, '-']))).toContain(
    'Süd <b>field</b>',
  );
  const page = readPicture(
    execFileSync('pdftoppm', ['-png', '-r', '72', path]),
  );
  expect(page).toMatchObject({width: 612, height: 792});
  expect(page.colorAt(306, 396)).toBe('#ff0000');
  expect(page.find('#071952', {top: 732, right: 300}).count).toBeGreaterThan(
    50,
  );
});

test('an export waits for slow tiles, holds the whole view, and names what did not come', async ({
  app,
  running,
}) => {
  let reply = solidPng([0, 255, 255]);
  const server = await running(serve(() => reply));
  const zoomIn = () => app.page.getByTestId('map').locator('canvas').press('=');
  await app.connect('XYZ raster', `${server.url}/{z}/{x}/{y}.png`);
  await app.choose('Use http');
  await app.onLayers();
  await app.toGlobe();
  await app.goTo('0, 0');

  let release;
  reply = new Promise(resolve => (release = resolve));
  await zoomIn();
  await app.tool('Export');
  await expect(app.text('Waiting for the map')).toBeVisible();
  release(solidPng([255, 0, 255]));
  const {left, top, right, bottom} = (await savedPng(app)).find('#ff00ff');
  expect((right - left) / (bottom - top)).toBeCloseTo(390 / 844, 2);
  await app.toGlobe();

  reply = {status: 503};
  await zoomIn();
  await app.tool('Export');
  await expect(app.field('Preview of the page')).toContainText(
    'Not loaded: 127.0.0.1',
  );
});

test('an exported swipe has its divider and the name of each side', async ({
  app,
}) => {
  await app.addFile(squareFile('before', '#ff0000'));
  await app.addFile(squareFile('after', '#0000ff'));
  await app.toGlobe();
  await app.tool('Swipe compare');
  await app.map.drawn();
  await app.tool('Export');
  await expect(app.field('Preview of the page')).toContainText('afterbefore');
  const page = await savedPng(app);
  const [blue, red] = ['#0000ff', '#ff0000'].map(color => page.find(color));
  expect(page.colorAt((blue.right + red.left) / 2, red.y)).toBe('#ffffff');
});
