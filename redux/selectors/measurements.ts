import type {Feature, Geometry} from 'geojson';
import type {Attributes} from '../../models/layerDraft';
import {measurementFeature} from '../../services/download/measurementFiles';
import {measureShape} from '../../services/measure/outline';
import type {RootState} from '../store/createStore';
import {selectLayer} from './layers';

/** The one row of a saved measurement's table, which is worked out and not stored. */
export const selectMeasurementRow = (
  state: RootState,
  layerId: string,
): Feature<Geometry, Attributes> | undefined => {
  const layer = selectLayer(state, layerId);
  const measurement = state.layers.measurements[layerId];
  return (
    layer &&
    measurement &&
    measurementFeature(layer.name, measureShape(measurement))
  );
};
