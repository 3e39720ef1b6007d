import {VectorTile} from '@mapbox/vector-tile';
import {area} from '@turf/area';
import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {PbfReader} from 'pbf';
import {openNodeDatabase} from '../../../scripts/nodeDatabase';
import {createBundleWriter} from '../../../services/pieces/bundleWriter';
import {cutTile} from '../../../services/pieces/cutTile';
import {verticesNear} from '../../../services/pieces/verticesNear';
import {migrate} from '../../../services/storage/schema';
import {box} from '../../support/testFiles';

const DRAWING = {id: 'layer', revision: 1};
const pace = async () => {};
const countTo = length => Array.from({length}, (_, at) => at);

/** The slippy-map formula. */
const tileAt = ([lon, lat], z) => ({
  z,
  x: Math.floor(((lon + 180) / 360) * 2 ** z),
  y: Math.floor(
    ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z,
  ),
});

/** Stores features, and reads their tiles back with Mapbox's decoder. */
const store = async features => {
  const db = openNodeDatabase(':memory:');
  await migrate(db);
  await db.all('PRAGMA foreign_keys = OFF').catch(() => {});
  const writer = createBundleWriter(db, DRAWING, pace);
  await writer.add(
    features.map(({type, coordinates, look = {}, times}, at) => ({
      id: at + 1,
      look,
      times,
      text: JSON.stringify({type, coordinates}),
    })),
  );
  await writer.finish();
  const drawnAt = async (position, zoom, window = null) => {
    const tile = tileAt(position, zoom);
    const bytes = await cutTile(db, DRAWING, {tile, window}, pace);
    const layer = new VectorTile(new PbfReader(bytes)).layers.features;
    return countTo(layer?.length ?? 0).map(at =>
      layer.feature(at).toGeoJSON(tile.x, tile.y, tile.z),
    );
  };
  return {db, drawnAt};
};

const covers = (drawn, position) =>
  drawn.some(shape => booleanPointInPolygon(position, shape));

const expectNear = (found, wanted, degrees) =>
  expect(
    Math.min(
      ...found.map(([lon, lat]) =>
        Math.hypot(lon - wanted[0], lat - wanted[1]),
      ),
    ),
  ).toBeLessThan(degrees);

describe('adjoining parcels', () => {
  const [SIDE, STEP, WEST, SOUTH] = [120, 0.0004, 11.3, 48.2];
  const parcels = countTo(SIDE * SIDE).map(at => {
    const west = WEST + (at % SIDE) * STEP;
    const south = SOUTH + Math.floor(at / SIDE) * STEP;
    return {
      type: 'Polygon',
      coordinates: [box(west, south, west + STEP, south + STEP)],
      look: {fill: at % SIDE < SIDE / 2 ? '#00f' : '#f00'},
      middle: [west + STEP / 2, south + STEP / 2],
    };
  });
  const centre = parcels[SIDE * 60 + 60].middle;
  const inTileOf = zoom => {
    const {x, y} = tileAt(centre, zoom);
    return parcels.filter(({middle}) => {
      const tile = tileAt(middle, zoom);
      return tile.x === x && tile.y === y;
    });
  };
  let layer;
  beforeAll(async () => (layer = await store(parcels)));

  test.each([14, 16, 18])(
    'at zoom %i each is there, under its own id',
    async zoom => {
      const drawn = await layer.drawnAt(centre, zoom);
      const byId = new Map(drawn.map(shape => [shape.id, shape]));
      expect(inTileOf(zoom).length).toBeGreaterThan(3);
      for (const parcel of inTileOf(zoom)) {
        const shape = byId.get(parcels.indexOf(parcel) + 1);
        expect(shape.properties).toEqual(parcel.look);
        expect(booleanPointInPolygon(parcel.middle, shape)).toBe(true);
      }
    },
  );

  test('at zoom 18 a corner is within 3 cm', async () => {
    const corner = [WEST + 60 * STEP, SOUTH + 60 * STEP];
    const drawn = await layer.drawnAt(corner, 18);
    const corners = drawn.flatMap(({geometry}) => geometry.coordinates[0]);
    expectNear(corners, corner, 3e-7);
  });

  test.each([7, 9, 10, 11])(
    'at zoom %i they merge into a picture with no holes, in their colours',
    async zoom => {
      const drawn = await layer.drawnAt(centre, zoom);
      expect(drawn.length).toBeLessThan(inTileOf(zoom).length / 4);
      const margin = (3 * 360) / 512 / 2 ** zoom;
      const clearOf = (value, edges) =>
        edges.every(edge => Math.abs(value - edge) > Math.min(margin, 0.011));
      const inner = inTileOf(zoom).filter(
        ({middle: [lon, lat]}, at) =>
          at % 7 === 0 &&
          clearOf(lon, [WEST, WEST + 60 * STEP, WEST + SIDE * STEP]) &&
          clearOf(lat, [SOUTH, SOUTH + SIDE * STEP]),
      );
      expect(inner.length).toBeGreaterThan(20);
      for (const {middle, look} of inner) {
        const alike = drawn.filter(
          ({properties}) => properties.fill === look.fill,
        );
        expect(covers(alike, middle)).toBe(true);
      }
    },
  );

  test('from space they still show, and nowhere else', async () => {
    expect(await layer.drawnAt(centre, 0)).not.toEqual([]);
    expect(await layer.drawnAt([-60, -20], 3)).toEqual([]);
  });
});

describe('one huge shape', () => {
  const COUNT = 60_000;
  const coast = countTo(COUNT).map(at => {
    const angle = (2 * Math.PI * at) / COUNT;
    const radius = 1 + 0.05 * Math.sin(90 * angle) + (at % 2) * 0.0001;
    return [20 + radius * Math.cos(angle), 10 + radius * Math.sin(angle)];
  });
  const island = {
    type: 'Polygon',
    coordinates: [[...coast, coast[0]], box(19.9, 9.9, 20.1, 10.1)],
  };
  let layer;
  beforeAll(async () => (layer = await store([island])));

  test('from afar it keeps its area with few vertices', async () => {
    const [shape] = await layer.drawnAt([20, 10], 3);
    expect(shape.geometry.coordinates.flat().length).toBeLessThan(2000);
    expect(area(shape) / area(island)).toBeCloseTo(1, 2);
  });

  test('close up it has each vertex, its inside and its lake', async () => {
    for (const at of [0, 7001, 41_234]) {
      const drawn = await layer.drawnAt(coast[at], 18);
      const vertices = drawn.flatMap(({geometry}) => geometry.coordinates[0]);
      expectNear(vertices, coast[at], 3e-7);
    }
    for (const [position, isLand] of [
      [[20.5, 10.3], true],
      [[20.01, 10.01], false],
      [[20.95, 10.95], false],
    ]) {
      for (const zoom of [6, 11, 17]) {
        const drawn = await layer.drawnAt(position, zoom);
        expect(covers(drawn, position)).toBe(isLand);
      }
    }
  });

  test('a snap finds the exact stored vertex, and reads only its neighbours', async () => {
    const [lon, lat] = coast[41_234];
    const near = {position: [lon + 1e-5, lat], reachM: 20};
    const found = await verticesNear(layer.db, DRAWING, 1, near);
    expect(found).toContainEqual([lon, lat]);
    expect(found.length).toBeLessThan(COUNT / 10);
    const stored = new Set(coast.map(String));
    expect(found.filter(vertex => !stored.has(String(vertex)))).toEqual([]);
  });
});

test('parcels just large enough to outline are outlined in the corner of a tile too', async () => {
  // 4.1 points wide at zoom 13, round a place where four tiles meet.
  const STEP = 0.00035;
  const {drawnAt} = await store(
    countTo(1600).map(at => {
      const [west, south] = [at % 40, Math.floor(at / 40)].map(
        index => (index - 20.5) * STEP,
      );
      return {
        type: 'Polygon',
        coordinates: [box(west, south, west + STEP, south + STEP)],
      };
    }),
  );
  const drawn = await drawnAt([0.001, -0.001], 13);
  expect(drawn.length).toBeGreaterThan(400);
  expect(drawn.filter(({properties}) => properties.isSpeck)).toEqual([]);
});

test('a shape across 180° is drawn on both sides, and not round the world', async () => {
  const {drawnAt} = await store([
    {type: 'Polygon', coordinates: [box(179, -17, 181, -16)]},
  ]);
  for (const [lon, isCovered] of [
    [179.5, true],
    [-179.5, true],
    [10, false],
  ]) {
    const position = [lon, -16.5];
    expect(covers(await drawnAt(position, 5), position)).toBe(isCovered);
  }
});

test('points in a crowd merge from afar, but a lone one always shows', async () => {
  const crowd = countTo(10_000).map(at => ({
    type: 'Point',
    coordinates: [5.001 + (at % 100) / 1e5, 5.001 + Math.floor(at / 100) / 1e5],
  }));
  const {drawnAt} = await store([
    {type: 'Point', coordinates: [8, 8], look: {icon: 'well'}},
    ...crowd,
  ]);
  const afar = await drawnAt([5, 5], 4);
  expect(afar.length).toBeLessThan(10);
  expect(afar).toContainEqual(
    expect.objectContaining({id: 1, properties: {icon: 'well'}}),
  );
});

test('a time window shows its own features, also those that others cover', async () => {
  const DAY = 86_400_000;
  const {drawnAt} = await store([
    ...countTo(3).map(day => ({
      type: 'Point',
      coordinates: [5, 5],
      times: {start: day * DAY, end: (day + 1) * DAY - 1},
    })),
    {type: 'Point', coordinates: [6, 6]},
  ]);
  for (const day of countTo(3)) {
    const drawn = await drawnAt([5, 5], 2, [day * DAY, (day + 1) * DAY]);
    expect(drawn.map(({id}) => id)).toEqual([day + 1, 4]);
  }
});
