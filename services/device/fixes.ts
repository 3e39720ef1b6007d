import type {Fix, PositionProblem} from './types';

const FIRST_FIX_MS = 20_000;

interface Reading {
  coords: {
    longitude: number;
    latitude: number;
    accuracy: number;
    altitude: number | null;
  };
}

type Watch<Value> = (
  onValue: (value: Value) => void,
  onProblem: (problem: PositionProblem) => void,
) => () => void;

/** Reports `noFix` if a watch stays silent. The watch goes on after a problem. */
export const watchingFixes =
  (watchReadings: Watch<Reading>): Watch<Fix> =>
  (onFix, onProblem) => {
    const silence = setTimeout(() => onProblem('noFix'), FIRST_FIX_MS);
    const stop = watchReadings(
      ({coords}) => {
        clearTimeout(silence);
        onFix({
          lon: coords.longitude,
          lat: coords.latitude,
          accuracyM: coords.accuracy,
          altitudeM: coords.altitude,
        });
      },
      problem => {
        clearTimeout(silence);
        onProblem(problem);
      },
    );
    return () => {
      clearTimeout(silence);
      stop();
    };
  };
