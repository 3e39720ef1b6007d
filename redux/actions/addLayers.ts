import type {Layer} from '../../models/layer';
import {openLayers} from '../../services/layers/openLayers';
import {storeLayers, type Arrival} from '../../services/layers/storeLayers';
import {layersPut} from '../slices/layersSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import type {AddStep} from './addSteps';
import {zoomToLayers} from './layers';
import {tell} from './notices';
import type {Task} from './tasks';

export const putLayers =
  (arrivals: Arrival[], task: Task): AsyncThunk<Layer[]> =>
  async (dispatch, getState, {db}) => {
    const stored = await storeLayers(
      db,
      arrivals,
      getState().layers.items,
      task,
    );
    const opened = await openLayers(db, stored);
    dispatch(layersPut(opened));
    return opened.layers;
  };

/** The end of every way to add data: go there, and tell what was skipped. */
export const presentLayers =
  (layers: Layer[], failures: string[] = []): AppThunk<AddStep> =>
  dispatch => {
    dispatch(zoomToLayers(...layers));
    const notes = new Set([
      ...failures,
      ...layers.flatMap(({facts}) => facts.notes),
    ]);
    if (notes.size > 0) {
      const title =
        failures.length > 0
          ? 'Some layers were not added'
          : 'Added, with notes';
      dispatch(tell(title, [...notes].join('\n\n')));
    }
    return {next: 'layers'};
  };

export const addLayers =
  (arrivals: Arrival[], task: Task): AsyncThunk<AddStep> =>
  async dispatch =>
    dispatch(presentLayers(await dispatch(putLayers(arrivals, task))));
