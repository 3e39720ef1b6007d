import type {LonLat} from '../../models/geo';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {Handle, Place} from '../../models/measurement';
import {moveVertex, splitSegment} from '../../services/measure/edits';
import {handleAt} from '../../services/measure/handles';
import {canRedo} from '../../services/measure/history';
import {scaleAt} from '../../services/measure/scaleBar';
import {snapTarget} from '../../services/measure/snap';
import {endsAtStart, vertexAt} from '../../services/measure/vertices';
import {
  selectDraft,
  selectHandles,
  selectIsRecording,
  selectMovingVertex,
} from '../selectors/draft';
import {draftEdited, handleDragged, partSelected} from '../slices/draftSlice';
import {toastShown} from '../slices/feedbackSlice';
import type {AppThunk, AsyncThunk, RootState} from '../store/createStore';
import {editDraft, placeVertex} from './draft';
import {loadGeometryNear} from './largeLayers';

export const findSnap =
  (
    map: MapHandle,
    press: MapPress,
    dragged?: Place | null,
  ): AsyncThunk<LonLat | null> =>
  async (dispatch, getState) =>
    getState().settings.snaps
      ? snapTarget(map, press, {
          draft: selectDraft(getState()),
          moved: dragged ?? selectMovingVertex(getState()),
          geometryOf: (hit, near) => dispatch(loadGeometryNear(hit, near)),
        })
      : null;

/** Where a handle's vertex is, or will be once a midpoint has become one. */
const placeOf = ({part, ring, index}: Handle): Place => ({
  ring,
  index: part === 'vertex' ? index : index + 1,
});

/** After an Undo, or with another point selected, the tap selects the first point instead. */
const closesLine = (
  {draft: {history, selection}}: RootState,
  {part, index}: Handle,
): boolean => {
  const {
    type,
    rings: [line],
  } = history.draft;
  const isOpenLine = type === 'line' && line.length >= 3 && !endsAtStart(line);
  return (
    isOpenLine &&
    part === 'vertex' &&
    index === 0 &&
    !selection &&
    !canRedo(history)
  );
};

/** Places a vertex, or selects the one under the tap, making one of a midpoint. */
export const takeTap =
  (map: MapHandle, press: MapPress): AsyncThunk =>
  async (dispatch, getState) => {
    const [scale, corner] = await Promise.all([
      scaleAt(map, press.point),
      dispatch(findSnap(map, press)),
    ]);
    const state = getState();
    const handle =
      !selectMovingVertex(state) &&
      handleAt(selectHandles(state), press.position, scale, corner);
    if (selectIsRecording(state)) {
      dispatch(toastShown('Pause to add points by hand'));
    } else if (!handle) {
      dispatch(placeVertex(vertexAt(corner ?? press.position)));
    } else if (closesLine(state, handle)) {
      dispatch(placeVertex(vertexAt(handle.position)));
    } else if (handle.part === 'vertex') {
      dispatch(partSelected({...placeOf(handle), part: 'vertex'}));
    } else if (
      dispatch(editDraft(splitSegment(handle, vertexAt(handle.position))))
    ) {
      dispatch(partSelected({...placeOf(handle), part: 'vertex'}));
    }
  };

/** Shows what letting go here would give. */
export const dragHandle =
  (handle: Handle, map: MapHandle, press: MapPress): AsyncThunk =>
  async (dispatch, getState) => {
    const isVertex = handle.part === 'vertex';
    const draft = selectDraft(getState());
    const snapped = await dispatch(
      findSnap(map, press, isVertex ? handle : null),
    );
    const vertex = vertexAt(snapped ?? press.position);
    const edit = (isVertex ? moveVertex : splitSegment)(handle, vertex)(draft);
    if (draft === selectDraft(getState())) {
      dispatch(handleDragged(edit && {place: placeOf(handle), edit, snapped}));
    }
  };

export const dropHandle = (): AppThunk => (dispatch, getState) => {
  const {drag} = getState().draft;
  if (drag) {
    dispatch(draftEdited(drag.edit));
  }
};
