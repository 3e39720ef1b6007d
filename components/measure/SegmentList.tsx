import {BottomSheetFlatList} from '@gorhom/bottom-sheet';
import {useMemo} from 'react';
import {StyleSheet, type ListRenderItemInfo} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {showSegment} from '../../redux/actions/draft';
import {
  useAppDispatch,
  useAppSelector,
  useAppStore,
} from '../../redux/hooks/storeHooks';
import {selectOutline, selectUnits} from '../../redux/selectors/draft';
import {selectDraftPlot} from '../../redux/selectors/measurements';
import {segmentsOf, type Segment} from '../../services/measure/segments';
import {whatIsMissing} from '../../services/measure/summary';
import {
  formatExactBearing,
  formatExactLength,
} from '../../services/measure/units';
import AppButton from '../common/AppButton';
import {useShareMenu} from '../plan/useShareMenu';
import CutOutHeading from './CutOutHeading';
import DetailSummary from './DetailSummary';
import SegmentRow from './SegmentRow';

const SegmentList = () => {
  const dispatch = useAppDispatch();
  const {bottom} = useSafeAreaInsets();
  const outline = useAppSelector(selectOutline);
  const units = useAppSelector(selectUnits);
  const store = useAppStore();
  const share = useShareMenu();
  const selection = useAppSelector(state => state.draft.selection);
  const segments = useMemo(() => segmentsOf(outline), [outline]);

  const renderSegment = ({item}: ListRenderItemInfo<Segment>) => (
    <>
      {item.ring > 0 && item.index === 0 && <CutOutHeading ring={item.ring} />}
      <SegmentRow
        cells={[
          `${item.fromPoint}–${item.toPoint}`,
          formatExactLength(item.edge.lengthM, units),
          formatExactBearing(item.edge.bearing),
          formatExactLength(item.totalM, units),
        ]}
        isSelected={
          selection?.part === 'segment' &&
          selection.ring === item.ring &&
          selection.index === item.index
        }
        onPress={() => dispatch(showSegment(item))}
      />
    </>
  );

  return (
    <BottomSheetFlatList
      data={segments}
      renderItem={renderSegment}
      windowSize={5}
      contentContainerStyle={{paddingBottom: bottom}}
      ListHeaderComponent={DetailSummary}
      ListFooterComponent={
        whatIsMissing(outline) ? null : (
          <AppButton
            icon="share"
            label="Share as a plan or file"
            look="quiet"
            onPress={() => share([selectDraftPlot(store.getState())])}
            style={styles.share}
          />
        )
      }
    />
  );
};

const styles = StyleSheet.create({share: {margin: 16}});

export default SegmentList;
