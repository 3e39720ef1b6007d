import proj4 from 'proj4';
import type {KnownSystem, Shift} from './crsTable';

/** `forward` leads towards WGS84, and `inverse` away from it. */
export type Conversion = Record<
  'forward' | 'inverse',
  (xy: number[]) => number[]
>;

/** Data often runs a little past the area for which a shift was made. */
const MARGIN_DEGREES = 0.1;
/** Datums on these ellipsoids are nearly all within a metre or two of WGS84. */
const MODERN_ELLIPSOID = /6378137(\.0*)?,\s*298\.2572/;

/** To degrees from Greenwich. A definition with no datum gets no shift. */
export const unproject = (definition: string): Conversion => {
  const {forward, inverse} = proj4(definition, 'WGS84');
  // WKT may also name northing first, an order that files do not follow.
  const followsAxes = /\+axis=|AXIS\["[^"]*",\s*west/i.test(definition);
  return {
    forward: xy => forward(xy, followsAxes),
    inverse: lonLat => inverse(lonLat, followsAxes),
  };
};

const covers = (
  [west, south, east, north]: Shift,
  [lon, lat]: number[],
  margin: number,
): boolean =>
  lat >= south - margin &&
  lat <= north + margin &&
  (lon - west + margin + 720) % 360 <=
    east - west + (east < west ? 360 : 0) + 2 * margin;

const withShifts = (
  grid: Conversion,
  {ellipsoid, shifts}: KnownSystem,
  onUnshifted: () => void,
): Conversion => {
  const helmerts: Record<string, Conversion> = {};

  /** As PROJ does, takes the most accurate shift that covers the point. */
  const shifted = (lonLat: number[], way: keyof Conversion) => {
    const values = (shifts.find(shift => covers(shift, lonLat, 0)) ??
      shifts.find(shift => covers(shift, lonLat, MARGIN_DEGREES)))?.[4];
    if (!values) {
      onUnshifted();
    }
    if (!values || values === '0,0,0') {
      return lonLat;
    }
    helmerts[values] ??= unproject(
      `+proj=longlat ${ellipsoid} +towgs84=${values}`,
    );
    return helmerts[values][way](lonLat);
  };

  return {
    forward: xy => shifted(grid.forward(xy), 'forward'),
    inverse: lonLat => grid.inverse(shifted(lonLat, 'inverse')),
  };
};

export const knownConversion = (
  system: KnownSystem,
  onUnshifted: () => void,
): Conversion =>
  withShifts(
    unproject(`${system.ellipsoid} ${system.projection}`),
    system,
    onUnshifted,
  );

/** GDAL writes no shift into WKT, so that of its `base` system serves. */
export const wktConversion = (
  wkt: string,
  base: KnownSystem | undefined,
  onUnshifted: () => void,
): Conversion => {
  const grid = unproject(wkt);
  if ('datum_params' in new proj4.Proj(wkt).datum) {
    return grid;
  }
  if (!base && !MODERN_ELLIPSOID.test(wkt)) {
    onUnshifted();
  }
  return base ? withShifts(grid, base, onUnshifted) : grid;
};
