const {expect} = require('@playwright/test');
const {readPicture} = require('./pixels');

/** A finger that rests this long before it lifts does not fling the map. */
const REST_MS = 200;

exports.mapDriver = page => {
  const frames = () =>
    page.evaluate(
      () =>
        new Promise(done =>
          requestAnimationFrame(() => requestAnimationFrame(done)),
        ),
    );
  const map = {
    readout: page.getByTestId('readout'),
    drawn: async () => {
      await expect(page.getByTestId('map')).toBeVisible({timeout: 60_000});
      await frames();
      await page.waitForFunction(
        () => !document.querySelector('[aria-busy=true]'),
        null,
        {timeout: 120_000},
      );
    },
    centre: async () => {
      const [lat, lon] = (await map.readout.innerText()).split(',').map(Number);
      return {lat, lon};
    },
    tap: async (...points) => {
      for (const point of points) {
        await page.mouse.click(...point);
      }
      await map.drawn();
    },
    hold: async point => {
      await page.mouse.move(...point);
      await page.mouse.down();
      await expect(page.getByRole('dialog')).toBeVisible();
      await page.mouse.up();
    },
    drag: async (from, to, button = 'left') => {
      await page.mouse.move(...from);
      await page.mouse.down({button});
      await page.waitForTimeout(REST_MS / 2);
      await page.mouse.move(...to, {steps: 4});
      await frames();
      await page.waitForTimeout(REST_MS);
      await page.mouse.up({button});
    },
    /** Moves the centre right and down by so many points. */
    pan: async (right, down) => {
      const {width, height} = page.viewportSize();
      // MapLibre drops a move that ends on the very centre, so pass beside it.
      const from = [
        Math.round((width + right) / 2) + 1,
        Math.round((height + down) / 2) + 2,
      ];
      await map.drag(from, [from[0] - right, from[1] - down]);
      await map.drawn();
    },
    zoomBy: async levels => {
      for (let step = 0; step < Math.abs(levels); step++) {
        await page
          .getByTestId('map')
          .locator('canvas')
          .press(levels > 0 ? '=' : '-');
        await map.drawn();
      }
    },
    picture: async () => {
      await map.drawn();
      return readPicture(await page.screenshot({scale: 'css'}));
    },
    colorAt: async (x, y) => (await map.picture()).colorAt(x, y),
  };
  return map;
};
