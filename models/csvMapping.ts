export type RegionType = 'country' | 'state' | 'zip';

/** Both coordinate columns, or else a region field with its type. */
export interface CsvChoice {
  latCol: string | null;
  lonCol: string | null;
  regionField: string | null;
  regionType: RegionType | null;
}

export interface CsvOutcome {
  placed: number;
  failed: number;
  /** The first 100. Rows count as in a spreadsheet, header included. */
  failures: {row: number; reason: string}[];
}

export interface CsvMapping extends CsvChoice {
  layerId: string;
  placed: number;
  failed: number;
}
