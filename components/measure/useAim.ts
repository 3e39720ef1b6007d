import {useEffect, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import {findSnap} from '../../redux/actions/features';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectMovingVertex, selectOutline} from '../../redux/selectors/draft';
import {previewAim, type AimPreview} from '../../services/measure/aim';
import {isSameSpot} from '../../services/measure/edge';
import {bandEntry, snapEntry} from '../../services/scene/liveEntries';
import {coalesce} from '../../utils/coalesce';

/**
 * Draws the rubber band, and gives the figures under the crosshair. It starts
 * only once the map moves, so that measuring by taps stays uncluttered.
 */
export const useAim = (): (AimPreview & {isSnapped: boolean}) | null => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const outline = useAppSelector(selectOutline);
  const moving = useAppSelector(selectMovingVertex);
  const isInspecting =
    useAppSelector(state => state.draft.selection !== null) && moving === null;
  const snaps = useAppSelector(state => state.settings.snaps);
  const [aim, setAim] = useState<ReturnType<typeof useAim>>(null);

  useEffect(() => {
    if (!map || isInspecting) {
      return;
    }
    const resting = camera.centre().position;
    let isCurrent = true;
    let hasAimed = false;
    const follow = coalesce(async () => {
      const centre = camera.centre();
      hasAimed ||= moving !== null || !isSameSpot(centre.position, resting);
      const snapped = hasAimed
        ? await dispatch(findSnap(map, centre)).catch(() => null)
        : null;
      if (hasAimed && isCurrent) {
        const preview = previewAim(outline, snapped ?? centre.position, moving);
        camera.showOverlay(bandEntry(preview.legs, outline.type));
        camera.showOverlay(snapEntry(snapped));
        setAim({...preview, isSnapped: snapped !== null});
      }
    });
    const stop = camera.viewpoint.subscribe(follow);
    return () => {
      isCurrent = false;
      stop();
      camera.hideOverlay('band');
      camera.hideOverlay('snap');
      setAim(null);
    };
  }, [dispatch, camera, map, outline, moving, isInspecting, snaps]);

  return aim;
};
