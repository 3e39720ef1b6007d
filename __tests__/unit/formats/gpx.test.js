import {load, open} from './harness';

const track = (...segments) =>
  `<gpx><trk><name>Walk</name>${segments.map(points => `<trkseg>${points}</trkseg>`).join('')}</trk></gpx>`;
const point = (lon, body = '') => `<trkpt lat="1" lon="${lon}">${body}</trkpt>`;

test('keeps times and readings that only some points have', async () => {
  const time = '2024-05-01T10:00:00Z';
  const layer = await load(
    'a.gpx',
    track(
      point(1) +
        point(2, `<ele>9</ele><time>${time}</time>`) +
        point(3, '<extensions><x:T><x:hr>120</x:hr></x:T></extensions>'),
    ),
  );
  expect(layer.geometries[0].coordinates.join(' ')).toBe('1,1 2,1,9 3,1');
  expect(layer.rows[0].coordinateProperties).toEqual({
    times: [null, time, null],
    hr: [null, null, 120],
  });
  expect(layer.fields.map(({name}) => name)).toEqual([
    'name',
    'time',
    'endTime',
  ]);
  expect(layer.timeRange).toEqual([Date.parse(time), Date.parse(time)]);
});

test('keeps a segment that is too short to be a line', async () => {
  const layer = await load('a.gpx', track(point(1) + point(2), point(9)));
  expect(layer.geometries[0].geometries.map(({type}) => type)).toEqual([
    'LineString',
    'Point',
  ]);
  expect(layer.extent).toEqual([1, 1, 9, 1]);
});

test('skips a point with no position, and says so', async () => {
  const layer = await load('a.gpx', track(point(1) + point('') + point(2)));
  expect(layer.geometries[0].coordinates.join(' ')).toBe('1,1 2,1');
  expect(layer.notes).toEqual([expect.stringContaining('lon=""')]);
});

test('can be cancelled in the middle of one long track', async () => {
  let checks = 0;
  const signal = {
    get aborted() {
      return ++checks > 3;
    },
  };
  const {drafts} = await open('a.gpx', track(point(1).repeat(5000)), signal);
  const sink = jest.fn();
  await expect(drafts[0].readFeatures(sink)).rejects.toThrow('Cancelled');
  expect(sink).not.toHaveBeenCalled();
});

test("follows a Garmin route's road between its points", async () => {
  const stop = (lon, ...bends) =>
    `<rtept lat="1" lon="${lon}"><name>At ${lon}</name><extensions><gpxx:RoutePointExtension>${bends
      .map(
        bend =>
          `<gpxx:rpt lat="2" lon="${bend}"><gpxx:Subclass>00FF</gpxx:Subclass></gpxx:rpt>`,
      )
      .join('')}</gpxx:RoutePointExtension></extensions></rtept>`;
  const layer = await load(
    'a.gpx',
    `<gpx><rte>${stop(1, 2, 3)}${stop(4, 5)}${stop(6)}</rte></gpx>`,
  );
  expect(layer.geometries[0].coordinates.join(' ')).toBe(
    '1,1 2,2 3,2 4,1 5,2 6,1',
  );
  expect(layer.rows[0].coordinateProperties).toEqual({
    name: ['At 1', null, null, 'At 4', null, 'At 6'],
  });
});
