import {distance, type Point} from '../../geometry/localPlane';

export interface Line {
  centre: Point;
  /** A unit vector, the way that the path runs. */
  direction: Point;
  lengthM: number;
}

/** Least-squares lines through any part of a path, each at a constant cost. */
export interface LineFitter {
  line(from: number, to: number): Line;
  /** The squared distance to that line, summed along the part, in m³. */
  misfit(from: number, to: number): number;
}

/** Every metre of the path counts alike, however many fixes it has. */
export const lineFitter = (path: Point[]): LineFitter => {
  const totals = [{m: 0, x: 0, y: 0, xx: 0, xy: 0, yy: 0}];
  for (let at = 1; at < path.length; at++) {
    const a = path[at - 1];
    const b = path[at];
    const sum = totals[at - 1];
    const m = distance(a, b);
    const x = (a.x + b.x) / 2;
    const y = (a.y + b.y) / 2;
    totals.push({
      m: sum.m + m,
      x: sum.x + m * x,
      y: sum.y + m * y,
      xx: sum.xx + m * (x * x + ((b.x - a.x) * (b.x - a.x)) / 12),
      xy: sum.xy + m * (x * y + ((b.x - a.x) * (b.y - a.y)) / 12),
      yy: sum.yy + m * (y * y + ((b.y - a.y) * (b.y - a.y)) / 12),
    });
  }

  const spreadOf = (from: number, to: number) => {
    const a = totals[from];
    const b = totals[to];
    const m = b.m - a.m;
    const x = m > 1e-3 ? (b.x - a.x) / m : path[from].x;
    const y = m > 1e-3 ? (b.y - a.y) / m : path[from].y;
    return {
      m,
      x,
      y,
      xx: b.xx - a.xx - m * x * x,
      xy: b.xy - a.xy - m * x * y,
      yy: b.yy - a.yy - m * y * y,
    };
  };

  return {
    line: (from, to) => {
      const {m, x, y, xx, xy, yy} = spreadOf(from, to);
      const axis = Math.atan2(2 * xy, xx - yy) / 2;
      const chord = Math.atan2(
        path[to].y - path[from].y,
        path[to].x - path[from].x,
      );
      const angle = Math.cos(axis - chord) < 0 ? axis + Math.PI : axis;
      return {
        centre: {x, y},
        direction: {x: Math.cos(angle), y: Math.sin(angle)},
        lengthM: m,
      };
    },
    misfit: (from, to) => {
      const {xx, xy, yy} = spreadOf(from, to);
      return (xx + yy - Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy)) / 2;
    },
  };
};

const alongLine = ({centre, direction}: Line, metres: number): Point => ({
  x: centre.x + direction.x * metres,
  y: centre.y + direction.y * metres,
});

export const footOn = (line: Line, {x, y}: Point): Point =>
  alongLine(
    line,
    (x - line.centre.x) * line.direction.x +
      (y - line.centre.y) * line.direction.y,
  );

/** Not finite where the lines are parallel. */
export const meetingOf = (a: Line, {centre, direction}: Line): Point =>
  alongLine(
    a,
    ((centre.x - a.centre.x) * direction.y -
      (centre.y - a.centre.y) * direction.x) /
      (a.direction.x * direction.y - a.direction.y * direction.x),
  );
