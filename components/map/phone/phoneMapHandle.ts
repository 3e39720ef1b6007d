import type {Camera, MapView} from '@rnmapbox/maps';
import type {MapHandle} from '../../../models/mapHandle';
import type {Scene} from '../../../models/scene';
import {wrapDegrees} from '../../../services/geometry/sphere';

export const phoneMapHandle = (
  view: MapView,
  camera: Camera,
  scene: () => Scene,
): MapHandle => ({
  moveTo: ({lon, lat, zoom, heading, pitch}, durationMs) =>
    camera.setCamera({
      centerCoordinate: [lon, lat],
      zoomLevel: Math.max(0, zoom),
      heading,
      pitch,
      animationMode: durationMs > 0 ? 'flyTo' : 'none',
      animationDuration: durationMs,
    }),
  positionAt: async point => {
    const [lon, lat] = await view.getCoordinateFromView(point);
    return [wrapDegrees(lon), lat];
  },
  pointOf: async position => {
    const [x, y] = await view.getPointInView(position);
    return [x, y];
  },
  // A result does not name its source, so each entry is asked on its own.
  featuresAt: async ([x, y], reach) => {
    const hits = scene().map(async ({layerId, layers}) => {
      if (!layerId) {
        return [];
      }
      const found = await view.queryRenderedFeaturesInRect(
        [y - reach, x - reach, y + reach, x + reach],
        [],
        layers.map(({id}) => id),
      );
      return (found?.features ?? []).map(feature => ({layerId, feature}));
    });
    return (await Promise.all(hits)).reverse().flat();
  },
  snapshot: () => view.takeSnap(false),
});
