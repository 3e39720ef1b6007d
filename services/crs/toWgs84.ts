import type {Position} from 'geojson';
import {crsCode, isWkt, WGS84} from './crsCode';
import {epsgEntry} from './epsgTable';

// The app ships no datum grids. EPSG's Helmert shifts for the same datums are
// good to a few metres, where no shift at all is off by up to 200.
const GRID_SHIFTS: [grid: RegExp, shift: string][] = [
  [/NTv2_0|CQ77|May76/, '-8,160,176'],
  [/BETA2007/, '598.1,73.7,418.2,0.202,0.045,-2.455,6.7'],
  [/OSTN15/, '446.448,-125.157,542.06,0.15,0.247,0.842,-20.489'],
  [/nzgd2k/, '59.47,-5.04,187.44,0.47,-0.1,1.024,-4.5993'],
  [/National/, '-134,-48,149'],
  [/CA7072|CA61/, '-206.05,168.28,-3.82'],
  [/NB7783/, '0,0,0'],
];

const withoutGrids = (definition: string): string =>
  definition.replace(/\+nadgrids=("[^"]*"|\S+)/, option => {
    const shift = GRID_SHIFTS.find(([grid]) => grid.test(option))?.[1];
    return shift ? `+towgs84=${shift}` : option;
  });

const unknownCrs = (crs: string): Error => {
  const name = (isWkt(crs) && /"([^"]+)"/.exec(crs)?.[1]) || crs;
  return new Error(
    `The coordinate system "${name.slice(0, 100)}" is not supported.`,
  );
};

/** `crs` is a code or WKT. The converter takes easting or longitude first. */
export const toWgs84 = async (
  crs: string,
): Promise<(xy: Position) => Position> => {
  const code = crsCode(crs);
  if (code === WGS84) {
    return xy => xy;
  }
  const proj4 = (await import('proj4')).default;
  const builtIn = proj4.defs(`EPSG:${code}`) && `EPSG:${code}`;
  const definition = isWkt(crs)
    ? crs
    : builtIn || (await epsgEntry(code))?.proj4;
  if (!definition) {
    throw unknownCrs(crs);
  }
  try {
    const {forward} = proj4(withoutGrids(definition), 'WGS84');
    return ([x, y, ...height]) =>
      // proj4 throws on these; NaN lets the caller's own checks refuse them.
      Number.isFinite(x) && Number.isFinite(y)
        ? [...forward([x, y]), ...height]
        : [NaN, NaN];
  } catch {
    throw unknownCrs(crs);
  }
};
