import fc from 'fast-check';
import {createPoseReader} from '../../../services/pose/poseReader';
import {quaternionFromEuler} from '../../../services/pose/rotation';
import {createPoseSmoother} from '../../../services/pose/smoother';
import {trueHeading} from '../../../services/pose/trueHeading';

const about = (axis, degrees) => {
  const half = (degrees * Math.PI) / 360;
  return {
    qx: 0,
    qy: 0,
    qz: 0,
    [`q${axis}`]: Math.sin(half),
    qw: Math.cos(half),
  };
};

const times = (a, b) => ({
  qw: a.qw * b.qw - a.qx * b.qx - a.qy * b.qy - a.qz * b.qz,
  qx: a.qw * b.qx + a.qx * b.qw + a.qy * b.qz - a.qz * b.qy,
  qy: a.qw * b.qy - a.qx * b.qz + a.qy * b.qw + a.qz * b.qx,
  qz: a.qw * b.qz + a.qx * b.qy - a.qy * b.qx + a.qz * b.qw,
});

// Where the top of a level, unrotated phone points.
const REST_HEADING = {eastNorthUp: 0, northWestUp: 270};

/** A level phone is turned to `heading`, raised by `pitch`, then spun in its own plane. */
const held = (frame, heading, pitch, spin) =>
  [
    about('z', REST_HEADING[frame] - heading),
    about('x', pitch),
    about('z', spin),
  ].reduce(times);

const turnBetween = (a, b) => Math.abs(((a - b + 540) % 360) - 180);

const expectPose = (pose, heading, pitch) => {
  expect(turnBetween(pose.magneticHeading, heading)).toBeCloseTo(0, 5);
  expect(pose.magneticHeading).toBeGreaterThanOrEqual(0);
  expect(pose.magneticHeading).toBeLessThan(360);
  expect(pose.pitch).toBeCloseTo(pitch, 5);
};

describe.each(Object.keys(REST_HEADING))('in the %s frame', frame => {
  test.each([
    ['flat', 0, 0],
    ['tilted', 20, 0],
    ['upright', 90, 0],
    ['overhead', 170, 0],
    ['landscape left', 90, 90],
    ['landscape right', 60, -90],
  ])('%s, facing each way', (_name, pitch, spin) => {
    for (const heading of [0, 90, 180, 270]) {
      expectPose(
        createPoseReader(frame)(held(frame, heading, pitch, spin)),
        heading,
        pitch,
      );
    }
  });

  test('a raised phone may be spun freely', () => {
    const angle = (min, max) => fc.integer({min, max});
    fc.assert(
      fc.property(
        angle(0, 359),
        angle(31, 149),
        angle(0, 359),
        (heading, pitch, spin) =>
          expectPose(
            createPoseReader(frame)(held(frame, heading, pitch, spin)),
            heading,
            pitch,
          ),
      ),
      {seed: 7},
    );
  });

  test('the heading holds while a landscape phone is lowered until flat', () => {
    const read = createPoseReader(frame);
    for (let pitch = 90; pitch >= 0; pitch -= 5) {
      expectPose(read(held(frame, 135, pitch, 90)), 135, pitch);
    }
  });

  test('a sideways wobble hardly turns a flat phone', () => {
    const pose = createPoseReader(frame)(
      times(held(frame, 40, 0, 0), about('y', 5)),
    );
    expect(turnBetween(pose.magneticHeading, 40)).toBeLessThan(2);
  });
});

test.each([0, 90, 180, 270])("a browser's angles, facing %d", heading => {
  const read = angles =>
    createPoseReader('eastNorthUp')(quaternionFromEuler(angles));
  expectPose(read({alpha: 360 - heading, beta: 0, gamma: 0}), heading, 0);
  expectPose(read({alpha: 360 - heading, beta: 90, gamma: 0}), heading, 90);
  // Upright, alpha and gamma turn about the same axis.
  expectPose(read({alpha: 330 - heading, beta: 90, gamma: 30}), heading, 90);
  // Landscape, with the top of the phone to the right.
  expectPose(read({alpha: 270 - heading, beta: 0, gamma: 90}), heading, 90);
});

test.each([
  [359, 1],
  [2, 350],
])('smoothing goes from %d to %d the short way', (from, to) => {
  const smooth = createPoseSmoother();
  expect(smooth({heading: from, pitch: 80})).toEqual({
    heading: from,
    pitch: 80,
  });
  const steps = Array.from({length: 40}, () =>
    smooth({heading: to, pitch: 60}),
  );
  for (const {heading} of steps) {
    expect(turnBetween(from, heading) + turnBetween(heading, to)).toBeCloseTo(
      turnBetween(from, to),
    );
  }
  expect(steps[0].pitch).toBeGreaterThan(65);
  expect(steps.at(-1)).toEqual({
    heading: expect.closeTo(to),
    pitch: expect.closeTo(60),
  });
});

describe('true heading', () => {
  // NOAA's test values for WMM2025, at sea level on its first day.
  test.each([
    [[0, 80], 1.28],
    [[120, 0], 359.84],
    [[-120, -80], 68.78],
  ])('at %j magnetic north lies at %d', (place, heading) => {
    expect(trueHeading(0, place, new Date('2025-01-01'))).toBeCloseTo(
      heading,
      1,
    );
  });

  test.each(['1970-01-01', '2040-01-01'])(
    'stays sensible with the clock at %s',
    day => {
      // Declination in Seattle is about 15 degrees east.
      expect(
        turnBetween(trueHeading(350, [-122.3, 47.6], new Date(day)), 5),
      ).toBeLessThan(2);
    },
  );
});
