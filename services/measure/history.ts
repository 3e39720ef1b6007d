import type {
  Draft,
  DraftEdit,
  DraftHistory,
  Splice,
  Vertex,
} from '../../models/measurement';

const KEPT_STEPS = 250;

export const EMPTY_DRAFT: Draft = {
  type: 'line',
  layerId: null,
  openRing: 0,
  closure: null,
  rings: [[]],
};

const spliceBetween = (
  ring: number,
  from: Vertex[] = [],
  to: Vertex[] = [],
): Splice => {
  const shortest = Math.min(from.length, to.length);
  let at = from === to ? shortest : 0;
  while (at < shortest && from[at] === to[at]) {
    at++;
  }
  let [fromEnd, toEnd] = [from.length, to.length];
  while (fromEnd > at && toEnd > at && from[fromEnd - 1] === to[toEnd - 1]) {
    fromEnd--;
    toEnd--;
  }
  return {
    ring,
    at,
    removed: from.slice(at, fromEnd),
    inserted: to.slice(at, toEnd),
  };
};

/** Holds only the vertices that the two drafts do not share. */
export const editBetween = (
  {rings: from, ...before}: Draft,
  {rings: to, ...after}: Draft,
): DraftEdit => ({
  splices: (from.length > to.length ? from : to)
    .map((_, ring) => spliceBetween(ring, from[ring], to[ring]))
    .filter(({removed, inserted}) => removed.length + inserted.length > 0),
  before,
  after,
});

export const applyEdit = (draft: Draft, {splices, after}: DraftEdit): Draft => {
  const rings = draft.rings.slice();
  for (const {ring, at, removed, inserted} of splices) {
    const vertices = rings[ring] ?? [];
    rings[ring] = vertices
      .slice(0, at)
      .concat(inserted, vertices.slice(at + removed.length));
  }
  rings[after.openRing] ??= [];
  return {
    ...after,
    rings: rings.filter(
      ({length}, ring) => length > 0 || ring <= after.openRing,
    ),
  };
};

const inverseOf = ({splices, before, after}: DraftEdit): DraftEdit => ({
  splices: splices.map(splice => ({
    ...splice,
    removed: splice.inserted,
    inserted: splice.removed,
  })),
  before: after,
  after: before,
});

export const replay = (edits: DraftEdit[], applied: number): DraftHistory => ({
  draft: edits.slice(0, applied).reduce(applyEdit, EMPTY_DRAFT),
  edits,
  applied,
});

/** The oldest steps become one, so undoing everything still ends at nothing. */
const foldOldest = (edits: DraftEdit[]): DraftEdit[] => [
  editBetween(EMPTY_DRAFT, replay(edits, edits.length - KEPT_STEPS).draft),
  ...edits.slice(-KEPT_STEPS),
];

export const record = (
  history: DraftHistory,
  edit: DraftEdit,
): DraftHistory => {
  const draft = applyEdit(history.draft, edit);
  const base =
    edit.isWalk && history.edits[history.applied - 1]?.isWalk
      ? undo(history)
      : history;
  const step =
    base === history ? edit : {...edit, ...editBetween(base.draft, draft)};
  const all = [...base.edits.slice(0, base.applied), step];
  const edits = all.length > 2 * KEPT_STEPS ? foldOldest(all) : all;
  return {draft, edits, applied: edits.length};
};

export const canUndo = ({applied}: DraftHistory): boolean => applied > 0;

export const canRedo = ({applied, edits}: DraftHistory): boolean =>
  applied < edits.length;

export const undo = (history: DraftHistory): DraftHistory => {
  const {draft, edits, applied} = history;
  return canUndo(history)
    ? {
        draft: applyEdit(draft, inverseOf(edits[applied - 1])),
        edits,
        applied: applied - 1,
      }
    : history;
};

export const redo = (history: DraftHistory): DraftHistory => {
  const {draft, edits, applied} = history;
  return canRedo(history)
    ? {draft: applyEdit(draft, edits[applied]), edits, applied: applied + 1}
    : history;
};

/** The draft as it was before a saved measurement was opened in its place. */
export const draftBeforeEditing = (history: DraftHistory): Draft =>
  history.draft.layerId === null
    ? history.draft
    : draftBeforeEditing(undo(history));
