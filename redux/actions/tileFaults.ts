import type {Viewpoint} from '../../models/mapState';
import {needsNetwork} from '../../services/layers/layerFiles';
import {selectBasemap, selectLayers} from '../selectors/layers';
import {basemapChecked} from '../slices/deviceSlice';
import {layersChanged} from '../slices/layersSlice';
import type {AsyncThunk} from '../store/createStore';

/** Asks each online tile source for one tile, since the phone map never says which failed. */
export const checkOnlineTiles =
  (near: Viewpoint): AsyncThunk =>
  async (dispatch, getState) => {
    if (!getState().device.isOnline) {
      return;
    }
    const {findTileFault} = await import('../../services/remote/findTileFault');
    const basemap = selectBasemap(getState());
    const checkBasemap = async () => {
      const message = await findTileFault(basemap.content, null, near);
      dispatch(
        basemapChecked(message === null ? null : {id: basemap.id, message}),
      );
    };
    const layerChecks = selectLayers(getState())
      .filter(layer => layer.visible && needsNetwork(layer))
      .map(async ({id, content, extent, revision, error: known}) => {
        const error =
          'tiles' in content
            ? await findTileFault(content, extent, near)
            : known;
        if (error !== known) {
          // Only recovery reloads the source, so the map keeps what it drew meanwhile.
          dispatch(
            layersChanged([
              error
                ? {id, error, status: 'error'}
                : {id, error, status: 'ready', revision: revision + 1},
            ]),
          );
        }
      });
    await Promise.all([checkBasemap(), ...layerChecks]);
  };
