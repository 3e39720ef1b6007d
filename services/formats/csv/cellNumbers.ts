const GROUPED_WITH_POINT =
  /^[+-]?[1-9]\d{0,2}((,\d\d)*(,\d{3})+|([\s'’]\d{3})+)(\.\d+)?$/;
const GROUPED_WITH_COMMA = /^[+-]?[1-9]\d{0,2}([.\s]\d{3})+(,\d+)?$/;
/** (3.25) and 3.25-. Without a mark, (1) may be a footnote and 2- a grade. */
const LEDGER_NEGATIVE = /^\((\d+[.,][\d.,]+)\)$|^(\d+[.,][\d.,]+)-$/;

/** Rewrites a number as a plain decimal. What is no number stays none. */
export type Spelling = (cell: string) => string;

const plainSigns: Spelling = cell => {
  if (cell[0] === '(' || cell[cell.length - 1] === '-') {
    return cell.replace(LEDGER_NEGATIVE, '-$1$2');
  }
  // A true minus, or the full-width digits of East Asian keyboards.
  return cell >= '−' ? cell.normalize('NFKC').replace('−', '-') : cell;
};

export const withDecimalPoint: Spelling = cell => {
  const text = plainSigns(cell);
  return GROUPED_WITH_POINT.test(text) ? text.replace(/[,\s'’]/g, '') : text;
};

export const withDecimalComma: Spelling = cell => {
  const text = plainSigns(cell);
  const bare = GROUPED_WITH_COMMA.test(text)
    ? text.replace(/[.\s]/g, '')
    : text;
  return bare.includes('.') ? '' : bare.replace(',', '.');
};

/** Degrees have no thousands, so either mark is the decimal one. */
export const plainDegrees: Spelling = cell =>
  plainSigns(cell).replace(',', '.');
