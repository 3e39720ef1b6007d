import {geoArea, geoGnomonic} from 'd3-geo';
import fc from 'fast-check';
import {Geodesic} from 'geographiclib-geodesic';
import {previewAim} from '../../../services/measure/aim';
import * as edits from '../../../services/measure/edits';
import {
  canRedo,
  canUndo,
  redo,
  replay,
  undo,
} from '../../../services/measure/history';
import {measureShape} from '../../../services/measure/outline';
import {
  between,
  box,
  change,
  expectArea,
  holds,
  measured,
  rings,
  turns,
  verticesAt,
} from './shapes';

const RADIUS_M = 6371008.8;
const anyRings = fc.oneof(rings(), rings(1.2));
const area = positions => measured('area', positions);
const append = positions => edits.appendVertices(verticesAt(positions));
const onOutline = index => ({ring: 0, index});

const expectSameFigures = (actual, expected) => {
  expect(actual.lengthM).toBeCloseTo(expected.lengthM, 4);
  expect(actual.flaws.length).toBe(expected.flaws.length);
  expectArea(actual.areaM2, expected.areaM2);
  expectArea(actual.ellipsoidAreaM2, expected.ellipsoidAreaM2);
};

test('reversing a ring changes no figure', () =>
  holds(anyRings, ring =>
    expectSameFigures(area([...ring].reverse()), area(ring)),
  ));

test('nor does starting it at another vertex', () =>
  holds(anyRings, fc.nat(), (ring, pick) => {
    const start = pick % ring.length;
    expectSameFigures(
      area([...ring.slice(start), ...ring.slice(0, start)]),
      area(ring),
    );
  }));

test('turning it about the globe keeps its spherical area', () =>
  holds(rings(), turns, (ring, turn) =>
    expectArea(area(ring.map(turn)).areaM2, area(ring).areaM2),
  ));

test("the spherical area is d3's", () =>
  holds(rings(), ring => {
    const clockwise = [...ring, ring[0]].reverse();
    expectArea(
      area(ring).areaM2,
      geoArea({type: 'Polygon', coordinates: [clockwise]}) * RADIUS_M ** 2,
    );
  }));

test('the crossings are those of every pair of edges, on a map where great circles are straight', () => {
  const side = (a, b, c) =>
    Math.sign((b[0] - a[0]) * (c[1] - a[1]) - (b[1] - a[1]) * (c[0] - a[0]));
  const straddles = ([a, b], [c, d]) => side(a, b, c) * side(a, b, d) < 0;
  holds(rings(1, 200), ring => {
    const flat = ring.map(
      geoGnomonic().translate([0, 0]).rotate([-ring[0][0], -ring[0][1]]),
    );
    const sides = flat.map((from, at) => [from, flat[(at + 1) % flat.length]]);
    const pairs = sides.flatMap((one, at) =>
      sides
        .slice(at + 1)
        .filter(other => straddles(one, other) && straddles(other, one)),
    );
    expect(area(ring).flaws).toHaveLength(pairs.length);
  });
});

// A coarse grid, so that vertices often repeat or fall on an edge.
const places = fc.oneof(
  fc.tuple(fc.constantFrom(179, 180, -179), fc.constantFrom(-1, 0, 1)),
  fc.tuple(between(175, 180), between(-5, 5)),
);
const CHANGES = [
  (_draft, place) => append([place]),
  (_draft, place) => append([place, [place[0] - 1, place[1] + 2]]),
  ({rings: [vertices]}, place, pick) =>
    vertices.length > 0 &&
    edits.moveVertex(onOutline(pick % vertices.length), {position: place}),
  ({rings: [vertices]}, _place, pick) =>
    vertices.length > 0 &&
    edits.deleteVertex(onOutline(pick % vertices.length)),
  ({rings: [vertices]}, place, pick) =>
    vertices.length > 1 &&
    edits.splitSegment(onOutline(pick % (vertices.length - 1)), {
      position: place,
    }),
  (_draft, _place, pick) => edits.switchType(pick % 4 ? 'area' : 'line'),
  (_draft, _place, pick) => pick % 5 === 0 && edits.clearDraft,
  ({type}, _place, pick) =>
    type === 'area' && (pick % 2 ? edits.startCutOut : edits.endCutOut),
  ({type}, [lon, lat]) =>
    type === 'area' && append(box(lon - 1, lat, lon - 0.5, lat + 0.5)),
  draft => draft.rings.length > 2 && edits.removeCutOut(1),
];
const sessions = fc.array(
  fc.tuple(fc.constantFrom(...CHANGES), places, fc.nat()),
  {maxLength: 40, size: 'max'},
);

const historiesOf = session => {
  const histories = [replay([], 0)];
  for (const [make, place, pick] of session) {
    histories.push(
      change(histories.at(-1), make(histories.at(-1).draft, place, pick)),
    );
  }
  return [...new Set(histories)];
};

test('undo passes through every earlier draft to the start, and redo comes back', () =>
  holds(sessions, session => {
    const histories = historiesOf(session);
    let history = histories.at(-1);
    for (const {draft} of [...histories].reverse()) {
      expect(history.draft).toEqual(draft);
      history = undo(history);
    }
    expect(canUndo(history)).toBe(false);
    for (const {draft} of histories) {
      expect(history.draft).toEqual(draft);
      history = redo(history);
    }
    expect(canRedo(history)).toBe(false);
  }));

test('figures after edits equal those computed afresh', () =>
  holds(sessions, session => {
    let outline;
    for (const {draft} of historiesOf(session)) {
      outline = measureShape(draft, outline);
      expect(outline).toEqual(measureShape(draft));
    }
  }));

test('the figures under the crosshair are those that placing the vertex gives', () =>
  holds(
    sessions,
    between(170, 174),
    fc.option(fc.nat()),
    (session, lon, pick) => {
      const history = historiesOf(session).at(-1);
      const ring = history.draft.openRing;
      const {length} = history.draft.rings[ring];
      const moving = pick === null || length === 0 ? null : pick % length;
      const aim = [lon, 0.5];
      const preview = previewAim(measureShape(history.draft), aim, {
        ring,
        index: moving ?? length,
      });
      const placed = measureShape(
        change(
          history,
          moving === null
            ? append([aim])
            : edits.moveVertex({ring, index: moving}, {position: aim}),
        ).draft,
      );
      expect(preview.lengthM).toBeCloseTo(placed.parts[ring].lengthM, 4);
      expectArea(preview.areaM2, placed.areaM2);
    },
  ));

test.each([250, 501, 1300])(
  'after %i edits the last 250 undo one by one, and the rest lead to the start',
  count => {
    let history = replay([], 0);
    for (let step = 0; step < count; step++) {
      history = change(history, append([[step / 100, 0]]));
    }
    for (let undone = 1; undone <= 250; undone++) {
      history = undo(history);
      expect(history.draft.rings[0]).toHaveLength(count - undone);
    }
    while (canUndo(history)) {
      history = undo(history);
    }
    expect(history.draft.rings[0]).toEqual([]);
  },
);

test('a draft holds 100,000 vertices and no more', () => {
  const vertices = Array.from({length: 100_000}, (_, at) => [at / 1000, 0]);
  const full = change(replay([], 0), append(vertices));
  expect(full.draft.rings[0]).toHaveLength(100_000);
  expect(() => change(full, append([[0, 1]]))).toThrow(
    'can hold 100,000 vertices',
  );
});

test("a perimeter of any size is GeographicLib's, to a micrometre", () =>
  holds(rings(), ring => {
    const polygon = Geodesic.WGS84.Polygon(false);
    ring.forEach(([lon, lat]) => polygon.AddPoint(lat, lon));
    expect(area(ring).lengthM).toBeCloseTo(polygon.Compute().perimeter, 6);
  }));
