const {PNG} = require('pngjs');
const {describeService} = require('../../../services/remote/describeService');
const {findTileFault} = require('../../../services/remote/findTileFault');
const {fetchBytes} = require('../../../services/remote/request');
const {hasMapProxy, startMapProxy} = require('../../support/servers/mapProxy');
const {
  hasMapServer,
  PARK,
  startMapServer,
  TOWNS,
} = require('../../support/servers/mapServer');
const {
  addLayer,
  closeTo,
  context,
  describeIf,
  extentOfFeatures,
  featuresOf,
  pixelAt,
  sharedServer,
} = require('./helpers');

const RED = [255, 0, 0, 255];

/** Red two pixels inside two opposite corners, and clear two pixels outside. */
const expectPark = async (draft, z) => {
  const [west, south, east, north] = PARK;
  for (const [corner, inward] of [
    [[west, north], 2],
    [[east, south], -2],
  ]) {
    const at = offset => pixelAt(draft, corner, z, offset);
    expect(await at([inward, inward])).toEqual(RED);
    expect((await at([inward, -inward]))[3]).toBe(0);
    expect((await at([-inward, inward]))[3]).toBe(0);
  }
};

describeIf(hasMapServer, 'MapServer', () => {
  const server = sharedServer(startMapServer);

  describe.each(['1.1.1', '1.3.0'])('WMS %s', version => {
    test('lists layers, and draws one in place with its legend', async () => {
      const offer = await describeService(
        'wms',
        `${server.url}&version=${version}`,
        context,
      );
      expect(offer).toMatchObject({
        title: 'Test region',
        abstract: 'A park and its towns',
      });
      expect(offer.sublayers).toContainEqual({
        name: 'park',
        title: 'Park',
        groups: ['Test region'],
      });
      const [draft] = await offer.toDrafts(['park'], context);
      expect(draft).toMatchObject({
        extent: PARK,
        facts: {format: `WMS ${version}`},
        content: {tiles: {via: 'template'}},
      });
      await expectPark(draft, 5);
      const legend = await fetchBytes(draft.legend[0].imageUrl, context);
      expect(
        PNG.sync.read(Buffer.from(legend)).data.includes(Buffer.from(RED)),
      ).toBe(true);
    });

    test.each([2, 9])('with only EPSG:4326 is in place at zoom %i', async z => {
      await expectPark(
        await addLayer(
          'wms',
          `${server.degreesUrl}&version=${version}`,
          'park',
        ),
        z,
      );
    });
  });

  test('a WMS with only a projected CRS is refused with the CRS named', async () => {
    await expect(
      addLayer('wms', server.projectedUrl, 'heights_utm'),
    ).rejects.toThrow('EPSG:32633');
  });

  test.each(['wms', 'wmts', 'wfs', 'wcs'])(
    "%s with a wrong map= gives the server's own text",
    async type => {
      await expect(
        describeService(
          type,
          server.url.replace('all.map', 'gone.map'),
          context,
        ),
      ).rejects.toThrow(
        /"msLoadMap\(\): Unable to access file\. \(\S+gone\.map\)"/,
      );
    },
  );

  test.each([
    ['url', '1.1.1'],
    ['url', '1.3.0'],
    ['degreesUrl', '1.3.0'],
  ])(
    'a layer with scale limits at %s in WMS %s starts at the first level that draws',
    async (key, version) => {
      const draft = await addLayer(
        'wms',
        `${server[key]}&version=${version}`,
        'paths',
      );
      const {minZoom, maxZoom} = draft.content;
      expect((await pixelAt(draft, [12, 52], minZoom - 1))[3]).toBe(0);
      expect(await pixelAt(draft, [12, 52], minZoom)).toEqual(RED);
      expect(await pixelAt(draft, [12, 52], maxZoom)).toEqual(RED);
    },
  );

  test("refused tiles give the server's message", async () => {
    const {content, extent} = await addLayer('wms', server.url, 'park');
    const view = {lon: 0, lat: 0, zoom: 3};
    expect(await findTileFault(content, extent, view)).toBeNull();
    content.tiles.templates = content.tiles.templates.map(url =>
      url.replace('=park', '=gone'),
    );
    expect(await findTileFault(content, extent, view)).toMatch(
      'Invalid layer(s) given in the LAYERS parameter',
    );
  });

  describe.each(['1.0.0', '1.1.0', '2.0.0'])('WFS %s', version => {
    test.each(['url', 'degreesUrl', 'projectedUrl'])(
      'pages through every town at %s',
      async key => {
        const draft = await addLayer(
          'wfs',
          `${server[key]}&version=${version}&typeName=towns`,
        );
        expect(await featuresOf(draft)).toEqual(
          TOWNS.map(({properties, geometry}) => ({
            properties,
            geometry: {
              type: 'Point',
              coordinates: closeTo(geometry.coordinates),
            },
          })),
        );
        expect(draft.notes).toEqual([]);
        expect(/json/.test(server.requests.at(-1).search)).toBe(key === 'url');
      },
    );

    test('reads a GML polygon', async () => {
      const features = await featuresOf(
        await addLayer(
          'wfs',
          `${server.degreesUrl}&version=${version}&typeName=park`,
        ),
      );
      expect(features.map(({geometry}) => geometry.type)).toEqual(['Polygon']);
      expect(extentOfFeatures(features)).toEqual(PARK);
    });
  });

  describe.each(['1.0.0', '2.0.1'])('WCS %s', version => {
    test.each(['heights', 'heights_utm'])(
      'draws %s from GeoTIFF with one stretch, and no data clear',
      async name => {
        const draft = await addLayer(
          'wcs',
          `${server.url}&version=${version}`,
          name,
        );
        expect(draft.facts.format).toBe(`WCS ${version}`);
        expect(draft.legend.map(({label}) => label)).toEqual(['100', '500']);
        const nearMiddle = offset => pixelAt(draft, [12, 52], 5, offset);
        expect(await nearMiddle([-2, -2])).toEqual([0, 0, 0, 255]);
        expect(await nearMiddle([2, -2])).toEqual([127, 127, 127, 255]);
        expect(await nearMiddle([-2, 2])).toEqual([255, 255, 255, 255]);
        expect((await nearMiddle([2, 2]))[3]).toBe(0);
        expect((await pixelAt(draft, [10, 53], 5, [-3, 0]))[3]).toBe(0);
        for (const z of [0, 12, 20]) {
          expect(await pixelAt(draft, [13.2, 53], z)).toEqual([
            127, 127, 127, 255,
          ]);
        }
        expect(await pixelAt(draft, [-60, 0], 5)).toBeNull();
      },
    );

    test('draws three bands as colours', async () => {
      const draft = await addLayer(
        'wcs',
        `${server.url}&version=${version}`,
        'photo',
      );
      expect(await pixelAt(draft, [11, 53], 5)).toEqual(RED);
      expect(await pixelAt(draft, [11, 51], 5)).toEqual([0, 0, 255, 255]);
    });
  });

  describeIf(hasMapProxy, 'MapProxy', () => {
    const proxy = sharedServer(() => startMapProxy(server));

    describe.each(['kvpUrl', 'restUrl'])('WMTS at %s', key => {
      test('draws the usual grid in place', async () => {
        await expectPark(await addLayer('wmts', proxy[key], 'world'), 5);
      });

      test('matches levels by scale and corner', async () => {
        const draft = await addLayer('wmts', proxy[key], 'europe');
        expect(draft.content).toMatchObject({minZoom: 2, maxZoom: 9});
        await expectPark(draft, 5);
        expect(await pixelAt(draft, [-60, 0], 5)).toBeNull();
      });

      test('refuses other grids with the CRS named', async () => {
        const {sublayers} = await describeService('wmts', proxy[key], context);
        expect(sublayers.filter(({unavailable}) => unavailable)).toMatchObject([
          {name: 'shifted', unavailable: expect.stringContaining('3857')},
          {name: 'degrees', unavailable: expect.stringContaining('4326')},
        ]);
      });
    });

    test('finds the capabilities under the root of a REST service', async () => {
      const {sublayers} = await describeService(
        'wmts',
        `${proxy.url}/wmts/`,
        context,
      );
      expect(sublayers).toHaveLength(4);
    });

    test('XYZ tiles are in place', async () => {
      await expectPark(await addLayer('xyzRaster', proxy.xyzUrl), 5);
    });
  });
});
