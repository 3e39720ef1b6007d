import {StyleSheet, View} from 'react-native';
import {chooseUnit} from '../../redux/actions/draft';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectOutline} from '../../redux/selectors/draft';
import AppText from '../common/AppText';
import {layout} from '../common/theme';
import FigureRows from './FigureRows';
import SegmentRow, {SEGMENT_COLUMNS} from './SegmentRow';

const DetailSummary = () => {
  const dispatch = useAppDispatch();
  const outline = useAppSelector(selectOutline);
  if (outline.parts[0].edges.length === 0) {
    return (
      <AppText size="small" tone="muted" style={[layout.ruled, styles.hint]}>
        Each segment is listed here with its length, true bearing and running
        total.
      </AppText>
    );
  }
  return (
    <>
      <View style={[layout.ruled, styles.figures]}>
        <FigureRows
          figures={outline}
          onPress={(quantity, value) => dispatch(chooseUnit(quantity, value))}
        />
      </View>
      <SegmentRow cells={SEGMENT_COLUMNS} />
    </>
  );
};

const styles = StyleSheet.create({
  hint: {padding: 16},
  figures: {paddingHorizontal: 16},
});

export default DetailSummary;
