import type {LonLat} from '../../models/geo';
import {fixed} from '../../utils/numbers';
import {toUtm} from './utm';

export const formatLatLon = ([lon, lat]: LonLat): string =>
  `${fixed(lat, 6)}, ${fixed(lon, 6)}`;

export const formatUtm = ([lon, lat]: LonLat): string => {
  // Rounded first, so that the engine's -1e-14 on the equator is not "south".
  const utm = toUtm([Number(fixed(lon, 9)), Number(fixed(lat, 9))]);
  return utm
    ? `UTM ${utm.zone}${utm.isSouth ? 'S' : 'N'} ${fixed(utm.easting, 0)} E ${fixed(utm.northing, 0)} N`
    : 'UTM n/a';
};
