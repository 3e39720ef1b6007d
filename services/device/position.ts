import Geolocation from 'react-native-geolocation-service';
import {watchingFixes} from './fixes';
import {problemOf, PROVIDER} from './phone/locationService';

export const watchPosition = watchingFixes((onReading, onProblem) => {
  const id = Geolocation.watchPosition(
    onReading,
    error => onProblem(problemOf(error)),
    {
      ...PROVIDER,
      accuracy: {android: 'high', ios: 'best'},
      distanceFilter: 0,
      interval: 1000,
    },
  );
  return () => Geolocation.clearWatch(id);
});
