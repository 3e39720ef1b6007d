import {grouped, readable} from '../../utils/numbers';

const isLikeYear = (value: number): boolean =>
  Number.isInteger(value) && value >= 1500 && value <= 2200;

/** How to write the numbers of a field: years take no thousands mark. */
export const numberLabels = (
  fieldName: string,
  values: number[],
): ((value: number) => string) =>
  values.every(isLikeYear) ||
  (/year|yr|jahr/i.test(fieldName) && values.every(value => value < 1e4))
    ? value => readable(value).replace(',', '')
    : value => (Number.isSafeInteger(value) ? grouped(value) : readable(value));
