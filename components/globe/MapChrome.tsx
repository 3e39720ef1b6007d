import type {ReactNode} from 'react';
import {
  StyleSheet,
  View,
  useWindowDimensions,
  type LayoutChangeEvent,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useLive} from '../../context/LiveContext';
import {GUTTER, layout} from '../common/theme';
import Compass from './Compass';
import MapFooter from './MapFooter';
import StatusBanner from './StatusBanner';

interface Props {
  top?: ReactNode;
  /** Opposite the compass. */
  corner?: ReactNode;
  /** Under the compass. */
  buttons?: ReactNode;
  bottom?: ReactNode;
  /** Room that the tool takes up outside these places. */
  reserved?: {left?: number; bottom?: number};
  hasFooter?: boolean;
}

/** Lays a tool's controls round the map, with the parts that every tool shows. */
const MapChrome = ({
  top,
  corner,
  buttons,
  bottom,
  reserved,
  hasFooter = true,
}: Props) => {
  const live = useLive();
  const insets = useSafeAreaInsets();
  const window = useWindowDimensions();
  const isWide = window.width > window.height;
  const padding = {
    paddingTop: insets.top + GUTTER,
    paddingRight: insets.right + GUTTER,
    paddingBottom: (reserved?.bottom ?? insets.bottom) + 8,
    paddingLeft: (reserved?.left ?? insets.left) + GUTTER,
  };
  const keepCovered = ({
    nativeEvent: {
      layout: {x, y, width, height},
    },
  }: LayoutChangeEvent) =>
    width > 0 &&
    live.covered.set({
      top: y,
      left: x,
      right: window.width - x - width,
      bottom: window.height - y - height,
    });

  return (
    <View style={[layout.cover, layout.passThrough, styles.gap, padding]}>
      {top && <View style={[layout.column, layout.passThrough]}>{top}</View>}
      <StatusBanner />
      <View style={[layout.passThrough, styles.middle]} onLayout={keepCovered}>
        <View style={layout.shrink}>{corner}</View>
        <View style={[layout.passThrough, styles.gap, isWide && styles.across]}>
          <Compass />
          {buttons}
        </View>
      </View>
      {hasFooter && <MapFooter />}
      {bottom && (
        <View style={[layout.column, layout.passThrough]}>{bottom}</View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  gap: {gap: 8},
  middle: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: 8,
  },
  across: {flexDirection: 'row-reverse'},
});

export default MapChrome;
