import {wktToGeoJSON} from 'betterknown';
import type {Geometry, Position} from 'geojson';
import {wordsOf} from '../../attributes/words';
import {positionIn} from '../../coordinates/parse';
import {toWgs84} from '../../crs/toWgs84';
import {checkGeometry} from '../geometry';
import {valuesAt} from './layout';
import type {Layout} from './layout';
import {PROJECTED, shown} from './reasons';

const WKT =
  /^(?:SRID=(\d+);\s*)?(?=(?:<[^>]+>\s*)?(?:MULTI)?(?:POINT|LINESTRING|POLYGON|GEOMETRYCOLLECTION)[\sZM]*(?:\(|EMPTY))/i;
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

/** True unless a letter, or a longitude past 90°, settles the order. */
const readsEitherWay = (cells: string[]): boolean => {
  const bare = cells.filter(cell => !/[a-z]/i.test(cell));
  return (
    bare.length > 0 &&
    bare.every(cell => Math.abs(positionIn(cell)?.[0] ?? 0) <= 90)
  );
};

/** Reads a column of WKT, of GeoJSON geometries, or of positions as Type takes them. */
export const byWholePlace = async (
  layout: Layout,
  index: number,
  notes: string[],
): Promise<(cells: string[]) => Geometry | string> => {
  const {columns} = layout;
  const cells = valuesAt(layout, index);
  const converters = new Map<string | undefined, (xy: Position) => Position>();
  for (const cell of cells) {
    const code = WKT.exec(cell)?.[1];
    if (code && !converters.has(code)) {
      await toWgs84(`EPSG:${code}`, notes).then(
        converter => converters.set(code, converter),
        () => {}, // Each row of that system fails, and names it.
      );
    }
  }
  const words = wordsOf(columns[index]);
  const header = LONGITUDE_FIRST.test(words) ? 'lon,lat\n' : '';
  if (!header && !/lat/.test(words) && readsEitherWay(cells)) {
    notes.push(
      `The positions in "${columns[index]}" were read latitude first. If they are the other way round, name the column "lon_lat".`,
    );
  }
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
