import {useCallback, useEffect, useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useAppSelector, useAppStore} from '../../redux/hooks/storeHooks';
import {selectDraft} from '../../redux/selectors/draft';
import {selectMode, selectTool} from '../../redux/selectors/mode';
import {viewChanged} from '../../redux/slices/mapSlice';
import {toCamera, toViewpoint} from '../../services/geometry/camera';
import {useIsForeground} from '../../context/useIsForeground';

/**
 * Gives what to call when the map comes to rest. Aiming moves it all the time, so
 * stores the camera only with an edit, or on leaving. The sensors only borrow it.
 */
export const useRememberedCamera = (): (() => void) | undefined => {
  const store = useAppStore();
  const {viewpoint, map} = useCamera();
  const mode = useAppSelector(selectMode);
  const isBorrowed = useAppSelector(selectTool) === 'sensor';
  const draft = useAppSelector(selectDraft);
  const isForeground = useIsForeground();
  const remembered = useRef(viewpoint.get());

  useEffect(() => {
    if (isBorrowed) {
      return () => {
        remembered.current = toViewpoint(store.getState().map.view.camera);
        // A phone's map reports the move too late for `remember`.
        viewpoint.set(remembered.current);
        map.get()?.moveTo(remembered.current, 0);
      };
    }
  }, [store, viewpoint, map, isBorrowed]);

  const remember = useCallback(() => {
    if (!isBorrowed && remembered.current !== viewpoint.get()) {
      remembered.current = viewpoint.get();
      store.dispatch(viewChanged({camera: toCamera(viewpoint.get())}));
    }
  }, [store, viewpoint, isBorrowed]);
  useEffect(remember, [remember, mode, draft, isForeground]);

  return mode.isRestless ? undefined : remember;
};
