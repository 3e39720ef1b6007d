import {decodeUrlPart} from '../../utils/url';
import {isWebAddress} from '../layers/isRemote';

const LOGIN_IN_TEXT = /(:\/\/)[^/?#\s]*@/g;
const LOGIN_IN_ADDRESS = /(:\/\/)[^/?#]*@/g;
const ESCAPED_ADDRESS = /https?%3A[^&#\s]*/gi;
const PASSWORD = /[?&](password|passwd|pass|pwd?)=/i;
const LOGIN_PAIRS =
  /([?&])(?:(?:user(?:_?name)?|login|password|passwd|pass|pwd?)=[^&#"]*(&?))+/gi;

const withoutPairs = (text: string): string =>
  PASSWORD.test(text)
    ? text.replace(LOGIN_PAIRS, (_pairs, mark, more) => more && mark)
    : text;

const cleanText = (text: string): string =>
  withoutPairs(text)
    .replace(isWebAddress(text) ? LOGIN_IN_ADDRESS : LOGIN_IN_TEXT, '$1')
    // A proxy's query may hold a whole address, with a login of its own.
    .replace(ESCAPED_ADDRESS, escaped => {
      const inner = decodeUrlPart(escaped);
      const clean = inner === escaped ? inner : cleanText(inner);
      return clean === inner ? escaped : encodeURIComponent(clean);
    });

/** Copies JSON without the user names and passwords that its addresses hold. */
export const withoutLogins = <Json>(json: Json): Json =>
  JSON.parse(JSON.stringify(json), (_key, value) =>
    typeof value === 'string' ? cleanText(value) : value,
  );
