const {zipSync} = require('fflate');
const {expect, test} = require('../support/browser/fixtures');
const {solidPng} = require('../support/servers/serve');
const {TOWNS, feature, squareFile} = require('../support/testFiles');

const ORANGE = '#E8590C';

const manyPoints = count => ({
  name: 'many.geojson',
  content: JSON.stringify({
    type: 'FeatureCollection',
    features: Array.from({length: count}, (_, at) =>
      feature('Point', [at / count, 0], {at}),
    ),
  }),
});

const storedFolders = page =>
  page.evaluate(async () => {
    const find = async folder => {
      const inner = (await Array.fromAsync(folder.values())).filter(
        ({kind}) => kind === 'directory',
      );
      return folder.name === 'layers'
        ? inner
        : (await Promise.all(inner.map(find))).flat();
    };
    return (await find(await navigator.storage.getDirectory())).length;
  });

test('the table sorts and downloads; the chart and metadata describe the layer', async ({
  app,
  page,
}) => {
  await app.addFile(TOWNS);
  await app.layerMenu('towns', 'Table');
  await app.press('Sort by people');
  await expect(page.getByTestId('table-row')).toContainText([
    '=Cedar',
    'Alder',
    'Birch',
  ]);
  await app.press('Download');
  expect(String((await app.download(() => app.choose('CSV'))).bytes)).toContain(
    '"\'=Cedar",-25,2020-03-01',
  );
  await app.press('Download');
  expect(
    JSON.parse((await app.download(() => app.choose('GeoJSON'))).bytes),
  ).toEqual(JSON.parse(TOWNS.content));
  await app.back();

  await app.layerMenu('towns', 'Chart');
  await app.radio('Bar').click();
  await expect(page.getByTestId('chart-row')).toHaveText([
    '1. Birch10,000',
    '2. Alder900',
    '3. =Cedar-25',
  ]);
  await app.back();
  await app.layerMenu('towns', 'Metadata');
  for (const fact of [
    'towns.geojson',
    'EPSG:4326',
    '50.000000, 10.000000',
    '52.000000, 12.000000',
  ]) {
    await expect(app.text(fact)).toBeVisible();
  }
});

test('the table comes in pages of 100', async ({app, page}) => {
  await app.addFile(manyPoints(130));
  await app.layerMenu('many', 'Table');
  await app.press('Next page');
  await expect(app.text('101–130 of 130')).toBeVisible();
  await expect(page.getByTestId('table-row').first()).toHaveText('100');
});

test('a layer is faded, hidden and removed with its files', async ({
  app,
  page,
}) => {
  const colorAfter = async change => {
    await change();
    await app.toGlobe();
    const color = await app.map.colorAt(195, 422);
    await app.press('Layers');
    return color;
  };
  await app.addFile(squareFile('black', '#000000'));
  const faded = await colorAfter(() => app.slide('Opacity of black', 0.51));
  const hidden = await colorAfter(() => app.toggle('Show black').click());
  expect(
    parseInt(faded.slice(5), 16) / parseInt(hidden.slice(5), 16),
  ).toBeCloseTo(0.5, 1);
  expect(await storedFolders(page)).toBe(1);
  await app.layerMenu('black', 'Remove');
  await app.choose('Remove layer');
  await expect(app.text('No layers yet')).toBeVisible();
  expect(await storedFolders(page)).toBe(0);
});

test('ambiguous dates are asked about, and the slider then plays through them', async ({
  app,
  page,
}) => {
  await app.startFile({
    name: 'visits.csv',
    content:
      'Visits\r\n\r\nlat;Long;date\r\n48,1;11,5;03/04/2020\r\n48,1;11,6;04/04/2020\r\n',
  });
  await app.press('Add layer');
  await expect(app.sheet).toContainText('above the header were skipped');
  await app.choose('OK');
  await app.layerMenu('visits', 'Time settings');
  await app.choose('Day first');
  await app.radio('1 day').click();
  await expect(page.getByTestId('moment')).toHaveText('2020-04-03');
  expect((await app.map.picture()).find(ORANGE).x).toBeLessThan(100);
  await app.press('Play');
  await page.waitForFunction(
    () =>
      document.querySelector('[data-testid=moment]').textContent ===
      '2020-04-04',
  );
  await app.press('Pause');
  await app.slide('Time', 1);
  expect((await app.map.picture()).find(ORANGE).x).toBeCloseTo(314, -1);
});

test('a CSV joins to countries, or to zip codes through the backend', async ({
  app,
}) => {
  await app.startFile({
    name: 'sales.csv',
    content: 'country,office\nIvory Coast,2110\nAtlantis,02110\n',
  });
  await expect(app.text('1 placed, 1 failed')).toBeVisible();
  await expect(app.text(/Row 3: "Atlantis"/)).toBeVisible();
  await app.press('Region column: country');
  await app.choose('office');
  await app.radio('US zip code').click();
  await expect(app.text('2 placed, 0 failed')).toBeVisible();
  await app.press('Add layer');
  await app.onLayers();
  await app.toGlobe();
  expect(await app.map.centre()).toEqual({
    lat: expect.closeTo(42.36, 1),
    lon: expect.closeTo(-71.05, 1),
  });
});

test('a KMZ keeps its icon across a restart, and its description is text', async ({
  app,
}) => {
  const kml = `<kml><Placemark><description><![CDATA[<b>Deep</b> well]]></description>
    <Style><IconStyle><Icon><href>icons/well.png</href></Icon></IconStyle></Style>
    <Point><coordinates>5,5</coordinates></Point></Placemark></kml>`;
  const content = zipSync({
    'doc.kml': Buffer.from(kml),
    'icons/well.png': solidPng([255, 0, 255], 64).body,
  });
  await app.addFile({name: 'wells.kmz', content});
  await app.toGlobe();
  await app.restart();
  expect(await app.map.colorAt(205, 412)).toBe('#ff00ff');
  await app.map.tap([195, 422]);
  await expect(app.sheet).toContainText('descriptionDeep well');
});

test('a broken file, Cancel and full storage each leave nothing behind', async ({
  app,
  page,
  context,
  backend,
}) => {
  await app.startFile({...TOWNS, content: TOWNS.content.slice(0, -40)});
  await expect(app.sheet).toContainText(
    /Could not open towns\.geojson.*(ends|cut)/,
  );
  await app.choose('OK');

  await app.pick('Choose a file', manyPoints(400_000));
  await app.button('Cancel').dispatchEvent('click');
  await expect(app.button('Cancel')).toHaveCount(0);

  const devtools = await context.newCDPSession(page);
  await devtools.send('Storage.overrideQuotaForOrigin', {
    origin: backend.url,
    quotaSize: 3e6,
  });
  await app.pick('Choose a file', manyPoints(100_000));
  await expect(app.sheet).toContainText(/storage|space/i);
  await devtools.send('Storage.overrideQuotaForOrigin', {origin: backend.url});
  await app.restart();
  await app.press('Layers');
  await expect(app.text('No layers yet')).toBeVisible();
  expect(await storedFolders(page)).toBe(0);
});

test('regions are shaded by the chosen column, and a tap counts their rows', async ({
  app,
}) => {
  await app.startFile({
    name: 'sales.csv',
    content: 'state,shops,sales\nColorado,1,900\nColorado,1,700\nUtah,5,20\n',
  });
  await app.press('Shade by: shops');
  await app.choose('sales');
  await app.press('Add layer');
  await expect(app.layers).toContainText('Mean sales:Under 800800 or more');
  await app.toGlobe();
  // The darkest red, over a tenth of the basemap.
  expect(await app.map.colorAt(270, 422)).toMatch(/^#[bc].[01].[23].$/);
  await app.map.tap([270, 422]);
  await expect(app.sheet).toContainText('2 rows, whose mean sales is 800');
});

test('files that are dropped on the map are added in turn', async ({
  app,
  page,
}) => {
  const dataTransfer = await page.evaluateHandle(() => {
    const dropped = new DataTransfer();
    dropped.items.add(new File(['lat,lon\n48,11\n49,12'], 'wells.csv'));
    dropped.items.add(
      new File(['<gpx><wpt lat="48" lon="11"/></gpx>'], 'gate.gpx'),
    );
    return dropped;
  });
  await page.getByTestId('map').dispatchEvent('drop', {dataTransfer});
  await app.press('Add layer');
  await expect(app.layers).toHaveText([/^gate1 feature/, /^wells2 features/]);
});
