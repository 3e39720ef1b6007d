const {expect, test} = require('../support/browser/fixtures');

// Expected figures are from GeographicLib's GeodSolve and Planimeter.
const DRAFT = '#FFC400';
const isTinted = (plain, filled) =>
  parseInt(plain.slice(5), 16) - parseInt(filled.slice(5), 16) > 30;

test.beforeEach(({app}) => app.press('Measure'));

test('a line across 180° is measured, drawn and zoomed to the short way', async ({
  app,
}) => {
  await app.typePoints('0, 179', '0, -179');
  await expect(app.headline).toHaveText('222.6 km');
  await app.press('Save');
  await app.press('Save layer');
  await app.press('Exit Measure');
  await app.press('Layers');
  await app.layerMenu('Line 1', 'Zoom to extent');
  await expect(app.map.readout).toHaveText(/^0\.000000, -?180\.000000$/);
  const picture = await app.map.picture();
  const line = picture.find('#E8590C');
  // As wide as it can be, centred and clear of the buttons on the right.
  const {x: buttons} = await app.button('My location').boundingBox();
  expect(line.x).toBeCloseTo(195, -0.5);
  expect(line.right).toBeLessThan(buttons);
  expect(line.right).toBeGreaterThan(buttons - 30);
  for (const x of [100, 150, 240, 290]) {
    expect(picture.colorAt(x, 422)).toBe('#e8590c');
  }
});

for (const [place, points, area, inside, outside] of [
  [
    'across 180°',
    ['-17, 179', '-17, -179', '-16, -179', '-16, 179'],
    '23,712 km²',
    [
      [120, 370],
      [270, 370],
    ],
    [120, 540],
  ],
  [
    'round a pole',
    ['-70, 180', '-70, -90', '-70, 0', '-70, 90'],
    '10,092,623 km²',
    [
      [160, 460],
      [230, 460],
    ],
    [195, 300],
  ],
]) {
  test(`an area ${place} is measured and filled`, async ({app}) => {
    await app.radio('Area').click();
    await app.typePoints(...points);
    await expect(app.headline).toHaveText(area);
    const filled = await app.map.picture();
    await app.press('Undo');
    const plain = await app.map.picture();
    const tints = [...inside, outside].map(point =>
      isTinted(plain.colorAt(...point), filled.colorAt(...point)),
    );
    expect(tints).toEqual([true, true, false]);
  });
}

test('the sheet has both areas and each segment, and a row shows its segment', async ({
  app,
  page,
}) => {
  await app.typePoints('48, 11', '48, 11.01', '48.01, 11.01');
  await app.radio('Area').click();
  await expect(app.headline).toHaveText('41.37 ha');
  await app.press('Copy result');
  expect(await app.clipboard()).toBe('Area 41.37 ha, perimeter 3.197 km');
  await app.press('Details');
  await expect(app.button('Area (WGS84 ellipsoid) 41.49 ha')).toBeInViewport();
  await expect(page.getByRole('button', {name: /^Segment/})).toHaveText([
    '1–2746.25 m89°59\'47"746.25 m',
    '2–31,111.90 m0°00\'00"1,858.16 m',
    '3–11,339.07 m213°52\'07"3,197.23 m',
  ]);
  await page.getByRole('button', {name: /^Segment 1–2/}).click();
  const shown = (await app.map.picture()).find('#028391', {
    top: 150,
    bottom: 440,
  });
  // The 238 points between the side margins, less the two handles.
  expect(shown.right - shown.left).toBeCloseTo(220, -1);
  expect(shown.bottom - shown.top).toBeLessThan(10);
});

test('a crossing is marked, and its warning takes the place of the area', async ({
  app,
  page,
}) => {
  await app.radio('Area').click();
  await app.typePoints('0, 0', '1, 1', '0, 1', '1, 0');
  await expect(app.text('No area: the outline crosses itself')).toBeVisible();
  await expect(app.headline).toHaveCount(0);
  await expect(page.getByTestId('perimeter')).toHaveText('534.9 km');
  const picture = await app.map.picture();
  const [mark, outline] = [
    picture.find('#C4161C', {top: 200}),
    picture.find(DRAFT),
  ];
  expect(Math.hypot(mark.x - outline.x, mark.y - outline.y)).toBeLessThan(3);
  await app.text('No area').click();
  await expect(app.map.readout).toHaveText(/^0\.5000\d+, 0\.500000$/);
});

test('segments are labelled with no network, on a dark basemap too', async ({
  app,
  context,
}) => {
  await app.press('Exit Measure');
  await app.press('Basemaps');
  await app.radio('Blue Marble').click();
  await app.map.drawn();
  await context.setOffline(true);
  await app.press('Measure');
  await app.typePoints('0, -30', '0, -29');
  const picture = await app.map.picture();
  const {top} = picture.find(DRAFT);
  expect(
    picture.find('#ffffff', {
      left: 150,
      right: 240,
      top: top - 24,
      bottom: top - 2,
    }).count,
  ).toBeGreaterThan(150);
});

test('units follow the system or a pinned unit everywhere, and persist', async ({
  app,
  page,
}) => {
  await app.typePoints('0, 0', '0, 0.0166368');
  await app.headline.click();
  await app.choose('Nautical miles');
  await expect(app.headline).toHaveText('1 nmi');
  await app.restart();
  await expect(app.headline).toHaveText('1 nmi');
  await expect(page.getByLabel(/^Scale bar/)).toContainText('nmi');
  await app.press('Details');
  await expect(page.getByRole('button', {name: /^Segment/})).toContainText(
    '1.00000 nmi',
  );

  await app.radio('Area').click();
  for (const [side, figure] of [
    [0.00089932, '1 ha'],
    [0.0005721, '1 acre'],
  ]) {
    await app.press('Clear');
    await app.typePoints(
      '0, 0',
      `0, ${side}`,
      `${side}, ${side}`,
      `${side}, 0`,
    );
    await expect(app.headline).toHaveText(figure);
    await app.press('Save');
    await app.press('Save layer');
    await app.press('Undo');
    await app.press('Exit Measure');
    await app.press('Layers');
    await expect(app.layers.first()).toContainText(figure);
    await app.back();
    await app.press('Measure');
    await page
      .getByRole('button', {name: /Switch to (imperial|metric)/})
      .click();
  }
});
