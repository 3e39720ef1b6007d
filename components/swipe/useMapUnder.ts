import {useCamera} from '../../context/CameraContext';
import type {ScreenPoint} from '../../models/geo';
import type {MapHandle} from '../../models/mapHandle';
import {useAppStore} from '../../redux/hooks/storeHooks';

/** The main map takes every touch, but right of a swipe's divider the user sees the second. */
export const useMapUnder = (): ((
  main: MapHandle,
  point: ScreenPoint,
) => MapHandle) => {
  const {panes, mapSize} = useCamera();
  const store = useAppStore();
  return (main, [x]) =>
    panes.rightMap &&
    x > store.getState().map.view.swipe.pos * mapSize.get().width
      ? (panes.rightMap as MapHandle)
      : main;
};
