const {readFileSync} = require('node:fs');
const {expect} = require('@playwright/test');
const {mapDriver} = require('./mapDriver');

/** Works the app as a user does: by what is on the screen. */
exports.appDriver = (page, url) => {
  const byRole = role => name => page.getByRole(role, {name, exact: true});
  const button = byRole('button');
  const press = name => button(name).click();
  const sheet = page.getByRole('dialog');
  const choose = name => sheet.getByRole('button', {name}).click();
  const map = mapDriver(page);

  const app = {
    page,
    map,
    sheet,
    button,
    press,
    choose,
    radio: byRole('radio'),
    toggle: byRole('switch'),
    field: name => page.getByLabel(name, {exact: true}),
    text: text => page.getByText(text).filter({visible: true}),
    headline: page.getByTestId('headline'),
    aim: page.getByTestId('aim'),
    layers: page.getByTestId('layer'),
    back: () => press('Back'),

    open: async (address = url) => {
      await page.goto(address);
      await map.drawn();
    },
    restart: async () => {
      await page.reload();
      await map.drawn();
    },
    /** Centres the map on "lat, lon", at zoom 13. */
    goTo: async (coordinates, answer = 'Close') => {
      await press('Search places or coordinates');
      await app.field('Place or coordinates').fill(coordinates);
      await page.getByRole('button', {name: coordinates}).click();
      await choose(answer);
      await map.drawn();
    },
    /** `file` is a path, or a name with its content. */
    pick: async (label, file) => {
      const chooser = page.waitForEvent('filechooser');
      await press(label);
      await (
        await chooser
      ).setFiles(
        typeof file === 'string'
          ? file
          : {
              name: file.name,
              mimeType: 'application/octet-stream',
              buffer: Buffer.from(file.content),
            },
      );
    },
    startFile: async file => {
      await press('Add data');
      await app.pick('Choose a file', file);
    },
    /** Ends on the Layers screen. */
    addFile: async file => {
      await app.startFile(file);
      await app.onLayers();
    },
    onLayers: () =>
      expect(byRole('heading')('Layers')).toBeVisible({timeout: 120_000}),
    toGlobe: async () => {
      await app.back();
      await map.drawn();
    },
    connect: async (type, address) => {
      await press('Add data');
      await app.radio('Service URL').click();
      await press('Type: WMS');
      await sheet.getByRole('button', {name: type, exact: true}).click();
      await app.field('URL').fill(address);
      await press('Connect');
    },
    addSublayer: async name => {
      const checkbox = page.getByRole('checkbox', {name}).first();
      if (!(await checkbox.isChecked())) {
        await checkbox.click();
      }
      await press('Add 1 layer');
      await app.onLayers();
    },
    layerMenu: async (layer, item) => {
      await press(`Menu for ${layer}`);
      await choose(item);
    },
    tool: async name => {
      await press('Tools');
      await choose(name);
    },
    typePoints: async (...lines) => {
      await press('Type coordinates');
      await page.getByRole('textbox').fill(lines.join('\n'));
      await press('Add points');
      await map.drawn();
    },
    slide: async (name, share) => {
      const {x, y, width, height} = await page
        .getByRole('slider', {name})
        .boundingBox();
      await map.drag(
        [x + width / 2, y + height / 2],
        [x + 1 + (width - 2) * share, y + height / 2],
      );
    },
    download: async start => {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        start(),
      ]);
      const path = await download.path();
      return {
        name: download.suggestedFilename(),
        path,
        bytes: readFileSync(path),
      };
    },
    clipboard: () => page.evaluate(() => navigator.clipboard.readText()),
  };
  return app;
};
