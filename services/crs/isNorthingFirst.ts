import {crsCode, isCrs84, isWebMercator, isWkt, WGS84} from './crsCode';
import {epsgEntry} from './epsgTable';

const NORTHING_FIRST_POLAR = [32661, 32761];

const firstAxis = (wkt: string): string | undefined =>
  /AXIS\["[^"]*",\s*(north|south|east|west)/i.exec(wkt)?.[1].toLowerCase();

/** The axis order that the CRS itself defines; false for an unknown one. */
export const isNorthingFirst = async (crs: string): Promise<boolean> => {
  if (isWkt(crs)) {
    return firstAxis(crs) === 'north';
  }
  const code = crsCode(crs);
  if (code === null || isCrs84(crs) || isWebMercator(crs)) {
    return false;
  }
  if (code === WGS84 || NORTHING_FIRST_POLAR.includes(code)) {
    return true;
  }
  const entry = await epsgEntry(code);
  if (!entry?.proj4) {
    return false;
  }
  if (!entry.wkt) {
    return entry.proj4.includes('+proj=longlat');
  }
  // The table names the axes unless northing comes first or the CRS is polar.
  const axis = firstAxis(entry.wkt);
  const isPolar = /\+proj=(stere|laea) \+lat_0=-?90 /.test(entry.proj4);
  return axis ? axis === 'north' : !isPolar;
};
