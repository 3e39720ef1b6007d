import {wrapDegrees} from '../geometry/sphere';
import type {Edge} from './edge';

const WGS84_AREA_M2 = 510065621724088.44;

/** Sums the edges' own terms, where the library's polygon would solve each again. */
export const ellipsoidArea = (ring: Edge[]): number => {
  let sum = 0;
  let swept = 0;
  for (const edge of ring) {
    sum += edge.areaToEquatorM2;
    swept += wrapDegrees(edge.to[0] - edge.from[0]);
  }
  const circlesPole = Math.abs(swept) > 180;
  const inside = Math.abs(
    Math.abs(sum) - (circlesPole ? WGS84_AREA_M2 / 2 : 0),
  );
  return Math.min(inside, WGS84_AREA_M2 - inside);
};
