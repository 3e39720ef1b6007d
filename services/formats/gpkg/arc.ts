import type {Position} from 'geojson';

const FULL_TURN = 2 * Math.PI;
const STEP = FULL_TURN / 90;

/** Points along the circle from `a` through `b` to `c`, leaving out `a`. */
const arc = (a: Position, b: Position, c: Position): Position[] => {
  const [bx, by, cx, cy] = [b[0] - a[0], b[1] - a[1], c[0] - a[0], c[1] - a[1]];
  const [b2, c2] = [bx * bx + by * by, cx * cx + cy * cy];
  const cross = 2 * (bx * cy - by * cx);
  const isCircle = c2 === 0;
  if (!isCircle && !(Math.abs(cross) > 1e-9 * c2)) {
    return [b, c];
  }
  // The centre, as seen from `a`.
  const x = isCircle ? bx / 2 : (cy * b2 - by * c2) / cross;
  const y = isCircle ? by / 2 : (bx * c2 - cx * b2) / cross;
  const radius = Math.hypot(x, y);
  const from = Math.atan2(-y, -x);
  const direction = cross < 0 ? -1 : 1;
  const turned = direction * (Math.atan2(cy - y, cx - x) - from);
  const sweep = isCircle ? FULL_TURN : (turned + FULL_TURN) % FULL_TURN;
  const steps = Math.ceil(sweep / STEP);
  const between = Array.from({length: steps - 1}, (_, i) => {
    const angle = from + (direction * sweep * (i + 1)) / steps;
    return [
      a[0] + x + radius * Math.cos(angle),
      a[1] + y + radius * Math.sin(angle),
    ];
  });
  return [...between, c];
};

/** A circular string as a line with a vertex at least every four degrees. */
export const arcsToLine = (points: Position[]): Position[] => {
  const line = points.slice(0, 1);
  for (let i = 2; i < points.length; i += 2) {
    line.push(...arc(points[i - 2], points[i - 1], points[i]));
  }
  return line;
};
