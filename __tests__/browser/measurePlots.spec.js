const {expect, test} = require('../support/browser/fixtures');

// At 0,0 and zoom 13. The figures are Planimeter's for the places under these points.
const FIELD = [
  [95, 322],
  [295, 322],
  [295, 522],
  [95, 522],
];
const POND = [
  [160, 380],
  [230, 380],
  [230, 450],
];
const DEED = [
  "N45°30'E 660 ft",
  "S44°30'E 330",
  "S45°30'W 660",
  "N44°30'W 329.5",
];

const measuringAnArea = async app => {
  await app.goTo('0, 0');
  await app.press('Measure');
  await app.radio('Area').click();
};

test('a field with a pond, a dragged corner and a deed are all there after a restart', async ({
  app,
  page,
}) => {
  await measuringAnArea(app);
  await app.map.tap(...FIELD);
  await app.press('Cut out');
  await app.map.tap(...POND);
  await app.press('Done with the cut-out');
  await expect(app.headline).toHaveText('342 ha');

  await page.mouse.move(95, 522);
  await page.mouse.down();
  await page.mouse.move(55, 572, {steps: 3});
  await expect(app.headline).toHaveText('424 ha');
  await page.mouse.up();
  await app.map.drag([195, 322], [195, 262]);
  await expect(app.headline).toHaveText('478.7 ha');
  await page.keyboard.press('Control+z');
  await app.map.drag(POND[2], [330, 450]);
  await expect(app.text('No area: a cut-out leaves the outline')).toBeVisible();
  await page.keyboard.press('Control+z');
  await expect(app.map.readout).toHaveText('0.000000, 0.000000');
  await app.press('Save');
  await app.button('Save layer').dblclick({delay: 40});
  await expect(app.text('Tap the map to start')).toBeVisible();

  await app.press('Metric. Switch to imperial');
  await app.press('Type coordinates');
  await page.getByRole('textbox').fill(DEED.join('\n'));
  await app.button('Add points').dblclick({delay: 40});
  await app.map.drawn();
  await app.restart();
  await expect(app.aim).toHaveText('4 points · Misclosure 0.50 ft, 1:3,959');
  await app.press('Details');
  await expect(
    app.button('Area (WGS84 ellipsoid) 5.000 acres'),
  ).toBeInViewport();
  await expect(page.getByRole('button', {name: /^Segment 1–2/})).toHaveText(
    '1–2660.00 ft45°30\'00"660.00 ft',
  );
  await app.press('Imperial. Switch to metric');

  await app.press('Exit Measure');
  await app.press('Layers');
  await app.layerMenu('Area 1', 'Edit measurement');
  await app.press('Details');
  await expect(
    page.getByRole('button', {
      name: /^(Gross area|Cut-out 1|Net area|Area \(WGS)/,
    }),
  ).toHaveText([
    'Gross area446.3 ha',
    'Cut-out 122.3 ha',
    'Net area424.0 ha',
    'Area (WGS84 ellipsoid)422.1 ha',
  ]);
  await expect(page.getByTestId('perimeter')).toHaveText('10.83 km');
  await expect(app.button('Details')).toHaveAttribute('aria-expanded', 'true');
  const {top, bottom} = (await app.map.picture()).find('#FFC400');
  expect(top).toBeGreaterThan(150);
  expect(bottom).toBeLessThan(435);
});

test.describe('with a finger', () => {
  test.use({hasTouch: true});

  test('a corner is dragged, and a zoom or a double tap on Delete acts once', async ({
    app,
    page,
    context,
  }) => {
    const screen = await context.newCDPSession(page);
    let seconds = Date.now() / 1000;
    const touch = (type, ...points) =>
      screen.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: points.map(([x, y]) => ({x, y})),
        timestamp: (seconds += 0.03),
      });
    const stroke = async (from, ...path) => {
      await touch('touchStart', from);
      for (const point of path) {
        await touch('touchMove', point);
      }
      await touch('touchEnd');
      await app.map.drawn();
    };
    await measuringAnArea(app);
    for (const point of [
      [195, 422],
      [295, 422],
      [295, 322],
    ]) {
      await stroke(point);
      seconds += 1;
    }
    await stroke([280, 330], [280, 300], [280, 270]);
    await expect(app.headline).toHaveText('72.87 ha');
    await expect(app.map.readout).toHaveText('0.000000, 0.000000');

    await stroke([100, 400]);
    await stroke([100, 400], [100, 460], [100, 560], [100, 620]);
    await expect(page.getByLabel(/^Scale bar/)).toContainText('200 m');
    await expect(app.headline).toHaveText('72.87 ha');

    seconds += 1;
    await stroke([195, 422]);
    await app.button('Delete point').dblclick({delay: 40});
    await expect(app.aim).toHaveText('2 points');
    await expect(app.button('Metric. Switch to imperial')).toBeVisible();
  });
});
