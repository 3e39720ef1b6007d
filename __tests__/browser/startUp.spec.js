const {expect, test} = require('../support/browser/fixtures');

const features = Array.from({length: 2500}, (_feature, index) => ({
  type: 'Feature',
  properties: {text: 'x'.repeat(1000)},
  geometry: {type: 'Point', coordinates: [index / 100, 0]},
}));

test('with broken settings and no room left, the app opens, and a layer can be exported and removed', async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.addFile({
    name: 'big.geojson',
    content: JSON.stringify({type: 'FeatureCollection', features}),
  });
  await page.evaluate(() =>
    localStorage.setItem('fieldglobe.settings', '{"units":"met'),
  );
  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: backend.url,
    quotaSize: 1000,
  });

  await app.restart();
  await app.press('Layers');
  await app.layerMenu('big', 'Table');
  await app.press('Download');
  const {bytes} = await app.download(() => app.choose(/^GeoJSON/));
  expect(JSON.parse(bytes).features).toHaveLength(features.length);
  await app.back();
  await app.layerMenu('big', 'Remove');
  await app.choose('Remove layer');
  await expect(app.text('No layers yet')).toBeVisible();
});
