import isEqual from 'fast-deep-equal';
import {
  Map as MapLibre,
  prewarm,
  setWorkerCount,
  setWorkerUrl,
  type ProjectionSpecification,
} from 'maplibre-gl';
import workerUrl from 'maplibre-gl/dist/maplibre-gl-worker.mjs?url';
import {useEffect, useRef, useState} from 'react';
import {withTileTimeout} from '../../services/device/browser/timedTiles.web';
import {MAX_PITCH, MAX_ZOOM} from '../../services/geometry/camera';
import {colors} from '../common/theme';
import {browserMapHandle} from './browser/browserMapHandle.web';
import {paceRepaints} from './browser/paceRepaints.web';
import {createSceneDrawer, type SceneDrawer} from './browser/sceneDrawer.web';
import {watchMap} from './browser/watchMap.web';
import type {MapCanvasProps} from './mapCanvasProps';

setWorkerUrl(workerUrl);
// With one, the atlas would wait behind a layer's file.
setWorkerCount(2);
prewarm();

// Flat from zoom 6, as on phones. MapLibre's own globe lasts to zoom 12, where
// a GPU with rough trigonometry draws things 20 points from their place.
const PROJECTIONS: Record<
  MapCanvasProps['projection'],
  ProjectionSpecification
> = {
  globe: {
    type: [
      'interpolate',
      ['linear'],
      ['zoom'],
      5,
      'vertical-perspective',
      6,
      'mercator',
    ],
  },
  mercator: {type: 'mercator'},
};

const MapCanvas = (props: MapCanvasProps) => {
  const {scene, overlays, projection, wantsEveryTap, isFollower} = props;
  const container = useRef<HTMLDivElement>(null);
  const latest = useRef(props);
  latest.current = props;
  const [loaded, setLoaded] = useState<{map: MapLibre; draw: SceneDrawer}>();

  useEffect(() => {
    const {start} = latest.current;
    const element = container.current as HTMLDivElement;
    const map = new MapLibre({
      container: element,
      style: {
        version: 8,
        projection: PROJECTIONS[latest.current.projection],
        sources: {},
        layers: [],
      },
      center: [start.lon, start.lat],
      zoom: start.zoom,
      bearing: start.heading,
      pitch: start.pitch,
      maxPitch: MAX_PITCH,
      maxZoom: MAX_ZOOM,
      attributionControl: false,
      fadeDuration: 0,
      trackResize: false,
      transformRequest: withTileTimeout,
    });
    // Under another screen the map has no size, and must keep the one it had.
    const resizes = new ResizeObserver(() => {
      const {clientWidth, clientHeight} = element;
      const canvas = map.getCanvas();
      if (
        clientWidth > 0 &&
        (clientWidth !== canvas.clientWidth ||
          clientHeight !== canvas.clientHeight)
      ) {
        map.resize();
      }
    });
    resizes.observe(element);
    paceRepaints(map);
    watchMap(map, () => latest.current);
    map.once('style.load', () => {
      setLoaded({map, draw: createSceneDrawer(map)});
      latest.current.onReady(browserMapHandle(map, () => latest.current.scene));
    });
    return () => {
      resizes.disconnect();
      map.remove();
    };
  }, []);

  useEffect(() => {
    const draw = () => loaded?.draw([...scene, ...overlays.get()]);
    draw();
    return overlays.subscribe(draw);
  }, [loaded, scene, overlays]);

  useEffect(() => {
    if (
      loaded &&
      !isEqual(loaded.map.getProjection(), PROJECTIONS[projection])
    ) {
      loaded.map.setProjection(PROJECTIONS[projection]);
    }
  }, [loaded, projection]);

  useEffect(() => {
    loaded?.map.doubleClickZoom[wantsEveryTap ? 'disable' : 'enable']();
  }, [loaded, wantsEveryTap]);

  return (
    <div
      ref={container}
      data-testid={isFollower ? 'swipe-map' : 'map'}
      aria-busy
      style={canvasStyle}
    />
  );
};

const canvasStyle = {
  position: 'absolute',
  inset: 0,
  background: colors.navy,
} as const;

export default MapCanvas;
