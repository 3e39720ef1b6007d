import type {Shortcut} from '../../services/device/types';
import {deleteVertex, endCutOut} from '../../services/measure/edits';
import {selectSelectedVertex} from '../selectors/draft';
import {draftRestored, editRedone, editUndone} from '../slices/draftSlice';
import type {AppThunk} from '../store/createStore';
import {editDraft} from './draft';
import {leaveMode} from './leaveMode';

/** The selected vertex, or else the last. */
const deletePoint: AppThunk = (dispatch, getState) => {
  const {rings, openRing} = getState().draft.history.draft;
  const place = selectSelectedVertex(getState()) ?? {
    ring: openRing,
    index: rings[openRing].length - 1,
  };
  if (!getState().draft.drag) {
    dispatch(editDraft(deleteVertex(place)));
  }
};

/** Ends the innermost thing that is going on. */
const stepOut: AppThunk = (dispatch, getState) => {
  const {history, selection, drag, isAwaitingFix} = getState().draft;
  if (selection || drag || isAwaitingFix) {
    // A new history also lets go of the handle under the mouse.
    dispatch(draftRestored({...history}));
  } else if (history.draft.openRing > 0) {
    dispatch(editDraft(endCutOut));
  } else {
    dispatch(leaveMode());
  }
};

export const takeShortcut =
  (shortcut: Shortcut): AppThunk =>
  dispatch => {
    dispatch(
      {
        undo: editUndone(),
        redo: editRedone(),
        delete: deletePoint,
        escape: stepOut,
      }[shortcut],
    );
  };
