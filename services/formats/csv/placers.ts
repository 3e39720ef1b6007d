import type {Geometry} from 'geojson';
import type {CsvChoice} from '../../../models/csvMapping';
import {decimalOf} from '../numbers';
import {axisReaders} from './axes';
import {withDecimalComma, withDecimalPoint} from './cellNumbers';
import type {Layout} from './layout';
import {PROJECTED, shown} from './reasons';
import {regionFinder} from './regions';
import {byWholePlace} from './wholePlace';
import {zipOf} from './zips';
import type {ZipBook} from './zips';

/** Gives a row's geometry, or the reason why it has none. */
type Placer = (cells: string[]) => Geometry | string;

const isBeyondDegrees = (cell = ''): boolean =>
  Math.abs(
    decimalOf(cell) ||
      decimalOf(withDecimalComma(cell)) ||
      decimalOf(withDecimalPoint(cell)),
  ) > 360;

/** The same column twice holds the whole position or shape. */
export const byColumns = async (
  layout: Layout,
  latCol: string,
  lonCol: string,
  notes: string[],
): Promise<Placer> => {
  const [y, x] = [latCol, lonCol].map(name => layout.columns.indexOf(name));
  if (x === y) {
    return byWholePlace(layout, x, notes);
  }
  const [latOf, lonOf] = axisReaders(layout, y, x);
  return cells => {
    const lat = latOf(cells);
    const lon = lonOf(cells);
    if (typeof lat === 'number' && typeof lon === 'number') {
      return {type: 'Point', coordinates: [lon, lat]};
    }
    return isBeyondDegrees(cells[x]) && isBeyondDegrees(cells[y])
      ? `${shown(`${cells[x]} ${cells[y]}`)} ${PROJECTED}`
      : String(typeof lat === 'string' ? lat : lon);
  };
};

const byZip =
  (index: number, zips: ZipBook): Placer =>
  ({[index]: cell = ''}) => {
    const code = zipOf(cell);
    if (!code) {
      return cell
        ? `${shown(cell)} is not a US zip code`
        : 'The zip code is blank';
    }
    return zips.pointOf(code) ?? `US zip code ${code} was not found`;
  };

const byRegion = async (
  index: number,
  type: 'country' | 'state',
): Promise<Placer> => {
  const find = await regionFinder(type);
  const found = new Map<string, Geometry>();
  return ({[index]: cell = ''}) => {
    const geometry = found.get(cell) ?? find(cell);
    if (!geometry) {
      return cell
        ? `${shown(cell)} is not a known ${type}`
        : `The ${type} is blank`;
    }
    found.set(cell, geometry);
    return geometry;
  };
};

/** `zips` must know the table's codes before a row is placed. */
export const createPlacer = async (
  {latCol, lonCol, regionField, regionType}: CsvChoice,
  layout: Layout,
  zips: ZipBook,
  notes: string[],
): Promise<Placer> => {
  const {columns} = layout;
  const [lat, lon, region] = [latCol, lonCol, regionField].map(name =>
    columns.indexOf(name ?? ''),
  );
  let place: Placer;
  if (lat >= 0 && lon >= 0) {
    place = await byColumns(layout, columns[lat], columns[lon], notes);
  } else if (region < 0 || !regionType) {
    throw new Error(
      'Choose the latitude and longitude columns, or a region field and its type.',
    );
  } else if (regionType === 'zip') {
    place = byZip(region, zips);
  } else {
    place = await byRegion(region, regionType);
  }
  // An unquoted separator shifts the cells, so they cannot be trusted.
  return cells =>
    cells.length > columns.length
      ? `It has ${cells.length} values, and the header has ${columns.length}`
      : place(cells);
};
