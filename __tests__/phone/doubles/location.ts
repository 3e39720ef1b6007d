import {jest} from '@jest/globals';
import type {
  AuthorizationResult,
  GeoCoordinates,
  GeoError,
} from 'react-native-geolocation-service';
import type {Permission, PermissionStatus} from 'react-native-permissions';
import type {OrientationData} from 'react-native-sensors';
import {emit, emitter, onAndroid} from './runtime';

interface Device {
  /** Absent until the user has been asked. */
  permissions: Partial<Record<Permission, PermissionStatus>>;
  /** What the user says to the next prompt. */
  answer: PermissionStatus;
  locationOn: boolean;
  hasCompass: boolean;
  locating: boolean;
  sensing: boolean;
}

export const device: Device = {
  permissions: {},
  answer: 'granted',
  locationOn: true,
  hasCompass: true,
  locating: false,
  sensing: false,
};

export const sendFix = (
  coords: Partial<GeoCoordinates>,
  timestamp = Date.now(),
): void =>
  emit('geolocationDidChange', {
    coords: {accuracy: 5, altitude: null, ...coords},
    timestamp,
  });

export const sendLocationError = (error: GeoError): void =>
  emit('geolocationError', error);

export const sendRotation = (rotation: Partial<OrientationData>): void =>
  emit('RNSensorsOrientation', rotation);

const switchedOffOnIos = (permission: Permission) =>
  !onAndroid() && !device.locationOn && permission.includes('LOCATION');

const check = async (permission: Permission): Promise<PermissionStatus> => {
  const status = switchedOffOnIos(permission)
    ? 'blocked'
    : (device.permissions[permission] ?? 'denied');
  return onAndroid() && status === 'blocked' ? 'denied' : status;
};

const request = async (permission: Permission): Promise<PermissionStatus> => {
  if (switchedOffOnIos(permission)) {
    return 'blocked';
  }
  const status = device.permissions[permission] ?? 'denied';
  return (device.permissions[permission] =
    status === 'denied' ? device.answer : status);
};

const forEach = (ask: typeof check) => async (permissions: Permission[]) =>
  Object.fromEntries(
    await Promise.all(permissions.map(async each => [each, await ask(each)])),
  );

const switchedOff = (): GeoError => ({
  code: 2,
  message: onAndroid()
    ? 'No location provider available.'
    : 'Location service is turned off',
});

export const modules = {
  RNPermissions: {
    check,
    request,
    checkMultiple: forEach(check),
    requestMultiple: forEach(request),
    openSettings: jest.fn(async () => {}),
  },
  RNFusedLocation: {
    ...emitter,
    requestAuthorization: async (): Promise<AuthorizationResult> => {
      if (!device.locationOn) {
        return 'disabled';
      }
      return (await request('ios.permission.LOCATION_WHEN_IN_USE')) ===
        'granted'
        ? 'granted'
        : 'denied';
    },
    getCurrentPosition: (
      _options: object,
      _onFix: unknown,
      onError: (error: GeoError) => void,
    ) =>
      onError(
        device.locationOn
          ? {code: 3, message: 'Location request timed out.'}
          : switchedOff(),
      ),
    startObserving: () => {
      device.locating = true;
      if (!device.locationOn) {
        queueMicrotask(() => sendLocationError(switchedOff()));
      }
    },
    stopObserving: () => (device.locating = false),
  },
  RNSensorsOrientation: {
    ...emitter,
    isAvailable: async () =>
      device.hasCompass || Promise.reject(new Error('No orientation found')),
    setUpdateInterval: jest.fn(),
    startUpdates: () => (device.sensing = true),
    stopUpdates: () => (device.sensing = false),
  },
};
