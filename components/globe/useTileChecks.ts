import {useEffect, useEffectEvent, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useIsForeground} from '../../context/useIsForeground';
import type {Viewpoint} from '../../models/mapState';
import {checkTiles, selectOnlineTiles} from '../../redux/actions/tileFaults';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';

/** Errors come a screenful at a time. */
const SETTLE_MS = 500;
const RECHECK_MS = 5000;

/**
 * Checks each online source when it appears, after the map has moved, and while it
 * fails. Gives what to call when the map reports a tile error.
 */
export const useTileChecks = (): (() => void) => {
  const dispatch = useAppDispatch();
  const {viewpoint} = useCamera();
  const sources = useAppSelector(selectOnlineTiles);
  const watchedIds = useIsForeground() ? sources.map(({id}) => id).join() : '';
  const [hasFailed, setHasFailed] = useState(false);
  // Each source has its own turn, so one that hangs holds up no other.
  const [checks] = useState(() => new Map<string, Viewpoint | 'running'>());

  const check = useEffectEvent((isUrgent: boolean) => {
    const view = viewpoint.get();
    for (const source of sources) {
      const last = checks.get(source.id);
      if (
        last !== 'running' &&
        (isUrgent || source.isFailing || last !== view)
      ) {
        checks.set(source.id, 'running');
        dispatch(checkTiles(source, view)).finally(() =>
          checks.set(source.id, view),
        );
      }
    }
  });

  useEffect(() => {
    if (watchedIds) {
      check(true);
      const timer = setInterval(() => check(false), RECHECK_MS);
      return () => clearInterval(timer);
    }
  }, [watchedIds]);

  useEffect(() => {
    if (hasFailed) {
      const timer = setTimeout(() => {
        setHasFailed(false);
        check(true);
      }, SETTLE_MS);
      return () => clearTimeout(timer);
    }
  }, [hasFailed]);

  return () => setHasFailed(true);
};
