import type {LonLat, ScreenPoint} from '../../models/geo';
import type {IncomingFeature} from '../../models/layerDraft';
import type {MapHandle, MapPress} from '../../models/mapHandle';
import type {SceneHit} from '../../models/scene';
import {nearestIndex, verticesOf} from '../../services/measure/nearest';
import {scaleAt} from '../../services/measure/scaleBar';
import {readFeature} from '../../services/storage/features';
import {selectLayer} from '../selectors/layers';
import type {AsyncThunk} from '../store/createStore';

const SNAP_REACH = 14;
/** Under a thumb on a crowded map, the topmost few are what the user can see. */
const MOST_SNAP_FEATURES = 24;

/** The whole feature behind what was drawn. Vector tiles have only the drawn piece. */
export const loadFeature =
  ({layerId, feature}: SceneHit): AsyncThunk<IncomingFeature> =>
  async (_dispatch, getState, {db}) => {
    const measurement = getState().layers.measurements[layerId];
    if (measurement) {
      const {type, rings} = measurement;
      const vertices = rings[0].map(({position}) => position);
      return {
        properties: {},
        geometry:
          type === 'line'
            ? {type: 'LineString', coordinates: vertices}
            : {type: 'Polygon', coordinates: [[...vertices, vertices[0]]]},
      };
    }
    const isStored =
      selectLayer(getState(), layerId)?.content.type === 'features';
    const stored =
      isStored && (await readFeature(db, layerId, Number(feature.id)));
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
    map.featuresAt(point, SNAP_REACH),
  ]);
  const isArea = (hit?: SceneHit) =>
    !hit || hit.feature.geometry.type.endsWith('Polygon');
  // A line or dot is hard to hit exactly, so a near one beats the area beneath it.
  return (isArea(under) && near.find(hit => !isArea(hit))) || under || near[0];
};

/** The nearest vertex of a visible layer, to its last stored digit. */
export const findSnap =
  (map: MapHandle, {position, point}: MapPress): AsyncThunk<LonLat | null> =>
  async (dispatch, getState) => {
    const hits = getState().settings.snaps
      ? await map.featuresAt(point, SNAP_REACH)
      : [];
    if (hits.length === 0) {
      return null;
    }
    const [scale, ...features] = await Promise.all([
      scaleAt(map, point),
      ...hits
        .slice(0, MOST_SNAP_FEATURES)
        .map(hit => dispatch(loadFeature(hit))),
    ]);
    const vertices = features.flatMap(({geometry}) =>
      geometry ? verticesOf(geometry) : [],
    );
    const nearest =
      vertices[nearestIndex(vertices, position, SNAP_REACH * scale)];
    return nearest ? [nearest[0], nearest[1]] : null;
  };
