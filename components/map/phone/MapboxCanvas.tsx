import {Camera, MapView, type MapState} from '@rnmapbox/maps';
import type {Feature, Point} from 'geojson';
import {useEffect, useEffectEvent, useRef, useState} from 'react';
import type {MapPress} from '../../../models/mapHandle';
import {MAX_PITCH, MAX_ZOOM} from '../../../services/geometry/camera';
import {wrapDegrees} from '../../../services/geometry/sphere';
import {layout} from '../../common/theme';
import type {MapCanvasProps} from '../mapCanvasProps';
import EditingTouches from './EditingTouches';
import {phoneMapHandle} from './phoneMapHandle';
import {phoneStyle} from './phoneStyle';
import SceneStack from './SceneStack';

const ATTRIBUTION_WIDTH = 36;

type PressEvent = Feature<Point, {screenPointX: number; screenPointY: number}>;

const pressOf = ({geometry, properties}: PressEvent): MapPress => ({
  position: [wrapDegrees(geometry.coordinates[0]), geometry.coordinates[1]],
  point: [properties.screenPointX, properties.screenPointY],
});

const MapboxCanvas = (props: MapCanvasProps) => {
  const {scene, overlays, projection, wantsEveryTap, isFollower, logoOffset} =
    props;
  const view = useRef<MapView>(null);
  const camera = useRef<Camera>(null);
  const latestScene = useRef(scene);
  latestScene.current = scene;
  const [{style, start}] = useState(() => ({
    style: phoneStyle(props),
    start: props.start,
  }));

  const {onDrawn} = props;
  const reportWork = useEffectEvent(() => onDrawn?.(false));
  const sourceIds = scene.map(({id}) => id).join();
  useEffect(() => reportWork(), [sourceIds]);

  const reportReady = () => {
    if (view.current && camera.current) {
      props.onReady(
        phoneMapHandle(view.current, camera.current, () => latestScene.current),
      );
    }
  };
  const reportMove = ({
    properties: {center, zoom, heading, pitch},
    gestures,
  }: MapState) => {
    onDrawn?.(false);
    props.onMove?.(
      {
        lon: wrapDegrees(center[0]),
        lat: center[1],
        zoom,
        heading,
        pitch,
      },
      gestures.isGestureActive,
    );
  };
  // The map is idle once it is still and has every tile.
  const reportIdle = () => {
    onDrawn?.(true);
    props.onRest?.();
  };

  return (
    <EditingTouches editing={props.editing}>
      <MapView
        ref={view}
        testID={isFollower ? 'swipe-map' : 'map'}
        style={layout.cover}
        styleJSON={style}
        projection={projection}
        maxPitch={MAX_PITCH}
        // Android cannot clip a SurfaceView.
        surfaceView={!isFollower}
        scaleBarEnabled={false}
        attributionPosition={logoOffset}
        logoPosition={
          logoOffset && {
            ...logoOffset,
            right: logoOffset.right + ATTRIBUTION_WIDTH,
          }
        }
        gestureSettings={{
          doubleTapToZoomInEnabled: !wantsEveryTap,
          quickZoomEnabled: !wantsEveryTap,
        }}
        onDidFinishLoadingStyle={reportReady}
        onCameraChanged={reportMove}
        onMapIdle={reportIdle}
        onPress={event => props.onTap?.(pressOf(event))}
        onLongPress={event => props.onLongPress?.(pressOf(event))}
        onMapLoadingError={() => props.onTileError?.()}>
        <Camera
          ref={camera}
          maxZoomLevel={MAX_ZOOM}
          defaultSettings={{
            centerCoordinate: [start.lon, start.lat],
            zoomLevel: start.zoom,
            heading: start.heading,
            pitch: start.pitch,
          }}
        />
        <SceneStack scene={scene} overlays={overlays} />
      </MapView>
    </EditingTouches>
  );
};

export default MapboxCanvas;
