import fc from 'fast-check';
import {scaleBarFor} from '../../../services/measure/scaleBar';
import {
  formatAccuracy,
  formatArea,
  formatBearing,
  formatExactBearing,
  formatExactLength,
  formatFigure,
} from '../../../services/measure/units';
import {between, holds} from './shapes';

const choiceOf = name =>
  ['metric', 'imperial'].includes(name)
    ? {system: name, pinned: {}}
    : {system: 'metric', pinned: {length: name, area: name}};

test.each([
  ['length', 0, 'metric', '0 m'],
  ['length', -0, 'imperial', '0 ft'],
  ['length', 0.076056, 'metric', '0.08 m'],
  ['length', 999.94, 'metric', '999.9 m'],
  ['length', 999.97, 'metric', '1 km'],
  ['length', 55799.47, 'metric', '55.80 km'],
  ['length', 111319.49, 'metric', '111.3 km'],
  ['length', 19975624.28, 'metric', '19,976 km'],
  ['length', 304.8, 'imperial', '1,000 ft'],
  ['length', 1609.25, 'imperial', '1 mi'],
  ['length', 160934.4, 'imperial', '100 mi'],
  ['length', 1852, 'nmi', '1 nmi'],
  ['length', 111319.49, 'm', '111,319 m'],
  ['length', 12.345, 'km', '0.0123 km'],
  ['area', 9999.4, 'metric', '9,999 m²'],
  ['area', 9999.6, 'metric', '1 ha'],
  ['area', 10000, 'metric', '1 ha'],
  ['area', 999990, 'metric', '100 ha'],
  ['area', 1e8, 'metric', '10,000 ha'],
  ['area', 1.002e8, 'metric', '100.2 km²'],
  ['area', 4046.856, 'imperial', '1 acre'],
  ['area', 2.5 * 4046.856, 'imperial', '2.500 acres'],
  ['area', 92.90304, 'imperial', '1,000 ft²'],
  ['area', 640 * 4046.856, 'imperial', '640 acres'],
  ['area', 12800 * 4046.856, 'imperial', '20 mi²'],
  ['area', 1, 'km2', '0.00000100 km²'],
])('%s %d in %s is %s', (quantity, value, units, text) =>
  expect(formatFigure(quantity, value, choiceOf(units))).toBe(text),
);

test('any figure is digits and a unit, and never a thousand metres', () =>
  holds(
    fc.constantFrom('length', 'area'),
    between(-12, 14.5),
    fc.constantFrom('metric', 'imperial'),
    (quantity, exponent, system) => {
      const text = formatFigure(quantity, 10 ** exponent, choiceOf(system));
      expect(text).toMatch(/^\d{1,3}(,\d{3})*(\.\d+)? [a-z²]+$/);
      expect(text).not.toMatch(/,\d{3} m$/);
    },
  ));

test('a bearing just west of north rounds to 0.0°', () => {
  expect([359.96, 89.996, 213.869].map(formatBearing)).toEqual([
    '0.0°',
    '90.0°',
    '213.9°',
  ]);
});

test('accuracy is rounded up, whatever unit is pinned', () => {
  expect(formatAccuracy(4.2, choiceOf('nmi'))).toBe('±5 m');
  expect(formatAccuracy(4.2, choiceOf('imperial'))).toBe('±14 ft');
});

test.each([
  ['metric', '500 m', 50],
  ['imperial', '2,000 ft', 60.96],
  ['nmi', '0.5 nmi', 92.6],
])('at 10 m a point the %s scale bar shows %s', (units, label, width) =>
  expect(scaleBarFor(10, 95, choiceOf(units))).toEqual({
    label,
    width: expect.closeTo(width),
  }),
);

test('details are given to the hundredth and the second', () => {
  expect(formatExactLength(1609.344, choiceOf('imperial'))).toBe('5,280.00 ft');
  expect(formatExactLength(111319.491, choiceOf('metric'))).toBe(
    '111,319.49 m',
  );
  expect(formatExactLength(111319.491, choiceOf('km'))).toBe('111.31949 km');
  expect([45.5, 359.99999, 9.99999, 1 / 3600].map(formatExactBearing)).toEqual([
    '45°30\'00"',
    '0°00\'00"',
    '10°00\'00"',
    '0°00\'01"',
  ]);
});

test.each([
  [30234, 1412, 'metric', '3.02 ha ± 0.14'],
  [4137.4, 312, 'metric', '4,137 m² ± 310'],
  [404685.6, 9712, 'imperial', '100.0 acres ± 2.4'],
  [30234, null, 'metric', '3.023 ha'],
])('%d m² with a margin of %s in %s is %s', (areaM2, marginM2, units, text) =>
  expect(formatArea(areaM2, marginM2, choiceOf(units))).toBe(text),
);
