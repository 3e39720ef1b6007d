import type {Geometry} from 'geojson';
import isoCodes from 'i18n-iso-countries/codes.json';
import english from 'i18n-iso-countries/langs/en.json';
import deburr from 'lodash.deburr';
import regions from '../../../fixtures/regions.json';
import {boundariesIn} from './boundaries';

type RegionFinder = (value: string) => Geometry | undefined;

/** "Korea, South" and "south korea" give one key, and so do 004 and 4. */
const keyOf = (name: string): string => {
  const words = deburr(name)
    .toLowerCase()
    .replace(/\bst\b\.?/g, 'saint ')
    .replace(/['’]|\.(?!\d)|^0+/g, '')
    .split(/[\s,()&_/–-]+/)
    .filter(Boolean);
  // On its own, AND is Andorra.
  return words
    .filter(word => words.length === 1 || !/^(the|of|and)$/.test(word))
    .sort()
    .join(' ');
};

const createIndex = () => {
  const shapes = new Map<string, Geometry>();
  return {
    find: (name: string) => shapes.get(keyOf(name)),
    add: (geometry: Geometry | undefined, names: string[]) =>
      names.forEach(
        name => geometry && name && shapes.set(keyOf(name), geometry),
      ),
  };
};

const loadCountries = async (): Promise<RegionFinder> => {
  const atlas = await import('world-atlas/countries-50m.json');
  const {find, add} = createIndex();
  for (const {id, name, geometry} of boundariesIn(atlas.default, 'countries')) {
    // A territory may repeat the number of its country.
    add(geometry, find(id) ? [name] : [name, id]);
  }
  // These are too small for the atlas, or drawn there as part of another country.
  for (const [code, coordinates] of Object.entries(regions.countryPoints)) {
    add({type: 'Point', coordinates}, [code]);
  }
  const namesByCode: Record<string, string | string[]> = english.countries;
  for (const [alpha2, alpha3, number] of isoCodes) {
    const names = [namesByCode[alpha2]].flat();
    add(find(alpha2) ?? find(number) ?? find(names[0]), [
      alpha2,
      alpha3,
      number,
      ...names,
    ]);
  }
  for (const [code, aliases] of Object.entries(regions.countryAliases)) {
    add(find(code), aliases);
  }
  return find;
};

const loadStates = async (): Promise<RegionFinder> => {
  const atlas = await import('us-atlas/states-10m.json');
  const {find, add} = createIndex();
  for (const {id, name, geometry} of boundariesIn(atlas.default, 'states')) {
    add(geometry, [id, name]);
  }
  for (const [name, id] of Object.entries(regions.stateIds)) {
    add(find(id), [name, `US-${name}`]);
  }
  return find;
};

const LOADERS = {country: loadCountries, state: loadStates};
const finders: Partial<Record<keyof typeof LOADERS, Promise<RegionFinder>>> =
  {};

/** Finds a boundary by name, common alias or code. Each table loads once. */
export const regionFinder = (
  type: keyof typeof LOADERS,
): Promise<RegionFinder> => (finders[type] ??= LOADERS[type]());
