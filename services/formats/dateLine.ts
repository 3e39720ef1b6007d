import type {Position} from 'geojson';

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
