import {lruMemoize} from 'reselect';
import type {ScreenPoint} from '../../models/geo';
import type {Layer} from '../../models/layer';
import type {IncomingFeature} from '../../models/layerDraft';
import type {MapHandle} from '../../models/mapHandle';
import type {SceneHit} from '../../models/scene';
import type {SqlReader} from '../../models/sql';
import {readFeature} from '../../services/storage/features';
import {selectLayer} from '../selectors/layers';
import type {AsyncThunk} from '../store/createStore';

const TAP_REACH = 14;

/** The crosshair asks for the same few on every move, and one may be a whole coastline. */
const readRecentFeature = lruMemoize(
  (db: SqlReader, layer: Layer, featureId: number) =>
    readFeature(db, layer.id, featureId).catch(error => {
      readRecentFeature.clearCache();
      throw error;
    }),
  {maxSize: 8},
);

/** The whole feature behind what was drawn. Vector tiles have only the drawn piece, and a measurement its corners. */
export const loadFeature =
  ({layerId, feature}: SceneHit): AsyncThunk<IncomingFeature> =>
  async (_dispatch, getState, {db}) => {
    const measurement = getState().layers.measurements[layerId];
    if (measurement) {
      const coordinates = measurement.rings
        .flat()
        .map(({position}) => position);
      return {properties: {}, geometry: {type: 'MultiPoint', coordinates}};
    }
    const layer = selectLayer(getState(), layerId);
    const stored =
      layer?.content.type === 'features' &&
      (await readRecentFeature(db, layer, Number(feature.id)));
    return (
      stored || {
        geometry: feature.geometry,
        properties: feature.properties ?? {},
      }
    );
  };

/** What lies right under the finger wins over what is merely within its reach. */
export const featureAt = async (
  map: MapHandle,
  point: ScreenPoint,
): Promise<SceneHit | undefined> => {
  const [[under], near] = await Promise.all([
    map.featuresAt(point, 1),
    map.featuresAt(point, TAP_REACH),
  ]);
  const isArea = (hit?: SceneHit) =>
    !hit || hit.feature.geometry.type.endsWith('Polygon');
  // A line or dot is hard to hit exactly, so a near one beats the area beneath it.
  return (isArea(under) && near.find(hit => !isArea(hit))) || under || near[0];
};
