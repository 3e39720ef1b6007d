import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLive, useLivePart} from '../../context/LiveContext';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import type {MapCanvasProps} from '../map/mapCanvasProps';

type Settings = Pick<
  MapCanvasProps,
  'overlays' | 'start' | 'projection' | 'localOrigin' | 'logoOffset'
>;

/** What the main map and the swipe's second map have in common. */
export const useCanvasSettings = (): Settings => {
  const live = useLive();
  return {
    overlays: live.overlays,
    start: live.viewpoint.get(),
    projection: useAppSelector(state =>
      state.map.view.mode === '2d' ? 'mercator' : 'globe',
    ),
    localOrigin: useAppSelector(state => state.device.localOrigin),
    logoOffset: {
      bottom: useLivePart(live.covered, ({bottom}) => bottom),
      right: useSafeAreaInsets().right + 8,
    },
  };
};
