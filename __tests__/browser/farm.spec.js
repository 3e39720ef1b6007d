const {execFileSync} = require('node:child_process');
const {copyFileSync} = require('node:fs');
const {expect, test} = require('../support/browser/fixtures');
const {readPicture} = require('../support/browser/pixels');
const {FIELDS} = require('../support/farm');
const {isInstalled} = require('../support/servers/mapServer');

const run = (command, input) =>
  String(execFileSync(command[0], command.slice(1), {input}));

const planimeter = (ring, ...earth) =>
  run(
    ['Planimeter', '-w', '-p', '9', ...earth],
    ring.map(position => position.join(' ')).join('\n'),
  )
    .split(' ')
    .map(Math.abs);
const sum = values => values.reduce((a, b) => a + b, 0);
const grossOf = ring => planimeter(ring, '-e', '6371008.8', '0')[2];
const areaOf = ({rings: [outline, ...ponds]}) =>
  grossOf(outline) - sum(ponds.map(grossOf));
const perimeterOf = ({rings}) => sum(rings.map(ring => planimeter(ring)[1]));
const hectares = (fields, decimals = 2) =>
  `${(sum(fields.map(areaOf)) / 1e4).toFixed(decimals)} ha`;

const cornersOf = ring => [...new Set(ring.map(String))].sort();

/** The name and the rings of each feature, as GDAL reads them. */
const ogrinfo = ({path, name}, ...layer) => {
  copyFileSync(path, path + name);
  return run(['ogrinfo', '-ro', '-al', path + name, ...layer])
    .split('OGRFeature')
    .slice(1)
    .map(text => ({
      name: /name \(String\) = (.*)/i.exec(text)[1],
      rings: text.match(/\(\d[\d., ]+\)/g).map(ring =>
        cornersOf(
          ring
            .slice(1, -1)
            .split(',')
            .map(pair => pair.split(' ')),
        ),
      ),
    }));
};

test('twelve fields give one total, one file and a plan', async ({
  app,
  page,
}) => {
  test.skip(
    !['Planimeter', 'ogrinfo', 'pdftotext'].every(name =>
      isInstalled(name, '--version'),
    ),
    'GeographicLib, GDAL or Poppler is absent',
  );
  const totals = page.getByTestId('totals');
  const share = async kind => {
    await app.press('Share');
    return app.download(() => app.choose(kind));
  };
  const savePlan = async title => {
    await app.choose('PDF plan');
    await app.field('Title').fill(title);
    const {path} = await app.download(() => app.press('Save'));
    await test.info().attach(`${title}.pdf`, {path});
    return {
      text: run(['pdftotext', '-layout', path, '-']).replace(/ +/g, ' '),
      picture: readPicture(
        execFileSync('pdftoppm', ['-png', '-r', '144', '-singlefile', path]),
      ),
    };
  };

  await app.press('Measure');
  await app.radio('Area').click();
  for (const {name, rings} of FIELDS) {
    for (const ring of rings) {
      if (ring !== rings[0]) {
        await app.press('Cut out');
      }
      await app.typePoints(...ring.map(([lon, lat]) => `${lat}, ${lon}`));
    }
    if (rings.length > 1) {
      await app.press('Done with the cut-out');
    }
    await app.press('Save');
    await app.field('Name').fill(name);
    await app.press('Save layer');
  }
  await app.press('Exit Measure');
  await app.press('Layers');
  await expect(totals).toHaveText(
    `12 measurements12 areas${hectares(FIELDS)}Share`,
  );
  await expect(app.layers.nth(7)).toBeInViewport({ratio: 1});

  const asTyped = FIELDS.map(({name, rings}) => ({
    name,
    rings: rings.map(cornersOf),
  }));
  expect(ogrinfo(await share('KML'))).toEqual(asTyped);
  expect(ogrinfo(await share('GPX'), 'tracks')).toEqual(asTyped);

  await app.press('Share');
  const farm = await savePlan('Hill Farm');
  FIELDS.forEach((field, index) =>
    expect(farm.text).toContain(
      `${index + 1} ${field.name} ${perimeterOf(field).toFixed(1)} m ${hectares([field], 3)}`,
    ),
  );
  for (const words of [
    'Hill Farm',
    `Total ${hectares(FIELDS)}`,
    'sphere of radius 6,371,008.8 m',
    'Natural Earth',
    'Page 1 of 1',
  ]) {
    expect(farm.text).toContain(words);
  }
  expect(farm.picture.find('#E8590C', {bottom: 900}).count).toBeGreaterThan(
    300,
  );
  await app.back();

  await app.toggle('Show Stony Piece').click();
  await expect(totals).toContainText(
    `11 areas${hectares(FIELDS.slice(0, -1))}`,
  );

  await app.layerMenu('Pond Meadow', 'Share as a plan or file');
  const meadow = await savePlan('Pond Meadow');
  FIELDS[5].rings
    .flat()
    .forEach(([lon, lat], index) =>
      expect(meadow.text).toContain(
        `${index + 1} ${lat.toFixed(6)}, ${lon.toFixed(6)}`,
      ),
    );
  const [bearing, , length] = run(
    ['GeodSolve', '-i', '-w', '-d', '-p', '2'],
    FIELDS[5].rings[0].slice(0, 2).flat().join(' '),
  )
    .trim()
    .split(' ');
  const [degrees, minutes, seconds] = bearing.split(/[d'"]/).map(Math.round);
  const padded = value => String(value).padStart(2, '0');
  expect(meadow.text).toContain(
    `2 ${length} m ${degrees}°${padded(minutes)}'${padded(seconds)}"`,
  );
});
