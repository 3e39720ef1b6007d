import {createSelector} from 'reselect';
import type {Snapshot} from '../../models/snapshot';
import type {RootState} from '../store/createStore';
import {selectBasemap, selectLayers} from './layers';

const NO_SWIPE = {left: null, right: null, pos: 0.5};

/** With every layer. `buildSnapshot` cuts it down to what is shared. */
export const selectWholeMap = createSelector(
  (state: RootState) => state.map,
  (state: RootState) => state.settings,
  selectBasemap,
  selectLayers,
  ({view, time}, {coordFormat, units}, basemap, layers): Snapshot => ({
    mapState: {
      basemapId: basemap.id,
      mode: view.mode,
      camera: view.camera,
      coordFormat,
      units: units.system,
      swipe: view.tool === 'swipe' ? view.swipe : NO_SWIPE,
    },
    layers,
    time: (view.tool === 'time' && time) || undefined,
  }),
);
