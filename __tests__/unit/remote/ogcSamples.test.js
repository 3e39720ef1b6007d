const {readFileSync} = require('node:fs');
const {describeService} = require('../../../services/remote/describeService');
const {sublayersOfReply} = require('../../../services/remote/sublayersOfReply');
const {coveragesOf} = require('../../../services/remote/wcs/coverages');
const {wfsTypes} = require('../../../services/remote/wfs/wfsTypes');
const {wmsLayers} = require('../../../services/remote/wms/wmsLayers');
const {wmtsLayers} = require('../../../services/remote/wmts/wmtsLayers');
const {decodeText} = require('../../../services/text/decodeText');
const {parseXml} = require('../../../services/text/xml');
const {
  describeWithSamples,
  samplePath,
  samplesOf,
} = require('../../support/samples');
const {replayed} = require('../../support/servers/portals');
const {xml} = require('../../support/servers/serve');
const {
  addLayer,
  closeTo,
  context,
  extentOfFeatures,
  featuresOf,
  scriptedServer,
} = require('./helpers');

describeWithSamples('OGC samples', () => {
  const server = scriptedServer();
  const textOf = path => decodeText(readFileSync(samplePath(path)));
  const having = (key, ...kinds) =>
    samplesOf(...kinds)
      .filter(sample => key in sample.expect)
      .map(sample => [sample.path, sample.expect]);
  const KINDS = ['wms', 'wmts', 'wfs', 'wcs'];

  /** Answers GetCapabilities with one sample, and other requests with another. */
  const replay = (capabilities, other) => {
    server.answer = ({query}) =>
      xml(
        replayed(
          other && query.request !== 'GetCapabilities' ? other : capabilities,
          server.url,
        ),
      );
    return [capabilities.split('/')[0], `${server.url}/ows`];
  };
  const tileQuery = draft =>
    Object.fromEntries(new URL(draft.content.tiles.templates[0]).searchParams);

  test.each(having('namedLayerCount', ...KINDS))(
    '%s lists its layers',
    async (path, expected) => {
      const names = sublayersOfReply(textOf(path));
      expect([names.length, names[0]]).toEqual([
        expected.namedLayerCount,
        expected.firstLayerName,
      ]);
      if (!path.includes('describe')) {
        const {sublayers} = await describeService(...replay(path), context);
        expect(sublayers.map(({name}) => name)).toEqual(names);
        expect(sublayers[0].title).toEqual(
          expected.firstLayerTitle ?? expect.stringMatching(/./),
        );
      }
    },
  );

  test.each(having('error', ...KINDS))(
    "%s in a 200 reply gives the server's message",
    async (path, {error}) => {
      expect(() => sublayersOfReply(textOf(path))).toThrow(new Error(error));
      await expect(describeService(...replay(path), context)).rejects.toThrow(
        new Error(error),
      );
    },
  );

  test.each(having('firstLayerExtent', 'wms'))(
    '%s gives extent, legend and CRS',
    async (path, expected) => {
      const layers = wmsLayers(parseXml(textOf(path)));
      expect(layers.filter(layer => layer.mercatorCrs)).toHaveLength(
        expected.layersOfferingEpsg3857,
      );
      expect(
        layers[0].styles.find(style => style.legendUrl)?.legendUrl ?? null,
      ).toBe(expected.firstLayerLegendUrl);
      const draft = await addLayer(...replay(path), expected.firstLayerName);
      expect(draft.extent).toEqual(closeTo(expected.firstLayerExtent));
      expect(draft.content.tiles.via).toBe(
        expected.layersOfferingEpsg3857 ? 'template' : 'service',
      );
    },
  );

  test('the parameters of the pasted and of the advertised URL are kept', async () => {
    const [type, url] = replay('wms/mapserver-130.xml');
    const draft = await addLayer(
      type,
      `${url}?map=a.map&request=GetMap&layers=GEOSERVICES_GEOLOGIE&bbox=1,2,3,4`,
    );
    expect(server.requests[0].query).toEqual({
      map: 'a.map',
      service: 'WMS',
      request: 'GetCapabilities',
      version: '1.3.0',
    });
    expect(tileQuery(draft)).toMatchObject({
      map: 'a.map',
      language: 'fre',
      LAYERS: 'GEOSERVICES_GEOLOGIE',
      bbox: '{bbox-epsg-3857}',
    });
    expect(draft.legend[0].imageUrl).toContain('map=a.map');
  });

  test("ArcGIS's escaped legend link is mended", async () => {
    const {legend} = await addLayer(...replay('wms/arcgis-130.xml'));
    expect(new URL(legend[0].imageUrl).searchParams.get('layer')).toBe('0');
  });

  test('the legend is that of the style that is drawn', async () => {
    const [type, url] = replay('wms/datacube-130-nested.xml');
    const layerUrl = `${url}?layers=ls8_nbart_geomedian_annual`;
    expect((await addLayer(type, layerUrl)).legend).toEqual([]);
    const styled = await addLayer(type, `${layerUrl}&styles=ndvi`);
    expect([tileQuery(styled).STYLES, styled.legend[0].imageUrl]).toEqual([
      'ndvi',
      expect.stringContaining('/ndvi/'),
    ]);
  });

  test.each(having('firstLayerMatrixSets', 'wmts'))(
    '%s gives its grids',
    (path, expected) => {
      const [layer] = wmtsLayers(parseXml(textOf(path)));
      expect(layer.formats).toEqual(expected.firstLayerFormats);
      expect(layer.templates[0]?.url ?? null).toBe(expected.firstLayerTemplate);
      expect(layer.matrixSets).toMatchObject(
        expected.firstLayerMatrixSets.map(({id, crs}) => ({id, crs})),
      );
    },
  );

  test.each([
    [
      'arcgis-kvp-and-rest',
      'Demographics_USA_Population_Density',
      'TileMatrixSet=default028mm&TileMatrix={z}&TileRow={y}&TileCol={x}',
    ],
    [
      'ign-kvp',
      'ORTHOIMAGERY.ORTHOPHOTOS',
      'Style=normal&Format=image/jpeg&TileMatrixSet=PM&TileMatrix={z}',
    ],
    [
      'basemap-at-rest',
      'geolandbasemap',
      '/basemap/geolandbasemap/normal/google3857/{z}/{y}/{x}.png',
    ],
    [
      'geoserver-prefixed-ids',
      'geonode:LMEs_64',
      'TileMatrixSet=EPSG:900913&TileMatrix=EPSG:900913:{z}',
    ],
  ])('wmts/%s.xml becomes a template', async (file, name, part) => {
    const {content} = await addLayer(...replay(`wmts/${file}.xml`), name);
    expect(decodeURIComponent(content.tiles.templates[0])).toContain(part);
  });

  test('a WMTS with no Web Mercator is refused with its CRS named', async () => {
    await expect(
      addLayer(...replay('wmts/geographic-only.xml'), 'baselayer'),
    ).rejects.toThrow('EPSG::4326');
  });

  test.each(having('firstLayerCrs', 'wfs'))(
    '%s gives its CRS and its name for GeoJSON',
    (path, expected) => {
      expect(wfsTypes(parseXml(textOf(path)))[0]).toMatchObject({
        crs: expected.firstLayerCrs,
        jsonFormat: expected.jsonOutputFormats[0],
      });
    },
  );

  test.each(having('featureCount', 'wfs'))(
    '%s lands in the right place',
    async (path, expected) => {
      const features = await featuresOf(
        await addLayer(...replay('wfs/mapserver-100.xml', path), 'cities'),
      );
      expect(
        features.filter(({geometry}) => geometry.type === 'Point'),
      ).toHaveLength(expected.featureCount);
      expect(extentOfFeatures(features)).toEqual(closeTo(expected.extent));
      expect(sublayersOfReply(textOf(path))).toBeNull();
    },
  );

  test.each(having('formats', 'wcs'))(
    '%s gives its formats',
    (path, expected) => {
      expect(coveragesOf(parseXml(textOf(path)))[0]).toMatchObject({
        formats: expected.formats,
        title: expected.firstLayerTitle ?? expected.firstLayerName,
      });
    },
  );

  test('a server with only WCS 1.1 is refused by version', async () => {
    await expect(
      addLayer(...replay('wcs/arcgis-111.xml'), '1'),
    ).rejects.toThrow('only WCS 1.1.1');
  });

  test('the wrong type is named', async () => {
    const [, url] = replay('wfs/geoserver-110.xml');
    await expect(describeService('wms', url, context)).rejects.toThrow(
      'is a WFS service',
    );
  });
});
