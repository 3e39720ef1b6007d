import type {Fix} from '../../services/device/types';
import {
  appendVertices,
  changing,
  withRing,
  type DraftChange,
} from '../../services/measure/edits';
import {cornerAt, isPoor, vertexOfFix} from '../../services/measure/gpsPoint';
import {pointNumber} from '../../services/measure/outline';
import {trailVertices} from '../../services/measure/trail';
import {formatAccuracy} from '../../services/measure/units';
import {cleanWalk} from '../../services/measure/walk/clean';
import {endWalk} from '../../services/measure/walk/step';
import {
  selectDraft,
  selectIsRecording,
  selectMovingVertex,
  selectUnits,
} from '../selectors/draft';
import {fixAwaited, partSelected} from '../slices/draftSlice';
import {toastShown} from '../slices/feedbackSlice';
import {flightRequested} from '../slices/mapSlice';
import {fixWalked, walkPhaseChanged} from '../slices/walkSlice';
import type {AppThunk} from '../store/createStore';
import {editDraft, placeVertex, showDraft} from './draft';
import {tell} from './notices';

export const WALKING_ZOOM = 17;
/** After so long away, the walker may well have gone home. */
const LONGEST_GAP_MS = 15 * 60_000;

export const placeFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState) => {
    const draft = selectDraft(getState());
    const ring = draft.openRing;
    const vertex = vertexOfFix(fix);
    const index = selectMovingVertex(getState())
      ? undefined
      : cornerAt(draft, vertex);
    dispatch(fixAwaited(false));
    dispatch(
      flightRequested({position: vertex.position, minZoom: WALKING_ZOOM}),
    );
    if (index === undefined) {
      dispatch(placeVertex(vertex));
    } else if (
      index === 0 &&
      draft.type === 'line' &&
      draft.rings[0].length >= 3
    ) {
      dispatch(placeVertex({...vertex, position: draft.rings[0][0].position}));
    }
    dispatch(
      toastShown(
        index === undefined
          ? `Point at your position, ${formatAccuracy(fix.accuracyM, selectUnits(getState()))}`
          : `You are at point ${pointNumber(draft, {ring, index})}, so this counts as that corner`,
      ),
    );
  };

export const recordWalk = (): AppThunk => dispatch => {
  dispatch(partSelected(null));
  dispatch(walkPhaseChanged('recording'));
};

/** What was walked joins the draft, where it can be edited and added to. */
export const pauseWalk = (): AppThunk => (dispatch, getState) => {
  const {trail, recorder} = getState().walk;
  const append = appendVertices([
    ...trailVertices(trail),
    ...endWalk(recorder),
  ]);
  dispatch(
    editDraft(draft => {
      const edit = append(draft);
      return edit && {...edit, isWalk: true};
    }),
  );
  dispatch(walkPhaseChanged('paused'));
};

const cleanOpenRing: DraftChange = changing(draft => ({
  rings: withRing(
    draft,
    draft.openRing,
    cleanWalk(draft.rings[draft.openRing], draft.type),
  ),
  openRing: 0,
}));

export const finishWalk = (): AppThunk => dispatch => {
  dispatch(pauseWalk());
  dispatch(editDraft(cleanOpenRing));
  dispatch(walkPhaseChanged('off'));
  dispatch(showDraft());
};

/** Gives a fresh fix to the walk, or to the GPS button if that waits for one. */
export const takeFix =
  (fix: Fix): AppThunk =>
  (dispatch, getState) => {
    const {draft, walk} = getState();
    if (draft.isAwaitingFix && !isPoor(fix)) {
      dispatch(placeFix(fix));
    } else if (selectIsRecording(getState())) {
      if (fix.time - (walk.lastFixTime ?? fix.time) < LONGEST_GAP_MS) {
        dispatch(fixWalked(vertexOfFix(fix)));
      } else {
        dispatch(pauseWalk());
        dispatch(
          tell(
            'The walk is paused',
            'No position came for a long time. Resume joins this place with a straight side; Finish leaves it out.',
          ),
        );
      }
    }
  };

export const stopUsingGps = (): AppThunk => (dispatch, getState) => {
  const {phase} = getState().walk;
  dispatch(fixAwaited(false));
  if (phase === 'recording') {
    dispatch(pauseWalk());
  } else if (phase === 'ready') {
    dispatch(walkPhaseChanged('off'));
  }
};
