import isEqual from 'fast-deep-equal';
import {replaceDraft} from '../../services/measure/edits';
import {draftBeforeEditing} from '../../services/measure/history';
import {wholeRings} from '../../services/measure/outline';
import {whatIsMissing} from '../../services/measure/summary';
import {
  selectEditedLayer,
  selectIsRecording,
  selectOutline,
} from '../selectors/draft';
import {selectMode} from '../selectors/mode';
import {partSelected} from '../slices/draftSlice';
import {viewChanged} from '../slices/mapSlice';
import {walkPhaseChanged} from '../slices/walkSlice';
import type {AsyncThunk} from '../store/createStore';
import {editDraft} from './draft';
import {stopUsingGps} from './draftGps';
import {confirm, showMenu} from './notices';
import {saveDraft} from './savedMeasurements';

const stopRecording = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const question = confirm(
    'Pause the walk?',
    'It records only while Measure is open. You can come back to resume or finish it.',
    {label: 'Pause and leave', icon: 'pause'},
  );
  if (!selectIsRecording(getState()) || (await dispatch(question))) {
    dispatch(stopUsingGps());
  }
  return !selectIsRecording(getState());
};

/** So that later taps never join a saved measurement unawares. */
const stopEditing = (): AsyncThunk<boolean> => async (dispatch, getState) => {
  const layer = selectEditedLayer(getState());
  if (!layer) {
    return true;
  }
  const {id, name, style} = layer;
  const {type, rings} = getState().layers.measurements[id];
  const outline = selectOutline(getState());
  const earlier = draftBeforeEditing(getState().draft.history);
  const end = () => {
    dispatch(walkPhaseChanged('off'));
    dispatch(editDraft(replaceDraft(earlier)));
  };
  if (type === outline.type && isEqual(rings, wholeRings(outline.rings))) {
    end();
  } else {
    const save = saveDraft({name, color: style.color, layerId: id});
    await dispatch(
      showMenu(`Save your changes to ${name}?`, [
        !whatIsMissing(outline) && {
          label: 'Save changes',
          icon: 'save',
          run: async () => (await dispatch(save)) && end(),
        },
        {
          label: 'Discard changes',
          icon: 'remove',
          isDestructive: true,
          run: end,
        },
        {label: 'Keep editing', icon: 'edit', run: () => {}},
      ]),
    );
  }
  return !selectEditedLayer(getState());
};

/** Stays in the mode if the user, asked about unfinished work, chooses to. */
export const leaveMode = (): AsyncThunk => async (dispatch, getState) => {
  if (selectMode(getState()).editsDraft) {
    dispatch(partSelected(null));
    if (
      !(await dispatch(stopRecording())) ||
      !(await dispatch(stopEditing()))
    ) {
      return;
    }
  }
  dispatch(viewChanged({tool: 'browse'}));
};
