import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useMemo} from 'react';
import {StyleSheet, type ListRenderItemInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {showSegment} from '../../redux/actions/draft';
import {shareShape} from '../../redux/actions/savedMeasurements';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {
  selectDraftName,
  selectOutline,
  selectUnits,
} from '../../redux/selectors/draft';
import type {Edge} from '../../services/measure/edge';
import {runningTotals, whatIsMissing} from '../../services/measure/summary';
import {formatBearing, formatFigure} from '../../services/measure/units';
import AppButton from '../common/AppButton';
import DetailSummary from './DetailSummary';
import SegmentRow from './SegmentRow';

const SegmentList = () => {
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const outline = useAppSelector(selectOutline);
  const units = useAppSelector(selectUnits);
  const name = useAppSelector(selectDraftName);
  const selection = useAppSelector(state => state.draft.selection);
  const totals = useMemo(() => runningTotals(outline.parts[0]), [outline]);

  const renderSegment = ({item: edge, index}: ListRenderItemInfo<Edge>) => (
    <SegmentRow
      cells={[
        `${index + 1}–${((index + 1) % outline.rings[0].length) + 1}`,
        formatFigure('length', edge.lengthM, units),
        formatBearing(edge.bearing),
        formatFigure('length', totals[index], units),
      ]}
      isSelected={selection?.part === 'segment' && selection.index === index}
      onPress={() => dispatch(showSegment(index))}
    />
  );

  return (
    <BottomSheetFlatList
      data={outline.parts[0].edges}
      renderItem={renderSegment}
      windowSize={5}
      contentContainerStyle={{paddingBottom: bottom}}
      ListHeaderComponent={DetailSummary}
      ListFooterComponent={
        whatIsMissing(outline) ? null : (
          <AppButton
            icon="share"
            label="Share as a file"
            look="quiet"
            onPress={() => dispatch(shareShape(name, outline))}
            style={styles.share}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({share: {margin: 16}});

export default SegmentList;
