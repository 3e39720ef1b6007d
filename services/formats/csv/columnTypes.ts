import {exactNumber} from '../../attributes/exactNumbers';
import {isNoValue} from '../../attributes/noValue';
import {decimalOf, exactDecimal, isCode} from '../numbers';
import type {Omissions} from '../omissions';
import {plainDegrees, withDecimalComma, withDecimalPoint} from './cellNumbers';
import type {Spelling} from './cellNumbers';
import type {Layout} from './layout';

interface ColumnReader {
  /** Takes a cell that is not blank. */
  attributeOf(cell: string): string | number;
  /** The number to shade by, also from $1,200 or 12%; otherwise NaN. */
  amountOf(cell: string): number;
}

export interface ColumnTypes {
  observe(cells: string[]): void;
  finish(omit: Omissions['add']): ColumnReader[];
}

/** Most cells are spelled so, and need no more than this one test. */
const PLAIN_NUMBER = /^-?(0|[1-9]\d{0,14})(\.\d+)?$/;
const UNIT_SIGN = /\s?[$€£¥%]\s?/;
/** With more words than this, a column is plainly one of text. */
const MOST_STRAYS = 20;

const amountIn = (cell: string, spelling: Spelling): number =>
  decimalOf(spelling(cell.replace(UNIT_SIGN, '')));

export const isNumberCell = (cell: string): boolean =>
  [withDecimalPoint, withDecimalComma].some(spelling =>
    Number.isFinite(amountIn(cell, spelling)),
  );

const areOddOnesOut = (strays: string[], numbers: number): boolean =>
  strays.length > 0 &&
  strays.length <= Math.min(MOST_STRAYS, numbers / 2) &&
  !strays.some(isCode);

const readerOf = (spelling: Spelling, isNumeric: boolean): ColumnReader => ({
  attributeOf: isNumeric
    ? cell =>
        spelling !== withDecimalComma && PLAIN_NUMBER.test(cell)
          ? exactNumber(cell)
          : (exactDecimal(spelling(cell)) ?? cell)
    : cell => cell,
  amountOf: cell => amountIn(cell, spelling),
});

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
          marks.add(cell.includes('.') ? '.' : cell.includes(',') ? ',' : '');
        } else if (
          PLAIN_NUMBER.test(cell) &&
          (!state.fitsComma || !cell.includes('.'))
        ) {
          state.numbers++;
        } else if (!isNoValue(cell)) {
          // A mark that has lost to the other is not tried again.
          const isOpen = state.fitsPoint === state.fitsComma;
          const point =
            (isOpen || state.fitsPoint) && !isCode(cell)
              ? decimalOf(withDecimalPoint(cell))
              : NaN;
          const comma =
            (isOpen || state.fitsComma) && !isCode(cell)
              ? decimalOf(withDecimalComma(cell))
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
            return readerOf(plainDegrees, true);
          }
          const spelling =
            fitsComma && (prefersComma || !fitsPoint)
              ? withDecimalComma
              : withDecimalPoint;
          if (fitsPoint && fitsComma && doubtful && !isSettled) {
            omit(
              'Nothing in the file settles the decimal mark',
              `${name}, where ${doubtful} is read as ${spelling(doubtful)}`,
            );
          }
          if (areOddOnesOut(strays, numbers)) {
            omit(
              'Columns stay text, since a value is not a number',
              `${name}, "${strays[0]}"`,
            );
          }
          return readerOf(spelling, numbers > 0 && (fitsPoint || fitsComma));
        },
      );
    },
  };
};
