import type {Fix, PositionProblem} from './types';

const FRESH_MS = 10_000;
const WORST_CLOCK_MS = 600_000;
const STEP_SLACK_MS = 500;

interface Reading {
  coords: {
    longitude: number;
    latitude: number;
    accuracy: number;
    altitude: number | null;
  };
  timestamp: number;
}

type Watch<Value> = (
  onValue: (value: Value) => void,
  onProblem: (problem: PositionProblem) => void,
) => () => void;

/** Dates each reading, since a watch may begin with a cached one. It goes on after a problem. */
export const watchingFixes =
  (watchReadings: Watch<Reading>): Watch<Fix> =>
  (onFix, onProblem) => {
    let last = {time: NaN, lag: NaN};
    return watchReadings(({coords, timestamp: time}) => {
      const now = Date.now();
      const lag = now - time;
      // Stamps that keep pace with a clock that is set ahead are live.
      const keepsPace =
        time - last.time > STEP_SLACK_MS &&
        Math.abs(lag - last.lag) < STEP_SLACK_MS &&
        lag < WORST_CLOCK_MS;
      last = {time, lag};
      // iOS marks a position that is not valid with a negative accuracy.
      if (coords.accuracy >= 0) {
        onFix({
          lon: coords.longitude,
          lat: coords.latitude,
          accuracyM: coords.accuracy,
          altitudeM: coords.altitude,
          time,
          freshUntil: (keepsPace ? now : Math.min(now, time)) + FRESH_MS,
        });
      }
    }, onProblem);
  };
