import type {LonLat} from '../../../models/geo';
import {positionIn} from '../../coordinates/parse';
import {OPENING, type Entry} from './entries';
import {readEntry} from './readEntry';
import {readHeader} from './table';

const LONGEST_TITLE = 12;

const MOST_WORDS_IN_POSITION = 20;
const COORDINATES =
  /\bLAT(?:ITUDE)?\b|[.,]\d{4}|\.\d+°?[ ,;]+-?\d+\.\d|\d{6}\D+\d{7}|[\d°'"″”] ?[NS]\b\W+\d|\bGEO:|:\/\//i;

const isReadable = (text: string): boolean => {
  try {
    return Boolean(
      positionIn(text) ?? readEntry(text, {unitM: 1, numbers: [0, 1]}),
    );
  } catch {
    return false;
  }
};

/** Skips a title above a header or a deed's opening, and words above the first figure. */
export const withoutTitle = (entries: Entry[]): Entry[] => {
  const top = entries.slice(0, LONGEST_TITLE);
  const leadIn = top.findIndex(
    ({text}) => OPENING.test(text) || readHeader(text),
  );
  const first =
    leadIn >= 0 &&
    !top.slice(0, leadIn).some(({text, isCall}) => isCall || isReadable(text))
      ? leadIn
      : top.findIndex(
          ({text, isCall}) =>
            isCall || /\d|:\/\/|\b(?:FEET|DEGREES)\b/i.test(text),
        );
  return entries.slice(Math.max(0, first));
};

/** The position in "Beginning at…". Null where it names only a landmark. */
export const positionInOpening = (text: string): LonLat | null => {
  if (!COORDINATES.test(text)) {
    return positionIn(text.split(OPENING)[1]);
  }
  const words = text.replace(/\b(?:AND|OF)\b/gi, '').split(/\s+/);
  for (
    let count = Math.min(words.length, MOST_WORDS_IN_POSITION);
    count > 0;
    count--
  ) {
    for (let from = 0; from + count <= words.length; from++) {
      const position = positionIn(words.slice(from, from + count).join(' '));
      const beside = `${words[from - 1]} ${words[from + count] ?? ''}`;
      const rest = [...words.slice(0, from), ...words.slice(from + count)].join(
        ' ',
      );
      if (
        position &&
        !/\d|\b(?:[SW]|SOUTH|WEST)\b/i.test(beside) &&
        !COORDINATES.test(rest)
      ) {
        return position;
      }
    }
  }
  throw new Error(
    'its position could not be read: put that alone on the first line',
  );
};
