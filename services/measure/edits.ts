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
import {pointCount} from './outline';
import {coincide, withoutRepeats} from './vertices';

const MAX_VERTICES = 100_000;

/** Gives the edit to make, or null where nothing would change. */
export type DraftChange = (draft: Draft) => DraftEdit | null;

export const assertVertexCount = (count: number): void => {
  if (count > MAX_VERTICES) {
    throw new Error(
      `A measurement can hold ${grouped(MAX_VERTICES)} vertices, and this one would have ${grouped(count)}.`,
    );
  }
};

export const changing =
  (change: (draft: Draft) => Partial<Draft>): DraftChange =>
  draft => {
    const next = {...draft, ...change(draft)};
    assertVertexCount(pointCount(next));
    const edit = editBetween(draft, next);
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
  changing(() => ({type}));

/** What is left out is as in an empty draft, but for the type. */
export const replaceDraft = (next: Partial<Draft>): DraftChange =>
  changing(({type}) => ({...EMPTY_DRAFT, type, ...next}));

export const clearDraft: DraftChange = replaceDraft({});
