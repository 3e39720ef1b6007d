import type {Geometry} from 'geojson';
import type {Reach} from '../../models/geo';
import type {SceneHit} from '../../models/scene';
import {openLayers} from '../../services/layers/openLayers';
import {redraw} from '../../services/layers/redraw';
import {selectLayer} from '../selectors/layers';
import {selectShownLayers} from '../selectors/scene';
import {layersPut} from '../slices/layersSlice';
import type {AsyncThunk, RootState} from '../store/createStore';
import {loadFeature} from './features';
import {changeLayers} from './layers';
import {runTask} from './tasks';

export const selectUnpreparedId = (state: RootState): string | undefined =>
  selectShownLayers(state).find(
    ({content}) => content.type === 'features' && content.bundles === 'wanted',
  )?.id;

/** Makes the bundles of a layer that version 1 stored. If that stops, the layer is hidden. */
export const prepareLayer =
  (id: string): AsyncThunk =>
  async (dispatch, getState, {db}) => {
    const layer = selectLayer(getState(), id);
    const prepared =
      layer &&
      (await dispatch(
        runTask(
          {
            label: `Preparing ${layer.name} to draw faster`,
            failure: `Could not prepare ${layer.name}`,
          },
          task => () => redraw(db, layer, undefined, task),
        ),
      ));
    await (prepared
      ? dispatch(layersPut(await openLayers(db, [prepared])))
      : dispatch(changeLayers({id, visible: false})));
  };

/** Enough of a feature to snap to. Of a huge one, that is the vertices within reach. */
export const loadGeometryNear =
  (hit: SceneHit, near: Reach): AsyncThunk<Geometry | null> =>
  async (dispatch, getState, {db}) => {
    const layer = selectLayer(getState(), hit.layerId);
    if (layer?.content.type === 'features' && hit.feature.properties?.isHuge) {
      const {verticesNear} = await import('../../services/pieces/verticesNear');
      const id = Number(hit.feature.id);
      return {
        type: 'MultiPoint',
        coordinates: await verticesNear(db, layer, id, near),
      };
    }
    return (await dispatch(loadFeature(hit))).geometry;
  };
