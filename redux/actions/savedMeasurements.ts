import {
  storeMeasurement,
  type SaveChoice,
} from '../../services/layers/storeMeasurement';
import {replaceDraft} from '../../services/measure/edits';
import {selectDraft} from '../selectors/draft';
import {toastShown} from '../slices/feedbackSlice';
import {layersPut} from '../slices/layersSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {editDraft, openAsDraft} from './draft';
import {reporting} from './notices';

/** Gives true once the layer is stored. Until then the draft stays as it is. */
export const saveDraft = (
  choice: SaveChoice,
): AsyncThunk<boolean | undefined> =>
  reporting(
    'Could not save the measurement',
    async (dispatch, getState, {db}) => {
      const {layer, measurement} = await storeMeasurement(
        db,
        selectDraft(getState()),
        choice,
        getState().layers.items,
      );
      dispatch(layersPut({layers: [layer], measurements: [measurement]}));
      dispatch(editDraft(replaceDraft({})));
      dispatch(toastShown('Saved to Layers'));
      return true;
    },
  );

export const editSavedMeasurement =
  (layerId: string): AppThunk =>
  (dispatch, getState) => {
    const {type, rings, closure} = getState().layers.measurements[layerId];
    dispatch(openAsDraft({type, rings, closure, layerId}));
  };
