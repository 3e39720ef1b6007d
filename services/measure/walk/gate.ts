import {
  isSmooth,
  isWithinReach,
  secondsBetween,
  speedBetween,
  type WalkFix,
} from './motion';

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

/** A fix from long before the rest vouches for nothing, nor does one from the warm-up. */
const withoutOutdated = (
  {trusted, usualIntervalS}: Gate,
  fixes: WalkFix[],
): WalkFix[] => {
  const [newest, previous = newest] = [...fixes].reverse();
  const oldestS =
    3 *
    fixes.length *
    Math.max(usualIntervalS, secondsBetween(previous, newest));
  const poorestM = trusted
    ? Infinity
    : Math.max(SETTLED_ACCURACY_M, 1.3 * newest.accuracyM);
  return fixes.filter(
    fix => fix.accuracyM <= poorestM && secondsBetween(fix, newest) <= oldestS,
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
  const doubted = withoutOutdated(gate, run);
  const isBelieved =
    doubted.length >= FIXES_TO_BELIEVE ||
    (doubted.length >= FEWEST_TO_BELIEVE &&
      secondsBetween(doubted[0], fix) >= SECONDS_TO_BELIEVE);
  return isBelieved && (gate.trusted || !mayYetSettle(doubted, fix))
    ? believeDoubted({...gate, doubted})
    : {gate: {...gate, doubted}, passed: []};
};

/** Much worse than the fixes before. If that lasts, as on entering a wood, it has to do. */
const isPassingLapse = (
  {trusted, usualAccuracyM}: Gate,
  fix: WalkFix,
): boolean =>
  trusted !== null &&
  fix.accuracyM > Math.max(GOOD_ACCURACY_M, 2.5 * usualAccuracyM) &&
  secondsBetween(trusted, fix) < SECONDS_TO_BELIEVE;

const eased = (usual: number, latest: number): number =>
  usual + (latest - usual) / 8;

/**
 * Passes a fix that follows on from the last. Any other waits until more agree
 * with it, so a jump is dropped, and a fast start or a wrong first fix is not.
 */
export const judgeFix = (gate: Gate, fix: WalkFix): Verdict => {
  if (fix.accuracyM > WORST_ACCURACY_M || isPassingLapse(gate, fix)) {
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
      usualAccuracyM: Math.max(
        eased(gate.usualAccuracyM, fix.accuracyM),
        fix.accuracyM / 1.5,
      ),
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
