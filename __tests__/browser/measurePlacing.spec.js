const {expect, test} = require('../support/browser/fixtures');
const {feature, geoJsonFile} = require('../support/testFiles');

// At 0,0 and zoom 13, 100 points are 0.00858°: 955.5 m east or 949.1 m north.
const [A, B, C] = [
  [195, 422],
  [295, 422],
  [295, 322],
];

const measuring = async (app, ...taps) => {
  await app.goTo('0, 0');
  await app.press('Measure');
  await app.map.tap(...taps);
};

test('a tap shows a handle at once, and the same spot again adds nothing', async ({
  app,
}) => {
  await measuring(app, B);
  expect(await app.map.colorAt(B[0] + 5, B[1])).toBe('#ffffff');
  await app.map.tap([B[0] + 20, B[1]]);
  await expect(app.text('Point 1')).toBeVisible();
  await app.radio('Area').click();
  await expect(app.text('Add 2 more points for an area')).toBeVisible();
  await app.map.tap(C, C, A);
  await expect(app.aim).toHaveText('3 points');
  await expect(app.headline).toHaveText('45.54 ha');
});

test('undo and redo cover taps, the mode switch and Clear, also after a restart', async ({
  app,
}) => {
  await measuring(app, A, B, C);
  await app.restart();
  await expect(app.headline).toHaveText('1.905 km');
  expect(await app.map.colorAt(C[0] + 5, C[1])).toBe('#ffffff');
  await app.press('Undo');
  await expect(app.headline).toHaveText('955.5 m');
  expect(await app.map.colorAt(C[0] + 5, C[1])).not.toBe('#ffffff');

  await app.press('Redo');
  await app.radio('Area').click();
  await app.press('Clear');
  await app.press('Exit Measure');
  await app.press('Measure');
  await expect(app.text('Tap the map to start')).toBeVisible();
  await app.press('Undo');
  await expect(app.headline).toHaveText('45.54 ha');
  await app.press('Undo');
  await expect(app.headline).toHaveText('1.905 km');
});

test('the mouse previews the next side and closes a line, and keys edit it', async ({
  app,
  page,
}) => {
  await measuring(app, A, B);
  await page.mouse.move(...C);
  await expect(app.aim).toHaveText('+949.1 m at 0.0° · Total 1.905 km');
  await app.map.tap(C, A);
  await expect(app.headline).toHaveText('3.251 km');
  await page.keyboard.press('Control+z');
  await app.map.tap(A);
  await page.keyboard.press('Escape');
  await expect(app.text('Point 1')).toHaveCount(0);
  await app.map.tap(A);
  await page.keyboard.press('Delete');
  await expect(app.headline).toHaveText('949.1 m');
  await page.keyboard.press('Control+z');
  await expect(app.headline).toHaveText('1.905 km');
  await page.keyboard.press('Control+Shift+z');
  await expect(app.headline).toHaveText('949.1 m');
});

test('the crosshair has a rubber band and live figures', async ({app}) => {
  await measuring(app);
  await app.press('Add at the crosshair');
  await app.map.pan(100, 0);
  await expect(app.aim).toHaveText('+955.5 m at 90.0° · Total 955.5 m');
  const band = {left: 110, right: 170, top: 418, bottom: 426};
  expect((await app.map.picture()).find('#071952', band).count).toBeGreaterThan(
    20,
  );
  await app.press('Add at the crosshair');
  await expect(app.headline).toHaveText('955.5 m');
});

test('a midpoint becomes a vertex, which moves under the crosshair in one step', async ({
  app,
}) => {
  await measuring(app, [95, 422], B, A);
  await expect(app.aim).toHaveText('3 points');
  await app.press('Move point');
  await app.map.pan(0, -60);
  await app.map.pan(0, -40);
  await expect(app.aim).toHaveText('Total 2.693 km');
  await app.press('Place at the crosshair');
  await expect(app.headline).toHaveText('2.693 km');
  await app.press('Undo');
  await expect(app.headline).toHaveText('1.911 km');
  await expect(app.aim).toHaveText('3 points');
});

test('GPS explains a refusal, and otherwise adds the position with its accuracy', async ({
  app,
  context,
}) => {
  await app.press('Measure');
  await app.press('Add at my GPS position');
  await expect(app.button('Open settings')).toBeVisible();
  await app.choose('Close');
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({latitude: 60, longitude: 0, accuracy: 7});
  await app.press('Add at my GPS position');
  await expect(app.text('Point at your position, ±7 m')).toBeVisible();
  await context.setGeolocation({latitude: 60, longitude: 1, accuracy: 3});
  await app.press('Add at my GPS position');
  await expect(app.headline).toHaveText('55.80 km');
});

test('typed coordinates may mix forms; a bad line is named and the text kept', async ({
  app,
  page,
}) => {
  const text = page.getByRole('textbox');
  await app.press('Measure');
  await app.press('Type coordinates');
  await text.fill('0, 1\n95, 2');
  await app.press('Add points');
  await expect(app.text(/^Line 2 \("95, 2"\)/)).toBeVisible();
  await app.back();
  await app.press('Type coordinates');
  await expect(text).toHaveValue('0, 1\n95, 2');
  await app.back();
  await app.typePoints('0, 1', '0°00\'00"N 2°00\'00"E', '31N 500000 0');
  await expect(app.headline).toHaveText('222.6 km');
});

test('taps and the crosshair snap to a layer, with a cue, until that is turned off', async ({
  app,
}) => {
  await app.addFile(
    geoJsonFile(
      'posts',
      feature('Point', [0, 0]),
      feature('Point', [0.009, 0]),
    ),
  );
  await app.toGlobe();
  await measuring(app, [200, 427]);
  await app.map.pan(100, 0);
  await expect(app.aim).toHaveText(
    '+1.002 km at 90.0° · Total 1.002 km · Snapped',
  );
  expect((await app.map.picture()).find('#E0159C').x).toBeCloseTo(200, -0.5);
  await app.toggle('Snap to layers').click();
  await app.press('Add at the crosshair');
  await expect(app.headline).toHaveText('955.5 m');
});
