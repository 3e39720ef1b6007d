import {area} from '@turf/area';
import * as edits from '../../../services/measure/edits';
import {replay, undo} from '../../../services/measure/history';
import {measureShape} from '../../../services/measure/outline';
import {outlineGeometry} from '../../../services/measure/outlineGeometry';
import {
  box,
  change,
  expectArea,
  holds,
  measured,
  turns,
  verticesAt,
} from './shapes';

// Areas are from GeographicLib's Planimeter.
const FIELD = box(11, 48, 11.01, 48.01);
const POND = box(11.004, 48.004, 11.006, 48.006);
const kindsOf = ({flaws}) => [...new Set(flaws.map(({kind}) => kind))];

test('a cut-out is subtracted, whichever way either ring runs', () => {
  for (const pond of [POND, [...POND].reverse()]) {
    const outline = measured('area', FIELD, pond);
    expectArea(outline.areaM2, 827256.0 - 33090.2);
    expectArea(outline.ellipsoidAreaM2, 829682.3 - 33187.3);
    expect(outline.lengthM).toBeCloseTo(3716.171238 + 743.234249, 3);
  }
});

test('a cut-out may touch the outline or another cut-out', () => {
  const yard = [
    [11, 48],
    [11.004, 48.002],
    [11.002, 48.004],
  ];
  expectArea(measured('area', FIELD, yard).areaM2, 827256.0 - 49638.6);
  const beside = box(11.006, 48.004, 11.008, 48.006);
  const atEdge = box(11, 48.004, 11.002, 48.006);
  expectArea(
    measured('area', FIELD, POND, beside, atEdge).areaM2,
    827256.0 - 3 * 33090.2,
  );
});

test.each([
  ['outside', 'reaches over the edge', box(11.008, 48.004, 11.012, 48.006)],
  ['outside', 'lies elsewhere', box(12, 48, 12.001, 48.001)],
  [
    'outside',
    'lies at the antipodes',
    box(-168.996, -48.006, -168.994, -48.004),
  ],
  ['outside', 'adjoins the outline', box(11.01, 48, 11.02, 48.01)],
  ['outside', 'surrounds the outline', box(10, 47, 12, 49)],
  ['outside', 'is the outline', FIELD],
  ['overlap', 'crosses another', POND, box(11.005, 48.005, 11.007, 48.007)],
  ['overlap', 'holds another', POND, box(11.003, 48.003, 11.007, 48.007)],
  ['overlap', 'repeats another', POND, POND],
  ['crossedCutOut', 'crosses itself', [POND[0], POND[2], POND[1], POND[3]]],
])('%s: a cut-out that %s leaves no area', (kind, _how, ...cutOuts) => {
  const outline = measured('area', FIELD, ...cutOuts);
  expect([outline.areaM2, kindsOf(outline)]).toEqual([null, [kind]]);
});

test('a cut-out that bridges a bay between two corners leaves the outline', () => {
  const bay = [
    [0, 0],
    [4, 0],
    [4, 4],
    [2, 2],
    [0, 4],
  ];
  expect(
    kindsOf(
      measured('area', bay, [
        [0, 4],
        [2, 1],
        [4, 4],
      ]),
    ),
  ).toEqual(['outside']);
});

const expectFillOf = (...rings) => {
  const outline = measured('area', ...rings);
  expect(area(outlineGeometry(outline).fill) / outline.areaM2).toBeCloseTo(
    1,
    3,
  );
};

test('the fill has the net area across 180° and round a pole', () => {
  const cap = lat => [-170, -50, 70].map(lon => [lon, lat]);
  expectFillOf(
    box(176, 0, -176, 4),
    box(179, 1, -179, 2),
    box(177, 1, 178, 2),
    box(-178, 1, -177, 3),
  );
  expectFillOf(cap(-60), cap(-80));
});

test('and anywhere else on the globe', () =>
  holds(turns, turn => expectFillOf(FIELD.map(turn), POND.map(turn))));

test('a cut-out takes the new points until it ends, and goes with its third point', () => {
  const steps = [
    edits.switchType('area'),
    edits.appendVertices(verticesAt(FIELD)),
    edits.startCutOut,
    edits.appendVertices(verticesAt(POND.slice(0, 2))),
  ];
  const begun = steps.reduce(change, replay([], 0));
  expectArea(measureShape(begun.draft).areaM2, 827256.0);
  expect(change(begun, edits.endCutOut).draft.rings).toHaveLength(1);

  const done = [
    edits.appendVertices(verticesAt([POND[2]])),
    edits.endCutOut,
  ].reduce(change, begun);
  const deleted = change(done, edits.deleteVertex({ring: 1, index: 0}));
  expect(deleted.draft.rings).toHaveLength(1);
  expect(undo(deleted).draft.rings[1]).toEqual(verticesAt(POND.slice(0, 3)));

  const asLine = change(done, edits.switchType('line'));
  expect(measureShape(asLine.draft).rings).toHaveLength(1);
  expect(change(asLine, edits.switchType('area')).draft).toEqual(done.draft);
});
