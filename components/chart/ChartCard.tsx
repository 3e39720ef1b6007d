import {useState} from 'react';
import {View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import layerColors from '../../fixtures/layerColors.json';
import type {ChartData, ChartItem} from '../../services/charts/chartData';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Swatch from '../common/Swatch';
import {colors, layout} from '../common/theme';
import Bars from './Bars';

interface Props {
  chart: ChartData;
}

const GATHERED_COLORS = {others: colors.slate, blanks: colors.grey};

const sliceColor = ({gathers}: ChartItem, index: number): string =>
  gathers ? GATHERED_COLORS[gathers] : layerColors[index].color;

/** The chart, and under it the same figures as text. */
const ChartCard = ({chart}: Props) => {
  const {type, caption, items} = chart;
  const [width, setWidth] = useState(0);
  return (
    <Card>
      <AppText weight="bold" tone="navy">
        {items.length > 0 ? caption : 'This field is empty in every row'}
      </AppText>
      <View
        testID="chart"
        aria-hidden
        style={type === 'pie' && layout.centred}
        onLayout={event => setWidth(event.nativeEvent.layout.width)}>
        {items.length > 0 &&
          width > 0 &&
          (type === 'pie' ? (
            <PieChart
              radius={100}
              data={items.map((item, index) => ({
                value: item.value,
                color: sliceColor(item, index),
              }))}
            />
          ) : (
            <Bars chart={chart} width={width} />
          ))}
      </View>
      {items.map((item, index) => (
        <View key={index} testID="chart-row" style={layout.row}>
          {type === 'pie' && <Swatch color={sliceColor(item, index)} />}
          <View style={layout.fill}>
            <FactRow
              label={
                type === 'bar' ? `${index + 1}. ${item.label}` : item.label
              }
              value={item.figure}
            />
          </View>
        </View>
      ))}
    </Card>
  );
};

export default ChartCard;
