import type {Map as MapLibre} from 'maplibre-gl';
import type {LonLat, ScreenPoint} from '../../../models/geo';
import type {MapHandle, MapPress} from '../../../models/mapHandle';
import type {Scene} from '../../../models/scene';
import {wrapDegrees} from '../../../services/geometry/sphere';

export const screenPointOf = (
  map: MapLibre,
  [lon, lat]: LonLat,
): ScreenPoint => {
  const {lng} = map.getCenter();
  const {x, y} = map.project([lng + wrapDegrees(lon - lng), lat]);
  return [x, y];
};

export const pressAt = (map: MapLibre, point: ScreenPoint): MapPress => {
  const {lng, lat} = map.unproject(point);
  return {position: [wrapDegrees(lng), lat], point};
};

export const browserMapHandle = (
  map: MapLibre,
  scene: () => Scene,
): MapHandle => ({
  moveTo: ({lon, lat, zoom, heading, pitch}, duration) => {
    const camera = {center: {lon, lat}, zoom, bearing: heading, pitch};
    if (duration > 0) {
      map.flyTo({...camera, duration});
    } else {
      map.jumpTo(camera);
    }
  },
  positionAt: async point => pressAt(map, point).position,
  pointOf: async position => screenPointOf(map, position),
  featuresAt: async ([x, y], reach) => {
    const entries = scene().filter(
      ({id, layerId}) => layerId && map.getSource(id),
    );
    const layers = entries.flatMap(entry => entry.layers.map(({id}) => id));
    return map
      .queryRenderedFeatures(
        [
          [x - reach, y - reach],
          [x + reach, y + reach],
        ],
        {layers},
      )
      .map(feature => ({
        feature,
        layerId: entries.find(({id}) => id === feature.source)?.layerId ?? '',
      }));
  },
  snapshot: async () => {
    // The canvas can be read only in the turn in which it was drawn.
    map.redraw();
    return map.getCanvas().toDataURL();
  },
});
