import {useEffect, useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import {
  prepareLayer,
  selectUnpreparedId,
} from '../../redux/actions/largeLayers';
import {startSucceeded} from '../../redux/actions/safeStart';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';

/** Prepares each shown layer that needs it, in turn. Gives the main map's `onDrawn`. */
export const useLayerUpkeep = (): ((isDrawn: boolean) => void) => {
  const camera = useCamera();
  const dispatch = useAppDispatch();
  const unpreparedId = useAppSelector(selectUnpreparedId);
  const wasDrawn = useRef(false);

  useEffect(() => {
    if (unpreparedId) {
      dispatch(prepareLayer(unpreparedId));
    }
  }, [dispatch, unpreparedId]);

  return isDrawn => {
    camera.isDrawn.left.set(isDrawn);
    if (isDrawn && !wasDrawn.current && !unpreparedId) {
      wasDrawn.current = true;
      dispatch(startSucceeded());
    }
  };
};
