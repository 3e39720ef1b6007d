const {expect, test} = require('../support/browser/fixtures');

test("the browser's Back closes a sheet, a screen or a mode, and then leaves", async ({
  app,
  page,
}) => {
  const heading = name => page.getByRole('heading', {name, exact: true});
  const back = async () => {
    await page.waitForFunction(() => history.state === 'inside');
    await page.evaluate(() => history.back());
  };
  await app.press('Layers');
  await app.button('Add data').last().click();
  await app.radio('Service URL').click();
  await app.press('Type: WMS');
  await expect(app.sheet).toBeVisible();
  await back();
  await expect(app.sheet).toBeHidden();
  await expect(heading('Add data')).toBeVisible();
  await back();
  await expect(heading('Layers')).toBeVisible();
  await back();
  await app.press('Measure');
  await app.map.drawn();
  await app.restart();
  await expect(app.button('Exit Measure')).toBeVisible();
  await back();
  await expect(app.button('Measure')).toBeVisible();
  await back();
  await expect(page).toHaveURL('about:blank');
});
