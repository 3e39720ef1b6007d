import type {Archive, ByteSource} from '../../models/bytes';
import type {CsvChoice, CsvOutcome} from '../../models/csvMapping';
import type {LayerDraft} from '../../models/layerDraft';
import type {SqlReader} from '../../models/sql';

export interface Signal {
  aborted: boolean;
}

/** The caller closes what a reader opens, once the drafts are stored. */
export interface ReadContext {
  openArchive(file: ByteSource): Promise<Archive>;
  openDatabase(file: ByteSource): Promise<SqlReader>;
  signal: Signal;
}

export interface CsvTools {
  signal: Signal;
  onProgress?(fraction: number): void;
  /** Takes up to 50 five-digit codes; each result is named by its code. */
  lookUpZips(
    codes: string[],
  ): Promise<{name: string; lat: number; lon: number}[]>;
}

/** A table that becomes a layer once the user says where its rows lie. */
export interface CsvTable {
  name: string;
  columns: string[];
  /** Those that regions can be shaded by. */
  numberColumns: string[];
  suggested: CsvChoice;
  preview(choice: CsvChoice, tools: CsvTools): Promise<CsvOutcome>;
  toDraft(choice: CsvChoice, tools: CsvTools): LayerDraft;
}

export type FileContents =
  | {type: 'layers'; drafts: LayerDraft[]}
  | {type: 'table'; table: CsvTable}
  | {type: 'catalog'; text: string};

export type FormatReader = (
  file: ByteSource,
  context: ReadContext,
) => Promise<FileContents>;
