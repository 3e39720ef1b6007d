import type {ByteSource} from '../../../models/bytes';
import type {CsvChoice, CsvOutcome} from '../../../models/csvMapping';
import {createCheckpoint} from '../featureFlow';
import type {CsvTools} from '../types';
import {createColumnTypes} from './columnTypes';
import type {ColumnTypes} from './columnTypes';
import type {Layout} from './layout';
import {createPlacer} from './placers';
import {PROJECTED, PROJECTED_ADVICE} from './reasons';
import {forEachRows} from './rows';
import type {Row} from './rows';
import {zipOf} from './zips';
import type {ZipBook} from './zips';

export interface OpenTable {
  file: ByteSource;
  layout: Layout;
  zips: ZipBook;
}

export interface Survey {
  outcome: CsvOutcome;
  types: ColumnTypes;
}

const FAILURES_LISTED = 100;

/** One pass over the data; no pass keeps the rows. */
export const scan = (
  {file, layout: {delimiter, firstRow}}: OpenTable,
  {signal}: CsvTools,
  onRow: (row: Row) => void,
  onProgress?: (share: number) => unknown,
): Promise<void> => {
  const checkpoint = createCheckpoint(signal);
  return forEachRows(file, delimiter, async (rows, progress) => {
    rows.forEach(row => row.number >= firstRow && onRow(row));
    await checkpoint();
    await onProgress?.(progress);
  });
};

const lookUpZips = async (table: OpenTable, index: number, tools: CsvTools) => {
  const codes = new Set<string>();
  await scan(table, tools, ({cells}) => {
    const code = zipOf(cells[index] ?? '');
    return code && codes.add(code);
  });
  await table.zips.lookUp(codes, tools);
};

/** Counts the rows that a choice places, and learns their columns' types. */
export const surveyRows = async (
  table: OpenTable,
  choice: CsvChoice,
  tools: CsvTools,
): Promise<Survey> => {
  const {layout, zips} = table;
  const {latCol, lonCol, regionField, regionType} = choice;
  const place = await createPlacer(choice, layout, zips, []);
  const types = createColumnTypes(
    layout,
    latCol === lonCol ? [] : [latCol, lonCol],
  );
  const outcome: CsvOutcome = {placed: 0, failed: 0, failures: []};
  const count = ({number, cells}: Row) => {
    const reason = place(cells);
    if (typeof reason !== 'string') {
      outcome.placed++;
      types.observe(cells);
    } else if (outcome.failed++ < FAILURES_LISTED) {
      outcome.failures.push({row: number, reason});
    }
  };
  if (regionType === 'zip') {
    // The look-up is the slow part, and reports the progress.
    await lookUpZips(table, layout.columns.indexOf(regionField ?? ''), tools);
  }
  await scan(
    table,
    tools,
    count,
    regionType === 'zip' ? undefined : tools.onProgress,
  );
  // A few rows of -9999 are no sign of a projection.
  if (
    outcome.failed > outcome.placed &&
    outcome.failures.some(({reason}) => reason.endsWith(PROJECTED))
  ) {
    outcome.advice = PROJECTED_ADVICE;
  }
  return {outcome, types};
};
