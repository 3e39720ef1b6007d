const {readFileSync} = require('node:fs');
const fc = require('fast-check');
const {
  countEntries,
  parseCatalog,
} = require('../../../services/remote/catalog/parseCatalog');
const {
  describeService,
  SERVICE_TYPES,
} = require('../../../services/remote/describeService');
const {searchPortal} = require('../../../services/remote/portals/searchPortal');
const {decodePng} = require('../../../services/remote/tiles/picture');
const {describeWithSamples, samplePath} = require('../../support/samples');
const {replayed} = require('../../support/servers/portals');
const {solidPng} = require('../../support/servers/serve');
const {context, featuresOf, scriptedServer} = require('./helpers');

const server = scriptedServer();

const PORTALS = ['ckan', 'csw', 'socrata'];
const PATHS = {
  esriMap: '/a/MapServer',
  esriFeature: '/a/FeatureServer',
  esriImage: '/a/ImageServer',
};

/** Does all that a user can with the server, and gives what the app would keep. */
const openEverything = async (type, given = context) => {
  const url = server.url + (PATHS[type] ?? '/a');
  if (PORTALS.includes(type)) {
    return searchPortal({type, url}, '', null, given);
  }
  const offer = await describeService(type, url, given);
  const names = offer.sublayers
    .filter(({unavailable}) => !unavailable)
    .map(({name}) => name);
  const [draft] = await offer.toDrafts(names.slice(0, 1), given);
  return [draft, draft?.readFeatures && (await featuresOf(draft))];
};

/** A sentence of ours or of the server's, not an engine's or a library's error. */
const expectClearError = error => {
  expect(`${error.name}: ${error.message}`).toMatch(
    /^(Error: .+\.|ServerError: .+)$/s,
  );
};

const expectStorable = result =>
  JSON.stringify(result, (key, value) => {
    if (typeof value === 'number' && !Number.isFinite(value)) {
      throw new RangeError(`${key} is ${value}`);
    }
    return value;
  });

describe.each([...SERVICE_TYPES.map(({type}) => type), ...PORTALS])(
  '%s',
  type => {
    test('refuses nonsense clearly', async () => {
      for (const body of [
        '',
        'OK',
        'null',
        '[]',
        '{}',
        '{"a',
        '<a/>',
        '<a><b>',
        '<html><p>Log in<br></html>',
        solidPng([1, 2, 3]).body,
      ]) {
        server.answer = () => ({body});
        expectClearError(await openEverything(type).catch(error => error));
      }
    });

    test('can be cancelled while the server hangs', async () => {
      const stopper = new AbortController();
      server.answer = () => new Promise(() => stopper.abort());
      await expect(
        openEverything(type, {...context, signal: stopper.signal}),
      ).rejects.toMatchObject({name: 'CancelledError'});
    });

    test('sends nothing over http without a yes', async () => {
      await expect(
        openEverything(type, {...context, allowHttp: async () => false}),
      ).rejects.toMatchObject({name: 'CancelledError'});
      expect(server.requests).toEqual([]);
    });
  },
);

test.each(['', 'my map', 'ftp://a.test/wms', 'https://', 'https://a b/'])(
  '"%s" is no web address',
  async url => {
    await expect(describeService('wms', url, context)).rejects.toThrow(
      /^"[^?]*" is not a web address/,
    );
  },
);

test('a damaged PNG gives a picture or a clear error', () => {
  const {body} = solidPng([1, 2, 3]);
  const decode = async bytes => decodePng(bytes, [0, 0, 1, 1]);
  return fc.assert(
    fc.asyncProperty(fc.nat(body.length - 1), fc.nat(255), (place, value) =>
      decode(Uint8Array.from(body).with(place, value)).then(
        ({width}) => expect(width).toBe(256),
        expectClearError,
      ),
    ),
    {seed: 5},
  );
});

describeWithSamples('mutated samples', () => {
  const RUNS = {
    seed: 5,
    numRuns: 20,
    endOnFailure: true,
  };
  const edits = fc.array(fc.tuple(fc.noBias(fc.nat()), fc.noBias(fc.nat())), {
    minLength: 1,
    maxLength: 12,
  });
  const XML_VALUES = ['', '0', '-1', '1e999', 'NaN', 'x y', '%', '__proto__'];
  const JSON_VALUES = [
    'null',
    '-1',
    '1e300',
    '""',
    '"__proto__"',
    '[]',
    '[null]',
    '{}',
    'true',
  ];

  /** Swaps values and keeps the syntax, so that the readers get past parsing. */
  const mutate = (text, changes) => {
    const isXml = text.trimStart().startsWith('<');
    const values = isXml ? XML_VALUES : JSON_VALUES;
    const parts = text.split(
      isXml
        ? /((?<=>)[^<\s][^<]*|(?<==")[^"]+)/
        : /((?<=": ?)(?:"[^"\\]*"|true|false|\[[^[\]"]*\]|\{[^{}]*\})|(?<=[:,[]\s*)-?[\d.]+(?=\s*[,\]}]))/,
    );
    for (const [place, value] of changes) {
      parts[1 + 2 * (place % Math.floor(parts.length / 2))] =
        values[value % values.length];
    }
    return parts.join('');
  };

  // The samples answer the requests in turn, and the last one answers the rest.
  test.each([
    ['wms', ['wms/arcgis-130.xml']],
    ['wms', ['wms/geoserver-111.xml']],
    ['wmts', ['wmts/arcgis-kvp-and-rest.xml']],
    ['wfs', ['wfs/geoserver-110.xml', 'wfs/getfeature-geoserver-latlon.xml']],
    ['wfs', ['wfs/mapserver-100.xml', 'wfs/getfeature-geoserver-gml2.xml']],
    ['wcs', ['wcs/arcgis-201.xml', 'wcs/describe-mapserver-201.xml']],
    ['esriMap', ['arcgis/featureserver.json', 'arcgis/mapserver-legend.json']],
    ['esriImage', ['arcgis/imageserver.json']],
    [
      'esriFeature',
      [
        'arcgis/featureserver.json',
        'arcgis/featureserver-layer.json',
        'arcgis/query-polygons-3857.json',
      ],
    ],
    ['ckan', ['ckan/package-search.json']],
    ['csw', ['csw/records-links-without-protocol.xml']],
    ['socrata', ['socrata/search.json']],
  ])('%s from %j gives a result or a clear error', (type, paths) => {
    const texts = paths.map(path => String(replayed(path, server.url)));
    return fc.assert(
      fc.asyncProperty(edits, async changes => {
        const bodies = texts.map(text => mutate(text, changes));
        server.answer = () => ({
          body: bodies.length > 1 ? bodies.shift() : bodies[0],
        });
        await openEverything(type).then(expectStorable, expectClearError);
      }),
      RUNS,
    );
  });

  test.each(['v7-terriamap', 'v7-ckan', 'v8-terriamap'])(
    'the catalog %s gives entries or a clear error',
    name => {
      const text = readFileSync(samplePath(`catalog/${name}.json`), 'utf8');
      const parse = async changes => parseCatalog(mutate(text, changes), name);
      return fc.assert(
        fc.asyncProperty(edits, changes =>
          parse(changes).then(
            ({entries}) => expect(countEntries(entries)).toBeGreaterThan(0),
            expectClearError,
          ),
        ),
        RUNS,
      );
    },
  );
});
