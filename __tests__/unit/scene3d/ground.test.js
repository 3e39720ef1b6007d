import {groundHeight} from '../../../web/scene3d/ground';

global.Cesium = require('cesium');

const EQUATOR_M = 6378137;
const region = (low, high) => ({
  boundingVolume: {region: [0, 0, 0.001, 0.001, low, high]},
});
/** East, north and up at 0°, 0°, so many metres up. */
const standingAt = height => [
  0,
  1,
  0,
  0,
  0,
  0,
  1,
  0,
  1,
  0,
  0,
  0,
  EQUATOR_M + height,
  0,
  0,
  1,
];
const house = {boundingVolume: {box: [0, 0, 10, 50, 0, 0, 0, 50, 0, 0, 0, 10]}};

test.each([
  ['a region', region(520, 600), 520],
  ['ground below the ellipsoid', region(-32, 300), -32],
  [
    'a loose root',
    {...region(0, 900), children: [region(530, 560), region(520, 540)]},
    520,
  ],
  ['a loose tile', {...region(0, 900), content: region(520, 540)}, 520],
  ['a placed box', {...house, transform: standingAt(520)}, 520],
  [
    'a box placed by its parent',
    {...house, transform: standingAt(520), children: [house]},
    520,
  ],
  ['a sphere', {boundingVolume: {sphere: [EQUATOR_M + 520, 0, 0, 3000]}}, 520],
  [
    'a tilted box',
    {
      boundingVolume: {
        box: [EQUATOR_M + 520, 0, 0, 900, 900, 0, -900, 900, 0, 0, 0, 900],
      },
    },
    520,
  ],
  ['the whole earth', {boundingVolume: {sphere: [0, 0, 0, 7e6]}}, 0],
  ['a set with no place', house, 0],
])('the ground of %s', (_name, root, height) =>
  expect(groundHeight(root)).toBeCloseTo(height, 1),
);
