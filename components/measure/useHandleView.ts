import {useEffect} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useAppStore} from '../../redux/hooks/storeHooks';
import {handleViewChanged} from '../../redux/slices/draftSlice';
import {createEdge} from '../../services/measure/edge';

/** In zoom levels. */
const SCALE_SLACK = 0.2;
/** A view tilted by this much more sees as far again. */
const TILT_PER_SCREEN = 15;
/** A globe that has turned this far shows new land at its rim. */
const GLOBE_TURN_M = 1_000_000;

/** Tells the store where handles are wanted: with room to spare, so seldom. */
export const useHandleView = (): void => {
  const store = useAppStore();
  const camera = useCamera();
  useEffect(() => {
    const update = () => {
      const metresPerPoint = camera.scale.get();
      if (!metresPerPoint) {
        return;
      }
      const {width, height} = camera.mapSize.get();
      const centre = camera.centre().position;
      const reach =
        Math.hypot(width, height) *
        (1 + camera.viewpoint.get().pitch / TILT_PER_SCREEN);
      const known = store.getState().draft.handleView;
      const stillServes =
        known &&
        Math.abs(Math.log2(metresPerPoint / known.metresPerPoint)) <
          SCALE_SLACK &&
        createEdge(known.centre, centre).lengthM <
          Math.min(GLOBE_TURN_M, (known.reach - reach / 2) * metresPerPoint);
      if (!stillServes) {
        store.dispatch(handleViewChanged({centre, metresPerPoint, reach}));
      }
    };
    update();
    return camera.scale.subscribe(update);
  }, [store, camera]);
};
