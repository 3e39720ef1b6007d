import {countries, provinces, type Entry, type Region} from './entries';
import {readTable} from './table';
import {towns} from './towns';

const LONGEST_KEPT_PREFIX = 3;

// Scores count powers of ten of population: a whole name beats the start of a
// longer one unless that place is a hundred times the size.
const WHOLE_NAME = 2.5;
const FIRST_WORDS = 0.5;
const FIRST_LETTERS = 0.3;
/** So that "New York" gives the city, and then the state. */
const PROVINCE_HANDICAP = 0.6;
/** So that "rep" does not give every country that is officially a republic. */
const ALIAS_HANDICAP = 2;
/** So that "Monaco" gives the country before Munich, which Italians call so. */
const OTHER_NAME_HANDICAP = 1;
/** So that "Jersey" gives the island before Jersey City. */
const LEAST_COUNTRY_WEIGHT = 5.5;
/** People say "New York" for New York City, but not "Spring" for Spring City. */
const WELL_KNOWN_WEIGHT = 4.7;
/** Fewer Latin letters start a name of every large city in some language. */
const SHORT_TEXT = /^[a-z\d ]{0,4}$/;

interface Name {
  key: string;
  entry: Entry;
  weight: number;
}

const weightOf = ({population}: Entry): number => Math.log10(population + 100);

/** A province comes after the town that it is named for. */
const provinceWeight = (province: Region): number => {
  const namesakes = province.towns.filter(({key}) => key === province.keys[0]);
  return Math.min(
    weightOf(province) - PROVINCE_HANDICAP,
    ...namesakes
      .filter(({population}) => population > province.population / 100)
      .map(town => weightOf(town) - 0.01),
  );
};

const regionNames = (region: Region): Name[] => {
  const weight = region.parent
    ? provinceWeight(region)
    : Math.max(weightOf(region), LEAST_COUNTRY_WEIGHT);
  return region.keys.map((key, index) => ({
    key,
    entry: region,
    weight: index === 0 ? weight : weight - ALIAS_HANDICAP,
  }));
};

const names = [
  ...[...countries, ...provinces]
    .filter(region => region.outlines.length + region.towns.length > 0)
    .flatMap(regionNames),
  ...towns.map(town => ({key: town.key, entry: town, weight: weightOf(town)})),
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

const {otherNames} = readTable();

const countBefore = (text: string): number => {
  let [low, high] = [0, otherNames.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    [low, high] =
      otherNames[middle] < text ? [middle + 1, high] : [low, middle];
  }
  return low;
};

const otherNamesStarting = (text: string): Name[] => {
  const start = SHORT_TEXT.test(text) ? ` ${text} ` : ` ${text}`;
  return otherNames
    .slice(countBefore(start), countBefore(`${start}\uffff`))
    .map(row => {
      const end = row.lastIndexOf(' ') + 1;
      const entry = towns[Number(row.slice(end))];
      const weight = weightOf(entry) - OTHER_NAME_HANDICAP;
      return {key: row.slice(0, end), entry, weight};
    });
};

const nameScore = ({key, weight}: Name, text: string): number => {
  if (!key.startsWith(text, 1)) {
    return 0;
  }
  const rest = key.slice(text.length + 1);
  if (rest === ' ' || (rest === ' city ' && weight > WELL_KNOWN_WEIGHT)) {
    return WHOLE_NAME;
  }
  return rest.startsWith(' ') ? FIRST_WORDS : FIRST_LETTERS;
};

/** Offers each place once for each of its names that `text` may mean. */
export const forEachCalled = (
  text: string,
  offer: (entry: Entry, score: number) => void,
): void =>
  [withWordsStarting(text), otherNamesStarting(text)].forEach(found =>
    found.forEach(name =>
      offer(name.entry, name.weight + nameScore(name, text)),
    ),
  );
