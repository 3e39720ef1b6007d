import type {Place} from '../../models/backend';
import {
  countries,
  states,
  toPlace,
  towns,
  type Entry,
  type Region,
} from './entries';
import {searchKey} from './searchKey';

const MAX_RESULTS = 10;
const LONGEST_KEPT_PREFIX = 3;

// Scores count powers of ten of population: a whole name beats the start of a
// longer one unless that place is a hundred times the size.
const WHOLE_NAME = 2.5;
const FIRST_WORDS = 1.5;
const FIRST_LETTERS = 0.5;
const WHOLE_QUALIFIER = 3;
/** So that "New York" gives the city, and then the state. */
const STATE_HANDICAP = 0.6;
/** So that "rep" does not give every country that is officially a republic. */
const ALIAS_HANDICAP = 2;
/** So that "Jersey" gives the island before Jersey City. */
const LEAST_COUNTRY_WEIGHT = 5.5;

interface Name {
  key: string;
  entry: Entry;
  weight: number;
}

const weightOf = ({population}: Entry): number => Math.log10(population + 100);

const regionNames = (region: Region): Name[] => {
  const weight = region.parent
    ? weightOf(region) - STATE_HANDICAP
    : Math.max(weightOf(region), LEAST_COUNTRY_WEIGHT);
  return region.keys.map((key, index) => ({
    key,
    entry: region,
    weight: index === 0 ? weight : weight - ALIAS_HANDICAP,
  }));
};

const regions = [...countries.values(), ...states.values()].filter(
  region => region.outlines.length + region.towns.length > 0,
);
const names = [
  ...regions.flatMap(regionNames),
  ...towns.map(town => ({
    key: searchKey(town.name),
    entry: town,
    weight: weightOf(town),
  })),
];

/** An index that fills as it is used, so that no search waits for all of it. */
const byPrefix = new Map([['', names]]);

const withWordsStarting = (prefix: string): Name[] => {
  let found = byPrefix.get(prefix);
  if (!found) {
    const shorter = prefix.slice(0, -1).slice(0, LONGEST_KEPT_PREFIX);
    const needle = ` ${prefix}`;
    found = withWordsStarting(shorter).filter(({key}) => key.includes(needle));
    if (
      prefix.length === 1 ||
      (prefix.length <= LONGEST_KEPT_PREFIX && found.length > 0)
    ) {
      byPrefix.set(prefix, found);
    }
  }
  return found;
};

const nameScore = (key: string, text: string): number => {
  if (!key.startsWith(text, 1)) {
    return 0;
  }
  const rest = key.slice(text.length + 1);
  if (rest === ' ' || rest === ' city ') {
    return WHOLE_NAME;
  }
  return rest.startsWith(' ') ? FIRST_WORDS : FIRST_LETTERS;
};

const qualifierKeys = regions.map(region => ({
  region,
  key: [...region.keys, ...(region.parent?.keys ?? [])].join(''),
}));

/** The regions that words such as "tex" or "texas usa" can mean, with scores. */
const regionsCalled = (words: string[]): Map<Region | undefined, number> =>
  new Map(
    qualifierKeys
      .filter(({key}) => words.every(word => key.includes(` ${word}`)))
      .map(({region, key}) => [
        region,
        words.every(word => key.includes(` ${word} `)) ? 0 : -WHOLE_QUALIFIER,
      ]),
  );

/** Tries each way of reading the words as a name followed by where it lies. */
const bestMatches = (words: string[]): Entry[] => {
  let best: {entry: Entry; score: number}[] = [];
  const offer = (entry: Entry, score: number) => {
    const isGoodEnough = score > (best[MAX_RESULTS - 1]?.score ?? -Infinity);
    if (
      isGoodEnough &&
      !best.some(kept => kept.entry === entry && kept.score >= score)
    ) {
      best = [...best.filter(kept => kept.entry !== entry), {entry, score}]
        .sort((a, b) => b.score - a.score)
        .slice(0, MAX_RESULTS);
    }
  };

  for (let count = words.length; count > 0; count--) {
    const text = words.slice(0, count).join(' ');
    const within = count < words.length && regionsCalled(words.slice(count));
    if (within && within.size === 0) {
      break;
    }
    for (const {key, entry, weight} of withWordsStarting(text)) {
      const regionScore = within ? within.get(entry.parent) : 0;
      if (regionScore !== undefined) {
        offer(entry, weight + nameScore(key, text) + regionScore);
      }
    }
  }
  return best.map(({entry}) => entry);
};

const wordsOf = (text: string): string[] =>
  searchKey(text).split(' ').filter(Boolean);

export const searchByName = (query: string): Place[] => {
  const found = bestMatches(wordsOf(query));
  if (found.length > 0) {
    return found.map(toPlace);
  }
  // Provinces outside the US are unknown here: "Toronto, Ontario" is Toronto.
  const [name, ...qualifiers] = query.split(',').map(wordsOf);
  const known = qualifiers.filter(words => regionsCalled(words).size > 0);
  return bestMatches([name, ...known].flat()).map(toPlace);
};
