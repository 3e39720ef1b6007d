import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, layout} from '../common/theme';
import MapChrome from '../globe/MapChrome';
import type {Locator} from '../globe/useLocation';
import Crosshair, {CROSSHAIR_SIZE} from './Crosshair';
import FigureCard from './FigureCard';
import MeasureSheet, {CONTROLS_HEIGHT} from './MeasureSheet';

interface Props {
  locator: Locator;
  onAdd(): void;
}

const CLEARANCE = CROSSHAIR_SIZE / 2 + 2;
const WIDEST_PANEL = 360;

/** The sheet stops short of the crosshair: below it when upright, beside it in landscape. */
const MeasureTool = (props: Props) => {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const [isExpanded, setIsExpanded] = useState(false);
  const isWide = width > height;
  const left = insets.left + 4;
  const panel = {
    left,
    width: Math.min(WIDEST_PANEL, width / 2 - CLEARANCE - left),
  };
  const lowHeight = CONTROLS_HEIGHT + insets.bottom;
  const highHeight = isWide
    ? height - insets.top - GUTTER
    : height / 2 - CLEARANCE;

  return (
    <>
      <Crosshair />
      {isWide ? (
        <>
          <MapChrome reserved={{left: left + panel.width}} />
          <View
            style={[
              layout.cover,
              layout.passThrough,
              panel,
              {top: insets.top + GUTTER},
            ]}>
            <FigureCard />
          </View>
        </>
      ) : (
        <MapChrome
          top={<FigureCard />}
          reserved={{bottom: isExpanded ? highHeight : lowHeight}}
          hasFooter={!isExpanded}
        />
      )}
      <View style={[layout.cover, layout.passThrough, isWide && panel]}>
        <MeasureSheet
          {...props}
          lowHeight={lowHeight}
          highHeight={highHeight}
          isExpanded={isExpanded}
          onExpand={setIsExpanded}
        />
      </View>
    </>
  );
};

export default MeasureTool;
