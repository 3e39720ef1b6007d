const {readFileSync} = require('node:fs');
const {DOMParser, onWarningStopParsing} = require('@xmldom/xmldom');
const {samplePath} = require('../samples');
const {json, serve, xml} = require('./serve');

const CSW = 'http://www.opengis.net/cat/csw/2.0.2';
const SOCRATA_ROW_COUNT = 1234;

/** A sample whose links lead to `origin`. XML namespaces and CRS names stay. */
const replayed = (name, origin) =>
  Buffer.from(
    readFileSync(samplePath(name), 'latin1').replace(
      /https?:\/\/(?!www\.opengis\.net\/|www\.w3\.org\/|purl\.org\/)[\w.:-]+/g,
      origin,
    ),
    'latin1',
  );

const isCount = value => value === undefined || /^\d+$/.test(value);

const ckanSearch = ({query, origin}) => {
  const {q = '', rows = 10, start = 0} = query;
  const hasBadSyntax = /(^|[^\\])["([{]/.test(q);
  if (!isCount(query.rows) || !isCount(query.start) || hasBadSyntax) {
    const error = {
      __type: 'Search Query Error',
      message: 'Search Query is invalid',
    };
    return json({success: false, error}, 400);
  }
  const resultOf = name =>
    JSON.parse(replayed(`ckan/${name}.json`, origin)).result;
  const matches = [
    ...resultOf('package-search').results,
    resultOf('package-show-data-gov-uk'),
    resultOf('package-show-ecocommons'),
  ].filter(({title}) =>
    title.toLowerCase().includes(q.replace(/\\(.)/g, '$1').toLowerCase()),
  );
  // A portal may set its own ceiling on `rows`.
  const results = matches.slice(start, Number(start) + Math.min(3, rows));
  return json({success: true, result: {count: matches.length, results}});
};

const cswSearch = ({method, headers, body, origin}) => {
  const refusal = xml(replayed('csw/exception.xml', origin));
  if (method !== 'POST' || !/xml/.test(headers['content-type'])) {
    return refusal;
  }
  const parser = new DOMParser({onError: onWarningStopParsing});
  const request = parser.parseFromString(body, 'text/xml').documentElement;
  const part = name => request.getElementsByTagNameNS(CSW, name)[0];
  const isValid =
    request.namespaceURI === CSW &&
    request.localName === 'GetRecords' &&
    request.getAttribute('service') === 'CSW' &&
    request.getAttribute('version') === '2.0.2' &&
    Number(request.getAttribute('startPosition') ?? 1) >= 1 &&
    part('Query')?.getAttribute('typeNames') &&
    part('ElementSetName') &&
    (!part('Constraint') || part('Constraint').getAttribute('version'));
  if (!isValid) {
    return refusal;
  }
  if (request.getAttribute('resultType') !== 'results') {
    return xml(replayed('csw/records-hits-only.xml', origin));
  }
  const page =
    request.getAttribute('startPosition') > 1
      ? 'links-without-protocol'
      : 'pycsw';
  return xml(replayed(`csw/records-${page}.xml`, origin));
};

const socrataSearch = ({query, origin}) => {
  const {q = '', only, limit = 100, offset = 0} = query;
  const end = Number(offset) + Number(limit);
  if (!isCount(query.limit) || !isCount(query.offset) || end > 10000) {
    return json(
      {error: 'Sum of `offset` and `limit` cannot exceed 10000'},
      400,
    );
  }
  if (
    [query.domains, query.search_context].some(domain => domain !== '127.0.0.1')
  ) {
    return json({error: `Domain not found: ${query.search_context}`}, 404);
  }
  const matches = JSON.parse(
    replayed('socrata/search.json', origin),
  ).results.filter(
    ({resource: {type, name}}) =>
      (!only || type === only) && name.toLowerCase().includes(q.toLowerCase()),
  );
  return json({
    results: matches.slice(offset, end),
    resultSetSize: matches.length,
  });
};

const SOCRATA_TABLE = {
  name: 'Trees',
  columns: [
    {fieldName: 'place', dataTypeName: 'point'},
    {fieldName: 'height', dataTypeName: 'number'},
    {fieldName: 'tag', dataTypeName: 'text'},
  ],
};

const socrataRows = ({$limit = 1000, $offset = 0, $order, ...others}) => {
  const [unknown] = Object.keys(others);
  if (unknown) {
    return json(
      {error: true, message: `Unrecognized arguments [${unknown}]`},
      400,
    );
  }
  const rows = Array.from({length: SOCRATA_ROW_COUNT}, (_row, index) => ({
    place: {type: 'Point', coordinates: [144 + index / 1000, -37.8]},
    height: `${index}`,
    tag: `${index}`,
  }));
  // Without an order, the server need not keep the same one between pages.
  const ordered = $order || Number($offset) === 0 ? rows : rows.reverse();
  return json(ordered.slice($offset, Number($offset) + Number($limit)));
};

const answer = request => {
  const {path, query, origin} = request;
  switch (path) {
    case '/api/3/action/package_search':
      return ckanSearch(request);
    case '/resource.csv':
      return {
        type: 'text/csv',
        body: 'lat,lon,name\n48.1,11.5,Munich\n52.5,13.4,Berlin\n',
      };
    case '/csw':
      return cswSearch(request);
    case '/api/catalog/v1':
      return socrataSearch(request);
    case '/api/views/y79a-us3f.json':
      return {body: replayed('socrata/view.json', origin)};
    case '/api/views/priv-ate0.json':
      return {status: 403, body: replayed('socrata/error-403.json', origin)};
  }
  if (/^\/api\/views\/\w{4}-\w{4}\.json$/.test(path)) {
    return json(SOCRATA_TABLE);
  }
  return /^\/resource\/(?!y79a)\w{4}-\w{4}\.json$/.test(path)
    ? socrataRows(query)
    : undefined;
};

/**
 * CKAN and Socrata at `url`, and CSW at `cswUrl`, replaying the samples. CKAN's
 * "Example Dataset" is a CSV of two places, and every Socrata dataset has rows.
 */
const startPortals = async () => {
  const server = await serve(answer);
  return {...server, cswUrl: `${server.url}/csw`};
};

module.exports = {replayed, SOCRATA_ROW_COUNT, startPortals};
