import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';
import {emptyRange, widen} from '../../utils/range';

/** In degrees. */
const CROSSING_STEP = 300;
const TALL = 30;

/** Lets longitudes run past 180, so that every edge goes the short way. */
export const unwrap = (line: Position[]): Position[] => {
  let previous = line[0]?.[0];
  return line.map(position => {
    const turns = Math.round((previous - position[0]) / 360);
    previous = position[0] + 360 * turns;
    return turns ? [previous, ...position.slice(1)] : position;
  });
};

const longestStep = (line: Position[]): number => {
  let longest = 0;
  for (let index = 1; index < line.length; index++) {
    const step = line[index][0] - line[index - 1][0];
    if (step > longest || -step > longest) {
      longest = Math.abs(step);
    }
  }
  return longest;
};

/**
 * Unwraps a line that crosses the date line. One that goes round the world, or
 * a ring round a pole, is left as it is.
 */
export const shortWay = (line: Position[]): Position[] => {
  if (
    longestStep(line) <= 180 ||
    line.some(([lon]) => !(Math.abs(lon) <= 180)) ||
    line.every(([lon]) => Math.abs(lon) === 180)
  ) {
    return line;
  }
  const unwrapped = unwrap(line);
  const fits = unwrapped.every(
    ([lon]) => Math.abs(lon) <= 360 && Math.abs(lon - line[0][0]) < 359.999,
  );
  return fits ? unwrapped : line;
};

const spanOf = (ring: Position[], axis: number): number => {
  const range = emptyRange();
  ring.forEach(position => widen(range, position[axis]));
  return range.max - range.min;
};

/**
 * An edge of over 180° is more often the side of a wide box than a crossing. It
 * crosses only if both ends are near the date line, and the shape is not then a
 * tall sliver, as a box from -179 to 179 round the tropics would be.
 */
export const shortWayPolygon = (rings: Position[][]): Position[][] => {
  if (longestStep(rings[0] ?? []) <= CROSSING_STEP) {
    return rings;
  }
  const [outline, ...holes] = rings.map(shortWay);
  const isSliver = spanOf(outline, 1) > Math.max(TALL, 2 * spanOf(outline, 0));
  return isSliver || outline === rings[0]
    ? rings
    : [outline, ...holes.map(hole => unwrap([outline[0], ...hole]).slice(1))];
};

/** The parts of a path, none of which crosses 180°. */
export const cutLine = (path: LonLat[]): LonLat[][] => {
  let whole = 1;
  while (
    whole < path.length &&
    Math.abs(path[whole][0] - path[whole - 1][0]) <= 180
  ) {
    whole++;
  }
  let part = path.slice(0, whole);
  const parts = [part];
  for (let index = whole; index < path.length; index++) {
    const from = part[part.length - 1];
    const to = path[index];
    if (Math.abs(to[0] - from[0]) <= 180) {
      part.push(to);
    } else if (Math.abs(to[0]) === 180) {
      part.push([-to[0], to[1]]);
    } else {
      const side = 180 * Math.sign(from[0]);
      const share = (side - from[0]) / (to[0] + 2 * side - from[0]);
      const lat = from[1] + share * (to[1] - from[1]);
      if (share > 0) {
        part.push([side, lat]);
      }
      part = [[-side, lat], to];
      parts.push(part);
    }
  }
  return parts.filter(({length}) => length > 1);
};
