import {geoJSONToWkt} from 'betterknown';
import type {Geometry} from 'geojson';
import type {Layer} from '../../models/layer';
import {coordinatePairs, distinctNames} from '../formats/csv/columnNames';
import type {RowSource} from '../storage/features';

/** A longer cell spills into the next rows in a spreadsheet. */
const LONGEST_CELL = 32_000;

interface PlaceColumns {
  names: string[];
  cellsOf(geometry: string): unknown[];
}

/** The columns that let a layer's CSV be mapped again. A CSV has its own. */
export const placeColumns = async (
  {kind, facts}: Layer,
  forEachBatch: RowSource,
): Promise<PlaceColumns> => {
  let hasPoints = false;
  let longestShape = 0;
  if (facts.format !== 'CSV' && kind !== 'measurement') {
    await forEachBatch(async rows =>
      rows.forEach(({geometry}) => {
        if (geometry.startsWith('{"type":"Point"')) {
          hasPoints = true;
        } else if (geometry !== 'null') {
          longestShape = Math.max(longestShape, geometry.length);
        }
      }),
    );
  }
  const hasShapes = longestShape > 0 && longestShape <= LONGEST_CELL;
  const fields = facts.fields.map(({name}) => name);
  const prefix = coordinatePairs(fields).length > 0 ? 'geometry ' : '';
  return {
    names: distinctNames([
      ...fields,
      ...(hasPoints ? [`${prefix}latitude`, `${prefix}longitude`] : []),
      ...(hasShapes ? ['WKT'] : []),
    ]).slice(fields.length),
    cellsOf: text => {
      const geometry: Geometry | null =
        hasPoints || hasShapes ? JSON.parse(text) : null;
      const [lon, lat] = geometry?.type === 'Point' ? geometry.coordinates : [];
      return [
        ...(hasPoints ? [lat, lon] : []),
        ...(hasShapes ? [geometry && geoJSONToWkt(geometry)] : []),
      ];
    },
  };
};
