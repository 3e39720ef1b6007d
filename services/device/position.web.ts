import {watchingFixes} from './fixes';

export const watchPosition = watchingFixes((onReading, onProblem) => {
  const id = navigator.geolocation.watchPosition(
    onReading,
    error =>
      onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix'),
    {enableHighAccuracy: true, maximumAge: 10_000},
  );
  return () => navigator.geolocation.clearWatch(id);
});
