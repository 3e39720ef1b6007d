import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, layout} from '../common/theme';
import SharedViewBanner from '../share/SharedViewBanner';
import Compass from './Compass';
import MapFooter from './MapFooter';
import StatusBanner from './StatusBanner';
import {useCoveredInsets} from './useCoveredInsets';
import {useSidePanel} from './useSidePanel';

interface Props {
  top?: ReactNode;
  /** Opposite the compass. */
  corner?: ReactNode;
  /** Under the compass. */
  buttons?: ReactNode;
  bottom?: ReactNode;
  /** Room that the tool's own sheet takes up. */
  sheetHeight?: number;
  /** Low bars stay above and below the map in landscape too. */
  hasLowBars?: boolean;
  hasFooter?: boolean;
}

/** Lays a tool's controls round the map, with the parts that every tool shows. */
const MapChrome = ({
  top,
  corner,
  buttons,
  bottom,
  sheetHeight,
  hasLowBars,
  hasFooter = true,
}: Props) => {
  const measure = useCoveredInsets();
  const insets = useSafeAreaInsets();
  const side = useSidePanel();
  const panel = hasLowBars ? null : side;
  const padding = {
    paddingTop: insets.top + GUTTER,
    paddingRight: insets.right + GUTTER,
    paddingBottom: (sheetHeight ?? insets.bottom) + 8,
    paddingLeft: (panel ? panel.left + panel.width : insets.left) + GUTTER,
  };

  const bar = (content: ReactNode) =>
    content &&
    !panel && (
      <View style={[layout.column, layout.passThrough]}>{content}</View>
    );

  return (
    <>
      <View style={[layout.cover, layout.passThrough, styles.gap, padding]}>
        {bar(top)}
        <SharedViewBanner />
        <StatusBanner />
        <View
          style={[layout.passThrough, styles.middle]}
          onLayout={measure('middle')}>
          <View style={layout.shrink} onLayout={measure('corner')}>
            {corner}
          </View>
          <View
            style={[layout.passThrough, styles.gap, side && styles.across]}
            onLayout={measure('buttons')}>
            <Compass />
            {buttons}
          </View>
        </View>
        {hasFooter && <MapFooter />}
        {bar(bottom)}
      </View>
      {panel && (
        <View
          style={[
            layout.passThrough,
            styles.panel,
            panel,
            {top: padding.paddingTop, bottom: padding.paddingBottom},
          ]}>
          {top}
          {bottom}
        </View>
      )}
    </>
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
  panel: {position: 'absolute', justifyContent: 'space-between', gap: 4},
  across: {flexDirection: 'row-reverse'},
});

export default MapChrome;
