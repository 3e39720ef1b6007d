import type {Attributes} from '../../models/layerDraft';

// JSON text holds 1.10 and 617700169958293503 as they are; a JavaScript number
// does not. Between a reader and storage, such digits travel as marked text.
export const EXACT_MARK = '\u0001';

const MARK_IN_JSON = '"\\u0001';
const MARKED =
  /([:,[])"\\u0001(-?(?:0|[1-9]\d*)(?:\.\d+)?(?:e[+-]?\d+)?)"(?!:)/gi;
const STRING_OR_NUMBER = /"[^"\\]*(?:\\.[^"\\]*)*"?|(-?\d[\d.e+-]*)/gi;
const MAY_BE_INEXACT = /\d{16}|[\d.]{17}|\.\d*0[,}\]]|\.0{6}|\de|-0[,}\]]/i;

/** Most numbers pass this test, which is quicker than printing them. */
const SHORT = /^(-?[1-9]\d{0,5}|0|-0(?=\.))(\.(?!0{6})\d{0,8}[1-9])?$/;

const isKept = (digits: string): boolean =>
  SHORT.test(digits) || String(Number(digits)) === digits;

/** Takes a number as JSON spells it. */
export const exactNumber = (digits: string): number | string =>
  isKept(digits) ? Number(digits) : EXACT_MARK + digits;

/** Marked digits as a number; any other value as it is. */
export const unmarked = (value: unknown): unknown =>
  typeof value === 'string' && value[0] === EXACT_MARK
    ? Number(value.slice(1))
    : value;

/** Marks the integers in JSON text that parsing would round. */
export const markLongIntegers = (json: string): string =>
  json.replace(STRING_OR_NUMBER, (token, digits = '') =>
    /^-?\d{16,99}$/.test(digits) && !isKept(digits)
      ? `${MARK_IN_JSON}${digits}"`
      : token,
  );

/** JSON in which marked digits are numbers again. */
export const exactJson = (record: object): string => {
  const json = JSON.stringify(record);
  return json.includes(MARK_IN_JSON) ? json.replace(MARKED, '$1$2') : json;
};

const parseKeepingDigits =
  (opening: string) =>
  (json: string): Attributes =>
    JSON.parse(
      MAY_BE_INEXACT.test(json)
        ? json.replace(STRING_OR_NUMBER, (token, digits) =>
            digits && !isKept(digits) ? `${opening}${digits}"` : token,
          )
        : json,
    );

/** The inverse of `exactJson`. */
export const parseExact = parseKeepingDigits(MARK_IN_JSON);

/** For showing: a number that JavaScript would spell otherwise comes as text. */
export const parseCells = parseKeepingDigits('"');
