import type {Extent, LonLat} from '../../models/geo';
import type {Draft, Quantity} from '../../models/measurement';
import {parsePositions} from '../../services/coordinates/parse';
import {
  appendVertices,
  assertVertexCount,
  moveVertex,
  replaceDraft,
  splitSegment,
  type DraftChange,
} from '../../services/measure/edits';
import {handleAt, type Tap} from '../../services/measure/nearest';
import {outlineExtent} from '../../services/measure/outlineGeometry';
import {UNITS, formatIn} from '../../services/measure/units';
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
import {unitPinned} from '../slices/settingsSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {reportError, showMenu} from './notices';

/** Tells whether the draft changed. */
export const editDraft =
  (change: DraftChange): AppThunk<boolean> =>
  (dispatch, getState) => {
    try {
      const edit = change(selectDraft(getState()));
      return edit !== null && Boolean(dispatch(draftEdited(edit)));
    } catch (error) {
      dispatch(reportError('Could not change the measurement', error));
      return false;
    }
  };

/** Puts down the vertex that is being moved, or else a new one. */
export const placeVertex =
  (position: LonLat): AppThunk =>
  (dispatch, getState) => {
    const moving = selectMovingVertex(getState());
    dispatch(partSelected(null));
    dispatch(
      editDraft(
        moving === null
          ? appendVertices([position])
          : moveVertex(moving, position),
      ),
    );
  };

/** Selects the vertex under a tap, making one of a midpoint. Tells whether it hit either. */
export const pressHandle =
  (tap: Tap): AppThunk<boolean> =>
  (dispatch, getState) => {
    const isMoving = selectMovingVertex(getState()) !== null;
    const handle = isMoving ? null : handleAt(selectOutline(getState()), tap);
    if (handle?.part === 'vertex') {
      dispatch(partSelected({part: 'vertex', index: handle.index}));
    } else if (handle && dispatch(editDraft(splitSegment(handle.index)))) {
      dispatch(partSelected({part: 'vertex', index: handle.index + 1}));
    }
    return handle !== null;
  };

export const startMoving =
  (index: number): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      flightRequested({position: selectDraft(getState()).vertices[index]}),
    );
    dispatch(partSelected({part: 'moving', index}));
  };

export const showSegment =
  (index: number): AppThunk =>
  (dispatch, getState) => {
    const {edges, type} = selectOutline(getState());
    dispatch(partSelected({part: 'segment', index}));
    dispatch(
      flightRequested({extent: outlineExtent({type, edges: [edges[index]]})}),
    );
  };

/** Labels stand outside the shape, and are wide. */
const withLabelRoom = ([west, south, east, north]: Extent): Extent => {
  const room = 0.07 * (east - west);
  return [west - room, south, east + room, north];
};

const showDraft = (): AppThunk => (dispatch, getState) => {
  const outline = selectOutline(getState());
  dispatch(
    flightRequested(
      outline.edges.length > 0
        ? {extent: withLabelRoom(outlineExtent(outline))}
        : {position: outline.vertices[0]},
    ),
  );
};

/** Throws for a bad line, and then leaves the text as it is. */
export const addTypedVertices = (): AppThunk => (dispatch, getState) => {
  const {typedText} = getState().draft;
  const lineCount = typedText.match(/\d.*/g)?.length ?? 0;
  assertVertexCount(selectDraft(getState()).vertices.length + lineCount);
  dispatch(editDraft(appendVertices(parsePositions(typedText))));
  dispatch(coordinatesTyped(''));
  dispatch(showDraft());
};

/** An edit like any other, so Undo brings back what it replaced. */
export const openAsDraft =
  (draft: Draft): AppThunk =>
  (dispatch, getState) => {
    const replaces = selectDraft(getState()).vertices.length > 0;
    if (dispatch(editDraft(replaceDraft(draft)))) {
      dispatch(viewChanged({tool: 'measure'}));
      dispatch(showDraft());
      if (replaces) {
        dispatch(toastShown('Undo brings back your earlier draft'));
      }
    }
  };

export const chooseUnit =
  (quantity: Quantity, value: number): AsyncThunk =>
  (dispatch, getState) => {
    const pinned = selectUnits(getState()).pinned[quantity];
    const option = (id: string | null, label: string, detail?: string) => ({
      label,
      detail,
      isSelected: id === pinned,
      run: () => dispatch(unitPinned({quantity, id})),
    });
    return dispatch(
      showMenu(`Unit of ${quantity}`, [
        option(null, 'Automatic'),
        ...UNITS[quantity].map(unit =>
          option(unit.id, unit.name, formatIn(value, unit)),
        ),
      ]),
    );
  };
