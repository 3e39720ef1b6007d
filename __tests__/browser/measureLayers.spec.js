const {expect, test} = require('../support/browser/fixtures');
const {box, feature, geoJsonFile} = require('../support/testFiles');

test('a saved measurement is reopened, saved over, copied and shared', async ({
  app,
}) => {
  const extendAndSave = async (point, button) => {
    await app.layerMenu('Fence', 'Edit measurement');
    await app.typePoints(point);
    await app.press('Save');
    await app.press(button);
    await app.press('Exit Measure');
    await app.press('Layers');
  };
  await app.press('Measure');
  await app.typePoints('0, 0', '0, 1');
  await app.press('Save');
  await expect(app.field('Name')).toHaveValue('Line 1');
  await app.field('Name').fill('Fence');
  await app.radio('Violet').click();
  await app.press('Save layer');
  await app.press('Exit Measure');
  await app.map.drawn();
  await app.restart();
  expect((await app.map.picture()).find('#7B2FBE').count).toBeGreaterThan(300);

  await app.press('Layers');
  await extendAndSave('0, 2', 'Save over Fence');
  await extendAndSave('0, 3', 'Save as a copy');
  await expect(app.layers).toHaveText([/^Fence copy334 km/, /^Fence222\.6 km/]);

  await app.layerMenu('Fence', 'Share as a plan or file');
  const geoJson = await app.download(() => app.choose('GeoJSON'));
  expect(JSON.parse(geoJson.bytes).features[0].properties).toEqual({
    name: 'Fence',
    length_m: 222638.982,
  });
  await app.layerMenu('Fence', 'Share as a plan or file');
  const csv = await app.download(() => app.choose('CSV'));
  expect(String(csv.bytes)).toContain(
    'Fence,2,0.000000000,1.000000000,3,111319.491,90,222638.982',
  );
});

test('a tapped polygon has its holes subtracted and its parts summed', async ({
  app,
}) => {
  const parts = [
    [box(11, 48, 11.01, 48.01), box(11.004, 48.004, 11.006, 48.006)],
    [box(11.02, 48, 11.03, 48.01)],
  ];
  await app.addFile(
    geoJsonFile(
      'farm',
      feature('MultiPolygon', parts, {owner: '<b>Co-op</b>'}),
    ),
  );
  await app.toGlobe();
  await app.map.tap([300, 422]);
  // Planimeter: 2 × 827,256.0 − 33,090.2 m² on the sphere.
  await expect(app.sheet).toContainText('Area162.1 ha');
  await expect(app.sheet).toContainText('owner<b>Co-op</b>');
  await expect(app.button('Open in Measure')).toHaveCount(0);
});

test('a tapped line opens as a draft, and Undo brings back the one it replaced', async ({
  app,
}) => {
  await app.press('Measure');
  await app.typePoints('60, 0', '60, 1');
  await app.press('Exit Measure');
  await app.addFile(
    geoJsonFile(
      'road',
      feature('LineString', [
        [0, 0],
        [1, 0],
      ]),
    ),
  );
  await app.toGlobe();
  await app.map.tap([195, 430]);
  await app.choose('Open in Measure');
  await expect(app.headline).toHaveText('111.3 km');
  await app.press('Undo');
  await expect(app.headline).toHaveText('55.80 km');
});

test('a line of over 100,000 vertices is measured, but refused as a draft', async ({
  app,
}) => {
  const vertices = Array.from({length: 100_001}, (_, at) => [at / 100_000, 0]);
  await app.addFile(geoJsonFile('track', feature('LineString', vertices)));
  await app.toGlobe();
  await app.map.tap([195, 422]);
  await expect(app.sheet).toContainText('111.3 km');
  await app.choose('Open in Measure');
  await expect(app.sheet).toContainText('can hold 100,000 vertices');
});
