import type {ViewStyle} from 'react-native';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {WIDEST_CONTENT} from './theme';

const MARGIN = 16;

/** Centres a scrolling page's content, clear of the notch and the home bar. */
export const usePagePadding = (): ViewStyle => {
  const {width} = useWindowDimensions();
  const {left, right, bottom} = useSafeAreaInsets();
  return {
    paddingHorizontal: Math.max(
      width * 0.05 + Math.max(left, right),
      (width - WIDEST_CONTENT) / 2,
    ),
    paddingTop: MARGIN,
    paddingBottom: MARGIN + bottom,
  };
};
