import type {Layer} from '../../models/layer';
import {selectLayer} from '../selectors/layers';
import type {AsyncThunk} from '../store/createStore';
import {changeLayers} from './layers';

/** Gives true if the name was stored. */
export const renameLayer =
  ({id}: Layer, name: string): AsyncThunk<boolean> =>
  async (dispatch, getState) => {
    await dispatch(changeLayers({id, name}));
    return selectLayer(getState(), id)?.name === name;
  };
