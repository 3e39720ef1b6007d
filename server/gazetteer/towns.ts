import type {LonLat} from '../../models/geo';
import {readTable} from './table';

export interface Town {
  name: string;
  key: string;
  /** GeoNames' feature code: PPLC is a capital, PPLX a part of a town. */
  kind: string;
  /** The code of its district, province or country. */
  area: string;
  population: number;
  position: LonLat;
}

export const towns: Town[] = readTable().towns.map(
  ([name, key, kind, area, population, lon, lat]) => ({
    name,
    key,
    kind,
    area,
    population,
    position: [lon, lat],
  }),
);
