const {expect, test} = require('../support/browser/fixtures');
const {installReceiver} = require('../support/browser/receiver');
const {hasRealWalks, realLoop} = require('../support/walks');

test.skip(!hasRealWalks, 'skipped, since ../shared/walks is absent');

const squareMetresIn = text =>
  Number(/([\d,]+) m²/.exec(text)[1].replace(',', ''));

test('a real walk, with a pause and a reload, gives its area and margin; so does its track', async ({
  app,
  page,
}) => {
  const {fixes, referenceAreaM2} = realLoop('loop-7.csv');
  const expectArea = areaM2 =>
    expect(Math.abs(areaM2 / referenceAreaM2 - 1)).toBeLessThan(0.04);
  const send = await installReceiver(page);
  const start = Date.now() + 180_000;
  const walk = (from, to) =>
    send(
      fixes
        .slice(from, to)
        .map(({coords, afterMs}) => ({coords, timestamp: start + afterMs})),
    );
  await app.press('Measure');
  await app.radio('Area').click();
  await app.press('Walk');
  await app.press('Start');
  await walk(0, 60);
  await expect(app.aim).toHaveText(/^Recording/);
  await expect(page.getByTestId('task')).toContainText(/The start is \d+ m/);
  expect((await app.map.centre()).lat).toBeCloseTo(
    fixes[59].coords.latitude,
    5,
  );
  await app.press('Pause');
  await app.press('Resume');
  await walk(60, 120);
  const walked = await page.getByTestId('perimeter').innerText();
  await app.map.drawn();
  await app.restart();
  await expect(page.getByTestId('perimeter')).toHaveText(walked);
  await walk(120);
  await app.press('Finish');
  await expect(app.aim).toContainText('1 gap in GPS, joined straight');
  await expect(app.headline).toHaveText(/^[\d,]+ m² ± [\d,]+$/);
  const headline = await app.headline.innerText();

  await app.press('Save');
  await app.press('Save layer');
  await app.press('Exit Measure');
  await app.press('Layers');
  await expect(app.layers).toContainText(headline);
  await app.layerMenu('Area 1', 'Share');
  const file = await app.download(() => app.choose('GeoJSON'));
  const {properties} = JSON.parse(file.bytes).features[0];
  expectArea(properties.area_m2);
  expect(
    properties.area_margin_m2 / headline.split('± ')[1].replace(',', ''),
  ).toBeCloseTo(1, 1);
  await app.toggle('Show Area 1').click();
  await app.back();

  const points = fixes.map(
    ({coords, afterMs}) =>
      `<trkpt lat="${coords.latitude}" lon="${coords.longitude}"><time>${new Date(start + afterMs).toISOString()}</time></trkpt>`,
  );
  await app.addFile({
    name: 'lap.gpx',
    content: `<gpx><trk><trkseg>${points.join('')}</trkseg></trk></gpx>`,
  });
  await app.toGlobe();
  await walk(100, 101);
  await app.press('My location');
  await expect
    .poll(async () => (await app.map.centre()).lat)
    .toBeCloseTo(fixes[100].coords.latitude, 5);
  await app.map.drawn();
  await app.map.tap([195, 422]);
  await expect(app.sheet).toContainText('Encloses');
  await app.choose('Open in Measure');
  expectArea(squareMetresIn(await app.headline.innerText()));
  await app.press('Undo');
  await app.radio('Area').click();
  await app.press('Remove small loops');
  expectArea(squareMetresIn(await app.headline.innerText()));
});
