import {Platform} from 'react-native';
import {orientation, setUpdateIntervalForType} from 'react-native-sensors';
import {createPoseReader, type MagneticPose} from '../pose/poseReader';
import {POSE_INTERVAL_MS} from '../pose/smoother';

export const watchPose = (
  onPose: (pose: MagneticPose) => void,
  onNoCompass: () => void,
): (() => void) => {
  const readPose = createPoseReader(
    Platform.OS === 'ios' ? 'northWestUp' : 'eastNorthUp',
  );
  setUpdateIntervalForType('orientation', POSE_INTERVAL_MS);
  const subscription = orientation.subscribe({
    next: rotation => onPose(readPose(rotation)),
    error: () => onNoCompass(),
  });
  return () => subscription.unsubscribe();
};
