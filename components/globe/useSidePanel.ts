import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** No card or sheet comes closer than this to the centre of the map. */
export const CENTRE_CLEARANCE = 22;
const WIDEST_PANEL = 360;

/** Where a tool's cards go in landscape, in which they would hide the map. Null when upright. */
export const useSidePanel = (): {left: number; width: number} | null => {
  const {width, height} = useWindowDimensions();
  const left = useSafeAreaInsets().left + 4;
  return width > height
    ? {left, width: Math.min(WIDEST_PANEL, width / 2 - CENTRE_CLEARANCE - left)}
    : null;
};
