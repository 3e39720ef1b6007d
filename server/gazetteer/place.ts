import type {Place} from '../../models/backend';
import type {Extent, LonLat} from '../../models/geo';
import {RADIANS} from '../../services/geometry/sphere';

const KM_PER_DEGREE = 111.2;

const rounded = (degrees: number): number => Number(degrees.toFixed(6));

export const placeIn = (
  name: string,
  [lon, lat]: LonLat,
  bbox: Extent,
): Place => ({
  name,
  lat: rounded(lat),
  lon: rounded(lon),
  bbox: bbox.map(rounded) as Extent,
});

export const placeAround = (
  name: string,
  centre: LonLat,
  radiusKm: number,
): Place => {
  const [lon, lat] = centre;
  const up = radiusKm / KM_PER_DEGREE;
  const across = up / Math.cos(lat * RADIANS);
  return placeIn(name, centre, [
    lon - across,
    lat - up,
    lon + across,
    lat + up,
  ]);
};
