import type {Place} from '../../models/backend';
import {
  countries,
  parentOf,
  provinces,
  regionsAround,
  toPlace,
  type Entry,
  type Region,
} from './entries';
import {forEachCalled} from './names';
import {searchKey} from './searchKey';

const MAX_RESULTS = 10;
/** So that "san fran" gives San Francisco before the places in France. */
const CUT_QUALIFIER_HANDICAP = 3;

const addresses = new Map<Region | undefined, string>();

/** The keys of all the regions that a place lies in. */
const addressOf = (entry: Entry): string => {
  const parent = parentOf(entry);
  let address = addresses.get(parent);
  if (address === undefined) {
    address = regionsAround(entry)
      .flatMap(({keys}) => keys)
      .join('');
    addresses.set(parent, address);
  }
  return address;
};

/** How well words such as "tex" or "texas usa" say where a place lies. */
const qualifierScore = (entry: Entry, words: string[]): number => {
  if (!words.every(word => addressOf(entry).includes(` ${word}`))) {
    return -Infinity;
  }
  return words.every(word => addressOf(entry).includes(` ${word} `))
    ? 0
    : -CUT_QUALIFIER_HANDICAP;
};

/** Tries each way of reading the words as a name followed by where it lies. */
const bestMatches = (words: string[]): Entry[] => {
  let best: {entry: Entry; score: number}[] = [];
  const isGoodEnough = (score: number) =>
    score > (best[MAX_RESULTS - 1]?.score ?? -Infinity);
  const offer = (entry: Entry, score: number) => {
    if (
      isGoodEnough(score) &&
      !best.some(kept => kept.entry === entry && kept.score >= score)
    ) {
      best = [...best.filter(kept => kept.entry !== entry), {entry, score}]
        .sort((a, b) => b.score - a.score)
        .slice(0, MAX_RESULTS);
    }
  };

  for (let count = words.length; count > 0; count--) {
    const qualifiers = [...new Set(words.slice(count))];
    forEachCalled(words.slice(0, count).join(' '), (entry, score) => {
      if (isGoodEnough(score)) {
        offer(entry, score + qualifierScore(entry, qualifiers));
      }
    });
  }
  return best.map(({entry}) => entry);
};

const wordsOf = (text: string): string[] =>
  searchKey(text).split(' ').filter(Boolean);

const regionKeys = new Set(
  [...countries, ...provinces].flatMap(({keys}) => keys),
);

export const searchByName = (query: string): Place[] => {
  const found = bestMatches(wordsOf(query));
  if (found.length > 0) {
    return found.map(toPlace);
  }
  // Postcodes, and what names no country or province, are passed over:
  // "53100 Siena, Toscana".
  const [name, ...qualifiers] = query
    .replace(/(?<![^\s,])\d{4,}/g, '')
    .split(',');
  const known = qualifiers.filter(text => regionKeys.has(searchKey(text)));
  return bestMatches([name, ...known].flatMap(wordsOf)).map(toPlace);
};
