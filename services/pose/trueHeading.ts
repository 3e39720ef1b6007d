import geomagnetism from 'geomagnetism';
import type {LonLat} from '../../models/geo';
import {compassDegrees} from './rotation';

// The library's World Magnetic Models cover these years, and it throws outside
// them. Declination drifts slowly, so the nearest covered day serves.
const FIRST_DAY = Date.UTC(2015, 0, 1);
const LAST_DAY = Date.UTC(2029, 10, 1);

let last = {key: '', declination: 0};

export const trueHeading = (
  magneticHeading: number,
  [lon, lat]: LonLat,
  date: Date,
): number => {
  // Poses come many times a second, nearly always from the same place.
  const key = `${lon},${lat},${date.toDateString()}`;
  if (key !== last.key) {
    const day = new Date(
      Math.min(Math.max(date.getTime(), FIRST_DAY), LAST_DAY),
    );
    last = {key, declination: geomagnetism.model(day).point([lat, lon]).decl};
  }
  return compassDegrees(magneticHeading + last.declination);
};
