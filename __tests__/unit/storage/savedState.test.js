const {usablePart} = require('../../../services/storage/savedState');

const DEFAULTS = {
  coordFormat: 'latlon',
  units: {system: 'metric', pinned: {length: null, area: null}},
  camera: {lat: 24, height: 1000},
  tool: 'browse',
  snaps: true,
};

test.each([
  null,
  'metric',
  [[]],
  {units: 'furlong'},
  {units: {system: 'furlong', pinned: null}},
  {coordFormat: 'mgrs', snaps: 'no', tool: 'toString', unknown: 1},
  {camera: {lat: 95, height: 0}},
  {camera: {lat: null}},
])('%j gives the defaults', stored => {
  expect(usablePart(stored, DEFAULTS)).toEqual(DEFAULTS);
});

test('a bad setting does not cost the good ones', () => {
  const units = {system: 'imperial', pinned: {length: 'ft', area: null}};
  expect(usablePart({units, coordFormat: 7, snaps: false}, DEFAULTS)).toEqual({
    ...DEFAULTS,
    units,
    snaps: false,
  });
});
