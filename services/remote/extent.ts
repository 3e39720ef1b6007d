import type {Extent} from '../../models/geo';
import {clamp} from '../../utils/numbers';
import {toWgs84} from '../crs';

// Edges of cells, and rounding, reach a little past the poles.
const MAX_LATITUDE = 95;

/** An advertised box in degrees, kept to the globe; undefined if it is none. */
export const extentOf = (box: number[]): Extent | undefined => {
  const [west, south, east, north] = box;
  const isBox =
    box.length === 4 &&
    Math.max(Math.abs(west), Math.abs(east)) <= 361 &&
    Math.max(Math.abs(south), Math.abs(north)) <= MAX_LATITUDE &&
    south <= north &&
    box.some(edge => edge !== 0);
  if (!isBox) {
    return undefined;
  }
  const [low, high] = [south, north].map(lat => clamp(lat, -90, 90));
  const right = east < west ? east + 360 : east;
  if (right - west >= 359.9) {
    return [-180, low, 180, high];
  }
  const turn = west >= 180 ? 360 : 0;
  return [Math.max(-180, west - turn), low, right - turn, high];
};

const STEPS = [0, 1, 2, 3, 4, 5, 6, 7, 8].map(step => step / 8);

/** A box's edges curve in degrees, so points all over it are converted. */
export const projectedExtent = async (
  [minX, minY, maxX, maxY]: number[],
  crs: string,
): Promise<Extent | undefined> => {
  const convert = await toWgs84(crs);
  const points = STEPS.flatMap(across =>
    STEPS.map(up =>
      convert([minX + across * (maxX - minX), minY + up * (maxY - minY)]),
    ),
  ).filter(point => point.every(Number.isFinite));
  const rangeOf = (values: number[]) => [
    Math.min(...values),
    Math.max(...values),
  ];
  const [south, north] = rangeOf(points.map(([, lat]) => lat));
  const plain = rangeOf(points.map(([lon]) => lon));
  const turned = rangeOf(points.map(([lon]) => (lon + 360) % 360));
  const crossesDateLine =
    plain[1] - plain[0] > 180 && turned[1] - turned[0] < 180;
  const [west, east] = crossesDateLine ? turned : plain;
  return extentOf([west, south, east, north]);
};
