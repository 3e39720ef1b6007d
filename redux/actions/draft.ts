import type {LonLat} from '../../models/geo';
import type {Draft, Place, Vertex} from '../../models/measurement';
import {addTyped, isWholeRing} from '../../services/measure/addTyped';
import {
  appendVertices,
  assertVertexCount,
  moveVertex,
  replaceDraft,
  type DraftChange,
} from '../../services/measure/edits';
import {
  edgesExtent,
  outlineExtent,
} from '../../services/measure/outlineGeometry';
import {closureText} from '../../services/measure/summary';
import {readTyped} from '../../services/measure/typed/readTyped';
import {
  selectDraft,
  selectMovingVertex,
  selectOutline,
  selectUnits,
} from '../selectors/draft';
import {
  coordinatesTyped,
  draftEdited,
  partSelected,
} from '../slices/draftSlice';
import {toastShown} from '../slices/feedbackSlice';
import {flightRequested, viewChanged} from '../slices/mapSlice';
import {walkPhaseChanged} from '../slices/walkSlice';
import type {AppThunk} from '../store/createStore';
import {reportError} from './notices';

const REPLACED = 'Undo brings back your earlier draft';

/** Gives false where the change was refused, which the user is told. */
export const editDraft =
  (change: DraftChange): AppThunk<boolean> =>
  (dispatch, getState) => {
    try {
      const edit = change(selectDraft(getState()));
      if (edit) {
        dispatch(draftEdited(edit));
      }
      return true;
    } catch (error) {
      dispatch(reportError('Could not change the measurement', error));
      return false;
    }
  };

/** Puts down the vertex that is being moved, or else a new one. */
export const placeVertex =
  (vertex: Vertex): AppThunk =>
  (dispatch, getState) => {
    const moving = selectMovingVertex(getState());
    dispatch(partSelected(null));
    dispatch(
      editDraft(moving ? moveVertex(moving, vertex) : appendVertices([vertex])),
    );
  };

export const startMoving =
  ({ring, index}: Place): AppThunk =>
  (dispatch, getState) => {
    const {position} = selectDraft(getState()).rings[ring][index];
    dispatch(flightRequested({position}));
    dispatch(partSelected({part: 'moving', ring, index}));
  };

export const showSegment =
  ({ring, index}: Place): AppThunk =>
  (dispatch, getState) => {
    const {parts, type} = selectOutline(getState());
    dispatch(partSelected({part: 'segment', ring, index}));
    dispatch(
      flightRequested({
        extent: edgesExtent([[parts[ring].edges[index]]], type),
      }),
    );
  };

export const showDraft = (): AppThunk => (dispatch, getState) => {
  const outline = selectOutline(getState());
  const [first, second] = outline.rings[0];
  if (first) {
    dispatch(
      flightRequested(
        second ? {extent: outlineExtent(outline)} : {position: first.position},
      ),
    );
  }
};

/** Throws for a bad line, and then leaves the text as it is. */
export const addTypedVertices =
  (crosshair: LonLat): AppThunk =>
  (dispatch, getState) => {
    const {typedText} = getState().draft;
    const draft = selectDraft(getState());
    const ring = draft.rings[draft.openRing];
    assertVertexCount(typedText.match(/\d.*/g)?.length ?? 0);
    const typed = readTyped(typedText, ring.at(-1)?.position ?? crosshair);
    const edit = addTyped(typed)(draft);
    if (edit) {
      dispatch(draftEdited(edit));
    }
    dispatch(coordinatesTyped(''));
    dispatch(showDraft());
    if (typed.closure && draft.openRing > 0) {
      dispatch(
        toastShown(
          `Misclosure ${closureText(typed.closure, selectUnits(getState()))}`,
        ),
      );
    } else if (isWholeRing(typed) && ring.length > 1) {
      dispatch(toastShown(REPLACED));
    }
  };

/** An edit like any other, so Undo brings back what it replaced. Tells whether it opened. */
export const openAsDraft =
  (draft: Partial<Draft>): AppThunk<boolean> =>
  (dispatch, getState) => {
    const replaces = selectDraft(getState()).rings[0].length > 0;
    if (!dispatch(editDraft(replaceDraft(draft)))) {
      return false;
    }
    if (replaces) {
      dispatch(toastShown(REPLACED));
    }
    dispatch(walkPhaseChanged('off'));
    dispatch(viewChanged({tool: 'measure'}));
    dispatch(showDraft());
    return true;
  };
