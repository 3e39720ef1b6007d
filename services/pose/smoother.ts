import {compassDegrees} from './rotation';

export const POSE_INTERVAL_MS = 50;

/** How much of the way to each new reading the view moves. */
const FOLLOW = 0.3;

interface Pose {
  heading: number;
  pitch: number;
}

export const createPoseSmoother = (): ((pose: Pose) => Pose) => {
  let shown: Pose | undefined;
  return pose => {
    const {heading, pitch} = shown ?? pose;
    const shortestTurn = compassDegrees(pose.heading - heading + 180) - 180;
    shown = {
      heading: compassDegrees(heading + shortestTurn * FOLLOW),
      pitch: pitch + (pose.pitch - pitch) * FOLLOW,
    };
    return shown;
  };
};
