const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d\d?)?$/i;
const CODE = /^(0\d|\+\d{7,}$|-?\d{16,}$|\d+e\d+$)/i;

/** NaN unless the text is a plain decimal; Number() takes blanks and hex too. */
export const decimalOf = (text: string | undefined): number =>
  text && DECIMAL.test(text.trim()) ? Number(text) : NaN;

/** Digits that a number would spoil: 02110, a phone number, a long id, 12E3. */
export const isCode = (text: string): boolean => CODE.test(text);

/** For attribute values that come with no type. */
export const numberOrText = (text: string): number | string => {
  const number = isCode(text) ? NaN : decimalOf(text);
  return Number.isFinite(number) ? number : text;
};
