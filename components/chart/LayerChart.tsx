import {useCallback, useState} from 'react';
import type {Layer} from '../../models/layer';
import {loadChart} from '../../redux/actions/attributes';
import {useLoaded} from '../../redux/hooks/useLoaded';
import type {ChartType} from '../../services/charts/chartData';
import Card from '../common/Card';
import LoadStatus from '../common/LoadStatus';
import Page from '../common/Page';
import Segmented from '../common/Segmented';
import SelectField from '../common/SelectField';
import ChartCard from './ChartCard';

interface Props {
  layer: Layer;
}

const LayerChart = ({layer}: Props) => {
  const {fields} = layer.facts;
  const [field, setField] = useState(
    fields.find(({type}) => type === 'number') ?? fields[0],
  );
  const [numberChart, setNumberChart] = useState<ChartType>('histogram');
  const type = field.type === 'number' ? numberChart : 'pie';
  const unavailable = field.type === 'number' ? undefined : 'for numbers';
  const chart = useLoaded(
    useCallback(() => loadChart(layer, field, type), [layer, field, type]),
  );
  return (
    <Page>
      <Card>
        <SelectField
          label="Field"
          options={fields.map(value => ({value, label: value.name}))}
          value={field}
          onChange={setField}
        />
        <Segmented<ChartType>
          label="Chart type"
          options={[
            {value: 'bar', label: 'Bar', unavailable},
            {value: 'histogram', label: 'Histogram', unavailable},
            {value: 'pie', label: 'Pie'},
          ]}
          value={type}
          onChange={setNumberChart}
        />
      </Card>
      <LoadStatus of={chart} />
      {chart.value && !chart.isLoading && <ChartCard chart={chart.value} />}
    </Page>
  );
};

export default LayerChart;
