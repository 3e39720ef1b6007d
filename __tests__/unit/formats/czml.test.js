import {load, near} from './harness';

const hour = count => Date.UTC(2024, 0, 1) + count * 3600_000;
const iso = count => new Date(hour(count)).toISOString();
const during = (from, to) => `${iso(from)}/${iso(to)}`;
const czml = (...packets) =>
  load('a.json', [{id: 'document', version: '1.0'}, ...packets]);
const at = lon => ({cartographicDegrees: [lon, 0, 0]});
const moving = (...samples) => ({
  cartographicDegrees: samples.flatMap(([time, lon]) => [iso(time), lon, 0, 0]),
});

const longitudesAt = ({features}, time) =>
  features
    .flatMap(({appearances = []}) => appearances)
    .filter(({span, isPath}) => !isPath && span[0] <= time && time < span[1])
    .map(({geometry: {type, coordinates}}) =>
      type === 'Point' ? coordinates[0] : coordinates.map(([lon]) => lon),
    );

test('shows each entity only while it is available', async () => {
  const layer = await czml(
    {id: 'a', availability: [during(0, 1), during(4, 5)], position: at(1)},
    {id: 'b', availability: during(2, 3), position: at(2)},
  );
  expect(layer.timeRange).toEqual([hour(0), hour(5)]);
  expect(
    [0.5, 1, 2.5, 4, 5].map(time => longitudesAt(layer, hour(time))),
  ).toEqual([[1], [], [2], [1], []]);
  expect([...layer.files.keys()]).toEqual([layer.content.czml]);
});

test('shows exactly one point of an entity whose samples come in several packets', async () => {
  const layer = await czml(
    {id: 'a', position: moving([0, 0], [1.5, 0.15])},
    {id: 'a', name: 'Ship', position: moving([2, 0.2])},
  );
  expect(layer.rows).toEqual([{id: 'a', name: 'Ship'}]);
  for (const time of [0, 0.25, 1 - 1 / 3600_000, 1, 1.5, 2]) {
    expect(longitudesAt(layer, hour(time))).toEqual(
      near([Math.floor(time) / 10]),
    );
  }
  expect(longitudesAt(layer, hour(2) + 1)).toEqual([]);
});

test('turns the Earth under an inertial position', async () => {
  // Greenwich sidereal time was 280.4606° at noon on 1 January 2000.
  const epoch = '2000-01-01T12:00:00Z';
  const layer = await czml({
    position: {
      referenceFrame: 'INERTIAL',
      epoch,
      cartesian: [0, 7e6, 0, 0, 3600, 7e6, 0, 0],
    },
  });
  expect(longitudesAt(layer, Date.parse(epoch))).toEqual(
    near([360 - 280.4606]),
  );
  expect(longitudesAt(layer, Date.parse(epoch) + 3600_000)).toEqual(
    near([360 - 280.4606 - 15.0411]),
  );
});

test('moves a line with the entities that it refers to', async () => {
  const layer = await czml(
    {
      id: 'link',
      polyline: {positions: {references: ['base#position', 'ship#position']}},
    },
    {id: 'base', position: at(5)},
    {id: 'ship', position: moving([0, 0], [2, 2])},
    {id: 'loop', position: {reference: 'loop#position'}},
  );
  expect(longitudesAt(layer, hour(1))).toEqual(near([1, [5, 1]]));
  expect(layer.featureCount).toBe(4);
});

test('keeps the holes and the colour of a polygon', async () => {
  const {features, timeRange} = await czml({
    polygon: {
      positions: {cartographicDegrees: [0, 0, 0, 9, 0, 0, 9, 9, 0]},
      holes: {cartographicDegrees: [[5, 1, 0, 8, 1, 0, 8, 4, 0]]},
      material: {solidColor: {color: {rgba: [255, 0, 16, 51]}}},
    },
  });
  expect(features[0].geometry.coordinates.map(ring => ring.length)).toEqual([
    4, 4,
  ]);
  expect(features[0].properties).toEqual({
    fill: '#ff0010',
    'fill-opacity': 0.2,
  });
  expect([features[0].appearances, timeRange]).toEqual([undefined, null]);
});

test('names a time that it cannot read', async () => {
  await expect(czml({availability: 'noon/later'})).rejects.toThrow('"noon"');
});

test('a document of over 32 MB is drawn flat, with a note', async () => {
  const padding = 'x'.repeat(17 * 2 ** 20);
  const layer = await czml(
    {id: 'a', position: at(1), padding},
    {id: 'b', position: at(2), padding},
  );
  expect(layer.featureCount).toBe(2);
  expect(layer.content).toEqual({type: 'features'});
  expect(layer.notes).toEqual([expect.stringContaining('drawn flat')]);
});
