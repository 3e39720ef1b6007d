import {decimalOf, isCode} from '../numbers';
import type {Omissions} from '../omissions';
import type {Layout} from './layout';

type CellReader = (cell: string) => string | number | null;

const NO_VALUE =
  /^(n\/?a|#n\/a|#[a-z/0]+[!?]|nan|null|none|--?|\.\.?|\?|–|—)$/i;
const GROUPED_WITH_POINT =
  /^[+-]?[1-9]\d{0,2}((,\d\d)*(,\d{3})+|([\s'’]\d{3})+)(\.\d+)?$/;
const GROUPED_WITH_COMMA = /^[+-]?[1-9]\d{0,2}([.\s]\d{3})+(,\d+)?$/;

const plainMinus = (cell: string): string =>
  cell[0] === '−' ? `-${cell.slice(1)}` : cell;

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
    hasValues: false,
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
        if (!cell || !(state.fitsPoint || state.fitsComma)) {
          return;
        }
        if (state.isCoordinate) {
          marks.add(/[.,]/.exec(cell)?.[0] ?? '');
        } else if (!NO_VALUE.test(cell)) {
          const point =
            state.fitsPoint && !isCode(cell) ? withDecimalPoint(cell) : NaN;
          const comma =
            state.fitsComma && !isCode(cell) ? withDecimalComma(cell) : NaN;
          state.hasValues = true;
          state.fitsPoint = Number.isFinite(point);
          state.fitsComma = Number.isFinite(comma);
          state.doubtful ||= point === comma ? '' : cell;
        }
      }),
    finish: omit => {
      states
        .filter(({fitsPoint, fitsComma}) => fitsPoint !== fitsComma)
        .forEach(({fitsPoint}) => marks.add(fitsPoint ? '.' : ','));
      const isSettled = marks.has('.') !== marks.has(',');
      const prefersComma = isSettled ? marks.has(',') : delimiter === ';';
      return states.map(
        ({name, isCoordinate, hasValues, fitsPoint, fitsComma, doubtful}) => {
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
          return hasValues && (fitsPoint || fitsComma)
            ? asNumber(parse)
            : asText;
        },
      );
    },
  };
};
