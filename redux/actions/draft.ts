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
import {
  edgesExtent,
  outlineExtent,
} from '../../services/measure/outlineGeometry';
import {midpointOf} from '../../services/measure/path';
import {vertexAt} from '../../services/measure/vertices';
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
          ? appendVertices([vertexAt(position)])
          : moveVertex({ring: 0, index: moving}, vertexAt(position)),
      ),
    );
  };

/** Selects the vertex under a tap, making one of a midpoint. Tells whether it hit either. */
export const pressHandle =
  (tap: Tap): AppThunk<boolean> =>
  (dispatch, getState) => {
    const isMoving = selectMovingVertex(getState()) !== null;
    const outline = selectOutline(getState());
    const handle = isMoving ? null : handleAt(outline, tap);
    if (handle?.part === 'vertex') {
      dispatch(partSelected({part: 'vertex', ring: 0, index: handle.index}));
    } else if (
      handle &&
      dispatch(
        editDraft(
          splitSegment(
            {ring: 0, index: handle.index},
            {
              position: midpointOf(
                outline.parts[0].edges[handle.index],
                outline.type,
              ),
            },
          ),
        ),
      )
    ) {
      dispatch(
        partSelected({part: 'vertex', ring: 0, index: handle.index + 1}),
      );
    }
    return handle !== null;
  };

export const startMoving =
  (index: number): AppThunk =>
  (dispatch, getState) => {
    dispatch(
      flightRequested({
        position: selectDraft(getState()).rings[0][index].position,
      }),
    );
    dispatch(partSelected({part: 'moving', ring: 0, index}));
  };

export const showSegment =
  (index: number): AppThunk =>
  (dispatch, getState) => {
    const {
      parts: [{edges}],
      type,
    } = selectOutline(getState());
    dispatch(partSelected({part: 'segment', ring: 0, index}));
    dispatch(flightRequested({extent: edgesExtent([[edges[index]]], type)}));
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
      outline.parts[0].edges.length > 0
        ? {extent: withLabelRoom(outlineExtent(outline))}
        : {position: outline.rings[0][0].position},
    ),
  );
};

/** Throws for a bad line, and then leaves the text as it is. */
export const addTypedVertices = (): AppThunk => (dispatch, getState) => {
  const {typedText} = getState().draft;
  const lineCount = typedText.match(/\d.*/g)?.length ?? 0;
  assertVertexCount(selectDraft(getState()).rings[0].length + lineCount);
  dispatch(editDraft(appendVertices(parsePositions(typedText).map(vertexAt))));
  dispatch(coordinatesTyped(''));
  dispatch(showDraft());
};

/** An edit like any other, so Undo brings back what it replaced. */
export const openAsDraft =
  (draft: Partial<Draft>): AppThunk =>
  (dispatch, getState) => {
    const replaces = selectDraft(getState()).rings[0].length > 0;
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
