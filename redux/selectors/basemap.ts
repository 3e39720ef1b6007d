import {ATLAS_READABLE_ZOOM} from '../../services/scene/atlas/atlasEntries';
import type {RootState} from '../store/createStore';
import {selectBasemap, selectLayers} from './layers';

/** Why the chosen basemap's tiles fail, or null. */
export const selectBasemapFault = (state: RootState): string | null => {
  const fault = state.device.basemapFault;
  return fault?.id === selectBasemap(state).id ? fault.message : null;
};

export const selectIsOnlineBasemapDrawn = (state: RootState): boolean =>
  !selectBasemap(state).isBundled &&
  state.device.isOnline &&
  selectBasemapFault(state) === null;

/** Mapbox covers the world. A user's own tiles may not, so the atlas stays under them. */
export const selectHasAtlas = (state: RootState): boolean =>
  !(selectBasemap(state).isMapbox && selectIsOnlineBasemapDrawn(state));

/** The deepest zoom at which the basemap still shows something. */
export const selectReadableZoom = (state: RootState): number =>
  selectIsOnlineBasemapDrawn(state)
    ? selectBasemap(state).content.maxZoom
    : ATLAS_READABLE_ZOOM;

/** True while the grid is all that someone with no tiles of their own can see. */
export const selectNeedsAtlasHint = (state: RootState): boolean =>
  state.atlas.grid !== null &&
  state.atlas.grid.spacingM < 1000 &&
  !state.settings.isAtlasHintDismissed &&
  !selectBasemap(state).isMapbox &&
  !selectLayers(state).some(({content}) => 'tiles' in content);
