import {useCallback, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import type {Plot} from '../../models/plot';
import {useAppSelector} from '../../redux/hooks/storeHooks';
import {useLoaded} from '../../redux/hooks/useLoaded';
import {selectUnits} from '../../redux/selectors/draft';
import {
  totalFigures,
  totalWarnings,
  totalsOf,
} from '../../services/plots/totals';
import {counted} from '../../utils/numbers';
import AppButton from '../common/AppButton';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import {GUTTER, layout} from '../common/theme';
import {useShareMenu} from './useShareMenu';

interface Props {
  plots: Plot[];
}

const TotalsCard = ({plots}: Props) => {
  const share = useShareMenu();
  const units = useAppSelector(selectUnits);
  const totals = useMemo(() => totalsOf(plots), [plots]);
  const overlap = useLoaded(
    useCallback(
      () => async () =>
        (await import('../../services/plots/overlap')).findOverlap(
          totals.areas,
        ),
      [totals],
    ),
  );
  const warnings = [
    ...totalWarnings(totals, overlap.value ?? null, units),
    ...(overlap.error ? [`Overlaps were not checked: ${overlap.error}`] : []),
  ];
  return (
    <Card testID="totals" style={styles.card}>
      <View style={[layout.row, styles.row]}>
        <View style={[layout.fill, styles.figures]}>
          <AppText weight="bold" tone="navy">
            {counted(plots.length, 'measurement')}
          </AppText>
          {totalFigures(totals, units).map(figure => (
            <FactRow key={figure.label} {...figure} />
          ))}
        </View>
        <AppButton label="Share" onPress={() => share(plots)} />
      </View>
      {warnings.map(warning => (
        <AppText key={warning} size="small" weight="medium" tone="danger">
          {warning}
        </AppText>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: {marginBottom: GUTTER, paddingVertical: 12, gap: 6},
  row: {gap: 16},
  figures: {gap: 3},
});

export default TotalsCard;
