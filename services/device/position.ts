import {Platform} from 'react-native';
import Geolocation from 'react-native-geolocation-service';
import {watchingFixes} from './fixes';
import {isLocationOff, problemOf, PROVIDER} from './phone/locationService';

export const watchPosition = watchingFixes((onReading, onProblem) => {
  const id = Geolocation.watchPosition(
    onReading,
    async error => {
      const problem = problemOf(error);
      // Android 7 to 9 also call a weak signal a disabled provider.
      const isWeak =
        problem === 'off' &&
        Platform.OS === 'android' &&
        !(await isLocationOff('granted'));
      onProblem(isWeak ? 'noFix' : problem);
    },
    {
      ...PROVIDER,
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 1000,
    },
  );
  return () => Geolocation.clearWatch(id);
});
