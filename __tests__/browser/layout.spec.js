const {expect, test} = require('../support/browser/fixtures');

const CONTROLS = '[role=button], [role=radio], [role=switch]';

/** Controls on the screen that are too small, unnamed, cut off or under something else. */
const faultyControls = page =>
  page.locator(CONTROLS).evaluateAll(controls =>
    controls
      .filter(control => {
        const {left, top, right, bottom, width, height} =
          control.getBoundingClientRect();
        const isCut = element => element.scrollWidth > element.clientWidth + 1;
        const onTop = document.elementFromPoint(
          left + width / 2,
          top + height / 2,
        );
        const isFine =
          Math.min(width, height) >= 44 &&
          left >= 0 &&
          right <= innerWidth &&
          bottom <= innerHeight &&
          (control.ariaLabel || control.textContent) &&
          (control.ariaDisabled || control.contains(onTop)) &&
          ![...control.querySelectorAll('[dir]')].some(isCut);
        return width > 0 && top < innerHeight && !isFine;
      })
      .map(control => control.ariaLabel || control.textContent),
  );

const isCrosshairClear = page =>
  page.getByTestId('crosshair').evaluate(crosshair => {
    const {left, top, right, bottom} = crosshair.getBoundingClientRect();
    return [left, right].every(x =>
      [top, bottom].every(
        y => document.elementFromPoint(x, y).tagName === 'CANVAS',
      ),
    );
  });

for (const [width, height] of [
  [320, 568],
  [390, 844],
  [844, 390],
  [568, 320],
]) {
  test.describe(`at ${width}x${height}`, () => {
    test.use({viewport: {width, height}});

    test('controls are whole, large and named, and the crosshair is clear', async ({
      app,
      page,
    }) => {
      expect(await faultyControls(page)).toEqual([]);
      await app.press('Measure');
      await app.radio('Area').click();
      await app.typePoints('0, 0', '0, 40', '30, 20');
      await expect.poll(() => faultyControls(page)).toEqual([]);
      expect(await isCrosshairClear(page)).toBe(true);
      await app.press('Details');
      await expect(app.button('Details')).toHaveAttribute(
        'aria-expanded',
        'true',
      );
      expect(await isCrosshairClear(page)).toBe(true);
    });
  });
}
