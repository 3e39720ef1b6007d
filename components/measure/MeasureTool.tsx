import {useEffect, useState} from 'react';
import {View, useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {showDraft} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectFollowsWalker} from '../../redux/selectors/draft';
import {GUTTER, layout} from '../common/theme';
import MapChrome from '../globe/MapChrome';
import MyLocationButton from '../globe/MyLocationButton';
import {CENTRE_CLEARANCE, useSidePanel} from '../globe/useSidePanel';
import Crosshair from './Crosshair';
import CutOutButton from './CutOutButton';
import DraftOverlays from './DraftOverlays';
import FigureCard from './FigureCard';
import MeasureSheet, {CONTROLS_HEIGHT} from './MeasureSheet';
import SnapButton from './SnapButton';
import {useDraftGps} from './useDraftGps';
import {useShortcuts} from './useShortcuts';

interface Props {
  onAdd(): void;
}

/** Left above the sheet for the card of figures, where the window is tall enough. */
const CARD_ROOM = 190;

/** The sheet stops short of the crosshair: below it when upright, beside it in landscape. */
const MeasureTool = (props: Props) => {
  const dispatch = useAppDispatch();
  const {height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panel = useSidePanel();
  const [isExpanded, setIsExpanded] = useState(false);
  const lowHeight = CONTROLS_HEIGHT + insets.bottom;
  const highHeight = panel
    ? height - insets.top - (height > 3 * CARD_ROOM ? CARD_ROOM : GUTTER)
    : height / 2 - CENTRE_CLEARANCE;
  const sheetHeight = isExpanded ? highHeight : lowHeight;
  const followsWalker = useAppSelector(selectFollowsWalker);
  useDraftGps();
  useShortcuts();
  useEffect(() => {
    if (isExpanded) {
      dispatch(showDraft());
    }
  }, [dispatch, isExpanded]);

  return (
    <>
      <DraftOverlays />
      {!followsWalker && <Crosshair />}
      <MapChrome
        top={<FigureCard />}
        buttons={
          !isExpanded && (
            <>
              <MyLocationButton />
              <SnapButton />
              {panel && <CutOutButton isFloating />}
            </>
          )
        }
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
