import {useEffect, useEffectEvent, useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useSensors} from '../../context/SensorContext';
import {useIsForeground} from '../../context/useIsForeground';
import {explainAccess} from '../../redux/actions/access';
import {
  WALKING_ZOOM,
  stopUsingGps,
  takeFix,
} from '../../redux/actions/draftGps';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectFollowsWalker} from '../../redux/selectors/draft';
import {walkInterrupted} from '../../redux/slices/walkSlice';
import {keepAwake} from '../../services/device/keepAwake';

/** The map stays where the walker put it for this long. */
const LOOK_AROUND_MS = 5000;

/** Feeds fixes to the walk and the GPS button, and keeps the walker in view. */
export const useDraftGps = (): void => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const {fix, access, demand} = useSensors();
  const isForeground = useIsForeground();
  const followsWalker = useAppSelector(selectFollowsWalker);
  const needsFixes =
    useAppSelector(state => state.draft.isAwaitingFix) || followsWalker;
  const isWalkOpen = useAppSelector(state => state.walk.phase !== 'off');

  useEffect(() => {
    if (needsFixes) {
      demand().then(isGranted => isGranted || dispatch(stopUsingGps()));
      let hasZoomed = false;
      const take = () => {
        const fresh = fix.get();
        const map = camera.map.get();
        if (fresh) {
          dispatch(takeFix(fresh));
        }
        if (
          fresh &&
          map &&
          followsWalker &&
          Date.now() - camera.movedAt.get() > LOOK_AROUND_MS
        ) {
          const from = camera.viewpoint.get();
          const zoom = hasZoomed
            ? from.zoom
            : Math.max(from.zoom, WALKING_ZOOM);
          hasZoomed = from.zoom > zoom - 0.01;
          map.moveTo({...from, lon: fresh.lon, lat: fresh.lat, zoom}, 0);
        }
      };
      take();
      return fix.subscribe(take);
    }
  }, [dispatch, camera, fix, demand, needsFixes, followsWalker]);

  // Location can be switched off in the middle of a walk.
  const hadAccess = useRef(false);
  const onAccess = useEffectEvent(() => {
    if (hadAccess.current && needsFixes && access) {
      dispatch(stopUsingGps());
      dispatch(explainAccess('location', access));
    }
    hadAccess.current = access === 'granted';
  });
  useEffect(() => onAccess(), [access]);

  useEffect(() => (isWalkOpen ? keepAwake() : undefined), [isWalkOpen]);

  useEffect(() => {
    if (!isForeground) {
      dispatch(walkInterrupted());
    }
  }, [dispatch, isForeground]);
};
