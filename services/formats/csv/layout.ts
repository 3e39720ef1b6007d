import type {ByteSource} from '../../../models/bytes';
import {openText} from '../../text/decodeText';
import {assertFieldCount} from '../../../utils/limits';
import {coordinatePairs, distinctNames} from './columnNames';
import {isHeader} from './header';
import {parseRows} from './rows';
import type {Row} from './rows';

/** A comma comes last, since it also turns up in numbers and names. */
const DELIMITERS = ['\t', ';', '|', ','];
const SAMPLE_ROWS = 200;
const FEWEST_SAMPLE_LINES = 5;
const MOST_SAMPLE_CHARACTERS = 2_000_000;
const LONGEST_NAME = 40;

export interface Layout {
  delimiter: string;
  columns: string[];
  /** The number of the first row of data. */
  firstRow: number;
  /** What stands above the header. */
  titles: Row[];
  sample: Row[];
}

/** The commonest number of cells among rows that have several. */
const usualWidth = (rows: Row[]): number => {
  const counts = new Map<number, number>([[1, 0]]);
  for (const {cells} of rows.filter(row => row.cells.length > 1)) {
    counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
  }
  return [...counts].sort((a, b) => b[1] - a[1] || b[0] - a[0])[0][0];
};

/** Finds the header under one delimiter, and scores how well the rows fit it. */
const tryDelimiter = (text: string, delimiter: string, hasMore: boolean) => {
  const rows = parseRows(text, delimiter, {before: 0, hasMore})
    .rows.slice(0, SAMPLE_ROWS)
    .filter(({number, cells}) => number > 1 || !/^sep=.?$/i.test(cells[0]));
  const width = usualWidth(rows);
  const named = rows.findIndex(
    ({cells}) =>
      cells.length >= width - 1 &&
      coordinatePairs(cells.filter(cell => cell.length <= LONGEST_NAME))
        .length > 0,
  );
  const wide = rows.findIndex(({cells}) => cells.length >= width);
  const isMostlyWide =
    rows.filter(({cells}) => cells.length > 1).length >= rows.length / 3;
  const index = named >= 0 ? named : isMostlyWide ? Math.max(0, wide) : 0;
  const columnCount = rows[index]?.cells.length ?? 0;
  const fitting = rows
    .slice(index)
    .filter(({cells}) => cells.length > 1 && cells.length <= columnCount);
  return {
    delimiter,
    rows,
    index,
    score: fitting.length + (named >= 0 ? SAMPLE_ROWS : 0),
  };
};

/** The sample's cells in one column, without the blank ones. */
export const valuesAt = ({sample}: Layout, index: number): string[] =>
  sample.map(({cells}) => cells[index]).filter(Boolean);

export const readLayout = async (file: ByteSource): Promise<Layout> => {
  const reader = openText(file);
  let text = '';
  // One cell of WKT can outgrow a chunk.
  do {
    text += (await reader.next()) ?? '';
  } while (
    reader.progress() < 1 &&
    text.length < MOST_SAMPLE_CHARACTERS &&
    text.split(/[\r\n]+/).length < FEWEST_SAMPLE_LINES
  );
  const [{delimiter, rows, index}] = DELIMITERS.map(candidate =>
    tryDelimiter(text, candidate, reader.progress() < 1),
  ).sort((a, b) => b.score - a.score);
  if (rows.length === 0) {
    throw new Error(`${file.name} has no header row.`);
  }
  const {number, cells} = rows[index];
  assertFieldCount(cells.length);
  const hasHeader = await isHeader(cells, rows.slice(index + 1));
  const firstRow = hasHeader ? number + 1 : number;
  return {
    delimiter,
    columns: distinctNames(hasHeader ? cells : cells.map(() => '')),
    firstRow,
    titles: rows.slice(0, index),
    sample: rows.filter(row => row.number >= firstRow),
  };
};
