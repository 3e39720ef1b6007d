import {useEffect, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import {checkOnlineTiles} from '../../redux/actions/tileFaults';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {needsNetwork} from '../../services/layers/layerFiles';
import {useIsForeground} from '../../context/useIsForeground';

/** Errors come a screenful at a time. */
const SETTLE_MS = 500;
const RECHECK_MS = 10_000;

/** Gives what to call when a tile fails. A failing source is tried until it recovers. */
export const useTileChecks = (): (() => void) => {
  const dispatch = useAppDispatch();
  const {viewpoint} = useCamera();
  const isForeground = useIsForeground();
  const [hasFailed, setHasFailed] = useState(false);
  const [checks, setChecks] = useState(0);
  const isFailing = useAppSelector(
    ({device, layers}) =>
      device.basemapFault !== null ||
      layers.items.some(
        layer =>
          layer.status === 'error' && layer.visible && needsNetwork(layer),
      ),
  );

  useEffect(() => {
    if (isForeground && (hasFailed || isFailing)) {
      const check = () =>
        dispatch(checkOnlineTiles(viewpoint.get())).finally(() => {
          setHasFailed(false);
          setChecks(checks + 1);
        });
      const timer = setTimeout(check, hasFailed ? SETTLE_MS : RECHECK_MS);
      return () => clearTimeout(timer);
    }
  }, [dispatch, viewpoint, isForeground, hasFailed, isFailing, checks]);

  return () => setHasFailed(true);
};
