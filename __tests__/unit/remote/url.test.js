const fc = require('fast-check');
const {reachableLink} = require('../../../services/remote/ogc/links');
const {
  queryValue,
  resolveUrl,
  withoutSecrets,
  withPath,
  withQuery,
} = require('../../../utils/url');

test('withQuery replaces names in any case and keeps the rest as typed', () => {
  expect(
    withQuery('https://a.test/wms?map=/x%20y.map&Request=GetMap&t#top', {
      REQUEST: 'A&B',
    }),
  ).toBe('https://a.test/wms?map=/x%20y.map&t&REQUEST=A%26B');
});

test('any text stays one value of a query', () => {
  fc.assert(
    fc.property(fc.string({unit: 'grapheme'}), fc.string(), (first, second) => {
      const q = first + second;
      const url = withQuery('https://a.test/?key=1', {q});
      expect([...new URL(url).searchParams]).toEqual([
        ['key', '1'],
        ['q', q],
      ]);
      expect(queryValue(url, 'Q')).toBe(q);
    }),
    {seed: 5},
  );
});

test('templates keep their braces', () => {
  expect(
    resolveUrl('../{z}/{x}/{y}.pbf', 'https://a.test/b/c/tiles.json?k=1'),
  ).toBe('https://a.test/b/{z}/{x}/{y}.pbf');
  expect(withPath('https://a.test/b/?k=1', '{z}')).toBe(
    'https://a.test/b/{z}?k=1',
  );
});

test.each([
  ['https://me:p@ss@a.test/wms', 'https://a.test/wms'],
  [
    'https://a.test/{z}/{x}/{y}@2x.png?access_token=pk.1',
    'https://a.test/{z}/{x}/{y}@2x.png',
  ],
  [
    'https://a.test/?API-Key=1&map=a%2Fb&authkey=2&bbox={bbox-epsg-3857}',
    'https://a.test/?map=a%2Fb&bbox={bbox-epsg-3857}',
  ],
  [
    'https://a.test/f?X-Amz-Credential=1&X-Amz-Signature=2&sig=3&v=4',
    'https://a.test/f?v=4',
  ],
  ['https://a.test/f?%24%24app_token=1&user=me&Password=2', 'https://a.test/f'],
  ['https://a.test/services;key=1/wmts', 'https://a.test/services/wmts'],
  ['https://a.test/f#access_token=1&page=2', 'https://a.test/f#page=2'],
  [
    'https://a.test/proxy?https://b.test/wms?token=1&v=2',
    'https://a.test/proxy?https://b.test/wms?v=2',
  ],
  [
    'https://a.test/p?url=https%3A%2F%2Fb.test%2F%3Fkey%3D1',
    'https://a.test/p?url=https%3A%2F%2Fb.test%2F',
  ],
])('withoutSecrets cleans %s', (url, clean) => {
  expect(withoutSecrets(url)).toBe(clean);
});

test.each([
  'https://A.test:443/wms?',
  'https://a.test/wms?SERVICE=WMS&&layers=key,token&keywords=a+b%2c&',
  'https://{s}.a.test/@me/{z}/{x}/{y}@2x.png#',
  'https://a.test?contact=me@a.test',
  'data:image/png;base64,AAkey=',
  'trails.geojson',
])('withoutSecrets leaves %s alone', url => {
  expect(withoutSecrets(url)).toBe(url);
});

test.each([
  ['http://localhost:8080/legend?l=1', 'https://maps.test/legend?l=1&key=k'],
  ['http://10.0.0.7/legend', 'https://maps.test/legend?key=k'],
  ['http://maps.test:80/legend', 'https://maps.test/legend?key=k'],
  ['legend.png', 'https://maps.test/ows/legend.png?key=k'],
  ['http://other.test/legend', 'http://other.test/legend'],
])('the advertised link %s is reached at %s', (link, reached) => {
  expect(
    reachableLink(
      link,
      'https://maps.test/ows/wms?key=k&request=GetCapabilities',
    ),
  ).toBe(reached);
});
