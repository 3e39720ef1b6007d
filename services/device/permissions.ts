import {Linking, Platform} from 'react-native';
import {
  checkMultiple,
  openSettings,
  type Permission,
  type PermissionStatus,
  requestMultiple,
} from 'react-native-permissions';
import {isLocationOff} from './phone/locationService';
import type {Access, AccessKind} from './types';

const permissionsFor = (kind: AccessKind): Permission[] => {
  const byKind: Record<AccessKind, Permission[]> =
    Platform.OS === 'android'
      ? {
          // Android ignores a request for the precise location alone.
          location: [
            'android.permission.ACCESS_FINE_LOCATION',
            'android.permission.ACCESS_COARSE_LOCATION',
          ],
          camera: ['android.permission.CAMERA'],
        }
      : {
          location: ['ios.permission.LOCATION_WHEN_IN_USE'],
          camera: ['ios.permission.CAMERA'],
        };
  return byKind[kind];
};

const BEST_FIRST = ['granted', 'denied', 'blocked'] as const;

const accessFrom = async (
  kind: AccessKind,
  answers: Record<string, PermissionStatus>,
): Promise<Access> => {
  const statuses = Object.values(answers);
  const access = BEST_FIRST.find(status => statuses.includes(status)) ?? 'off';
  return kind === 'location' && (await isLocationOff(access)) ? 'off' : access;
};

/** Android tells `blocked` from `denied` only in answer to a request. */
export const checkAccess = async (kind: AccessKind): Promise<Access> =>
  accessFrom(kind, await checkMultiple(permissionsFor(kind)));

export const requestAccess = async (kind: AccessKind): Promise<Access> =>
  accessFrom(kind, await requestMultiple(permissionsFor(kind)));

export const openAccessSettings = async (access: Access): Promise<boolean> => {
  try {
    await (access === 'off' && Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : openSettings());
    return true;
  } catch {
    return false;
  }
};
