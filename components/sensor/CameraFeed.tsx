import {Camera, useCameraDevice} from 'react-native-vision-camera';
import {layout} from '../common/theme';

interface Props {
  onUnavailable(): void;
}

const CameraFeed = ({onUnavailable}: Props) => {
  const device = useCameraDevice('back');
  // Android's faster preview is a SurfaceView, which cannot be see-through.
  return (
    device && (
      <Camera
        device={device}
        isActive
        implementationMode="compatible"
        resizeMode="cover"
        onError={onUnavailable}
        style={layout.fill}
      />
    )
  );
};

export default CameraFeed;
