import type {Map as MapLibre} from 'maplibre-gl';
import type {MapHandle} from '../../../models/mapHandle';
import type {Scene} from '../../../models/scene';
import {wrapDegrees} from '../../../services/geometry/sphere';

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
  positionAt: async point => {
    const {lng, lat} = map.unproject(point);
    return [wrapDegrees(lng), lat];
  },
  pointOf: async ([lon, lat]) => {
    const {lng} = map.getCenter();
    const {x, y} = map.project([lng + wrapDegrees(lon - lng), lat]);
    return [x, y];
  },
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
