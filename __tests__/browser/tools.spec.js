const {expect, test} = require('../support/browser/fixtures');
const {squareFile} = require('../support/testFiles');

test('a swipe shows one layer on each side, in step and to a tap, and persists', async ({
  app,
}) => {
  const sides = async () => {
    const picture = await app.map.picture();
    return ['#0000ff', '#ff0000'].map(color => picture.find(color));
  };
  await app.addFile(squareFile('red', '#ff0000'));
  await app.addFile(squareFile('blue', '#0000ff'));
  await app.toGlobe();
  await app.tool('Swipe compare');
  await app.map.drawn();
  await app.map.drag([195, 422], [120, 422]);
  await app.map.pan(0, -40);
  for (const step of [() => {}, app.restart]) {
    await step();
    const [blue, red] = await sides();
    expect([blue.right, red.left]).toEqual([
      expect.closeTo(120, -1.4),
      expect.closeTo(120, -1.4),
    ]);
    expect(red.top).toBe(blue.top);
  }
  for (const [x, name] of [
    [95, 'blue'],
    [200, 'red'],
  ]) {
    await app.map.tap([x, 480]);
    await expect(app.sheet).toContainText(name);
    await app.choose('Close');
  }
  await app.press('Right: red');
  await app.choose('blue');
  await expect(app.button('Left: red')).toBeVisible();
  await app.press('Left: red');
  await app.choose('Basemap');
  expect((await sides()).map(({count}) => count > 0)).toEqual([true, false]);
});

test('Zoom to extent is clear of the controls, though the phone turned on another screen', async ({
  app,
  page,
}) => {
  await app.addFile(squareFile('red', '#ff0000'));
  await page.setViewportSize({width: 844, height: 390});
  await app.layerMenu('red', 'Zoom to extent');
  await expect(async () => {
    const {top, bottom} = (await app.map.picture()).find('#ff0000');
    const compass = await app.button('Face north').boundingBox();
    expect(top).toBeGreaterThan(compass.y + compass.height);
    expect(bottom).toBeLessThan((await app.map.readout.boundingBox()).y);
    expect(bottom - top).toBeGreaterThan(60);
  }).toPass({timeout: 30_000});
});

test.describe('with location allowed', () => {
  // Magnetic north lies about 15° east of true north in Seattle (NOAA).
  test.use({
    permissions: [
      'geolocation',
      'camera',
      'accelerometer',
      'gyroscope',
      'magnetometer',
    ],
    geolocation: {latitude: 47.6, longitude: -122.3, accuracy: 80},
  });

  test('My location shows a dot in its accuracy circle', async ({app}) => {
    await app.press('My location');
    await expect(app.map.readout).toHaveText('47.600000, -122.300000');
    const picture = await app.map.picture();
    const redAt = x => parseInt(picture.colorAt(x, 422).slice(1, 3), 16);
    expect(picture.colorAt(195, 422)).toBe('#1a73e8');
    // 80 m are 50 points here at zoom 15.
    expect(redAt(195 + 54) - redAt(195 + 46)).toBeGreaterThan(10);
  });

  test('the sensor view works by position alone, then follows a compass from true north', async ({
    app,
    page,
  }) => {
    await app.press('Sensor view');
    await expect(app.text('±80 m')).toBeVisible();
    await expect(app.text('No compass: position only')).toBeVisible();
    await expect(app.map.readout).toHaveText('47.600000, -122.300000');
    await page.evaluate(() =>
      dispatchEvent(
        new DeviceOrientationEvent('deviceorientationabsolute', {
          alpha: 270,
          beta: 60,
          gamma: 0,
          absolute: true,
        }),
      ),
    );
    await expect(app.text(/^10[45]° true$/)).toBeVisible();

    await app.toggle('Camera').click();
    const stream = await page.waitForFunction(
      () => document.querySelector('video')?.srcObject,
    );
    await app.press('Exit Sensor view');
    await expect.poll(() => stream.evaluate(({active}) => active)).toBe(false);
  });
});
