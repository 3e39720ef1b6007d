import type {Geometry, Position} from 'geojson';
import type {LonLat} from '../../../models/geo';
import type {IncomingFeature} from '../../../models/layerDraft';
import type {ShapeType, Vertex} from '../../../models/measurement';
import {parseTime} from '../../attributes/parseTime';
import {distance, localPlane, metresBetween} from '../../geometry/localPlane';
import {wrapDegrees} from '../../geometry/sphere';
import {cleanWalk} from './clean';
import {oneLap} from './lap';
import {replay, type TrackPoint} from './replay';
import {USUAL_ACCURACY_M, areaOf, lengthOf, toSpots} from './spots';

export type {TrackPoint};

/** In metres. HDOP is left out: it has no unit, so it gives no margin. */
export const ACCURACY_NAME =
  /(^|:)(h(orizontal)?[ _]?)?acc(uracy)?([ _(]*m\)?)?$/i;
/** Of the length: the widest gap of a loop, and the least mean width. */
const WIDEST_GAP = 0.1;
const THINNEST = 1 / 1000;
const SEGMENTS_JOIN_M = 50;
const MOST_LOOKED_AT = 2000;

/** Records and cleans a track from elsewhere, as if it were being walked now. */
export const walkTrack = (points: TrackPoint[], type: ShapeType): Vertex[] =>
  cleanWalk(replay(points), type);

/** Whether a line goes round something, and ends near where that lap began. */
export const nearlyCloses = (positions: LonLat[]): boolean => {
  if (positions.length < 4) {
    return false;
  }
  const plane = localPlane(positions[Math.floor(positions.length / 2)]);
  const stride = Math.ceil(positions.length / MOST_LOOKED_AT);
  const points = positions
    .filter((_, at) => at % stride === 0 || at === positions.length - 1)
    .map(position => ({position}));
  const lap = oneLap(toSpots(replay(points), plane), USUAL_ACCURACY_M);
  const lengthM = lengthOf(lap);
  // A walk out and back also ends where it began, but is no wider than GPS error.
  const thinnestM = Math.min(
    lengthM / 50,
    USUAL_ACCURACY_M + THINNEST * lengthM,
  );
  return (
    distance(lap[0], lap[lap.length - 1]) <= WIDEST_GAP * lengthM &&
    areaOf(lap) > (thinnestM * lengthM) / 2
  );
};

/** Takes NaN for what the track does not say. */
export const trackPoint = (
  position: LonLat,
  accuracyM: number,
  time: number,
): TrackPoint => ({
  position,
  ...(accuracyM > 0 && {accuracyM}),
  ...(Number.isFinite(time) && {time}),
});

const lonLatOf = ([lon, lat]: Position): LonLat => [wrapDegrees(lon), lat];

const linesOf = (geometry: Geometry | null): Position[][] => {
  if (geometry?.type === 'LineString') {
    return [geometry.coordinates];
  }
  return geometry?.type === 'MultiLineString' ? geometry.coordinates : [];
};

/** Null unless the feature is one line, or segments that follow one another. */
export const trackPoints = ({
  geometry,
  properties,
}: IncomingFeature): TrackPoint[] | null => {
  const lines = linesOf(geometry).map(line => line.map(lonLatOf));
  const positions = lines.flat();
  const seriesNamed = (name: RegExp): unknown[] => {
    const [, values] =
      Object.entries(properties.coordinateProperties ?? {}).find(([key]) =>
        name.test(key),
      ) ?? [];
    const series = Array.isArray(values) ? values.flat() : [];
    return series.length === positions.length ? series : [];
  };
  const times = seriesNamed(/^times$/);
  const accuracies = seriesNamed(ACCURACY_NAME);
  const followsOn = (line: LonLat[], at: number) =>
    at === lines.length - 1 ||
    metresBetween(line[line.length - 1], lines[at + 1][0]) < SEGMENTS_JOIN_M;
  if (positions.length < 2 || (times.length === 0 && !lines.every(followsOn))) {
    return null;
  }
  return positions.map((position, at) =>
    trackPoint(
      position,
      Number(accuracies[at]),
      parseTime(String(times[at] ?? '')),
    ),
  );
};
