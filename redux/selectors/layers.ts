import {createSelector} from 'reselect';
import type {Layer} from '../../models/layer';
import {mapboxToken} from '../../services/device/config';
import {needsNetwork} from '../../services/layers/layerFiles';
import {listBasemaps} from '../../services/scene/basemaps';
import type {RootState} from '../store/createStore';

/** Bottom first, with the status that each has on the present network. */
export const selectLayers = createSelector(
  (state: RootState) => state.layers.items,
  (state: RootState) => state.device.isOnline,
  (layers, isOnline) =>
    layers.map((layer): Layer =>
      !isOnline && needsNetwork(layer)
        ? {...layer, status: 'offlineUnavailable', error: null}
        : layer,
    ),
);

export const selectLayer = (
  state: RootState,
  id: string | null | undefined,
): Layer | undefined => state.layers.items.find(layer => layer.id === id);

export const selectBasemaps = createSelector(selectLayers, layers =>
  listBasemaps(mapboxToken, layers),
);

export const selectBasemap = createSelector(
  selectBasemaps,
  (state: RootState) => state.map.view.basemapId,
  (basemaps, id) => basemaps.find(basemap => basemap.id === id) ?? basemaps[0],
);
