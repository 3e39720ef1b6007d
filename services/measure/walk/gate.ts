import type {LonLat} from '../../../models/geo';
import {distance, localPlane, metresBetween} from '../../geometry/localPlane';

export interface WalkFix {
  position: LonLat;
  accuracyM: number;
  /** Milliseconds since 1970. */
  time: number;
}

/** What is needed to tell a good fix from a bad one. */
export interface Gate {
  trusted: WalkFix | null;
  /** Fixes that agree with one another, but not yet with `trusted`. */
  doubted: WalkFix[];
  /** Of late, in metres a second. */
  speed: number;
  usualIntervalS: number;
  usualAccuracyM: number;
}

export interface Verdict {
  gate: Gate;
  passed: WalkFix[];
  /** What parts `passed` from the fixes before, if anything. */
  after?: 'silence' | 'jump';
}

export const SETTLED_ACCURACY_M = 6.5;
export const GOOD_ACCURACY_M = 10;
export const WORST_ACCURACY_M = 30;
const BRISK_PACE = 2;
/** In metres a second squared. */
const HARD_BRAKING = 4;
const FIXES_TO_BELIEVE = 5;
const FEWEST_TO_BELIEVE = 3;
const SECONDS_TO_BELIEVE = 8;
const LONGEST_WARM_UP_S = 15;

export const NEW_GATE: Gate = {
  trusted: null,
  doubted: [],
  speed: 0,
  usualIntervalS: 1,
  usualAccuracyM: WORST_ACCURACY_M,
};

/** At least 1, since devices repeat a time or deliver fixes in bursts. */
export const secondsBetween = (from: WalkFix, to: WalkFix): number =>
  Math.max(1, (to.time - from.time) / 1000);

const speedBetween = (from: WalkFix, to: WalkFix): number =>
  metresBetween(from.position, to.position) / secondsBetween(from, to);

const slackOf = (...fixes: WalkFix[]): number =>
  3 + Math.min(...fixes.map(fix => fix.accuracyM));

const isWithinReach = (
  from: WalkFix,
  to: WalkFix,
  speed: number,
  seconds: number,
): boolean =>
  metresBetween(from.position, to.position) <=
  Math.max(BRISK_PACE, 1.5 * speed) * seconds + slackOf(from, to);

/** A silence earns no more reach: only a walker who stood through it follows on. */
const followsOn = (
  {trusted, speed, usualIntervalS}: Gate,
  fix: WalkFix,
): boolean =>
  trusted !== null &&
  isWithinReach(
    trusted,
    fix,
    speed,
    Math.min(secondsBetween(trusted, fix), 3 + 3 * usualIntervalS),
  );

const isSmooth = (before: WalkFix, middle: WalkFix, next: WalkFix): boolean => {
  const {toPoint} = localPlane(middle.position);
  const {x, y} = toPoint(before.position);
  const seconds = secondsBetween(middle, next);
  const onward = -seconds / secondsBetween(before, middle);
  return (
    distance({x: x * onward, y: y * onward}, toPoint(next.position)) <=
    HARD_BRAKING * seconds ** 2 + slackOf(before, middle, next)
  );
};

/** A receiver that starts hands over an old fix, then some that close in. */
const warmedUp = (fixes: WalkFix[]): WalkFix[] => {
  const [newest, previous = newest] = [...fixes].reverse();
  const oldest = secondsBetween(previous, newest) * 3 * fixes.length;
  return fixes.filter(
    fix =>
      fix.accuracyM <= Math.max(SETTLED_ACCURACY_M, 1.3 * newest.accuracyM) &&
      secondsBetween(fix, newest) <= oldest,
  );
};

/** Under trees the accuracy never settles, and in some browsers it never changes. */
const mayYetSettle = (fixes: WalkFix[], newest: WalkFix): boolean =>
  newest.accuracyM > SETTLED_ACCURACY_M &&
  fixes.some(fix => fix.accuracyM !== newest.accuracyM) &&
  Math.max(fixes.length, secondsBetween(fixes[0], newest)) < LONGEST_WARM_UP_S;

const believeDoubted = (gate: Gate): Verdict => {
  const {trusted, doubted} = gate;
  const [first, second = first] = doubted;
  const [newest, previous = newest] = [...doubted].reverse();
  const speed = Math.max(gate.speed, speedBetween(first, second));
  const breakAfter = (from: WalkFix) =>
    isWithinReach(from, first, speed, secondsBetween(from, first))
      ? 'silence'
      : 'jump';
  return {
    gate: {
      trusted: newest,
      doubted: [],
      speed: speedBetween(previous, newest),
      usualIntervalS: secondsBetween(previous, newest),
      usualAccuracyM: newest.accuracyM,
    },
    passed: doubted,
    after:
      trusted && !followsOn({...gate, speed}, first)
        ? breakAfter(trusted)
        : undefined,
  };
};

const doubt = (gate: Gate, fix: WalkFix): Verdict => {
  const [middle, before] = [...gate.doubted].reverse();
  const run =
    before && !isSmooth(before, middle, fix)
      ? [middle, fix]
      : [...gate.doubted, fix];
  const doubted = gate.trusted ? run : warmedUp(run);
  const isBelieved =
    doubted.length >= FIXES_TO_BELIEVE ||
    (doubted.length >= FEWEST_TO_BELIEVE &&
      secondsBetween(doubted[0], fix) >= SECONDS_TO_BELIEVE);
  return isBelieved && (gate.trusted || !mayYetSettle(doubted, fix))
    ? believeDoubted({...gate, doubted})
    : {gate: {...gate, doubted}, passed: []};
};

const eased = (usual: number, latest: number): number =>
  usual + (latest - usual) / 8;

/**
 * Passes a fix that follows on from the last. Any other waits until more agree
 * with it, so a jump is dropped, and a fast start or a wrong first fix is not.
 */
export const judgeFix = (before: Gate, fix: WalkFix): Verdict => {
  if (fix.accuracyM > WORST_ACCURACY_M) {
    return {gate: before, passed: []};
  }
  const gate = {
    ...before,
    usualAccuracyM: eased(before.usualAccuracyM, fix.accuracyM),
  };
  if (fix.accuracyM > Math.max(GOOD_ACCURACY_M, 2.5 * before.usualAccuracyM)) {
    return {gate, passed: []};
  }
  if (!gate.trusted || fix.time < gate.trusted.time || !followsOn(gate, fix)) {
    return doubt(gate, fix);
  }
  return {
    gate: {
      ...gate,
      trusted: fix,
      doubted: [],
      speed: (gate.speed + speedBetween(gate.trusted, fix)) / 2,
      usualIntervalS: eased(
        gate.usualIntervalS,
        Math.min(secondsBetween(gate.trusted, fix), 4 * gate.usualIntervalS),
      ),
    },
    passed: [fix],
  };
};

/** The last word on the doubted fixes, when no more will come. */
export const closeGate = (gate: Gate): Verdict => {
  const {trusted, doubted} = gate;
  if (doubted.length >= FEWEST_TO_BELIEVE) {
    const verdict = believeDoubted(gate);
    return verdict.after === 'jump' ? {gate, passed: []} : verdict;
  }
  const only = trusted ? [] : doubted.slice(-1);
  return {gate, passed: only.filter(fix => fix.accuracyM <= GOOD_ACCURACY_M)};
};
