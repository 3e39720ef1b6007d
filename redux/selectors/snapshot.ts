import {createSelector} from 'reselect';
import {buildSnapshot} from '../../services/share/buildSnapshot';
import type {RootState} from '../store/createStore';
import {selectBasemap, selectLayers} from './layers';

const NO_SWIPE = {left: null, right: null, pos: 0.5};

export const selectSnapshot = createSelector(
  (state: RootState) => state.map.view,
  (state: RootState) => state.settings,
  selectBasemap,
  selectLayers,
  ({tool, swipe, mode, camera}, {coordFormat, units}, basemap, layers) =>
    buildSnapshot(
      {
        basemapId: basemap.id,
        mode,
        camera,
        coordFormat,
        units: units.system,
        swipe: tool === 'swipe' ? swipe : NO_SWIPE,
      },
      layers,
    ),
);
