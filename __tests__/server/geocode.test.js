const {readFileSync} = require('node:fs');
const Papa = require('papaparse');
const {startBackend} = require('../support/backend');
const {describeWithSamples, samplePath} = require('../support/samples');

let server;
beforeAll(async () => {
  server = await startBackend();
});
afterAll(() => server.stop());

const get = async path => (await fetch(server.url + path)).json();
const search = query => get(`/geocode?q=${encodeURIComponent(query)}`);
const namesFor = async query => (await search(query)).map(({name}) => name);

test.each([
  ['london', 'London, England, United Kingdom'],
  ['London, Canada', 'London, Ontario, Canada'],
  ['London, Ontario, Canada', 'London, Ontario, Canada'],
  ['Toronto, Ontario', 'Toronto, Ontario, Canada'],
  ['cambridge uk', 'Cambridge, England, United Kingdom'],
  ['paris tx', 'Paris, Texas, United States'],
  ['Paris, Tenn', 'Paris, Tennessee, United States'],
  ['Jackson, MI', 'Jackson, Michigan, United States'],
  ['Portland, Maine, USA', 'Portland, Maine, United States'],
  ['washington dc', 'Washington, District of Columbia, United States'],
  ['new york', 'New York City, New York, United States'],
  ['york', 'York, England, United Kingdom'],
  ['san fran', 'San Francisco, California, United States'],
  ['  SAO   PAULO ', 'São Paulo, Brazil'],
  ['lodz', 'Łódź, Łódź Voivodeship, Poland'],
  ['tromso', 'Tromsø, Troms, Norway'],
  ['Zu\u0308rich', 'Zürich, Switzerland'],
  ['saint louis', 'St. Louis, Missouri, United States'],
  ['Ivory Coast', 'Côte d’Ivoire'],
  ['usa', 'United States'],
  ['Dominica', 'Dominica'],
  ['Texas', 'Texas, United States'],
  ['Wyoming', 'Wyoming, United States'],
  ['Montana', 'Montana, United States'],
  ['Vermont', 'Vermont, United States'],
  ['München', 'Munich, Bavaria, Germany'],
  ['Münch', 'Munich, Bavaria, Germany'],
  ['Wien', 'Vienna, Austria'],
  ['Praha', 'Prague, Czechia'],
  ['Roma', 'Rome, Lazio, Italy'],
  ['Kiev', 'Kyiv, Kyiv City, Ukraine'],
  ['Bangalore', 'Bengaluru, Karnataka, India'],
  ['Москва', 'Moscow, Russia'],
  ['東京', 'Tokyo, Japan'],
  ['मुंबई', 'Mumbai, Maharashtra, India'],
  ['القاهرة', 'Cairo, Egypt'],
  ['Monaco', 'Monaco'],
  ['Deutschland', 'Germany'],
  ['London, Ontario', 'London, Ontario, Canada'],
  ['Perth, Scotland', 'Perth, Scotland, United Kingdom'],
  ['newcastle nsw', 'Newcastle, New South Wales, Australia'],
  ['München, Bayern', 'Munich, Bavaria, Germany'],
  ['Canterbury, Kent', 'Canterbury, England, United Kingdom'],
  ['53100 Siena, Toscana', 'Siena, Tuscany, Italy'],
  ['Newport', 'Newport, Wales, United Kingdom'],
  ['Scotland', 'Scotland, United Kingdom'],
  ['02110-1234', '02110-1234'],
])('%j finds %s first', async (query, name) => {
  expect((await search(query))[0].name).toBe(name);
});

test('the start of a large name is listed among small whole ones', async () => {
  expect(await namesFor('spring')).toContain(
    'Springfield, Missouri, United States',
  );
});

test.each(['Newport', 'Lisbon', 'Springfield'])(
  'the places called %s can be told apart',
  async query => {
    expect(new Set(await namesFor(query)).size).toBe(10);
  },
);

test('a place is not offered from the wrong country', async () => {
  expect(await search('Paris, Germany')).toEqual([]);
});

test('every result has a position and a box, and there are at most ten', async () => {
  for (const query of [...'abcdefghijklmnopqrstuvwxyz', 'tuvalu', 'bouv']) {
    const places = await search(query);
    expect(places.length).toBeGreaterThan(0);
    expect(places.length).toBeLessThanOrEqual(10);
    for (const {lat, lon, bbox} of places) {
      expect([lat, lon, ...bbox].filter(Number.isFinite)).toHaveLength(6);
    }
  }
});

test('a country is framed by its main land, across the date line too', async () => {
  const [[france], [russia]] = [await search('France'), await search('Russia')];
  expect(france.bbox.map(Math.round)).toEqual([-5, 42, 8, 51]);
  expect(russia.bbox.map(Math.round)).toEqual([27, 41, 190, 78]);
});

test.each([
  [-95.55, 33.66, ['Paris, Texas, United States']],
  [3, 24, ['Algeria']],
  [-178, 67.5, ['Russia']],
  [0, -89, ['Antarctica']],
  [-30, 0, []],
])('%d, %d is at %j', async (lon, lat, names) => {
  const places = await get(`/reverse?lat=${lat}&lon=${lon}`);
  expect(places.map(({name}) => name)).toEqual(names);
});

test.each([
  ['/geocode', 'Give the text to search for (q).'],
  [`/geocode?q=${'a'.repeat(201)}`, 'at most 200 characters'],
  ['/reverse?lat=91&lon=0', 'Expected degrees from -90 to 90 (lat).'],
  ['/reverse?lat=&lon=', '(lat)'],
  ['/reverse?lat=1&lon=east', '(lon)'],
  ['/reverse?lat=1', '(lon)'],
])('bad query %# is refused with its cause', async (path, cause) => {
  const reply = await fetch(server.url + path);
  expect(reply.status).toBe(400);
  expect(await reply.json()).toEqual({error: expect.stringContaining(cause)});
});

describeWithSamples('a table of every US zip code', () => {
  test('its 841 batches pass the rate limit and land where it says', async () => {
    const {data: rows} = Papa.parse(
      readFileSync(samplePath('csv/zip-us-centroids.csv'), 'utf8'),
      {header: true, skipEmptyLines: true},
    );
    const places = [];
    for (let batch = 0; batch < 841; batch++) {
      const codes = rows.slice(batch * 50, batch * 50 + 50);
      places.push(
        ...(await get(
          `/geocode?${codes.map(row => `q=${row.zip_code}`).join('&')}`,
        )),
      );
    }
    const rowOf = new Map(rows.map(row => [row.zip_code, row]));
    const near = places.filter(({name, lon, lat}) => {
      const {longitude, latitude} = rowOf.get(name);
      return Math.hypot(lon - longitude, lat - latitude) < 1;
    });
    expect(places.length / rows.length).toBeGreaterThan(0.79);
    expect(near.length / places.length).toBeGreaterThan(0.98);
  });
});
