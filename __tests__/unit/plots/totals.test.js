import {booleanPointInPolygon} from '@turf/boolean-point-in-polygon';
import {labelSpot} from '../../../services/plots/labelSpot';
import {findOverlap} from '../../../services/plots/overlap';
import {
  totalFigures,
  totalWarnings,
  totalsOf,
} from '../../../services/plots/totals';
import {FIELDS, at} from '../../support/farm';
import {box} from '../measure/shapes';
import {BOW_TIE, METRIC, areaPlot, gpsPlot, linePlot, plotBox} from './plots';

const warningsOf = async (...plots) => {
  const totals = totalsOf(plots);
  return totalWarnings(totals, await findOverlap(totals.areas), METRIC);
};

test('areas and lines have a total each, and a perimeter is in neither', () => {
  const totals = totalsOf([
    areaPlot('West', box(0, 0, 0.01, 0.01)),
    areaPlot('East', box(0.01, 0, 0.02, 0.01)),
    linePlot('Fence', [
      [0, 0],
      [1, 0],
    ]),
    areaPlot('Knot', BOW_TIE),
  ]);
  // Planimeter gives 1,236,434.6 m² for each square.
  expect(totalFigures(totals, METRIC)).toEqual([
    {label: '2 areas', value: '247.3 ha'},
    {label: '1 line', value: '111.3 km'},
  ]);
  expect(totalWarnings(totals, null, METRIC)).toEqual([
    expect.stringContaining('Not in the total: Knot'),
  ]);
});

describe('an overlap', () => {
  const field = areaPlot('Field', box(0, 0, 0.01, 0.01));

  test.each([
    ['of a half', [box(0.005, 0, 0.015, 0.01)], 'Field and A', '61.82 ha'],
    ['of a copy', [box(0, 0, 0.01, 0.01)], 'Field and A', '123.6 ha'],
    [
      'of a plot inside',
      [box(0.004, 0.004, 0.005, 0.005)],
      'Field and A',
      '1.236 ha',
    ],
    [
      'of three',
      [box(0, 0, 0.01, 0.01), box(0.005, 0, 0.015, 0.01)],
      'Field, A and B',
      '185.5 ha',
    ],
  ])(
    '%s is named, with what is counted twice',
    async (_, rings, names, twice) => {
      const others = rings.map((ring, index) => areaPlot('AB'[index], ring));
      expect(await warningsOf(field, ...others)).toEqual([
        `${names} overlap, so the total counts ${twice} twice.`,
      ]);
    },
  );

  test('is found across 180°', async () => {
    expect(
      await warningsOf(
        areaPlot('A', box(179.995, 0, -179.995, 0.01)),
        areaPlot('B', box(-180, 0, -179.99, 0.01)),
      ),
    ).toEqual([expect.stringContaining('61.82 ha')]);
  });

  test.each([
    ['neighbours', FIELDS.map(({name, rings}) => areaPlot(name, ...rings))],
    [
      'a pond in its cut-out',
      [
        areaPlot('Meadow', ...FIELDS[5].rings),
        areaPlot('Pond', FIELDS[5].rings[1]),
      ],
    ],
    [
      'one hedge walked twice',
      [
        gpsPlot('A', plotBox(0, 0, 100, 100), 4),
        gpsPlot('B', plotBox(97, 0, 200, 100), 4),
      ],
    ],
  ])('is not claimed for %s', async (_, plots) => {
    expect(await warningsOf(...plots)).toEqual([]);
  });
});

test.each([
  [
    'a field with a pond in its middle',
    [plotBox(0, 0, 300, 300), plotBox(60, 60, 240, 240)],
  ],
  [
    'a crescent',
    [
      [
        [0, 0],
        [300, 0],
        [300, 40],
        [40, 40],
        [40, 260],
        [300, 260],
        [300, 300],
        [0, 300],
      ].map(metres => at(...metres)),
    ],
  ],
  [
    'a slanting verge',
    [
      [
        [0, 0],
        [2, 0],
        [2002, 2000],
        [2000, 2000],
      ].map(metres => at(...metres)),
    ],
  ],
])('the label of %s lies on its land', (_, rings) => {
  const {position} = labelSpot(areaPlot('', ...rings).measurement);
  const coordinates = rings.map(ring => [...ring, ring[0]]);
  expect(booleanPointInPolygon(position, {type: 'Polygon', coordinates})).toBe(
    true,
  );
});

test("a line's label follows its longest straight stretch", () => {
  const {position, bearing} = labelSpot(
    linePlot('', [
      [0, 0],
      [0, 0.1],
      [1, 0.1],
    ]).measurement,
  );
  expect([position[1], bearing]).toEqual([
    expect.closeTo(0.1, 4),
    expect.closeTo(90, 1),
  ]);
});
