const axios = require('axios');
const {http} = require('../../../utils/http');
const {json, xml} = require('../../support/servers/serve');
const {wmsException} = require('../../support/servers/wms');
const {scriptedServer} = require('./helpers');

const server = scriptedServer();
const never = () => new Promise(() => {});

describe.each(['json', 'arraybuffer'])('a refusal read as %s', responseType => {
  test.each([
    [
      wmsException('<![CDATA[No <map>]]> &amp; no layer', 400),
      'No <map> & no layer',
    ],
    [
      xml(
        '<ows:ExceptionReport><ows:Exception exceptionCode="NoSuchCoverage"/></ows:ExceptionReport>',
        404,
      ),
      'NoSuchCoverage',
    ],
    [
      json({error: {message: 'Invalid query.', details: ['No field x.']}}, 400),
      'Invalid query. No field x.',
    ],
    [json({error: true, message: 'Log in'}, 403), 'Log in'],
    [json({error: 'Too many places'}, 422), 'Too many places'],
    [json({message: 'Not Authorized'}, 401), 'Not Authorized'],
    [{status: 403, body: 'Clé invalide\n'}, 'Clé invalide'],
    [
      {status: 502, body: '<html><h1>Oops</h1></html>'},
      'The server answered 502 Bad Gateway. Oops',
    ],
    [
      {
        status: 502,
        body: '<html><head><title>502 Bad Gateway</title></head><body><center><h1>502 Bad Gateway</h1></center><hr><center>nginx</center></body></html>',
      },
      'The server answered 502 Bad Gateway.',
    ],
    [
      {
        status: 403,
        body: '<!DOCTYPE html><style>p {}</style><h1>Forbidden</h1><p>Your licence has ended.</p><hr><address>Apache</address>',
      },
      'The server answered 403 Forbidden. Your licence has ended.',
    ],
    [
      {
        status: 503,
        body: `<html><title>Down for repairs</title><body>${'<a>Menu</a> '.repeat(500)}`,
      },
      'The server answered 503 Service Unavailable. Down for repairs',
    ],
    [{status: 404}, 'The server answered 404 Not Found.'],
  ])('case %# gives its message', async (reply, message) => {
    server.answer = () => reply;
    await expect(http.get(server.url, {responseType})).rejects.toMatchObject({
      name: 'ServerError',
      status: reply.status,
      message,
    });
  });
});

test('a refusal says when to try again', async () => {
  server.answer = () => ({status: 429, headers: {'Retry-After': '7'}});
  await expect(http.get(server.url)).rejects.toMatchObject({retryAfterS: 7});
});

test.each([
  ['never answers', never],
  [
    'drips for ever',
    (_request, response) => {
      const drip = setInterval(() => response.write('.'), 10);
      response.on('close', () => clearInterval(drip));
      return never();
    },
  ],
])('a server that %s times out', async (_fault, answer) => {
  server.answer = answer;
  await expect(http.get(server.url, {timeout: 150})).rejects.toMatchObject({
    name: 'ConnectionError',
    message: expect.stringMatching(/^Needs connection.* in time/),
  });
});

describe('a connection that breaks', () => {
  beforeEach(() => {
    server.answer = (_request, response) => {
      response.write('half', () => response.destroy());
      return never();
    };
  });
  afterEach(() => delete global.document);

  test('needs connection', async () => {
    await expect(http.get(server.url)).rejects.toThrow(
      /^Needs connection\. 127\S+ did not answer\.$/,
    );
  });

  test("in a browser names cross-origin rules, unless the host is the page's own", async () => {
    global.document = {location: {host: 'app.test'}};
    await expect(http.get(server.url)).rejects.toThrow('cross-origin');
    global.document = {location: new URL(server.url)};
    await expect(http.get(server.url)).rejects.toThrow(/did not answer\.$/);
  });
});

test('a request can be cancelled, before or after it starts', async () => {
  const stopper = new AbortController();
  server.answer = () => never(stopper.abort());
  const request = () => http.get(server.url, {signal: stopper.signal});
  await expect(request()).rejects.toMatchObject({name: 'CancelledError'});
  await expect(request()).rejects.toMatchObject({name: 'CancelledError'});
  expect(server.requests).toHaveLength(1);
});

describe('a reply past the size limit is refused', () => {
  const {adapter} = axios.defaults;
  afterEach(() => Object.assign(axios.defaults, {adapter}));

  test('in Node', async () => {
    server.answer = () => ({body: Buffer.alloc(3 * 2 ** 20)});
    await expect(
      http.get(server.url, {maxContentLength: 2 ** 20}),
    ).rejects.toThrow('limit of 1 MB');
  });

  test('before it ends, by an adapter that checks no size, as XMLHttpRequest', async () => {
    axios.defaults.adapter = config =>
      axios.getAdapter('http')({...config, maxContentLength: -1});
    server.answer = (_request, response) =>
      never(response.write(Buffer.alloc(3 * 2 ** 20)));
    await expect(
      http.get(server.url, {maxContentLength: 2 ** 20}),
    ).rejects.toThrow('limit of 1 MB');
  });
});
