import {validate} from '@mapbox/mapbox-gl-style-spec';
import {geoDistance} from 'd3-geo';
import {handlesIn} from '../../../services/measure/handles';
import {extendTrail, walkFigures} from '../../../services/measure/trail';
import {draftEntry, trailEntry} from '../../../services/scene/draftEntry';
import {handlesEntry} from '../../../services/scene/draftHandles';
import {
  bandEntry,
  flawEntry,
  positionEntry,
  snapEntry,
} from '../../../services/scene/liveEntries';
import {box, expectArea, holds, measured, rings, verticesAt} from './shapes';

const RADIUS_M = 6371008.8;
const units = {system: 'metric', pinned: {}};
const FIELD = box(11, 48, 11.01, 48.01);
const POND = box(11.004, 48.004, 11.006, 48.006);
const outline = measured('area', FIELD, POND);
const view = {centre: [11, 48], metresPerPoint: 3, reach: 900};
const handles = handlesEntry({
  ...view,
  outline,
  units,
  handles: handlesIn(outline, view, null),
  selected: null,
});

test("all that Measure draws is valid in Mapbox's style specification", () => {
  const scene = [
    draftEntry(outline, {ring: 1, index: 0}),
    trailEntry('trail', outline.rings[0]),
    handles,
    bandEntry(outline.parts[0].edges, 'area'),
    snapEntry([1, 2]),
    flawEntry([{position: [1, 2]}]),
    positionEntry({lon: 180, lat: 2, accuracyM: 30}, true),
  ];
  const style = {
    version: 8,
    glyphs: 'http://127.0.0.1/{fontstack}/{range}.pbf',
    sources: Object.fromEntries(scene.map(({id, source}) => [id, source])),
    layers: scene.flatMap(({id, layers}) =>
      layers.map(layer => ({...layer, source: id})),
    ),
  };
  expect(validate(JSON.stringify(style))).toEqual([]);
});

test('points are numbered along the outline and on through the cut-out', () => {
  const numbered = handles.source.data.features
    .filter(({properties}) => properties.role === 'vertex')
    .map(({properties, geometry}) => [properties.label, geometry.coordinates]);
  expect(numbered.sort()).toEqual(
    [...FIELD, ...POND].map((corner, at) => [String(at + 1), corner]),
  );
});

test('no two handles touch, however the points crowd', () =>
  holds(rings(1, 200), ring => {
    const metresPerPoint =
      (RADIUS_M *
        Math.min(
          0.2,
          Math.max(...ring.map(far => geoDistance(ring[0], far))),
        )) /
      150;
    const shown = handlesIn(
      measured('line', ring),
      {centre: ring[0], metresPerPoint, reach: 900},
      null,
    );
    const gaps = shown.flatMap((one, at) =>
      shown
        .slice(0, at)
        .map(other => geoDistance(one.position, other.position)),
    );
    expect(shown.length).toBeGreaterThan(1);
    expect((Math.min(...gaps) * RADIUS_M) / metresPerPoint).toBeGreaterThan(
      21.9,
    );
  }));

// Figures are from Planimeter, and from GeodSolve for the side that is left.
test.each([0, 1, 2, 4])(
  "a walk's figures count the %i points before it",
  placed => {
    const trail = extendTrail(null, verticesAt(FIELD.slice(placed)));
    const figures = walkFigures(
      measured('area', FIELD.slice(0, placed)),
      0,
      trail,
    );
    expectArea(figures.areaM2, 827256.0);
    expect(figures.lengthM).toBeCloseTo(3716.171 - 1111.904, 2);
    expect(figures.start).toEqual(FIELD[0]);

    const round = extendTrail(null, verticesAt(POND.slice(placed)));
    expectArea(
      walkFigures(measured('area', FIELD, POND.slice(0, placed)), 1, round)
        .areaM2,
      827256.0 - 33090.2,
    );
  },
);
