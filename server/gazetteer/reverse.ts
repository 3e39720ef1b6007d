import {geoBounds, geoContains} from 'd3-geo';
import {around} from 'geokdbush';
import KDBush from 'kdbush';
import type {Place} from '../../models/backend';
import type {LonLat} from '../../models/geo';
import {countries, toPlace, type Region} from './entries';
import {towns} from './towns';

const NEAR_KM = 30;

const townIndex = new KDBush(towns.length);
towns.forEach(({position}) => townIndex.add(...position));
townIndex.finish();

const borders = countries.flatMap(country =>
  country.outlines.map(outline => ({
    country,
    outline,
    bounds: geoBounds(outline),
  })),
);

const isWithin = (
  [lon, lat]: LonLat,
  [[west, south], [east, north]]: LonLat[],
): boolean =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);

const countryAt = (point: LonLat): Region | undefined =>
  borders.find(
    ({outline, bounds}) =>
      isWithin(point, bounds) && geoContains(outline, point),
  )?.country;

export const nearestPlace = (point: LonLat): Place | undefined => {
  const [nearest] = around(townIndex, ...point, 1, NEAR_KM);
  const entry = nearest === undefined ? countryAt(point) : towns[nearest];
  return entry && toPlace(entry);
};
