const {openResource} = require('../../../services/remote/openResource');
const {linkResource} = require('../../../services/remote/portals/results');
const {searchPortal} = require('../../../services/remote/portals/searchPortal');
const {
  descendantsNamed,
  parseXml,
  textOf,
} = require('../../../services/text/xml');
const {describeWithSamples, samplesOf} = require('../../support/samples');
const {
  replayed,
  SOCRATA_ROW_COUNT,
  startPortals,
} = require('../../support/servers/portals');
const {json, xml} = require('../../support/servers/serve');
const {
  context,
  featuresOf,
  scriptedServer,
  sharedServer,
} = require('./helpers');

const scripted = scriptedServer();

const searchReply = (type, reply) => {
  scripted.answer = () => reply;
  return searchPortal({type, url: scripted.url}, '', null, context);
};

const rowsDraft = async (url, datasetId) => {
  const {offer} = await openResource(
    {type: 'socrataRows', url, datasetId},
    context,
  );
  return (await offer.toDrafts([], context))[0];
};

describeWithSamples('portal samples', () => {
  const server = sharedServer(startPortals);
  const having = key =>
    samplesOf('ckan', 'csw', 'socrata')
      .filter(sample => key in sample.expect)
      .map(sample => [sample.path, sample.expect]);
  const searchSample = path =>
    searchReply(path.split('/')[0], {body: replayed(path, scripted.url)});
  const ckanRecord = path => JSON.parse(replayed(path, scripted.url)).result;
  const ckanResults = async dataset =>
    (await searchReply('ckan', json({result: {count: 1, results: [dataset]}})))
      .results;

  const pageSizes = async (portal, query = '', start = null) => {
    const {results, next} = await searchPortal(portal, query, start, context);
    return [
      results.length,
      ...(next === null ? [] : await pageSizes(portal, query, next)),
    ];
  };

  test.each(having('resultCount'))(
    '%s agrees with the manifest',
    async (path, expected) => {
      const {results, total, next} = await searchSample(path);
      expect([results.length, total, results[0]?.title ?? null]).toEqual([
        expected.resultCount,
        expected.totalMatched,
        expected.firstTitle,
      ]);
      expect(results.filter(({title}) => title === 'Untitled')).toHaveLength(
        expected.recordsWithoutTitle ?? 0,
      );
      expect(next).toBe(
        {'ckan/package-search.json': 2, 'csw/records-pycsw.xml': 6}[path] ??
          null,
      );
    },
  );

  test.each(having('error'))(
    "%s gives the server's message",
    async (path, {error}) => {
      await expect(searchSample(path)).rejects.toThrow(new Error(error));
    },
  );

  test.each(having('resourceFormats'))(
    '%s has nothing to add',
    async (path, {title, publisher, resourceFormats}) => {
      expect(await ckanResults(ckanRecord(path))).toMatchObject([
        {
          title,
          publisher,
          format: resourceFormats[0],
          resource: null,
          unavailable: expect.any(String),
        },
      ]);
    },
  );

  test.each(having('layersInUrl'))(
    '%s opens as a WMS',
    async (path, {name}) => {
      const link = ckanRecord(path);
      const results = await ckanResults({
        title: 'Set',
        organization: null,
        resources: [link, {url: `${scripted.url}/a.csv`, format: null}],
      });
      expect(results).toMatchObject([
        {
          title: `Set: ${name}`,
          format: 'WMS',
          resource: {service: 'wms', url: link.url},
        },
        {title: 'Set', format: 'CSV', resource: {fileName: 'Set.csv'}},
      ]);
    },
  );

  test('CSW records open their WMS links', async () => {
    const [named] = (await searchSample('csw/records-last-page.xml')).results;
    expect(named.resource).toMatchObject({
      service: 'wms',
      layers: ['awavea2019:ww3.aus_4m.jthm_avg.12'],
    });
    const {results} = await searchSample(
      'csw/records-links-without-protocol.xml',
    );
    expect(results.map(({format}) => format)).toEqual(Array(5).fill('WMS'));
  });

  test('Socrata results name their publisher, and facets are no results', async () => {
    const [[path, {firstId, firstPublisher}]] = having('firstId');
    expect((await searchSample(path)).results[0]).toMatchObject({
      publisher: firstPublisher,
      resource: {datasetId: firstId},
    });
    await expect(searchSample('socrata/facets.json')).rejects.toThrow(
      'not a Socrata search result',
    );
  });

  test('each portal pages to its end', async () => {
    expect(
      await pageSizes({type: 'ckan', url: `${server.url}/api/3/`}),
    ).toEqual([3, 1]);
    expect(
      await pageSizes(
        {type: 'csw', url: `${server.cswUrl}?request=GetCapabilities`},
        'sea bed',
      ),
    ).toEqual([5, 5]);
    expect(
      await pageSizes({type: 'socrata', url: `${server.url}/browse`}),
    ).toEqual([20, 7]);
  });

  test('what the user types is searched for as text', async () => {
    expect(
      await pageSizes({type: 'ckan', url: server.url}, '(1:1 million'),
    ).toEqual([1]);
    await searchPortal(
      {type: 'csw', url: server.cswUrl},
      '</a>&b 5% land_use',
      null,
      context,
    );
    const literals = descendantsNamed(
      parseXml(server.requests.at(-1).body),
      'Literal',
    );
    // What pycsw hands to SQL, which knows nothing of escapeChar.
    const patterns = literals.map(literal => {
      const mark = name => literal.parentNode.getAttribute(name);
      const word = textOf(literal).slice(1, -1);
      expect(
        ['wildCard', 'singleChar', 'escapeChar'].filter(name =>
          word.includes(mark(name)),
        ),
      ).toEqual([]);
      return textOf(literal).replaceAll(mark('wildCard'), '%');
    });
    expect(patterns).toEqual(['%</a>&b%', '%5%%', '%land_use%']);
  });

  test('a Socrata map gives every row of its child view', async () => {
    const [[, {id, title, publisher}]] = having('childViews');
    const draft = await rowsDraft(server.url, id);
    expect(draft).toMatchObject({name: title, facts: {credit: publisher}});
    const features = await featuresOf(draft);
    expect(features.map(({properties}) => properties.height)).toEqual([
      ...Array(SOCRATA_ROW_COUNT).keys(),
    ]);
    expect(features[1]).toEqual({
      geometry: {type: 'Point', coordinates: [144.001, -37.8]},
      properties: {height: 1, tag: '1'},
    });
  });

  test("a private Socrata dataset gives the server's message", async () => {
    await expect(rowsDraft(server.url, 'priv-ate0')).rejects.toThrow(
      'You must be logged in',
    );
  });
});

test('a CSW record ticks every layer that it names on its WMS', async () => {
  const {results} = await searchReply(
    'csw',
    xml(`<GetRecordsResponse><SearchResults><Record>
    <URI protocol="WWW:DOWNLOAD">https://a.test/soils.zip</URI>
    <URI protocol="OGC:WMS" name="soils">https://a.test/wms</URI>
    <URI protocol="OGC:WMS-1.3.0-http-get-map" name="pits">https://a.test/wms?service=WMS</URI>
    <URI>https://a.test/wms?SERVICE=WMS&amp;LAYERS=drains,pits</URI>
    <URI protocol="OGC:WFS" name="samples">https://a.test/wms</URI>
    <URI protocol="OGC:WMS" name="mirrored">https://b.test/wms</URI>
  </Record></SearchResults></GetRecordsResponse>`),
  );
  expect(results).toMatchObject([
    {resource: {service: 'wms', layers: ['soils', 'pits', 'drains']}},
  ]);
});

describe('Socrata rows', () => {
  const rowsOf = async (types, row) => {
    const columns = Object.entries(types).map(([fieldName, dataTypeName]) => ({
      fieldName,
      dataTypeName,
    }));
    scripted.answer = ({path}) =>
      json(path.startsWith('/api') ? {name: 'A', columns} : [row, {}]);
    return featuresOf(await rowsDraft(scripted.url, 'abcd-1234'));
  };
  const placesOf = async (types, row) =>
    (await rowsOf(types, row)).map(({geometry}) => geometry?.coordinates);

  test('show locations, points and links as text', async () => {
    const place = {
      latitude: '41.88',
      longitude: '-87.63',
      needs_recoding: false,
    };
    const [{properties}] = await rowsOf(
      {at: 'location'},
      {
        at: {
          ...place,
          human_address:
            '{"address": "1 Elm St", "city": "Chicago", "state": "", "zip": "60601"}',
        },
        depot: {...place, human_address: '{"address": "", "city": ""}'},
        gate: {type: 'Point', coordinates: [-87.6, 41.9]},
        site: {url: 'https://a.test'},
        open: true,
      },
    );
    expect(properties).toEqual({
      at: '1 Elm St, Chicago, 60601',
      depot: '41.88, -87.63',
      gate: '41.9, -87.6',
      site: 'https://a.test',
      open: true,
    });
  });

  test.each([
    [{at: 'location'}, {at: {latitude: '48.1', longitude: '11.5'}}],
    [
      {latitude: 'text', longitude: 'number'},
      {latitude: '48.1', longitude: '11.50'},
    ],
  ])('are placed by %j, and blank ones are not', async (types, row) => {
    expect(await placesOf(types, row)).toEqual([[11.5, 48.1], undefined]);
  });

  test('without places are refused', async () => {
    await expect(placesOf({budget: 'number'}, {})).rejects.toThrow(
      'no column of places',
    );
  });
});

test.each([
  ['application/geo+json', '/a', 'GeoJSON'],
  ['csv-geo-au', '/a', 'CSV'],
  ['GeoJSON', '/ows?service=WFS&outputFormat=json', 'GeoJSON'],
  ['', '/ows?SERVICE=WFS', 'WFS'],
  ['Esri REST', '/rest/services/A/FeatureServer/2', 'ArcGIS feature'],
  ['GPKG', '/a', 'GeoPackage'],
  ['application/geopackage+sqlite3', '/a', 'GeoPackage'],
  ['', '/a.MBTiles', 'MBTiles'],
  ['JSON', '/a.geojson', 'GeoJSON'],
  ['application/json', '/a', 'JSON'],
  ['Esri Shapefile', '/a.zip', 'Shapefile'],
  ['SHP', '/ows?service=WFS&outputFormat=SHAPE-ZIP', 'Shapefile'],
  ['', '/a.zip', 'ZIP'],
  ['SHP', '/a.shp', undefined],
  ['GeoTIFF', '/a.zip', undefined],
  ['image/png', '/wms?service=WMS&request=GetLegendGraphic', undefined],
])('a link of format "%s" to %s opens as %s', (format, path, opened) => {
  expect(
    linkResource({format, url: `https://a.test${path}`}, 'A')?.format,
  ).toBe(opened);
});
