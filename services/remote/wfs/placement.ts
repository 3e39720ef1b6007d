import type {Position} from 'geojson';
import type {Extent} from '../../../models/geo';
import {isNorthingFirst, toWgs84} from '../../crs';
import {numbersOf, recordOf} from '../../formats/json/values';
import type {FeatureReply} from './featureReply';

type Convert = (position: Position) => Position;

interface Request {
  version: string;
  crs: string;
  /** As the capabilities advertise it. */
  extent?: Extent;
}

const SAMPLE_SIZE = 100;
// Advertised extents are rounded, and go stale as data is added.
const MARGIN_DEGREES = 0.5;
const WORLD: Extent = [-180, -90, 180, 90];

const firstPosition = (geometry: unknown): Position[] => {
  const {coordinates, geometries} = recordOf(geometry);
  let part = Array.isArray(geometries)
    ? recordOf(geometries[0]).coordinates
    : coordinates;
  while (Array.isArray(part) && Array.isArray(part[0])) {
    part = part[0];
  }
  const position = numbersOf(part);
  return position.length >= 2 ? [position] : [];
};

const isInside = ([lon, lat]: Position, extent: Extent): boolean => {
  const [west, south, east, north] = extent;
  const within = (value: number, low: number, high: number) =>
    value >= low - MARGIN_DEGREES && value <= high + MARGIN_DEGREES;
  return (
    within(lat, south, north) &&
    (within(lon, west, east) || within(lon + 360, west, east))
  );
};

/**
 * How a reply's positions become longitude and latitude; undefined if it has
 * none. The axis order is the one that the standards give, unless the other
 * puts more of the features inside the advertised extent.
 */
export const placementOf = async (
  reply: FeatureReply,
  request: Request,
  notes: string[],
): Promise<Convert | undefined> => {
  const sample = reply.features
    .filter(({geometry}) => geometry)
    .slice(0, SAMPLE_SIZE)
    .flatMap(({geometry}) => firstPosition(geometry));
  if (sample.length === 0) {
    return undefined;
  }
  // GeoJSON that names no CRS should be in degrees, whatever was asked for.
  const isPlainGeoJson =
    !reply.isGml &&
    sample.every(([x, y]) => Math.abs(x) <= 360 && Math.abs(y) <= 360);
  const crs = reply.crs ?? (isPlainGeoJson ? 'CRS:84' : request.crs);
  const followsCrsOrder =
    reply.isGml &&
    (/^urn:|\/def\/crs\//.test(crs) ||
      (request.version >= '1.1' && !crs.includes('epsg.xml#')));

  const inOrder = (convert: Convert, isSwapped: boolean): Convert =>
    isSwapped ? ([y, x, ...height]) => convert([x, y, ...height]) : convert;
  const declared = followsCrsOrder && (await isNorthingFirst(crs));
  // The trials make no notes, since one of the two orders is wrong.
  const trial = await toWgs84(crs);
  const score = (isSwapped: boolean, extent: Extent) =>
    sample
      .map(inOrder(trial, isSwapped))
      .filter(position => isInside(position, extent)).length;
  const lead = (extent: Extent) =>
    score(!declared, extent) - score(declared, extent);
  const isWrong = (lead(WORLD) || lead(request.extent ?? WORLD)) > 0;
  return inOrder(await toWgs84(crs, notes), isWrong ? !declared : declared);
};
