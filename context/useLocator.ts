import {useCallback, useEffect, useRef, useState} from 'react';
import {explainAccess, obtainAccess} from '../redux/actions/access';
import {tell} from '../redux/actions/notices';
import {useAppDispatch} from '../redux/hooks/storeHooks';
import {toastShown} from '../redux/slices/feedbackSlice';
import {checkAccess} from '../services/device/permissions';
import type {Access, Fix} from '../services/device/types';
import {useFixes, type Fixes} from './useFixes';
import {useIsForeground} from './useIsForeground';

export interface Locator extends Fixes {
  /** Null until the user first asks for their position. */
  access: Access | null;
  /** Asks for access, and follows the position from then on. */
  start(): Promise<Access>;
  /** The same, and explains a refusal. Tells whether access was given. */
  demand(): Promise<boolean>;
  stop(): void;
  /** Hands the position to `take`, or explains why there is none. */
  locate(take: (fix: Fix) => void): Promise<void>;
}

/** Follows the user's position, once they allow it, while the app is in the foreground. */
export const useLocator = (): Locator => {
  const dispatch = useAppDispatch();
  const isForeground = useIsForeground();
  const [access, setAccess] = useState<Access | null>(null);
  const [waiting, setWaiting] = useState<{take(fix: Fix): void} | null>(null);
  const wasAsked = useRef(false);
  const {fix, isSilent} = useFixes(
    isForeground && access === 'granted',
    setAccess,
  );

  // The user may come back from the settings with another answer.
  useEffect(() => {
    if (isForeground && wasAsked.current) {
      checkAccess('location').then(setAccess);
    }
  }, [isForeground]);

  useEffect(() => {
    if (waiting && access === 'granted' && !isSilent) {
      const deliver = () => {
        const found = fix.get();
        if (found) {
          setWaiting(null);
          waiting.take(found);
        }
      };
      deliver();
      return fix.subscribe(deliver);
    }
    if (waiting && access) {
      setWaiting(null);
      dispatch(
        access === 'granted'
          ? tell(
              'No position yet',
              'Move to where more of the sky is in view, then try again.',
            )
          : explainAccess('location', access),
      );
    }
  }, [dispatch, fix, waiting, access, isSilent]);

  const start = useCallback(async () => {
    const answer = await obtainAccess('location');
    wasAsked.current = true;
    setAccess(answer);
    return answer;
  }, []);

  const demand = useCallback(async () => {
    const answer = await start();
    if (answer !== 'granted') {
      dispatch(explainAccess('location', answer));
    }
    return answer === 'granted';
  }, [dispatch, start]);

  const stop = useCallback(() => {
    wasAsked.current = false;
    setAccess(null);
  }, []);

  const locate = async (take: (fix: Fix) => void) => {
    if (await demand()) {
      setWaiting({take});
      if (!fix.get()) {
        dispatch(toastShown('Finding your position'));
      }
    }
  };

  return {fix, isSilent, access, start, demand, stop, locate};
};
