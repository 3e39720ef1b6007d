import type {LonLat} from './geo';

/** UTM squares round the crossing at `easting`, `northing`. */
export interface Grid {
  zone: number;
  isSouth: boolean;
  easting: number;
  northing: number;
  spacingM: number;
}

/** Where a place lies, as seen from the town `name`. */
export interface FromTown {
  name: string;
  lengthM: number;
  bearing: number;
}

/** The words on the grid, written at `position`. They describe the map's centre. */
export interface Caption {
  position: LonLat;
  town: FromTown | null;
}

/** What the atlas adds when the view is too close for its own shapes. */
export interface CloseUp {
  grid: Grid | null;
  caption: Caption | null;
}
