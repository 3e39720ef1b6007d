import proj4 from 'proj4';
import {viewpointOver} from '../../../services/geometry/framing';

const frame = (width, height, top, right, bottom, left) => ({
  size: {width, height},
  covered: {top, right, bottom, left},
});
const FRAMES = {
  upright: frame(390, 844, 120, 56, 170, 12),
  'above a high sheet': frame(390, 844, 190, 56, 408, 12),
  landscape: frame(844, 390, 120, 12, 150, 12),
  'beside a panel': frame(844, 390, 56, 12, 80, 376),
};
const EXTENTS = {
  field: [8.67, 49.41, 8.674, 49.412],
  meridian: [3, 0, 3, 1],
  Fiji: [177, -19.2, 182, -16],
  Europe: [-10, 35, 30, 60],
};

/** By PROJ's formulas, for an eye 1.5 screen heights above a globe that is flat from zoom 6. */
const pointOf = (position, {lon, lat, zoom}, {width, height}, isGlobe) => {
  const scale = (512 * 2 ** zoom) / (2 * Math.PI);
  const radius = scale / Math.cos((lat * Math.PI) / 180);
  const {forward} = proj4(
    isGlobe && zoom < 6
      ? `+proj=tpers +a=${radius} +b=${radius} +h=${1.5 * height} +lon_0=${lon} +lat_0=${lat}`
      : `+proj=merc +a=${scale} +b=${scale} +lon_0=${lon}`,
  );
  const [[x, y], [, centreY]] = [position, [lon, lat]].map(at => forward(at));
  return [width / 2 + x, height / 2 - (y - centreY)];
};

describe.each(Object.entries(FRAMES))('%s', (_name, {size, covered}) =>
  test.each(Object.keys(EXTENTS))('%s fills the clear part', name => {
    const [west, south, east, north] = EXTENTS[name];
    for (const isGlobe of [true, false]) {
      const view = viewpointOver(EXTENTS[name], {size, covered, isGlobe});
      const gaps = [west, (west + east) / 2, east]
        .flatMap(lon =>
          [south, north].map(lat => pointOf([lon, lat], view, size, isGlobe)),
        )
        .flatMap(([x, y]) => [
          x - covered.left,
          y - covered.top,
          size.width - covered.right - x,
          size.height - covered.bottom - y,
        ]);
      expect(Math.min(...gaps)).toBeGreaterThan(10);
      // The margin, and the 24 points that centring gives up beside a panel.
      expect(Math.min(...gaps)).toBeLessThan(45);
    }
  }),
);

test('an extent is round the centre where that costs little', () => {
  expect(viewpointOver(EXTENTS.field, FRAMES.upright)).toMatchObject({
    lon: expect.closeTo(8.672, 6),
    lat: expect.closeTo(49.411, 6),
  });
});

test.each([{minZoom: 9}, {maxZoom: 4}])(
  'at %j its middle stays midway between a panel and the edge',
  limit => {
    const {size, covered} = FRAMES['beside a panel'];
    const view = viewpointOver(EXTENTS.Fiji, {size, covered, ...limit});
    expect([view.zoom]).toEqual(Object.values(limit));
    expect(pointOf([179.5, -17.6], view, size).map(Math.round)).toEqual([
      604, 195,
    ]);
  },
);

test('a sheet that pushes an extent up leaves it centred across', () => {
  const view = viewpointOver(EXTENTS.field, FRAMES['above a high sheet']);
  expect(view.lon).toBeCloseTo(8.672, 6);
  expect(view.lat).toBeLessThan(49.41);
});

test.each([
  [[-180, -90, 180, -70], -70],
  [[-170, 55, 175, 80], 55],
])('%j is seen from over its pole', (extent, rim) => {
  const {size} = FRAMES.upright;
  const view = viewpointOver(extent, {...FRAMES.upright, isGlobe: true});
  const [left, right] = [-90, 90].map(
    lon => pointOf([view.lon + lon, rim], view, size, true)[0],
  );
  expect(view.lat).toBeCloseTo(Math.sign(rim) * 85, 0);
  expect(right - left).toBeGreaterThan(200);
  expect(right).toBeLessThan(390 - 56);
});
