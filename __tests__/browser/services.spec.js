const {expect, test} = require('../support/browser/fixtures');
const {hasSamples, samplePath} = require('../support/samples');
const {hasGdal, startVectorTiles} = require('../support/servers/gdal');
const {hasMapProxy, startMapProxy} = require('../support/servers/mapProxy');
const {hasMapServer, startMapServer} = require('../support/servers/mapServer');
const {startPortals} = require('../support/servers/portals');
const {json, serve, solidPng, xml} = require('../support/servers/serve');
const {startWms} = require('../support/servers/wms');
const {TOWNS} = require('../support/testFiles');

for (const [type, sublayer, addressOf] of [
  ['WMS', /park/i, server => server.url],
  ['WFS', /park/i, server => server.url],
  ['WCS', /heights/i, server => server.url],
  ['WMTS', /./, (_server, proxy) => proxy.kvpUrl],
  ['XYZ raster', null, (_server, proxy) => proxy.xyzUrl],
]) {
  test(`${type} from a real server puts the park's corner on the right pixel`, async ({
    app,
    running,
  }) => {
    test.skip(!hasMapServer || !hasMapProxy, 'MapServer or MapProxy is absent');
    const server = await running(startMapServer());
    await app.connect(
      type,
      addressOf(
        server,
        addressOf.length > 1 && (await running(startMapProxy(server))),
      ),
    );
    await app.choose('Use http');
    await (sublayer ? app.addSublayer(sublayer) : app.onLayers());
    await app.toGlobe();
    await app.goTo('54, 10');
    await app.press('Remove the pin');
    await app.map.zoomBy(-2);
    const drawn = await app.map.picture();
    await app.press('Layers');
    await app.layers.getByRole('switch').click();
    await app.back();
    const bare = await app.map.picture();
    const corner = [
      [191, 418],
      [199, 418],
      [191, 426],
      [199, 426],
    ];
    expect(
      corner.map(point => drawn.colorAt(...point) !== bare.colorAt(...point)),
    ).toEqual([false, false, false, true]);
  });
}

test('http needs a yes, a hanging server can be cancelled, and a refusal shows its message', async ({
  app,
  running,
}) => {
  const replies = [
    new Promise(() => {}),
    {status: 403, type: 'text/plain', body: 'Licence expired'},
  ];
  const server = await running(
    serve(() => (replies.length > 1 ? replies.shift() : replies[0])),
  );
  await app.connect('WMS', server.url);
  await app.choose('Close');
  await app.press('Connect');
  expect(server.requests).toEqual([]);
  await app.choose('Use http');
  await expect.poll(() => server.requests.length).toBe(1);
  await app.press('Cancel');
  await app.press('Connect');
  await expect(app.sheet).toContainText('Licence expired');
  await app.restart();
  await app.press('Layers');
  await expect(app.text('No layers yet')).toBeVisible();
});

test("refused tiles put their layer in error with the server's message, until they come again", async ({
  app,
  running,
}) => {
  const wms = await running(startWms());
  await app.connect('WMS', wms.url);
  await app.choose('Use http');
  await app.addSublayer('Fires');
  await app.toGlobe();
  wms.refuseTiles('Quota used up');
  await app.map.zoomBy(2);
  expect(await app.map.colorAt(200, 430)).toBe('#ff0000');
  await app.press('Layers');
  await expect(app.layers).toContainText('Quota used up');
  wms.refuseTiles(null);
  await expect(app.layers).not.toContainText('Quota used up');
});

test('an XYZ raster can be the basemap', async ({app, running}) => {
  const server = await running(serve(() => solidPng([0, 255, 255])));
  await app.addFile(TOWNS);
  await app.connect('XYZ raster', `${server.url}/{z}/{x}/{y}.png`);
  await app.choose('Use http');
  await app.layerMenu('towns', 'Zoom to extent');
  expect(await app.map.colorAt(195, 422)).toBe('#00ffff');
  await app.press('Basemaps');
  await app.page.getByRole('radio').last().click();
  const picture = await app.map.picture();
  expect([picture.colorAt(195, 422), picture.colorAt(230, 422)]).toEqual([
    '#e8590c',
    '#00ffff',
  ]);
});

test('gzipped vector MBTiles are drawn', async ({app}) => {
  test.skip(!hasSamples, '../shared/samples is absent');
  await app.addFile(samplePath('mbtiles/vector-gzip.mbtiles'));
  await app.toGlobe();
  expect((await app.map.picture()).find('#E8590C').count).toBeGreaterThan(50);
});

test("GDAL's gzipped vector tiles are drawn from a static server", async ({
  app,
  running,
}) => {
  test.skip(!hasGdal, 'GDAL is absent');
  const road = {
    type: 'LineString',
    coordinates: [
      [11, 48],
      [11.6, 48.4],
    ],
  };
  await app.connect(
    'XYZ vector',
    (await running(startVectorTiles(road, 6, 8))).url,
  );
  await app.choose('Use http');
  await app.onLayers();
  await app.toGlobe();
  expect((await app.map.picture()).find('#E8590C').count).toBeGreaterThan(50);
});

test('a catalog is browsed, its portal searched and an entry added', async ({
  app,
  page,
  running,
}) => {
  test.skip(!hasSamples, '../shared/samples is absent');
  const portals = await running(startPortals());
  const members = [
    {type: 'geojson', name: 'Towns', geoJsonData: JSON.parse(TOWNS.content)},
    {type: 'gtfs', name: 'Buses'},
    {type: 'socrata-group', name: 'City data', url: portals.url},
  ];
  await app.startFile({
    name: 'region.json',
    content: JSON.stringify({
      catalog: [{type: 'group', name: 'Region', members}],
    }),
  });
  await app.press('Region');
  await expect(app.button('Add Buses')).toBeDisabled();
  await app.text('City data').click();
  await app.choose('Use http');
  await app.field('Search City data').fill('canopies');
  await page.keyboard.press('Enter');
  await expect.poll(() => portals.requests.at(-1)?.query.q).toBe('canopies');
  await expect(app.button('Add Tree canopies 2019')).toBeVisible();
  await expect(app.text(/^City of Melbourne · /).first()).toBeVisible();

  await app.restart();
  await app.press('Add data');
  await app.radio('Catalog').click();
  await page.getByRole('button', {name: /^region/}).click();
  await app.press('Region');
  await app.press('Add Towns');
  await expect(app.layers).toContainText('3 features');
});

test("a portal's search outlasts a failure and an add, and 400 sublayers open at the wanted one", async ({
  app,
  page,
  running,
}) => {
  const group = (_group, at) =>
    `<Layer><Title>District ${at}</Title>${Array.from(
      {length: 20},
      (
        _layer,
        index,
      ) => `<Layer><Name>plots_${20 * at + index}</Name><Title>Plots ${20 * at + index}</Title>
        <MaxScaleDenominator>5000</MaxScaleDenominator>
        <Style><LegendURL><OnlineResource href="/legend"/></LegendURL></Style></Layer>`,
    ).join('')}</Layer>`;
  let isDown = true;
  const server = await running(
    serve(({origin, path, query}) => {
      if (query.request === 'GetCapabilities') {
        return xml(`<WMS_Capabilities version="1.3.0"><Capability><Layer><CRS>EPSG:3857</CRS>
          ${Array.from({length: 20}, group).join('')}</Layer></Capability></WMS_Capabilities>`);
      }
      if (!path.startsWith('/api')) {
        return solidPng([255, 0, 0], 600, 40);
      }
      const resources = [
        {format: 'WMS', url: `${origin}/wms?layers=plots_333`},
      ];
      return isDown
        ? {status: 503, body: 'Back soon'}
        : json({result: {count: 1, results: [{title: 'Cadastre', resources}]}});
    }),
  );
  await app.startFile({
    name: 'region.json',
    content: JSON.stringify({
      catalog: [{type: 'ckan', name: 'City data', url: server.url}],
    }),
  });
  await app.text('City data').click();
  await app.choose('Use http');
  const search = app.field('Search City data');
  await search.fill('plots');
  await search.press('Enter');
  await expect.poll(() => server.requests.at(-1)?.query.q).toBe('plots');
  await expect(app.text('Back soon')).toBeVisible();
  isDown = false;
  await search.press('Enter');
  await app.press('Add Cadastre');

  await expect(
    page.getByRole('checkbox', {name: 'Plots 333', checked: true}),
  ).toBeInViewport();
  await page.getByLabel('Filter the 400 layers').fill('plots_399');
  await expect(page.getByRole('checkbox')).toHaveText(['Plots 399']);
  await expect(app.text('District 19')).toBeVisible();
  await app.press('Add 1 layer');
  await expect(app.layers).toContainText('Zoom in to see it');
  expect(
    await page.getByLabel('Legend Plots 333').first().boundingBox(),
  ).toMatchObject({width: 600, height: 40});

  await app.back();
  await expect(search).toHaveValue('plots');
  await expect(app.button('Add Cadastre')).toBeVisible();
});
