import {decimalOf, isCode} from '../numbers';
import type {Omissions} from '../omissions';
import type {Layout} from './layout';

type CellReader = (cell: string) => string | number | null;

const NO_VALUE =
  /^(n\/?a|#n\/a|#[a-z/0]+[!?]|nan|-?inf(inity)?|null|none|--?|\.\.?|\?|–|—)$/i;
const GROUPED_WITH_POINT =
  /^[+-]?[1-9]\d{0,2}((,\d\d)*(,\d{3})+|([\s'’]\d{3})+)(\.\d+)?$/;
const GROUPED_WITH_COMMA = /^[+-]?[1-9]\d{0,2}([.\s]\d{3})+(,\d+)?$/;
/** (3.25) and 3.25-. Without a mark, (1) may be a footnote and 2- a grade. */
const LEDGER_NEGATIVE = /^\((\d+[.,][\d.,]+)\)$|^(\d+[.,][\d.,]+)-$/;
/** With more words than this, a column is plainly one of text. */
const MOST_STRAYS = 20;

const plainMinus = (cell: string): string => {
  if (cell[0] === '(' || cell[cell.length - 1] === '-') {
    return cell.replace(LEDGER_NEGATIVE, '-$1$2');
  }
  return cell[0] === '−' ? `-${cell.slice(1)}` : cell;
};

const withDecimalPoint = (cell: string): number => {
  const text = plainMinus(cell);
  const plain = decimalOf(text);
  return Number.isNaN(plain) && GROUPED_WITH_POINT.test(text)
    ? Number(text.replace(/[,\s'’]/g, ''))
    : plain;
};

const withDecimalComma = (cell: string): number => {
  const text = plainMinus(cell);
  const bare = GROUPED_WITH_COMMA.test(text)
    ? text.replace(/[.\s]/g, '')
    : text;
  return bare.includes('.') ? NaN : decimalOf(bare.replace(',', '.'));
};

/** Degrees have no thousands, so either mark is the decimal one. */
export const coordinateOf = (cell: string): number =>
  decimalOf(plainMinus(cell).replace(',', '.').replace(/°$/, ''));

const areOddOnesOut = (strays: string[], numbers: number): boolean =>
  strays.length > 0 &&
  strays.length <= Math.min(MOST_STRAYS, numbers / 2) &&
  !strays.some(isCode);

const asText: CellReader = cell => cell || null;

const asNumber =
  (parse: (cell: string) => number): CellReader =>
  cell => {
    const value = parse(cell);
    return Number.isNaN(value) ? null : value;
  };

interface ColumnTypes {
  observe(cells: string[]): void;
  finish(omit: Omissions['add']): CellReader[];
}

/** Settles from whole columns which hold numbers, and with which decimal mark. */
export const createColumnTypes = (
  {columns, delimiter}: Layout,
  coordinateNames: (string | null)[],
): ColumnTypes => {
  const states = columns.map(name => ({
    name,
    isCoordinate: coordinateNames.includes(name),
    numbers: 0,
    /** Values that did not read as a number. */
    strays: [] as string[],
    fitsPoint: true,
    fitsComma: true,
    /** A value such as 1,234, which the two marks read differently. */
    doubtful: '',
  }));
  const marks = new Set<string>();

  return {
    observe: cells =>
      states.forEach((state, index) => {
        const cell = cells[index];
        if (!cell || state.strays.length > MOST_STRAYS) {
          return;
        }
        if (state.isCoordinate) {
          marks.add(/[.,]/.exec(cell)?.[0] ?? '');
        } else if (!NO_VALUE.test(cell)) {
          // A mark that has lost to the other is not tried again.
          const isOpen = state.fitsPoint === state.fitsComma;
          const point =
            (isOpen || state.fitsPoint) && !isCode(cell)
              ? withDecimalPoint(cell)
              : NaN;
          const comma =
            (isOpen || state.fitsComma) && !isCode(cell)
              ? withDecimalComma(cell)
              : NaN;
          state.fitsPoint &&= Number.isFinite(point);
          state.fitsComma &&= Number.isFinite(comma);
          state.doubtful ||= point === comma ? '' : cell;
          if (Number.isFinite(point) || Number.isFinite(comma)) {
            state.numbers++;
          } else {
            state.strays.push(cell);
          }
        }
      }),
    finish: omit => {
      states
        .filter(({fitsPoint, fitsComma}) => fitsPoint !== fitsComma)
        .forEach(({fitsPoint}) => marks.add(fitsPoint ? '.' : ','));
      const isSettled = marks.has('.') !== marks.has(',');
      const prefersComma = isSettled ? marks.has(',') : delimiter === ';';
      return states.map(
        ({
          name,
          isCoordinate,
          numbers,
          strays,
          fitsPoint,
          fitsComma,
          doubtful,
        }) => {
          if (isCoordinate) {
            return asNumber(coordinateOf);
          }
          const parse =
            fitsComma && (prefersComma || !fitsPoint)
              ? withDecimalComma
              : withDecimalPoint;
          if (fitsPoint && fitsComma && doubtful && !isSettled) {
            omit(
              'Nothing in the file settles the decimal mark',
              `${name}, where ${doubtful} is read as ${parse(doubtful)}`,
            );
          }
          if (areOddOnesOut(strays, numbers)) {
            omit(
              'Columns stay text, since a value is not a number',
              `${name}, "${strays[0]}"`,
            );
          }
          return numbers > 0 && (fitsPoint || fitsComma)
            ? asNumber(parse)
            : asText;
        },
      );
    },
  };
};
