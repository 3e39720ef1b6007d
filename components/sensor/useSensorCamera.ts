import {useEffect, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useSensors} from '../../context/SensorContext';
import {keepAwake} from '../../services/device/keepAwake';
import {watchPose} from '../../services/device/orientation';
import {createPoseSmoother} from '../../services/pose/smoother';
import {trueHeading} from '../../services/pose/trueHeading';
import {MAX_PITCH} from '../../services/geometry/camera';
import {clamp} from '../../utils/numbers';

const EYE_LEVEL_ZOOM = 17;

/** Steers the map by position and pose while `isOn`. Gives the heading to show. */
export const useSensorCamera = (isOn: boolean): number | 'noCompass' | null => {
  const camera = useCamera();
  const position = useSensors().fix;
  const [heading, setHeading] =
    useState<ReturnType<typeof useSensorCamera>>(null);

  useEffect(() => {
    if (!isOn) {
      return;
    }
    const smooth = createPoseSmoother();
    let pose = {heading: 0, pitch: 0};
    const steer = () => {
      const fix = position.get();
      if (fix) {
        camera.map
          .get()
          ?.moveTo(
            {lon: fix.lon, lat: fix.lat, zoom: EYE_LEVEL_ZOOM, ...pose},
            0,
          );
      }
    };
    const stops = [
      keepAwake(),
      position.subscribe(steer),
      watchPose(
        ({magneticHeading, pitch}) => {
          const fix = position.get();
          if (fix) {
            pose = smooth({
              heading: trueHeading(
                magneticHeading,
                [fix.lon, fix.lat],
                new Date(),
              ),
              pitch: clamp(pitch, 0, MAX_PITCH),
            });
            setHeading(Math.round(pose.heading) % 360);
            steer();
          }
        },
        () => setHeading('noCompass'),
      ),
    ];
    steer();
    return () => stops.forEach(stop => stop());
  }, [camera, position, isOn]);

  return heading;
};
