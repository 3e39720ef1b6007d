import {useCallback, useEffect, useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectDraft} from '../../redux/selectors/draft';
import {selectMode} from '../../redux/selectors/mode';
import {viewChanged} from '../../redux/slices/mapSlice';
import {toCamera} from '../../services/geometry/camera';
import {useIsForeground} from '../../context/useIsForeground';

/**
 * Gives what to call when the map comes to rest. Aiming and the sensors move it
 * all the time, so those store the camera only with an edit, or on leaving.
 */
export const useRememberedCamera = (): (() => void) | undefined => {
  const dispatch = useAppDispatch();
  const {viewpoint} = useCamera();
  const mode = useAppSelector(selectMode);
  const draft = useAppSelector(selectDraft);
  const isForeground = useIsForeground();
  const remembered = useRef(viewpoint.get());

  const remember = useCallback(() => {
    if (remembered.current !== viewpoint.get()) {
      remembered.current = viewpoint.get();
      dispatch(viewChanged({camera: toCamera(viewpoint.get())}));
    }
  }, [dispatch, viewpoint]);
  useEffect(remember, [remember, mode, draft, isForeground]);

  return mode.isRestless ? undefined : remember;
};
