import {
  compassDegrees,
  DEGREE,
  type Quaternion,
  rotate,
  type Vector,
} from './rotation';

/** Degrees. At pitch 0 the back camera looks straight down; at 90, at the horizon. */
export interface MagneticPose {
  magneticHeading: number;
  pitch: number;
}

/** The world's x, y and z: the first on Android and in browsers, the second on iOS. */
type WorldFrame = 'eastNorthUp' | 'northWestUp';

const BACK_CAMERA: Vector = [0, 0, -1];
const EDGES: Vector[] = [
  [0, 1, 0],
  [1, 0, 0],
  [0, -1, 0],
  [-1, 0, 0],
];

/** From this tilt on, the camera alone gives the heading. */
const RAISED = Math.sin(30 * DEGREE);

/**
 * The camera of a level phone has no heading, so there it fades into that of
 * the edge that was last held uppermost: the top of the screen, however turned.
 */
export const createPoseReader = (
  frame: WorldFrame,
): ((rotation: Quaternion) => MagneticPose) => {
  let topEdge = EDGES[0];
  return rotation => {
    const inWorld = (axis: Vector) => {
      const [x, y, up] = rotate(rotation, axis);
      return frame === 'eastNorthUp'
        ? {east: x, north: y, up}
        : {east: -y, north: x, up};
    };
    const camera = inWorld(BACK_CAMERA);
    const tilt = Math.hypot(camera.east, camera.north);
    if (tilt >= RAISED) {
      topEdge = EDGES.reduce((best, edge) =>
        inWorld(edge).up > inWorld(best).up ? edge : best,
      );
    }
    const top = inWorld(topEdge);
    // Overhead, the top edge points backwards.
    const topWeight = Math.max(0, RAISED - tilt) * -Math.sign(camera.up);
    const east = camera.east * tilt + top.east * topWeight;
    const north = camera.north * tilt + top.north * topWeight;
    return {
      magneticHeading: compassDegrees(Math.atan2(east, north) / DEGREE),
      pitch: Math.atan2(tilt, -camera.up) / DEGREE,
    };
  };
};
