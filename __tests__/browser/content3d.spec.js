const {readdirSync, readFileSync} = require('node:fs');
const {zipSync} = require('fflate');
const {expect, test} = require('../support/browser/fixtures');
const {readPicture} = require('../support/browser/pixels');
const {hasSamples, samplePath} = require('../support/samples');
const {json, serve} = require('../support/servers/serve');

const MAGENTA = '#ff00ff';

/** A flat, unlit magenta square of 10 m round its origin. */
const slab = (name, bufferUri) => {
  const corners = Buffer.from(
    new Float32Array([-5, 0, -5, -5, 0, 5, 5, 0, -5, 5, 0, 5]).buffer,
  );
  const gltf = {
    asset: {version: '2.0'},
    extensionsUsed: ['KHR_materials_unlit'],
    scene: 0,
    scenes: [{nodes: [0]}],
    nodes: [{mesh: 0}],
    meshes: [{primitives: [{attributes: {POSITION: 0}, mode: 5, material: 0}]}],
    materials: [
      {
        pbrMetallicRoughness: {baseColorFactor: [1, 0, 1, 1]},
        extensions: {KHR_materials_unlit: {}},
      },
    ],
    accessors: [
      {
        bufferView: 0,
        componentType: 5126,
        count: 4,
        type: 'VEC3',
        min: [-5, 0, -5],
        max: [5, 0, 5],
      },
    ],
    bufferViews: [{buffer: 0, byteLength: 48}],
    buffers: [
      {
        byteLength: 48,
        uri:
          bufferUri ??
          `data:application/octet-stream;base64,${corners.toString('base64')}`,
      },
    ],
  };
  return {name: `${name}.gltf`, content: JSON.stringify(gltf)};
};

const addModel = async (app, file) => {
  await app.startFile(file);
  await app.field('Position, latitude first').fill('48, 11');
  await app.press('Add model');
  await app.onLayers();
};

const slabPixels = app => async () =>
  (await app.map.picture()).find(MAGENTA).count;

test('at zoom 16, tilted and rotated, a model stands within 4 pixels of a marker', async ({
  app,
}) => {
  await addModel(app, slab('slab'));
  await app.toggle('Show slab').click();
  await app.toGlobe();
  await app.goTo('48, 11', 'Drop marker');
  await app.map.zoomBy(3);
  await app.map.drag([100, 620], [190, 520], 'right');
  await app.map.pan(150, -140);
  const marker = (await app.map.picture()).find('#055083', {
    top: 250,
    bottom: 650,
    right: 320,
  });
  await app.press('Layers');
  await app.toggle('Show slab').click();
  await app.toGlobe();
  await expect.poll(slabPixels(app)).toBeGreaterThan(20);
  const model = (await app.map.picture()).find(MAGENTA);
  expect(Math.hypot(model.x - 195, model.y - 422)).toBeGreaterThan(150);
  expect(Math.hypot(model.x - marker.x, model.y - marker.y)).toBeLessThan(4);
});

test('3D content outlasts a broken neighbour, is cut at a swipe, exported, faded to measure and hidden in 2D', async ({
  app,
}) => {
  await addModel(app, slab('slab'));
  await addModel(
    app,
    slab('broken', 'data:application/octet-stream;base64,AAAA'),
  );
  await app.toGlobe();
  await expect.poll(slabPixels(app)).toBeGreaterThan(1000);
  await app.press('Layers');
  await expect(app.layers.filter({hasText: 'cannot be drawn'})).toHaveText([
    /^broken/,
  ]);

  await app.layerMenu('slab', 'Set as swipe layer');
  await app.map.drawn();
  await app.tool('Export');
  const exported = readPicture(
    (await app.download(() => app.press('Save'))).bytes,
  ).find(MAGENTA);
  expect(exported.count).toBeGreaterThan(1000);
  expect(exported.right).toBeCloseTo(595, -1);
  await app.back();
  await app.press('Exit Swipe compare');

  await app.press('Measure');
  await app.map.tap([180, 410]);
  await expect(app.aim).toHaveText('1 point');
  expect(await slabPixels(app)()).toBe(0);
  await app.press('Exit Measure');
  await app.radio('2D').click();
  await expect(app.page.locator('iframe')).toHaveCount(0);
  await app.press('Layers');
  await expect(app.layers.last()).toContainText('Hidden in 2D');
});

test('zipped 3D Tiles are drawn', async ({app}) => {
  test.skip(!hasSamples, '../shared/samples is absent');
  const files = readdirSync(samplePath('tiles3d')).map(name => [
    `city/${name}`,
    readFileSync(samplePath(`tiles3d/${name}`)),
  ]);
  await app.addFile({
    name: 'city.zip',
    content: zipSync(Object.fromEntries(files)),
  });
  await app.toGlobe();
  await expect(app.map.readout).toHaveText(/^40\.04253\d, -75\.61209\d$/);
  // The white roofs, on a basemap that is green here.
  await expect
    .poll(
      async () =>
        (await app.map.picture()).find('#eeeeee', {top: 250, bottom: 600})
          .count,
    )
    .toBeGreaterThan(500);
});

test('online 3D Tiles from 520 m up outlast a tile that fails, get it later, and stand on the map', async ({
  app,
  running,
}) => {
  const volume = reach => ({
    box: [0, 0, 0.5, reach, 0, 0, 0, reach, 0, 0, 0, 0.5],
  });
  const root = {
    // East, north and up at 0°, 0°.
    transform: [0, 1, 0, 0, 0, 0, 1, 0, 1, 0, 0, 0, 6378137 + 520, 0, 0, 1],
    boundingVolume: volume(20),
    geometricError: 1000,
    refine: 'ADD',
    children: [-10, 10].map(east => ({
      transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, east, 0, 0, 1],
      boundingVolume: volume(5),
      geometricError: 0,
      content: {uri: `${east}.gltf`},
    })),
  };
  let isBusy = true;
  const server = await running(
    serve(({path}) =>
      path === '/tileset.json'
        ? json({asset: {version: '1.1'}, geometricError: 1000, root})
        : {
            status: isBusy && path === '/10.gltf' ? 503 : 200,
            body: slab().content,
          },
    ),
  );
  const slabsSeen = async () => {
    const picture = await app.map.picture();
    return [{right: 195}, {left: 195}].map(
      half => picture.find(MAGENTA, half).count > 500,
    );
  };
  await app.connect('3D Tiles', `${server.url}/tileset.json`);
  await app.choose('Use http');
  await app.onLayers();
  await app.toGlobe();
  await expect.poll(slabsSeen).toEqual([true, false]);
  await app.press('Layers');
  await expect(app.layers).toContainText('503');
  isBusy = false;
  await app.toGlobe();
  await expect.poll(slabsSeen).toEqual([true, true]);

  await app.map.drag([195, 620], [195, 500], 'right');
  await expect(async () => {
    const {top, bottom, left, right, y} = (await app.map.picture()).find(
      MAGENTA,
    );
    expect(bottom - top).toBeLessThan((right - left) / 4);
    expect(Math.abs(y - 422)).toBeLessThan(4);
  }).toPass({timeout: 30_000});
  await app.press('Layers');
  await expect(app.layers).not.toContainText('503');
});

test('in 3D, one-day entities show one a day, and another document keeps its own time', async ({
  app,
}) => {
  const COLORS = ['#ff0000', '#00ff00', '#0000ff'];
  const czml = (name, entities) => ({
    name: `${name}.czml`,
    content: JSON.stringify([
      {id: 'document', version: '1.0'},
      ...entities.map(([availability, color, lon, lat]) => ({
        availability,
        position: {cartographicDegrees: [lon, lat, 0]},
        point: {
          pixelSize: 20,
          color: {rgba: [...Buffer.from(`${color.slice(1)}ff`, 'hex')]},
        },
      })),
    ]),
  });
  // Cesium's dot is larger than the map's own.
  const shown = async () => {
    const picture = await app.map.picture();
    return [...COLORS, MAGENTA].filter(
      color => picture.find(color).count > 200,
    );
  };
  await app.addFile(czml('old', [['2012/2013', MAGENTA, 11, 50.3]]));
  await app.addFile(
    czml(
      'days',
      COLORS.map((color, day) => [
        `2024-03-0${day + 1}T00:00:00Z/2024-03-0${day + 2}T00:00:00Z`,
        color,
        10 + day,
        50,
      ]),
    ),
  );
  await app.layerMenu('days', 'Time settings');
  await expect.poll(shown).toEqual([COLORS[0], MAGENTA]);
  await app.slide('Time', 1);
  await expect.poll(shown).toEqual([COLORS[2], MAGENTA]);
});
