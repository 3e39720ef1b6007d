import type {Position} from 'geojson';
import type {Conversion} from './conversions';
import {baseCodeOf, crsCode, isWkt, WGS84} from './crsCode';
import {knownSystem} from './crsTable';

type Converter = (position: Position) => Position;

const conversionOf = async (
  crs: string,
  notes: string[],
): Promise<Conversion> => {
  const name = ((isWkt(crs) && /"([^"]+)"/.exec(crs)?.[1]) || crs).slice(
    0,
    100,
  );
  const unknown = `The coordinate system "${name}" is not supported.`;
  const note = `No datum shift from ${name} to WGS84 is known for this area. On an old datum, that can misplace features by hundreds of metres.`;
  const onUnshifted = () => notes.includes(note) || notes.push(note);
  const {knownConversion, wktConversion} = await import('./conversions');
  if (isWkt(crs)) {
    const base = await knownSystem(baseCodeOf(crs));
    try {
      return wktConversion(crs, base, onUnshifted);
    } catch {
      throw new Error(unknown);
    }
  }
  const system = await knownSystem(crsCode(crs));
  if (!system) {
    throw new Error(unknown);
  }
  return knownConversion(system, onUnshifted);
};

const converter =
  (way: keyof Conversion) =>
  async (crs: string, notes: string[] = []): Promise<Converter> => {
    if (crsCode(crs) === WGS84) {
      return position => position;
    }
    const convert = (await conversionOf(crs, notes))[way];
    return ([x, y, ...height]) => {
      try {
        return [...convert([x, y]), ...height];
      } catch {
        // proj4 throws on a point off the map; the caller's checks refuse NaN.
        return [NaN, NaN];
      }
    };
  };

/**
 * `crs` is a code or WKT. The converter takes x and y in the order of GIS files,
 * and adds to `notes` once it has placed a point with no datum shift.
 */
export const toWgs84 = converter('forward');

export const fromWgs84 = converter('inverse');
