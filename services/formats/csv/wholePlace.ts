import {wktToGeoJSON} from 'betterknown';
import type {Geometry, Position} from 'geojson';
import {wordsOf} from '../../attributes/words';
import {positionIn} from '../../coordinates/parse';
import {toWgs84} from '../../crs/toWgs84';
import {checkGeometry} from '../geometry';
import type {Layout} from './layout';
import {PROJECTED, shown} from './reasons';

const WKT =
  /^(?:SRID=(\d+);\s*)?(?=(?:<[^>]+>\s*)?(?:MULTI)?(?:POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION)\s*[ZM]*\s*(?:\(|EMPTY))/i;
const GEOJSON = /^\{.*"(coordinates|geometries)"/s;
/** PostGIS leaves the Z out of a shape with heights. */
const UNMARKED_HEIGHTS =
  /(POINT|STRING|POLYGON) ?(?=[( ]+[^ ,()]+ [^ ,()]+ [^ ,()]+ ?[,)])/gi;
/** The library would read 12abc as 12. */
const BAD_NUMBER = /\d(?!e[+-]?\d)[a-z]|\bnan\b/i;
const LONGITUDE_FIRST = /\b(lo?ng?|longitude) ?lat|^x ?y$/;

export const isShapeText = (cell: string): boolean =>
  WKT.test(cell) || GEOJSON.test(cell);

const shapeIn = (cell: string): unknown => {
  try {
    return cell[0] === '{'
      ? JSON.parse(cell)
      : BAD_NUMBER.test(cell)
        ? null
        : wktToGeoJSON(
            cell
              .replace(WKT, '')
              .replace(/\s+/g, ' ')
              .replace(UNMARKED_HEIGHTS, '$1 Z '),
          );
  } catch {
    return null;
  }
};

/** Reads a column of WKT, of GeoJSON geometries, or of positions as Type takes them. */
export const byWholePlace = async (
  {columns, sample}: Layout,
  index: number,
  notes: string[],
): Promise<(cells: string[]) => Geometry | string> => {
  const converters = new Map<string | undefined, (xy: Position) => Position>();
  for (const {cells} of sample) {
    const code = WKT.exec(cells[index] ?? '')?.[1];
    if (code && !converters.has(code)) {
      await toWgs84(`EPSG:${code}`, notes).then(
        converter => converters.set(code, converter),
        () => {}, // Each row of that system fails, and names it.
      );
    }
  }
  const header = LONGITUDE_FIRST.test(wordsOf(columns[index]))
    ? 'lon,lat\n'
    : '';
  return ({[index]: cell = ''}) => {
    if (!cell) {
      return 'The position is blank';
    }
    if (!isShapeText(cell)) {
      const coordinates = positionIn(header + cell.replace(/^'|\s+/g, ' '));
      return coordinates
        ? {type: 'Point', coordinates}
        : `${shown(cell)} is not a latitude and longitude`;
    }
    const code = WKT.exec(cell)?.[1];
    if (code && !converters.has(code)) {
      return `Its coordinate system, EPSG:${code}, is not supported`;
    }
    const geometry = checkGeometry(shapeIn(cell), converters.get(code));
    return geometry === 'bad'
      ? `${shown(cell)} ${PROJECTED}`
      : (geometry ?? `${shown(cell)} is empty or damaged`);
  };
};
