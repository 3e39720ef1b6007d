import BottomSheet from '@gorhom/bottom-sheet';
import {useEffect, useMemo, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {selectFollowsWalker} from '../../redux/selectors/draft';
import {colors, layout} from '../common/theme';
import EditBar from './EditBar';
import FixWaitBar from './FixWaitBar';
import InputBar from './InputBar';
import SegmentList from './SegmentList';
import VertexBar from './VertexBar';
import WalkBar from './WalkBar';

interface Props {
  lowHeight: number;
  highHeight: number;
  isExpanded: boolean;
  onExpand(isExpanded: boolean): void;
  onAdd(): void;
}

/** The handle and both rows of buttons. */
export const CONTROLS_HEIGHT = 150;
const HANDLE_HEIGHT = 18;

const MeasureSheet = ({
  lowHeight,
  highHeight,
  isExpanded,
  onExpand,
  onAdd,
}: Props) => {
  const sheet = useRef<BottomSheet>(null);
  const selection = useAppSelector(state => state.draft.selection);
  const isAwaitingFix = useAppSelector(state => state.draft.isAwaitingFix);
  const followsWalker = useAppSelector(selectFollowsWalker);
  const taskBar =
    (isAwaitingFix && <FixWaitBar />) ||
    (selection && selection.part !== 'segment' && (
      <VertexBar selection={selection} />
    )) ||
    (followsWalker && <WalkBar />);
  useEffect(() => {
    if (followsWalker) {
      sheet.current?.collapse();
    }
  }, [followsWalker]);
  const snapPoints = useMemo(
    () => [lowHeight, highHeight],
    [lowHeight, highHeight],
  );
  return (
    <BottomSheet
      ref={sheet}
      snapPoints={snapPoints}
      enableDynamicSizing={false}
      enableOverDrag={false}
      animateOnMount={false}
      // Otherwise a screen reader takes the whole sheet as one element.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      onAnimate={(_from, to) => to > 0 && onExpand(true)}
      onChange={index => onExpand(index > 0)}
      backgroundStyle={layout.raised}
      handleStyle={styles.handle}
      handleIndicatorStyle={styles.grip}>
      <View
        style={[
          styles.controls,
          {height: (isExpanded ? CONTROLS_HEIGHT : lowHeight) - HANDLE_HEIGHT},
        ]}>
        <EditBar onAdd={onAdd} />
        {taskBar || (
          <InputBar
            isExpanded={isExpanded}
            onToggleDetails={() =>
              sheet.current?.snapToIndex(isExpanded ? 0 : 1)
            }
            onAdd={onAdd}
          />
        )}
      </View>
      {isExpanded && <SegmentList />}
    </BottomSheet>
  );
};

const styles = StyleSheet.create({
  handle: {height: HANDLE_HEIGHT, padding: 7},
  grip: {width: 40, backgroundColor: colors.grey},
  controls: {gap: 6, paddingHorizontal: 4},
});

export default MeasureSheet;
