import deburr from 'lodash.deburr';

const SHORT_FORMS: Record<string, string> = {
  st: 'saint',
  ste: 'sainte',
  mt: 'mount',
  ft: 'fort',
};

/**
 * Plain lower-case words with a space on each side, so that `includes` can tell
 * a whole word from the start of one: "St. John's" gives " saint johns ".
 */
export const searchKey = (text: string): string => {
  const words = deburr(text.normalize('NFD'))
    .toLowerCase()
    .replace(/['‘’ʻ`]|(?<=\b[a-z])\./g, '')
    .replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ')
    .trim()
    .replace(/\b(ste?|mt|ft)(?= )/g, short => SHORT_FORMS[short]);
  return ` ${words} `;
};
