import proj4, {type Converter} from 'proj4';
import type {LonLat} from '../../models/geo';

export interface UtmPosition {
  zone: number;
  isSouth: boolean;
  easting: number;
  northing: number;
}

const converters = new Map<string, Converter>();

const converterFor = (zone: number, isSouth: boolean): Converter => {
  const crs = `+proj=utm +datum=WGS84 +zone=${zone}${isSouth ? ' +south' : ''}`;
  const converter = converters.get(crs) ?? proj4(crs);
  converters.set(crs, converter);
  return converter;
};

/** Null beyond 84°N and 80°S, where UTM ends. */
export const toUtm = ([lon, lat]: LonLat): UtmPosition | null => {
  if (lat > 84 || lat < -80) {
    return null;
  }
  const zone = Math.min(60, Math.floor((lon + 180) / 6) + 1);
  const isSouth = lat < 0;
  const [easting, northing] = converterFor(zone, isSouth).forward([lon, lat]);
  return {zone, isSouth, easting, northing};
};

export const fromUtm = (utm: UtmPosition): LonLat =>
  converterFor(utm.zone, utm.isSouth).inverse<LonLat>([
    utm.easting,
    utm.northing,
  ]);
