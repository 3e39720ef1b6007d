import {useEffect} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import {scaleAt} from '../../services/measure/scaleBar';
import {coalesce} from '../../utils/coalesce';

/** Asks the engine, since a zoom level means different scales on the two globes. */
export const useMapScale = (): void => {
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const {width, height} = useLiveValue(camera.mapSize);
  useEffect(() => {
    if (map) {
      const measure = coalesce(async () =>
        camera.scale.set(
          await scaleAt(map, [width / 2, height / 2]).catch(() => null),
        ),
      );
      measure();
      return camera.viewpoint.subscribe(measure);
    }
  }, [camera, map, width, height]);
};
