import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {watchPosition} from '../services/device/position';
import type {Fix, PositionProblem} from '../services/device/types';
import {positionEntry} from '../services/scene/liveEntries';
import {createLiveValue, type LiveValue} from '../utils/liveValue';
import {useCamera} from './CameraContext';

const SILENCE_MS = 20_000;

export interface Fixes {
  /** Null unless it is fresh. */
  fix: LiveValue<Fix | null>;
  /** No fresh fix has come for some time. */
  isSilent: boolean;
}

/** Follows the position while `isOn`, and draws its dot, which greys when the fix is old. */
export const useFixes = (
  isOn: boolean,
  onRefused: (access: 'denied' | 'off') => void,
): Fixes => {
  const camera = useCamera();
  const [fix] = useState(() => createLiveValue<Fix | null>(null));
  const [isSilent, setIsSilent] = useState(false);
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined);

  const lose = () => {
    fix.set(null);
    timer.current = setTimeout(() => setIsSilent(true), SILENCE_MS);
  };
  const onStart = useEffectEvent(lose);
  const onFix = useEffectEvent((next: Fix) => {
    const lifeMs = next.freshUntil - Date.now();
    if (lifeMs > 0) {
      clearTimeout(timer.current);
      timer.current = setTimeout(() => {
        camera.showOverlay(positionEntry(next, false));
        lose();
      }, lifeMs);
      setIsSilent(false);
      fix.set(next);
    }
    if (lifeMs > 0 || !fix.get()) {
      camera.showOverlay(positionEntry(next, lifeMs > 0));
    }
  });
  const onProblem = useEffectEvent(
    (problem: PositionProblem) => problem === 'noFix' || onRefused(problem),
  );

  useEffect(() => {
    if (isOn) {
      onStart();
      const stop = watchPosition(
        next => onFix(next),
        problem => onProblem(problem),
      );
      return () => {
        stop();
        clearTimeout(timer.current);
        fix.set(null);
        setIsSilent(false);
        camera.hideOverlay('position');
      };
    }
  }, [camera, fix, isOn]);

  return {fix, isSilent};
};
