import type {Geometry} from 'geojson';
import type {CsvChoice} from '../../../models/csvMapping';
import {coordinateOf} from './columnTypes';
import {regionFinder} from './regions';
import {zipOf} from './zips';
import type {ZipBook} from './zips';

/** Gives a row's geometry, or the reason why it has none. */
type Placer = (cells: string[]) => Geometry | string;

const shown = (cell: string): string => `"${cell.slice(0, 60)}"`;

const degrees = (label: string, limit: number, cell = ''): number | string => {
  const value = coordinateOf(cell);
  if (Math.abs(value) <= limit) {
    return value;
  }
  if (cell === '') {
    return `${label} is blank`;
  }
  return `${label} ${shown(cell)} is ${Number.isNaN(value) ? 'not a number' : `outside -${limit} to ${limit}`}`;
};

const byCoordinates =
  (latIndex: number, lonIndex: number): Placer =>
  cells => {
    const lat = degrees('Latitude', 90, cells[latIndex]);
    const lon = degrees('Longitude', 180, cells[lonIndex]);
    if (typeof lat === 'string') {
      return lat;
    }
    return typeof lon === 'string'
      ? lon
      : {type: 'Point', coordinates: [lon, lat]};
  };

const byZip =
  (index: number, zips: ZipBook): Placer =>
  ({[index]: cell = ''}) => {
    const code = zipOf(cell);
    if (!code) {
      return cell
        ? `${shown(cell)} is not a zip code`
        : 'The zip code is blank';
    }
    return zips.pointOf(code) ?? `Zip code ${code} was not found`;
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

/** `lookUpZips` fills the zip book from the column with the given index. */
export const createPlacer = async (
  {latCol, lonCol, regionField, regionType}: CsvChoice,
  columns: string[],
  lookUpZips: (index: number) => Promise<ZipBook>,
): Promise<Placer> => {
  const [lat, lon, region] = [latCol, lonCol, regionField].map(name =>
    columns.indexOf(name ?? ''),
  );
  let place: Placer;
  if (lat >= 0 && lon >= 0) {
    place = byCoordinates(lat, lon);
  } else if (region < 0 || !regionType) {
    throw new Error(
      'Choose the latitude and longitude columns, or a region field and its type.',
    );
  } else if (regionType === 'zip') {
    place = byZip(region, await lookUpZips(region));
  } else {
    place = await byRegion(region, regionType);
  }
  // An unquoted separator shifts the cells, so they cannot be trusted.
  return cells =>
    cells.length > columns.length
      ? `It has ${cells.length} values, and the header has ${columns.length}`
      : place(cells);
};
