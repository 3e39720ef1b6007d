import type {Draft, DraftEdit, DraftHistory} from '../../models/measurement';

const KEPT_STEPS = 250;

const EMPTY_DRAFT: Draft = {type: 'line', layerId: null, vertices: []};

const applyEdit = ({vertices}: Draft, edit: DraftEdit): Draft => ({
  ...edit.after,
  vertices: vertices
    .slice(0, edit.at)
    .concat(edit.inserted, vertices.slice(edit.at + edit.removed.length)),
});

const inverseOf = (edit: DraftEdit): DraftEdit => ({
  at: edit.at,
  removed: edit.inserted,
  inserted: edit.removed,
  before: edit.after,
  after: edit.before,
});

export const replay = (edits: DraftEdit[], applied: number): DraftHistory => ({
  draft: edits.slice(0, applied).reduce(applyEdit, EMPTY_DRAFT),
  edits,
  applied,
});

/** The oldest steps become one, so undoing everything still ends at nothing. */
const foldOldest = (edits: DraftEdit[]): DraftEdit[] => {
  const {vertices, ...after} = replay(edits, edits.length - KEPT_STEPS).draft;
  return [
    {at: 0, removed: [], inserted: vertices, before: edits[0].before, after},
    ...edits.slice(-KEPT_STEPS),
  ];
};

export const record = (
  history: DraftHistory,
  edit: DraftEdit,
): DraftHistory => {
  const all = [...history.edits.slice(0, history.applied), edit];
  const edits = all.length > 2 * KEPT_STEPS ? foldOldest(all) : all;
  return {draft: applyEdit(history.draft, edit), edits, applied: edits.length};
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
