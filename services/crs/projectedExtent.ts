import type {Extent} from '../../models/geo';
import {extentOf} from '../geometry/extent';
import {toWgs84} from './toWgs84';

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
