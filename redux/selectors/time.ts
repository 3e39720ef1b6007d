import {createSelector} from 'reselect';
import {momentOf3d} from '../../services/scene/items3d';
import {windowAt} from '../../services/time/steps';
import type {RootState} from '../store/createStore';
import {selectLayer} from './layers';
import {selectMode} from './mode';

/** The slider's layer and the step that it shows. Null while the slider is closed. */
export const selectTimeFilter = createSelector(
  (state: RootState) =>
    selectMode(state).filtersByTime ? state.map.time : null,
  (state: RootState) =>
    selectLayer(state, state.map.time?.layerId)?.timing.step,
  (time, step) =>
    time && step
      ? {layerId: time.layerId, window: windowAt(time.moment, step)}
      : null,
);

/** By layer, the moment at which its CZML document is drawn in 3D. */
export const selectMoments3d = createSelector(
  (state: RootState) => state.layers.items,
  selectTimeFilter,
  (layers, time) =>
    Object.fromEntries(
      layers
        .filter(({kind}) => kind === 'czml')
        .map(layer => [
          layer.id,
          momentOf3d(layer, time?.layerId === layer.id ? time.window : null),
        ]),
    ),
);
