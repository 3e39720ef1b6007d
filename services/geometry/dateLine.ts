import type {Position} from 'geojson';
import type {LonLat} from '../../models/geo';

/** Lets longitudes run past 180, so that every edge goes the short way. */
export const unwrap = (line: Position[]): Position[] => {
  let previous = line[0]?.[0];
  return line.map(position => {
    const turns = Math.round((previous - position[0]) / 360);
    previous = position[0] + 360 * turns;
    return turns ? [previous, ...position.slice(1)] : position;
  });
};

/**
 * Unwraps a line that crosses the date line. One that goes round the world, or
 * a ring round a pole, is left as it is.
 */
export const shortWay = (line: Position[]): Position[] => {
  const crosses = line.some(
    (position, i) =>
      i > 0 && Math.abs(position[0] - line[i - 1][0]) % 360 > 180,
  );
  if (!crosses || line.some(([lon]) => !(Math.abs(lon) <= 180))) {
    return line;
  }
  const unwrapped = unwrap(line);
  const fits = unwrapped.every(
    ([lon]) => Math.abs(lon) <= 360 && Math.abs(lon - line[0][0]) < 359.999,
  );
  return fits ? unwrapped : line;
};

/** The parts of a path, none of which crosses 180°. */
export const cutLine = (path: LonLat[]): LonLat[][] => {
  let part = path.slice(0, 1);
  const parts = [part];
  for (let index = 1; index < path.length; index++) {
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
