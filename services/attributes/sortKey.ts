import deburr from 'lodash.deburr';
import type {Field} from '../../models/layer';
import {timeSpanOf} from './timeSpanOf';

/** 10.5, <0.5, -3 m, 2,5 and $1,200. */
const LEADING_NUMBER =
  /^[<>≤≥~≈=$€£¥ ]*([-+−]?)[$€£¥]?(?:([1-9]\d{0,2}(?:,\d{3})+(?:\.\d+)?)(?!\d)|((?:\d+(?:[.,]\d+)?|\.\d+)(?:e[+-]\d+)?))/i;

const bits = new DataView(new ArrayBuffer(8));

/** A double's bits, turned so that they sort as the numbers do. */
const numberKey = (value: number): string => {
  bits.setFloat64(0, Math.abs(value));
  const words = [0, 2, 4, 6].map(at => bits.getUint16(at));
  return value < 0
    ? String.fromCharCode(1, ...words.map(word => 0xffff - word))
    : String.fromCharCode(2, ...words);
};

const leadingNumber = (text: string): number | undefined => {
  const [found, sign, grouped, plain] = LEADING_NUMBER.exec(text) ?? [];
  return found
    ? Number(grouped?.replace(/,/g, '') ?? plain.replace(',', '.')) *
        (/[-−]/.test(sign) ? -1 : 1)
    : undefined;
};

/** Without case or accents, and with "Plot 9" before "Plot 10". */
const alphabetKey = (text: string): string =>
  (/[^ -~]/.test(text) ? deburr(text.normalize('NFD')) : text)
    .toLowerCase()
    .replace(
      /\d+/g,
      digits => `0${String.fromCharCode(digits.length)}${digits}`,
    );

/**
 * Keys whose plain order is by date, then by number, then by alphabet.
 * Intl.Collator would cross into native code on Hermes for each comparison.
 */
export const sortKeys = ({
  time,
  ...field
}: Field): ((text: string) => string) => {
  const dates: Field | undefined = time && {
    ...field,
    time: {
      unit: time.unit,
      order: time.order === 'ambiguous' ? 'dayFirst' : time.order,
    },
  };
  return text => {
    const value = dates
      ? timeSpanOf({[field.name]: text}, dates)?.[0]
      : leadingNumber(text);
    return (value === undefined ? ' ' : numberKey(value)) + alphabetKey(text);
  };
};
