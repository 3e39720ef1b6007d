import type {Layer} from '../../models/layer';
import {deleteLayers} from '../../services/layers/deleteLayers';
import {layerTable} from '../../services/storage/tables';
import {unionOfExtents} from '../../services/geometry/extent';
import {whereToLook} from '../../services/geometry/tileZooms';
import {selectLayer} from '../selectors/layers';
import {
  layerRemoved,
  layersChanged,
  type LayerChange,
} from '../slices/layersSlice';
import {flightRequested} from '../slices/mapSlice';
import type {AppThunk, AsyncThunk} from '../store/createStore';
import {confirm, reporting} from './notices';

/** Shows the change at once, and takes it back if it cannot be stored. */
export const changeLayers = (...changes: LayerChange[]): AsyncThunk =>
  reporting('Could not save the change', async (dispatch, getState, {db}) => {
    const affected = () =>
      changes.flatMap(({id}) => selectLayer(getState(), id) ?? []);
    const before = affected();
    dispatch(layersChanged(changes));
    await db.write([layerTable.put(affected())]).catch(error => {
      dispatch(layersChanged(before));
      throw error;
    });
  });

export const reorderLayers = (bottomFirst: Layer[]): AsyncThunk =>
  changeLayers(...bottomFirst.map(({id}, order) => ({id, order})));

export const shiftLayer =
  (id: string, places: number): AsyncThunk =>
  (dispatch, getState) => {
    const layers = [...getState().layers.items];
    const from = layers.findIndex(layer => layer.id === id);
    layers.splice(Math.max(0, from + places), 0, ...layers.splice(from, 1));
    return dispatch(reorderLayers(layers));
  };

export const removeLayer = ({id, name}: Layer): AsyncThunk =>
  reporting(
    'Could not remove the layer',
    async (dispatch, _getState, {db, tiles}) => {
      const question = confirm(
        `Remove ${name}?`,
        'The layer and its data are deleted from this app.',
        {
          label: 'Remove layer',
          isDestructive: true,
        },
      );
      if (await dispatch(question)) {
        await tiles.release(id);
        await deleteLayers(db, [id]);
        dispatch(layerRemoved(id));
      }
    },
  );

export const zoomToLayers =
  (...layers: Layer[]): AppThunk =>
  dispatch => {
    const goals = layers.flatMap(layer => whereToLook(layer) ?? []);
    if (goals.length > 0) {
      dispatch(
        flightRequested({
          extent: unionOfExtents(goals.map(({extent}) => extent)),
          minZoom: Math.min(...goals.map(({minZoom}) => minZoom)),
        }),
      );
    }
  };
