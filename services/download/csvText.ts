import Papa from 'papaparse';

/** Spreadsheets run a cell that starts so, unless it is only a number or a dash. */
const FORMULA =
  /^(?!-+$|[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$)(\s*[=+\-@]|[\t\r])/i;

/** Tells Excel that the file is UTF-8. */
export const BYTE_ORDER_MARK = '\uFEFF';

export const csvText = (rows: unknown[][]): string =>
  `${Papa.unparse(rows, {escapeFormulae: FORMULA})}\r\n`;
