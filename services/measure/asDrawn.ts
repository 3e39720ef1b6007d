import {area} from '@turf/area';
import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import {extentOfPositions} from '../geometry/extent';
import {
  SPHERE_RADIUS_M,
  angleBetween,
  cross,
  dot,
  minus,
  toVector,
  unit,
  wrapDegrees,
} from '../geometry/sphere';
import {MAX_LATITUDE, latitudeAt, mercatorY} from '../geometry/tiles';
import type {MeasuredRing} from './ring';

/** Twice what the app's own files allow themselves, so that those are not split again. */
const STRAY = 0.5 / SPHERE_RADIUS_M;
const STRAY_SHARE = 1e-5;
const SURELY_SHORT_DEGREES = 0.02;
const LONGEST_DEGREES = 60;

const drawnMiddle = (from: LonLat, to: LonLat): LonLat => [
  (from[0] + to[0]) / 2,
  from[1] === to[1] ||
  Math.max(Math.abs(from[1]), Math.abs(to[1])) > MAX_LATITUDE
    ? (from[1] + to[1]) / 2
    : latitudeAt((mercatorY(from[1]) + mercatorY(to[1])) / 2),
];

const extendTo = (path: LonLat[], to: LonLat, allowed?: number): void => {
  const from = path[path.length - 1];
  const degrees = Math.max(
    Math.abs(to[0] - from[0]),
    Math.abs(to[1] - from[1]),
  );
  if (degrees < SURELY_SHORT_DEGREES) {
    path.push(to);
    return;
  }
  const middle = drawnMiddle(from, to);
  const [start, end] = [toVector(from), toVector(to)];
  const stray = dot(unit(cross(start, minus(end, start))), toVector(middle));
  allowed ??= Math.max(STRAY, STRAY_SHARE * angleBetween(start, end));
  if (degrees <= LONGEST_DEGREES && Math.abs(stray) <= allowed) {
    path.push(to);
  } else {
    extendTo(path, middle, allowed);
    extendTo(path, to, allowed);
  }
};

/** The map draws a file's edges straight. These points keep great circles on that course. */
export const asDrawn = (positions: Position[]): LonLat[] => {
  const path = positions.slice(0, 1) as LonLat[];
  for (let at = 1; at < positions.length; at++) {
    extendTo(path, positions[at] as LonLat);
  }
  return path;
};

/**
 * A ring half way round the map or more may be drawn round the larger of its two
 * sides, or meet itself behind the globe. Gives its figures; null for a narrower one.
 */
export const wideRing = (
  path: LonLat[],
  measured: MeasuredRing,
): MeasuredRing | null => {
  const [west, , east] = extentOfPositions(path);
  if (east - west < 180) {
    return null;
  }
  return {
    ...measured,
    crossings: measured.crossings.filter(
      ({position: [lon]}) => Math.abs(wrapDegrees(lon - west)) > 1e-6,
    ),
    areaM2: area({type: 'Polygon', coordinates: [path]}),
  };
};
