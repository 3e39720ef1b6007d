import {crsCode, isCrs84, isWkt, WGS84} from './crsCode';
import {knownSystem} from './crsTable';

const firstAxis = (wkt: string): string | undefined =>
  /AXIS\["[^"]*",\s*(north|south|east|west)/i.exec(wkt)?.[1].toLowerCase();

/** The axis order that the CRS itself defines; false for an unknown one. */
export const isNorthingFirst = async (crs: string): Promise<boolean> => {
  if (isWkt(crs)) {
    return firstAxis(crs) === 'north';
  }
  const code = crsCode(crs);
  return code === WGS84
    ? !isCrs84(crs)
    : ((await knownSystem(code))?.isNorthingFirst ?? false);
};
