import iso from 'i18n-iso-countries/index';
import english from 'i18n-iso-countries/langs/en.json';
import regionCodes from '../../fixtures/regions.json';
import type {Place} from '../../models/backend';
import {outlinesOf, regionPlace, type Outline} from './outlines';
import {placeAround} from './place';
import {searchKey} from './searchKey';
import {readTable} from './table';
import {towns, type Town} from './towns';

/** A country, province or district. Its population is that of its towns. */
export interface Region {
  name: string;
  /** The search keys of its name, then of its other names and codes. */
  keys: string[];
  parent?: Region;
  population: number;
  outlines: Outline[];
  towns: Town[];
  place?: Place;
}

export type Entry = Town | Region;

const regionsByCode = new Map<string, Region>();

const addRegion = (
  code: string,
  name: string,
  keys: string[],
  outlines: Outline[],
): Region => {
  const parent = regionsByCode.get(code.replace(/\.?[^.]+$/, ''));
  const region = {name, keys, parent, outlines, population: 0, towns: []};
  regionsByCode.set(code, region);
  return region;
};

iso.registerLocale(english);
const otherNames: Record<string, string[]> = regionCodes.countryAliases;
const namesIn = (language: string) =>
  new Intl.DisplayNames([language, 'en'], {type: 'region'});
const everydayNames = namesIn('en');
const ownName = (country: string) =>
  namesIn(new Intl.Locale(`und-${country}`).maximize().baseName).of(country);
const world = outlinesOf(
  require('world-atlas/countries-50m.json'),
  'countries',
);
const worldCodes = world.map(({id, properties}) =>
  id ? iso.numericToAlpha2(id) : iso.getAlpha2Code(properties.name, 'en'),
);

export const countries = Object.entries(
  iso.getNames('en', {select: 'all'}),
).map(([code, names]) => {
  const name = everydayNames.of(code) ?? names[0];
  const keys = [
    name,
    ownName(code),
    ...names,
    ...(otherNames[code] ?? []),
    code,
    iso.alpha2ToAlpha3(code),
  ].flatMap(each => (each ? searchKey(each) : []));
  return addRegion(
    code,
    name,
    [...new Set(keys)],
    world.filter((_outline, index) => worldCodes[index] === code),
  );
});

const stateIds: Record<string, string> = regionCodes.stateIds;
const stateOutlines = outlinesOf(require('us-atlas/states-10m.json'), 'states');

export const provinces = readTable()
  .areas.map(([code, name, keys]) =>
    addRegion(
      code,
      name,
      keys,
      code.startsWith('US.')
        ? stateOutlines.filter(({id}) => id === stateIds[code.slice(3)])
        : [],
    ),
  )
  .filter(({parent}) => parent && !parent.parent);

export const parentOf = (entry: Entry): Region | undefined =>
  'area' in entry ? regionsByCode.get(entry.area) : entry.parent;

/** From the country inwards. */
export const regionsAround = (entry: Entry): Region[] => {
  const parent = parentOf(entry);
  return parent ? [...regionsAround(parent), parent] : [];
};

for (const town of towns) {
  for (let region = parentOf(town); region; region = region.parent) {
    region.population += town.population;
    region.towns.push(town);
  }
}

const keyOf = (entry: Entry) => ('key' in entry ? entry.key : entry.keys[0]);

const hasNamesake = (region: Region | undefined, entry: Entry) =>
  region?.towns.some(town => town !== entry && town.key === keyOf(entry));

/** Says no more than it takes to tell a place from others of its name. */
const fullName = (entry: Entry): string => {
  const [country, province, district] = regionsAround(entry);
  if (country && 'towns' in entry && hasNamesake(entry, entry)) {
    return `${entry.name} (region), ${country.name}`;
  }
  const within = [hasNamesake(province, entry) && district, province].filter(
    region => region && region.keys[0] !== keyOf(entry),
  );
  return [entry, ...within, country]
    .flatMap(part => (part ? part.name : []))
    .join(', ');
};

/** GeoNames gives no outline: 2 km for a village, 10 km for Paris. */
const radiusKm = ({population}: Town): number =>
  Math.max(2, Math.sqrt(population) / 150);

export const toPlace = (entry: Entry): Place =>
  'position' in entry
    ? placeAround(fullName(entry), entry.position, radiusKm(entry))
    : (entry.place ??= regionPlace(
        fullName(entry),
        entry.outlines,
        entry.towns.map(({position}) => position),
      ));
