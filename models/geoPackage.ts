import type {Box} from './tileRecipe';

/** Where an XYZ zoom level lies in a GeoPackage's own matrix set. */
export interface GeoPackageLevel {
  z: number;
  zoomLevel: number;
  /** The XYZ address of the level's column 0 and row 0. */
  firstX: number;
  firstY: number;
}

/** A zoom level of a GeoPackage on a grid of its own. */
export interface GeoPackageMatrix {
  zoomLevel: number;
  /** The XYZ level, with its fraction, that has pixels of this size. */
  z: number;
  /** Across and down, in pixels. */
  tilePixels: [number, number];
  /** Across and down, in the units of the CRS. */
  tileSpan: [number, number];
}

/** Tiles that are redrawn for the map, since they are not on the XYZ grid. */
export interface GeoPackageGrid {
  /** A code or WKT. */
  crs: string;
  /** The north-west corner of column 0 and row 0. */
  corner: [number, number];
  /** Where the picture ends, and the padding of its edge tiles starts. */
  box: Box;
  /** Coarsest first. */
  matrices: GeoPackageMatrix[];
}
