import {assertNesting} from '../../../utils/limits';

const [QUOTE, BACKSLASH, COMMA, OPEN_LIST, END_LIST, OPEN_OBJECT, END_OBJECT] =
  Array.from('"\\,[]{}', character => character.charCodeAt(0));

/**
 * Finds where one JSON value ends, without parsing it. Feed the result chunk
 * after chunk until it gives an index in place of -1.
 */
export const createEndFinder = (): ((text: string, from: number) => number) => {
  let depth = 0;
  let inString = false;
  let escaped = false;
  return (text, from) => {
    for (let at = from; at < text.length; at++) {
      const code = text.charCodeAt(at);
      if (inString) {
        inString = escaped || code !== QUOTE;
        escaped = !escaped && code === BACKSLASH;
        if (!inString && depth === 0) {
          return at + 1;
        }
      } else if (code === QUOTE) {
        inString = true;
      } else if (code === OPEN_LIST || code === OPEN_OBJECT) {
        assertNesting(++depth);
      } else if (code === END_LIST || code === END_OBJECT) {
        // A bare number or word ends at its parent's bracket, not after it.
        if (depth <= 1) {
          return at + depth;
        }
        depth--;
      } else if (code === COMMA && depth === 0) {
        return at;
      }
    }
    return -1;
  };
};
