import {StyleSheet, View} from 'react-native';
import {BarChart} from 'react-native-gifted-charts';
import type {ChartData} from '../../services/charts/chartData';
import {readable, roundStepBelow} from '../../utils/numbers';
import AppText from '../common/AppText';
import {colors, textSizes, textWeights} from '../common/theme';

interface Props {
  chart: ChartData;
  width: number;
}

const HEIGHT = 200;
const FEWEST_GRID_LINES = 3;
const DIGIT_WIDTH = 8;
const axisText = {
  ...textSizes.caption,
  ...textWeights.regular,
  color: colors.slate,
};

const Bars = ({chart: {items, ends}, width}: Props) => {
  const values = items.map(({value}) => value);
  const [low, high] = [Math.min(0, ...values), Math.max(0, ...values)];
  const roundStep = roundStepBelow((high - low) / FEWEST_GRID_LINES || 1);
  const step = values.every(Number.isInteger)
    ? Math.max(1, roundStep)
    : roundStep;
  const above = Math.max(1, Math.ceil(high / step));
  const below = Math.ceil(-low / step);
  const labels = Array.from({length: below + above + 1}, (_, line) =>
    readable((line - below) * step),
  );
  const axisWidth =
    10 + DIGIT_WIDTH * Math.max(...labels.map(({length}) => length));
  const plotWidth = width - axisWidth - 4;
  const gap = ends ? 1 : 6;
  return (
    <>
      <BarChart
        // In grid steps, which spares the library very large and very small numbers.
        data={values.map((value, index) => ({
          value: value / step,
          label: ends ? '' : String(index + 1),
        }))}
        stepValue={1}
        stepHeight={HEIGHT / (above + below)}
        noOfSections={above}
        noOfSectionsBelowXAxis={below}
        yAxisLabelTexts={labels}
        yAxisLabelWidth={axisWidth}
        width={plotWidth}
        barWidth={plotWidth / values.length - gap}
        spacing={gap}
        initialSpacing={gap / 2}
        endSpacing={0}
        frontColor={colors.teal}
        rulesColor={colors.rule}
        xAxisColor={colors.grey}
        yAxisThickness={0}
        xAxisLabelTextStyle={axisText}
        yAxisTextStyle={axisText}
        xAxisLabelsHeight={ends ? 0 : undefined}
        autoShiftLabels
        disableScroll
        disablePress
      />
      {ends && (
        <View style={[styles.ends, {marginLeft: axisWidth}]}>
          {[...new Set(ends)].map(end => (
            <AppText key={end} size="caption">
              {end}
            </AppText>
          ))}
        </View>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  ends: {flexDirection: 'row', justifyContent: 'space-between'},
});

export default Bars;
