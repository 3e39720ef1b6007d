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

/** Quotes the cells that merely start with a quoted word, as `"Big" tree` does. */
const quoteLooseCells = (text: string, delimiter: string): string => {
  const ends = `${delimiter}\n`;
  const quoted = new RegExp(
    `(^|[${ends}])("(?:[^"]*"")*[^"]*"(?!"))([^${ends}]*)`,
    'g',
  );
  return text.replace(quoted, (whole, before, start: string, rest: string) => {
    // In "He said "no" twice" and "12" pipe", the outer marks enclose the cell.
    const isEnclosed =
      rest.split('"').length % 2 === 0 ||
      (start.endsWith(' "') && rest.endsWith('"'));
    return !rest.trim() || isEnclosed || start.includes('\n')
      ? whole
      : `${before}"${(start + rest).replace(/"/g, '""')}"`;
  });
};

export const parseRows = (
  text: string,
  delimiter: string,
  {before, hasMore}: {before: number; hasMore: boolean},
): ParsedRows => {
  // A last carriage return may be half of a line end.
  let lines = text.includes('\r') ? text.replace(/\r\n|\r(?!$)/g, '\n') : text;
  const parse = (): Papa.ParseResult<string[]> =>
    new Papa.Parser({delimiter, newline: '\n'}).parse(
      hasMore ? lines : lines.trimEnd(),
      0,
      hasMore,
    );
  let parsed = parse();
  if (parsed.errors.length > 0) {
    // The last line may be cut short, and waits for its other half.
    const cut = hasMore ? lines.lastIndexOf('\n') + 1 : lines.length;
    lines = quoteLooseCells(lines.slice(0, cut), delimiter) + lines.slice(cut);
    parsed = parse();
  }
  const {data, errors, meta} = parsed;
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
  // An error's index is where its cell starts.
  const broken = errors.find(({row = 0, index}) =>
    data[row]?.some(
      cell =>
        cell.includes('\n') &&
        lines.startsWith(cell.split(/["\n]/, 1)[0], index),
    ),
  )?.row;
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
