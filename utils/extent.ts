import type {Extent, LonLat} from '../models/geo';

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
