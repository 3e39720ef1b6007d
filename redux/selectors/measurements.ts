import type {Feature, Geometry} from 'geojson';
import {createSelector} from 'reselect';
import type {Attributes} from '../../models/layerDraft';
import type {Plot} from '../../models/plot';
import {measurementFeature} from '../../services/download/measurementFiles';
import {wholeRings} from '../../services/measure/outline';
import type {RootState} from '../store/createStore';
import {selectDraft, selectSaveSuggestion} from './draft';
import {selectLayer} from './layers';

/** The one row of a saved measurement's table, which is worked out and not stored. */
export const selectMeasurementRow = (
  state: RootState,
  layerId: string,
): Feature<Geometry, Attributes> | undefined => {
  const layer = selectLayer(state, layerId);
  const measurement = state.layers.measurements[layerId];
  return layer && measurement && measurementFeature(layer.name, measurement);
};

/** Bottom first, which is the order in which they were measured until a row is dragged. */
export const selectVisiblePlots = createSelector(
  (state: RootState) => state.layers.items,
  (state: RootState) => state.layers.measurements,
  (layers, measurements): Plot[] =>
    layers
      .filter(({id, visible}) => visible && id in measurements)
      .map(({id, name, style: {color}}) => ({
        name,
        color,
        measurement: measurements[id],
      })),
);

/** The draft as it would be saved. */
export const selectDraftPlot = (state: RootState): Plot => {
  const {name, color, outline} = selectSaveSuggestion(state);
  const {type, lengthM, areaM2, areaMarginM2} = outline;
  const {closure} = selectDraft(state);
  const rings = wholeRings(outline.rings);
  return {
    name,
    color,
    measurement: {type, rings, lengthM, areaM2, areaMarginM2, closure},
  };
};
