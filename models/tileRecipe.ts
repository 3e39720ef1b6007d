import type {Extent} from './geo';

/** What a picture's rows and columns are even in: metres, or degrees. */
export type Plane = 'mercator' | 'geographic';

/** In the units of a plane. */
export type Box = [minX: number, minY: number, maxX: number, maxY: number];

/** Where an XYZ zoom level lies in a server's own tile grid. */
export interface GridLevel {
  z: number;
  /** The server's name for the level. */
  id: string;
  /** The XYZ address of the level's column 0 and row 0. */
  firstX: number;
  firstY: number;
  columns: number;
  rows: number;
}

/** Tiles that lie on the XYZ grid, but are named or counted otherwise. */
export interface GridRecipe {
  kind: 'grid';
  /** A template whose {z}, {x} and {y} take the server's own address. */
  url: string;
  levels: GridLevel[];
}

/** Gzipped vector tiles from a server that does not say that they are. */
export interface GzippedRecipe {
  kind: 'gzipped';
  /** A template. */
  url: string;
  scheme: 'xyz' | 'tms';
}

/** A WMS layer that comes only in degrees. */
export interface GeographicWmsRecipe {
  kind: 'geographicWms';
  /** A GetMap request, but for its box and size. */
  url: string;
  latitudeFirst: boolean;
}

export interface CoverageRecipe {
  kind: 'coverage';
  /** A GetCoverage request, but for its box and size. */
  url: string;
  plane: Plane;
  extent: Extent;
  /** WCS 2.0 only: what the server calls the x and y axes. */
  axes?: {subset: [string, string]; scale: [string, string]};
  noData: number[];
  /** The values drawn black and white. Absent where the cells are colours. */
  stretch?: [low: number, high: number];
}

/** Plain JSON for fetching a tile that no URL template can express. */
export type TileRecipe =
  GridRecipe | GzippedRecipe | GeographicWmsRecipe | CoverageRecipe;
