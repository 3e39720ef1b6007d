import {useState} from 'react';
import {View} from 'react-native';
import {PieChart} from 'react-native-gifted-charts';
import layerColors from '../../fixtures/layerColors.json';
import type {ChartData} from '../../services/charts/chartData';
import {grouped} from '../../utils/numbers';
import AppText from '../common/AppText';
import Card from '../common/Card';
import FactRow from '../common/FactRow';
import Swatch from '../common/Swatch';
import {colors, layout} from '../common/theme';
import Bars from './Bars';

interface Props {
  chart: ChartData;
}

const sliceColor = (index: number): string =>
  layerColors[index]?.color ?? colors.grey;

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
              data={items.map(({value}, index) => ({
                value,
                color: sliceColor(index),
              }))}
            />
          ) : (
            <Bars chart={chart} width={width} />
          ))}
      </View>
      {items.map(({label, value}, index) => (
        <View key={index} testID="chart-row" style={layout.row}>
          {type === 'pie' && <Swatch color={sliceColor(index)} />}
          <View style={layout.fill}>
            <FactRow
              label={type === 'bar' ? `${index + 1}. ${label}` : label}
              value={grouped(value)}
            />
          </View>
        </View>
      ))}
    </Card>
  );
};

export default ChartCard;
