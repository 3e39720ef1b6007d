import type {ByteSource} from '../../models/bytes';
import {parseTime} from '../../services/attributes/parseTime';
import {readLayout} from '../../services/formats/csv/layout';
import {forEachRows} from '../../services/formats/csv/rows';
import {decimalOf} from '../../services/formats/numbers';
import type {ReadContext} from '../../services/formats/types';
import {
  ACCURACY_NAME,
  trackPoint,
  trackPoints,
  type TrackPoint,
} from '../../services/measure/walk/track';
import {forEachFeature} from './features';

const COLUMNS = [/^(lon|lng)/i, /^lat/i, ACCURACY_NAME, /time/i];
/** As seconds this would be past the year 5000. */
const LEAST_MILLISECONDS = 1e11;

const numberIn = (cell: string): number => decimalOf(cell.replace(',', '.'));

const timeIn = (cell: string): number => {
  const number = numberIn(cell);
  return Number.isNaN(number)
    ? parseTime(cell)
    : number * (number < LEAST_MILLISECONDS ? 1000 : 1);
};

const pointsOfTable = async (file: ByteSource): Promise<TrackPoint[]> => {
  const {columns, delimiter, firstRow} = await readLayout(file);
  const wanted = COLUMNS.map(pattern =>
    columns.findIndex(name => pattern.test(name)),
  );
  if (wanted.slice(0, 2).includes(-1)) {
    throw new Error(
      `${file.name} needs the columns time, lat, lon and accuracy.`,
    );
  }
  const points: TrackPoint[] = [];
  await forEachRows(file, delimiter, async rows => {
    for (const {number, cells} of rows.filter(row => row.number >= firstRow)) {
      const [x, y, accuracy, time] = wanted.map(column => cells[column] ?? '');
      const [lon, lat] = [x, y].map(numberIn);
      if (Math.abs(lon) <= 180 && Math.abs(lat) <= 90) {
        points.push(trackPoint([lon, lat], numberIn(accuracy), timeIn(time)));
      } else {
        console.error(
          `Row ${number} of ${file.name} has no position, and was skipped.`,
        );
      }
    }
  });
  return points;
};

/** A CSV's fixes, or the points of the longest track in any other file. */
export const pointsOfWalk = async (
  file: ByteSource,
  context: ReadContext,
): Promise<TrackPoint[]> => {
  if (/\.(csv|tsv|txt)$/i.test(file.name)) {
    return pointsOfTable(file);
  }
  const tracks: TrackPoint[][] = [];
  await forEachFeature(file, context, feature => {
    const points = trackPoints(feature);
    if (points) {
      tracks.push(points);
    }
  });
  if (tracks.length > 1) {
    console.error(
      `${file.name} has ${tracks.length} tracks; the one with most points was measured.`,
    );
  }
  return tracks.sort((a, b) => b.length - a.length)[0] ?? [];
};
