import Papa from 'papaparse';
import type {ByteSource} from '../../../models/bytes';
import {openText} from '../../text/decodeText';
import {assertFeatureSize} from '../../../utils/limits';

export interface Row {
  /** Counts from 1, as in a spreadsheet. */
  number: number;
  /** Trimmed, and without the empty cells at the end. */
  cells: string[];
}

interface ParsedRows {
  rows: Row[];
  /** Blank rows included. */
  count: number;
  rest: string;
  /** A row whose stray quotation mark swallows the rows after it. */
  brokenRow?: number;
}

/** Exports write ="02110" to keep a spreadsheet from dropping the zero. */
const cleanCell = (cell: string): string =>
  cell[0] === '=' ? cell.replace(/^="([^"]*)"$/, '$1') : cell.trim();

export const parseRows = (
  text: string,
  delimiter: string,
  {before, hasMore}: {before: number; hasMore: boolean},
): ParsedRows => {
  // A last carriage return may be half of a line end.
  const lines = text.replace(/\r\n|\r(?!$)/g, '\n');
  const parser = new Papa.Parser({delimiter, newline: '\n'});
  const {data, errors, meta}: Papa.ParseResult<string[]> = parser.parse(
    hasMore ? lines : lines.trimEnd(),
    0,
    hasMore,
  );
  const rows: Row[] = [];
  data.forEach((raw, index) => {
    const cells = raw.map(cleanCell);
    while (cells[cells.length - 1] === '') {
      cells.pop();
    }
    if (cells.length > 0) {
      rows.push({number: before + index + 1, cells});
    }
  });
  const suspects = new Set(errors.map(({row = 0}) => row));
  const broken = [...suspects].find(row =>
    data[row]?.some(cell => cell.includes('\n')),
  );
  return {
    rows,
    count: data.length,
    rest: lines.slice(meta.cursor),
    brokenRow: broken === undefined ? undefined : before + broken + 1,
  };
};

/** Gives the rows that are not blank, a chunk of the file at a time. */
export const forEachRows = async (
  file: ByteSource,
  delimiter: string,
  onRows: (rows: Row[], progress: number) => Promise<void>,
): Promise<void> => {
  const reader = openText(file);
  let text = '';
  let before = 0;
  let enough = 0;
  for (let hasMore = true; hasMore;) {
    const chunk = await reader.next();
    hasMore = chunk !== null;
    text += chunk ?? '';
    if (text.length >= enough || !hasMore) {
      const {rows, count, rest, brokenRow} = parseRows(text, delimiter, {
        before,
        hasMore,
      });
      if (brokenRow) {
        throw new Error(
          `Row ${brokenRow} has a quotation mark that is not closed.`,
        );
      }
      assertFeatureSize(rest.length);
      text = rest;
      before += count;
      // A very long row is tried again only once it has doubled.
      enough = 2 * rest.length;
      await onRows(rows, reader.progress());
    }
  }
};
