import type {Vertex} from '../../../models/measurement';
import {
  GOOD_ACCURACY_M,
  NEW_GATE,
  SETTLED_ACCURACY_M,
  WORST_ACCURACY_M,
  closeGate,
  judgeFix,
  type Gate,
  type Verdict,
} from './gate';
import {
  apart,
  isMoving,
  recentOf,
  secondsBetween,
  type WalkFix,
} from './motion';

export type {WalkFix};

export interface WalkState {
  status: 'warmingUp' | 'weak' | 'standing' | 'moving';
  gate: Gate;
  /** The last fix that came, good or bad. */
  latest: WalkFix | null;
  /** The good fixes of the last few seconds. */
  recent: WalkFix[];
  /** The last vertex. A walk's first is held back until the walker leaves it. */
  anchor: WalkFix | null;
  hasBegun: boolean;
  /** The end of an interrupted stretch, which the next step hands on. */
  owed: Vertex[];
}

interface Step {
  state: WalkState;
  added: Vertex[];
}

const SAME_FIX_M = 0.01;

export const startWalk = (): WalkState => ({
  status: 'warmingUp',
  gate: NEW_GATE,
  latest: null,
  recent: [],
  anchor: null,
  hasBegun: false,
  owed: [],
});

const heldStart = ({anchor, hasBegun}: WalkState): Vertex[] =>
  anchor && !hasBegun ? [{...anchor, walked: 'start'}] : [];

/** The end of a stretch. Before a jump it is kept even at a stand, to show how sudden that was. */
const heldBack = (state: WalkState, isBeforeJump = false): Vertex[] => {
  const {anchor, recent} = state;
  const last = recent[recent.length - 1];
  return anchor &&
    (isBeforeJump || isMoving(recent)) &&
    apart(anchor, last) > SAME_FIX_M
    ? [...heldStart(state), {...last, walked: 'along'}]
    : heldStart(state);
};

const advance = (state: WalkState, fix: WalkFix): Step => {
  const recent = recentOf([...state.recent, fix]);
  const status = isMoving(recent) ? 'moving' : 'standing';
  const next: WalkState = {...state, status, recent};
  if (!state.anchor) {
    return {
      state: {...next, anchor: fix},
      added: state.hasBegun ? [{...fix, walked: 'gap'}] : [],
    };
  }
  // Someone who creeps through a thicket still gets further than drift does.
  const spacingM =
    status === 'moving'
      ? Math.min(3, 0.5 + fix.accuracyM / 3)
      : 2 + 3 * fix.accuracyM;
  return apart(state.anchor, fix) < spacingM
    ? {state: next, added: []}
    : {
        state: {...next, anchor: fix, hasBegun: true},
        added: [...heldStart(state), {...fix, walked: 'along'}],
      };
};

const record = (before: WalkState, {gate, passed, after}: Verdict): Step => {
  let state: WalkState = {...before, gate, owed: []};
  const added = [...before.owed];
  if (after) {
    const wasFalseStart = after === 'jump' && !state.hasBegun;
    added.push(...(wasFalseStart ? [] : heldBack(state, after === 'jump')));
    state = {
      ...state,
      recent: [],
      anchor: null,
      hasBegun: state.hasBegun || added.length > 0,
    };
  }
  for (const fix of passed) {
    const step = advance(state, fix);
    state = step.state;
    added.push(...step.added);
  }
  return {state, added};
};

const isUsable = ({position: [lon, lat], accuracyM, time}: WalkFix): boolean =>
  Number.isFinite(lon + accuracyM + time) &&
  Math.abs(lat) <= 90 &&
  accuracyM >= 0;

/** For a fix that did not pass. One bad fix among good ones changes nothing. */
const statusMeanwhile = (
  {status, gate}: WalkState,
  fix: WalkFix,
): WalkState['status'] => {
  if (gate.trusted) {
    const isPoor = fix.accuracyM > GOOD_ACCURACY_M;
    return isPoor && secondsBetween(gate.trusted, fix) > 2 ? 'weak' : status;
  }
  if (fix.accuracyM > WORST_ACCURACY_M) {
    return 'weak';
  }
  // A device may send no second fix until the walker sets off.
  return fix.accuracyM <= SETTLED_ACCURACY_M ? 'standing' : 'warmingUp';
};

export const stepWalk = (
  before: WalkState,
  {position, accuracyM, time}: WalkFix,
): Step => {
  const fix = {position, accuracyM, time};
  const {latest, gate} = before;
  if (
    !isUsable(fix) ||
    (latest?.time === time && apart(latest, fix) < SAME_FIX_M)
  ) {
    return {state: before, added: []};
  }
  return record(
    {...before, latest: fix, status: statusMeanwhile(before, fix)},
    judgeFix(gate, fix),
  );
};

/** What was still held back, at Pause or Finish. */
export const endWalk = (before: WalkState): Vertex[] => {
  const {state, added} = record(before, closeGate(before.gate));
  return [...added, ...heldBack(state)];
};

/** The receiver warms up again, and its first good fix is joined straight, as a gap. */
export const interruptWalk = (state: WalkState): WalkState => {
  const owed = endWalk(state);
  return {...startWalk(), owed, hasBegun: state.hasBegun || owed.length > 0};
};
