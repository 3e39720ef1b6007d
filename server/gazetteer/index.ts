// Each table is loaded by the first request that needs it, so start-up leaves
// the processor to the page that is opening.
import type {Place} from '../../models/backend';
import type {LonLat} from '../../models/geo';

const zips = (): typeof import('./zips') => require('./zips');
const search = (): typeof import('./search') => require('./search');
const reverse = (): typeof import('./reverse') => require('./reverse');

export const findZips = (codes: string[]): Place[] =>
  [...new Set(codes)].flatMap(code => zips().zipPlace(code) ?? []);

export const findPlaces = (query: string): Place[] => {
  const zip = /\d/.test(query) && zips().zipPlace(query);
  return zip ? [zip] : search().searchByName(query);
};

export const placeAt = (point: LonLat): Place | undefined =>
  reverse().nearestPlace(point);
