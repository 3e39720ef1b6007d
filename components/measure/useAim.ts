import {useEffect, useState} from 'react';
import {useCamera} from '../../context/CameraContext';
import {useLiveValue} from '../../context/useLiveValue';
import type {MapPress} from '../../models/mapHandle';
import {findSnap} from '../../redux/actions/draftTouches';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectDraft,
  selectIsRecording,
  selectMovingVertex,
  selectOutline,
} from '../../redux/selectors/draft';
import type {RootState} from '../../redux/store/createStore';
import {previewAim, type AimPreview} from '../../services/measure/aim';
import {bandEntry, snapEntry} from '../../services/scene/liveEntries';
import {coalesce} from '../../utils/coalesce';

/** Nearer to the last vertex than this, in points, there is no side to speak of. */
const SHORTEST_LEG = 2;

const selectCanAim = (state: RootState): boolean =>
  selectMovingVertex(state) !== null ||
  !(state.draft.selection || state.draft.drag || selectIsRecording(state));

/**
 * Draws the rubber band to the mouse or else the crosshair, and gives the figures
 * there. It starts only once the user moves one of them, so that taps stay uncluttered.
 */
export const useAim = (): (AimPreview & {isSnapped: boolean}) | null => {
  const dispatch = useAppDispatch();
  const camera = useCamera();
  const map = useLiveValue(camera.map);
  const outline = useAppSelector(selectOutline);
  const {openRing} = useAppSelector(selectDraft);
  const moving = useAppSelector(selectMovingVertex);
  const canAim = useAppSelector(selectCanAim);
  const snaps = useAppSelector(state => state.settings.snaps);
  const [aim, setAim] = useState<ReturnType<typeof useAim>>(null);

  useEffect(() => {
    if (!map || !canAim) {
      return;
    }
    const place = moving ?? {
      ring: openRing,
      index: outline.rings[openRing].length,
    };
    const restingSince = camera.movedAt.get();
    let isCurrent = true;
    let isShown = false;
    let pointer: MapPress | null = null;
    const hide = () => {
      if (isShown) {
        isShown = false;
        camera.hideOverlay('band');
        camera.hideOverlay('snap');
        setAim(null);
      }
    };
    const follow = coalesce(async () => {
      const hasAimed = moving || camera.movedAt.get() !== restingSince;
      const press = pointer ?? (hasAimed && camera.centre());
      if (!press) {
        return hide();
      }
      const snapped = await dispatch(findSnap(map, press)).catch(() => null);
      const preview = previewAim(outline, snapped ?? press.position, place);
      const shortestM = SHORTEST_LEG * (camera.scale.get() ?? 0);
      if (!isCurrent || (!moving && preview.legs[0]?.lengthM < shortestM)) {
        return hide();
      }
      isShown = true;
      camera.showOverlay(bandEntry(preview.legs, outline.type));
      camera.showOverlay(snapEntry(snapped));
      setAim({...preview, isSnapped: snapped !== null});
    });
    const stops = [
      camera.viewpoint.subscribe(follow),
      camera.pointer.subscribe(() => {
        pointer = camera.pointer.get();
        follow();
      }),
    ];
    return () => {
      isCurrent = false;
      stops.forEach(stop => stop());
      hide();
    };
  }, [dispatch, camera, map, outline, openRing, moving, canAim, snaps]);

  return aim;
};
