import {createSelector} from 'reselect';
import type {Extent} from '../../models/geo';
import type {TiledContent} from '../../models/layer';
import type {MapCentre} from '../../models/serviceType';
import {selectBasemap, selectLayer} from '../selectors/layers';
import {basemapChecked} from '../slices/deviceSlice';
import {layersChanged} from '../slices/layersSlice';
import type {AppThunk, AsyncThunk, RootState} from '../store/createStore';

interface OnlineTiles {
  id: string;
  content: TiledContent;
  extent: Extent | null;
  isFailing: boolean;
}

/** The basemap and the layers whose tiles the map is getting from a server. */
export const selectOnlineTiles = createSelector(
  (state: RootState) => state.layers.items,
  (state: RootState) => state.device,
  selectBasemap,
  (layers, {isOnline, basemapFault}, basemap): OnlineTiles[] =>
    [
      layers.find(({id}) => id === basemap.id) ?? {
        ...basemap,
        extent: null,
        error: null,
      },
      ...layers.filter(({id, visible}) => visible && id !== basemap.id),
    ].flatMap(({id, content, extent, error}) =>
      isOnline && 'tiles' in content && !('path' in content.tiles)
        ? {
            id,
            content,
            extent,
            isFailing: error !== null || basemapFault?.id === id,
          }
        : [],
    ),
);

const recordFault =
  (id: string, error: string | null): AppThunk =>
  (dispatch, getState) => {
    if (selectBasemap(getState()).id === id) {
      dispatch(basemapChecked(error === null ? null : {id, message: error}));
    }
    const layer = selectLayer(getState(), id);
    if (layer && layer.error !== error) {
      // Only recovery reloads the source, so the map keeps what it drew meanwhile.
      dispatch(
        layersChanged([
          error
            ? {id, error, status: 'error'}
            : {id, error, status: 'ready', revision: layer.revision + 1},
        ]),
      );
    }
  };

/** Asks the server for one tile, and records how that went. */
export const checkTiles =
  ({id, content, extent}: OnlineTiles, near: MapCentre): AsyncThunk =>
  async dispatch => {
    const {findTileFault} = await import('../../services/remote/findTileFault');
    dispatch(recordFault(id, await findTileFault(content, extent, near)));
  };
