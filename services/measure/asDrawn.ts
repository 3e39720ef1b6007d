import {area} from '@turf/area';
import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import {sumOf} from '../../utils/numbers';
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
import {createEdge} from './edge';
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

const bendsBetween = (from: LonLat, to: LonLat, allowed?: number): LonLat[] => {
  const degrees = Math.max(
    Math.abs(to[0] - from[0]),
    Math.abs(to[1] - from[1]),
  );
  if (degrees < SURELY_SHORT_DEGREES) {
    return [];
  }
  const middle = drawnMiddle(from, to);
  const [start, end] = [toVector(from), toVector(to)];
  const stray = dot(unit(cross(start, minus(end, start))), toVector(middle));
  allowed ??= Math.max(STRAY, STRAY_SHARE * angleBetween(start, end));
  return degrees <= LONGEST_DEGREES && Math.abs(stray) <= allowed
    ? []
    : [
        ...bendsBetween(from, middle, allowed),
        middle,
        ...bendsBetween(middle, to, allowed),
      ];
};

/** The map draws a file's edges straight. These points keep great circles on that course. */
export const asDrawn = (positions: Position[]): LonLat[] => {
  const path: LonLat[] = [];
  for (const [lon, lat] of positions) {
    const to: LonLat = [lon, lat];
    path.push(...bendsBetween(path[path.length - 1] ?? to, to), to);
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
  const edges = path.slice(1).map((to, at) => createEdge(path[at], to));
  return {
    ...measured,
    crossings: measured.crossings.filter(
      ({position: [lon]}) => Math.abs(wrapDegrees(lon - west)) > 1e-6,
    ),
    areaM2: area({type: 'Polygon', coordinates: [path]}),
    ellipsoidAreaM2: Math.abs(sumOf(edges, edge => edge.areaToEquatorM2)),
  };
};
