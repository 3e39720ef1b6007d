const {readFile} = require('node:fs/promises');
const {buffer} = require('node:stream/consumers');
const {PNG} = require('pngjs');

const json = (value, status = 200) => ({
  status,
  type: 'application/json',
  body: JSON.stringify(value),
});

const xml = (body, status = 200) => ({status, type: 'text/xml', body});

const solidPng = (rgb, width = 256, height = width) => ({
  type: 'image/png',
  body: PNG.sync.write({
    width,
    height,
    data: Buffer.alloc(width * height * 4, Buffer.from([...rgb, 255])),
  }),
});

/**
 * Starts a server on loopback that browsers may call from any origin.
 * `answer({path, query, body, ...})` gives `{status, type, body, headers}`, or
 * nothing for a 404. The names in `query` are in lower case. Given a key and a
 * certificate, it speaks https.
 */
const serve = async (answer, tls) => {
  const requests = [];
  const scheme = tls ? 'https' : 'http';
  const {createServer} = require(`node:${scheme}`);
  const server = createServer({...tls}, async (incoming, response) => {
    const url = new URL(incoming.url, `${scheme}://${incoming.headers.host}`);
    response.setHeader('Access-Control-Allow-Origin', '*');
    response.setHeader('Access-Control-Allow-Headers', '*');
    if (incoming.method === 'OPTIONS') {
      return response.end();
    }
    const request = {
      method: incoming.method,
      headers: incoming.headers,
      origin: url.origin,
      path: url.pathname,
      search: url.search,
      query: Object.fromEntries(
        [...url.searchParams].map(([name, value]) => [
          name.toLowerCase(),
          value,
        ]),
      ),
    };
    requests.push(request);
    try {
      request.body = String(await buffer(incoming));
      const reply = (await answer(request, response)) ?? {status: 404};
      const {status = 200, type = 'text/plain', headers, body} = reply;
      response.writeHead(status, {'Content-Type': type, ...headers}).end(body);
    } catch (error) {
      response.writeHead(500).end(String(error));
    }
  });
  // A slow import between two requests would otherwise meet a closing socket.
  server.keepAliveTimeout = 0;
  await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
  return {
    url: `${scheme}://127.0.0.1:${server.address().port}`,
    requests,
    close: () => {
      server.closeAllConnections();
      return new Promise(resolve => server.close(() => resolve()));
    },
  };
};

/** A static server that says nothing of a file's type or encoding. */
const serveFolder = folder =>
  serve(({path}) =>
    readFile(folder + path).then(
      body => ({type: 'application/octet-stream', body}),
      () => undefined,
    ),
  );

module.exports = {json, serve, serveFolder, solidPng, xml};
