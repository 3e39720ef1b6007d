export type RegionType = 'country' | 'state' | 'zip';

/** Both coordinate columns, or else a region field with its type. */
export interface CsvChoice {
  /** The same column twice holds the whole position or shape. */
  latCol: string | null;
  lonCol: string | null;
  regionField: string | null;
  regionType: RegionType | null;
  /** The number column that regions are shaded by. */
  shadeField?: string | null;
}

export interface CsvOutcome {
  placed: number;
  failed: number;
  /** The first 100. Rows count as in a spreadsheet, header included. */
  failures: {row: number; reason: string}[];
  /** What to do about a cause that the failures share. */
  advice?: string;
}

export interface CsvMapping extends Omit<CsvChoice, 'shadeField'> {
  layerId: string;
  placed: number;
  failed: number;
}
