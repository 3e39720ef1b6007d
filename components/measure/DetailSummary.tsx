import {StyleSheet, View} from 'react-native';
import {chooseUnit} from '../../redux/actions/chooseUnit';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectOutline, selectUnits} from '../../redux/selectors/draft';
import {formatLike} from '../../services/measure/units';
import AppText from '../common/AppText';
import FactRow from '../common/FactRow';
import {layout} from '../common/theme';
import SegmentRow, {SEGMENT_COLUMNS} from './SegmentRow';

/** What the card does not show. */
const DetailSummary = () => {
  const dispatch = useAppDispatch();
  const {parts, areaM2, ellipsoidAreaM2} = useAppSelector(selectOutline);
  const units = useAppSelector(selectUnits);
  if (parts[0].edges.length === 0) {
    return (
      <AppText size="small" tone="muted" style={[layout.ruled, styles.hint]}>
        Each segment is listed here with its length, true bearing and running
        total.
      </AppText>
    );
  }
  const row = (label: string, value: number | null) =>
    value !== null && (
      <FactRow
        key={label}
        label={label}
        value={formatLike('area', value, areaM2 ?? value, units)}
        onPress={() => dispatch(chooseUnit('area', value))}
      />
    );
  const hasCutOuts = parts.some(({isClosed}, ring) => ring > 0 && isClosed);
  return (
    <>
      <View style={[layout.ruled, styles.figures]}>
        {hasCutOuts &&
          parts.map((part, ring) =>
            row(ring === 0 ? 'Gross area' : `Cut-out ${ring}`, part.areaM2),
          )}
        {hasCutOuts && row('Net area', areaM2)}
        {row('Area (WGS84 ellipsoid)', ellipsoidAreaM2)}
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
