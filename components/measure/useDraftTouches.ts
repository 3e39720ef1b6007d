import {useRef} from 'react';
import {useCamera} from '../../context/CameraContext';
import type {ScreenPoint} from '../../models/geo';
import type {DraftHistory, Handle} from '../../models/measurement';
import {placeVertex} from '../../redux/actions/draft';
import {
  dragHandle,
  dropHandle,
  findSnap,
  takeTap,
} from '../../redux/actions/draftTouches';
import {useAppStore} from '../../redux/hooks/storeHooks';
import {selectHandles} from '../../redux/selectors/draft';
import {draftRestored, handleDragged} from '../../redux/slices/draftSlice';
import {vertexAt} from '../../services/measure/vertices';
import {useMapTurns} from '../globe/useMapTurns';
import type {HandleDrag, MapEditing} from '../map/mapCanvasProps';

export type DraftTouches = Omit<MapEditing, 'handles'>;

/** Turns touches of the map, and the Add button, into edits of the draft. */
export const useDraftTouches = (): {
  touches: DraftTouches;
  placeAtCrosshair(): void;
} => {
  const {dispatch, getState} = useAppStore();
  const camera = useCamera();
  const {inTurn, atPress} = useMapTurns();
  const lastTap = useRef<{before: DraftHistory; after: DraftHistory}>(null);
  const history = () => getState().draft.history;

  const onTap = (point: ScreenPoint) => {
    inTurn(() => (lastTap.current = null));
    atPress({point}, async (map, press) => {
      const before = history();
      await dispatch(takeTap(map, press));
      lastTap.current = {before, after: history()};
    });
  };

  const onTapWithdrawn = () =>
    inTurn(
      () =>
        lastTap.current?.after === history() &&
        dispatch(draftRestored(lastTap.current.before)),
    );

  const onGrab = (handle: Handle): HandleDrag => {
    // A handle names a vertex by its place, which any other edit may change.
    const grabbed = selectHandles(getState()).includes(handle)
      ? history()
      : null;
    let latest: ScreenPoint;
    return {
      moveTo: point => {
        latest = point;
        atPress(
          {point},
          (map, press) => dispatch(dragHandle(handle, map, press)),
          () => point === latest && history() === grabbed,
        );
      },
      end: isKept =>
        inTurn(() => dispatch(isKept ? dropHandle() : handleDragged(null))),
    };
  };

  return {
    touches: {onTap, onTapWithdrawn, onGrab, onHover: camera.pointer.set},
    placeAtCrosshair: () =>
      atPress(camera.centre(), async (map, press) => {
        const corner = await dispatch(findSnap(map, press));
        dispatch(placeVertex(vertexAt(corner ?? press.position)));
      }),
  };
};
