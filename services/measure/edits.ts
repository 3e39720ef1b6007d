import isEqual from 'fast-deep-equal';
import type {
  Draft,
  DraftEdit,
  Place,
  ShapeType,
  Vertex,
} from '../../models/measurement';
import {grouped} from '../../utils/numbers';
import {EMPTY_DRAFT, editBetween} from './history';
import {pointCount, wholeRings} from './outline';
import {coincide, endsAtStart, withoutRepeats} from './vertices';

const MAX_VERTICES = 100_000;
const MAX_CUT_OUTS = 100;

/** Gives the edit to make, or null where nothing would change. */
export type DraftChange = (draft: Draft) => DraftEdit | null;

export const assertVertexCount = (count: number): void => {
  if (count > MAX_VERTICES) {
    throw new Error(
      `A measurement can hold ${grouped(MAX_VERTICES)} vertices, and this one would have ${grouped(count)}.`,
    );
  }
};

/** Keeps the draft's rules, whatever the change. */
const settled = (draft: Draft, change: Partial<Draft>): Draft => {
  const next = {...draft, ...change};
  assertVertexCount(pointCount(next));
  if (next.rings.length > MAX_CUT_OUTS + 1) {
    throw new Error(`A measurement can have ${MAX_CUT_OUTS} cut-outs.`);
  }
  const rings = next.rings
    .map(ring =>
      next.type === 'area' && endsAtStart(ring) ? ring.slice(0, -1) : ring,
    )
    .filter(
      ({length}, ring) => length >= 3 || ring === 0 || ring === next.openRing,
    );
  const keepsClosure = 'closure' in change || rings[0] === draft.rings[0];
  return {
    ...next,
    rings,
    openRing: Math.min(next.openRing, rings.length - 1),
    closure: keepsClosure ? next.closure : null,
  };
};

export const changing =
  (change: (draft: Draft) => Partial<Draft>): DraftChange =>
  draft => {
    const edit = editBetween(draft, settled(draft, change(draft)));
    return edit.splices.length > 0 || !isEqual(edit.before, edit.after)
      ? edit
      : null;
  };

export const withRing = (
  {rings}: Draft,
  ring: number,
  vertices: Vertex[],
): Vertex[][] => rings.map((old, at) => (at === ring ? vertices : old));

const spliced = (
  draft: Draft,
  {ring, index}: Place,
  count: number,
  ...inserted: Vertex[]
): Vertex[][] => {
  const vertices = draft.rings[ring].slice();
  vertices.splice(index, count, ...inserted);
  return withRing(draft, ring, vertices);
};

export const appendVertices = (added: Vertex[]): DraftChange =>
  changing(draft => {
    const ring = draft.rings[draft.openRing];
    const tail = withoutRepeats(ring.slice(-1).concat(added));
    return {
      rings: withRing(draft, draft.openRing, ring.slice(0, -1).concat(tail)),
    };
  });

export const moveVertex = (place: Place, vertex: Vertex): DraftChange =>
  changing(draft =>
    coincide(draft.rings[place.ring][place.index], vertex)
      ? {}
      : {rings: spliced(draft, place, 1, vertex)},
  );

/** A finished cut-out goes with its third vertex. */
export const deleteVertex = (place: Place): DraftChange =>
  changing(draft => ({rings: spliced(draft, place, 1)}));

export const splitSegment = (
  {ring, index}: Place,
  vertex: Vertex,
): DraftChange =>
  changing(draft => ({
    rings: spliced(draft, {ring, index: index + 1}, 0, vertex),
  }));

export const switchType = (type: ShapeType): DraftChange =>
  changing(draft => (draft.type === type ? {} : {type, openRing: 0}));

export const startCutOut: DraftChange = changing(({rings}) => {
  const whole = wholeRings(rings);
  return {rings: [...whole, []], openRing: whole.length};
});

export const endCutOut: DraftChange = changing(() => ({openRing: 0}));

export const removeCutOut = (ring: number): DraftChange =>
  changing(({rings}) => ({
    rings: rings.filter((_, at) => at !== ring),
    openRing: 0,
  }));

/** What is left out is as in an empty draft, but for the type. */
export const replaceDraft = (next: Partial<Draft>): DraftChange =>
  changing(({type}) => ({...EMPTY_DRAFT, type, ...next}));

/** A saved measurement that is being edited can then be drawn again. */
export const clearDraft: DraftChange = changing(() => ({
  rings: [[]],
  openRing: 0,
}));
