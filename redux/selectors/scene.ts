import {createSelector, createStructuredSelector} from 'reselect';
import type {Credit} from '../../models/credit';
import type {Item3d} from '../../models/scene3d';
import {ATLAS_CREDITS} from '../../services/scene/basemaps';
import {buildScene} from '../../services/scene/buildScene';
import {foundEntry} from '../../services/scene/foundEntry';
import {itemOf3d} from '../../services/scene/items3d';
import type {RootState} from '../store/createStore';
import {selectHasAtlas, selectIsOnlineBasemapDrawn} from './basemap';
import {selectMarkers} from './collections';
import {selectDraft, selectDraftEntry, selectUnits} from './draft';
import {selectBasemap, selectLayers} from './layers';
import {selectMode} from './mode';
import {selectTimeFilter} from './time';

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

export const selectShownLayers = createSelector(
  selectLeftLayers,
  selectRightLayers,
  (left, right) => [...new Set([...left, ...right])],
);

const sceneInputOf = (layers: typeof selectLeftLayers) =>
  createStructuredSelector({
    layers,
    basemap: selectBasemap,
    isBasemapLost: (state: RootState) => !selectIsOnlineBasemapDrawn(state),
    atlas: (state: RootState) => (selectHasAtlas(state) ? state.atlas : null),
    markers: selectMarkers,
    units: selectUnits,
    time: selectTimeFilter,
    is3d: (state: RootState) => state.map.view.mode !== '2d',
    // Coarse, so that a small turn rebuilds nothing.
    heading: (state: RootState) =>
      30 * Math.round(state.map.view.camera.heading / 30),
    fileUrls: (state: RootState) => state.layers.fileUrls,
    measurements: (state: RootState) => state.layers.measurements,
    localOrigin: (state: RootState) => state.device.localOrigin,
    reconnections: (state: RootState) => state.device.reconnections,
  });

const sceneOf = (layers: typeof selectLeftLayers) =>
  createSelector(sceneInputOf(layers), buildScene);

export const selectScene = createSelector(
  sceneOf(selectLeftLayers),
  ({markers: {found}}: RootState) => found && foundEntry(found),
  (state: RootState) =>
    selectMode(state).editsDraft ? selectDraftEntry(state) : null,
  (scene, ...above) => [...scene, ...above.filter(entry => entry !== null)],
);

export const selectRightScene = sceneOf(selectRightLayers);

/** A plan draws its own measurements and grid, and shows no others. */
export const selectSceneUnderPlan = createSelector(
  sceneInputOf(selectLeftLayers),
  input =>
    buildScene({
      ...input,
      atlas: input.atlas && {grid: null, caption: null},
      layers: input.layers.filter(({kind}) => kind !== 'measurement'),
    }),
);

export const selectItems3d = (
  state: RootState,
  side: 'left' | 'right',
): Item3d[] =>
  (side === 'left' ? selectLeftLayers : selectRightLayers)(state)
    .filter(({status}) => status === 'ready' && state.map.view.mode !== '2d')
    .flatMap(layer => itemOf3d(layer) ?? []);

export const selectCredits = createSelector(
  selectBasemap,
  selectHasAtlas,
  selectShownLayers,
  (basemap, hasAtlas, layers): Credit[] =>
    [
      ...basemap.credits,
      ...layers.flatMap(({facts}) =>
        facts.credit ? {label: facts.credit} : [],
      ),
      ...(hasAtlas ? ATLAS_CREDITS : []),
    ].filter(
      ({label}, index, all) =>
        all.findIndex(other => other.label === label) === index,
    ),
);
