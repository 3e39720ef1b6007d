import type {Extent, LonLat} from '../../models/geo';
import {clamp} from '../../utils/numbers';

export const extentOfPositions = (positions: LonLat[]): Extent => {
  const extent: Extent = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lon, lat] of positions) {
    extent[0] = Math.min(extent[0], lon);
    extent[1] = Math.min(extent[1], lat);
    extent[2] = Math.max(extent[2], lon);
    extent[3] = Math.max(extent[3], lat);
  }
  return extent;
};

/** The union, taken across the date line where that is narrower. */
export const unionOfExtents = (extents: Extent[]): Extent => {
  const [plain, across] = [0, 360].map(turn =>
    extentOfPositions(
      extents.flatMap(([west, south, east, north]): LonLat[] => {
        const shift = west < 0 ? turn : 0;
        return [
          [west + shift, south],
          [east + shift, north],
        ];
      }),
    ),
  );
  return across[2] - across[0] < plain[2] - plain[0] - 1e-9 ? across : plain;
};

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
