import {watchingFixes} from './fixes';

const RENEWAL_MS = 6000;

/** A browser is silent while the position stays the same, so the watch is then begun again. */
export const watchPosition = watchingFixes((onReading, onProblem) => {
  let id: number;
  let renewal: number | undefined;
  const stop = () => {
    window.clearTimeout(renewal);
    navigator.geolocation.clearWatch(id);
  };
  const begin = () => {
    id = navigator.geolocation.watchPosition(
      reading => {
        window.clearTimeout(renewal);
        renewal = window.setTimeout(() => {
          stop();
          begin();
        }, RENEWAL_MS);
        onReading(reading);
      },
      error =>
        onProblem(error.code === error.PERMISSION_DENIED ? 'denied' : 'noFix'),
      {enableHighAccuracy: true, maximumAge: 0},
    );
  };
  begin();
  return stop;
});
