import {createSelector, createStructuredSelector} from 'reselect';
import type {Item3d} from '../../models/scene3d';
import {basemapStack} from '../../services/scene/basemaps';
import {buildScene} from '../../services/scene/buildScene';
import {foundEntry} from '../../services/scene/foundEntry';
import {itemOf3d} from '../../services/scene/items3d';
import {windowAt} from '../../services/time/steps';
import type {RootState} from '../store/createStore';
import {selectMarkers} from './collections';
import {selectDraft, selectDraftEntry, selectUnits} from './draft';
import {selectBasemap, selectLayer, selectLayers} from './layers';
import {selectMode} from './mode';

const selectTimeFilter = createSelector(
  (state: RootState) =>
    selectMode(state).filtersByTime ? state.map.time : null,
  (state: RootState) =>
    selectLayer(state, state.map.time?.layerId)?.timing.step,
  (time, step) =>
    time && step
      ? {layerId: time.layerId, window: windowAt(time.moment, step)}
      : null,
);

/** The main map is the left side of a swipe. The draft stands in for the layer it edits. */
const layersOnSide = (side: 'left' | 'right') =>
  createSelector(
    selectLayers,
    (state: RootState) =>
      selectMode(state).comparesLayers ? state.map.view.swipe[side] : undefined,
    (state: RootState) =>
      selectMode(state).editsDraft ? selectDraft(state).layerId : null,
    (layers, swiped, edited) =>
      layers.filter(({id, visible}) =>
        swiped === undefined ? visible && id !== edited : id === swiped,
      ),
  );

const selectLeftLayers = layersOnSide('left');
const selectRightLayers = layersOnSide('right');

const selectShownLayers = createSelector(
  selectLeftLayers,
  selectRightLayers,
  (left, right) => [...new Set([...left, ...right])],
);

const sceneOf = (layers: typeof selectLeftLayers) =>
  createSelector(
    createStructuredSelector({
      layers,
      basemap: selectBasemap,
      markers: selectMarkers,
      units: selectUnits,
      time: selectTimeFilter,
      fileUrls: (state: RootState) => state.layers.fileUrls,
      measurements: (state: RootState) => state.layers.measurements,
      localOrigin: (state: RootState) => state.device.localOrigin,
      reconnections: (state: RootState) => state.device.reconnections,
    }),
    buildScene,
  );

export const selectScene = createSelector(
  sceneOf(selectLeftLayers),
  ({markers: {found}}: RootState) => found && foundEntry(found),
  (state: RootState) =>
    selectMode(state).editsDraft ? selectDraftEntry(state) : null,
  (scene, ...above) => [...scene, ...above.filter(entry => entry !== null)],
);

export const selectRightScene = sceneOf(selectRightLayers);

export const selectItems3d = (
  state: RootState,
  side: 'left' | 'right',
): Item3d[] =>
  (side === 'left' ? selectLeftLayers : selectRightLayers)(state)
    .filter(({status}) => status === 'ready' && state.map.view.mode !== '2d')
    .flatMap(layer => itemOf3d(layer) ?? []);

/** The time slider's moment, or else the start of the topmost CZML layer. */
export const selectMoment3d = (state: RootState): number =>
  (selectMode(state).filtersByTime ? state.map.time?.moment : undefined) ??
  selectShownLayers(state)
    .filter(({kind}) => kind === 'czml')
    .at(-1)?.timing.range?.[0] ??
  0;

export const selectCredits = createSelector(
  selectBasemap,
  selectShownLayers,
  (basemap, layers) => {
    const credited = [
      ...basemapStack(basemap).reverse(),
      ...layers.map(({facts}) => facts),
    ];
    return [
      ...new Set(credited.map(({credit}) => credit).filter(Boolean)),
    ].join(' · ');
  },
);
