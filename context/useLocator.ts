import {useCallback, useEffect, useEffectEvent, useRef, useState} from 'react';
import {useCamera} from './CameraContext';
import {explainAccess, obtainAccess} from '../redux/actions/access';
import {tell} from '../redux/actions/notices';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {toastShown} from '../redux/slices/feedbackSlice';
import {checkAccess} from '../services/device/permissions';
import {watchPosition} from '../services/device/position';
import type {Access, Fix, PositionProblem} from '../services/device/types';
import {positionEntry} from '../services/scene/liveEntries';
import {createLiveValue, type LiveValue} from '../utils/liveValue';
import {useIsForeground} from './useIsForeground';

const PATIENCE_MS = 30_000;

export interface Locator {
  fix: LiveValue<Fix | null>;
  /** Null until the user first asks for their position. */
  access: Access | null;
  /** Asks for access, and follows the position from then on. */
  start(): Promise<Access>;
  stop(): void;
  /** Hands the position to `take`, or explains why there is none. */
  locate(take: (fix: Fix) => void): Promise<void>;
}

/** Shows the user's position on the map while the app is in the foreground. */
export const useLocator = (): Locator => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<Access | null>(null);
  const [waiting, setWaiting] = useState<{take(fix: Fix): void} | null>(null);
  const [latest] = useState(() => createLiveValue<Fix | null>(null));
  const wasAsked = useRef(false);

  const onFix = useEffectEvent((fix: Fix) => {
    latest.set(fix);
    camera.showOverlay(positionEntry(fix));
    waiting?.take(fix);
    setWaiting(null);
  });
  const forgetFix = useEffectEvent(() => {
    latest.set(null);
    camera.hideOverlay('position');
  });
  const onProblem = useEffectEvent((problem: PositionProblem) => {
    forgetFix();
    if (problem !== 'noFix') {
      setAccess(problem);
      setWaiting(null);
      if (waiting) {
        dispatch(explainAccess('location', problem));
      }
    }
  });

  useEffect(() => {
    if (isForeground && access === 'granted') {
      const stopWatching = watchPosition(
        fix => onFix(fix),
        problem => onProblem(problem),
      );
      return () => {
        stopWatching();
        forgetFix();
      };
    }
  }, [isForeground, access]);

  // The user may come back from the settings with another answer.
  useEffect(() => {
    if (isForeground && wasAsked.current) {
      checkAccess('location').then(setAccess);
    }
  }, [isForeground]);

  useEffect(() => {
    if (waiting) {
      const timer = setTimeout(() => {
        setWaiting(null);
        dispatch(
          tell(
            'No position yet',
            'Move to where more of the sky is in view, then try again.',
          ),
        );
      }, PATIENCE_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, waiting]);

  const start = useCallback(async () => {
    const answer = await obtainAccess('location');
    wasAsked.current = true;
    setAccess(answer);
    return answer;
  }, []);

  const stop = useCallback(() => {
    wasAsked.current = false;
    setAccess(null);
  }, []);

  const locate = async (take: (fix: Fix) => void) => {
    const answer = await start();
    const fix = latest.get();
    if (answer !== 'granted') {
      await dispatch(explainAccess('location', answer));
    } else if (fix) {
      take(fix);
    } else {
      dispatch(toastShown('Finding your position'));
      setWaiting({take});
    }
  };

  return {fix: latest, access, start, stop, locate};
};
