import type {FromTown} from '../../models/atlas';
import type {LonLat} from '../../models/geo';
import {selectBasemap, selectLayer} from '../selectors/layers';
import {viewChanged} from '../slices/mapSlice';
import type {AsyncThunk} from '../store/createStore';
import {changeLayers} from './layers';

/** A layer that stops being the basemap is hidden, or it would cover the new one. */
export const chooseBasemap =
  (basemapId: string): AsyncThunk =>
  async (dispatch, getState) => {
    const changes = [selectBasemap(getState()).id, basemapId]
      .filter(id => selectLayer(getState(), id))
      .map(id => ({id, visible: id === basemapId}));
    dispatch(viewChanged({basemapId}));
    if (changes.length > 0) {
      await dispatch(changeLayers(...changes));
    }
  };

export const findNearestTown =
  (place: LonLat): AsyncThunk<FromTown | null> =>
  async (_dispatch, _getState, {tiles}) => {
    const {nearestTown} =
      await import('../../services/scene/atlas/nearestTown');
    return nearestTown(tiles.answer, place);
  };
