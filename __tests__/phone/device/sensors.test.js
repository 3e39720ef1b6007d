import {Linking} from 'react-native';
import {watchPose} from '../../../services/device/orientation';
import {
  checkAccess,
  openAccessSettings,
  requestAccess,
} from '../../../services/device/permissions';
import {watchPosition} from '../../../services/device/position';
import {
  device,
  modules,
  sendFix,
  sendLocationError,
  sendRotation,
} from '../doubles/location';
import {describeOnBothPlatforms, settle} from './support';

describeOnBothPlatforms(os => {
  beforeEach(() => {
    Object.assign(device, {
      permissions: {},
      answer: 'granted',
      locationOn: true,
    });
  });

  test.each([
    ['location', 'granted', 'granted'],
    ['location', 'blocked', 'blocked'],
    ['camera', 'granted', 'granted'],
    ['camera', 'unavailable', 'off'],
  ])('asking for %s and hearing %s gives %s', async (kind, answer, access) => {
    device.answer = answer;
    expect(await checkAccess(kind)).toBe('denied');
    expect(device.permissions).toEqual({});
    expect(await requestAccess(kind)).toBe(access);
  });

  test('an approximate location counts, until the device switch is off', async () => {
    device.permissions = {
      'android.permission.ACCESS_COARSE_LOCATION': 'granted',
      'ios.permission.LOCATION_WHEN_IN_USE': 'granted',
    };
    expect(await checkAccess('location')).toBe('granted');
    device.locationOn = false;
    expect(await checkAccess('location')).toBe('off');
  });

  test('settings open at the location switch where a platform allows it', async () => {
    expect([
      await openAccessSettings('blocked'),
      await openAccessSettings('off'),
    ]).toEqual([true, true]);
    expect(modules.RNPermissions.openSettings).toHaveBeenCalledTimes(
      os === 'ios' ? 2 : 1,
    );
    expect(Linking.sendIntent.mock.calls).toEqual(
      os === 'ios' ? [] : [['android.settings.LOCATION_SOURCE_SETTINGS']],
    );
  });

  test('fixes and problems come until the watch is stopped', async () => {
    const heard = [];
    device.locationOn = false;
    const stop = watchPosition(
      fix => heard.push(fix),
      problem => heard.push(problem),
    );
    await settle();
    sendFix(
      {longitude: 11.5, latitude: 48.1, accuracy: 8, altitude: 520},
      1000,
    );
    sendLocationError({code: 1, message: 'Location permission denied'});
    stop();
    sendFix({longitude: 0, latitude: 0});
    expect(heard).toEqual([
      'off',
      {
        lon: 11.5,
        lat: 48.1,
        accuracyM: 8,
        altitudeM: 520,
        time: 1000,
        freshUntil: 11_000,
      },
      'denied',
    ]);
    expect(device.locating).toBe(false);
  });

  test('a weak signal is not taken for the switch', async () => {
    const onProblem = jest.fn();
    const stop = watchPosition(jest.fn(), onProblem);
    sendLocationError({
      code: 2,
      message:
        os === 'ios'
          ? 'Unable to retrieve location'
          : 'No location provider available.',
    });
    await settle();
    stop();
    expect(onProblem.mock.calls).toEqual([['noFix']]);
  });

  test.each([
    ['a cached fix, then a live one', [-3600, 0], [false, true]],
    ['the same cached fix twice', [-60, -61], [false, false]],
    ['a clock that is two minutes fast', [-120, -120], [false, true]],
    ['stamps that are all an hour old', [-3600, -3600], [false, false]],
  ])('freshness of %s', (_name, offsets, expected) => {
    jest.useFakeTimers();
    const fresh = [];
    const stop = watchPosition(
      fix => fresh.push(fix.freshUntil > Date.now()),
      jest.fn(),
    );
    for (const seconds of offsets) {
      sendFix({longitude: 0, latitude: 0}, Date.now() + 1000 * seconds);
      jest.advanceTimersByTime(1000);
    }
    stop();
    jest.useRealTimers();
    expect(fresh).toEqual(expected);
  });

  test("a rotation is read in the platform's own frame", async () => {
    const onPose = jest.fn();
    const stop = watchPose(onPose, jest.fn());
    await settle();
    // Raised about the world's x axis: east on Android, north on iOS.
    sendRotation({qx: Math.SQRT1_2, qy: 0, qz: 0, qw: Math.SQRT1_2});
    stop();
    expect(onPose.mock.calls).toEqual([
      [
        {
          magneticHeading: expect.closeTo(os === 'ios' ? 270 : 0),
          pitch: expect.closeTo(90),
        },
      ],
    ]);
    expect(modules.RNSensorsOrientation.setUpdateInterval).toHaveBeenCalledWith(
      50,
    );
    expect(device.sensing).toBe(false);
  });

  test('a watch that stops at once leaves the sensor off', async () => {
    watchPose(jest.fn(), jest.fn())();
    await settle();
    expect(device.sensing).toBe(false);
  });
});

test('a phone without a compass says so', async () => {
  device.hasCompass = false;
  // The library keeps its first answer.
  jest.resetModules();
  const onNoCompass = jest.fn();
  require('../../../services/device/orientation').watchPose(
    jest.fn(),
    onNoCompass,
  );
  await settle();
  expect(onNoCompass).toHaveBeenCalledTimes(1);
});
