import type {Layer} from '../../models/layer';
import {putAppState, readAppState} from '../../services/storage/appState';
import {selectMode} from '../selectors/mode';
import {layersChanged} from '../slices/layersSlice';
import {viewChanged} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';
import {changeLayers} from './layers';
import {confirm} from './notices';

const MOST_FAILED_STARTS = 2;

/** A full disk must not lock the user out. */
const keepFailedStarts =
  (count: number): AsyncThunk =>
  (_dispatch, _getState, {db}) =>
    db.write([putAppState('failedStarts', count)]).catch(() => {});

export const startSucceeded = (): AsyncThunk => keepFailedStarts(0);

const offerToHide =
  (layers: Layer[]): AsyncThunk =>
  async (dispatch, getState) => {
    const showing = (visible: boolean) => layers.map(({id}) => ({id, visible}));
    dispatch(layersChanged(showing(false)));
    // A swipe draws hidden layers too.
    if (selectMode(getState()).comparesLayers) {
      dispatch(viewChanged({tool: 'browse'}));
    }
    const question = confirm(
      'Open with the layers hidden?',
      'FieldGlobe closed twice before it had drawn the map. Nothing is deleted, and Layers shows them again one at a time.',
      {label: 'Hide the layers'},
    );
    await ((await dispatch(question))
      ? dispatch(changeLayers(...showing(false)))
      : dispatch(layersChanged(showing(true))));
  };

/** A start counts as failed until the map is drawn. After two, the layers wait for the user's word. */
export const guardStart =
  (): AsyncThunk =>
  async (dispatch, getState, {db}) => {
    const shown = getState().layers.items.filter(({visible}) => visible);
    if (shown.length === 0) {
      return;
    }
    const failed = Number(await readAppState(db, 'failedStarts')) || 0;
    dispatch(keepFailedStarts(failed + 1));
    if (failed >= MOST_FAILED_STARTS) {
      dispatch(offerToHide(shown));
    }
  };
