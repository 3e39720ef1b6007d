import {Platform} from 'react-native';
import Geolocation, {
  type GeoError,
  PositionError,
} from 'react-native-geolocation-service';
import type {Access, PositionProblem} from '../types';

/** Android's own provider, which needs no Google Play services. */
export const PROVIDER = {forceLocationManager: true};

export const problemOf = ({code, message}: GeoError): PositionProblem => {
  if (code === PositionError.PERMISSION_DENIED) {
    return 'denied';
  }
  // iOS gives this code for a weak signal too.
  const off =
    code === PositionError.POSITION_UNAVAILABLE &&
    (Platform.OS === 'android' || message.includes('turned off'));
  return off ? 'off' : 'noFix';
};

/** With the device's switch off, Android still says granted and iOS says blocked. */
export const isLocationOff = async (permission: Access): Promise<boolean> => {
  if (Platform.OS === 'ios') {
    return (
      permission === 'blocked' &&
      (await Geolocation.requestAuthorization('whenInUse')) === 'disabled'
    );
  }
  return (
    permission === 'granted' &&
    new Promise(resolve =>
      Geolocation.getCurrentPosition(
        () => resolve(false),
        error => resolve(problemOf(error) === 'off'),
        {...PROVIDER, timeout: 1},
      ),
    )
  );
};
