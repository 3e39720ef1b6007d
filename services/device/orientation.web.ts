import {createPoseReader, type MagneticPose} from '../pose/poseReader';
import {compassDegrees, quaternionFromEuler} from '../pose/rotation';
import {POSE_INTERVAL_MS} from '../pose/smoother';

const FIRST_READING_MS = 2000;

type Reading = DeviceOrientationEvent & {webkitCompassHeading?: number};

const askSafari = async (): Promise<unknown> =>
  (
    DeviceOrientationEvent as {requestPermission?(): Promise<string>}
  ).requestPermission?.();

export const watchPose = (
  onPose: (pose: MagneticPose) => void,
  onNoCompass: () => void,
): (() => void) => {
  const readPose = createPoseReader('eastNorthUp');
  let latest: MagneticPose | undefined;
  const onReading = ({
    alpha,
    beta,
    gamma,
    absolute,
    webkitCompassHeading,
  }: Reading) => {
    if (alpha === null || beta === null || gamma === null) {
      return;
    }
    const pose = readPose(quaternionFromEuler({alpha, beta, gamma}));
    if (absolute) {
      latest = pose;
    } else if (webkitCompassHeading !== undefined) {
      // Safari's alpha starts anywhere, and its compass assumes portrait.
      const magneticHeading = compassDegrees(
        webkitCompassHeading + screen.orientation.angle,
      );
      latest = {...pose, magneticHeading};
    }
  };

  const watching = new AbortController();
  const {signal} = watching;
  window.addEventListener('deviceorientationabsolute', onReading, {signal});
  window.addEventListener('deviceorientation', onReading, {signal});
  const expectReading = () =>
    setTimeout(
      () => !latest && !signal.aborted && onNoCompass(),
      FIRST_READING_MS,
    );
  askSafari().then(expectReading, expectReading);

  // Browsers send only changes, and smoothing needs a steady stream.
  const ticker = setInterval(() => latest && onPose(latest), POSE_INTERVAL_MS);
  return () => {
    watching.abort();
    clearInterval(ticker);
  };
};
