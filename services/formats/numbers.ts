import {exactNumber} from '../attributes/exactNumbers';

const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d\d?)?$/i;
const CODE = /^(0\d|\+\d{7,}$|-?\d{16,}$|\d+e\d+$)/i;

/** NaN unless the text is a plain decimal; Number() takes blanks and hex too. */
export const decimalOf = (text: string | undefined): number =>
  text && DECIMAL.test(text.trim()) ? Number(text) : NaN;

/** Digits that a number would spoil: 02110, a phone number, a long id, 12E3. */
export const isCode = (text: string): boolean => CODE.test(text);

/** For a track's readings, which come with no type. */
export const numberOrText = (text: string): number | string => {
  const number = isCode(text) ? NaN : decimalOf(text);
  return Number.isFinite(number) ? number : text;
};

/** A plain decimal with all its digits kept; undefined for other text. */
export const exactDecimal = (text: string): number | string | undefined =>
  DECIMAL.test(text)
    ? // JSON has no +5, 05, .5 or 5.
      exactNumber(
        text
          .replace(/^\+?(-?)0*(\d*)/, (_, sign, whole) => sign + (whole || '0'))
          .replace(/\.(?!\d)/, ''),
      )
    : undefined;

/** For attribute values that come with no type. */
export const attributeOf = (text: string): number | string =>
  isCode(text) ? text : (exactDecimal(text) ?? text);
