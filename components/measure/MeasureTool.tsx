import {useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {GUTTER, layout} from '../common/theme';
import MapChrome from '../globe/MapChrome';
import {CENTRE_CLEARANCE, useSidePanel} from '../globe/useSidePanel';
import Crosshair from './Crosshair';
import FigureCard from './FigureCard';
import MeasureSheet, {CONTROLS_HEIGHT} from './MeasureSheet';

interface Props {
  onAdd(): void;
}

/** The sheet stops short of the crosshair: below it when upright, beside it in landscape. */
const MeasureTool = (props: Props) => {
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panel = useSidePanel();
  const [isExpanded, setIsExpanded] = useState(false);
  const lowHeight = CONTROLS_HEIGHT + insets.bottom;
  const highHeight = panel
    ? height - insets.top - GUTTER
    : height / 2 - CENTRE_CLEARANCE;
  const sheetHeight = isExpanded ? highHeight : lowHeight;

  return (
    <>
      <Crosshair />
      <MapChrome
        top={<FigureCard />}
        sheetHeight={panel ? undefined : sheetHeight}
        hasFooter={panel !== null || !isExpanded}
      />
      <View style={[layout.cover, layout.passThrough, panel]}>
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
