import type {RegionType} from '../../../models/csvMapping';
import {wordsOf} from '../../attributes/words';

/** Pairs of latitude and longitude names, the surest first. */
const COORDINATE_NAMES: [RegExp, RegExp][] = [
  // What a download calls them, where the attributes hold other coordinates.
  [/^geometry latitude$/, /^geometry longitude$/],
  [/^(lat|latitude)$/, /^(lon|lng|long|longitude)$/],
  [
    /latitud|lattitude|\b(lat|breite|breitengrad)\b/,
    /longitud|longtitude|\b(lon|lng|long|länge|längengrad)\b/,
  ],
  [/^y$/, /^x$/],
  [/^(point y|y ?coord\w*|coord\w* y)$/, /^(point x|x ?coord\w*|coord\w* x)$/],
  [/\bnorthing\b|^hochwert$|^utm [ny]$/, /\beasting\b|^rechtswert$|^utm [ex]$/],
];
/** Named after a coordinate, but about its quality or change. */
const ABOUT_A_COORDINATE =
  /\b(err|acc|sigma|std|sd|dev|var|rms|uncert|unc|precis|resol|delta|diff|offset|shift|resid|span|vel|speed|rate)(ors?|uracy|dev|iation|iance|ainty|ion|ution|erence|ual|ocity|e)?\b/;
const MOST_CANDIDATES = 8;

export const REGION_NAMES: Record<RegionType, RegExp> = {
  zip: /zip|zcta|postal/,
  state: /state|postal|usps|fips|\bst\b/,
  country: /countr|\b(nation|iso)/,
};

/** The latitude and longitude columns that the names allow, the likeliest first. */
export const coordinatePairs = (columns: string[]): string[][] => {
  const named = columns
    .map(column => ({column, words: wordsOf(column)}))
    .filter(({words}) => !ABOUT_A_COORDINATE.test(words));
  return COORDINATE_NAMES.flatMap(names => {
    const [lats, lons] = names.map((name, axis) =>
      named
        .filter(({words}) => name.test(words) && !names[1 - axis].test(words))
        .slice(0, MOST_CANDIDATES)
        .map(({column, words}) => ({column, rest: words.replace(name, '')})),
    );
    const pairs = lats.flatMap(lat => lons.map(lon => [lat, lon]));
    // start_lat goes with start_lon, wherever end_lon stands.
    return [
      ...pairs.filter(([lat, lon]) => lat.rest === lon.rest),
      ...pairs.filter(([lat, lon]) => lat.rest !== lon.rest),
    ].map(pair => pair.map(({column}) => column));
  });
};

/** Names blank columns by position, and numbers the repeated ones. */
export const distinctNames = (header: string[]): string[] => {
  // An object cannot hold an attribute of this name.
  const uses = new Map([['__proto__', 1]]);
  return header.map((cell, index) => {
    let name = cell.replace(/\s+/g, ' ') || `Column ${index + 1}`;
    for (let count; (count = uses.get(name)); name += ` (${count + 1})`) {
      uses.set(name, count + 1);
    }
    uses.set(name, 1);
    return name;
  });
};
