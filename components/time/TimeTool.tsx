import {StyleSheet} from 'react-native';
import {
  DATE_ORDERS,
  chooseDateOrder,
  openTimeSlider,
  timeFieldOf,
} from '../../redux/actions/time';
import {useAppDispatch, useAppSelector} from '../../redux/hooks/storeHooks';
import {selectLayer} from '../../redux/selectors/layers';
import Segmented from '../common/Segmented';
import SelectField from '../common/SelectField';
import MapChrome from '../globe/MapChrome';
import ToolCard from '../globe/ToolCard';
import ToolsButton from '../globe/ToolsButton';
import TimeSlider from './TimeSlider';

const TimeTool = () => {
  const dispatch = useAppDispatch();
  const time = useAppSelector(state => state.map.time);
  const layer = useAppSelector(state => selectLayer(state, time?.layerId));
  if (!time || !layer?.timing.range) {
    return null;
  }
  const timeFields = layer.facts.fields
    .filter(candidate => candidate.time)
    .map(({name}) => ({value: name, label: name}));
  const field = timeFieldOf(layer);
  const order = DATE_ORDERS.find(({value}) => value === field?.time?.order);
  return (
    <MapChrome
      top={
        <ToolCard name={layer.name} action={<ToolsButton />}>
          {layer.timeField !== null && timeFields.length > 1 && (
            <SelectField
              label="Time field"
              options={timeFields}
              value={layer.timeField}
              onChange={name => dispatch(openTimeSlider(layer, name))}
              style={styles.field}
            />
          )}
          {field && order && (
            <Segmented
              label="Date order"
              options={DATE_ORDERS}
              value={order.value}
              onChange={value => dispatch(chooseDateOrder(layer, field, value))}
              style={styles.field}
            />
          )}
        </ToolCard>
      }
      bottom={
        <TimeSlider
          {...time}
          range={layer.timing.range}
          step={layer.timing.step}
        />
      }
    />
  );
};

const styles = StyleSheet.create({
  field: {marginHorizontal: 8, marginBottom: 8},
});

export default TimeTool;
