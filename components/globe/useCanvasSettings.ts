import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useCamera} from '../../context/CameraContext';
import {useLivePart} from '../../context/useLiveValue';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import type {MapCanvasProps} from '../map/mapCanvasProps';

type Settings = Pick<
  MapCanvasProps,
  'overlays' | 'start' | 'projection' | 'localOrigin' | 'logoOffset'
>;

/** What the main map and the swipe's second map have in common. */
export const useCanvasSettings = (): Settings => {
  const camera = useCamera();
  return {
    overlays: camera.overlays,
    start: camera.viewpoint.get(),
    projection: useAppSelector(state =>
      state.map.view.mode === '2d' ? 'mercator' : 'globe',
    ),
    localOrigin: useAppSelector(state => state.device.localOrigin),
    logoOffset: {
      bottom: useLivePart(camera.covered, ({bottom}) => bottom),
      right: useSafeAreaInsets().right + 8,
    },
  };
};
