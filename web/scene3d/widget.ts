import type {CesiumWidget, PerspectiveFrustum} from 'cesium';
import type {Viewpoint} from '../../models/mapState';
import {EYE_HEIGHTS} from '../../services/geometry/camera';
import {RADIANS} from '../../services/geometry/sphere';

/** Draws content only: no imagery, terrain or sky, and so no request to Cesium's services. */
export const createWidget = (): CesiumWidget => {
  const widget = new Cesium.CesiumWidget(document.body, {
    baseLayer: false,
    skyBox: false,
    skyAtmosphere: false,
    scene3DOnly: true,
    automaticallyTrackDataSourceClocks: false,
    requestRenderMode: true,
    orderIndependentTranslucency: false,
    useBrowserRecommendedResolution: false,
    showRenderLoopErrors: false,
    msaaSamples: 1,
    creditContainer: document.createElement('div'),
    contextOptions: {webgl: {alpha: true}},
  });
  const {scene} = widget;
  scene.backgroundColor = Cesium.Color.TRANSPARENT;
  // An invisible globe still hides what lies behind the earth.
  scene.globe.baseColor = Cesium.Color.TRANSPARENT;
  scene.globe.showGroundAtmosphere = false;
  scene.fog.enabled = false;
  scene.screenSpaceCameraController.enableCollisionDetection = false;
  // It draws only on request, and content comes and goes as the server answers.
  scene.primitives.primitiveAdded.addEventListener(() => scene.requestRender());
  scene.primitives.primitiveRemoved.addEventListener(() =>
    scene.requestRender(),
  );
  return widget;
};

export const matchCamera = (
  {camera, scene}: CesiumWidget,
  {lon, lat, heading, pitch}: Viewpoint,
  metresPerPoint: number,
): void => {
  const eyePoints = EYE_HEIGHTS * innerHeight;
  // Cesium's field of view spans the longer side.
  (camera.frustum as PerspectiveFrustum).fov =
    2 * Math.atan(Math.max(innerWidth, innerHeight) / 2 / eyePoints);
  camera.setView({
    destination: Cesium.Cartesian3.fromDegrees(lon, lat),
    orientation: {
      heading: heading * RADIANS,
      pitch: (pitch - 90) * RADIANS,
      roll: 0,
    },
  });
  camera.moveBackward(eyePoints * metresPerPoint);
  // Lit from the eye, since the sun would leave half the world's models dark.
  scene.light = new Cesium.DirectionalLight({
    direction: camera.directionWC,
    intensity: 2,
  });
};
