import type {LonLat} from '../../../models/geo';
import {
  ORIGIN,
  distance,
  localPlane,
  metresBetween,
} from '../../geometry/localPlane';

export interface WalkFix {
  position: LonLat;
  accuracyM: number;
  /** Milliseconds since 1970. */
  time: number;
}

const BRISK_PACE = 2;
/** In metres a second squared. */
const HARD_BRAKING = 4;
const SHORT_S = 6;
const LONG_S = 20;
const MOST_RECENT = 64;

export const apart = (from: WalkFix, to: WalkFix): number =>
  metresBetween(from.position, to.position);

/** With the one fix before them, so that sparse fixes still span the time. */
const lastSeconds = (fixes: WalkFix[], seconds: number): WalkFix[] => {
  const last = fixes[fixes.length - 1];
  return fixes.filter(
    (_, at) => secondsBetween(fixes[at + 1] ?? last, last) < seconds,
  );
};

/** At least 1, since devices repeat a time or deliver fixes in bursts. */
export const secondsBetween = (from: WalkFix, to: WalkFix): number =>
  Math.max(1, (to.time - from.time) / 1000);

export const speedBetween = (from: WalkFix, to: WalkFix): number =>
  apart(from, to) / secondsBetween(from, to);

const slackOf = (...fixes: WalkFix[]): number =>
  3 + Math.min(...fixes.map(fix => fix.accuracyM));

export const isWithinReach = (
  from: WalkFix,
  to: WalkFix,
  speed: number,
  seconds: number,
): boolean =>
  apart(from, to) <=
  Math.max(BRISK_PACE, 1.5 * speed) * seconds + slackOf(from, to);

export const isSmooth = (
  before: WalkFix,
  middle: WalkFix,
  next: WalkFix,
): boolean => {
  const {toPoint} = localPlane(middle.position);
  const {x, y} = toPoint(before.position);
  const seconds = secondsBetween(middle, next);
  const onward = -seconds / secondsBetween(before, middle);
  return (
    distance({x: x * onward, y: y * onward}, toPoint(next.position)) <=
    HARD_BRAKING * seconds ** 2 + slackOf(before, middle, next)
  );
};

/** Drift grows with the root of the time, and a walker's distance with the time itself. */
export const isMoving = (recent: WalkFix[]): boolean => {
  const last = recent[recent.length - 1];
  const {toPoint} = localPlane(last.position);
  const drifts = (seconds: number): number =>
    Math.max(
      ...lastSeconds(recent, seconds).map(fix =>
        distance(ORIGIN, toPoint(fix.position)),
      ),
    ) /
    (Math.sqrt(seconds) * Math.min(1.7, 0.7 + last.accuracyM / 6));
  const lately = drifts(SHORT_S);
  return lately > 1 || (lately > 0.5 && drifts(LONG_S) > 1);
};

/** What `isMoving` needs of the fixes so far. */
export const recentOf = (fixes: WalkFix[]): WalkFix[] =>
  lastSeconds(fixes, LONG_S).slice(-MOST_RECENT);
