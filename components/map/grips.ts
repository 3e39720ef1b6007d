import type {ScreenPoint} from '../../models/geo';
import type {Handle} from '../../models/measurement';

/** A handle, with its place on the screen. */
export interface Grip {
  handle: Handle;
  point: ScreenPoint;
}

export const pointsBetween = (a: ScreenPoint, b: ScreenPoint): number =>
  Math.hypot(a[0] - b[0], a[1] - b[1]);

export const gripAt = (
  grips: Grip[],
  point: ScreenPoint,
  reach: number,
): Grip | undefined =>
  grips
    .filter(grip => pointsBetween(grip.point, point) <= reach)
    .sort(
      (a, b) => pointsBetween(a.point, point) - pointsBetween(b.point, point),
    )[0];
