const {startBackend} = require('../support/backend');
const {
  layer,
  mapState,
  rasterContent,
  templateContent,
} = require('../support/backend/fixtures');
const {postJson} = require('../support/backend/requests');

let server;
beforeAll(async () => {
  server = await startBackend({env: {PUBLIC_URL: 'https://maps.example/'}});
});
afterAll(() => server.stop());

const share = body => postJson(`${server.url}/share`, body);
const withLayer = changes => ({mapState, layers: [layer(changes)]});
const download = {
  type: 'download',
  url: 'https://data.example/a.csv',
  fileName: 'a.csv',
};

test('links start with PUBLIC_URL', async () => {
  const {id, url} = await (await share(withLayer())).json();
  expect(url).toBe(`https://maps.example/s/${id}`);
});

test.each([
  {
    content: {type: 'features'},
    reload: {
      resource: download,
      csv: {latCol: 'y', lonCol: 'x', regionField: null},
    },
  },
  {
    content: rasterContent({
      via: 'service',
      recipe: {
        kind: 'grid',
        url: 'http://a.example/{z}',
        levels: [{z: 1, id: 'L1'}],
      },
    }),
  },
  {
    style: {
      color: '#000',
      legend: [{label: 'A', imageUrl: 'data:image/png;base64,AAAA'}],
    },
  },
])('layer %# comes back unchanged', async changes => {
  const {id} = await (await share(withLayer(changes))).json();
  const reply = await fetch(`${server.url}/share/${id}`);
  expect(await reply.json()).toEqual(withLayer(changes));
});

test.each([
  ['templates', withLayer({content: templateContent('file:///tiles/{z}')})],
  ['via', withLayer({content: rasterContent({via: 'mbtiles', path: '../a'})})],
  [
    'recipe',
    withLayer({content: rasterContent({via: 'service', recipe: {url: '/a'}})}),
  ],
  ['address', withLayer({content: {type: 'tileset', address: 'tileset.json'}})],
  ['czml', withLayer({content: {type: 'features', czml: 'data:,[]'}})],
  ['icons', withLayer({content: {type: 'features', icons: {a: {path: 'a'}}}})],
  ['type', withLayer({content: {type: 'measurement'}})],
  ['reload', withLayer({reload: {resource: {...download, url: 'file:///a'}}})],
  [
    'levels deep',
    withLayer({
      reload: {
        resource: download,
        csv: JSON.parse('['.repeat(50) + ']'.repeat(50)),
      },
    }),
  ],
  [
    'imageUrl',
    withLayer({
      style: {color: '#000', legend: [{label: '', imageUrl: 'file:///a.png'}]},
    }),
  ],
  ['layers.0.id', withLayer({id: '../other'})],
  ['opacity', withLayer({opacity: 2})],
  ['same id', {mapState, layers: [layer(), layer()]}],
  ['200 layers', {mapState, layers: Array(201).fill({})}],
  ['mapState', {layers: []}],
])('a snapshot is refused over "%s"', async (cause, body) => {
  const reply = await share(body);
  expect(reply.status).toBe(400);
  expect(await reply.json()).toEqual({error: expect.stringContaining(cause)});
});
