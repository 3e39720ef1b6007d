export const shown = (cell: string): string => `"${cell.slice(0, 60)}"`;

/** Ends the reason of each row that the advice is for. */
export const PROJECTED = 'is not in degrees';

export const PROJECTED_ADVICE =
  'These coordinates are projected (metres or feet), and a CSV does not say in which system. Export the table from your GIS in WGS84 latitude and longitude, or as a GeoPackage, which names its system.';
